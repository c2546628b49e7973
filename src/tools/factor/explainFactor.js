import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatSyntax } from '../../typesetting/latex/formatSyntax.js';
import { formatEquation, formatExact } from '../../typesetting/latex/formatValue.js';
import { createClassroomMethod } from './classroomSteps.js';
import { createFactorNotation } from './factorNotation.js';
import { formatRoots } from './formatRoots.js';
import { createFormulaSteps } from './formulaSteps.js';

const NO_REAL_FACTORS = 'No real factors';

function isRounded({ leadingFactor, linearFactors }, format) {
  const constants = [
    leadingFactor,
    ...linearFactors.flatMap(({ slope, intercept }) => [slope, intercept]),
  ];
  return constants.some((constant) => formatExact(constant, format) === null);
}

function describeAnswer(result, notation) {
  const { format } = notation;
  const roots = formatRoots(result, notation);
  const tiles = [
    { label: 'Discriminant', expr: formatEquation('\\Delta', result.discriminant, format) },
    { label: ['Complex roots', 'Repeated root', 'Roots'][result.realRoots.length], expr: roots },
  ];
  const answer = { heading: 'Factored form', tiles };
  if (result.discriminantSign < 0) {
    const summary = `${NO_REAL_FACTORS}; ${formatPlainText(roots)}`;
    return { summary, answer: { ...answer, message: NO_REAL_FACTORS } };
  }

  const line = `${isRounded(result, format) ? '\\approx ' : ''}${notation.formatFactoredForm(result)}`;
  const notes = result.hasRationalRoots
    ? []
    : ['It does not factor over the integers, because it has an irrational root.'];
  return { summary: formatPlainText(line), answer: { ...answer, lines: [line], notes } };
}

export function explainFactor(problem, result, format) {
  const notation = createFactorNotation(problem, format);
  const quadratic = problem.syntax
    ? formatSyntax(problem.syntax)
    : notation.formatQuadratic(problem);
  const title = `Factor ${formatPlainText(quadratic)}`;

  const steps = createFormulaSteps(problem, result, notation);
  const classroomMethod = createClassroomMethod(problem, result, notation);
  const methods = classroomMethod ? [{ label: 'Formula', steps }, classroomMethod] : undefined;
  return {
    title,
    problem: title,
    ...describeAnswer(result, notation),
    explanation: { steps, methods },
  };
}
