import {
  distributeProducts,
  expandExpression,
  isExpandable,
} from '../../../expression/expandExpression.js';
import {
  containsNode,
  getBase,
  getExponent,
  getFactors,
  getTerms,
  isRoot,
} from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import { applyPythagoreanIdentities } from '../../../simplification/trigonometricIdentities.js';
import { integrateRewritten } from '../ruleRecords.js';

const MAX_TERM_COUNT = 30;
// A higher power of a sum with a root, such as (1 + √x)⁸, is shorter by substitution.
const MAX_RADICAL_EXPONENT = 3;

const hasSumAsBase = (factor) => getBase(factor).type === 'sum';

function integrateExpanded(integrand, search, expanded) {
  if (getTerms(expanded).length > MAX_TERM_COUNT) return null;

  const collected = applyPythagoreanIdentities(expanded);
  if (collected !== expanded) {
    return integrateRewritten(search, collected, {
      reason: 'expansionWithIdentity',
      intermediate: expanded,
    });
  }
  const reason = getFactors(integrand).some(isDivisor) ? 'splitFraction' : 'expansion';
  return integrateRewritten(search, expanded, { reason });
}

/** Multiplies out the integrand if that leaves no sum in a denominator or under a root. */
export function applyCompleteExpansion(integrand, search) {
  const sumPowers = getFactors(integrand).filter(hasSumAsBase);
  if (sumPowers.length === 0 || !sumPowers.every(isExpandable)) return null;
  const isHighRadicalPower = (factor) =>
    getExponent(factor).value.gt(MAX_RADICAL_EXPONENT) && containsNode(factor, isRoot);
  if (sumPowers.some(isHighRadicalPower)) return null;
  return integrateExpanded(integrand, search, expandExpression(integrand));
}

/** Multiplies out any integrand: first its brackets, so that powers can cancel, and then powers. */
export function applyExpansion(integrand, search) {
  if (!getFactors(integrand).some(isExpandable)) return null;
  const distributed = distributeProducts(integrand);
  return integrateExpanded(
    integrand,
    search,
    distributed === integrand ? expandExpression(integrand) : distributed,
  );
}
