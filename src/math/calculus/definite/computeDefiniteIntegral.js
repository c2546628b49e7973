// The `status` of a definite integral, and what comes with it:
// - 'exact': `value`, a constant node, and the `segments` that add up to it
// - 'zeroWidth' and 'oddSymmetry': `value`, which is the node 0
// - 'numeric': the result of approximateIntegral, and `isImproper`
// - 'divergent': the `end` at which it diverges, and the `antiderivative` whose limit shows it
// - 'outsideDomain': the failing `condition`, and the `piece` on which it fails
// - 'unreliable': nothing
import { createNegation, createSum } from '../../expression/constructors.js';
import { ZERO, areEqual } from '../../expression/nodes.js';
import { collectDomainConditions, substituteExpression } from '../../expression/transform.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { approximateValue } from '../approximateValue.js';
import { findLimit } from '../limits/findLimit.js';
import { findUndefinedPiece, findViolatedCondition } from '../points/domainChecks.js';
import { findBreakpoints } from '../points/findBreakpoints.js';
import { selectBranch } from '../points/piecewiseFunctions.js';
import {
  comparePoints,
  getInteriorValue,
  isInfinitePoint,
  listEndApproaches,
  negatePoint,
  splitInterval,
} from '../points/points.js';
import { integrateNumerically } from '../quadrature/integrateNumerically.js';
import { simplifyValue } from '../simplifyValue.js';
import { applyFundamentalTheorem, isSegmentProved } from './applyFundamentalTheorem.js';
import { approximateIntegral, isConclusive } from './approximateIntegral.js';
import { isDivergent, testConvergence } from './testConvergence.js';

const UNRELIABLE = { status: 'unreliable' };
// Past this many pieces, only the error estimate of the quadrature guards against a pole.
const MAX_TESTED_PIECE_COUNT = 16;
const MAX_EXACT_WORK = 5000;
const MAX_CONFIRMATION_WORK = 4000;
const AGREEMENT_TOLERANCE = 1e-9;
const ERROR_MARGIN = 10;

/** Adds the branch of the `integrand` on an interval, and its two `ends`. */
function createPiece(interval, { expression, variable }, conditions) {
  const ends = listEndApproaches(interval).map(({ point, side }) => {
    const isSingular = point.node && findViolatedCondition(conditions, variable, point);
    return { point, side, isImproper: isInfinitePoint(point) || Boolean(isSingular) };
  });
  return { ...interval, integrand: selectBranch(expression, getInteriorValue(interval)), ends };
}

function addConvergenceTests(piece, { expression, variable }) {
  const ends = piece.ends.map((end) =>
    end.isImproper || !end.point.node
      ? { ...end, convergence: testConvergence(expression, variable, end) }
      : end,
  );
  return { ...piece, ends };
}

/** A textbook shows divergence by the limit of F, so that is added where it agrees. */
function describeDivergence(end, piece, { expression, antiderivative }) {
  const hasExactLocation = end.point.node || isInfinitePoint(end.point);
  const isApplicable = antiderivative && hasExactLocation && areEqual(piece.integrand, expression);
  const limit = isApplicable ? findLimit(antiderivative, end) : null;
  return isDivergent(limit)
    ? { status: 'divergent', end: { ...end, limit }, antiderivative }
    : { status: 'divergent', end };
}

function isOddAboutZero({ expression, variable, lower, upper }) {
  if (comparePoints(lower, negatePoint(upper)) !== 0) return false;
  const reflection = substituteExpression(expression, variable, createNegation(variable));
  return areEqual(createSum(expression, reflection), ZERO);
}

/** Returns the exact result if quadrature confirms it, or cannot tell and algebra proves it. */
function confirmExactValue(segments, estimate, isProved) {
  if (!segments?.every(({ value }) => value)) return null;
  const value = simplifyValue(createSum(...segments.map((segment) => segment.value)));
  const result = { status: 'exact', value, segments };
  if (estimate?.magnitude === 0 && areEqual(value, ZERO)) return result;
  if (!isConclusive(estimate)) return isProved() ? result : null;

  const tolerance = ERROR_MARGIN * estimate.error + AGREEMENT_TOLERANCE * estimate.magnitude;
  if (Math.abs(approximateValue(value) - estimate.value) <= tolerance) return result;
  return isProved() ? UNRELIABLE : null;
}

function integratePieces(problem, pieces, isExhaustive) {
  const segments = computeWithinLimit(MAX_EXACT_WORK, () =>
    applyFundamentalTheorem(problem, pieces),
  );
  for (const { ends, antiderivative } of segments ?? []) {
    const end = ends.find(
      ({ convergence, limit }) => convergence?.kind === 'unknown' && isDivergent(limit),
    );
    if (end) return { status: 'divergent', end, antiderivative };
  }

  const improperEnds = pieces.flatMap(({ ends }) => ends).filter((end) => end.isImproper);
  // Samples cannot show a pole with a tiny coefficient, so quadrature needs proved convergence.
  const mayDiverge = improperEnds.some(({ convergence }) => convergence?.kind === 'unknown');
  const estimate = mayDiverge ? null : integrateNumerically(problem, pieces);
  const isProved = () =>
    isExhaustive && segments.every((segment) => isSegmentProved(segment, problem.variable));
  const exactResult = computeWithinLimit(MAX_CONFIRMATION_WORK, () =>
    confirmExactValue(segments, estimate, isProved),
  );
  if (exactResult) return exactResult;

  const isImproper = improperEnds.length > 0;
  const isConvergent = isConclusive(estimate) || (isExhaustive && !isImproper);
  if (isConvergent && isOddAboutZero(problem)) return { status: 'oddSymmetry', value: ZERO };
  const approximation = approximateIntegral(problem.expression, pieces, estimate);
  return approximation ? { status: 'numeric', ...approximation, isImproper } : UNRELIABLE;
}

/**
 * `problem` holds the integrand as `typedExpression` and `expression`, its `variable`, its
 * `antiderivative` or null, and the exact or infinite points `lower` ≤ `upper`.
 */
export function computeDefiniteIntegral(problem) {
  const { typedExpression, variable, lower, upper } = problem;
  const conditions = collectDomainConditions(typedExpression);
  if (comparePoints(lower, upper) === 0) {
    const condition = findViolatedCondition(conditions, variable, lower);
    if (condition) return { status: 'outsideDomain', condition, piece: { lower, upper } };
    return { status: 'zeroWidth', value: ZERO };
  }

  const breakpoints = findBreakpoints(typedExpression, variable, problem);
  const intervals = splitInterval(problem, breakpoints.points);
  const domainFailure = findUndefinedPiece(conditions, intervals);
  if (domainFailure) return { status: 'outsideDomain', ...domainFailure };

  const pieces = [];
  for (const interval of intervals) {
    const isTested = pieces.length < MAX_TESTED_PIECE_COUNT;
    if (breakpoints.isTruncated && !isTested) break;
    const untestedPiece = createPiece(interval, problem, conditions);
    const piece = isTested ? addConvergenceTests(untestedPiece, problem) : untestedPiece;
    const end = piece.ends.find(({ convergence }) => isDivergent(convergence));
    if (end) return describeDivergence(end, piece, problem);
    pieces.push(piece);
  }
  if (breakpoints.isTruncated) return UNRELIABLE;
  return integratePieces(problem, pieces, breakpoints.isExhaustive);
}
