import { createProduct } from '../../../expression/constructors.js';
import { createCall } from '../../../expression/functionCalls.js';
import { areEqual } from '../../../expression/nodes.js';

const ANGLE_SIGNS = { tan: 1, cot: -1 };

/**
 * After u = tan x, maps arctan u to x. The two differ by a constant on each branch, and x is the
 * one without jumps.
 */
export function createAngleRestorer({ newVariable, definition }) {
  const sign = ANGLE_SIGNS[definition.name];
  const arctangent = createCall('atan', newVariable);
  return (node) =>
    sign && areEqual(node, arctangent) ? createProduct(sign, definition.argument) : null;
}
