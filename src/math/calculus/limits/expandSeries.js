// Expands an expression along an `approach`, which is `{ point, side }`: x tends to `point` from
// the right if `side` is 1, and from the left if it is −1. In terms of u → ∞, that is
// x = point + side/u for a finite point, and x = ±u for an infinite one.
import { createQuotient, createSum } from '../../expression/constructors.js';
import { createCall } from '../../expression/functionCalls.js';
import { E, areEqual, createNumber, createSymbol } from '../../expression/nodes.js';
import { substituteExpression } from '../../expression/transform.js';
import { catchMathError } from '../../MathError.js';
import { differentiateExpression } from '../differentiation/findDerivative.js';
import { isAtStep, isStepCall } from '../points/piecewiseFunctions.js';
import { FUNCTION_IDENTITIES } from './functionIdentities.js';
import { UNIT_MONOMIAL, createPowerMonomial } from './monomials.js';
import {
  addSeries,
  composeSeries,
  createBoundSeries,
  createTermSeries,
  getSeriesSign,
  hasVanishingRemainder,
  multiplySeries,
  splitSeries,
} from './seriesArithmetic.js';
import { exponentiateSeries, raiseSeries, takeSeriesLogarithm } from './seriesPowers.js';

const ARGUMENT = createSymbol('y');

function hasFiniteLimit(series) {
  return hasVanishingRemainder(series) && splitSeries(series).unboundedTerms.length === 0;
}

/** Throws a MathError if function `name` has no Taylor series at `center`. */
function listTaylorCoefficients(name, center, termCount) {
  const coefficients = [createCall(name, center)];
  let scaledDerivative = createCall(name, ARGUMENT);
  for (let degree = 1; degree <= termCount; degree += 1) {
    scaledDerivative = createQuotient(differentiateExpression(scaledDerivative, ARGUMENT), degree);
    coefficients.push(substituteExpression(scaledDerivative, ARGUMENT, center));
  }
  return coefficients;
}

function expandStepCall(name, argument, termCount) {
  if (!hasFiniteLimit(argument)) {
    return addSeries(argument, createBoundSeries(UNIT_MONOMIAL), termCount);
  }
  const { constant, vanishingSeries } = splitSeries(argument);
  const side = isAtStep(name, constant) ? getSeriesSign(vanishingSeries) : 0;
  return createTermSeries(createCall(name, createSum(constant, createNumber(side, 2))));
}

function expandSmoothCall(name, argument, termCount) {
  if (hasFiniteLimit(argument)) {
    const { constant, vanishingSeries } = splitSeries(argument);
    const coefficients = catchMathError(() =>
      listTaylorCoefficients(name, constant, termCount),
    ).value;
    if (coefficients) return composeSeries(coefficients, vanishingSeries, termCount);
  }
  const isOnlyBounded =
    name === 'sin' || name === 'cos' || (name === 'atan' && argument.terms.length === 0);
  if (isOnlyBounded) return createBoundSeries(UNIT_MONOMIAL);
  const identity = FUNCTION_IDENTITIES[name](ARGUMENT, getSeriesSign(argument));
  return expandNode(identity, argument, termCount);
}

function expandCall(node, argument, termCount) {
  if (node.name === 'ln') return takeSeriesLogarithm(argument, termCount);
  if (isStepCall(node)) return expandStepCall(node.name, argument, termCount);
  if (node.name !== 'abs') return expandSmoothCall(node.name, argument, termCount);
  if (argument.terms.length === 0) return argument;
  return multiplySeries(
    createTermSeries(createNumber(getSeriesSign(argument))),
    argument,
    termCount,
  );
}

function expandPower({ base, exponent }, expandChild, termCount) {
  if (exponent.isConstant) return raiseSeries(expandChild(base), exponent, termCount);
  if (areEqual(base, E)) return exponentiateSeries(expandChild(exponent), termCount);
  const logarithm = takeSeriesLogarithm(expandChild(base), termCount);
  return exponentiateSeries(multiplySeries(expandChild(exponent), logarithm, termCount), termCount);
}

function expandNode(node, variableSeries, termCount) {
  if (node.isConstant) return createTermSeries(node);
  const expandChild = (child) => expandNode(child, variableSeries, termCount);
  switch (node.type) {
    case 'symbol':
      return variableSeries;
    case 'sum':
      return node.terms.map(expandChild).reduce((sum, term) => addSeries(sum, term, termCount));
    case 'product':
      return node.factors
        .map(expandChild)
        .reduce((product, factor) => multiplySeries(product, factor, termCount));
    case 'power':
      return expandPower(node, expandChild, termCount);
    default:
      return expandCall(node, expandChild(node.argument), termCount);
  }
}

function createVariableSeries({ point, side }) {
  if (!point.node) return createTermSeries(createNumber(-side), createPowerMonomial(1));
  const offset = { coefficient: createNumber(side), monomial: createPowerMonomial(-1) };
  return { terms: [...createTermSeries(point.node).terms, offset], remainder: null };
}

/**
 * Returns a series of at most `termCount` terms, at an exact or infinite point. Throws a MathError
 * with code 'limitExceeded' if that many terms do not determine it, and with another code if the
 * expression is undefined along the approach.
 */
export function expandSeries(expression, approach, termCount) {
  return expandNode(expression, createVariableSeries(approach), termCount);
}
