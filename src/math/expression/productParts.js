import { createPower, createProduct } from './constructors.js';
import { ONE, getFactors, isRationalNode, splitCoefficient } from './nodes.js';

/** True for a factor that is written below the fraction bar. */
export function isDivisor(factor) {
  return factor.type === 'power' && isRationalNode(factor.exponent) && factor.exponent.value.s < 0n;
}

/** Returns the product of the factors that satisfy `predicate`, and the product of the others. */
export function partitionFactors(node, predicate) {
  const factors = getFactors(node);
  const matchingFactors = factors.filter(predicate);
  if (matchingFactors.length === 0) return [ONE, node];
  const otherFactors = factors.filter((factor) => !matchingFactors.includes(factor));
  return [createProduct(...matchingFactors), createProduct(...otherFactors)];
}

/** Returns the constant factor of `node`, and the rest. */
export function splitConstantFactor(node) {
  return partitionFactors(node, (factor) => factor.isConstant);
}

/** Writes a term as `numerator / denominator`, without combining the fractions inside it. */
export function splitFraction(term) {
  const { coefficient, factors } = splitCoefficient(term);
  const dividends = factors.filter((factor) => !isDivisor(factor));
  const divisors = factors.filter(isDivisor).map((factor) => createPower(factor, -1));
  return {
    numerator: createProduct(coefficient.s * coefficient.n, ...dividends),
    denominator: createProduct(coefficient.d, ...divisors),
  };
}

/** True for a sum such as 1 + 1/x, which has a variable in the denominator of a term. */
export function isSumWithFraction(node) {
  const isVariableDivisor = (factor) => isDivisor(factor) && !factor.isConstant;
  return node.type === 'sum' && node.terms.some((term) => getFactors(term).some(isVariableDivisor));
}
