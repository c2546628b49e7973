// The steps that both methods start and end with.
import { multiplyConstants } from '../../math/expression/constantArithmetic.js';
import { ONE, areEqual } from '../../math/expression/nodes.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatSyntax } from '../../typesetting/latex/formatSyntax.js';
import { joinEqualities } from '../../typesetting/latex/latexHelpers.js';

function createStandardFormSteps(problem, { formatQuadratic }) {
  if (!problem.syntax) return [];
  const typedForm = formatSyntax(problem.syntax);
  const isEquation = problem.syntax.type === 'equation';
  const standardForm = formatQuadratic(problem) + (isEquation ? ' = 0' : '');
  if (formatPlainText(typedForm) === formatPlainText(standardForm)) return [];

  return isEquation
    ? [{ text: 'Move every term to the left side and collect like terms.', expr: standardForm }]
    : [{ text: 'Write it in standard form.', expr: `${typedForm} = ${standardForm}` }];
}

function formatMultiple(factor, sum, { formatTerms }) {
  return areEqual(factor, ONE) ? sum : formatTerms([factor, /[+-]/.test(sum) ? `(${sum})` : sum]);
}

export function createOpeningSteps(problem, { commonFactor, reduced }, notation) {
  const steps = createStandardFormSteps(problem, notation);
  const standardForm = notation.formatQuadratic(problem);
  const multiple = formatMultiple(commonFactor, notation.formatQuadratic(reduced), notation);
  if (multiple !== standardForm) {
    steps.push({ text: 'Pull out the common factor.', expr: `${standardForm} = ${multiple}` });
  }
  return steps;
}

export function createCheckStep(problem, result, notation) {
  const [first, second] = result.linearFactors;
  const products = notation.formatQuadratic(
    {
      a: multiplyConstants(first.slope, second.slope),
      c: multiplyConstants(first.intercept, second.intercept),
    },
    [
      multiplyConstants(first.slope, second.intercept),
      multiplyConstants(first.intercept, second.slope),
    ],
  );
  return {
    text: 'Expand to check.',
    expr: joinEqualities(
      notation.formatFactoredForm(result),
      formatMultiple(result.leadingFactor, products, notation),
      notation.formatQuadratic(problem),
    ),
  };
}
