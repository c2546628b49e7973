import { mean, pairs, sum } from 'd3-array';

import { compileExpression } from '../../expression/compileExpression.js';
import { containsNode, getChildren } from '../../expression/nodes.js';
import { estimateAt } from '../../expression/estimateConstant.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { isStepCall } from '../points/piecewiseFunctions.js';
import { isInfinitePoint } from '../points/points.js';
import { findPeakLocations } from './findPeakLocations.js';
import { addEstimates } from './integrateAdaptively.js';
import { integrateBetweenNodes } from './integrateBetweenNodes.js';
import { integrateTail } from './integrateTail.js';

// Bounds the running time, in evaluations of one node. A sample costs SAMPLE_COST more.
const MAX_COST = 480_000;
const SAMPLE_COST = 6;
const MAX_PEAK_SEARCH_WORK = 4000;
const MAX_TAIL_COUNT = 6;
const ROUNDING_SAMPLE_FRACTIONS = [0.27, 0.81];
const MAX_ROUNDING_INTERVAL_COUNT = 8;
const FALSE_STEP_WIDTH = 1e-7;
const TRUE_STEP_WIDTH = 1e-11;

function getEvaluationCost(node) {
  return node.isConstant ? 1 : 1 + sum(getChildren(node), getEvaluationCost);
}

/** Cancellation can make every sample wrong in the same way, which refinement does not reveal. */
function estimateRoundingError(expression, nodeLists) {
  const intervals = nodeLists.flatMap((nodes) => pairs(nodes));
  return sum(intervals.slice(0, MAX_ROUNDING_INTERVAL_COUNT), ([from, to]) => {
    const getError = (fraction) => estimateAt(expression, from + (to - from) * fraction).error;
    return (to - from) * mean(ROUNDING_SAMPLE_FRACTIONS.map(getError).filter(Number.isFinite));
  });
}

/** cos x rounds to 1 within about 10⁻⁸ of 0, which gives floor(cos x) a false step there. */
function estimateFalseStepError(expression, nodeLists) {
  if (!containsNode(expression, isStepCall)) return 0;
  const evaluate = compileExpression(expression);
  const getJump = (x, side) =>
    Math.abs(evaluate(x + side * FALSE_STEP_WIDTH) - evaluate(x + side * TRUE_STEP_WIDTH));
  const intervals = nodeLists.flatMap((nodes) => pairs(nodes));
  return FALSE_STEP_WIDTH * sum(intervals, ([from, to]) => getJump(from, 1) + getJump(to, -1));
}

/** Returns the u at which a tail may start: halfway to the nearest node, or past all of them. */
function getTailStart({ point }, finiteNodes) {
  if (isInfinitePoint(point)) return 2 * Math.max(1, ...finiteNodes.map(Math.abs));
  const distances = finiteNodes.map((x) => Math.abs(x - point.value));
  return 2 / Math.min(1, ...distances.filter((distance) => distance > 0));
}

/** Splits a piece into the estimates of its `tails`, and the `nodes` of the part between them. */
function separateTails(integrand, { lower, upper, ends }, peakLocations, budget) {
  const peaks = peakLocations.filter((x) => x > lower.value && x < upper.value);
  const finiteNodes = [lower.value, ...peaks, upper.value].filter(Number.isFinite);
  const [lowerTail, upperTail] = ends.map((end) => {
    if (end.convergence?.kind !== 'convergent' || budget.tailCount === 0) return null;
    budget.tailCount -= 1;
    return integrateTail(integrand, end, getTailStart(end, finiteNodes), budget);
  });
  return {
    nodes: [lowerTail?.cutoff ?? lower.value, ...peaks, upperTail?.cutoff ?? upper.value],
    tails: [lowerTail, upperTail].filter(Boolean).map(({ estimate }) => estimate),
  };
}

/** Returns the `{ value, error, magnitude }` of the integral over `pieces`, or null. */
export function integrateNumerically({ expression, variable }, pieces) {
  const interval = { lower: pieces[0].lower, upper: pieces[pieces.length - 1].upper };
  const peakLocations = computeWithinLimit(MAX_PEAK_SEARCH_WORK, () =>
    findPeakLocations(expression, variable, interval),
  );
  if (!peakLocations) return null;

  const evaluationCount = MAX_COST / (SAMPLE_COST + getEvaluationCost(expression));
  const budget = { evaluationCount, tailCount: MAX_TAIL_COUNT };
  const parts = pieces.map((piece) => separateTails(expression, piece, peakLocations, budget));
  const nodeLists = parts.map(({ nodes }) => nodes);
  if (!nodeLists.flat().every(Number.isFinite)) return null;

  const total = addEstimates([
    integrateBetweenNodes(compileExpression(expression), nodeLists, budget),
    ...parts.flatMap(({ tails }) => tails),
  ]);
  const error =
    total.error +
    estimateRoundingError(expression, nodeLists) +
    estimateFalseStepError(expression, nodeLists);
  return Number.isFinite(total.value + error) ? { ...total, error } : null;
}
