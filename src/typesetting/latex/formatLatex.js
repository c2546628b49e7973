// Writes a canonical expression as a textbook prints it. `format.useDecimals` selects 0.7 over
// 7/10, for problems that were typed with decimals. `format.useDegrees` selects cos(35°) over
// cos(7π/36) in the same way.
import { createPower, createProduct, createSum } from '../../math/expression/constructors.js';
import { TRIGONOMETRIC_NAMES } from '../../math/expression/functionTable.js';
import {
  PI,
  areEqual,
  convertToNode,
  createNumber,
  getBase,
  hasNegativeCoefficient,
  isCallTo,
  isIntegerNode,
  isRadical,
  isRationalNode,
  splitCoefficient,
} from '../../math/expression/nodes.js';
import { orderTerms } from '../../math/expression/orderTerms.js';
import { isDivisor } from '../../math/expression/productParts.js';
import { formatExactMagnitude } from './formatRational.js';
import {
  formatDelimitedCall,
  formatFraction,
  formatFunctionName,
  formatSymbolName,
  joinFactors,
  joinTerms,
} from './latexHelpers.js';

const MAX_RADICAL_SIGN_INDEX = 6n;
const MAX_BARE_INTEGER_LENGTH = 6;
const GROUP_START_PATTERN = /^(\(|\\sqrt|\\left)/;
const TRIGONOMETRIC_PATTERN = /^(sin|cos|tan|cot|sec|csc)h?$/;

const isShortInteger = (node) => isIntegerNode(node) && node.key.length <= MAX_BARE_INTEGER_LENGTH;
const isDelimitedCall = (node) =>
  node.type === 'call' && formatDelimitedCall(node.name, '') !== null;

/** True for the arguments of `sin x`, `sin 2x`, `ln 2` and `ln|x|`. */
function isBareArgument({ name, argument }) {
  if (argument.type === 'symbol' || isDelimitedCall(argument)) return true;
  if (hasNegativeCoefficient(argument)) return false;
  if (isShortInteger(argument)) return true;
  if (argument.type !== 'product' || !TRIGONOMETRIC_PATTERN.test(name)) return false;
  const [first, ...others] = argument.factors;
  return isShortInteger(first) && others.length === 1 && others[0].type === 'symbol';
}

function formatArgument({ name, argument }, format) {
  const { coefficient, factors } = splitCoefficient(argument);
  const isAngle =
    format.useDegrees &&
    TRIGONOMETRIC_NAMES.includes(name) &&
    factors.length === 1 &&
    areEqual(factors[0], PI);
  return isAngle
    ? `${formatLatex(coefficient.mul(180), { useDecimals: true })}\\degree`
    : formatNode(argument, format);
}

function formatCall(node, format, superscript = '') {
  const argument = formatArgument(node, format);
  if (isDelimitedCall(node)) return formatDelimitedCall(node.name, argument);
  const name = formatFunctionName(node.name) + superscript;
  const isBare = !format.bracketsArguments && isBareArgument(node);
  return isBare ? `${name} ${argument}` : `${name}(${argument})`;
}

/** A fraction in an exponent is written with a slash where its parts are single terms. */
function formatExponent(exponent, format) {
  const latex = formatNode(exponent, format);
  return latex.replace(/^(-?)\\frac\{((?:[^{}+-]|\{\d\})+)\}\{(\d+|[a-z])\}$/i, '$1$2/$3');
}

function formatPower({ base, exponent }, format) {
  const rootIndex = isRationalNode(exponent) && exponent.value.n === 1n ? exponent.value.d : null;
  if (rootIndex !== null && rootIndex <= MAX_RADICAL_SIGN_INDEX) {
    return `\\sqrt${rootIndex === 2n ? '' : `[${rootIndex}]`}{${formatNode(base, format)}}`;
  }
  const superscript = `^{${formatExponent(exponent, format)}}`;
  if (base.type === 'call' && TRIGONOMETRIC_PATTERN.test(base.name) && isIntegerNode(exponent)) {
    return formatCall(base, format, superscript);
  }
  return formatBase(base, format) + superscript;
}

function formatFactor(factor, format) {
  if (factor.type === 'sum') return `(${formatSum(factor, format)})`;
  if (factor.type === 'power') return formatPower(factor, format);
  return factor.type === 'call' ? formatCall(factor, format) : formatSymbolName(factor.name);
}

/** Writes the number `magnitude`, unless it is 1, and then the factors. */
function formatMultiple(magnitude, factors, format) {
  const bareParts = factors.map((factor) => formatFactor(factor, format));
  // In `sin x √(cos x)`, the root would read as part of the argument.
  const parts = factors.map((factor, index) =>
    getBase(factor).type === 'call' &&
    isBareArgument(getBase(factor)) &&
    GROUP_START_PATTERN.test(bareParts[index + 1] ?? '')
      ? formatFactor(factor, { ...format, bracketsArguments: true })
      : bareParts[index],
  );
  return joinFactors(magnitude === '1' && parts.length > 0 ? parts : [magnitude, ...parts]);
}

function formatFractionPart(magnitude, factors, format) {
  const isSingleFactor = magnitude === '1' && factors.length === 1;
  return isSingleFactor
    ? formatNode(factors[0], format)
    : formatMultiple(magnitude, factors, format);
}

/** True for x³/3 and (x + 1)/2, and false for ½ ln|x| and ⅓(x + 1)³. */
function belongsInNumerator(factor) {
  if (isCallTo(factor, 'abs')) return factor.argument.type === 'symbol';
  if (factor.type !== 'sum') return ['symbol', 'rational'].includes(getBase(factor).type);
  return factor.terms
    .map(splitCoefficient)
    .every(
      ({ coefficient, factors }) =>
        coefficient.d === 1n &&
        factors.length <= 1 &&
        !factors.some(isDivisor) &&
        factors.every(belongsInNumerator),
    );
}

function formatTermMagnitude(term, format) {
  const { coefficient, factors } = splitCoefficient(term);
  const decimal = formatExactMagnitude(coefficient, format.useDecimals);
  const [numerator, denominator] = decimal
    ? [decimal, '1']
    : [`${coefficient.n}`, `${coefficient.d}`];
  const dividends = factors.filter((factor) => !isDivisor(factor));
  const divisors = factors.filter(isDivisor).map((factor) => createPower(factor, -1));

  if (divisors.length === 0 && decimal) return formatMultiple(decimal, factors, format);
  if (divisors.length === 0 && !factors.every(belongsInNumerator)) {
    const constants = factors.filter((factor) => factor.isConstant && belongsInNumerator(factor));
    const fraction = formatFraction(formatFractionPart(numerator, constants, format), denominator);
    const otherFactors = factors.filter((factor) => !constants.includes(factor));
    return formatMultiple(fraction, otherFactors, format);
  }
  return formatFraction(
    formatFractionPart(numerator, dividends, format),
    formatFractionPart(denominator, divisors, format),
  );
}

/** Returns 2 for 5/2 + √33/2, which is written as one fraction. Returns 1 for other sums. */
function getSurdDenominator({ terms }, { useDecimals }) {
  const parts = terms.map(splitCoefficient);
  const denominator = parts[0].coefficient.d;
  const isShared = ({ coefficient, factors }) =>
    coefficient.d === denominator &&
    factors.every(isRadical) &&
    !formatExactMagnitude(coefficient, useDecimals);
  return parts.every(isShared) ? denominator : 1n;
}

function formatSum(sum, format) {
  const denominator = sum.isConstant ? getSurdDenominator(sum, format) : 1n;
  if (denominator > 1n) {
    const numerator = createSum(createProduct(createNumber(denominator), sum));
    return formatFraction(formatSum(numerator, format), denominator);
  }
  return joinTerms(orderTerms(sum).map((term) => formatNode(term, format)));
}

function formatNode(node, format) {
  if (node.type === 'sum') return formatSum(node, format);
  return (hasNegativeCoefficient(node) ? '-' : '') + formatTermMagnitude(node, format);
}

/** `value` is a canonical node, a rational or an integer. */
export function formatLatex(value, format = {}) {
  return formatNode(convertToNode(value), format);
}

/** Writes `node` as the base of a power: bracketed unless it is a plain number or a letter. */
function formatBase(node, format) {
  const latex = formatNode(node, format);
  const isAtom = node.type === 'symbol' || isDelimitedCall(node) || /^[\d.]+$/.test(latex);
  return isAtom ? latex : `(${latex})`;
}

/** Writes a power with its exponent, where formatLatex would write a root or a fraction. */
export function formatExponentForm(base, exponent, format = {}) {
  return `${formatBase(base, format)}^{${formatExponent(exponent, format)}}`;
}
