import {
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import { ONE, areEqual } from '../../../expression/nodes.js';
import { createPolynomial, getCoefficients } from '../../../polynomial/getCoefficients.js';
import { QUADRATIC_LENGTH } from '../../../polynomial/polynomial.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { decomposeFraction } from '../rational/decomposeFraction.js';
import { factorDenominator, multiplyFactors } from '../rational/factorDenominator.js';
import { matchRationalFunction } from '../rational/matchRationalFunction.js';
import { integrateRewritten } from '../ruleRecords.js';

const MAX_DEGREE = 12;
// Above this degree, u = xᵏ is tried first, because it leaves fewer unknowns.
const MAX_PREFERRED_DEGREE = 4;

function createFraction({ base, exponent, values }, variable) {
  const numerator = createPolynomial([...values].reverse(), variable);
  return createProduct(combineFractions(numerator), createPower(base, -exponent));
}

function integrateDecomposition(fraction, search, options) {
  const { variable } = search;
  const { constant, factors } = factorDenominator(fraction.denominator, variable, options);
  if (factors.some(({ coefficients }) => coefficients.length > QUADRATIC_LENGTH)) return null;

  const numerator = createQuotient(fraction.numerator, constant);
  const denominator = multiplyFactors(factors);
  const numeratorCoefficients = getCoefficients(numerator, variable);
  const isOneFraction =
    factors.length === 1 && numeratorCoefficients.length < factors[0].coefficients.length;
  if (isOneFraction && factors[0].multiplicity === 1) return null;
  if (isOneFraction || !areEqual(constant, ONE)) {
    return integrateRewritten(search, createQuotient(numerator, denominator), {
      reason: 'factoredDenominator',
    });
  }

  const decomposition = decomposeFraction(numeratorCoefficients, factors);
  if (!decomposition) return null;
  const child = search.integrate(
    createSum(...decomposition.fractions.map((part) => createFraction(part, variable))),
  );
  if (!child) return null;
  return {
    name: 'partialFractions',
    antiderivative: child.antiderivative,
    children: [child],
    numerator,
    denominator,
    ...decomposition,
  };
}

function createTechnique({ minDegree, maxDegree, allowsRadicals }) {
  return (integrand, search) => {
    const fraction = matchRationalFunction(integrand, search.variable);
    if (!fraction?.isProper) return null;
    if (fraction.degree < minDegree || fraction.degree > maxDegree) return null;
    return integrateDecomposition(fraction, search, { allowsRadicals });
  };
}

export const applySimplePartialFractions = createTechnique({
  minDegree: 2,
  maxDegree: MAX_PREFERRED_DEGREE,
  allowsRadicals: false,
});

export const applyGeneralPartialFractions = createTechnique({
  minDegree: 3,
  maxDegree: MAX_DEGREE,
  allowsRadicals: true,
});
