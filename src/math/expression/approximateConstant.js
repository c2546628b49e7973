// The value and sign of a constant expression. Doubles decide where their error bound allows, and
// arbitrary precision takes over after cancellation, overflow or underflow.
import { MathError, catchMathError } from '../MathError.js';
import { BigNumber } from '../mathjs.js';
import { convertToBigNumber } from '../numbers/convertToBigNumber.js';
import {
  assertRationalSize,
  convertToNumber,
  convertToRational,
  getRationalSign,
  parseDecimal,
} from '../numbers/rational.js';
import { estimateConstant } from './estimateConstant.js';
import { FUNCTIONS, TRIGONOMETRIC_NAMES, getNegativeBaseSign } from './functionTable.js';
import { E, ZERO, areEqual, getChildren, isRationalNode } from './nodes.js';
import { recordWork } from './workLimit.js';

const DEFAULT_DIGIT_COUNT = 13;
const GUARD_DIGIT_COUNT = 15;
const MAX_PRECISION = 400;
// A double has 16 digits, so an estimate that keeps this many has lost at most as many.
const STABLE_DIGIT_COUNT = 8;
// Nearby digit counts get the same precision, so that they share cached values.
const PRECISION_STEP = 7;
// An estimate with a smaller error than this has underflowed.
const MIN_NORMAL_ERROR = 1e-300;
const TERM_GUARD_DIGIT_COUNT = 4;
const WORK_PER_SQUARED_DIGIT = 0.25;
// BigNumber underflows to an exact 0 not far past this exponent.
const MAX_EXPONENT = 1e11;
const MAX_TRIGONOMETRIC_ARGUMENT = 1e100;

function evaluatePowerPrecisely(node, Decimal) {
  const exponent = evaluatePrecisely(node.exponent, Decimal);
  if (exponent.abs().gt(MAX_EXPONENT)) {
    throw new MathError('limitExceeded', `Exponent ${exponent} exceeds ${MAX_EXPONENT}`);
  }
  if (areEqual(node.base, E)) return exponent.exp();
  const base = evaluatePrecisely(node.base, Decimal);
  const magnitude = exponent.eq(0.5) ? base.abs().sqrt() : base.abs().pow(exponent);
  const isNegative =
    base.isNeg() && isRationalNode(node.exponent) && getNegativeBaseSign(node.exponent.value) < 0;
  return isNegative ? magnitude.neg() : magnitude;
}

function evaluateCallPrecisely(node, Decimal) {
  const argument = evaluatePrecisely(node.argument, Decimal);
  if (TRIGONOMETRIC_NAMES.includes(node.name) && argument.abs().gt(MAX_TRIGONOMETRIC_ARGUMENT)) {
    throw new MathError('limitExceeded', `Argument of ${node.name} is too large to reduce`);
  }
  return FUNCTIONS[node.name].evaluatePrecisely(argument);
}

function evaluateNode(node, Decimal) {
  const evaluateChild = (child) => evaluatePrecisely(child, Decimal);
  switch (node.type) {
    case 'rational':
      return convertToBigNumber(node.value, Decimal);
    case 'symbol':
      return areEqual(node, E) ? Decimal.exp(1) : Decimal.acos(-1);
    case 'sum':
      return node.terms.map(evaluateChild).reduce((sum, term) => sum.plus(term));
    case 'product':
      return node.factors.map(evaluateChild).reduce((product, factor) => product.times(factor));
    case 'power':
      return evaluatePowerPrecisely(node, Decimal);
    default:
      return evaluateCallPrecisely(node, Decimal);
  }
}

// Results share the nodes of their inputs, so one run of a tool meets the same sin 1 many times.
const seriesValuesByNode = new WeakMap();

function evaluatePrecisely(node, Decimal) {
  const sumsSeries = node.type === 'call' || node.type === 'power' || areEqual(node, E);
  if (!sumsSeries) return evaluateNode(node, Decimal);

  const { precision } = Decimal;
  recordWork(WORK_PER_SQUARED_DIGIT * precision ** 2);
  if (!seriesValuesByNode.has(node)) seriesValuesByNode.set(node, new Map());
  const valuesByPrecision = seriesValuesByNode.get(node);
  if (!valuesByPrecision.has(precision)) {
    valuesByPrecision.set(precision, evaluateNode(node, Decimal));
  }
  return valuesByPrecision.get(precision);
}

function getLongestRationalLength(node) {
  if (isRationalNode(node)) return node.key.length;
  return Math.max(0, ...getChildren(node).map(getLongestRationalLength));
}

// A value that is stable as the precision rises is correct. One that shrinks with every added
// digit is the rounding residue of an exact zero, such as ln 6 − ln 2 − ln 3.
function approximatePrecisely(node, digitCount) {
  const cancellationDigitCount = Math.min(2 * getLongestRationalLength(node), MAX_PRECISION / 2);
  const evaluateAtPrecision = (precision) =>
    evaluatePrecisely(node, BigNumber.clone({ precision }));

  let precision = digitCount + GUARD_DIGIT_COUNT + cancellationDigitCount;
  let previous = evaluateAtPrecision(precision);
  for (let increment = GUARD_DIGIT_COUNT; precision + increment <= MAX_PRECISION; increment *= 4) {
    precision += increment;
    const current = evaluateAtPrecision(precision);
    if (!current.isFinite()) break;
    if (current.abs().lte(previous.abs().times(`1e-${increment - 5}`))) return ZERO.value;
    if (current.minus(previous).div(current).abs().lt(`1e-${digitCount}`)) {
      return parseDecimal(current.toExponential(digitCount + 5));
    }
    previous = current;
  }
  throw new MathError('limitExceeded', `Constant does not converge within ${MAX_PRECISION} digits`);
}

function isAccurate({ value, error }, digitCount) {
  return Number.isFinite(value) && error < Math.abs(value) * 10 ** -digitCount;
}

/** Arbitrary precision loses no more digits than doubles did, so one evaluation is enough. */
function approximateStable(node, digitCount) {
  const stepCount = Math.ceil((digitCount + STABLE_DIGIT_COUNT + 1) / PRECISION_STEP);
  const Decimal = BigNumber.clone({ precision: stepCount * PRECISION_STEP });
  return parseDecimal(evaluatePrecisely(node, Decimal).toExponential(digitCount + 5));
}

/**
 * Approximates each term or factor apart, so that ln 2 in 10⁴⁰⁰ + ln 2 does not need 400 digits.
 * Returns null for another node, and for terms that cancel.
 */
function approximateByOperands(node, digitCount) {
  if (node.type !== 'sum' && node.type !== 'product') return null;
  const isSum = node.type === 'sum';
  const operands = getChildren(node).map((child) =>
    approximateConstant(child, digitCount + TERM_GUARD_DIGIT_COUNT),
  );
  const total = operands.reduce((left, right) => {
    const result = isSum ? left.add(right) : left.mul(right);
    assertRationalSize(result);
    return result;
  });
  const maxTerm = total.abs().mul(10 ** (TERM_GUARD_DIGIT_COUNT / 2));
  return isSum && operands.some((term) => term.abs().gt(maxTerm)) ? null : total;
}

/** Returns a rational with at least `digitCount` correct significant digits; exact if `node` is. */
export function approximateConstant(node, digitCount = DEFAULT_DIGIT_COUNT) {
  if (isRationalNode(node)) return node.value;
  const estimate = estimateConstant(node);
  if (isAccurate(estimate, digitCount)) return convertToRational(estimate.value);
  if (isAccurate(estimate, STABLE_DIGIT_COUNT)) return approximateStable(node, digitCount);
  const isOutOfRange = !Number.isFinite(estimate.value) || estimate.error < MIN_NORMAL_ERROR;
  const total = isOutOfRange
    ? catchMathError(() => approximateByOperands(node, digitCount)).value
    : null;
  return total ?? approximatePrecisely(node, digitCount);
}

/** Returns the constant as a double, which is 0 or ±Infinity past the range of doubles. */
export function evaluateConstant(node) {
  const estimate = estimateConstant(node);
  if (isRationalNode(node) || isAccurate(estimate, DEFAULT_DIGIT_COUNT)) return estimate.value;
  return convertToNumber(approximateConstant(node, DEFAULT_DIGIT_COUNT));
}

/** Returns −1, 0 or 1. */
export function getConstantSign(node) {
  if (isRationalNode(node)) return getRationalSign(node.value);
  const estimate = estimateConstant(node);
  if (isAccurate(estimate, 3)) return Math.sign(estimate.value);
  return getRationalSign(approximateConstant(node, 3));
}
