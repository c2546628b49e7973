// Finds roots by exact bisection on integers. Unlike a search through the divisors of the constant
// term, its cost grows only with the number of digits.
import { recordWork } from '../expression/workLimit.js';
import { MathError } from '../MathError.js';
import { getBitLength } from '../numbers/integers.js';
import { createRational, raiseRational } from '../numbers/rational.js';
import { dividePolynomials, getContent } from './polynomial.js';

// Bounds the size of the intermediate values, and with it the running time.
const MAX_VALUE_BIT_LENGTH = 4096;
const WORK_PER_COEFFICIENT = 0.1;

const getMagnitudeBitLength = (integer) => getBitLength(integer < 0n ? -integer : integer);

function getSignAt(coefficients, x) {
  recordWork(WORK_PER_COEFFICIENT * coefficients.length);
  const value = coefficients.reduceRight((total, coefficient) => total * x + coefficient);
  return Number(value > 0n) - Number(value < 0n);
}

/** Fujiwara's bound on the magnitude of every root, rounded up to a power of two. */
function getRootBound(coefficients) {
  const degree = coefficients.length - 1;
  const bitLengths = coefficients.map(getMagnitudeBitLength);
  const exponents = bitLengths
    .slice(0, degree)
    .map((bitLength, index) => Math.ceil((bitLength - bitLengths[degree] + 1) / (degree - index)));
  const boundExponent = Math.max(0, ...exponents) + 1;
  if (boundExponent * degree > MAX_VALUE_BIT_LENGTH) {
    throw new MathError('limitExceeded', `Root search exceeds ${MAX_VALUE_BIT_LENGTH} bits`);
  }
  return 1n << BigInt(boundExponent);
}

/** Returns the two adjacent integers around the sign change between `start` and `end`, if any. */
function bisectInterval(coefficients, start, end) {
  const startSign = getSignAt(coefficients, start);
  if (startSign * getSignAt(coefficients, end) >= 0) return [];
  let lower = start;
  let upper = end;
  while (upper - lower > 1n) {
    const middle = (lower + upper) >> 1n;
    if (getSignAt(coefficients, middle) === startSign) lower = middle;
    else upper = middle;
  }
  return [lower, upper];
}

/**
 * Returns ascending integers that include every integer root. The polynomial is monotonic between
 * two neighbours that are more than 1 apart, and has no root there.
 */
function listRootCandidates(coefficients, bound) {
  if (coefficients.length === 1) return [-bound, bound];
  const derivative = coefficients.slice(1).map((value, index) => value * BigInt(index + 1));
  const endpoints = listRootCandidates(derivative, bound);
  return endpoints
    .flatMap((endpoint, index) =>
      index === 0
        ? [endpoint]
        : [...bisectInterval(coefficients, endpoints[index - 1], endpoint), endpoint],
    )
    .filter((point, index, points) => point !== points[index - 1]);
}

/**
 * Returns the rational `roots` of a nonzero polynomial as ascending `{ root, multiplicity }`, and
 * the `cofactor` that is left after dividing by each (x − root).
 */
export function findRationalRoots(polynomial) {
  const content = getContent(polynomial);
  const integers = polynomial.map((coefficient) => coefficient.div(content));
  const degree = integers.length - 1;
  // With y = scale · x, every rational root x is an integer root y.
  const scale = integers[degree].n;
  const scaled = integers.map(
    ({ s, n }, index) => s * n * raiseRational(integers[degree], degree - index).n,
  );

  const roots = [];
  let cofactor = polynomial;
  for (const candidate of listRootCandidates(scaled, getRootBound(scaled))) {
    if (getSignAt(scaled, candidate) !== 0) continue;
    const root = createRational(candidate, scale);
    const divisor = [root.neg(), createRational(1)];
    let multiplicity = 0;
    let division = dividePolynomials(cofactor, divisor);
    while (division.remainder.length === 0) {
      cofactor = division.quotient;
      multiplicity += 1;
      division = dividePolynomials(cofactor, divisor);
    }
    roots.push({ root, multiplicity });
  }
  return { roots, cofactor };
}
