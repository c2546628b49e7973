import { divideConstants, multiplyConstants } from '../../../expression/constantArithmetic.js';
import {
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import { ZERO } from '../../../expression/nodes.js';
import { splitFraction } from '../../../expression/productParts.js';
import { getCoefficientsOfDegree } from '../../../polynomial/getCoefficients.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { createFamilyCall } from '../../../simplification/trigonometricFunctions.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { findTrigonometricFamily } from '../integrandShapes.js';
import { integrateRewritten } from '../ruleRecords.js';
import { substituteFunction } from '../substitution/substituteFunction.js';

/** Returns [b, a] for a polynomial au + b, or null. */
function getLinearCoefficients(node, variable) {
  return node.isConstant ? [node, ZERO] : getCoefficientsOfDegree(node, variable, 1);
}

/**
 * For (a sin x + b cos x)/(c sin x + d cos x), also when it is written with tan x: writes the
 * numerator as a multiple of the denominator plus a multiple of the denominator's derivative.
 */
export function applySinusoidQuotient(integrand, search) {
  const family = findTrigonometricFamily(integrand, search.variable);
  const tangentForm =
    family &&
    !family.isHyperbolic &&
    substituteFunction(integrand, search, { family, role: 'tan' });
  if (!tangentForm) return null;

  const { newVariable: u, transformed } = tangentForm;
  const slope = differentiateExpression(family.angle, search.variable);
  const quotient = combineFractions(
    createProduct(transformed, slope, createSum(1, createPower(u, 2))),
  );
  const { numerator, denominator } = splitFraction(quotient);
  const [b, a] = getLinearCoefficients(numerator, u) ?? [];
  const [d, c] = getCoefficientsOfDegree(denominator, u, 1) ?? [];
  if (!a || !c) return null;

  const createSinusoid = (sineCoefficient, cosineCoefficient) =>
    createSum(
      createProduct(sineCoefficient, createFamilyCall('sin', family)),
      createProduct(cosineCoefficient, createFamilyCall('cos', family)),
    );
  const norm = createSum(multiplyConstants(c, c), multiplyConstants(d, d));
  const constantPart = createSum(multiplyConstants(a, c), multiplyConstants(b, d));
  const logarithmicPart = createDifference(multiplyConstants(b, c), multiplyConstants(a, d));
  const rewritten = createSum(
    divideConstants(constantPart, norm),
    createProduct(
      divideConstants(logarithmicPart, norm),
      createQuotient(createSinusoid(createNegation(d), c), createSinusoid(c, d)),
    ),
  );
  return integrateRewritten(search, rewritten, { reason: 'sinusoidQuotient' });
}
