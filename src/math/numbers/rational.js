// A rational is a mathjs Fraction: sign `s`, numerator `n` and denominator `d`, all BigInt. Its
// methods (add, sub, mul, div, neg, abs, compare, equals, gcd) are exact when given a rational or
// an integer. They approximate a non-integer number, so convert one with convertToRational first.
import { MathError } from '../MathError.js';
import { Fraction } from '../mathjs.js';
import { getBitLength } from './integers.js';

// Hermes limits the size of a BigInt. The product of two values of this size stays within it.
const MAX_BIT_LENGTH = 16_384;
const MAX_MAGNITUDE = 1n << BigInt(MAX_BIT_LENGTH);
const MAX_DIGIT_COUNT = Math.floor(MAX_BIT_LENGTH * Math.log10(2));
const MAX_SAFE_INTEGER = BigInt(Number.MAX_SAFE_INTEGER);
const DECIMAL_PATTERN = /^([+-]?)(?=\.?\d)(\d*)(?:\.(\d*))?(?:e([+-]?\d+))?$/i;

function createSizeError() {
  return new MathError('limitExceeded', `Exact value exceeds ${MAX_BIT_LENGTH} bits`);
}

/** `numerator` and `denominator` are integers, as number or BigInt. */
export function createRational(numerator, denominator = 1n) {
  return new Fraction(BigInt(numerator), BigInt(denominator));
}

export function isInteger(rational) {
  return rational.d === 1n;
}

export function getRationalSign(rational) {
  return rational.n === 0n ? 0 : Number(rational.s);
}

export function assertRationalSize(rational) {
  if (rational.n >= MAX_MAGNITUDE || rational.d >= MAX_MAGNITUDE) throw createSizeError();
}

/** Raises `base` to an integer `exponent`, and checks the result's size before computing it. */
export function raiseRational(base, exponent) {
  const power = BigInt(exponent);
  if (power === 0n) return createRational(1);
  if (power < 0n) {
    if (base.n === 0n) throw new MathError('divisionByZero', `0 raised to exponent ${power}`);
    return raiseRational(base.inverse(), -power);
  }

  const largestPart = base.n > base.d ? base.n : base.d;
  if (largestPart === 1n || power === 1n) return power % 2n === 0n ? base.abs() : base;
  if ((getBitLength(largestPart) - 1) * Number(power) > MAX_BIT_LENGTH) throw createSizeError();

  // Powers of coprime integers are coprime, so this skips the constructor's slow reduction.
  const result = createRational(base.s ** power);
  result.n = base.n ** power;
  result.d = base.d ** power;
  assertRationalSize(result);
  return result;
}

/** Parses ASCII text such as `-1.5e-3` exactly. Returns null if `text` is not a decimal. */
export function parseDecimal(text) {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match) return null;

  const [, sign, integerDigits, fractionDigits = '', exponentText = '0'] = match;
  const digits = integerDigits + fractionDigits;
  const exponent = Number(exponentText) - fractionDigits.length;
  if (Math.max(digits.length, digits.length + exponent, -exponent) > MAX_DIGIT_COUNT) {
    throw createSizeError();
  }
  const significand = sign === '-' ? -BigInt(digits) : BigInt(digits);
  const scale = 10n ** BigInt(Math.abs(exponent));
  return exponent < 0 ? createRational(significand, scale) : createRational(significand * scale);
}

/** Returns the shortest decimal that identifies the finite `number`: 0.1 gives 1/10. */
export function convertToRational(number) {
  if (!Number.isFinite(number)) throw new MathError('limitExceeded', `${number} is not finite`);
  return parseDecimal(String(number));
}

/** Unlike `Number(rational)`, this also works when a part alone overflows a double. */
export function convertToNumber({ s: sign, n: numerator, d: denominator }) {
  if (numerator <= MAX_SAFE_INTEGER && denominator <= MAX_SAFE_INTEGER) {
    return Number(sign * numerator) / Number(denominator);
  }
  const shift = getBitLength(numerator) - getBitLength(denominator) - 128;
  const quotient =
    shift > 0
      ? numerator / (denominator << BigInt(shift))
      : (numerator << BigInt(-shift)) / denominator;
  // Two multiplications, because 2 ** shift alone can underflow where the result does not.
  const halfShift = Math.trunc(shift / 2);
  return Number(sign * quotient) * 2 ** halfShift * 2 ** (shift - halfShift);
}
