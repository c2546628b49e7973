import { substituteExpression } from '../../math/expression/transform.js';
import { X, createSet } from '../../math/graph/analysis.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatList } from './GraphNotation.js';
import { createYInterceptStep } from './sharedSteps.js';

const MAX_DERIVATIVE_KEY_LENGTH = 120;

function listLimitSteps({ holes, verticalAsymptotes, endAsymptotes }, notation) {
  return [
    {
      text: 'There is a hole where the function is undefined but both sides head for the same point.',
      expr: formatList(holes.map((point) => notation.formatPoint(point))),
    },
    {
      text: 'There is a vertical asymptote wherever the values grow without limit.',
      expr: formatList(verticalAsymptotes.map((x) => notation.formatXEquation(x))),
    },
    {
      text: 'Far to the left or right, the curve gets ever closer to a straight line, its asymptote.',
      expr: formatList(endAsymptotes.map((line) => notation.formatLine(line))),
    },
  ];
}

/** Returns '' for a long derivative, and in degrees, because its angles are in radians. */
function formatDerivative({ variable = X }, { derivative }, { input, isInDegrees, format }) {
  if (!derivative || derivative.key.length > MAX_DERIVATIVE_KEY_LENGTH || isInDegrees) return '';
  return `f'(${input}) = ${formatLatex(substituteExpression(derivative, X, variable), format)}`;
}

function listTrendSteps(definition, analysis, notation) {
  const { turningPoints } = analysis;
  return [
    {
      text: 'The curve rises where its slope is positive, and falls where it is negative.',
      expr: formatDerivative(definition, analysis, notation),
    },
    {
      text: 'The curve turns where its slope changes sign.',
      expr: formatList(turningPoints.map((point) => notation.formatPoint(point))),
    },
  ];
}

function createXInterceptStep({ zeros, zeroIntervals }, notation) {
  const solutions = [
    ...zeros.map((x) => notation.formatXEquation(x)),
    ...zeroIntervals.map((interval) => notation.formatSet(createSet(interval), 'x')),
  ];
  return {
    text:
      solutions.length > 0
        ? 'For the x-intercepts, search the x range for values of 0.'
        : 'No x-intercept was found in the x range.',
    expr: formatList(solutions),
  };
}

export function listCustomSteps(definition, analysis, notation) {
  if (!analysis.isResolved) return [createYInterceptStep(definition, analysis, notation)];
  if (analysis.domain.intervals.length === 0) {
    return [{ text: 'Outside domain: the function has no real value in this x range.', expr: '' }];
  }
  const featureSteps = [
    ...listLimitSteps(analysis, notation),
    ...listTrendSteps(definition, analysis, notation),
  ];
  return [
    {
      text: 'Find the part of the x range where the function has a real value.',
      expr: notation.formatSet(analysis.domain, 'x'),
    },
    ...featureSteps.filter(({ expr }) => expr !== ''),
    createYInterceptStep(definition, analysis, notation),
    createXInterceptStep(analysis, notation),
  ];
}
