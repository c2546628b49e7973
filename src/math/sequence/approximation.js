// An approximation stands for a value whose exact form is too large to compute. Its BigNumber
// bounds `lower` and `upper` are not limited to the range of doubles.
import { approximateConstant } from '../expression/approximateConstant.js';
import { BigNumber } from '../mathjs.js';
import { convertToBigNumber } from '../numbers/convertToBigNumber.js';

const COMPARISON_DIGIT_COUNT = 4;

export function createApproximation(lower, upper = lower) {
  return { type: 'approximation', lower, upper };
}

export function isApproximation(value) {
  return value.type === 'approximation';
}

/** Converts a constant node to an instance of `Decimal`, with `digitCount` correct digits. */
export function evaluateAsBigNumber(node, digitCount, Decimal = BigNumber) {
  return convertToBigNumber(approximateConstant(node, digitCount), Decimal);
}

export function containsZero({ lower, upper }) {
  return lower.lte(0) && upper.gte(0);
}

function estimateValue(value) {
  if (!isApproximation(value)) return evaluateAsBigNumber(value, COMPARISON_DIGIT_COUNT);
  return containsZero(value) ? new BigNumber(0) : value.lower;
}

/** Divides constant nodes or approximations by their largest magnitude, and returns doubles. */
export function normalizeValues(values) {
  const estimates = values.map((value) =>
    estimateValue(value).toSignificantDigits(COMPARISON_DIGIT_COUNT),
  );
  const maxMagnitude = BigNumber.max(...estimates.map((estimate) => estimate.abs()));
  return estimates.map((estimate) =>
    estimate.isZero() ? 0 : estimate.div(maxMagnitude).toNumber(),
  );
}
