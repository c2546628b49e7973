// What a plot draws for a list of analyses. Each has the `color` of its curve.
import { createNumericPoint } from '../calculus/points/points.js';
import { compileExpression } from '../expression/compileExpression.js';
import { createProduct, createSum } from '../expression/constructors.js';
import { ZERO, convertToNode, isRationalNode } from '../expression/nodes.js';
import { convertToRational } from '../numbers/rational.js';
import { listRepetitions } from '../numerics/sampling.js';
import { evaluateValue } from './analysis.js';
import { findMarkedFeatures } from './analyzeExpression.js';
import { ExpressionProbe } from './ExpressionProbe.js';
import { listIntersections } from './findIntersections.js';

/** More repetitions than this would crowd the curve out, so none of them is marked. */
const MAX_REPETITION_COUNT = 48;
/** Markers closer than this fraction of their coordinates are one point. */
const COINCIDENCE_TOLERANCE = 1e-9;
const INTERSECTION_COLOR = 'textSecondary';

/** Returns a curve for the Plot component. */
export function createCurve({ expression, color, period, range, verticalAsymptotes }) {
  const { from, to } = range.intervals[0] ?? {};
  const cycle = period && {
    period: evaluateValue(period),
    min: from ? evaluateValue(from) : -Infinity,
    max: to ? evaluateValue(to) : Infinity,
    poles: verticalAsymptotes.map(evaluateValue),
  };
  return { evaluate: compileExpression(expression), color, cycle };
}

/** A typed function's analysis covers only the typed x range, so other ranges are searched anew. */
function extendAnalysis(analysis, interval) {
  if (analysis.shape !== 'custom') return analysis;
  return { ...analysis, ...findMarkedFeatures(analysis.expression, interval) };
}

function listOccurrences(x, period, { xMin, xMax }) {
  const start = evaluateValue(x);
  if (period)
    return listRepetitions(start, evaluateValue(period), xMin, xMax, MAX_REPETITION_COUNT);
  return start >= xMin && start <= xMax ? [{ x: start, periodCount: 0 }] : [];
}

function createMarkers(point, period, color, xRange) {
  const y = evaluateValue(point.y);
  return listOccurrences(point.x, period, xRange).map(({ x, periodCount }) => ({
    x,
    y,
    color,
    source: { point, period, periodCount },
  }));
}

function listMarkers(analysis, xRange) {
  const { zeros, zeroPeriod, yIntercept, turningPoints, endPoints, period, color } = analysis;
  const singlePoints = yIntercept === null ? endPoints : [{ x: ZERO, y: yIntercept }, ...endPoints];
  return [
    ...singlePoints.flatMap((point) => createMarkers(point, null, color, xRange)),
    ...zeros.flatMap((x) => createMarkers({ x, y: ZERO }, zeroPeriod, color, xRange)),
    ...turningPoints.flatMap((point) => createMarkers(point, period, color, xRange)),
  ];
}

function evaluateLine(line) {
  const [slope, intercept] = [line.slope, line.intercept].map(evaluateValue);
  return slope === 0 ? { y: intercept } : { slope, intercept };
}

function listAsymptotes({ verticalAsymptotes, endAsymptotes, period, color }, xRange) {
  return [
    ...verticalAsymptotes
      .flatMap((x) => listOccurrences(x, period, xRange))
      .map(({ x }) => ({ x, color })),
    ...endAsymptotes.map((line) => ({ ...evaluateLine(line), color })),
  ];
}

function removeCoincidentMarkers(markers) {
  const isClose = (left, right) =>
    Math.abs(left - right) <= COINCIDENCE_TOLERANCE * Math.max(1, Math.abs(left));
  const sortedMarkers = [...markers].sort((left, right) =>
    isClose(left.x, right.x)
      ? Number(!isClose(left.y, right.y)) * (left.y - right.y)
      : left.x - right.x,
  );
  return sortedMarkers.filter(({ x, y }, index) => {
    const previous = sortedMarkers[index - 1];
    return !previous || !isClose(previous.x, x) || !isClose(previous.y, y);
  });
}

/** Returns the `points` and `asymptotes` of a solved graph that lie in `xRange`, `{ xMin, xMax }`. */
export function listPlotFeatures({ analyses, intersections }, xRange) {
  const markers = [
    ...analyses.flatMap((analysis) => listMarkers(analysis, xRange)),
    ...intersections
      .flatMap(({ points }) => points)
      .flatMap((point) => createMarkers(point, null, INTERSECTION_COLOR, xRange)),
  ];
  return {
    points: removeCoincidentMarkers(markers),
    asymptotes: analyses.flatMap((analysis) => listAsymptotes(analysis, xRange)),
  };
}

/**
 * listPlotFeatures for an `xRange` that may reach past the range that was solved. Where the wider
 * search finds too many features, those of the solved range remain.
 */
export function searchPlotFeatures({ analyses, intersections }, xRange) {
  const interval = {
    lower: createNumericPoint(xRange.xMin),
    upper: createNumericPoint(xRange.xMax),
  };
  const extendedResult = {
    analyses: analyses.map((analysis) => extendAnalysis(analysis, interval)),
    intersections: listIntersections(analyses, interval).map((record, index) =>
      record.isResolved ? record : intersections[index],
    ),
  };
  return listPlotFeatures(extendedResult, xRange);
}

/** Returns the exact `{ x, y }` of a marker. */
export function getMarkerCoordinates({ source: { point, period, periodCount } }) {
  return period
    ? { x: createSum(point.x, createProduct(BigInt(periodCount), period)), y: point.y }
    : point;
}

/** Returns the `{ x, y }` of a traced point, whose `x` is a short decimal: exact where possible. */
export function getTraceCoordinates({ x, y, color }, analyses) {
  const { expression } = analyses.find((analysis) => analysis.color === color);
  const node = convertToNode(convertToRational(x));
  const exactY = new ExpressionProbe(expression).getValue({ value: x, node })?.node;
  return { x: node, y: exactY && isRationalNode(exactY) ? exactY : y };
}
