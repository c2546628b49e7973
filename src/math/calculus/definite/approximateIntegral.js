import { evaluateConstant } from '../../expression/approximateConstant.js';
import { compileExpression } from '../../expression/compileExpression.js';
import { findLimit } from '../limits/findLimit.js';
import { applySimpsonRule } from '../quadrature/applySimpsonRule.js';

const MAX_RELATIVE_ERROR = 1e-6;
// Below the last of the eight decimals that can be shown.
const NEGLIGIBLE_ERROR = 1e-9;

/** True if a quadrature estimate is precise enough to confirm or refute another value. */
export function isConclusive(estimate) {
  return estimate !== null && estimate.error < MAX_RELATIVE_ERROR * estimate.magnitude;
}

/** Returns NaN or ±∞ if the interval is infinite, or if a sample is undefined and has no limit. */
function computeSimpsonValue(expression, pieces) {
  const ends = [pieces[0].ends[0], pieces[pieces.length - 1].ends[1]];
  const [from, to] = ends.map(({ point }) => point.value);
  if (!Number.isFinite(to - from)) return NaN;

  const limitsByX = new Map();
  for (const end of ends.filter(({ isImproper }) => isImproper)) {
    const { value } = findLimit(expression, end);
    if (!value) return NaN;
    limitsByX.set(end.point.value, evaluateConstant(value));
  }
  const evaluate = compileExpression(expression);
  return applySimpsonRule((x) => limitsByX.get(x) ?? evaluate(x), from, to);
}

/**
 * Returns Simpson's value where the adaptive `estimate` confirms it, and otherwise the estimate's
 * own, as `{ value, error, simpsonValue, isSimpsonConfirmed }`. Returns null if neither is reliable.
 */
export function approximateIntegral(expression, pieces, estimate) {
  if (!isConclusive(estimate)) return null;
  const size = Math.abs(estimate.value);
  const isZero = size <= estimate.error && estimate.error < NEGLIGIBLE_ERROR;
  if (!isZero && estimate.error > MAX_RELATIVE_ERROR * size) return null;

  const simpsonValue = computeSimpsonValue(expression, pieces);
  const difference = Math.abs(simpsonValue - estimate.value);
  const isSimpsonConfirmed = difference <= estimate.error + NEGLIGIBLE_ERROR * Math.min(1, size);
  const value = isSimpsonConfirmed ? simpsonValue : estimate.value;
  return {
    value: isZero ? 0 : value,
    error: estimate.error + Math.abs(value - estimate.value),
    simpsonValue: Number.isFinite(simpsonValue) ? simpsonValue : null,
    isSimpsonConfirmed,
  };
}
