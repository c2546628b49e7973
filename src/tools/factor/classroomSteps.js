// The methods that a class uses before it learns the quadratic formula. Each works on the
// quadratic that is left after the common factor, and needs rational roots.
import { createAbsoluteValue, createProduct } from '../../math/expression/constructors.js';
import { ONE, ZERO, areEqual, hasNegativeCoefficient } from '../../math/expression/nodes.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatOperand, formatValue } from '../../typesetting/latex/formatValue.js';
import { formatRaised } from '../../typesetting/latex/latexHelpers.js';
import { createCheckStep, createOpeningSteps } from './sharedSteps.js';

const formatSquare = (term) => formatRaised(term, 2);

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

function formatFactorization({ reducedForm, linearFactors }) {
  return `${reducedForm} = ${linearFactors}`;
}

/** Returns the terms A and B of a linear factor A ± B. */
function formatFactorTerms({ linearFactors: [{ slope, intercept }] }, { x, y, formatTerms }) {
  return [formatTerms([slope, x]), formatTerms([createAbsoluteValue(intercept), y])];
}

function createSharedVariableSteps(result, notation) {
  const text = `Both terms contain ${formatPlainText(notation.x)}, so pull it out.`;
  return [{ text, expr: formatFactorization(notation) }];
}

function createDifferenceOfSquaresSteps(result, notation) {
  const [first, second] = formatFactorTerms(result, notation);
  return [
    {
      text: 'Write each term as a square.',
      expr: `${notation.reducedForm} = ${formatSquare(first)} - ${formatSquare(second)}`,
    },
    {
      text: 'A difference of squares, A² − B², is (A + B)(A − B).',
      expr: formatFactorization(notation),
    },
  ];
}

function createPerfectSquareSteps(result, notation) {
  const [first, second] = formatFactorTerms(result, notation);
  const [operator, sign] = hasNegativeCoefficient(result.reduced.b) ? ['-', '−'] : ['+', '+'];
  const pattern = `${formatSquare(first)} ${operator} 2 \\cdot ${first} \\cdot ${second} + ${formatSquare(second)}`;
  return [
    {
      text: 'The first and last terms are squares, and the middle term is twice the product of their square roots.',
      expr: `${notation.reducedForm} = ${pattern}`,
    },
    {
      text: `A perfect square, A² ${sign} 2AB + B², is (A ${sign} B)².`,
      expr: formatFactorization(notation),
    },
  ];
}

function createFactorPairSteps(result, notation) {
  const pair = result.linearFactors.map(({ intercept }) => intercept);
  return [
    createPairStep(pair, result.reduced.b, notation),
    { text: 'Put one number in each bracket.', expr: formatFactorization(notation) },
  ];
}

function createGroupingSteps(result, notation) {
  const { x, y, formatTerms, formatQuadratic, formatLinearFactor } = notation;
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
      expr: notation.linearFactors,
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
export function createClassroomMethod(result, notation) {
  if (!result.hasRationalRoots || result.isMonomial) return null;

  const [label, createMethodSteps] = selectMethod(result);
  const steps = [...createOpeningSteps(result, notation), ...createMethodSteps(result, notation)];
  if (!areEqual(result.commonFactor, ONE)) {
    steps.push({
      text: 'Put the common factor back in front.',
      expr: notation.factoredForm,
    });
  }
  return { label, steps: [...steps, createCheckStep(result, notation)] };
}
