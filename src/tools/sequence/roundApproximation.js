// Rounds an approximation to digits on which both of its bounds agree.
import { BigNumber } from '../../math/mathjs.js';
import { parseDecimal } from '../../math/numbers/rational.js';
import { containsZero } from '../../math/sequence/approximation.js';
import { formatScientific } from '../../typesetting/latex/formatRational.js';
import { formatDecimal } from '../../typesetting/latex/formatValue.js';

const MIN_DECIMAL_COUNT = 2;
// Past this decimal exponent a value is in scientific notation, and may be too large for a rational.
const MAX_POSITIONAL_EXPONENT = 30;
const MAX_ZERO_INTERVAL_WIDTH = 1e-6;

function formatScientificBound(bound, decimals) {
  const text = bound.abs().toExponential(decimals, BigNumber.ROUND_HALF_UP);
  const [mantissa, exponent] = text.split('e');
  return (bound.isNeg() ? '-' : '') + formatScientific(mantissa.replace('.', ''), Number(exponent));
}

function formatBound(bound, decimals) {
  return Math.abs(bound.e) > MAX_POSITIONAL_EXPONENT
    ? formatScientificBound(bound, decimals)
    : formatDecimal(parseDecimal(bound.toExponential()), decimals);
}

/** Bounds on either side of a tie such as 0.125 agree at one more decimal, and wide ones at fewer. */
function listDecimalCounts(decimals) {
  const length = decimals - MIN_DECIMAL_COUNT;
  return [decimals, decimals + 1, ...Array.from({ length }, (_, index) => decimals - index - 1)];
}

/** True if the value is too small for its bounds to tell it from 0. */
export function isNearZero(approximation) {
  const { lower, upper } = approximation;
  return containsZero(approximation) && upper.minus(lower).lt(MAX_ZERO_INTERVAL_WIDTH);
}

/** Returns LaTeX with `decimals` decimals where they are certain, or null if no digits are. */
export function roundApproximation(approximation, decimals) {
  if (isNearZero(approximation)) return '0';
  for (const formatNumber of [formatBound, formatScientificBound]) {
    for (const decimalCount of listDecimalCounts(decimals)) {
      const latex = formatNumber(approximation.lower, decimalCount);
      if (latex === formatNumber(approximation.upper, decimalCount)) return latex;
    }
  }
  return null;
}

export function hasCertainDigits(approximation) {
  return roundApproximation(approximation, MIN_DECIMAL_COUNT) !== null;
}
