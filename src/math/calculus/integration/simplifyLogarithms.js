// Shortens the logarithmic terms of an antiderivative. The result may differ by a constant.
import {
  createNegation,
  createProduct,
  createQuotient,
  createSum,
} from '../../expression/constructors.js';
import { createCall } from '../../expression/functionCalls.js';
import {
  ZERO,
  areEqual,
  getBase,
  getExponent,
  getFactors,
  getTerms,
  hasNegativeCoefficient,
  isCallTo,
} from '../../expression/nodes.js';
import { isSumWithFraction, splitConstantFactor } from '../../expression/productParts.js';
import { combineFractions } from '../../simplification/combineFractions.js';
import { selectSimplest } from '../../simplification/measureComplexity.js';
import { applyQuotientIdentities } from '../../simplification/trigonometricIdentities.js';
import { createMagnitude } from './createMagnitude.js';

/** Returns `{ constant, argument }` for a term `constant` · ln|`argument`|, or null. */
function splitLogarithmicTerm(term) {
  const [call, ...otherFactors] = getFactors(term).filter((factor) => !factor.isConstant);
  if (!call || otherFactors.length > 0 || !isCallTo(call, 'ln')) return null;
  const [constant] = splitConstantFactor(term);
  const [, operand] = splitConstantFactor(call.argument);
  const hasMagnitude = isCallTo(operand, 'abs');
  const argument = hasMagnitude ? operand.argument : call.argument;
  return { term, constant, argument, hasMagnitude };
}

function createLogarithmicTerm({ constant, argument, hasMagnitude }, variable) {
  const [, given] = splitConstantFactor(argument);
  const [, factored] = splitConstantFactor(combineFractions(given));
  const simplest = isSumWithFraction(given)
    ? factored
    : selectSimplest(given, factored, applyQuotientIdentities(factored));
  if (simplest.isConstant) return ZERO;
  const base = getBase(simplest);
  const isPositive = !hasMagnitude && areEqual(base, argument);
  const logarithm = createCall('ln', isPositive ? base : createMagnitude(base, variable));
  return createProduct(constant, getExponent(simplest), logarithm);
}

/** Joins each pair c ln|a| − c ln|b| into c ln|a/b|. */
function joinDifferences([first, ...others]) {
  if (!first) return [];
  const negated = createNegation(first.constant);
  const opposite = others.find(({ constant }) => areEqual(constant, negated));
  if (!opposite) return [first, ...joinDifferences(others)];
  const [added, subtracted] = hasNegativeCoefficient(first.constant)
    ? [opposite, first]
    : [first, opposite];
  return [
    {
      constant: added.constant,
      argument: createQuotient(added.argument, subtracted.argument),
      hasMagnitude: added.hasMagnitude || subtracted.hasMagnitude,
    },
    ...joinDifferences(others.filter((other) => other !== opposite)),
  ];
}

/** Drops constant factors and needless bars in each logarithm, and joins differences of two. */
export function simplifyLogarithms(antiderivative, variable) {
  const terms = getTerms(antiderivative);
  const logarithms = terms.map(splitLogarithmicTerm).filter(Boolean);
  if (logarithms.length === 0) return antiderivative;
  return createSum(
    ...terms.filter((term) => !logarithms.some((entry) => entry.term === term)),
    ...joinDifferences(logarithms).map((logarithm) => createLogarithmicTerm(logarithm, variable)),
  );
}
