import {
  createDifference,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import { ZERO, areEqual, getFactors, getTerms } from '../../../expression/nodes.js';
import { splitConstantFactor } from '../../../expression/productParts.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { findFirstRule } from '../ruleRecords.js';

/** Lists each factor of `term` and each product of all but one, as candidates for v′. */
function listDerivativeCandidates(term) {
  const [, variablePart] = splitConstantFactor(term);
  const factors = getFactors(variablePart);
  const complements = factors.map((factor) => createQuotient(variablePart, factor));
  return [...factors, ...complements].filter((candidate) => !areEqual(candidate, variablePart));
}

/** Recognizes u′v + uv′ where neither term has an antiderivative, as in eˣ/x − eˣ/x². */
export function applyReverseProductRule(integrand, search) {
  if (getTerms(integrand).length !== 2) return null;
  return findFirstRule(integrand.terms, (term) =>
    findFirstRule(listDerivativeCandidates(term), (dv) => {
      const v = search.integrate(dv)?.antiderivative;
      if (!v) return null;
      const u = createQuotient(term, dv);
      const du = differentiateExpression(u, search.variable);
      if (!du) return null;
      const difference = createDifference(integrand, createSum(term, createProduct(du, v)));
      if (!areEqual(combineFractions(difference), ZERO)) return null;
      return {
        name: 'reverseProduct',
        antiderivative: createProduct(u, v),
        children: [],
        u,
        v,
        du,
        dv,
      };
    }),
  );
}
