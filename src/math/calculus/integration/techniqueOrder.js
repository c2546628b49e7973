import { applyAbsoluteValueCases } from './techniques/absoluteValue.js';
import { applyCommonDenominator, applyFactoring } from './techniques/algebraicSimplification.js';
import { applyCommonAngle } from './techniques/commonAngle.js';
import { applyCompletingTheSquare } from './techniques/completingTheSquare.js';
import { applyConjugate } from './techniques/conjugate.js';
import { applyCyclicParts } from './techniques/cyclicParts.js';
import { applyEulerSubstitution } from './techniques/eulerSubstitution.js';
import { applyCompleteExpansion, applyExpansion } from './techniques/expansion.js';
import { applyExponentialSubstitution } from './techniques/exponentialSubstitution.js';
import { applyExponentLaws } from './techniques/exponentLaws.js';
import { applyHyperbolicDefinitions } from './techniques/hyperbolicDefinitions.js';
import { applyInverseComposition } from './techniques/inverseComposition.js';
import { applyConstantMultiple, applySumRule } from './techniques/linearity.js';
import { applyLogarithmicSubstitution } from './techniques/logarithmicSubstitution.js';
import { applyLongDivision } from './techniques/longDivision.js';
import {
  applyGeneralPartialFractions,
  applySimplePartialFractions,
} from './techniques/partialFractions.js';
import { applyParts, applyPartsToDenominator } from './techniques/parts.js';
import { applyPowerReduction, applyTangentReduction } from './techniques/powerReduction.js';
import { applyPowerSubstitution } from './techniques/powerSubstitution.js';
import { applyProductToSum } from './techniques/productToSum.js';
import { applyPythagoreanSubstitution } from './techniques/pythagoreanSubstitution.js';
import { applyQuadraticReduction } from './techniques/quadraticReduction.js';
import { applyTrigonometricQuotients } from './techniques/quotientIdentities.js';
import { applyRadicandFactoring } from './techniques/radicandFactoring.js';
import { applyRationalizingSubstitution } from './techniques/rationalizingSubstitution.js';
import { applyReverseProductRule } from './techniques/reverseProductRule.js';
import { applySecantReduction } from './techniques/secantReduction.js';
import { applySinusoidQuotient } from './techniques/sinusoidQuotient.js';
import { applySubstitution } from './techniques/substitution.js';
import { applyTable } from './techniques/table.js';
import { applyTabularParts } from './techniques/tabularParts.js';
import { applyTrigonometricPowers } from './techniques/trigonometricPowers.js';
import {
  applyArcsineSubstitution,
  applyTrigonometricSubstitution,
} from './techniques/trigonometricSubstitution.js';
import { applyWeierstrassSubstitution } from './techniques/weierstrassSubstitution.js';

/**
 * The techniques in the order that a teacher tries them. Each is `(integrand, search) => record`,
 * and returns null if it does not apply or leads to an integral that cannot be solved.
 */
const TECHNIQUES = [
  applyTable,
  applySumRule,
  applyExponentLaws,
  applyLongDivision,
  applyTrigonometricQuotients,
  applyTangentReduction,
  applyTrigonometricPowers,
  applyPowerReduction,
  applySecantReduction,
  applySubstitution,
  applyProductToSum,
  applyCyclicParts,
  applyTabularParts,
  applyParts,
  applyCompleteExpansion,
  applyCommonDenominator,
  applySimplePartialFractions,
  applyConjugate,
  applyEulerSubstitution,
  applyCompletingTheSquare,
  applyQuadraticReduction,
  applyAbsoluteValueCases,
  applyTrigonometricSubstitution,
  applyRadicandFactoring,
  applyPowerSubstitution,
  applyGeneralPartialFractions,
  applyRationalizingSubstitution,
  applyExponentialSubstitution,
  applyInverseComposition,
  applyCommonAngle,
  applySinusoidQuotient,
  applyPythagoreanSubstitution,
  applyWeierstrassSubstitution,
  applyHyperbolicDefinitions,
  applyLogarithmicSubstitution,
  applyArcsineSubstitution,
  applyReverseProductRule,
  applyExpansion,
  applyPartsToDenominator,
  applyFactoring,
];

/** A constant factor always comes out first, so no other technique has to handle one. */
export function listTechniques(integrand) {
  const hasConstantFactor =
    integrand.type === 'product' &&
    !integrand.isConstant &&
    integrand.factors.some((factor) => factor.isConstant);
  return hasConstantFactor ? [applyConstantMultiple] : TECHNIQUES;
}
