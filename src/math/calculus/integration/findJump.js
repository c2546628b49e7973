import { compareConstants } from '../../expression/constantArithmetic.js';
import { collectDomainConditions } from '../../expression/transform.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { findLimit } from '../limits/findLimit.js';
import { findViolatedCondition } from '../points/domainChecks.js';
import { findBreakpoints } from '../points/findBreakpoints.js';
import { REAL_LINE } from '../points/points.js';
import { findLinearAngle, getPeriodInterval } from '../points/subexpressions.js';

const MAX_TESTED_POINT_COUNT = 4;
const MAX_WORK = 3000;

function hasUnequalLimits(expression, point) {
  const [left, right] = [-1, 1].map((side) => findLimit(expression, { point, side }).value);
  return Boolean(left && right) && compareConstants(left, right) !== 0;
}

/**
 * Returns an exact point near 0 at which the formula `antiderivative` jumps although the integrand
 * `typedExpression` is defined, or null if it finds none.
 */
export function findJump(antiderivative, { typedExpression, variable }) {
  return computeWithinLimit(MAX_WORK, () => {
    const conditions = collectDomainConditions(typedExpression);
    const angle = findLinearAngle(antiderivative, variable);
    const interval = angle ? getPeriodInterval(angle) : REAL_LINE;
    const { points } = findBreakpoints(antiderivative, variable, interval);
    return points
      .filter(({ node }) => node)
      .sort(
        (left, right) => Math.abs(left.value) - Math.abs(right.value) || right.value - left.value,
      )
      .slice(0, MAX_TESTED_POINT_COUNT)
      .find(
        (point) =>
          !findViolatedCondition(conditions, variable, point) &&
          hasUnequalLimits(antiderivative, point),
      );
  });
}
