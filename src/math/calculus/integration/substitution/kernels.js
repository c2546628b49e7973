import {
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import { createCall } from '../../../expression/functionCalls.js';
import {
  areEqual,
  getBase,
  getExponent,
  getTerms,
  hasNegativeCoefficient,
  isExponential,
  isIntegerNode,
} from '../../../expression/nodes.js';
import { splitConstantFactor } from '../../../expression/productParts.js';
import { replaceNodes } from '../../../expression/transform.js';

/** Writes b^(g + h) as value^k · b^h, where `kernel` is b^(g/k). */
function replaceExponential(node, kernel, value, rewriteNode) {
  const kernelRate = createProduct(kernel.exponent, createCall('ln', kernel.base));
  const getRatio = (term) =>
    createQuotient(createProduct(term, createCall('ln', node.base)), kernelRate);
  const wholeRatio = getRatio(node.exponent);
  if (isIntegerNode(wholeRatio)) return createPower(value, wholeRatio);
  if (node.exponent.type !== 'sum') return null;
  return createProduct(
    ...node.exponent.terms.map((term) => rewriteNode(createPower(node.base, term))),
  );
}

/** Writes b^(kn) as value^k, where `kernel` is b^n. */
function replacePower(node, kernel, value) {
  const exponent = getExponent(node);
  if (!areEqual(getBase(node), kernel.base) || !exponent.isConstant) return null;
  const ratio = createQuotient(exponent, kernel.exponent);
  return isIntegerNode(ratio) ? createPower(value, ratio) : null;
}

/** Replaces `kernel`, and each power of it, in `expression` by `value`. */
export function replaceKernel(expression, kernel, value) {
  const rewriteNode = (part) => replaceKernel(part, kernel, value);
  return replaceNodes(expression, (node) => {
    if (areEqual(node, kernel)) return value;
    if (kernel.type !== 'power') return null;
    if (!isExponential(kernel)) return replacePower(node, kernel, value);
    const isComparable = isExponential(node) && node.base.isConstant && kernel.base.isConstant;
    return isComparable ? replaceExponential(node, kernel, value, rewriteNode) : null;
  });
}

/**
 * Solves `newVariable` = `definition` for the one part of `definition` that is not constant:
 * u = 3x² + 1 gives `{ kernel: x², value: (u − 1)/3 }`. Returns null if there is no such part.
 */
export function solveForKernel(definition, newVariable) {
  const [variableTerm, ...otherTerms] = getTerms(definition);
  if (!otherTerms.every((term) => term.isConstant)) return null;
  const [coefficient, kernel] = splitConstantFactor(variableTerm);
  if (areEqual(kernel, definition)) return null;
  const difference = createDifference(newVariable, createSum(...otherTerms));
  const value = hasNegativeCoefficient(coefficient)
    ? createQuotient(createNegation(difference), createNegation(coefficient))
    : createQuotient(difference, coefficient);
  return { kernel, value };
}
