// A domain condition is `{ expression, relation }`, and `relation` is 'nonzero', 'positive' or
// 'nonnegative'.
import { getConstantSign } from './approximateConstant.js';
import { createDifference, createPower, createSum } from './constructors.js';
import { buildCallNode, isRationalNode } from './nodes.js';

const requireNonzero = (expression) => ({ expression, relation: 'nonzero' });
const requirePositive = (expression) => ({ expression, relation: 'positive' });
const requireNonnegative = (expression) => ({ expression, relation: 'nonnegative' });

/** Returns the conditions under which `name(argument)` is defined. */
export function getCallConditions(name, argument) {
  switch (name) {
    case 'ln':
    case 'log':
      return [requirePositive(argument)];
    case 'tan':
    case 'sec':
      return [requireNonzero(buildCallNode('cos', argument))];
    case 'cot':
    case 'csc':
      return [requireNonzero(buildCallNode('sin', argument))];
    case 'coth':
    case 'csch':
    case 'acsch':
      return [requireNonzero(argument)];
    case 'asin':
    case 'acos':
      return [createSum(1, argument), createDifference(1, argument)].map(requireNonnegative);
    case 'atanh':
      return [createSum(1, argument), createDifference(1, argument)].map(requirePositive);
    case 'asec':
    case 'acsc':
      return [requireNonnegative(createDifference(createPower(argument, 2), 1))];
    case 'acoth':
      return [requirePositive(createDifference(createPower(argument, 2), 1))];
    case 'acosh':
      return [requireNonnegative(createDifference(argument, 1))];
    case 'asech':
      return [requirePositive(argument), requireNonnegative(createDifference(1, argument))];
    default:
      return [];
  }
}

/** Returns the conditions under which `base^exponent` is defined on an interval. */
export function getPowerConditions(base, exponent) {
  if (!exponent.isConstant) return [requirePositive(base)];
  const isNegative = getConstantSign(exponent) < 0;
  const acceptsNegativeBase = isRationalNode(exponent) && exponent.value.d % 2n === 1n;
  if (acceptsNegativeBase) return isNegative ? [requireNonzero(base)] : [];
  return [isNegative ? requirePositive(base) : requireNonnegative(base)];
}

export function satisfiesRelation(sign, relation) {
  if (relation === 'nonzero') return sign !== 0;
  return relation === 'positive' ? sign > 0 : sign >= 0;
}
