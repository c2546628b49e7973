import { formatAscii } from '../../math/expression/formatAscii.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { createTangentPlot } from './calculusPlots.js';
import { createSimplificationSteps } from './createSimplificationSteps.js';
import { createDerivativeSteps } from './derivativeSteps/createDerivativeSteps.js';
import {
  NO_DERIVATIVE_REASONS,
  createPointSteps,
  formatSlopeEquation,
  formatTangentLine,
} from './pointSteps.js';

const NO_FORMULA_MESSAGE = 'No formula for this derivative';
const NO_RULE_STEP = {
  text: 'No rule covers floor, ceiling or round. Enter a point to get a numeric derivative there.',
  expr: '',
};

function describeFormula(derivative, formula) {
  if (!derivative) {
    const notes = ['Enter a point to get a numeric value.'];
    return { summary: NO_FORMULA_MESSAGE, answer: { message: NO_FORMULA_MESSAGE, notes } };
  }
  const answer = { lines: [formula], copyText: formatAscii(derivative) };
  return { summary: formatPlainText(formula), answer };
}

function describeFailure(point, { status, condition }, notation) {
  if (status === 'unknown') return { message: "This derivative couldn't be computed reliably" };
  const location = notation.describePoint(point);
  const message = `No derivative at ${location}`;
  if (status !== 'undefined') return { message, notes: [NO_DERIVATIVE_REASONS[status]] };
  return {
    message: condition.relation === 'nonzero' ? message : 'Outside domain',
    notes: [`The function is not defined at ${location}.`],
  };
}

function listOneSidedTiles(point, { status, sides }, { formatPoint, formatLimitEquation }) {
  if (status !== 'corner' && status !== 'endpoint') return [];
  return sides.map(({ side, slopeLimit }) => ({
    label: side < 0 ? 'Left slope' : 'Right slope',
    expr: formatLimitEquation(`f'_{${side < 0 ? '-' : '+'}}(${formatPoint(point)})`, slopeLimit),
  }));
}

function describePointResult(point, atPoint, formula, notation) {
  const formulaTiles = formula ? [{ label: 'Derivative', expr: formula }] : [];
  if (atPoint.status !== 'differentiable') {
    const failure = describeFailure(point, atPoint, notation);
    const tiles = [...listOneSidedTiles(point, atPoint, notation), ...formulaTiles];
    return { summary: failure.message, answer: { ...failure, tiles } };
  }

  const line = formatSlopeEquation(point, atPoint, notation);
  const { method, tangent } = atPoint;
  const isNumeric = method === 'centralDifference';
  const tiles = [
    ...(isNumeric ? [{ label: 'Method', text: 'numeric' }] : formulaTiles),
    ...(tangent ? [{ label: 'Tangent line', expr: formatTangentLine(tangent, notation) }] : []),
  ];
  const summary = formatPlainText(line) + (isNumeric ? ' (numeric)' : '');
  return { summary, answer: { lines: [line], tiles } };
}

export function explainDerivative(problem, result, notation) {
  const { expression, variable, point } = problem;
  const { derivative, rule, atPoint } = result;
  const location = point ? ` at ${notation.describePoint(point)}` : '';
  const title = `Derivative of ${formatPlainText(notation.typedFunction)}${location}`;
  const formula = derivative && `f'(${notation.x}) = ${notation.formatNode(derivative)}`;
  const { summary, answer } = point
    ? describePointResult(point, atPoint, formula, notation)
    : describeFormula(derivative, formula);

  const steps = [
    ...(derivative
      ? [
          ...createSimplificationSteps(problem, notation),
          ...createDerivativeSteps({ variable, derivative, rule }, notation.formulaFormat),
        ]
      : []),
    ...(point ? createPointSteps(point, { ...atPoint, expression, derivative }, notation) : []),
  ];
  return {
    title,
    summary,
    answer: { heading: point ? 'Derivative at a point' : 'Derivative', ...answer },
    explanation: { steps: steps.length > 0 ? steps : [NO_RULE_STEP] },
    plot: point && createTangentPlot(problem, atPoint, notation),
  };
}
