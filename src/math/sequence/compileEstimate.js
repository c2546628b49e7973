import { CONSTANT_VALUES } from '../expression/compileExpression.js';
import {
  FUNCTIONS,
  TRIGONOMETRIC_NAMES,
  getNegativeBaseSign,
} from '../expression/functionTable.js';
import { compileRatio } from './compileRatio.js';
import { convertToRatio, reduceRatio } from './ratios.js';
import {
  UNKNOWN_ESTIMATE,
  addScaledEstimates,
  createScaledEstimate,
  estimateRatio,
  multiplyScaledEstimates,
  raiseScaledEstimate,
  removeScale,
} from './scaledEstimates.js';

// Over a wider interval, the values of a periodic function at the ends do not bound it.
const MAX_ANGLE_ERROR = 1e-3;

function compileOperation(operands, applyOperation) {
  return operands
    .map(compileEstimate)
    .reduce((left, right) => (index) => applyOperation(left(index), right(index)));
}

function getNegativePowerSign(exponent) {
  if (exponent === null) return NaN;
  if (exponent.denominator === 1n) return exponent.numerator % 2n === 0n ? 1 : -1;
  return getNegativeBaseSign(reduceRatio(exponent));
}

/** A base that could be 0 or of either sign has only positive integer powers for certain. */
function raiseNearZero(base, exponent) {
  const isPositiveInteger = exponent?.denominator === 1n && exponent.numerator > 0n;
  if (!isPositiveInteger) return UNKNOWN_ESTIMATE;
  if (base.error === 0) return base;
  const maxBase = { value: 2 * base.error, error: 0, scale: base.scale };
  const { value, error, scale } = raiseScaledEstimate(maxBase, estimateRatio(exponent), 1);
  return { value: 0, error: value + error, scale };
}

function compilePower(node) {
  const estimateBase = compileEstimate(node.base);
  const estimateExponent = compileEstimate(node.exponent);
  const getExactExponent = compileRatio(node.exponent);
  return (index) => {
    const base = estimateBase(index);
    if (base.error >= Math.abs(base.value)) return raiseNearZero(base, getExactExponent(index));
    const sign = base.value < 0 ? getNegativePowerSign(getExactExponent(index)) : 1;
    return raiseScaledEstimate(base, estimateExponent(index), sign);
  };
}

function compileCall(node) {
  const { evaluate } = FUNCTIONS[node.name];
  const maxArgumentError = TRIGONOMETRIC_NAMES.includes(node.name) ? MAX_ANGLE_ERROR : Infinity;
  const estimateArgument = compileEstimate(node.argument);
  // No estimate of k/2 can decide floor(k/2) for an even k.
  const getExactValue = compileRatio(node);
  return (index) => {
    const exactValue = getExactValue(index);
    if (exactValue) return estimateRatio(exactValue);

    const { value, error } = removeScale(estimateArgument(index));
    if (error > maxArgumentError) return UNKNOWN_ESTIMATE;
    const result = evaluate(value);
    if (error === 0) return createScaledEstimate(result, Math.abs(result) * Number.EPSILON, 0);
    const deviation =
      Math.abs(evaluate(value - error) - result) + Math.abs(evaluate(value + error) - result);
    return createScaledEstimate(result, deviation, 0);
  };
}

function estimateRational(rational) {
  const integer = rational.d === 1n ? Number(rational.s * rational.n) : NaN;
  if (Number.isSafeInteger(integer)) return { value: integer, error: 0, scale: 0 };
  return estimateRatio(convertToRatio(rational));
}

const compileConstant = (estimate) => () => estimate;

/**
 * Compiles an expression to `(index) => scaled estimate` for an integer `index`. Unlike
 * estimateConstant, it walks the tree only once and works past the range of doubles.
 */
export function compileEstimate(node) {
  switch (node.type) {
    case 'rational':
      return compileConstant(estimateRational(node.value));
    case 'symbol':
      if (!node.isConstant) return (index) => ({ value: index, error: 0, scale: 0 });
      return compileConstant(createScaledEstimate(CONSTANT_VALUES[node.name], 0, 0));
    case 'sum':
      return compileOperation(node.terms, addScaledEstimates);
    case 'product':
      return compileOperation(node.factors, multiplyScaledEstimates);
    case 'power':
      return compilePower(node);
    default:
      return compileCall(node);
  }
}
