import { parseDecimal } from '../../math/numbers/rational.js';
import {
  getDecimalExponent,
  roundMagnitude,
  roundToSignificantDigits,
} from '../../math/numbers/rounding.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatExactMagnitude } from '../../typesetting/latex/formatRational.js';
import { roundValue } from '../../typesetting/latex/formatValue.js';
import { formatGroupedInteger } from '../shared/formatGroupedInteger.js';

const GUARD_DIGIT_COUNT = 1;
const MAX_UNROUNDED_DIGIT_COUNT = 10;
const MAX_WORKING_DIGIT_COUNT = 16;
const MIN_POSITIONAL_EXPONENT = -3;
const MAX_POSITIONAL_EXPONENT = 5;

/** `1 value`, `5,000 values`. */
export function formatCount(count, noun) {
  return `${formatGroupedInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function appendUnit(text, unit) {
  return [text, unit].filter(Boolean).join(' ');
}

/** Joins the first `maxCount` of `items` as `a, b and c`, and counts the rest. */
export function formatList(items, maxCount, formatItem = String) {
  const texts = items.slice(0, maxCount).map(formatItem);
  if (items.length > maxCount) texts.push(`${items.length - maxCount} more`);
  const lastText = texts.pop();
  return texts.length > 0 ? `${texts.join(', ')} and ${lastText}` : lastText;
}

function getLargestExponent(rationals) {
  return Math.max(...rationals.filter(({ n }) => n !== 0n).map(getDecimalExponent));
}

/**
 * Returns a scale that writes several numbers down to the digit 10^`lastExponent`. `formatNumber`
 * returns LaTeX without the `powerOfTen` that they share, which is '' in positional notation.
 * `extremes` are the largest of them, and not all 0.
 */
export function createFixedScale(lastExponent, extremes) {
  const firstExponent = Math.max(getLargestExponent(extremes), lastExponent);
  const isScientific =
    firstExponent < MIN_POSITIONAL_EXPONENT ||
    (firstExponent > MAX_POSITIONAL_EXPONENT && lastExponent > 0);
  const decimalCount = (isScientific ? firstExponent : 0) - lastExponent;

  function formatNumber(rational) {
    const { significand } = roundMagnitude(rational, -lastExponent);
    const sign = rational.s < 0n && significand > 0n ? '-' : '';
    if (decimalCount <= 0) return sign + significand * 10n ** BigInt(-decimalCount);
    const digits = String(significand).padStart(decimalCount + 1, '0');
    return `${sign}${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
  }
  return { formatNumber, powerOfTen: isScientific ? ` \\times 10^{${firstExponent}}` : '' };
}

/** Returns the `latex` of a short decimal in full, or else of its first `digitCount` digits. */
function roundWorkingValue(rational, digitCount) {
  if (rational.n === 0n) return { latex: '0', isExact: true };
  const unrounded = roundToSignificantDigits(rational, MAX_UNROUNDED_DIGIT_COUNT);
  const { digits, exponent, isExact } = unrounded.isExact
    ? unrounded
    : roundToSignificantDigits(rational, Math.min(digitCount, MAX_WORKING_DIGIT_COUNT));
  const magnitude = formatExactMagnitude(parseDecimal(`0.${digits}e${exponent + 1}`), true);
  return { latex: rational.s < 0n ? `-${magnitude}` : magnitude, isExact };
}

/** Counts the mean's leading digits that cancel when a value or the reference is subtracted. */
function countCancellingDigits({ mean, minimum, maximum, reference }) {
  const differences = [maximum.sub(minimum), mean.sub(reference ?? mean)].filter(
    ({ n }) => n !== 0n,
  );
  if (mean.n === 0n) return 0;
  return Math.max(0, ...differences.map((difference) => getDecimalExponent(mean.div(difference))));
}

/**
 * Returns functions from a rational to `{ latex, isExact }`. `roundResult` follows the decimals
 * setting. For intermediate values, `roundSpread` keeps guard digits, and `roundLocation` also
 * keeps the digits that a subtraction cancels. `formatLocationText` is its plain text.
 */
export function createDataNotation(statistics, { decimals }) {
  const cancellingDigitCount = countCancellingDigits(statistics);
  function roundWithGuardDigits(rational, minLeadingDigitCount) {
    const leadingDigitCount = 1 + Math.max(minLeadingDigitCount, getLargestExponent([rational]));
    return roundWorkingValue(rational, leadingDigitCount + decimals + GUARD_DIGIT_COUNT);
  }
  const roundLocation = (rational) => roundWithGuardDigits(rational, cancellingDigitCount);
  return {
    roundResult: (rational) => roundValue(rational, decimals),
    roundSpread: (rational) => roundWithGuardDigits(rational, 0),
    roundLocation,
    formatLocationText: (rational) => formatPlainText(roundLocation(rational).latex),
  };
}
