import { createPower, createProduct } from '../../../expression/constructors.js';
import { ZERO, areEqual, getIntegerValue, isIntegerNode } from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import { getCoefficientsOfDegree } from '../../../polynomial/getCoefficients.js';
import { integrateRemainder } from '../ruleRecords.js';

/** For Q = ax² + c: ∫ dx/Qⁿ = x/(2c(n − 1)Qⁿ⁻¹) + (2n − 3)/(2c(n − 1)) ∫ dx/Qⁿ⁻¹. */
export function applyQuadraticReduction(integrand, search) {
  const { variable } = search;
  if (!isDivisor(integrand) || !isIntegerNode(integrand.exponent)) return null;
  const exponent = -getIntegerValue(integrand.exponent);
  const [c, b, a] = getCoefficientsOfDegree(integrand.base, variable, 2) ?? [];
  if (exponent < 2 || !a || !areEqual(b, ZERO)) return null;

  const lowerPower = createPower(integrand.base, 1 - exponent);
  const scale = createPower(createProduct(2 * (exponent - 1), c), -1);
  return integrateRemainder(search, {
    name: 'reduction',
    formula: 'quadratic',
    exponent,
    constantTerm: c,
    boundaryTerm: createProduct(scale, variable, lowerPower),
    remainder: createProduct(2 * exponent - 3, scale, lowerPower),
  });
}
