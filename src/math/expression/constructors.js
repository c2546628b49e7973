// Arithmetic on expressions. Each constructor takes canonical nodes, rationals or integers, and
// returns a canonical node: flattened, sorted, with like terms and like bases collected. A result
// equals its operands' expression wherever that is defined, and may be defined at more points:
// x/x collects to 1. A constant with no real value throws a MathError.
import { MathError } from '../MathError.js';
import { multiplyRadicals } from '../numbers/radicals.js';
import { assertRationalSize, raiseRational } from '../numbers/rational.js';
import { getConstantSign } from './approximateConstant.js';
import { getNegativeBaseSign } from './functionTable.js';
import { isKnownNonnegative } from './knownSign.js';
import {
  E,
  HALF,
  MINUS_ONE,
  ONE,
  ZERO,
  areEqual,
  buildCallNode,
  buildPowerNode,
  buildProductNode,
  buildSumNode,
  convertToNode,
  getBase,
  getExponent,
  getFactors,
  getTerms,
  hasNegativeCoefficient,
  isCallTo,
  isIntegerNode,
  isRadical,
  isRationalNode,
  splitCoefficient,
} from './nodes.js';
import { compareFactors, sortTerms } from './ordering.js';
import { recordWork } from './workLimit.js';

// Simplifying a radical factors its base.
const WORK_PER_RADICAL = 4;

/** `factors` are sorted and hold no rational. */
function attachCoefficient(coefficient, factors) {
  const coefficientNode = convertToNode(coefficient);
  if (factors.length === 0 || coefficient.n === 0n) return coefficientNode;
  if (!areEqual(coefficientNode, ONE)) return buildProductNode([coefficientNode, ...factors]);
  return factors.length === 1 ? factors[0] : buildProductNode(factors);
}

function isSingleSum(factors) {
  return factors.length === 1 && factors[0].type === 'sum';
}

function collectTerms(node, multiplier, groupsByKey) {
  for (const term of getTerms(node)) {
    const split = splitCoefficient(term);
    const coefficient = multiplier ? split.coefficient.mul(multiplier) : split.coefficient;
    if (isSingleSum(split.factors)) {
      collectTerms(split.factors[0], coefficient, groupsByKey);
      continue;
    }
    const key = split.factors.map((factor) => factor.key).join('*');
    const group = groupsByKey.get(key);
    const total = group ? group.coefficient.add(coefficient) : coefficient;
    assertRationalSize(total);
    const unchangedTerm = group || multiplier ? null : term;
    groupsByKey.set(key, { coefficient: total, factors: split.factors, unchangedTerm });
  }
}

export function createSum(...operands) {
  const groupsByKey = new Map();
  for (const operand of operands) collectTerms(convertToNode(operand), null, groupsByKey);

  const terms = [];
  for (const { coefficient, factors, unchangedTerm } of groupsByKey.values()) {
    if (coefficient.n !== 0n) terms.push(unchangedTerm ?? attachCoefficient(coefficient, factors));
  }
  if (terms.length <= 1) return terms[0] ?? ZERO;
  return buildSumNode(sortTerms(terms));
}

/** Multiplies a rational, radical nodes that need simplifying, and factors with distinct bases. */
function assembleRadicalProduct(coefficient, radicals, factors) {
  recordWork(WORK_PER_RADICAL * radicals.length);
  const simplified = multiplyRadicals(
    radicals.map(({ base, exponent }) => ({ base: base.value, exponent: exponent.value })),
  );
  const radicalNodes = simplified.radicals.map(({ base, exponent }) =>
    buildPowerNode(convertToNode(base), convertToNode(exponent)),
  );
  return assembleProduct(coefficient.mul(simplified.coefficient), [...radicalNodes, ...factors]);
}

function assembleProduct(coefficient, factors) {
  const product = attachCoefficient(coefficient, factors.sort(compareFactors));
  // createSum distributes the sign of a negated sum.
  return isSingleSum(factors) && coefficient.equals(-1) ? createSum(product) : product;
}

function multiplyLikeBases(powers) {
  if (powers.length === 1) return powers[0];
  return createPower(getBase(powers[0]), createSum(...powers.map(getExponent)));
}

export function createProduct(...operands) {
  let coefficient = ONE.value;
  const radicals = [];
  const powersByBase = new Map();
  for (const operand of operands) {
    for (const factor of getFactors(convertToNode(operand))) {
      if (isRationalNode(factor)) {
        coefficient = coefficient === ONE.value ? factor.value : coefficient.mul(factor.value);
        assertRationalSize(coefficient);
      } else if (isRadical(factor)) {
        radicals.push(factor);
      } else {
        const { key } = getBase(factor);
        if (powersByBase.has(key)) powersByBase.get(key).push(factor);
        else powersByBase.set(key, [factor]);
      }
    }
  }

  const groups = [...powersByBase.values()];
  const factors = groups.map(multiplyLikeBases);
  // A combined power can be a rational or a product, so it is collected again.
  if (groups.some((powers) => powers.length > 1)) {
    return createProduct(coefficient, ...radicals, ...factors);
  }
  return radicals.length > 1
    ? assembleRadicalProduct(coefficient, radicals, factors)
    : assembleProduct(coefficient, [...radicals, ...factors]);
}

export function createAbsoluteValue(node) {
  if (isKnownNonnegative(node)) return node;
  if (node.isConstant) return createNegation(node);
  if (hasNegativeCoefficient(getTerms(node)[0])) return createAbsoluteValue(createNegation(node));
  const { nonnegativeFactors, remainder } = splitNonnegativeFactors(node);
  const isReciprocal = areEqual(getExponent(remainder), MINUS_ONE);
  const magnitude = isReciprocal
    ? createPower(createAbsoluteValue(remainder.base), MINUS_ONE)
    : buildCallNode('abs', remainder);
  return createProduct(...nonnegativeFactors, magnitude);
}

function splitNonnegativeFactors(node) {
  const nonnegativeFactors = getFactors(node).filter(isKnownNonnegative);
  const otherFactors = getFactors(node).filter((factor) => !nonnegativeFactors.includes(factor));
  return { nonnegativeFactors, remainder: createProduct(...otherFactors) };
}

function hasEvenNumerator(exponent) {
  return isRationalNode(exponent) && exponent.value.n % 2n === 0n;
}

function raiseZero(exponent) {
  if (getConstantSign(exponent) > 0) return ZERO;
  throw new MathError('divisionByZero', `0 raised to exponent ${exponent.key}`);
}

function raiseNegativeConstant(base, exponent) {
  const sign = isRationalNode(exponent) ? getNegativeBaseSign(exponent.value) : NaN;
  if (Number.isNaN(sign)) {
    throw new MathError('outsideDomain', `Base ${base.key} raised to exponent ${exponent.key}`);
  }
  return createProduct(sign, createPower(createNegation(base), exponent));
}

function raisePower(power, exponent) {
  const keepsBase = isIntegerNode(exponent) || isKnownNonnegative(power.base);
  if (!keepsBase && !(isRationalNode(power.exponent) && isRationalNode(exponent))) {
    return buildPowerNode(power, exponent);
  }
  const needsAbsoluteValue = !keepsBase && hasEvenNumerator(power.exponent);
  const base = needsAbsoluteValue ? createAbsoluteValue(power.base) : power.base;
  return createPower(base, createProduct(power.exponent, exponent));
}

function raiseProduct(product, exponent) {
  const raiseFactor = (factor) => createPower(factor, exponent);
  if (isIntegerNode(exponent)) return createProduct(...product.factors.map(raiseFactor));
  if (!exponent.isConstant) return buildPowerNode(product, exponent);
  const { nonnegativeFactors, remainder } = splitNonnegativeFactors(product);
  if (nonnegativeFactors.length === 0) return buildPowerNode(product, exponent);
  return createProduct(...nonnegativeFactors.map(raiseFactor), raiseFactor(remainder));
}

/** Applies e^(c · ln u) = u^c for a rational c. */
function raiseE(exponent) {
  const { coefficient, factors } = splitCoefficient(exponent);
  return factors.length === 1 && isCallTo(factors[0], 'ln')
    ? createPower(factors[0].argument, coefficient)
    : buildPowerNode(E, exponent);
}

export function createPower(baseOperand, exponentOperand) {
  const base = convertToNode(baseOperand);
  const exponent = convertToNode(exponentOperand);
  if (areEqual(exponent, ONE)) return base;
  if (areEqual(exponent, ZERO) || areEqual(base, ONE)) return ONE;
  if (isRationalNode(base) && isIntegerNode(exponent)) {
    return convertToNode(raiseRational(base.value, exponent.value.s * exponent.value.n));
  }
  if (base.isConstant && exponent.isConstant) {
    const baseSign = getConstantSign(base);
    if (baseSign === 0) return raiseZero(exponent);
    // The negation of cos 2 still holds cos 2, so an integer power of it keeps its base.
    const needsPositiveBase = base.type === 'sum' || !isIntegerNode(exponent);
    if (baseSign < 0 && needsPositiveBase) return raiseNegativeConstant(base, exponent);
  }
  if (isRationalNode(base) && isRationalNode(exponent)) {
    return assembleRadicalProduct(ONE.value, [buildPowerNode(base, exponent)], []);
  }
  if (base.type === 'power') return raisePower(base, exponent);
  if (base.type === 'product') return raiseProduct(base, exponent);
  if (areEqual(base, E)) return raiseE(exponent);
  if (isCallTo(base, 'abs') && hasEvenNumerator(exponent)) {
    return createPower(base.argument, exponent);
  }
  return buildPowerNode(base, exponent);
}

export function createNegation(operand) {
  return createProduct(MINUS_ONE, operand);
}

export function createDifference(minuend, subtrahend) {
  return createSum(minuend, createNegation(subtrahend));
}

export function createQuotient(dividend, divisor) {
  return createProduct(dividend, createPower(divisor, MINUS_ONE));
}

export function createSquareRoot(radicand) {
  return createPower(radicand, HALF);
}
