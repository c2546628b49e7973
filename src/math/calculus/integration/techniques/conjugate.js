import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
} from '../../../expression/constructors.js';
import {
  HALF,
  areEqual,
  getExponent,
  getFactors,
  getTerms,
  hasNegativeCoefficient,
  isIntegerNode,
} from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import { expandAndCollect } from '../../../simplification/combineFractions.js';
import { integrateRewritten } from '../ruleRecords.js';

const hasSquareRoot = (term) =>
  getFactors(term).some((factor) => !factor.isConstant && areEqual(getExponent(factor), HALF));

const isRadicalBinomialDivisor = (factor) =>
  isDivisor(factor) &&
  isIntegerNode(factor.exponent) &&
  getTerms(factor.base).length === 2 &&
  factor.base.terms.some(hasSquareRoot);

/** Multiplies by the conjugate of a denominator such as √(x + 1) + √x, if one term is left. */
export function applyConjugate(integrand, search) {
  const divisor = getFactors(integrand).find(isRadicalBinomialDivisor);
  if (!divisor) return null;
  const [first, second] = divisor.base.terms;
  if (second.isConstant) return null;
  const difference = expandAndCollect(
    createDifference(createPower(first, 2), createPower(second, 2)),
  );
  if (difference.type === 'sum') return null;

  const sign = hasNegativeCoefficient(difference) ? -1 : 1;
  const conjugate = createProduct(sign, createDifference(first, second));
  const multiplier = createPower(conjugate, divisor.exponent.value.neg());
  const rewritten = createProduct(
    createQuotient(integrand, divisor),
    multiplier,
    createPower(createProduct(sign, difference), divisor.exponent),
  );
  return integrateRewritten(search, rewritten, {
    reason: 'conjugate',
    identities: [[createProduct(divisor.base, conjugate), createProduct(sign, difference)]],
  });
}
