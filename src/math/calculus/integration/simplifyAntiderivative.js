import { createPower, createSum } from '../../expression/constructors.js';
import { distributeProducts } from '../../expression/expandExpression.js';
import { createCall } from '../../expression/functionCalls.js';
import {
  areEqual,
  collectNodes,
  containsNode,
  getBase,
  getChildren,
  getFactors,
  getTerms,
  isCallTo,
  isExponential,
  isRoot,
} from '../../expression/nodes.js';
import { isDivisor } from '../../expression/productParts.js';
import { replaceNodes } from '../../expression/transform.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { combineFractions, expandAndCollect } from '../../simplification/combineFractions.js';
import { selectSimplest } from '../../simplification/measureComplexity.js';
import { dropConstantTerms, getRationalContent } from '../../simplification/monomials.js';
import { rationalizeDenominators } from '../../simplification/rationalizeDenominators.js';
import { simplifyExpression } from '../../simplification/simplifyExpression.js';
import { simplifyLogarithms } from './simplifyLogarithms.js';

const WORK_LIMIT = 4000;

const isSum = (node) => node.type === 'sum' && !node.isConstant;
const isRootOfCompound = (node) => isRoot(node) && !node.isConstant && node.base.type !== 'symbol';
const hasBracketedSum = (node) => getTerms(node).some((term) => containsNode(term, isSum));

function simplifyBase(base) {
  return selectSimplest(base, expandAndCollect(base), simplifyExpression(base));
}

/** A textbook prints arcsin((x + 2)/3) and arcsin(2x − 1). */
function simplifyArgument(argument) {
  const simplified = simplifyBase(argument);
  const hasFractionalTerm = getFactors(simplified).some(
    (factor) => isSum(factor) && getRationalContent(factor).d > 1n,
  );
  return hasFractionalTerm ? combineFractions(simplified) : simplified;
}

/** Back-substitution leaves operands such as (x + 1)² + 3 and 2(x + ½). */
function simplifyOperands(expression) {
  return replaceNodes(expression, (node) => {
    if (node.type !== 'call' && node.type !== 'power') return null;
    const [operand] = getChildren(node);
    if (!hasBracketedSum(operand)) return node;
    if (operand.type === 'call') return null;
    return node.type === 'call'
      ? createCall(node.name, simplifyArgument(simplifyOperands(operand)))
      : createPower(simplifyBase(simplifyOperands(operand)), node.exponent);
  });
}

/** Drops the bars around an expression that the domain of `integrand` keeps from being negative. */
function dropImpliedBars(antiderivative, integrand) {
  const restrictsOperand = (node) =>
    isCallTo(node, 'ln') || (isRoot(node) && node.exponent.value.d % 2n === 0n);
  const nonnegativeKeys = collectNodes(integrand, restrictsOperand).map(
    (node) => getChildren(node)[0].key,
  );
  if (nonnegativeKeys.length === 0) return antiderivative;
  return replaceNodes(antiderivative, (node) =>
    isCallTo(node, 'abs') && nonnegativeKeys.includes(node.argument.key) ? node.argument : null,
  );
}

/** Terms with equal keys are collected. A term's key lists the first kind of part that it has. */
function getGroupKey(term) {
  const factors = getFactors(term).filter((factor) => !factor.isConstant);
  const sharedFactors = factors.filter(
    (factor) => isExponential(factor) || isCallTo(getBase(factor), 'abs'),
  );
  const calls = factors.filter((factor) => getBase(factor).type === 'call');
  const radicands = collectNodes(term, isRootOfCompound).map(getBase);
  const denominators = factors.filter(isDivisor).map(getBase).filter(isSum);
  const parts = [sharedFactors, calls, radicands, denominators].find(({ length }) => length > 0);
  return parts?.map(({ key }) => key).join() ?? '';
}

function simplifyGroup(terms, key) {
  const sum = createSum(...terms);
  // A polynomial part can hide a constant term, as (x + 1)² − 2x does.
  if (key === '') return selectSimplest(sum, dropConstantTerms(expandAndCollect(sum)));
  const simplified = simplifyExpression(sum);
  const rationalized = createSum(...terms.map(rationalizeDenominators));
  if (areEqual(rationalized, sum)) return simplified;
  // Rationalizing can leave a constant inside the fraction, as in (√(x² + 2x) − x)/x.
  const separated = dropConstantTerms(distributeProducts(combineFractions(rationalized)));
  return selectSimplest(simplified, simplifyExpression(separated));
}

function collectGroups(antiderivative) {
  const termsByKey = new Map();
  for (const term of getTerms(antiderivative)) {
    const key = getGroupKey(term);
    termsByKey.set(key, [...(termsByKey.get(key) ?? []), term]);
  }
  return createSum(...[...termsByKey].map(([key, terms]) => simplifyGroup(terms, key)));
}

/** Returns a shorter antiderivative of `integrand`, which may differ by a constant. */
export function simplifyAntiderivative({ integrand, variable, antiderivative }) {
  const simplified = computeWithinLimit(WORK_LIMIT, () => {
    const distributed = distributeProducts(simplifyOperands(antiderivative));
    const shortened = dropImpliedBars(simplifyLogarithms(distributed, variable), integrand);
    return collectGroups(dropConstantTerms(shortened));
  });
  if (!simplified) return antiderivative;
  // A result that arrives factored can be shorter than its collected terms.
  return antiderivative.type === 'product'
    ? selectSimplest(simplified, antiderivative)
    : simplified;
}
