// The six node types of the immutable expression tree. Every node has a `key`, equal for equal
// trees, and `isConstant`, true if it holds no variable. The build functions here do not simplify:
// use constructors.js and functionCalls.js to get the canonical form.
import { MathError } from '../MathError.js';
import { assertRationalSize, createRational } from '../numbers/rational.js';
import { recordRationalWork, recordWork } from './workLimit.js';

const CONSTANT_NAMES = ['pi', 'e'];
const KEY_LENGTH_PER_WORK_UNIT = 64;

const getKey = (node) => node.key;
const isConstantNode = (node) => node.isConstant;

function recordNode(node, childCount) {
  recordWork(childCount + node.key.length / KEY_LENGTH_PER_WORK_UNIT);
  return node;
}

function buildRationalNode(value) {
  assertRationalSize(value);
  const key = `${value.s < 0n ? '-' : ''}${value.n}${value.d === 1n ? '' : `/${value.d}`}`;
  recordRationalWork(value);
  return { type: 'rational', key, isConstant: true, value };
}

export function buildSumNode(terms) {
  const key = `(${terms.map(getKey).join('+')})`;
  const isConstant = terms.every(isConstantNode);
  return recordNode({ type: 'sum', key, isConstant, terms }, terms.length);
}

export function buildProductNode(factors) {
  const key = `[${factors.map(getKey).join('*')}]`;
  const isConstant = factors.every(isConstantNode);
  return recordNode({ type: 'product', key, isConstant, factors }, factors.length);
}

export function buildPowerNode(base, exponent) {
  const key = `{${base.key}^${exponent.key}}`;
  const isConstant = base.isConstant && exponent.isConstant;
  return recordNode({ type: 'power', key, isConstant, base, exponent }, 2);
}

export function buildCallNode(name, argument) {
  const key = `${name}(${argument.key})`;
  return recordNode({ type: 'call', key, isConstant: argument.isConstant, name, argument }, 1);
}

export function createSymbol(name) {
  return { type: 'symbol', key: name, isConstant: CONSTANT_NAMES.includes(name), name };
}

/** Returns the rational node for two integers. */
export function createNumber(numerator, denominator) {
  return buildRationalNode(createRational(numerator, denominator));
}

/** Converts a rational or an integer (number or BigInt) to a node, and returns a node as it is. */
export function convertToNode(operand) {
  if (typeof operand !== 'object') return SMALL_INTEGER_NODES.get(operand) ?? createNumber(operand);
  if (!operand.isFraction) return operand;
  return SMALL_INTEGER_NODES.get(operand) ?? buildRationalNode(operand);
}

export const ZERO = createNumber(0);
export const ONE = createNumber(1);
export const MINUS_ONE = createNumber(-1);
export const HALF = createNumber(1, 2);
export const PI = createSymbol('pi');
export const E = createSymbol('e');

// Most coefficients and exponents are one of these. Each is found by its number or its rational.
const SMALL_INTEGER_NODES = new Map(
  [MINUS_ONE, ZERO, ONE, createNumber(2)].flatMap((node) => [
    [Number(node.key), node],
    [node.value, node],
  ]),
);

/** Structural equality. To compare the values of two constants, use compareConstants. */
export function areEqual(left, right) {
  return left.key === right.key;
}

export function isRationalNode(node) {
  return node.type === 'rational';
}

export function isIntegerNode(node) {
  return node.type === 'rational' && node.value.d === 1n;
}

export function isPositiveIntegerNode(node) {
  return isIntegerNode(node) && node.value.s > 0n && node.value.n > 0n;
}

/** Returns the value of an integer node as a number. Throws a MathError if it does not fit. */
export function getIntegerValue({ value }) {
  const integer = Number(value.s * value.n);
  if (Number.isSafeInteger(integer)) return integer;
  throw new MathError('limitExceeded', `Integer ${integer} is not a safe integer`);
}

export function isCallTo(node, name) {
  return node.type === 'call' && node.name === name;
}

/** True for a root of a rational, such as √2. */
export function isRadical(node) {
  return node.type === 'power' && isRationalNode(node.base) && isRationalNode(node.exponent);
}

/** True for a power with a fractional exponent, such as √x or (x + 1)^(−2/3). */
export function isRoot(node) {
  return node.type === 'power' && isRationalNode(node.exponent) && node.exponent.value.d !== 1n;
}

/** True for a power with a variable in its exponent. */
export function isExponential(node) {
  return node.type === 'power' && !node.exponent.isConstant;
}

export function getTerms(node) {
  return node.type === 'sum' ? node.terms : [node];
}

export function getFactors(node) {
  return node.type === 'product' ? node.factors : [node];
}

export function getBase(node) {
  return node.type === 'power' ? node.base : node;
}

export function getExponent(node) {
  return node.type === 'power' ? node.exponent : ONE;
}

export function getChildren(node) {
  switch (node.type) {
    case 'sum':
      return node.terms;
    case 'product':
      return node.factors;
    case 'power':
      return [node.base, node.exponent];
    case 'call':
      return [node.argument];
    default:
      return [];
  }
}

/** Splits a canonical term into its rational `coefficient` and its other `factors`. */
export function splitCoefficient(term) {
  const factors = getFactors(term);
  return isRationalNode(factors[0])
    ? { coefficient: factors[0].value, factors: factors.slice(1) }
    : { coefficient: ONE.value, factors };
}

export function hasNegativeCoefficient(term) {
  return splitCoefficient(term).coefficient.s < 0n;
}

/** True if `predicate` holds for `node` or for any node below it. */
export function containsNode(node, predicate) {
  return predicate(node) || getChildren(node).some((child) => containsNode(child, predicate));
}

export function listDistinctNodes(nodes) {
  return [...new Map(nodes.map((node) => [node.key, node])).values()];
}

/** Returns the distinct nodes in `node` that satisfy `predicate`, outermost first. */
export function collectNodes(node, predicate) {
  const nodesByKey = new Map();
  const visitNode = (current) => {
    if (predicate(current)) nodesByKey.set(current.key, current);
    getChildren(current).forEach(visitNode);
  };
  visitNode(node);
  return [...nodesByKey.values()];
}

export function containsVariable(node, variable) {
  if (node.isConstant) return false;
  if (node.type === 'symbol') return node.name === variable.name;
  return getChildren(node).some((child) => containsVariable(child, variable));
}
