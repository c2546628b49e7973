import { pairs } from 'd3-array';

import { findLimit } from '../calculus/limits/findLimit.js';
import { isStepCall } from '../calculus/points/piecewiseFunctions.js';
import { createNumericPoint } from '../calculus/points/points.js';
import { compileExpression } from '../expression/compileExpression.js';
import { satisfiesRelation } from '../expression/domainConditions.js';
import { estimateConstant } from '../expression/estimateConstant.js';
import { containsNode } from '../expression/nodes.js';
import { canonicalizeExpression, collectDomainConditions } from '../expression/transform.js';
import { catchMathError } from '../MathError.js';
import { evaluateExactly } from './analysis.js';

// Distances, as fractions of the magnitude of x.
const PROBE_DISTANCE = 1e-6;
const GROWTH_DISTANCES = [1e-3, 1e-4, 1e-5, 1e-6, 1e-7];
/** A value below this fraction of the values at PROBE_DISTANCE is the rounding residue of 0. */
const RESIDUE_RATIO = 1e-3;
/** ln x falls by the same amount over each of GROWTH_DISTANCES; a bounded function by less. */
const MIN_GROWTH_RATIO = 0.9;
const MIN_RELATIVE_CHANGE = 1e-4;

/** True if `values`, taken ever closer to a point, grow without bound. */
function isDiverging(values) {
  const increments = pairs(values.map(Math.abs), (previous, next) => next - previous);
  return (
    increments[0] > MIN_RELATIVE_CHANGE * Math.abs(values[0]) &&
    pairs(increments).every(([previous, next]) => next >= MIN_GROWTH_RATIO * previous)
  );
}

/**
 * Reads an expression as typed at and beside single points. Both x and y are `{ value, node }`
 * points, whose `node` is the exact constant, or null.
 */
export class ExpressionProbe {
  constructor(expression) {
    this.expression = expression;
    this.canonicalExpression = canonicalizeExpression(expression);
    this.evaluate = compileExpression(expression);
    this.hasSteps = containsNode(expression, isStepCall);
    this.conditions = collectDomainConditions(expression).map((condition) => ({
      evaluate: compileExpression(condition.expression),
      relation: condition.relation,
    }));
  }

  /** Unlike `evaluate`, this knows that the double nearest to π/2 stands for a pole of tan x. */
  isDefinedAt(x) {
    const distance = PROBE_DISTANCE * Math.abs(x);
    return this.conditions.every(({ evaluate, relation }) => {
      const value = evaluate(x);
      const isResidue = [x - distance, x + distance].some(
        (nearbyX) => Math.abs(value) < RESIDUE_RATIO * Math.abs(evaluate(nearbyX)),
      );
      return satisfiesRelation(isResidue ? 0 : Math.sign(value), relation);
    });
  }

  /** Returns the constant that substituting the node `x` gives, or null. */
  getExactValue(x) {
    return catchMathError(() => evaluateExactly(this.expression, x)).value ?? null;
  }

  /** Returns the function's value at `point`, or null where it is undefined. */
  getValue(point) {
    if (!this.isDefinedAt(point.value)) return null;
    const node = point.node && this.getExactValue(point.node);
    // Rounding can put the end of the domain just outside it.
    const nearbyValues = [0, -1, 1].map((side) =>
      this.evaluate(point.value * (1 + side * 4 * Number.EPSILON)),
    );
    const candidates = node ? [estimateConstant(node).value, ...nearbyValues] : nearbyValues;
    const value = candidates.find((candidate) => !Number.isNaN(candidate));
    return value === undefined ? null : { value, node };
  }

  /**
   * Returns the limit at `point` from the right (`side` 1) or the left (−1), looking no further than
   * `maxDistance`. Where the function is continuous, that is `y`, its value at the point, itself.
   */
  getLimit({ point, side }, y, maxDistance) {
    const scale = Math.min(maxDistance, Math.max(1, Math.abs(point.value)));
    const evaluateNearby = (distance) => this.evaluate(point.value + side * distance * scale);
    const nearbyValue = evaluateNearby(PROBE_DISTANCE);
    const isNearLimit = (value) =>
      Math.abs(nearbyValue - value) <= MIN_RELATIVE_CHANGE * Math.max(1, Math.abs(value));
    if (y && (!this.hasSteps || isNearLimit(y.value))) return y;
    if (Math.abs(nearbyValue) === Infinity || isDiverging(GROWTH_DISTANCES.map(evaluateNearby))) {
      return createNumericPoint(Math.sign(nearbyValue) * Infinity);
    }

    const limit = point.node && findLimit(this.expression, { point, side });
    if (limit?.kind === 'finite')
      return { value: estimateConstant(limit.value).value, node: limit.value };
    return createNumericPoint(limit?.kind === 'infinite' ? limit.sign * Infinity : nearbyValue);
  }
}
