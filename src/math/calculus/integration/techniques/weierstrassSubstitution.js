import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import { createCall } from '../../../expression/functionCalls.js';
import { HALF, collectNodes } from '../../../expression/nodes.js';
import { replaceNodes } from '../../../expression/transform.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { multiplyTerms } from '../../../simplification/monomials.js';
import { createRatio, isInFamily } from '../../../simplification/trigonometricFunctions.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { findTrigonometricFamily, isRationalFunction } from '../integrandShapes.js';
import { integrateSubstituted } from '../ruleRecords.js';
import { createAngleRestorer } from '../substitution/createAngleRestorer.js';

/** Substitutes t = tan(x/2), which makes any rational function of sin x and cos x rational. */
export function applyWeierstrassSubstitution(integrand, search) {
  const family = findTrigonometricFamily(integrand, search.variable);
  if (!family || family.isHyperbolic) return null;

  const newVariable = search.createVariable('halfAngleTangent');
  const square = createPower(newVariable, 2);
  const denominator = createSum(1, square);
  const sine = createQuotient(createProduct(2, newVariable), denominator);
  const cosine = createQuotient(createDifference(1, square), denominator);
  const isFamilyCall = (node) => isInFamily(node, family);
  const convertCall = (call) => createRatio(call, { sine, cosine });
  const substituted = replaceNodes(integrand, (node) =>
    isFamilyCall(node) ? convertCall(node) : null,
  );
  if (!isRationalFunction(substituted)) return null;

  const slope = differentiateExpression(family.angle, search.variable);
  const inverseDerivative = createQuotient(2, createProduct(slope, denominator));
  const definition = createCall('tan', multiplyTerms(family.angle, HALF));
  return integrateSubstituted(search, {
    name: 'weierstrassSubstitution',
    newVariable,
    definition,
    inverseDerivative,
    identities: collectNodes(integrand, isFamilyCall).map((call) => [call, convertCall(call)]),
    transformed: combineFractions(createProduct(substituted, inverseDerivative)),
    restoreNode: createAngleRestorer({ newVariable, definition }),
  });
}
