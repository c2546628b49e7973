// A real is a rational, or a nonzero approximation with its exact constant `node`. The node becomes
// null once it is too long to read, which also bounds the cost of each later operation.
import { approximateConstant } from '../expression/approximateConstant.js';
import {
  compareConstants,
  divideConstants,
  multiplyConstants,
  simplifyConstant,
} from '../expression/constantArithmetic.js';
import {
  createNegation,
  createPower,
  createSquareRoot,
  createSum,
} from '../expression/constructors.js';
import {
  containsNode,
  convertToNode,
  createNumber,
  getTerms,
  isRationalNode,
} from '../expression/nodes.js';
import { assertRationalSize, createRational, getRationalSign } from '../numbers/rational.js';
import { addApproximations, applyToDecimals, approximateRational } from './approximations.js';

const CONSTANT_DIGIT_COUNT = 50;
// The digits of a sine or a logarithm cost far more time than those of a root or of π.
const CALL_DIGIT_COUNT = 32;
const MAX_TERM_COUNT = 3;
const MAX_KEY_LENGTH = 48;

export const ZERO = createRational(0);
export const ONE = createRational(1);

export function isRational(value) {
  return value.isFraction === true;
}

export function isZero(value) {
  return value.n === 0n;
}

export function isOne(value) {
  return value.n === 1n && value.d === 1n && value.s === 1n;
}

/** Returns −1, 0 or 1. */
export function getSign(real) {
  return isRational(real) ? getRationalSign(real) : real.decimal.s;
}

export function getExactNode(real) {
  return isRational(real) ? convertToNode(real) : real.node;
}

function getApproximation(real) {
  return isRational(real) ? approximateRational(real) : real;
}

/** A sum under a root or a fraction bar does not simplify any further, so it counts as long. */
function isShortNode(node) {
  const terms = getTerms(node);
  return (
    node.key.length <= MAX_KEY_LENGTH &&
    terms.length <= MAX_TERM_COUNT &&
    !terms.some((term) => containsNode(term, ({ type }) => type === 'sum'))
  );
}

function createReal({ decimal, digitCount }, node = null) {
  if (node && isRationalNode(node)) return node.value;
  return { decimal, digitCount, node: node && isShortNode(node) ? node : null };
}

export function convertToReal(node) {
  if (isRationalNode(node)) return node.value;
  const hasCall = containsNode(node, ({ type }) => type === 'call');
  const digitCount = hasCall ? CALL_DIGIT_COUNT : CONSTANT_DIGIT_COUNT;
  const rational = approximateConstant(node, digitCount);
  if (isZero(rational)) return ZERO;
  return createReal(approximateRational(rational, digitCount), node);
}

/** Returns a real with no exact node. `decimalOperation` must not cancel leading digits. */
export function computeApproximately(operands, decimalOperation) {
  return createReal(applyToDecimals(operands.map(getApproximation), decimalOperation));
}

function computeNode(operands, nodeOperation) {
  const nodes = operands.map(getExactNode);
  return nodes.includes(null) ? null : nodeOperation(...nodes);
}

function computeReal(operands, decimalOperation, nodeOperation) {
  const node = computeNode(operands, nodeOperation);
  if (node && isRationalNode(node)) return node.value;
  return createReal(computeApproximately(operands, decimalOperation), node);
}

function checkSize(rational) {
  assertRationalSize(rational);
  return rational;
}

/** Returns ±1 for a `node` such as sin²θ + cos²θ, which is the determinant of a rotation. */
function simplifyUnitSum(node, { decimal }) {
  const isUnit = Math.abs(decimal.toNumber()) === 1 && compareConstants(node, decimal.s) === 0;
  return isUnit ? createNumber(decimal.s) : node;
}

export function addReals(left, right) {
  if (isZero(left)) return right;
  if (isZero(right)) return left;
  if (isRational(left) && isRational(right)) return checkSize(left.add(right));
  const node = computeNode([left, right], createSum);
  const sum = addApproximations(getApproximation(left), getApproximation(right));
  if (sum) return createReal(sum, node && simplifyUnitSum(node, sum));
  return node ? convertToReal(node) : ZERO;
}

export function multiplyReals(left, right) {
  if (isZero(left) || isOne(right)) return left;
  if (isZero(right) || isOne(left)) return right;
  if (isRational(left) && isRational(right)) return checkSize(left.mul(right));
  return computeReal([left, right], (a, b) => a.times(b), multiplyConstants);
}

export function negateReal(real) {
  return isRational(real)
    ? real.neg()
    : computeReal([real], (decimal) => decimal.neg(), createNegation);
}

export function subtractReals(minuend, subtrahend) {
  return minuend === subtrahend ? ZERO : addReals(minuend, negateReal(subtrahend));
}

/** `divisor` is not 0. */
export function divideReals(dividend, divisor) {
  if (dividend === divisor) return ONE;
  if (isZero(dividend) || isOne(divisor)) return dividend;
  if (isRational(dividend) && isRational(divisor)) return checkSize(dividend.div(divisor));
  return computeReal([dividend, divisor], (a, b) => a.div(b), divideConstants);
}

export function getMagnitude(real) {
  return getSign(real) < 0 ? negateReal(real) : real;
}

/** `real` is not negative. */
export function getSquareRoot(real) {
  const getNodeRoot = (node) => simplifyConstant(createSquareRoot(node));
  return computeReal([real], (decimal) => decimal.sqrt(), getNodeRoot);
}

export function getCubeRoot(real) {
  const getNodeRoot = (node) => createPower(node, createNumber(1, 3));
  return computeReal([real], (decimal) => decimal.cbrt(), getNodeRoot);
}

/** Drops the exact node of an irrational, for a test that needs only its value. */
export function discardNode(real) {
  return isRational(real) ? real : createReal(real);
}

/** Returns −1, 0 or 1 as `left` is below, equal to or above `right`. */
export function compareReals(left, right) {
  return getSign(subtractReals(discardNode(left), discardNode(right)));
}
