import { getIntegerRoot } from '../numbers/integers.js';
import { createRational } from '../numbers/rational.js';

// 48 digits: more than the 24 integer digits and 8 decimals that a result can show.
const ROOT_PRECISION_BITS = 160n;

/** Exact if the root is rational. Else its relative error is under 2^−ROOT_PRECISION_BITS. */
function approximateSquareRoot({ n: numerator, d: denominator }) {
  const radicand = (numerator * denominator) << (2n * ROOT_PRECISION_BITS);
  const root = getIntegerRoot(radicand, 2n);
  // The sticky bit keeps a truncated root from passing as an exact decimal.
  const stickyBit = root * root === radicand ? 0n : 1n;
  return createRational(root | stickyBit, denominator << ROOT_PRECISION_BITS);
}

/** Returns rationals. `standardDeviation` and `standardError` are null for a single value. */
export function computeMoments({ sortedNumerators, denominator }) {
  const count = BigInt(sortedNumerators.length);
  let total = 0n;
  let squareTotal = 0n;
  for (const numerator of sortedNumerators) {
    total += numerator;
    squareTotal += numerator * numerator;
  }

  const squaredDeviationSum = createRational(
    count * squareTotal - total * total,
    count * denominator * denominator,
  );
  const variance = count > 1n ? squaredDeviationSum.div(createRational(count - 1n)) : null;
  return {
    sum: createRational(total, denominator),
    mean: createRational(total, count * denominator),
    squaredDeviationSum,
    standardDeviation: variance && approximateSquareRoot(variance),
    standardError: variance && approximateSquareRoot(variance.div(createRational(count))),
  };
}

/** Returns |mean − reference| / |reference| in percent, or null if `reference` is 0. */
export function computeRelativeError(mean, reference) {
  return reference.n === 0n ? null : mean.sub(reference).div(reference).abs().mul(100);
}
