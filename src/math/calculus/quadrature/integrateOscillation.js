// Fading an oscillation out smoothly, instead of cutting it off, leaves an error that falls faster
// than any power of the cutoff. The part of the integrand that does not oscillate leaves an error
// that falls geometrically as the cutoff doubles, which Aitken's extrapolation removes.
import { integrateBetweenNodes } from './integrateBetweenNodes.js';

// The taper starts at this fraction of the cutoff.
const TAPER_START = 1 / 4;
const TAPER_STEEPNESS = 3;
const MIN_PHASE_CHANGE = 150;
const MAX_CUTOFF_RATIO = 1e12;
const MAX_CONVERGENCE_RATIO = 0.9;
const RELATIVE_TOLERANCE = 1e-9;

/** Falls from 1 at `progress` 0 to 0 at `progress` 1, with every derivative 0 at both. */
function getTaperWeight(progress) {
  if (progress <= 0) return 1;
  if (progress >= 1) return 0;
  return 1 / (1 + Math.exp(TAPER_STEEPNESS * (1 / (1 - progress) - 1 / progress)));
}

function integrateWithTaper(evaluate, from, cutoff, budget) {
  const evaluateTapered = (u) =>
    evaluate(u) * getTaperWeight((u / cutoff - TAPER_START) / (1 - TAPER_START));
  return integrateBetweenNodes(evaluateTapered, [[from, cutoff]], budget);
}

/** `values` holds successive approximations, the latest first. */
function extrapolateLimit([latest, previous, earliest]) {
  const ratio = (latest - previous) / (previous - earliest);
  const isGeometric = ratio > 0 && ratio < MAX_CONVERGENCE_RATIO;
  return isGeometric ? latest + ((latest - previous) * ratio) / (1 - ratio) : latest;
}

/**
 * Estimates the convergent integral of `evaluate` from the positive `from` to ∞, or returns null.
 * `phases` are the arguments of its oscillating functions.
 */
export function integrateOscillation(evaluate, phases, from, budget) {
  const values = [];
  let previousLimit = NaN;
  for (let cutoff = from / TAPER_START; cutoff < from * MAX_CUTOFF_RATIO; cutoff *= 2) {
    const getPhaseChange = (getPhase) =>
      Math.abs(getPhase(cutoff) - getPhase(cutoff * TAPER_START));
    if (!phases.every((getPhase) => getPhaseChange(getPhase) > MIN_PHASE_CHANGE)) continue;

    const { value, error, magnitude } = integrateWithTaper(evaluate, from, cutoff, budget);
    if (!Number.isFinite(value)) return null;
    values.unshift(value);
    const limit = extrapolateLimit(values);
    const totalError = error + Math.abs(limit - previousLimit);
    if (totalError <= RELATIVE_TOLERANCE * magnitude) {
      return { value: limit, error: totalError, magnitude };
    }
    previousLimit = limit;
  }
  return null;
}
