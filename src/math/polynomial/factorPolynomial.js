import { createRational } from '../numbers/rational.js';
import { findQuadraticFactor } from './findQuadraticFactor.js';
import { findRationalRoots } from './findRationalRoots.js';
import { dividePolynomials, getPolynomialGcd, getPrimitivePart } from './polynomial.js';

// Without a rational root, a polynomial of a lower degree is irreducible.
const MIN_REDUCIBLE_DEGREE = 4;

/** Returns the factors of a primitive polynomial with no rational root, with repetitions. */
function splitRootlessPolynomial(polynomial) {
  const degree = polynomial.length - 1;
  if (degree < MIN_REDUCIBLE_DEGREE) return degree === 0 ? [] : [polynomial];

  const derivative = polynomial.slice(1).map((coefficient, index) => coefficient.mul(index + 1));
  const repeatedPart = getPolynomialGcd(polynomial, derivative);
  const factor = repeatedPart.length > 1 ? repeatedPart : findQuadraticFactor(polynomial);
  if (!factor) return [polynomial];
  return [factor, dividePolynomials(polynomial, factor).quotient].flatMap(splitRootlessPolynomial);
}

/**
 * Returns the primitive linear and quadratic factors of a nonzero polynomial over the rationals,
 * with repetitions, and any cofactor of a higher degree. Their product is its primitive part.
 */
export function factorPolynomial(polynomial) {
  if (polynomial.length === 2) return [getPrimitivePart(polynomial)];
  const { roots, cofactor } = findRationalRoots(polynomial);
  const linearFactors = roots.flatMap(({ root, multiplicity }) =>
    new Array(multiplicity).fill([createRational(-root.s * root.n), createRational(root.d)]),
  );
  return [...linearFactors, ...splitRootlessPolynomial(getPrimitivePart(cofactor))];
}
