// A polynomial is an array of coefficients indexed by degree, with no trailing zero. The zero
// polynomial is the empty array. Coefficients are rationals, unless a function is given a `field`.
import { getRationalGcd } from '../numbers/getRationalGcd.js';
import { RATIONAL_FIELD } from './coefficientFields.js';

export const QUADRATIC_LENGTH = 3;

function trimPolynomial(coefficients, field) {
  let length = coefficients.length;
  while (length > 0 && field.isZero(coefficients[length - 1])) length -= 1;
  return coefficients.slice(0, length);
}

/** Multiplies two nonzero polynomials. */
export function multiplyPolynomials(left, right, field = RATIONAL_FIELD) {
  const product = new Array(left.length + right.length - 1).fill(field.zero);
  left.forEach((leftCoefficient, leftDegree) => {
    right.forEach((rightCoefficient, rightDegree) => {
      const term = field.multiply(leftCoefficient, rightCoefficient);
      product[leftDegree + rightDegree] = field.add(product[leftDegree + rightDegree], term);
    });
  });
  return product;
}

/** Returns `{ quotient, remainder }` for a nonzero `divisor`. */
export function dividePolynomials(dividend, divisor, field = RATIONAL_FIELD) {
  const remainder = [...dividend];
  const quotient = [];
  const lowerCoefficients = divisor.slice(0, -1);
  for (let degree = dividend.length - divisor.length; degree >= 0; degree -= 1) {
    const multiplier = field.divide(remainder.pop(), divisor[divisor.length - 1]);
    quotient.unshift(multiplier);
    lowerCoefficients.forEach((coefficient, index) => {
      const term = field.multiply(coefficient, multiplier);
      remainder[degree + index] = field.subtract(remainder[degree + index], term);
    });
  }
  return { quotient, remainder: trimPolynomial(remainder, field) };
}

/**
 * Returns the rational that divides a nonzero polynomial into coprime integer coefficients with a
 * positive leading coefficient.
 */
export function getContent(polynomial) {
  return getRationalGcd(polynomial).mul(polynomial[polynomial.length - 1].s);
}

/** Divides a nonzero polynomial by its content. */
export function getPrimitivePart(polynomial) {
  const content = getContent(polynomial);
  return polynomial.map((coefficient) => RATIONAL_FIELD.divide(coefficient, content));
}

/** Returns the primitive greatest common divisor, by Euclid's algorithm. `left` is nonzero. */
export function getPolynomialGcd(left, right) {
  if (right.length === 0) return getPrimitivePart(left);
  return getPolynomialGcd(right, dividePolynomials(getPrimitivePart(left), right).remainder);
}
