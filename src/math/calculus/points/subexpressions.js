import { compileExpression } from '../../expression/compileExpression.js';
import { TRIGONOMETRIC_NAMES } from '../../expression/functionTable.js';
import { collectNodes } from '../../expression/nodes.js';
import { isLinear } from '../integration/integrandShapes.js';
import { createNumericInterval } from './points.js';

/** Returns the distinct subtrees that hold a variable. */
export function listSubexpressions(expression) {
  return collectNodes(expression, (node) => !node.isConstant);
}

export function isPeriodicCall(node) {
  return node.type === 'call' && TRIGONOMETRIC_NAMES.includes(node.name);
}

/** Returns one period to each side of 0, for the trigonometric functions of the linear `angle`. */
export function getPeriodInterval(angle) {
  const evaluateAngle = compileExpression(angle);
  const period = (2 * Math.PI) / Math.abs(evaluateAngle(1) - evaluateAngle(0));
  return createNumericInterval(-period, period);
}

/** Returns the first linear argument of a trigonometric function in `expression`, if any. */
export function findLinearAngle(expression, variable) {
  return collectNodes(expression, isPeriodicCall).find(({ argument }) =>
    isLinear(argument, variable),
  )?.argument;
}
