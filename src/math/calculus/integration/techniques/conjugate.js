import { createProduct, createQuotient } from '../../../expression/constructors.js';
import { getFactors, getTerms } from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import {
  findConjugate,
  rationalizeDenominators,
} from '../../../simplification/rationalizeDenominators.js';
import { integrateRewritten } from '../ruleRecords.js';

/** Multiplies by the conjugate of a denominator such as √(x + 1) + √x, if one term is left. */
export function applyConjugate(integrand, search) {
  const isBinomialDivisor = (factor) =>
    isDivisor(factor) && getTerms(factor.base).length === 2 && !factor.base.terms[1].isConstant;
  const divisor = getFactors(integrand).find(isBinomialDivisor);
  const { conjugate, product } = (divisor && findConjugate(divisor)) ?? {};
  if (!product || product.type === 'sum') return null;

  const rewritten = createProduct(
    createQuotient(integrand, divisor),
    rationalizeDenominators(divisor),
  );
  const identities = [[createProduct(divisor.base, conjugate), product]];
  return integrateRewritten(search, rewritten, { reason: 'conjugate', identities });
}
