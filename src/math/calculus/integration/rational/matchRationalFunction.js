import { getFactors } from '../../../expression/nodes.js';
import { isDivisor, splitFraction } from '../../../expression/productParts.js';
import { getDegreeBound } from '../../../polynomial/getCoefficients.js';
import { isRationalFunction } from '../integrandShapes.js';

const MAX_DEGREE = 30;

/**
 * Returns `{ numerator, denominator, degree, isProper }` for a quotient of polynomials whose
 * denominator is not a power of the variable, or null. `degree` is that of the denominator.
 */
export function matchRationalFunction(integrand, variable) {
  const hasSumAsDivisor = getFactors(integrand).some(
    (factor) => isDivisor(factor) && factor.base.type === 'sum',
  );
  if (!hasSumAsDivisor || !isRationalFunction(integrand)) return null;

  const { numerator, denominator } = splitFraction(integrand);
  const numeratorDegree = getDegreeBound(numerator, variable);
  const degree = getDegreeBound(denominator, variable);
  const isSupported = numeratorDegree <= MAX_DEGREE && degree <= MAX_DEGREE;
  return isSupported
    ? { numerator, denominator, degree, isProper: numeratorDegree < degree }
    : null;
}
