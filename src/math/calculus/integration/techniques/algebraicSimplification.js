import { containsNode } from '../../../expression/nodes.js';
import { isSumWithFraction } from '../../../expression/productParts.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { isRationalFunction } from '../integrandShapes.js';
import { integrateRewritten } from '../ruleRecords.js';

/** Clears the fractions inside a rational function, such as 1/(1 + 1/x). */
export function applyCommonDenominator(integrand, search) {
  if (!isRationalFunction(integrand) || !containsNode(integrand, isSumWithFraction)) return null;
  return integrateRewritten(search, combineFractions(integrand), { reason: 'commonDenominator' });
}

/** Pulls out and cancels common factors. */
export function applyFactoring(integrand, search) {
  return integrateRewritten(search, combineFractions(integrand), { reason: 'factoring' });
}
