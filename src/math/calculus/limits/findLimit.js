// A limit is `{ kind: 'finite', value }` with a constant node, `{ kind: 'infinite', sign }`, or has
// only a `kind`: 'oscillating' if it is proved not to exist, 'undefined' if the function is
// undefined along the approach, and 'unknown' otherwise.
import { compareConstants } from '../../expression/constantArithmetic.js';
import {
  createDifference,
  createProduct,
  createQuotient,
  createSum,
} from '../../expression/constructors.js';
import { createCall } from '../../expression/functionCalls.js';
import { isRationalNode } from '../../expression/nodes.js';
import { substituteExpression } from '../../expression/transform.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { catchMathError } from '../../MathError.js';
import { dropConstantTerms } from '../../simplification/monomials.js';
import { isPeriodicCall, listSubexpressions } from '../points/subexpressions.js';
import { expandSeries } from './expandSeries.js';
import { getSeriesSign, hasVanishingRemainder, splitSeries } from './seriesArithmetic.js';

// Most limits need only the leading terms. More are computed after those cancel.
export const TERM_COUNTS = [1, 2, 4, 8];
const MAX_WORK = 4000;
const SAMPLE_PHASES = [0, 1, 2];
const UNKNOWN_LIMIT = { kind: 'unknown' };

function readLimit(series) {
  const { unboundedTerms, constant } = splitSeries(series);
  if (unboundedTerms.length > 0) return { kind: 'infinite', sign: getSeriesSign(series) };
  return hasVanishingRemainder(series) ? { kind: 'finite', value: constant } : null;
}

function findSeriesLimit(expression, approach) {
  for (const termCount of TERM_COUNTS) {
    const { value, error } = catchMathError(() =>
      readLimit(expandSeries(expression, approach, termCount)),
    );
    if (value) return value;
    if (error && error.code !== 'limitExceeded') return { kind: 'undefined' };
  }
  return UNKNOWN_LIMIT;
}

/** Returns the trigonometric calls whose argument has no finite limit along `approach`. */
export function listOscillatingCalls(expression, approach) {
  return listSubexpressions(expression).filter(
    (node) => isPeriodicCall(node) && findSeriesLimit(node.argument, approach).kind !== 'finite',
  );
}

/**
 * If the oscillating calls share a period, each is constant along a sequence of points one period
 * apart. The limit cannot be finite if it is infinite along one such sequence or differs along two.
 */
function isProvedOscillating(expression, approach) {
  const calls = listOscillatingCalls(expression, approach);
  if (calls.length === 0) return false;
  const phase = dropConstantTerms(calls[0].argument);
  const frequencies = calls.map((call) => createQuotient(dropConstantTerms(call.argument), phase));
  if (!frequencies.every(isRationalNode)) return false;
  if (findSeriesLimit(phase, approach).kind !== 'infinite') return false;

  const limits = SAMPLE_PHASES.map((samplePhase) => {
    const sampledExpression = calls.reduce((node, call, index) => {
      const shift = createDifference(call.argument, dropConstantTerms(call.argument));
      const angle = createSum(shift, createProduct(frequencies[index], samplePhase));
      return substituteExpression(node, call, createCall(call.name, angle));
    }, expression);
    return findSeriesLimit(sampledExpression, approach);
  });
  const values = limits.filter(({ kind }) => kind === 'finite').map(({ value }) => value);
  return (
    limits.some(({ kind }) => kind === 'infinite') ||
    values.some((value) => compareConstants(value, values[0]) !== 0)
  );
}

/** Returns the one-sided limit of `expression` along `approach`, as expandSeries defines it. */
export function findLimit(expression, approach) {
  const limit = computeWithinLimit(MAX_WORK, () => {
    const seriesLimit = findSeriesLimit(expression, approach);
    if (seriesLimit !== UNKNOWN_LIMIT) return seriesLimit;
    return isProvedOscillating(expression, approach) ? { kind: 'oscillating' } : null;
  });
  return limit ?? UNKNOWN_LIMIT;
}
