import { findJump } from '../../math/calculus/integration/findJump.js';
import { isPeriodicCall } from '../../math/calculus/points/subexpressions.js';
import { ZERO, areEqual, containsNode, isCallTo } from '../../math/expression/nodes.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { joinTerms } from '../../typesetting/latex/latexHelpers.js';
import { createAntiderivativeSteps } from './antiderivativeSteps/createAntiderivativeSteps.js';
import { createAreaPlot } from './calculusPlots.js';
import { createSimplificationSteps } from './createSimplificationSteps.js';
import { createDefiniteIntegralSteps, formatIntegralEquation } from './definiteIntegralSteps.js';

const NUMERIC_LABEL = 'numeric; no closed form shown';
const REVERSED_BOUNDS_NOTE = 'a > b, so the bounds were swapped and the sign flipped.';
const NO_CLOSED_FORM_MESSAGE = 'No closed form found';
const FAILURE_MESSAGES = {
  divergent: 'The integral diverges',
  outsideDomain: 'Outside domain',
  unreliable: "This integral couldn't be computed reliably",
};

function formatAntiderivative(antiderivative, { formatNode, integrationConstant }) {
  const terms = areEqual(antiderivative, ZERO) ? [] : [formatNode(antiderivative)];
  return joinTerms([...terms, integrationConstant]);
}

function createIntegrationSteps(problem, { rule }, notation) {
  return [
    ...createSimplificationSteps(problem, notation),
    ...createAntiderivativeSteps(rule, notation.formulaFormat),
  ];
}

/** Substituting a tangent leaves arctan(k tan x) in F, which jumps where the function does not. */
function listJumpNotes(problem, antiderivative, notation) {
  const isArctangentOfPeriodic = (node) =>
    isCallTo(node, 'atan') && containsNode(node, isPeriodicCall);
  const jump =
    containsNode(antiderivative, isArctangentOfPeriodic) && findJump(antiderivative, problem);
  if (!jump) return [];
  return [
    `This formula holds between its jumps, such as the one at ${notation.describePoint(jump)}.`,
  ];
}

function explainIndefiniteIntegral(problem, result, notation) {
  const integral = notation.formatIntegral();
  const title = formatPlainText(integral);
  const heading = 'Antiderivative';
  if (!result.antiderivative) {
    const text =
      'No technique that Quadrant knows gives an antiderivative. Many functions have none that can be written as a formula.';
    const notes = ['Enter both bounds to get a numeric value.'];
    return {
      title,
      summary: NO_CLOSED_FORM_MESSAGE,
      answer: { heading, message: NO_CLOSED_FORM_MESSAGE, lines: [integral], notes },
      explanation: { steps: [{ text, expr: '' }] },
    };
  }

  const formula = formatAntiderivative(result.antiderivative, notation);
  const hasOneBound = problem.lowerBound || problem.upperBound;
  return {
    title,
    summary: formatPlainText(`F(${notation.x}) = ${formula}`),
    answer: {
      heading,
      lines: [`${integral} = ${formula}`],
      notes: [
        ...listJumpNotes(problem, result.antiderivative, notation),
        ...(hasOneBound ? ['Enter both bounds for a definite integral.'] : []),
      ],
      copyText: `${result.antiderivativeText} + ${notation.integrationConstant}`,
    },
    explanation: { steps: createIntegrationSteps(problem, result, notation) },
  };
}

/** True if the definite result is worked out from the antiderivative of the whole function. */
function usesAntiderivative({ expression }, { antiderivative, definite }) {
  const isWholeFunction = ({ integrand }) => areEqual(integrand, expression);
  return definite.antiderivative === antiderivative || definite.segments?.every(isWholeFunction);
}

function describeValue(typedInterval, { antiderivative, definite }, notation) {
  const { status, signedValue, error } = definite;
  const tiles = [];
  if (antiderivative && status !== 'outsideDomain') {
    const expr = `F(${notation.x}) = ${formatAntiderivative(antiderivative, notation)}`;
    tiles.push({ label: 'Antiderivative', expr });
  }
  if (status in FAILURE_MESSAGES) {
    const message = FAILURE_MESSAGES[status];
    return { summary: message, message, lines: [notation.formatIntegral(typedInterval)], tiles };
  }

  const line = formatIntegralEquation(typedInterval, { value: signedValue, error }, notation);
  const summary = formatPlainText(line);
  if (status !== 'numeric') return { summary, lines: [line], tiles };
  const methodTile = { label: 'Method', text: NUMERIC_LABEL };
  return { summary: `${summary} (${NUMERIC_LABEL})`, lines: [line], tiles: [methodTile] };
}

function explainDefiniteIntegral(problem, result, notation) {
  const { definite } = result;
  const typedInterval = { lower: problem.lowerBound, upper: problem.upperBound };
  const { summary, ...answer } = describeValue(typedInterval, result, notation);
  const steps = [
    ...(usesAntiderivative(problem, result)
      ? createIntegrationSteps(problem, result, notation)
      : []),
    ...createDefiniteIntegralSteps(definite, problem.expression, notation),
  ];
  return {
    title: formatPlainText(notation.formatIntegral(typedInterval)),
    summary,
    answer: {
      heading: 'Definite integral',
      ...answer,
      ...(definite.isReversed && { notes: [REVERSED_BOUNDS_NOTE], toast: REVERSED_BOUNDS_NOTE }),
    },
    explanation: { steps },
    plot: createAreaPlot(problem, definite, notation),
  };
}

export function explainIntegral(problem, result, notation) {
  const explain = result.definite ? explainDefiniteIntegral : explainIndefiniteIntegral;
  return explain(problem, result, notation);
}
