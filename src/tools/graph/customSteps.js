import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { createYInterceptStep } from './sharedSteps.js';
import { formatList } from './GraphNotation.js';

const MAX_DERIVATIVE_KEY_LENGTH = 120;

function listAsymptoteSteps({ verticalAsymptotes, horizontalAsymptotes }, notation) {
  return [
    {
      text: 'There is a vertical asymptote wherever the values grow without limit.',
      expr: formatList(verticalAsymptotes.map((x) => notation.formatXEquation(x))),
    },
    {
      text: 'Far to the left or right, the values level off at a horizontal asymptote.',
      expr: formatList(horizontalAsymptotes.map((y) => notation.formatYEquation(y))),
    },
  ].filter(({ expr }) => expr !== '');
}

function listTrendSteps({ derivative, turningPoints }, notation) {
  const isReadable = derivative && derivative.key.length <= MAX_DERIVATIVE_KEY_LENGTH;
  return [
    {
      text: 'The curve rises where its slope is positive, and falls where it is negative.',
      expr: isReadable ? `f'(${notation.input}) = ${formatLatex(derivative, notation.format)}` : '',
    },
    {
      text:
        turningPoints.length > 0
          ? 'It turns where the slope changes sign.'
          : 'No turning point was found in the x range.',
      expr: formatList(turningPoints.map((point) => notation.formatPoint(point))),
    },
  ];
}

function createXInterceptStep({ zeros, zeroIntervals }, notation) {
  const solutions = [
    ...zeros.map((x) => notation.formatXEquation(x)),
    ...zeroIntervals.map((interval) => notation.formatInterval(interval, 'x')),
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
  return [
    {
      text: 'Find the part of the x range where the function has a real value.',
      expr: notation.formatSet(analysis.domain, 'x'),
    },
    ...listAsymptoteSteps(analysis, notation),
    ...listTrendSteps(analysis, notation),
    createYInterceptStep(definition, analysis, notation),
    createXInterceptStep(analysis, notation),
  ];
}
