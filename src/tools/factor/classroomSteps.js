// The methods that a class uses before it learns the quadratic formula. Each works on the
// quadratic that is left after the common factor, and needs rational roots.
import { createAbsoluteValue, createProduct } from '../../math/expression/constructors.js';
import { ONE, ZERO, areEqual, hasNegativeCoefficient } from '../../math/expression/nodes.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatOperand, formatValue } from '../../typesetting/latex/formatValue.js';
import { joinEqualities } from '../../typesetting/latex/latexHelpers.js';
import { createCheckStep, createOpeningSteps } from './sharedSteps.js';

function formatSquare(term) {
  return /^([\d.]+|[a-z]|\\theta )$/i.test(term) ? `${term}^2` : `(${term})^2`;
}

function createPairStep([first, second], sum, { format }, productHint = '') {
  const [productLatex, sumLatex] = [createProduct(first, second), sum].map((value) =>
    formatValue(value, format),
  );
  const [left, right] = [first, second].map((value) => formatOperand(value, format));
  return {
    text: `Find two numbers that multiply to ${formatPlainText(productLatex)}${productHint} and add to ${formatPlainText(sumLatex)}.`,
    expr: `${left} \\cdot ${right} = ${productLatex} \\\\ ${left} + ${right} = ${sumLatex}`,
  };
}

function formatFactorization({ reduced, linearFactors }, notation) {
  return joinEqualities(
    notation.formatQuadratic(reduced),
    notation.formatLinearFactors(linearFactors),
  );
}

/** Returns the terms p and q of a linear factor p ± q. */
function formatFactorTerms({ linearFactors: [{ slope, intercept }] }, { x, y, formatTerms }) {
  return [formatTerms([slope, x]), formatTerms([createAbsoluteValue(intercept), y])];
}

function createSharedVariableSteps(result, notation) {
  const text = `Both terms contain ${formatPlainText(notation.x)}, so pull it out.`;
  return [{ text, expr: formatFactorization(result, notation) }];
}

function createDifferenceOfSquaresSteps(result, notation) {
  const [p, q] = formatFactorTerms(result, notation);
  return [
    {
      text: 'Write each term as a square.',
      expr: `${notation.formatQuadratic(result.reduced)} = ${formatSquare(p)} - ${formatSquare(q)}`,
    },
    {
      text: 'A difference of squares, p² − q², is (p + q)(p − q).',
      expr: formatFactorization(result, notation),
    },
  ];
}

function createPerfectSquareSteps(result, notation) {
  const [p, q] = formatFactorTerms(result, notation);
  const [operator, sign] = hasNegativeCoefficient(result.reduced.b) ? ['-', '−'] : ['+', '+'];
  const pattern = `${formatSquare(p)} ${operator} 2 \\cdot ${p} \\cdot ${q} + ${formatSquare(q)}`;
  return [
    {
      text: 'The first and last terms are squares, and the middle term is twice the product of their square roots.',
      expr: `${notation.formatQuadratic(result.reduced)} = ${pattern}`,
    },
    {
      text: `A perfect square, p² ${sign} 2pq + q², is (p ${sign} q)².`,
      expr: formatFactorization(result, notation),
    },
  ];
}

function createFactorPairSteps(result, notation) {
  const pair = result.linearFactors.map(({ intercept }) => intercept);
  return [
    createPairStep(pair, result.reduced.b, notation),
    { text: 'Put one number in each bracket.', expr: formatFactorization(result, notation) },
  ];
}

function createGroupingSteps(result, notation) {
  const { x, y, formatTerms, formatQuadratic, formatLinearFactor, formatLinearFactors } = notation;
  const [first, second] = result.linearFactors;
  const pair = [
    createProduct(second.slope, first.intercept),
    createProduct(first.slope, second.intercept),
  ];
  const bracket = formatLinearFactor(first);
  return [
    createPairStep(pair, result.reduced.b, notation, ' (the first coefficient times the last)'),
    { text: 'Use them to split the middle term.', expr: formatQuadratic(result.reduced, pair) },
    {
      text: 'Factor the first two terms, then the last two.',
      expr: formatTerms([second.slope, `${x} ${bracket}`], [second.intercept, `${y} ${bracket}`]),
    },
    {
      text: 'Pull out the bracket that they share.',
      expr: formatLinearFactors(result.linearFactors),
    },
  ];
}

function selectMethod({ reduced, discriminantSign }) {
  if (areEqual(reduced.c, ZERO)) return ['Common factor', createSharedVariableSteps];
  if (areEqual(reduced.b, ZERO)) return ['Difference of squares', createDifferenceOfSquaresSteps];
  if (discriminantSign === 0) return ['Perfect square', createPerfectSquareSteps];
  return areEqual(reduced.a, ONE)
    ? ['Factor pair', createFactorPairSteps]
    : ['Grouping', createGroupingSteps];
}

/** Returns `{ label, steps }`, or null if no classroom method applies. */
export function createClassroomMethod(problem, result, notation) {
  const isMonomial = areEqual(problem.b, ZERO) && areEqual(problem.c, ZERO);
  if (!result.hasRationalRoots || isMonomial) return null;

  const [label, createMethodSteps] = selectMethod(result);
  const steps = [
    ...createOpeningSteps(problem, result, notation),
    ...createMethodSteps(result, notation),
  ];
  if (!areEqual(result.commonFactor, ONE)) {
    steps.push({
      text: 'Put the common factor back in front.',
      expr: notation.formatFactoredForm(result),
    });
  }
  return { label, steps: [...steps, createCheckStep(problem, result, notation)] };
}
