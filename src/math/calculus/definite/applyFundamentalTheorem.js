// A segment is a part of a piece on which one `antiderivative` is continuous. Each of its two `ends`
// is an approach with the antiderivative's `limit` there, and `isLimit` unless substitution gave it.
import { createDifference, createProduct } from '../../expression/constructors.js';
import { areEqual } from '../../expression/nodes.js';
import { splitConstantFactor } from '../../expression/productParts.js';
import { substituteExpression } from '../../expression/transform.js';
import { catchMathError } from '../../MathError.js';
import { compareFunctionsAt } from '../compareFunctions.js';
import { differentiateExpression } from '../differentiation/findDerivative.js';
import { findAntiderivative } from '../integration/findAntiderivative.js';
import { findLimit } from '../limits/findLimit.js';
import { findBreakpoints } from '../points/findBreakpoints.js';
import {
  getInteriorValue,
  isApproximatePoint,
  listEndApproaches,
  splitInterval,
} from '../points/points.js';
import { simplifyValue } from '../simplifyValue.js';

/** Returns a function from a branch of the integrand to its antiderivative, or to null. */
function createBranchIntegrator({ expression, variable, antiderivative }) {
  const antiderivativesByKey = new Map();
  return (integrand) => {
    if (areEqual(integrand, expression)) return antiderivative;
    const [constant, rest] = splitConstantFactor(integrand);
    if (!antiderivativesByKey.has(rest.key)) {
      antiderivativesByKey.set(rest.key, findAntiderivative(rest, variable)?.antiderivative);
    }
    const restAntiderivative = antiderivativesByKey.get(rest.key);
    return restAntiderivative ? createProduct(constant, restAntiderivative) : null;
  };
}

function evaluateEnd(antiderivative, variable, end) {
  if (end.point.node) {
    const { value } = catchMathError(() =>
      simplifyValue(substituteExpression(antiderivative, variable, end.point.node)),
    );
    if (value)
      return { ...end, isLimit: Boolean(end.isImproper), limit: { kind: 'finite', value } };
  }
  const limit = findLimit(antiderivative, end);
  const value = limit.value && simplifyValue(limit.value);
  return { ...end, isLimit: true, limit: { ...limit, value } };
}

/** The antiderivative may jump where the integrand does not, so the piece is split there. */
function splitIntoSegments(piece, antiderivative, variable) {
  const { points, isTruncated, isExhaustive } = findBreakpoints(antiderivative, variable, piece);
  const intervals = splitInterval(piece, points);
  if (isTruncated || intervals.some(({ lower }) => isApproximatePoint(lower))) return null;

  return intervals.map((interval) => {
    const ends = listEndApproaches(interval)
      .map((end, index) => (end.point === piece.ends[index].point ? piece.ends[index] : end))
      .map((end) => evaluateEnd(antiderivative, variable, end));
    const [lowerValue, upperValue] = ends.map(({ limit }) => limit.value);
    const value = lowerValue && upperValue && createDifference(upperValue, lowerValue);
    return { ...interval, integrand: piece.integrand, antiderivative, ends, value, isExhaustive };
  });
}

/**
 * Returns the segments of all `pieces`, or null if one has no usable antiderivative. A segment has
 * a `value` if both of its limits are finite.
 */
export function applyFundamentalTheorem(problem, pieces) {
  if (pieces.some(({ lower }) => isApproximatePoint(lower))) return null;
  const integrateBranch = createBranchIntegrator(problem);
  const segments = [];
  for (const piece of pieces) {
    const antiderivative = integrateBranch(piece.integrand);
    const pieceSegments =
      antiderivative && splitIntoSegments(piece, antiderivative, problem.variable);
    if (!pieceSegments) return null;
    segments.push(...pieceSegments);
  }
  return segments;
}

/** True if algebra rules out a jump inside `segment`, and F′ = f holds there. */
export function isSegmentProved(segment, variable) {
  const derivative = differentiateExpression(segment.antiderivative, variable);
  return (
    segment.isExhaustive &&
    compareFunctionsAt(segment.integrand, derivative, getInteriorValue(segment)) !== 'different'
  );
}
