// The absolute value and the step functions: floor, ceil and round.
import { compileExpression } from '../../expression/compileExpression.js';
import { createProduct, createSum } from '../../expression/constructors.js';
import { createCall } from '../../expression/functionCalls.js';
import { HALF, ZERO, convertToNode, isCallTo, isIntegerNode } from '../../expression/nodes.js';
import { mapChildren } from '../../expression/transform.js';
import { convertToRational } from '../../numbers/rational.js';

/** Each function steps where its argument is an integer plus this offset. */
export const STEP_OFFSETS = { floor: ZERO, ceil: ZERO, round: HALF };

export function isStepCall(node) {
  return node.type === 'call' && node.name in STEP_OFFSETS;
}

export function isAtStep(name, constant) {
  return isIntegerNode(createSum(constant, STEP_OFFSETS[name]));
}

/**
 * Returns the formula that `node` follows around the double `x`: each |u| becomes u or −u, and each
 * step function becomes its value. ln|u| is kept, because it has no corner.
 */
export function selectBranch(node, x) {
  if (node.isConstant) return node;
  if (isStepCall(node)) return convertToNode(convertToRational(compileExpression(node)(x)));
  if (isCallTo(node, 'abs')) {
    const sign = compileExpression(node.argument)(x) < 0 ? -1 : 1;
    return createProduct(sign, selectBranch(node.argument, x));
  }
  if (isCallTo(node, 'ln') && isCallTo(node.argument, 'abs')) {
    return createCall('ln', createCall('abs', selectBranch(node.argument.argument, x)));
  }
  return mapChildren(node, (child) => selectBranch(child, x));
}
