// The steps for each status of computeDefiniteIntegral.
import { comparePoints, isInfinitePoint } from '../../math/calculus/points/points.js';
import { SIMPSON_INTERVAL_COUNT } from '../../math/calculus/quadrature/applySimpsonRule.js';
import { formatDecimal } from '../../typesetting/latex/formatValue.js';
import { formatGroupedInteger } from '../shared/formatGroupedInteger.js';
import { formatInfinity } from './calculusNotation.js';
import { createExactIntegralSteps } from './exactIntegralSteps.js';
import { formatApproximation } from './formatApproximation.js';

// Enough decimals to show how two numeric values differ.
const COMPARISON_DECIMAL_COUNTS = [3, 6, 9];
const WAVE_DIVERGENCE_REASONS = {
  oscillating: 'The areas of its waves do not shrink to 0 there, so the integral diverges.',
  accumulating:
    'Its waves do not average out to 0, and their height does not fall fast enough, so the integral diverges.',
};

/** Writes `∫ … = value` for the bounds of `interval`, where `value` is a node or a double. */
export function formatIntegralEquation(interval, { value, error }, notation) {
  const integral = notation.formatIntegral(interval);
  return typeof value === 'number'
    ? `${integral} \\approx ${formatApproximation({ value, error }, notation.format.decimals)}`
    : notation.formatShortEquation(integral, value);
}

function createSimpsonStep(valueLatex) {
  const intervalCount = formatGroupedInteger(SIMPSON_INTERVAL_COUNT);
  const samples = `f_0 + 4f_1 + 2f_2 + \\ldots + f_{${SIMPSON_INTERVAL_COUNT}}`;
  return {
    text: `No exact value was found, so use Simpson's rule with ${intervalCount} intervals of width h.`,
    expr: `\\frac{h}{3} (${samples}) \\approx ${valueLatex}`,
  };
}

function createNumericSteps(definite, expression, notation) {
  const { interval, simpsonValue, isSimpsonConfirmed, isImproper } = definite;
  const expr = formatIntegralEquation(interval, definite, notation);
  if (simpsonValue === null) {
    const reason = isImproper ? 'The integral is improper' : 'A sample point is undefined';
    const text = `${reason}, so Simpson's rule does not apply. Adaptive quadrature converges to this value.`;
    return [{ text, expr }];
  }
  if (isSimpsonConfirmed) {
    return [
      createSimpsonStep(formatApproximation(definite, notation.format.decimals)),
      { text: 'A second method, adaptive quadrature, confirms that value.', expr },
    ];
  }

  const difference = Math.abs(simpsonValue - definite.value);
  const decimals = Math.max(
    notation.format.decimals,
    COMPARISON_DECIMAL_COUNTS.find((count) => difference > 10 ** -count) ?? 0,
  );
  return [
    createSimpsonStep(formatDecimal(simpsonValue, decimals)),
    {
      text: "Adaptive quadrature, which adds points where the function changes fast, disagrees with Simpson's rule. Use its converged value.",
      expr: `${notation.formatIntegral(interval)} \\approx ${formatApproximation(definite, decimals)}`,
    },
  ];
}

function createDivergenceEvidence({ end, antiderivative }, notation) {
  const { x, formatLimitEquation, formatLimitOperator, formatNode } = notation;
  const operator = formatLimitOperator(end);
  if (antiderivative) {
    return {
      text: 'The antiderivative has no finite limit there, so the integral diverges.',
      expr: formatLimitEquation(`${operator} (${formatNode(antiderivative)})`, end.limit),
    };
  }
  const { kind, sign, comparison } = end.convergence;
  if (kind in WAVE_DIVERGENCE_REASONS) return { text: WAVE_DIVERGENCE_REASONS[kind], expr: '' };
  if (!comparison) {
    return {
      text: 'The function has a pole there, so the integral diverges.',
      expr: `f(${x}) \\to ${formatInfinity(sign)}`,
    };
  }
  return {
    text: 'There it behaves like g, whose integral diverges. By the limit comparison test, so does this one.',
    expr: `g(${x}) = ${formatNode(comparison)} \\\\ ${operator} \\frac{f(${x})}{g(${x})} = 1`,
  };
}

function createDivergenceSteps(definite, expression, notation) {
  const { point } = definite.end;
  const text = isInfinitePoint(point)
    ? 'The integral is improper, because a bound is infinite. Test that end.'
    : `The integral is improper, because the function is not defined at ${notation.describePoint(point)}. Test that point.`;
  return [
    { text, expr: notation.formatIntegral(definite.interval) },
    createDivergenceEvidence(definite, notation),
  ];
}

function createDomainSteps({ condition, piece: { lower, upper } }, expression, notation) {
  const { x, formatCondition, formatPoint } = notation;
  const isSinglePoint = comparePoints(lower, upper) === 0;
  return [
    { text: 'The function is defined only where this holds.', expr: formatCondition(condition) },
    {
      text: 'That fails on this part of the interval, so the integral has no real value.',
      expr: isSinglePoint
        ? `${x} = ${formatPoint(lower)}`
        : `${formatPoint(lower)} < ${x} < ${formatPoint(upper)}`,
    },
  ];
}

function defineZeroSteps(text) {
  return (definite, expression, notation) => [
    { text, expr: formatIntegralEquation(definite.interval, definite, notation) },
  ];
}

const STEP_BUILDERS = {
  exact: createExactIntegralSteps,
  numeric: createNumericSteps,
  divergent: createDivergenceSteps,
  outsideDomain: createDomainSteps,
  zeroWidth: defineZeroSteps('The bounds are equal, so the interval has no width.'),
  oddSymmetry: defineZeroSteps(
    'The function is odd and the interval is symmetric about 0, so its two halves cancel.',
  ),
  unreliable: ({ interval }, expression, notation) => [
    {
      text: 'No exact value could be confirmed, and the numeric methods did not settle on one. A shorter interval may work.',
      expr: notation.formatIntegral(interval),
    },
  ],
};

export function createDefiniteIntegralSteps(definite, expression, notation) {
  const { status, interval, isReversed, signedValue, error } = definite;
  const steps = STEP_BUILDERS[status](definite, expression, notation);
  if (!isReversed) return steps;

  const typedInterval = { lower: interval.upper, upper: interval.lower };
  const swapStep = {
    text: 'Since a is greater than b, swap the bounds and flip the sign.',
    expr: `${notation.formatIntegral(typedInterval)} = -${notation.formatIntegral(interval)}`,
  };
  if (signedValue === undefined) return [swapStep, ...steps];
  const expr = formatIntegralEquation(typedInterval, { value: signedValue, error }, notation);
  return [swapStep, ...steps, { text: 'Apply the minus sign.', expr }];
}
