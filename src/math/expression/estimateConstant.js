// Evaluates a constant in doubles, and carries a bound on the absolute rounding error.
import { convertToNumber } from '../numbers/rational.js';
import { CONSTANT_VALUES, createRationalPowerFunction } from './compileExpression.js';
import { FUNCTIONS } from './functionTable.js';
import { isRationalNode } from './nodes.js';

function createEstimate(value, propagatedError = 0) {
  return { value, error: propagatedError + Math.abs(value) * Number.EPSILON + Number.MIN_VALUE };
}

function addEstimates(left, right) {
  return createEstimate(left.value + right.value, left.error + right.error);
}

function multiplyEstimates(left, right) {
  const error =
    Math.abs(left.value) * right.error + (Math.abs(right.value) + right.error) * left.error;
  return createEstimate(left.value * right.value, error);
}

function applyFunction(evaluate, { value, error }) {
  const result = evaluate(value);
  const lowerDeviation = Math.abs(evaluate(value - error) - result);
  const upperDeviation = Math.abs(evaluate(value + error) - result);
  return createEstimate(result, Math.max(lowerDeviation, upperDeviation));
}

function estimatePower(node, estimateChild) {
  const base = estimateChild(node.base);
  if (isRationalNode(node.exponent)) {
    return applyFunction(createRationalPowerFunction(node.exponent.value), base);
  }
  const logarithm = applyFunction(Math.log, base);
  return applyFunction(Math.exp, multiplyEstimates(logarithm, estimateChild(node.exponent)));
}

/** Like estimateConstant, for an expression whose variable has the exact value `x`. */
export function estimateAt(node, x) {
  const estimateChild = (child) => estimateAt(child, x);
  switch (node.type) {
    case 'rational':
      return createEstimate(convertToNumber(node.value));
    case 'symbol':
      return createEstimate(node.isConstant ? CONSTANT_VALUES[node.name] : x);
    case 'sum':
      return node.terms.map(estimateChild).reduce(addEstimates);
    case 'product':
      return node.factors.map(estimateChild).reduce(multiplyEstimates);
    case 'power':
      return estimatePower(node, estimateChild);
    default:
      return applyFunction(FUNCTIONS[node.name].evaluate, estimateChild(node.argument));
  }
}

/** Returns `{ value, error }`. Either is NaN or infinite where doubles cannot tell. */
export function estimateConstant(node) {
  return estimateAt(node, NaN);
}
