import { convertToNumber } from '../numbers/rational.js';
import { FUNCTIONS, getNegativeBaseSign } from './functionTable.js';
import { E, MINUS_ONE, areEqual, getExponent, isRationalNode } from './nodes.js';

export const CONSTANT_VALUES = { pi: Math.PI, e: Math.E };

/** Returns `(base) => base^exponent` for a rational exponent, with real odd roots. */
export function createRationalPowerFunction(exponent) {
  const power = convertToNumber(exponent);
  if (power === 2) return (base) => base * base;
  if (power === 1 / 2) return Math.sqrt;
  if (power === 1 / 3) return Math.cbrt;
  // NaN ** 0 is 1, which would hide a base outside its domain.
  if (power === 0) return (base) => (Number.isNaN(base) ? NaN : 1);
  const negativeBaseSign = getNegativeBaseSign(exponent);
  return (base) => (base < 0 ? negativeBaseSign * (-base) ** power : base ** power);
}

function compileSum({ terms }) {
  return terms.map(compileExpression).reduce((left, right) => (x) => left(x) + right(x));
}

// Dividing is more accurate than multiplying by a reciprocal: 49 * (1 / 49) is below 1.
function appendFactor(evaluateProduct, factor) {
  if (isRationalNode(factor) && Number.isSafeInteger(Number(factor.value.n * factor.value.d))) {
    const numerator = Number(factor.value.s * factor.value.n);
    const denominator = Number(factor.value.d);
    return (x) => (evaluateProduct(x) * numerator) / denominator;
  }
  if (areEqual(getExponent(factor), MINUS_ONE)) {
    const evaluateDivisor = compileExpression(factor.base);
    return (x) => evaluateProduct(x) / evaluateDivisor(x);
  }
  const evaluateFactor = compileExpression(factor);
  return (x) => evaluateProduct(x) * evaluateFactor(x);
}

function compileProduct({ factors }) {
  const [firstFactor, ...otherFactors] = isRationalNode(factors[0])
    ? [...factors.slice(1), factors[0]]
    : factors;
  return otherFactors.reduce(appendFactor, compileExpression(firstFactor));
}

function compilePower({ base, exponent }) {
  const evaluateBase = compileExpression(base);
  if (isRationalNode(exponent)) {
    const raiseBase = createRationalPowerFunction(exponent.value);
    return (x) => raiseBase(evaluateBase(x));
  }
  const evaluateExponent = compileExpression(exponent);
  if (areEqual(base, E)) return (x) => Math.exp(evaluateExponent(x));
  return (x) => evaluateBase(x) ** evaluateExponent(x);
}

function compileCall({ name, argument }) {
  const { evaluate } = FUNCTIONS[name];
  const evaluateArgument = compileExpression(argument);
  return (x) => evaluate(evaluateArgument(x));
}

const COMPILERS = {
  rational: (node) => () => convertToNumber(node.value),
  symbol: (node) => (node.isConstant ? () => CONSTANT_VALUES[node.name] : (x) => x),
  sum: compileSum,
  product: compileProduct,
  power: compilePower,
  call: compileCall,
};

/**
 * Compiles an expression in at most one variable to `(x) => number`. The function returns NaN
 * outside the expression's domain, and may return ±Infinity at a pole.
 */
export function compileExpression(expression) {
  const evaluate = COMPILERS[expression.type](expression);
  if (!expression.isConstant) return evaluate;
  const value = evaluate();
  return () => value;
}
