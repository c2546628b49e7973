// Writes constants for results and steps. A `value` is a constant node, a rational, or a JavaScript
// number, which always counts as approximate. A `format` is `{ decimals, useDecimals }`.
import { approximateConstant } from '../../math/expression/approximateConstant.js';
import { createNegation } from '../../math/expression/constructors.js';
import { estimateConstant } from '../../math/expression/estimateConstant.js';
import {
  containsNode,
  convertToNode,
  getTerms,
  hasNegativeCoefficient,
  isRationalNode,
} from '../../math/expression/nodes.js';
import { convertToRational } from '../../math/numbers/rational.js';
import {
  getDecimalExponent,
  roundMagnitude,
  roundToSignificantDigits,
} from '../../math/numbers/rounding.js';
import { formatLatex } from './formatLatex.js';
import {
  MAX_INTEGER_DIGIT_COUNT,
  formatExactMagnitude,
  formatScientific,
  isReadableRational,
} from './formatRational.js';
import {
  bracketOperand,
  formatRaised,
  getRelationSymbol,
  joinFactors,
  joinTerms,
} from './latexHelpers.js';

export const DOUBLE_DIGIT_COUNT = 14;
const GUARD_DIGIT_COUNT = 5;
const MAX_READABLE_KEY_LENGTH = 200;
const MAX_ESTIMATE_RELATIVE_ERROR = 1e-7;

/** Returns the nonzero decimal that both ends of an irrational's error bound round to, or null. */
function roundEstimate(node, decimals) {
  const { value, error } = estimateConstant(node);
  if (!(error < Math.abs(value) * MAX_ESTIMATE_RELATIVE_ERROR)) return null;
  const text = (value - error).toFixed(decimals);
  return text === (value + error).toFixed(decimals) && Number(text) !== 0 ? text : null;
}

/** Returns a rational with enough correct digits, and how many integer digits may be shown. */
function approximateValue(value, decimals) {
  if (typeof value === 'number') {
    const maxIntegerDigitCount = DOUBLE_DIGIT_COUNT - decimals;
    return { rational: convertToRational(value), isExact: false, maxIntegerDigitCount };
  }
  const node = convertToNode(value);
  const isExact = isRationalNode(node);
  let rational = approximateConstant(node, decimals + GUARD_DIGIT_COUNT);
  const exponent = isExact || rational.n === 0n ? 0 : getDecimalExponent(rational);
  if (exponent > 0 && exponent <= MAX_INTEGER_DIGIT_COUNT) {
    rational = approximateConstant(node, exponent + decimals + GUARD_DIGIT_COUNT);
  }
  return { rational, isExact, maxIntegerDigitCount: MAX_INTEGER_DIGIT_COUNT };
}

/**
 * Rounds `value` half away from zero to `decimals` decimals. A value that would read as 0.00, or is
 * too long, is in scientific notation. Returns its `latex`, and `isExact` if nothing was rounded.
 */
export function roundValue(value, decimals) {
  const isIrrationalNode = value.isConstant && !isRationalNode(value);
  const estimate = isIrrationalNode ? roundEstimate(value, decimals) : null;
  if (estimate !== null) return { latex: estimate, isExact: false };

  const { rational, isExact, maxIntegerDigitCount } = approximateValue(value, decimals);
  const sign = rational.s < 0n ? '-' : '';
  const fixed = roundMagnitude(rational, decimals);
  const digits = String(fixed.significand).padStart(decimals + 1, '0');

  const isRoundedToZero = fixed.significand === 0n && rational.n !== 0n;
  if (isRoundedToZero || digits.length - decimals > maxIntegerDigitCount) {
    const scientific = roundToSignificantDigits(rational, decimals + 1);
    const latex = sign + formatScientific(scientific.digits, scientific.exponent);
    return { latex, isExact: isExact && scientific.isExact };
  }
  const latex = `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return { latex, isExact: isExact && fixed.isExact };
}

/** Always a decimal: `108.00`. */
export function formatDecimal(value, decimals) {
  return roundValue(value, decimals).latex;
}

/** The exact form, or null if there is none or it is too long to read. */
export function formatExact(value, format) {
  if (typeof value === 'number') return null;
  const node = convertToNode(value);
  const isUnreadable = (part) =>
    isRationalNode(part) && !isReadableRational(part.value, format.useDecimals);
  const isTooLong = !isRationalNode(node) && node.key.length > MAX_READABLE_KEY_LENGTH;
  return isTooLong || containsNode(node, isUnreadable) ? null : formatLatex(node, format);
}

/** The exact form where it is readable, or else the rounded decimal. */
export function formatValue(value, format) {
  return formatExact(value, format) ?? formatDecimal(value, format.decimals);
}

/** formatValue for a factor or a subtrahend: bracketed if it is negative or a sum. */
export function formatOperand(value, format) {
  return bracketOperand(formatValue(value, format));
}

/** formatValue raised to the LaTeX `exponent`: `3^2`, `(-5)^2`. */
export function formatRaisedValue(value, exponent, format) {
  return formatRaised(formatValue(value, format), exponent);
}

/** The exact form, then the decimal where that adds something: `2`, `8/3 ≈ 2.67` or `≈ 9.79`. */
export function formatResult(value, format) {
  const exact = formatExact(value, format);
  const decimal = roundValue(value, format.decimals);
  if (exact === null) return decimal.isExact ? decimal.latex : `\\approx ${decimal.latex}`;

  const node = convertToNode(value);
  const isDecimal = isRationalNode(node) && formatExactMagnitude(node.value, format.useDecimals);
  const isShortDecimal =
    isDecimal &&
    (decimal.isExact || roundToSignificantDigits(node.value, format.decimals + 2).isExact);
  if (isShortDecimal) return exact;
  return `${exact} \\secondary{${getRelationSymbol(decimal.isExact)} ${decimal.latex}}`;
}

/** `leftSide = ` or `leftSide ≈ `, followed by formatResult. */
export function formatEquation(leftSide, value, format) {
  const result = formatResult(value, format);
  return result.startsWith('\\approx') ? `${leftSide} ${result}` : `${leftSide} = ${result}`;
}

/**
 * Writes `[coefficient, latex]` pairs as a sum in the given order, with no zero term and no
 * coefficient of 1: `[[1, 'x^2'], [-5, 'x'], [6, '']]` with constant nodes gives x² − 5x + 6.
 */
export function formatLinearCombination(pairs, format) {
  const terms = pairs.flatMap(([coefficient, factor]) => {
    const latex = formatValue(coefficient, format);
    if (latex === '0') return [];
    if (factor === '') return latex;
    if (latex === '1' || latex === '-1') return latex.slice(0, -1) + factor;

    const needsBrackets = coefficient.type === 'sum' || /\\(?!frac|sqrt|pi|times)/.test(latex);
    if (needsBrackets && getTerms(coefficient).every(hasNegativeCoefficient)) {
      return `-(${formatValue(createNegation(coefficient), format)}) ${factor}`;
    }
    return joinFactors([needsBrackets ? `(${latex})` : latex, factor]);
  });
  return joinTerms(terms);
}
