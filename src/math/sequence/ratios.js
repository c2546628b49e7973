// A ratio is a BigInt `numerator` over a positive BigInt `denominator`. Unlike a rational it is not
// reduced to lowest terms, which makes it cheap enough to create 10,000 times without a JIT.
import { createRational } from '../numbers/rational.js';

const MAX_POWER_BIT_LENGTH = 512;
// Reducing a sum takes time quadratic in its length, and no fraction this long is shown.
const MAX_SUM_DENOMINATOR = 1n << 256n;

export function convertToRatio(rational) {
  return { numerator: rational.s * rational.n, denominator: rational.d };
}

export function reduceRatio({ numerator, denominator }) {
  return createRational(numerator, denominator);
}

export function addRatios(left, right) {
  if (left.denominator === right.denominator) {
    return { numerator: left.numerator + right.numerator, denominator: left.denominator };
  }
  return {
    numerator: left.numerator * right.denominator + right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
  };
}

export function multiplyRatios(left, right) {
  return {
    numerator: left.numerator * right.numerator,
    denominator: left.denominator * right.denominator,
  };
}

function invertRatio({ numerator, denominator }) {
  if (numerator === 0n) return null;
  return numerator > 0n
    ? { numerator: denominator, denominator: numerator }
    : { numerator: -denominator, denominator: -numerator };
}

function raiseToNaturalPower(base, power) {
  if (base === null || power === 1n) return base;
  const { numerator, denominator } = base;
  if (numerator === -denominator) return { numerator: power % 2n ? -1n : 1n, denominator: 1n };

  const largestPart = Math.max(Math.abs(Number(numerator)), Number(denominator));
  if (Math.log2(largestPart) * Number(power) > MAX_POWER_BIT_LENGTH) return null;
  return { numerator: numerator ** power, denominator: denominator ** power };
}

/** Returns null for a fractional exponent, a division by zero or a very large result. */
export function raiseRatio(base, exponent) {
  if (exponent.numerator % exponent.denominator !== 0n) return null;
  const power = exponent.numerator / exponent.denominator;
  return power < 0n
    ? raiseToNaturalPower(invertRatio(base), -power)
    : raiseToNaturalPower(base, power);
}

/**
 * Adds `getRatio(offset)` for each offset below `count`, and returns a rational. Returns null if a
 * term is null or the sum's denominator grows too large.
 */
export function sumRatios(count, getRatio) {
  let sum = { numerator: 0n, denominator: 1n };
  for (let offset = 0; offset < count; offset += 1) {
    const term = getRatio(offset);
    if (term === null) return null;
    if (sum.denominator % term.denominator === 0n) {
      sum.numerator += term.numerator * (sum.denominator / term.denominator);
      continue;
    }
    sum = addRatios(sum, term);
    if (sum.denominator > MAX_SUM_DENOMINATOR) sum = convertToRatio(reduceRatio(sum));
    if (sum.denominator > MAX_SUM_DENOMINATOR) return null;
  }
  return reduceRatio(sum);
}
