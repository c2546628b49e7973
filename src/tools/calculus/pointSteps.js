// The steps for a derivative at a point.
import { negatePoint } from '../../math/calculus/points/points.js';
import { formatLinearCombination } from '../../typesetting/latex/formatValue.js';
import {
  formatFraction,
  getRelationSymbol,
  joinTerms,
} from '../../typesetting/latex/latexHelpers.js';
import { isShortValue } from './calculusNotation.js';
import { formatApproximation } from './formatApproximation.js';

const SIDE_NAMES = { '-1': 'left', 1: 'right' };

/** Why there is no derivative, by the status of findPointDerivative. */
export const NO_DERIVATIVE_REASONS = {
  jump: 'The function jumps there, so it is not continuous.',
  corner: 'The graph has a corner there: its left and right slopes differ.',
  cusp: 'The graph has a cusp there: its slopes are infinite, with opposite signs.',
  verticalTangent: 'The tangent line is vertical there, so it has no slope.',
  endpoint: 'The domain ends there, and a derivative needs both sides.',
  isolated: 'The function is not defined on either side of that point.',
};

export function formatSlopeEquation(point, { slope, centralDifference }, notation) {
  const leftSide = `f'(${notation.formatPoint(point)})`;
  return centralDifference
    ? `${leftSide} \\approx ${formatApproximation(centralDifference, notation.format.decimals)}`
    : notation.formatShortEquation(leftSide, slope);
}

export function formatTangentLine({ slope, intercept }, { x, y, format }) {
  const isExact = [slope, intercept].every(({ node }) => isShortValue(node, format));
  const selectForm = ({ node, value }) => (isExact || value === 0 ? node : value);
  const terms = [
    [selectForm(slope), x],
    [selectForm(intercept), ''],
  ];
  return `${y} ${getRelationSymbol(isExact)} ${formatLinearCombination(terms, format)}`;
}

/** Writes x − x₀. */
function formatOffset(point, { x, formatPoint }) {
  return point.value === 0 ? `${x} - 0` : joinTerms([x, formatPoint(negatePoint(point))]);
}

function createSideSteps(point, { status, sides }, notation) {
  const { x, formatPoint, formatLimitEquation, formatLimitOperator } = notation;
  const quotient = formatFraction(
    `f(${x}) - f(${formatPoint(point)})`,
    formatOffset(point, notation),
  );

  return sides.flatMap(({ side, valueLimit, slopeLimit }) => {
    const [noun, body, limit] =
      status === 'jump' ? ['limit', `f(${x})`, valueLimit] : ['slope', quotient, slopeLimit];
    if (limit.kind === 'unknown') return [];
    return {
      text: `Find the ${noun} from the ${SIDE_NAMES[side]}.`,
      expr: formatLimitEquation(`${formatLimitOperator({ point, side })} ${body}`, limit),
    };
  });
}

function createValueStep(point, { expression, functionValue }, notation, text) {
  const expr = notation.formatEvaluation({
    name: 'f',
    node: expression,
    point,
    value: functionValue,
  });
  return { text, expr };
}

function createSubstitutionStep(point, { derivative, slope }, notation) {
  const expr = notation.formatEvaluation({ name: "f'", node: derivative, point, value: slope });
  const text = derivative.isConstant
    ? 'The derivative is constant.'
    : 'Substitute the point into the derivative.';
  return { text, expr };
}

function createDefinitionSteps(point, atPoint, notation) {
  const text =
    'The rules do not cover this point, so use the definition of the derivative. Start from the value there.';
  return [
    createValueStep(point, atPoint, notation, text),
    ...createSideSteps(point, atPoint, notation),
  ];
}

function createSlopeSteps(point, atPoint, notation) {
  const { x, formatNode, formatPoint } = notation;
  const expr = formatSlopeEquation(point, atPoint, notation);
  const center = formatPoint(point);
  switch (atPoint.method) {
    case 'limit':
      return [
        ...createDefinitionSteps(point, atPoint, notation),
        { text: 'The two slopes agree, so the derivative exists.', expr },
      ];
    case 'centralDifference':
      return [
        {
          text: 'No rule covers floor, ceiling or round, so use a central difference.',
          expr: `${formatFraction(`f(${center} + h) - f(${center} - h)`, '2h')}, \\quad h = 10^{-5}`,
        },
        { text: 'Work it out. The result is numeric.', expr },
      ];
    case 'localFormula':
      return [
        {
          text: 'A central difference is not accurate here. Use the formula that holds between the jumps.',
          expr: `f(${x}) = ${formatNode(atPoint.localFormula)}`,
        },
        { text: 'Differentiate that formula at the point.', expr },
      ];
    default:
      return [createSubstitutionStep(point, atPoint, notation)];
  }
}

function createTangentSteps(point, atPoint, notation) {
  if (!atPoint.tangent) return [];
  const center = notation.formatPoint(point);
  const pointSlopeForm = `${notation.y} = f(${center}) + f'(${center})(${formatOffset(point, notation)})`;
  const tangentStep = {
    text: 'The tangent line goes through that point of the graph, with that slope.',
    expr: `${pointSlopeForm} \\\\ ${formatTangentLine(atPoint.tangent, notation)}`,
  };
  if (atPoint.method === 'limit') return [tangentStep];
  return [
    createValueStep(point, atPoint, notation, 'Find the value of the function.'),
    tangentStep,
  ];
}

/** `atPoint` is the result at `point`, with the formulas `expression` and `derivative`. */
export function createPointSteps(point, atPoint, notation) {
  const { status, condition } = atPoint;
  if (status === 'undefined') {
    const text = `The function is not defined at ${notation.describePoint(point)}, so it has no derivative there. It needs:`;
    return [{ text, expr: notation.formatCondition(condition) }];
  }
  if (status === 'differentiable') {
    return [
      ...createSlopeSteps(point, atPoint, notation),
      ...createTangentSteps(point, atPoint, notation),
    ];
  }
  if (status === 'unknown') {
    return [{ text: "The slope at this point couldn't be confirmed, so none is shown.", expr: '' }];
  }
  const conclusion = {
    text: NO_DERIVATIVE_REASONS[status],
    expr: `f'(${notation.formatPoint(point)}) \\text{ does not exist}`,
  };
  return [...createDefinitionSteps(point, atPoint, notation), conclusion];
}
