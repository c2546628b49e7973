import { approximateValue } from '../../math/calculus/approximateValue.js';
import { computeDefiniteIntegral } from '../../math/calculus/definite/computeDefiniteIntegral.js';
import { findDerivative } from '../../math/calculus/differentiation/findDerivative.js';
import { findAntiderivative } from '../../math/calculus/integration/findAntiderivative.js';
import { comparePoints } from '../../math/calculus/points/points.js';
import { findPointDerivative } from '../../math/calculus/tangent/findPointDerivative.js';
import { findTangentLine } from '../../math/calculus/tangent/findTangentLine.js';
import { createNegation } from '../../math/expression/constructors.js';
import { formatAscii } from '../../math/expression/formatAscii.js';
import { computeWithinLimit } from '../../math/expression/workLimit.js';

const MAX_POINT_WORK = 10_000;
const MAX_TANGENT_WORK = 2500;
const MAX_INTEGRAL_WORK = 14_000;

/** `value` is a constant node, a double or undefined. Returns null unless a double can hold it. */
function convertToNumericValue(value) {
  const number = typeof value === 'object' ? approximateValue(value) : value;
  return Number.isFinite(number) ? number : null;
}

function negateValue(value) {
  return typeof value === 'number' ? 0 - value : value && createNegation(value);
}

function addNumericValue(result, value) {
  return { ...result, numericValue: convertToNumericValue(value) };
}

function solvePointDerivative(problem) {
  const solution = computeWithinLimit(MAX_POINT_WORK, () => {
    const atPoint = findPointDerivative(problem);
    return addNumericValue(atPoint, atPoint.centralDifference?.value ?? atPoint.slope);
  });
  if (!solution) return { status: 'unknown' };
  const tangent = computeWithinLimit(MAX_TANGENT_WORK, () =>
    findTangentLine(problem.point, solution),
  );
  return { ...solution, tangent };
}

function solveDerivative(problem) {
  const { derivative = null, rule } = findDerivative(problem.expression, problem.variable) ?? {};
  const atPoint = problem.point && solvePointDerivative({ ...problem, derivative });
  const numericValue = atPoint?.numericValue ?? null;
  return { derivative, rule, atPoint, numericValue, antiderivativeText: null };
}

function solveDefiniteIntegral(problem, antiderivative) {
  const { lowerBound, upperBound } = problem;
  const isReversed = comparePoints(lowerBound, upperBound) > 0;
  const interval = isReversed
    ? { lower: upperBound, upper: lowerBound }
    : { lower: lowerBound, upper: upperBound };
  const solution = computeWithinLimit(MAX_INTEGRAL_WORK, () => {
    const integral = computeDefiniteIntegral({ ...problem, ...interval, antiderivative });
    const signedValue = isReversed ? negateValue(integral.value) : integral.value;
    return addNumericValue({ ...integral, signedValue }, signedValue);
  });
  return { ...(solution ?? { status: 'unreliable' }), interval, isReversed };
}

function solveIntegral(problem) {
  const { expression, variable, lowerBound, upperBound } = problem;
  const { antiderivative = null, rule } = findAntiderivative(expression, variable) ?? {};
  const definite = lowerBound && upperBound && solveDefiniteIntegral(problem, antiderivative);
  return {
    antiderivative,
    rule,
    definite,
    numericValue: definite?.numericValue ?? null,
    antiderivativeText: antiderivative && formatAscii(antiderivative),
  };
}

/**
 * Returns `numericValue` and `antiderivativeText`, with `derivative` and `atPoint` or with
 * `antiderivative` and `definite`. `definite` is the integral over the ascending `interval`, and its
 * `signedValue` is the value for the bounds as they were typed.
 */
export function solveCalculus(problem) {
  return problem.mode === 'derivative' ? solveDerivative(problem) : solveIntegral(problem);
}
