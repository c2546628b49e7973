// Each function takes a function's `definition`, its `analysis` and a GraphNotation.
import { getConstantSign } from '../../math/expression/approximateConstant.js';
import { formatDiscriminantSubstitution } from '../../typesetting/latex/formatQuadraticRoots.js';
import { formatEquation, formatOperand, formatValue } from '../../typesetting/latex/formatValue.js';
import { formatFraction } from '../../typesetting/latex/latexHelpers.js';
import { formatRadicand } from './formatFunction.js';
import { formatList } from './GraphNotation.js';
import { createYInterceptStep, formatSubstitution, joinLines } from './sharedSteps.js';

export function listConstantSteps(definition, analysis, notation) {
  return [
    {
      text: 'The value does not depend on x, so the graph is a horizontal line with slope 0.',
      expr: formatEquation('y', analysis.yIntercept, notation.format),
    },
    {
      text:
        analysis.zeroIntervals.length > 0
          ? 'The line is the x-axis itself, so every point on it is an x-intercept.'
          : 'The line is parallel to the x-axis, so it has no x-intercept.',
      expr: '',
    },
  ];
}

export function listLinearSteps(definition, analysis, notation) {
  const { type, latex } = definition;
  const { slope, zeros, increasing } = analysis;
  const introduction = type === 'quadratic' ? 'With a = 0 the graph is a straight line. ' : '';
  const [sign, direction] = increasing.length > 0 ? ['positive', 'rises'] : ['negative', 'falls'];
  return [
    {
      text: `${introduction}The slope is the coefficient of x. It is ${sign}, so the line ${direction} from left to right.`,
      expr: formatEquation('m', slope, notation.format),
    },
    createYInterceptStep(definition, analysis, notation),
    {
      text: 'For the x-intercept, solve y = 0.',
      expr: joinLines(`${latex} = 0`, formatEquation('x', zeros[0], notation.format)),
    },
  ];
}

/** (−b + `radicalTerm`)/(2a), with a and b substituted. */
function formatRootFraction({ a, b }, radicalTerm, format) {
  const negatedB = getConstantSign(b) === 0 ? '0' : `-${formatOperand(b, format)}`;
  return formatFraction(negatedB + radicalTerm, `2 \\cdot ${formatOperand(a, format)}`);
}

function listVertexSteps(definition, { turningPoints: [vertex] }, notation) {
  const { format } = notation;
  const axisFormula = `x = \\frac{-b}{2a} = ${formatRootFraction(definition.parameters, '', format)}`;
  return [
    { text: 'Find the axis of symmetry.', expr: formatEquation(axisFormula, vertex.x, format) },
    {
      text: 'The vertex lies on the axis. Put that x into the function.',
      expr: formatSubstitution(definition, vertex, notation),
    },
  ];
}

function listQuadraticRootSteps(parameters, { discriminant, zeros }, { format }) {
  const conclusion = [
    'It is negative, so the parabola never meets the x-axis.',
    'It is 0, so the parabola touches the x-axis at its vertex.',
    'It is positive, so the parabola crosses the x-axis twice.',
  ][zeros.length];
  const substitution = `\\Delta = ${formatDiscriminantSubstitution(parameters, format)}`;
  const discriminantStep = {
    text: `For the x-intercepts, work out the discriminant. ${conclusion}`,
    expr: formatEquation(substitution, discriminant, format),
  };
  if (zeros.length < 2) return [discriminantStep];

  const radicalTerm = ` \\pm \\sqrt{${formatValue(discriminant, format)}}`;
  const formula = `x = \\frac{-b \\pm \\sqrt{\\Delta}}{2a} = ${formatRootFraction(parameters, radicalTerm, format)}`;
  const roots = formatList(zeros.map((zero) => formatEquation('x', zero, format)));
  return [
    discriminantStep,
    { text: 'Use the quadratic formula.', expr: joinLines(formula, roots) },
  ];
}

export function listQuadraticSteps(definition, analysis, notation) {
  const opensUpward = analysis.turningPoints[0].kind === 'minimum';
  return [
    ...listVertexSteps(definition, analysis, notation),
    {
      text: opensUpward
        ? 'Since a is positive, the parabola opens upward: it falls to the vertex, then rises.'
        : 'Since a is negative, the parabola opens downward: it rises to the vertex, then falls.',
      expr: notation.formatSet(analysis.range, 'y'),
    },
    createYInterceptStep(definition, analysis, notation),
    ...listQuadraticRootSteps(definition.parameters, analysis, notation),
  ];
}

export function listInverseSteps({ parameters: { k } }, analysis, { format }) {
  return [
    {
      text: 'Dividing by 0 is undefined, so the y-axis is a vertical asymptote and there is no y-intercept.',
      expr: 'x \\ne 0',
    },
    {
      text: 'Far from 0, y gets close to 0 but never reaches it. The x-axis is a horizontal asymptote, and there is no x-intercept.',
      expr: 'y \\ne 0',
    },
    {
      text:
        getConstantSign(k) > 0
          ? 'Since k is positive, the branches lie in quadrants I and III, and each one falls.'
          : 'Since k is negative, the branches lie in quadrants II and IV, and each one rises.',
      expr: formatEquation('k', k, format),
    },
  ];
}

function createRootInterceptStep(radicand, { rootValue, zeros }, notation) {
  const equation = notation.formatYEquation(rootValue, `\\sqrt{${radicand}}`);
  if (zeros.length === 0) {
    return {
      text: 'For y = 0 the square root would have to be negative, so there is no x-intercept.',
      expr: equation,
    };
  }
  return {
    text: 'For the x-intercept, set y = 0, isolate the square root and square both sides.',
    expr: joinLines(equation, formatEquation('x', zeros[0], notation.format)),
  };
}

export function listSquareRootSteps(definition, analysis, notation) {
  const radicand = formatRadicand(definition.parameters, notation.format);
  const [sign, direction] =
    analysis.increasing.length > 0 ? ['positive', 'rises'] : ['negative', 'falls'];
  return [
    {
      text: "The number under a square root can't be negative. That gives the domain.",
      expr: joinLines(`${radicand} \\ge 0`, notation.formatSet(analysis.domain, 'x')),
    },
    {
      text: 'The curve starts where the square root is 0.',
      expr: notation.formatPoint(analysis.endPoints[0]),
    },
    {
      text: `Since a is ${sign}, the curve ${direction} from there. That gives the range.`,
      expr: notation.formatSet(analysis.range, 'y'),
    },
    createYInterceptStep(definition, analysis, notation),
    createRootInterceptStep(radicand, analysis, notation),
  ];
}
