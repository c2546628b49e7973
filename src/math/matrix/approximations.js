// An approximation is `{ decimal, digitCount }`: a high-precision decimal, and how many of its
// significant digits are correct. The count is what tells a small result from a rounding residue.
import { BigNumber } from '../mathjs.js';
import { convertToBigNumber } from '../numbers/convertToBigNumber.js';

const PRECISION = 90;
const MIN_DIGIT_COUNT = 8;

export const Decimal = BigNumber.clone({ precision: PRECISION });

export function approximateRational(rational, digitCount = PRECISION) {
  return { decimal: convertToBigNumber(rational, Decimal), digitCount };
}

/** Applies `operation` to the decimals of `operands`. It must not cancel leading digits. */
export function applyToDecimals(operands, operation) {
  return {
    decimal: operation(...operands.map(({ decimal }) => decimal)),
    digitCount: Math.min(...operands.map(({ digitCount }) => digitCount)),
  };
}

/** Returns null if the correct digits cancel, so that the sum cannot be told from 0. */
export function addApproximations(left, right) {
  const getErrorExponent = ({ decimal, digitCount }) => decimal.e - digitCount;
  const decimal = left.decimal.plus(right.decimal);
  const digitCount = decimal.e - Math.max(getErrorExponent(left), getErrorExponent(right));
  if (decimal.isZero() || digitCount < MIN_DIGIT_COUNT) return null;
  return { decimal, digitCount: Math.min(digitCount, PRECISION) };
}
