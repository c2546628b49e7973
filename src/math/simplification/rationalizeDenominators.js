import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
} from '../expression/constructors.js';
import {
  HALF,
  ZERO,
  areEqual,
  getExponent,
  getFactors,
  getTerms,
  hasNegativeCoefficient,
  isIntegerNode,
} from '../expression/nodes.js';
import { isDivisor } from '../expression/productParts.js';
import { expandAndCollect } from './combineFractions.js';

const hasSquareRoot = (term) =>
  getFactors(term).some((factor) => !factor.isConstant && areEqual(getExponent(factor), HALF));

/**
 * For a factor 1/(a + b)ⁿ in which the term a holds a square root, returns the `conjugate` a − b
 * and the multiplied-out `product` of the two, with signs that make `product` start positive.
 * Returns null for any other factor.
 */
export function findConjugate(factor) {
  if (!isDivisor(factor) || !isIntegerNode(factor.exponent) || factor.base.type !== 'sum')
    return null;
  const rootTerm = factor.base.terms.find(hasSquareRoot);
  if (!rootTerm) return null;

  const rest = createDifference(factor.base, rootTerm);
  const product = expandAndCollect(
    createDifference(createPower(rootTerm, 2), createPower(rest, 2)),
  );
  if (areEqual(product, ZERO)) return null;
  const sign = hasNegativeCoefficient(getTerms(product)[0]) ? -1 : 1;
  return {
    conjugate: createProduct(sign, createDifference(rootTerm, rest)),
    product: createProduct(sign, product),
  };
}

/** Moves the square roots in the denominators of `term` to its numerator. */
export function rationalizeDenominators(term) {
  const factors = getFactors(term);
  const conjugates = factors.map(findConjugate);
  if (!conjugates.some(Boolean)) return term;
  return createProduct(
    ...factors.map((factor, index) => {
      if (!conjugates[index]) return factor;
      const { conjugate, product } = conjugates[index];
      return createPower(createQuotient(product, conjugate), factor.exponent);
    }),
  );
}
