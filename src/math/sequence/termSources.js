// A term source gives the term at each offset below `termCount` in three forms, from cheap to
// costly: `getRatio` (null if it has none), `getEstimate` and `getNode`. `maxNodeCount` is how many
// calls of `getNode` one pass over the terms may make.
import { simplifyConstant } from '../expression/constantArithmetic.js';
import { convertToNode, getChildren } from '../expression/nodes.js';
import { substituteExpression } from '../expression/transform.js';
import { compileEstimate } from './compileEstimate.js';
import { compileRatio } from './compileRatio.js';
import { reduceRatio } from './ratios.js';
import { estimateRatio } from './scaledEstimates.js';

// Both budgets count operations: the size of the formula times the number of terms.
const MAX_SYMBOLIC_OPERATION_COUNT = 1400;
const MAX_NUMERIC_OPERATION_COUNT = 300_000;
const MAX_SYMBOLIC_LIST_LENGTH = 500;

function getTreeSize(node) {
  return getChildren(node).reduce((size, child) => size + getTreeSize(child), 1);
}

/** Returns how many terms of `formula` can be summed without a noticeable delay. */
export function getMaxTermCount(formula) {
  return Math.floor(MAX_NUMERIC_OPERATION_COUNT / getTreeSize(formula));
}

/** `formula` is an expression as typed, so that k/k is undefined at 0. */
export function createFormulaSource({ formula, variable, firstIndex, termCount }) {
  const evaluateRatio = compileRatio(formula);
  const evaluateEstimate = compileEstimate(formula);
  return {
    termCount,
    maxNodeCount: Math.ceil(MAX_SYMBOLIC_OPERATION_COUNT / getTreeSize(formula)),
    getRatio: (offset) => evaluateRatio(firstIndex + offset),
    getEstimate: (offset) => evaluateEstimate(firstIndex + offset),
    getNode: (offset) =>
      simplifyConstant(substituteExpression(formula, variable, firstIndex + offset)),
  };
}

/** Each of `terms` is a ratio or a constant node. */
export function createListSource(terms) {
  const isRatio = (offset) => terms[offset].numerator !== undefined;
  const distinctNodes = [...new Set(terms.filter((_, offset) => !isRatio(offset)))];
  const estimatesByNode = new Map(distinctNodes.map((node) => [node, compileEstimate(node)()]));
  return {
    termCount: terms.length,
    maxNodeCount: MAX_SYMBOLIC_LIST_LENGTH,
    getRatio: (offset) => (isRatio(offset) ? terms[offset] : null),
    getEstimate: (offset) =>
      isRatio(offset) ? estimateRatio(terms[offset]) : estimatesByNode.get(terms[offset]),
    getNode: (offset) =>
      isRatio(offset) ? convertToNode(reduceRatio(terms[offset])) : terms[offset],
  };
}
