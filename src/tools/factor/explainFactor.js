import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { markRounded } from '../../typesetting/latex/formatDerivation.js';
import { formatSyntax } from '../../typesetting/latex/formatSyntax.js';
import { formatEquation, formatExact } from '../../typesetting/latex/formatValue.js';
import { checkFactorization } from './checkFactorization.js';
import { createClassroomMethod } from './classroomSteps.js';
import { createFactorNotation } from './factorNotation.js';
import { formatRoots } from './formatRoots.js';
import { createFormulaSteps } from './formulaSteps.js';

const NO_REAL_FACTORS = 'No real factors';
const ROOT_LABELS = ['Complex roots', 'Repeated root', 'Roots'];

function listNotes({ hasRationalRoots, discriminantSign, commonFactor }, notation) {
  if (hasRationalRoots) return [];
  if (commonFactor.value.n > 1n) {
    const multiple = formatPlainText(notation.formatMultiple(commonFactor, notation.reducedForm));
    return [`Over the integers, only the common factor comes out: ${multiple}.`];
  }
  return discriminantSign < 0
    ? []
    : ['It does not factor over the integers, because it has an irrational root.'];
}

function listFactorConstants({ leadingFactor, linearFactors }) {
  return [leadingFactor, ...linearFactors.flatMap(({ slope, intercept }) => [slope, intercept])];
}

function describeAnswer(result, notation) {
  const { format, factoredForm } = notation;
  const roots = formatRoots(result, notation);
  const tiles = [
    { label: 'Discriminant', expr: formatEquation('\\Delta', result.discriminant, format) },
    { label: ROOT_LABELS[result.realRoots.length], expr: roots },
  ];
  const answer = { heading: 'Factored form', tiles, notes: listNotes(result, notation) };
  if (result.discriminantSign < 0) {
    const summary = `${NO_REAL_FACTORS}; ${formatPlainText(roots)}`;
    return { summary, answer: { ...answer, message: NO_REAL_FACTORS } };
  }
  const line = markRounded(factoredForm, listFactorConstants(result), format);
  return { summary: formatPlainText(line), answer: { ...answer, lines: [line] } };
}

/** If a constant is too long to write exactly, the steps show it rounded, so they use ≈ throughout. */
function createExplanation(result, notation) {
  const { a, b, c, discriminant, commonFactor, reduced, realRoots } = result;
  const constants = [a, b, c, discriminant, commonFactor, ...Object.values(reduced), ...realRoots];
  const isRounded = constants.some((constant) => formatExact(constant, notation.format) === null);
  const markStep = ({ text, expr }) => ({
    text,
    expr: isRounded ? expr.replace(/ = /g, ' \\approx ') : expr,
  });
  const methods = [
    { label: 'Formula', steps: createFormulaSteps(result, notation) },
    createClassroomMethod(result, notation),
  ]
    .filter(Boolean)
    .map(({ label, steps }) => ({ label, steps: steps.map(markStep) }));
  return { steps: methods[0].steps, methods: methods.length > 1 ? methods : undefined };
}

export function explainFactor(problem, result, format) {
  const notation = createFactorNotation(result, format);
  const quadratic = problem.syntax ? formatSyntax(problem.syntax) : notation.standardForm;
  const title = `Factor ${formatPlainText(quadratic)}`;
  return {
    title,
    problem: title,
    ...describeAnswer(result, notation),
    explanation: createExplanation(result, notation),
    variableName: problem.variable.name,
    answerCheck: checkFactorization(result, format),
  };
}
