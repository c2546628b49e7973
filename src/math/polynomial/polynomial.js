// A polynomial is an array of rational coefficients indexed by degree, with no trailing zero. The
// zero polynomial is the empty array.
import { assertRationalSize, createRational } from '../numbers/rational.js';

const ZERO = createRational(0);

function trimPolynomial(coefficients) {
  let length = coefficients.length;
  while (length > 0 && coefficients[length - 1].n === 0n) length -= 1;
  return coefficients.slice(0, length);
}

/** Returns `{ quotient, remainder }` for a nonzero `divisor`. */
export function dividePolynomials(dividend, divisor) {
  const remainder = [...dividend];
  const quotient = [];
  for (let degree = dividend.length - divisor.length; degree >= 0; degree -= 1) {
    const multiplier = remainder[degree + divisor.length - 1].div(divisor[divisor.length - 1]);
    assertRationalSize(multiplier);
    quotient.unshift(multiplier);
    divisor.forEach((coefficient, index) => {
      remainder[degree + index] = remainder[degree + index].sub(coefficient.mul(multiplier));
    });
  }
  return { quotient, remainder: trimPolynomial(remainder) };
}

/**
 * Returns the rational that divides a nonzero polynomial into coprime integer coefficients with a
 * positive leading coefficient.
 */
export function getContent(polynomial) {
  const divisor = polynomial.reduce((gcd, coefficient) => gcd.gcd(coefficient), ZERO);
  return divisor.mul(polynomial[polynomial.length - 1].s);
}
