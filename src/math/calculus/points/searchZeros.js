import { compileExpression } from '../../expression/compileExpression.js';
import { createProduct } from '../../expression/constructors.js';
import { E, ONE, PI, createNumber } from '../../expression/nodes.js';
import { recordWork } from '../../expression/workLimit.js';
import { catchMathError } from '../../MathError.js';
import { findZeros } from '../../numerics/findZeros.js';
import { getSignAtPoint } from './domainChecks.js';
import { createExactPoint, createNumericPoint } from './points.js';

const KEY_LENGTH_PER_WORK_UNIT = 300;
const SAMPLE_INTERVAL_COUNT = 300;
// With more zeros than this, some would share a sample interval.
const MAX_ZERO_COUNT = 48;
// How far the search runs towards ±∞, in asinh(x): about nine powers of ten.
const INFINITE_SEARCH_DISTANCE = 21;
const DISTANT_POSITION = Math.asinh(1e150);
// A zero is tested against the nearest multiple of each unit over DENOMINATOR.
const UNITS = [ONE, PI, E].map(createExactPoint);
const DENOMINATOR = 60;
// A multiple zero is located only to about this distance.
const MATCH_DISTANCE = 1e-5;

function identifyZero(value, expression, { variable, lower, upper }) {
  const multiples = UNITS.map((unit) => {
    const multiplier = createNumber(Math.round((value * DENOMINATOR) / unit.value), DENOMINATOR);
    return createExactPoint(createProduct(multiplier, unit.node));
  });
  const isExactZero = (point) =>
    catchMathError(() => getSignAtPoint(expression, variable, point)).value === 0;
  const match = [lower, upper, ...multiples].find(
    (point) => point.node && Math.abs(point.value - value) < MATCH_DISTANCE && isExactZero(point),
  );
  return match ?? createNumericPoint(value);
}

/**
 * Finds the zeros of `expression` from `search.lower` to `search.upper` by sampling. A zero is an
 * exact point where substitution confirms a nearby round number.
 */
export function searchZeros(expression, search) {
  const evaluateAtX = compileExpression(expression);
  // Even steps in asinh(x) are dense near 0, and still span a very wide interval.
  function evaluate(position) {
    recordWork(expression.key.length / KEY_LENGTH_PER_WORK_UNIT);
    return evaluateAtX(Math.sinh(position));
  }
  const [start, end] = [search.lower.value, search.upper.value].map(Math.asinh);
  const from = Number.isFinite(start) ? start : Math.min(end, 0) - INFINITE_SEARCH_DISTANCE;
  const to = Number.isFinite(end) ? end : Math.max(start, 0) + INFINITE_SEARCH_DISTANCE;
  const zeros = findZeros(evaluate, from, to, {
    intervalCount: SAMPLE_INTERVAL_COUNT,
    maxCount: MAX_ZERO_COUNT,
  });

  const hasDistantZero =
    (from !== start && evaluate(from) * evaluate(-DISTANT_POSITION) < 0) ||
    (to !== end && evaluate(to) * evaluate(DISTANT_POSITION) < 0);
  if (hasDistantZero || zeros.length === MAX_ZERO_COUNT) search.isTruncated = true;
  return zeros.map((position) => identifyZero(Math.sinh(position), expression, search));
}
