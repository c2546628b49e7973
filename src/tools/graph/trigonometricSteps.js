import { getConstantSign } from '../../math/expression/approximateConstant.js';
import { multiplyConstants } from '../../math/expression/constantArithmetic.js';
import { formatEquation } from '../../typesetting/latex/formatValue.js';
import { formatFraction } from '../../typesetting/latex/latexHelpers.js';
import { createYInterceptStep, joinLines } from './sharedSteps.js';
import { formatAngle, formatTrigonometricCall } from './formatFunction.js';

const FUNCTION_NAMES = { sin: 'sine', cos: 'cosine', tan: 'tangent' };

/** Writes `bx + c = angle + multiples` for each angle, and then the solutions for x. */
function formatAngleSolution(parameters, { angles, anglePeriod, solutions, period }, notation) {
  const angleLatex = formatAngle(parameters, notation);
  return joinLines(
    ...angles.map((angle) => notation.formatXEquation(angle, anglePeriod, angleLatex)),
    ...solutions.map((x) => notation.formatXEquation(x, period)),
  );
}

function createPhaseShiftStep({ b, c }, phaseShift, notation) {
  const quotient = formatFraction(notation.formatX(multiplyConstants(-1, c)), notation.formatY(b));
  return {
    text:
      getConstantSign(phaseShift) < 0
        ? 'The phase shift is negative, so the curve is moved to the left.'
        : 'The phase shift is positive, so the curve is moved to the right.',
    expr: notation.formatXEquation(phaseShift, null, `\\frac{-c}{b} = ${quotient}`),
  };
}

function listPeriodSteps({ type, parameters }, { anglePeriod, period, phaseShift }, notation) {
  const periodFormula = ['b', notation.formatY(parameters.b)]
    .map((divisor) => formatFraction(notation.formatX(anglePeriod), `\\left| ${divisor} \\right|`))
    .join(' = ');
  const periodStep = {
    text: `For the period, divide the period of the ${FUNCTION_NAMES[type]} by the size of b.`,
    expr: notation.formatXEquation(period, null, periodFormula),
  };
  return getConstantSign(phaseShift) === 0
    ? [periodStep]
    : [periodStep, createPhaseShiftStep(parameters, phaseShift, notation)];
}

function createXInterceptStep({ type, parameters }, analysis, notation) {
  const { zeroRatio, zeroAngles, zeroAnglePeriod, zeros, zeroPeriod } = analysis;
  const name = FUNCTION_NAMES[type];
  const call = formatTrigonometricCall(type, parameters, notation);
  const equation = notation.formatYEquation(zeroRatio, call);
  if (zeros.length === 0) {
    return {
      text: `For y = 0 the ${name} would have to lie outside −1 to 1, so there is no x-intercept.`,
      expr: equation,
    };
  }
  const solution = {
    angles: zeroAngles,
    anglePeriod: zeroAnglePeriod,
    solutions: zeros,
    period: zeroPeriod,
  };
  return {
    text: `For the x-intercepts, set y = 0, isolate the ${name} and solve for x.`,
    expr: joinLines(equation, formatAngleSolution(parameters, solution, notation)),
  };
}

export function listWaveSteps(definition, analysis, notation) {
  const { type, parameters } = definition;
  const { amplitude, midline, range, peakAngle, anglePeriod, period } = analysis;
  const [maximum, minimum] = analysis.turningPoints;
  const peakValue = getConstantSign(parameters.a) > 0 ? '1' : '−1, because a is negative';
  const peaks = { angles: [peakAngle], anglePeriod, solutions: [maximum.x], period };
  return [
    {
      text: 'The amplitude is the size of a.',
      expr: formatEquation('\\left| a \\right|', amplitude, notation.format),
    },
    {
      text: 'The curve swings that far above and below its midline, y = d. That gives the range.',
      expr: joinLines(notation.formatYEquation(midline), notation.formatSet(range, 'y')),
    },
    ...listPeriodSteps(definition, analysis, notation),
    {
      text: `The maxima are where the ${FUNCTION_NAMES[type]} is ${peakValue}. Here k is any integer.`,
      expr: formatAngleSolution(parameters, peaks, notation),
    },
    {
      text: 'The minima are half a period away. The curve falls from each maximum and rises from each minimum.',
      expr: notation.formatXEquation(minimum.x, period),
    },
    createYInterceptStep(definition, analysis, notation),
    createXInterceptStep(definition, analysis, notation),
  ];
}

export function listTangentSteps(definition, analysis, notation) {
  const { poleAngle, anglePeriod, verticalAsymptotes, period, increasing, decreasing } = analysis;
  const poles = { angles: [poleAngle], anglePeriod, solutions: verticalAsymptotes, period };
  return [
    ...listPeriodSteps(definition, analysis, notation),
    {
      text: 'The vertical asymptotes are where the tangent is undefined. Here k is any integer.',
      expr: formatAngleSolution(definition.parameters, poles, notation),
    },
    {
      text:
        increasing.length > 0
          ? 'Since a and b have the same sign, each branch rises between its asymptotes.'
          : 'Since a and b have opposite signs, each branch falls between its asymptotes.',
      expr: notation.formatSet({ intervals: [...increasing, ...decreasing] }, 'x', period),
    },
    createYInterceptStep(definition, analysis, notation),
    createXInterceptStep(definition, analysis, notation),
  ];
}
