import { createPower, createProduct, createQuotient } from '../../../expression/constructors.js';
import {
  ONE,
  convertToNode,
  getBase,
  getExponent,
  getFactors,
  getIntegerValue,
  isRationalNode,
} from '../../../expression/nodes.js';
import { compareFactors } from '../../../expression/ordering.js';
import { factorPolynomial } from '../../../polynomial/factorPolynomial.js';
import { createPolynomial, getCoefficients } from '../../../polynomial/getCoefficients.js';
import { QUADRATIC_LENGTH } from '../../../polynomial/polynomial.js';
import { splitOverReals } from './splitOverReals.js';

const getLeadingCoefficient = (coefficients) => coefficients[coefficients.length - 1];

function splitPolynomial(coefficients, allowsRadicals) {
  if (!coefficients.every(isRationalNode)) return splitOverReals(coefficients);
  const factors = factorPolynomial(coefficients.map(({ value }) => value));
  // An irreducible quadratic is kept whole: completing the square avoids its irrational roots.
  return factors
    .map((factor) => factor.map(convertToNode))
    .flatMap((factor) =>
      allowsRadicals && factor.length > QUADRATIC_LENGTH ? splitOverReals(factor) : [factor],
    );
}

/**
 * Factors a product of powers of polynomials into a `constant` and distinct `factors`, each
 * `{ base, coefficients, multiplicity }`. With `allowsRadicals`, x⁴ + 1 and x³ − 2 are split too.
 */
export function factorDenominator(denominator, variable, { allowsRadicals = false } = {}) {
  const factorsByKey = new Map();
  let constant = ONE;
  for (const power of getFactors(denominator)) {
    const polynomial = getCoefficients(getBase(power), variable);
    const parts = polynomial.length > 1 ? splitPolynomial(polynomial, allowsRadicals) : [];
    const scale = createQuotient(
      getLeadingCoefficient(polynomial),
      createProduct(...parts.map(getLeadingCoefficient)),
    );
    constant = createProduct(constant, createPower(scale, getExponent(power)));
    for (const coefficients of parts) {
      const base = createPolynomial(coefficients, variable);
      const previousMultiplicity = factorsByKey.get(base.key)?.multiplicity ?? 0;
      const multiplicity = previousMultiplicity + getIntegerValue(getExponent(power));
      factorsByKey.set(base.key, { base, coefficients, multiplicity });
    }
  }
  const factors = [...factorsByKey.values()];
  return {
    constant,
    factors: factors.sort((left, right) => compareFactors(left.base, right.base)),
  };
}

export function multiplyFactors(factors) {
  return createProduct(...factors.map(({ base, multiplicity }) => createPower(base, multiplicity)));
}
