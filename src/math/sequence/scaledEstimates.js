// A scaled estimate is (value ± error) · 2^scale, all doubles. `scale` extends the range, so that
// 3^10000 and its reciprocal have estimates. `value` or `error` is NaN where doubles cannot tell.
import { BigNumber } from '../mathjs.js';
import { getBitLength } from '../numbers/integers.js';
import { createApproximation } from './approximation.js';

const { abs } = Math;
const { EPSILON } = Number;

// The product of two values in this range is still a normal double.
const MAX_UNSCALED_EXPONENT = 400;
const MAX_UNSCALED = 2 ** MAX_UNSCALED_EXPONENT;
const MIN_UNSCALED = 1 / MAX_UNSCALED;
const MAX_SCALE = 2 ** 40;
const QUOTIENT_BIT_LENGTH = 64;

export const UNKNOWN_ESTIMATE = { value: NaN, error: NaN, scale: 0 };

/** Adds the rounding error of `value` to `propagatedError`, and rescales both where needed. */
export function createScaledEstimate(value, propagatedError, scale) {
  const magnitude = abs(value);
  const error = propagatedError + magnitude * EPSILON;
  const bound = magnitude + error;
  if ((bound < MAX_UNSCALED && bound > MIN_UNSCALED) || bound === 0) return { value, error, scale };

  const shift = Math.floor(Math.log2(bound));
  return { value: value / 2 ** shift, error: error / 2 ** shift, scale: scale + shift };
}

export function estimateRatio({ numerator, denominator }) {
  const quotient = Number(numerator) / Number(denominator);
  if (numerator === 0n || (abs(quotient) < MAX_UNSCALED && abs(quotient) > MIN_UNSCALED)) {
    return createScaledEstimate(quotient, abs(quotient) * EPSILON, 0);
  }
  const magnitude = numerator < 0n ? -numerator : numerator;
  const scale = getBitLength(magnitude) - getBitLength(denominator) - QUOTIENT_BIT_LENGTH;
  const scaledNumerator = scale > 0 ? numerator >> BigInt(scale) : numerator << BigInt(-scale);
  return createScaledEstimate(Number(scaledNumerator / denominator), 0, scale);
}

export function addScaledEstimates(left, right) {
  if (left.scale < right.scale) return addScaledEstimates(right, left);
  if (left.value === 0 && left.error === 0) return right;
  const factor = left.scale === right.scale ? 1 : 2 ** (right.scale - left.scale);
  const error = left.error + right.error * factor;
  return createScaledEstimate(left.value + right.value * factor, error, left.scale);
}

export function multiplyScaledEstimates(left, right) {
  const error = abs(left.value) * right.error + (abs(right.value) + right.error) * left.error;
  return createScaledEstimate(left.value * right.value, error, left.scale + right.scale);
}

/** Returns the estimate with a `scale` of 0. Its `value` is infinite past the range of doubles. */
export function removeScale(estimate) {
  if (estimate.scale === 0) return estimate;
  // Two multiplications, because 2 ** scale alone can underflow where the result does not.
  const factor = 2 ** Math.trunc(estimate.scale / 2);
  const cofactor = 2 ** (estimate.scale - Math.trunc(estimate.scale / 2));
  const error = estimate.error * factor * cofactor + Number.MIN_VALUE;
  return { value: estimate.value * factor * cofactor, error, scale: 0 };
}

/** Returns sign · |base|^exponent, for a `base` whose error is less than its magnitude. */
export function raiseScaledEstimate(base, scaledExponent, sign) {
  const magnitude = abs(base.value);
  const exponent = removeScale(scaledExponent);
  const baseLogarithm = Math.log2(magnitude) + base.scale;
  const logarithm = baseLogarithm * exponent.value;
  if (logarithm > MAX_SCALE) return UNKNOWN_ESTIMATE;
  if (logarithm < -MAX_SCALE) return { value: 0, error: 1, scale: -MAX_SCALE / 2 };

  const logarithmError =
    ((abs(exponent.value) + exponent.error) * base.error) / (magnitude - base.error) +
    abs(baseLogarithm) * exponent.error;
  if (base.scale === 0 && abs(logarithm) < MAX_UNSCALED_EXPONENT) {
    const power = magnitude ** exponent.value;
    return createScaledEstimate(sign * power, power * Math.expm1(logarithmError), 0);
  }
  const scale = Math.round(logarithm);
  const power = 2 ** (logarithm - scale);
  const roundingError = 2 * EPSILON * (abs(logarithm) + abs(base.scale * exponent.value));
  const error = power * Math.expm1(logarithmError + roundingError);
  return createScaledEstimate(sign * power, error, scale);
}

/** Adds with Neumaier's compensation, so that the additions cost one rounding in all. */
export function sumScaledEstimates(estimates) {
  const nonzeroEstimates = estimates.filter(({ value, error }) => value !== 0 || error !== 0);
  const maxScale = nonzeroEstimates.reduce(
    (max, { scale }) => (scale > max ? scale : max),
    nonzeroEstimates[0]?.scale ?? 0,
  );
  let sum = 0;
  let compensation = 0;
  let totalError = 0;
  for (const { value, error, scale } of nonzeroEstimates) {
    const factor = scale === maxScale ? 1 : 2 ** (scale - maxScale);
    const term = value * factor;
    const nextSum = sum + term;
    compensation += abs(sum) >= abs(term) ? sum - nextSum + term : term - nextSum + sum;
    sum = nextSum;
    totalError += error * factor;
  }
  return createScaledEstimate(sum + compensation, totalError, maxScale);
}

export function convertToApproximation({ value, error, scale }) {
  const factor = new BigNumber(2).pow(scale);
  // BigNumber reads the shortest decimal of a double, which differs from it by up to half an ulp.
  const radius = error + abs(value) * EPSILON;
  const center = new BigNumber(value);
  return createApproximation(center.minus(radius).times(factor), center.plus(radius).times(factor));
}
