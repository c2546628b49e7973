import { isInteger } from '../../math/numbers/rational.js';
import { roundToSignificantDigits } from '../../math/numbers/rounding.js';

/** The longest integer that is written out in full. */
export const MAX_INTEGER_DIGIT_COUNT = 24;

const MAX_DECIMAL_DIGIT_COUNT = 16;
const MAX_FRACTION_DIGIT_COUNT = 14;
const SMALL_INTEGER_LIMIT = 10n ** 12n;
const SMALL_DENOMINATOR_LIMIT = 1000n;
const MIN_POSITIONAL_EXPONENT = -4;
const MAX_TRAILING_ZERO_COUNT = 9;

/** Writes the significant `digits` whose first digit has the power of ten `exponent`. */
export function formatScientific(digits, exponent) {
  const mantissa = digits.length === 1 ? digits : `${digits[0]}.${digits.slice(1)}`;
  return `${mantissa} \\times 10^{${exponent}}`;
}

function formatDigits(digits, exponent) {
  const trailingZeroCount = exponent + 1 - digits.length;
  if (exponent < MIN_POSITIONAL_EXPONENT || trailingZeroCount > MAX_TRAILING_ZERO_COUNT) {
    return formatScientific(digits, exponent);
  }
  if (exponent < 0) return `0.${'0'.repeat(-exponent - 1)}${digits}`;
  if (trailingZeroCount >= 0) return digits + '0'.repeat(trailingZeroCount);
  return `${digits.slice(0, exponent + 1)}.${digits.slice(exponent + 1)}`;
}

/**
 * Returns |rational| as an integer or an exact decimal, or null if it reads better as a fraction.
 * With `useDecimals`, every short terminating decimal is written as a decimal.
 */
export function formatExactMagnitude(rational, useDecimals) {
  if (isInteger(rational) && rational.n < SMALL_INTEGER_LIMIT) return String(rational.n);
  if (!isInteger(rational) && !useDecimals && rational.d < SMALL_DENOMINATOR_LIMIT) return null;

  const rounded = roundToSignificantDigits(rational, MAX_DECIMAL_DIGIT_COUNT);
  if (!rounded.isExact) return isInteger(rational) ? String(rational.n) : null;
  const digits = rounded.digits.replace(/0+$/, '');
  const isShorterThanFraction = digits.length < `${rational.n}${rational.d}`.length - 1;
  return useDecimals || isInteger(rational) || isShorterThanFraction
    ? formatDigits(digits, rounded.exponent)
    : null;
}

/** True if the exact form of `rational` is short enough to read. */
export function isReadableRational(rational, useDecimals) {
  const magnitude = formatExactMagnitude(rational, useDecimals);
  if (magnitude === null) return `${rational.n}${rational.d}`.length <= MAX_FRACTION_DIGIT_COUNT;
  return magnitude.includes('\\times') || magnitude.length <= MAX_INTEGER_DIGIT_COUNT;
}
