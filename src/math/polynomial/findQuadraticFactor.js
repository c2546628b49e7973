// Finds a quadratic factor over the rationals. Pairs of numeric roots suggest the candidates, and
// exact division confirms one.
import { recordWork } from '../expression/workLimit.js';
import { convertToNumber, createRational } from '../numbers/rational.js';
import { dividePolynomials, getPrimitivePart } from './polynomial.js';

const MAX_ITERATION_COUNT = 80;
const ROOT_TOLERANCE = 1e-12;
const INTEGER_TOLERANCE = 1e-4;
// Rotates the initial estimates off the real axis, from which the iteration could not leave.
const INITIAL_ANGLE = 0.4;

// A complex number is [real, imaginary]. mathjs's Complex parses every operand, which is too slow
// for this inner loop.
const subtractComplex = (left, right) => [left[0] - right[0], left[1] - right[1]];
const multiplyComplex = (left, right) => [
  left[0] * right[0] - left[1] * right[1],
  left[0] * right[1] + left[1] * right[0],
];
const getModulus = (value) => Math.hypot(value[0], value[1]);

function divideComplex(left, right) {
  const norm = getModulus(right) ** 2;
  return multiplyComplex(left, [right[0] / norm, -right[1] / norm]);
}

function getCorrection(monicCoefficients, roots, root) {
  const value = monicCoefficients.reduceRight(
    (total, coefficient) => subtractComplex(multiplyComplex(total, root), [-coefficient, 0]),
    [0, 0],
  );
  const separation = roots
    .filter((other) => other !== root)
    .reduce((product, other) => multiplyComplex(product, subtractComplex(root, other)), [1, 0]);
  return divideComplex(value, separation);
}

/** The Durand–Kerner iteration. */
function approximateRoots(monicCoefficients) {
  const degree = monicCoefficients.length - 1;
  const radius = Math.abs(monicCoefficients[0]) ** (1 / degree);
  const roots = Array.from({ length: degree }, (_, index) => {
    const angle = INITIAL_ANGLE + (2 * Math.PI * index) / degree;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
  let hasConverged = false;
  for (let count = 0; count < MAX_ITERATION_COUNT && !hasConverged; count += 1) {
    recordWork(degree ** 2);
    hasConverged = true;
    for (let index = 0; index < degree; index += 1) {
      const correction = getCorrection(monicCoefficients, roots, roots[index]);
      roots[index] = subtractComplex(roots[index], correction);
      if (getModulus(correction) > ROOT_TOLERANCE * radius) hasConverged = false;
    }
  }
  return roots;
}

const isNearInteger = (value) => Math.abs(value - Math.round(value)) < INTEGER_TOLERANCE;

/**
 * Returns a primitive quadratic factor of `polynomial`, or null if it finds none. `polynomial` is
 * primitive, and has no repeated or rational root.
 */
export function findQuadraticFactor(polynomial) {
  const leading = convertToNumber(polynomial[polynomial.length - 1]);
  const roots = approximateRoots(polynomial.map((value) => convertToNumber(value) / leading));
  for (const [index, first] of roots.entries()) {
    for (const second of roots.slice(index + 1)) {
      // By Gauss's lemma, `leading` times a monic factor has integer coefficients.
      const monicFactor = [multiplyComplex(first, second)[0], -first[0] - second[0], 1];
      const estimates = monicFactor.map((coefficient) => coefficient * leading);
      if (!estimates.every(isNearInteger)) continue;
      const candidate = estimates.map((estimate) => createRational(Math.round(estimate)));
      const { remainder } = dividePolynomials(polynomial, candidate);
      if (remainder.length === 0) return getPrimitivePart(candidate);
    }
  }
  return null;
}
