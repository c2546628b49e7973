import { getBitLength } from './integers.js';

function scaleMagnitude({ n: numerator, d: denominator }, exponent) {
  const scale = 10n ** BigInt(Math.abs(exponent));
  return exponent < 0 ? [numerator, denominator * scale] : [numerator * scale, denominator];
}

/**
 * Rounds |rational| · 10^decimalCount half away from zero. Returns the BigInt `significand`, and
 * `isExact` if nothing was rounded off. `decimalCount` may be negative.
 */
export function roundMagnitude(rational, decimalCount) {
  const [numerator, denominator] = scaleMagnitude(rational, decimalCount);
  return {
    significand: (2n * numerator + denominator) / (2n * denominator),
    isExact: numerator % denominator === 0n,
  };
}

/** Returns floor(log10 |rational|) for a nonzero rational. */
export function getDecimalExponent(rational) {
  const bitDifference = getBitLength(rational.n) - getBitLength(rational.d);
  for (let exponent = Math.ceil((bitDifference + 1) * Math.log10(2)); ; exponent -= 1) {
    const [numerator, denominator] = scaleMagnitude(rational, -exponent);
    if (numerator >= denominator) return exponent;
  }
}

/**
 * Rounds a nonzero rational to `digitCount` significant digits. Returns them as the string
 * `digits`, with the power of ten of the first digit as `exponent`.
 */
export function roundToSignificantDigits(rational, digitCount) {
  const exponent = getDecimalExponent(rational);
  const { significand, isExact } = roundMagnitude(rational, digitCount - 1 - exponent);
  const digits = significand.toString();
  // A carry, as in 9.99 to 10.0, adds a digit.
  const carry = digits.length - digitCount;
  return { digits: digits.slice(0, digitCount), exponent: exponent + carry, isExact };
}
