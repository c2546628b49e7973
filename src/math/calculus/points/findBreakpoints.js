import { extent, range } from 'd3-array';

import { compileExpression } from '../../expression/compileExpression.js';
import { createSum } from '../../expression/constructors.js';
import { ZERO, isCallTo, listDistinctNodes } from '../../expression/nodes.js';
import { canonicalizeExpression, collectDomainConditions } from '../../expression/transform.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { STEP_OFFSETS, isStepCall } from './piecewiseFunctions.js';
import { getInteriorValue } from './points.js';
import { createSearch, solveEquation } from './solveEquation.js';
import { listSubexpressions } from './subexpressions.js';

const MAX_BREAKPOINT_COUNT = 150;
const MAX_WORK = 4000;
const RANGE_SAMPLE_COUNT = 64;

function findSteps({ name, argument }, search) {
  const interiorValues = range(1, RANGE_SAMPLE_COUNT).map((index) =>
    getInteriorValue(search, index / RANGE_SAMPLE_COUNT),
  );
  const values = [search.lower.value, search.upper.value, ...interiorValues];
  const [min, max] = extent(values, compileExpression(argument));
  if (!(max - min <= MAX_BREAKPOINT_COUNT)) {
    search.isTruncated = true;
    return [];
  }
  const canonicalArgument = canonicalizeExpression(argument);
  const pointsByLevel = range(Math.floor(min) - 2, Math.ceil(max) + 2).map((integer) =>
    solveEquation(canonicalArgument, createSum(integer, STEP_OFFSETS[name]), search),
  );
  // If the argument reaches an outermost level, the samples missed its extremes.
  const outermostLevels = [pointsByLevel[0], pointsByLevel[pointsByLevel.length - 1]];
  if (outermostLevels.some((points) => points?.length !== 0)) search.isTruncated = true;
  return pointsByLevel.flat();
}

function findZerosOfConditions(expression, search) {
  const criticalExpressions = [
    ...collectDomainConditions(expression).map((condition) => condition.expression),
    ...listSubexpressions(expression)
      .filter((node) => isCallTo(node, 'abs'))
      .map(({ argument }) => canonicalizeExpression(argument)),
  ];
  return listDistinctNodes(criticalExpressions).flatMap((node) =>
    solveEquation(node, ZERO, search),
  );
}

/**
 * Finds the `points` of an interval where an expression may be undefined, jump or have a corner.
 * `isExhaustive` means that algebra found them all, and `isTruncated` that some were left out.
 */
export function findBreakpoints(expression, variable, interval) {
  const search = createSearch(variable, interval);
  const stepCalls = listSubexpressions(expression).filter(isStepCall);
  const points = computeWithinLimit(MAX_WORK, () => [
    ...findZerosOfConditions(expression, search),
    ...stepCalls.flatMap((call) => findSteps(call, search)),
  ]);
  const isTruncated = !points || search.isTruncated || points.length > MAX_BREAKPOINT_COUNT;
  return {
    points: points?.slice(0, MAX_BREAKPOINT_COUNT) ?? [],
    isTruncated,
    isExhaustive: search.isExhaustive && !isTruncated,
  };
}
