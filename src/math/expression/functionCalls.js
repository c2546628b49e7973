import { MathError } from '../MathError.js';
import { factorRational } from '../numbers/radicals.js';
import { createRational } from '../numbers/rational.js';
import { roundMagnitude } from '../numbers/rounding.js';
import { approximateConstant, getConstantSign } from './approximateConstant.js';
import {
  createAbsoluteValue,
  createDifference,
  createNegation,
  createProduct,
} from './constructors.js';
import { getCallConditions, satisfiesRelation } from './domainConditions.js';
import { FUNCTIONS, TRIGONOMETRIC_NAMES } from './functionTable.js';
import {
  E,
  ONE,
  ZERO,
  areEqual,
  buildCallNode,
  convertToNode,
  createNumber,
  getTerms,
  hasNegativeCoefficient,
  isCallTo,
  isRationalNode,
} from './nodes.js';
import { findTrigonometricAngle, findTrigonometricValue } from './trigonometricValues.js';

const LOGARITHM_BASES = { ln: E, log: createNumber(10) };
const ROUNDING_NAMES = ['floor', 'ceil', 'round'];
const MAX_ROUNDED_IRRATIONAL = 1e9;

function assertInDomain(name, argument) {
  for (const { expression, relation } of getCallConditions(name, argument)) {
    if (!satisfiesRelation(getConstantSign(expression), relation)) {
      const code = relation === 'nonzero' ? 'divisionByZero' : 'outsideDomain';
      throw new MathError(code, `${name} is undefined at ${argument.key}`);
    }
  }
}

/** Writes a positive rational other than 1 as root^exponent with the smallest root above 1. */
function splitRationalPower(rational) {
  const factors = factorRational(rational);
  const divisor = factors.reduce((gcd, { multiplicity }) => gcd.gcd(multiplicity), ZERO.value);
  const exponent = Number(divisor.n) * (rational.lt(1) ? -1 : 1);
  const root = factors.reduce(
    (product, { factor, multiplicity }) =>
      product.mul(createRational(factor).pow(multiplicity / exponent)),
    ONE.value,
  );
  return { root, exponent };
}

function simplifyLogarithm(name, argument) {
  if (areEqual(argument, ONE)) return ZERO;
  if (areEqual(argument, LOGARITHM_BASES[name])) return ONE;
  if (isRationalNode(argument)) {
    const { root, exponent } = splitRationalPower(argument.value);
    return exponent === 1 ? null : createProduct(exponent, createCall(name, root));
  }
  const hasPositiveConstantBase =
    argument.type === 'power' && argument.base.isConstant && getConstantSign(argument.base) > 0;
  if (!hasPositiveConstantBase) return null;
  return createProduct(argument.exponent, createCall(name, argument.base));
}

function roundConstant(name, argument) {
  const value = approximateConstant(argument);
  if (!isRationalNode(argument) && value.abs().gt(MAX_ROUNDED_IRRATIONAL)) return null;
  const nearestInteger = value.s * roundMagnitude(value, 0).significand;
  const side = getConstantSign(createDifference(argument, nearestInteger));
  if (name === 'floor' && side < 0) return createNumber(nearestInteger - 1n);
  if (name === 'ceil' && side > 0) return createNumber(nearestInteger + 1n);
  return createNumber(nearestInteger);
}

function findExactValue(name, argument) {
  const tableValue = TRIGONOMETRIC_NAMES.includes(name) && findTrigonometricValue(name, argument);
  if (tableValue) return tableValue;
  assertInDomain(name, argument);

  if (ROUNDING_NAMES.includes(name)) return roundConstant(name, argument);
  const invertedName = TRIGONOMETRIC_NAMES.find((candidate) => name === `a${candidate}`);
  if (invertedName) return findTrigonometricAngle(invertedName, argument);
  // The hyperbolic functions and their inverses have integer values only at 0 and 1.
  if (!areEqual(argument, ZERO) && !areEqual(argument, ONE)) return null;
  const value = FUNCTIONS[name].evaluate(Number(argument.value));
  return Number.isInteger(value) ? createNumber(value) : null;
}

function applyIdentities(name, argument) {
  if (name in LOGARITHM_BASES) return simplifyLogarithm(name, argument);
  if (isCallTo(argument, `a${name}`)) return argument.argument;

  const { parity } = FUNCTIONS[name];
  if (parity === 'even' && isCallTo(argument, 'abs')) return createCall(name, argument.argument);
  if (!parity || !getTerms(argument).every(hasNegativeCoefficient)) return null;
  const reflectedCall = createCall(name, createNegation(argument));
  return parity === 'even' ? reflectedCall : createNegation(reflectedCall);
}

/**
 * Returns the canonical node for `name(operand)`, where `name` is a key of FUNCTIONS. Throws a
 * MathError for a constant operand outside the function's domain.
 */
export function createCall(name, operand) {
  const argument = convertToNode(operand);
  if (name === 'abs') return createAbsoluteValue(argument);
  const exactValue = argument.isConstant ? findExactValue(name, argument) : null;
  return exactValue ?? applyIdentities(name, argument) ?? buildCallNode(name, argument);
}
