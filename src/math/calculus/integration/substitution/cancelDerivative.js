import {
  createNegation,
  createPower,
  createProduct,
  createQuotient,
} from '../../../expression/constructors.js';
import {
  areEqual,
  containsNode,
  getBase,
  getExponent,
  getFactors,
  getTerms,
  hasNegativeCoefficient,
  isCallTo,
  isIntegerNode,
} from '../../../expression/nodes.js';
import { findCommonFactor } from '../../../simplification/findCommonFactor.js';
import { divideTerms } from '../../../simplification/monomials.js';
import { isTrigonometricCall } from '../../../simplification/trigonometricFunctions.js';
import { applyQuotientIdentities } from '../../../simplification/trigonometricIdentities.js';

/** Splits a sum into its common factor and a cofactor whose first term is positive. */
function splitSum(sum) {
  const commonFactor = findCommonFactor(sum);
  const cofactor = divideTerms(sum, commonFactor);
  if (!hasNegativeCoefficient(getTerms(cofactor)[0])) return [commonFactor, cofactor];
  return [createNegation(commonFactor), createNegation(cofactor)];
}

/** Lists the factors of `node`, with the common factors of its sums other than `definition`. */
function listAllFactors(node, definition) {
  const parts = getFactors(node).flatMap((factor) => {
    const base = getBase(factor);
    if (base.type !== 'sum' || areEqual(base, definition)) return [factor];
    if (base === factor) return splitSum(base);
    // Splitting a denominator with a constant term would at most rescale it.
    const canSplit = isIntegerNode(factor.exponent) && !base.terms.some((term) => term.isConstant);
    return canSplit ? splitSum(base).map((part) => createPower(part, factor.exponent)) : [factor];
  });
  return parts.flatMap(getFactors);
}

const isSamePowerKind = (left, right) =>
  areEqual(getBase(left), getBase(right)) &&
  hasNegativeCoefficient(getExponent(left)) === hasNegativeCoefficient(getExponent(right));

/** Returns `integrand` / `derivative`, or null if the integrand lacks a factor of `derivative`. */
export function cancelDerivative(integrand, definition, derivative) {
  if (derivative.isConstant) return createQuotient(integrand, derivative);
  // The derivative of ln(cos x) is a quotient, which an integrand writes as tan x.
  if (isCallTo(definition, 'ln') && containsNode(definition, isTrigonometricCall)) {
    return applyQuotientIdentities(createQuotient(integrand, derivative));
  }
  const factors = listAllFactors(integrand, definition);
  const divisors = listAllFactors(derivative, definition);
  const isPresent = (divisor) =>
    divisor.isConstant || factors.some((factor) => isSamePowerKind(factor, divisor));
  if (!divisors.every(isPresent)) return null;
  return createProduct(...factors, ...divisors.map((divisor) => createPower(divisor, -1)));
}
