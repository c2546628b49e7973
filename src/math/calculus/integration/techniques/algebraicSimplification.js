import { containsNode, getFactors } from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { isRationalFunction } from '../integrandShapes.js';
import { integrateRewritten } from '../ruleRecords.js';

const hasFraction = (node) =>
  node.type === 'sum' &&
  node.terms.some((term) =>
    getFactors(term).some((factor) => isDivisor(factor) && !factor.isConstant),
  );

/** Clears the fractions inside a rational function, such as 1/(1 + 1/x). */
export function applyCommonDenominator(integrand, search) {
  if (!isRationalFunction(integrand) || !containsNode(integrand, hasFraction)) return null;
  return integrateRewritten(search, combineFractions(integrand), { reason: 'commonDenominator' });
}

/** Pulls out and cancels common factors. */
export function applyFactoring(integrand, search) {
  return integrateRewritten(search, combineFractions(integrand), { reason: 'factoring' });
}
