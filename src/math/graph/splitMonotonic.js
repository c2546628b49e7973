// Cuts a function into pieces on which it is continuous and monotonic.
//
// A piece is `{ lower, upper, lowerLimit, upperLimit, sign }`, with `sign` 1 if it rises, −1 if it
// falls and 0 if it is constant. A knot is `{ x, y, left, right }`: a cut, the value there, and the
// piece to each side. Each of the last three is null where the function is undefined.
import { bisector, pairs } from 'd3-array';

import { findBreakpoints } from '../calculus/points/findBreakpoints.js';
import {
  comparePoints,
  createNumericPoint,
  getInteriorValue,
  splitInterval,
} from '../calculus/points/points.js';
import { createSearch } from '../calculus/points/solveEquation.js';
import { ZERO, areEqual } from '../expression/nodes.js';
import { catchMathError } from '../MathError.js';
import { narrowBoundary } from '../numerics/bisection.js';
import { countReversals, sampleFunction } from '../numerics/sampling.js';
import { getDegreeBound } from '../polynomial/getCoefficients.js';
import { X } from './analysis.js';
import { ZERO_TOLERANCE, findIsolatedZeros } from './findIsolatedZeros.js';

const MAX_PIECE_COUNT = 80;
const SAMPLE_INTERVAL_COUNT = 400;
/** Samples may go against their piece's direction by this fraction of its height, from rounding. */
const MONOTONIC_TOLERANCE = 1e-6;

const sampleBisector = bisector(({ x }) => x);

/** Returns the points where the function may break or turn, or null if there are too many. */
function findCuts({ expression }, derivative, interval) {
  // The derivative's breakpoints are the cusps, as in x^(2/3).
  const searches = [expression, derivative]
    .filter(Boolean)
    .map((node) => findBreakpoints(node, X, interval));
  if (searches.some(({ isTruncated }) => isTruncated)) return null;
  const breakpoints = searches.flatMap(({ points }) => points);
  const isSampledBreakpoint = ({ node, value }) =>
    !node &&
    breakpoints.some((point) => Math.abs(point.value - value) < ZERO_TOLERANCE * Math.abs(value));

  const search = createSearch(X, interval);
  const stationaryPoints = derivative ? findIsolatedZeros(derivative, search) : [];
  return search.isTruncated
    ? null
    : [...breakpoints, ...stationaryPoints.filter((point) => !isSampledBreakpoint(point))];
}

function createPiece(probe, start, end) {
  const [lower, upper] = [start.x, end.x];
  if (!probe.isDefinedAt(getInteriorValue({ lower, upper }))) return null;
  const width = upper.value - lower.value;
  const lowerLimit = probe.getLimit({ point: lower, side: 1 }, start.y, width);
  const upperLimit = probe.getLimit({ point: upper, side: -1 }, end.y, width);
  return { lower, upper, lowerLimit, upperLimit, sign: comparePoints(upperLimit, lowerLimit) };
}

/** A search can miss a turning point, and the samples then contradict the piece around it. */
function agreesWithSamples({ lower, upper, lowerLimit, upperLimit, sign }, samples) {
  const finiteLimits = [lowerLimit.value, upperLimit.value].filter(Number.isFinite);
  const tolerance = MONOTONIC_TOLERANCE * (Math.max(0, ...finiteLimits.map(Math.abs)) || 1);
  const endIndex = sampleBisector.left(samples, upper.value);
  for (let index = sampleBisector.right(samples, lower.value) + 1; index < endIndex; index += 1) {
    const rise = samples[index].y - samples[index - 1].y;
    if ((sign === 0 ? Math.abs(rise) : -sign * rise) > tolerance) return false;
  }
  return true;
}

/**
 * Returns the knots of `interval`, its ends included, or null if they cannot all be found.
 * `derivative` is missing for a step function. Throws a MathError past a size limit.
 */
export function splitMonotonic(probe, derivative, interval) {
  const { lower, upper } = interval;
  // Algebra misses no turning point of a line or a parabola, so those need no samples.
  const samples =
    getDegreeBound(probe.expression, X) <= 2
      ? []
      : sampleFunction(probe.evaluate, lower.value, upper.value, SAMPLE_INTERVAL_COUNT);
  if (!derivative?.isConstant && countReversals(samples) > MAX_PIECE_COUNT) return null;
  const cuts = findCuts(probe, derivative, interval);
  const spans = cuts && splitInterval(interval, cuts);
  if (!spans || spans.length > MAX_PIECE_COUNT) return null;

  const ends = [...spans.map((span) => span.lower), upper].map((x) => ({
    x,
    y: probe.getValue(x),
  }));
  const pieces = pairs(ends, (start, end) => createPiece(probe, start, end));
  const isReliable = (piece) => !Number.isNaN(piece.sign) && agreesWithSamples(piece, samples);
  if (!pieces.filter(Boolean).every(isReliable)) return null;
  return ends.map((end, index) => ({
    ...end,
    left: pieces[index - 1] ?? null,
    right: pieces[index] ?? null,
  }));
}

export function listPieces(knots) {
  return knots.flatMap(({ right }) => right ?? []);
}

export function isZeroPiece(piece) {
  return piece?.sign === 0 && piece.lowerLimit.value === 0;
}

/** Returns the isolated zeros in ascending order: exact where an equation solver finds them. */
export function listZeros(probe, knots) {
  const search = createSearch(X, { lower: knots[0].x, upper: knots[knots.length - 1].x });
  const isWithin = (point, { lower, upper }) =>
    point.value >= lower.value && point.value <= upper.value;
  const pieces = listPieces(knots);
  const zeroPieces = pieces.filter(isZeroPiece);
  const solveForZero = () => findIsolatedZeros(probe.canonicalExpression, search);
  const solutions = catchMathError(solveForZero).value ?? [];
  // Sampling misses a zero at a jump, such as that of x − ⌊x⌋ at the end of the interval.
  const knotZeros = knots.filter(({ y }) => y?.node && areEqual(y.node, ZERO)).map(({ x }) => x);
  const zeros = [...solutions, ...knotZeros].filter(
    (point) =>
      probe.isDefinedAt(point.value) && !zeroPieces.some((piece) => isWithin(point, piece)),
  );

  // A monotonic piece that changes sign has one zero, even where the solver's samples missed it.
  for (const piece of pieces) {
    const changesSign = Math.sign(piece.lowerLimit.value) * Math.sign(piece.upperLimit.value) < 0;
    if (!changesSign || zeros.some((point) => isWithin(point, piece))) continue;
    const isBeforeZero = (x) => piece.sign * probe.evaluate(x) < 0;
    zeros.push(
      createNumericPoint(
        narrowBoundary(isBeforeZero, piece.lower.value, piece.upper.value).outside,
      ),
    );
  }
  return zeros
    .sort(comparePoints)
    .filter((point, index) => index === 0 || comparePoints(zeros[index - 1], point) !== 0);
}
