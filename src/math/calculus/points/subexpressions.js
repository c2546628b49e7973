import { collectNodes } from '../../expression/nodes.js';
import { TRIGONOMETRIC_NAMES } from '../../expression/trigonometricValues.js';

/** Returns the distinct subtrees that hold a variable. */
export function listSubexpressions(expression) {
  return collectNodes(expression, (node) => !node.isConstant);
}

export function isPeriodicCall(node) {
  return node.type === 'call' && TRIGONOMETRIC_NAMES.includes(node.name);
}
