import { createPower, createProduct, createSum } from '../expression/constructors.js';
import { expandExpression } from '../expression/expandExpression.js';
import {
  areEqual,
  getBase,
  getExponent,
  getFactors,
  isIntegerNode,
  isRationalNode,
  isRoot,
} from '../expression/nodes.js';
import { isDivisor, splitFraction } from '../expression/productParts.js';
import { computeWithinLimit } from '../expression/workLimit.js';
import { divideSums } from './divideSums.js';
import { findCommonFactor } from './findCommonFactor.js';
import { selectSimplest } from './measureComplexity.js';
import { divideTerms, multiplyTerms } from './monomials.js';
import { applyPythagoreanIdentities } from './trigonometricIdentities.js';

const EXPANSION_WORK_LIMIT = 1200;

const isPowerOfSum = (factor) =>
  !factor.isConstant && getBase(factor).type === 'sum' && isRationalNode(getExponent(factor));

/** Multiplies out and collects `node`, or returns it unchanged if the result would be long. */
export function expandAndCollect(node) {
  const expanded = computeWithinLimit(EXPANSION_WORK_LIMIT, () => expandExpression(node));
  return expanded ? applyPythagoreanIdentities(expanded) : node;
}

function factorSum(node) {
  if (node.type !== 'sum') return node;
  const commonFactor = findCommonFactor(node);
  const cofactor = divideTerms(node, commonFactor);
  const expanded = expandAndCollect(cofactor);
  // Collecting terms can reveal another common factor, and so can a sum that loses its brackets.
  const hasChanged = !areEqual(expanded, cofactor) || getFactors(commonFactor).some(isPowerOfSum);
  return createProduct(commonFactor, hasChanged ? factorSum(expanded) : expanded);
}

/** A radicand keeps its common factors, because √(x² + 2x) reads better than √(x(x + 2)). */
function combineRadicand(radicand) {
  if (radicand.type !== 'sum') return selectSimplest(radicand, combineFractions(radicand));
  const { denominator } = splitFraction(findCommonFactor(radicand));
  const numerator = multiplyTerms(radicand, denominator);
  return createProduct(
    selectSimplest(numerator, expandAndCollect(numerator)),
    createPower(denominator, -1),
  );
}

/** True if dividing the base of `multiple` by the base of `factor` can shorten a product. */
function canCancel(multiple, factor) {
  if (multiple === factor || !isIntegerNode(getExponent(multiple))) return false;
  const hasEqualTermCount = getBase(multiple).terms.length === getBase(factor).terms.length;
  return isDivisor(multiple) !== isDivisor(factor) || hasEqualTermCount;
}

function cancelSums(node) {
  const powers = getFactors(node).filter(isPowerOfSum);
  for (const multiple of powers) {
    for (const factor of powers.filter((power) => canCancel(multiple, power))) {
      const quotient = divideSums(getBase(multiple), getBase(factor));
      if (!quotient) continue;
      const parts = [quotient, getBase(factor)].map((part) =>
        createPower(part, getExponent(multiple)),
      );
      const otherFactors = node.factors.filter((other) => other !== multiple);
      return cancelSums(createProduct(...parts, ...otherFactors));
    }
  }
  return node;
}

function combineFactor(factor) {
  const base = getBase(factor);
  const exponent = getExponent(factor);
  const isCompound = base.type === 'sum' || base.type === 'product';
  if (!isCompound || !isRationalNode(exponent)) return factor;
  const combined = isRoot(factor) ? combineRadicand(base) : combineFractions(base);
  return areEqual(combined, base) ? factor : createPower(combined, exponent);
}

function combineTerm(term) {
  const factors = getFactors(term);
  const combined = factors.map(combineFactor);
  const isUnchanged = combined.every((factor, index) => factor === factors[index]);
  return cancelSums(isUnchanged ? term : createProduct(...combined));
}

/**
 * Writes `node` as one fraction, with common factors pulled out and cancelled. Function arguments
 * and exponents are unchanged.
 */
export function combineFractions(node) {
  if (node.type !== 'sum') return combineTerm(node);
  const terms = node.terms.map(combineTerm);
  const isUnchanged = terms.every((term, index) => term === node.terms[index]);
  return cancelSums(factorSum(isUnchanged ? node : createSum(...terms)));
}
