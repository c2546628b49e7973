import { differentiateExpression } from '../calculus/differentiation/findDerivative.js';
import { MINUS_ONE, buildProductNode, buildSumNode } from '../expression/nodes.js';
import { catchMathError } from '../MathError.js';
import { X, convertPointToValue } from './analysis.js';
import { collectZeroIntervals } from './analyzeExpression.js';
import { ExpressionProbe } from './ExpressionProbe.js';
import { listZeros, splitMonotonic } from './splitMonotonic.js';

const UNRESOLVED = { points: [], overlaps: [], isResolved: false };

function findIntersections(first, second, interval) {
  // Built without simplifying, so that the difference is undefined wherever either curve is.
  const difference = buildSumNode([first, buildProductNode([MINUS_ONE, second])]);
  const probe = new ExpressionProbe(difference);
  const derivative = differentiateExpression(probe.canonicalExpression, X);
  const knots = splitMonotonic(probe, derivative, interval);
  if (!knots) return UNRESOLVED;

  const simplerProbe = new ExpressionProbe(first.key.length <= second.key.length ? first : second);
  const points = listZeros(probe, knots)
    .map((x) => ({ x, y: simplerProbe.getValue(x) }))
    .filter(({ y }) => Number.isFinite(y?.value))
    .map(({ x, y }) => ({ x: convertPointToValue(x), y: convertPointToValue(y) }));
  return { points, overlaps: collectZeroIntervals(knots), isResolved: true };
}

/**
 * Finds where each pair of `analyses` meets within `interval`. A record has the pair's `indexes`,
 * single `points`, and the `overlaps` on which they are equal. `isResolved` is false if the points
 * could not all be found.
 */
export function listIntersections(analyses, interval) {
  return analyses.flatMap((second, secondIndex) =>
    analyses.slice(0, secondIndex).map((first, firstIndex) => {
      const { value } = catchMathError(() =>
        findIntersections(first.expression, second.expression, interval),
      );
      return { indexes: [firstIndex, secondIndex], ...(value ?? UNRESOLVED) };
    }),
  );
}
