// The tail of an integral is its part next to a singular or infinite end, where doubles overflow or
// cancel. It is integrated in the variable u of expandSeries, which tends to ∞ at that end.
import { range } from 'd3-array';

import { compileExpression } from '../../expression/compileExpression.js';
import { ONE } from '../../expression/nodes.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { expandSeries } from '../limits/expandSeries.js';
import { listOscillatingCalls } from '../limits/findLimit.js';
import { compileTerms, createPowerMonomial, multiplyTerms } from '../limits/monomials.js';
import { addEstimates, integrateAdaptively } from './integrateAdaptively.js';
import { integrateOscillation } from './integrateOscillation.js';

const TERM_COUNTS = [3, 8];
const MAX_WORK = 1500;
const MATCH_TOLERANCE = 1e-11;
// The series must match the function at this many successive values of ln u, one apart.
const MATCH_COUNT = 2;
const MAX_SCAN_LENGTH = 200;
const SERIES_EVALUATION_COUNT = 1000;
// ln u runs up to about exp(exp(MAX_POSITION)), which is 10⁹⁶.
const MAX_POSITION = 5.4;

function convertToX({ point, side }, u) {
  return point.node ? point.value + side / u : -side * u;
}

/** Returns the first ln u from which the series matches the function, or null. */
function findMatchStart(evaluateFunction, evaluateSeries, firstLogU) {
  let scale = 0;
  let matchCount = 0;
  for (let logU = firstLogU; logU < firstLogU + MAX_SCAN_LENGTH; logU += 1) {
    const value = evaluateFunction(logU);
    if (Number.isFinite(value)) scale = Math.max(scale, Math.abs(value));
    const isMatch = Math.abs(value - evaluateSeries(logU)) < MATCH_TOLERANCE * scale;
    matchCount = isMatch ? matchCount + 1 : 0;
    if (matchCount === MATCH_COUNT) return logU;
  }
  return null;
}

function integrateSeries(evaluateSeries, firstLogU) {
  function evaluate(position) {
    const exponent = Math.expm1(position);
    // Far along, two overflowed powers in an exponent give NaN where the term has vanished.
    return (evaluateSeries(firstLogU + Math.expm1(exponent)) || 0) * Math.exp(exponent + position);
  }
  const estimate = integrateAdaptively([{ evaluate, from: 0, to: MAX_POSITION }], {
    evaluationCount: SERIES_EVALUATION_COUNT,
  });
  return { ...estimate, error: estimate.error + Math.abs(evaluate(MAX_POSITION)) };
}

function integrateSeriesTail(integrand, approach, firstU, termCount) {
  const { terms } = expandSeries(integrand, approach, termCount);
  // |dx / d(ln u)| is 1/u at a finite point, and u at an infinite one.
  const jacobianPower = approach.point.node ? -1 : 1;
  const jacobian = { coefficient: ONE, monomial: createPowerMonomial(jacobianPower) };
  const evaluateSeries = compileTerms(terms.map((term) => multiplyTerms(term, jacobian)));
  const evaluate = compileExpression(integrand);
  const evaluateFunction = (logU) =>
    evaluate(convertToX(approach, Math.exp(logU))) * Math.exp(jacobianPower * logU);

  const logU = findMatchStart(evaluateFunction, evaluateSeries, Math.log(firstU));
  if (logU === null) return null;
  return {
    cutoff: convertToX(approach, Math.exp(logU)),
    estimate: integrateSeries(evaluateSeries, logU),
  };
}

function integrateUnderflowedTail(integrand, approach, firstU) {
  const evaluate = compileExpression(integrand);
  const cutoff = convertToX(approach, firstU);
  // Far along, a product of an overflow and an underflow is NaN, which is also falsy.
  const hasValueAt = (step) => Boolean(evaluate(convertToX(approach, firstU * Math.exp(step))));
  const hasUnderflowed = evaluate(cutoff) === 0 && !range(MAX_SCAN_LENGTH).some(hasValueAt);
  return hasUnderflowed ? { cutoff, estimate: addEstimates([]) } : null;
}

function integrateOscillatingTail(integrand, approach, firstU, budget) {
  const compileInU = (node) => {
    const evaluate = compileExpression(node);
    return (u) => evaluate(convertToX(approach, u));
  };
  const phases = listOscillatingCalls(integrand, approach).map((call) => compileInU(call.argument));
  if (phases.length === 0) return null;
  const evaluateInU = compileInU(integrand);
  const evaluate = approach.point.node ? (u) => evaluateInU(u) / (u * u) : evaluateInU;
  const estimate = integrateOscillation(evaluate, phases, firstU, budget);
  return estimate && { cutoff: convertToX(approach, firstU), estimate };
}

/**
 * Integrates a convergent tail that starts at or past `firstU`. Returns its `estimate`, and the x
 * value `cutoff` at which it starts, or null if no method applies.
 */
export function integrateTail(integrand, approach, firstU, budget) {
  let tail =
    integrateUnderflowedTail(integrand, approach, firstU) ??
    integrateOscillatingTail(integrand, approach, firstU, budget);
  for (const termCount of TERM_COUNTS) {
    tail ??= computeWithinLimit(MAX_WORK, () =>
      integrateSeriesTail(integrand, approach, firstU, termCount),
    );
  }
  return tail;
}
