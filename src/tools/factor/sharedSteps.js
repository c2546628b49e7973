// The steps that both methods start and end with.
import { multiplyConstants } from '../../math/expression/constantArithmetic.js';
import { createNegation } from '../../math/expression/constructors.js';
import { ONE, ZERO, areEqual, isRationalNode } from '../../math/expression/nodes.js';
import { formatDerivation, markRounded } from '../../typesetting/latex/formatDerivation.js';
import { formatSyntax } from '../../typesetting/latex/formatSyntax.js';

const removeSpacing = (latex) => latex.replace(/[ {}]/g, '');

function createStandardFormSteps({ syntax }, notation) {
  if (!syntax) return [];
  const typedForm = formatSyntax(syntax);
  const isEquation = syntax.type === 'equation';
  const standardForm = notation.standardForm + (isEquation ? ' = 0' : '');
  if (removeSpacing(typedForm) === removeSpacing(standardForm)) return [];

  return isEquation
    ? [{ text: 'Move every term to one side and collect like terms.', expr: standardForm }]
    : [{ text: 'Write it in standard form.', expr: `${typedForm} = ${standardForm}` }];
}

export function createOpeningSteps(result, notation) {
  const { standardForm, reducedForm, formatMultiple } = notation;
  const steps = createStandardFormSteps(result, notation);
  if (result.isMonomial) {
    steps.push({ text: 'A single term is already factored.', expr: standardForm });
  } else if (!areEqual(result.commonFactor, ONE)) {
    const multiple = formatMultiple(result.commonFactor, reducedForm);
    steps.push({ text: 'Pull out the common factor.', expr: `${standardForm} = ${multiple}` });
  }
  return steps;
}

/** Multiplies each term of one factor by each term of the other. */
function expandByTerms({ linearFactors: [first, second] }, { formatQuadratic }) {
  const a = multiplyConstants(first.slope, second.slope);
  const c = multiplyConstants(first.intercept, second.intercept);
  const middleCoefficients = [
    multiplyConstants(first.slope, second.intercept),
    multiplyConstants(first.intercept, second.slope),
  ];
  return {
    text: 'Expand to check.',
    expansion: formatQuadratic({ a, c }, middleCoefficients),
    constants: [a, c, ...middleCoefficients],
  };
}

/** (x − 1 + √2)(x − 1 − √2) is (x − 1)² − 2. */
function expandConjugates({ center, offset }, { y, formatTerms, formatLinearFactor }) {
  const sharedPart = formatLinearFactor({ slope: ONE, intercept: createNegation(center) });
  const constant = multiplyConstants(-1, offset, offset);
  return {
    text: 'Expand to check. The brackets multiply to a difference of squares.',
    expansion: formatTerms([ONE, `${sharedPart}^2`], [constant, y && `${y}^2`]),
    constants: [constant],
  };
}

export function createCheckStep(result, notation) {
  const { center, hasRationalRoots, leadingFactor } = result;
  const { factoredForm, standardForm, formatMultiple, format } = notation;
  const areConjugates = !hasRationalRoots && isRationalNode(center) && !areEqual(center, ZERO);
  const expandFactors = areConjugates ? expandConjugates : expandByTerms;
  const { text, expansion, constants } = expandFactors(result, notation);
  const product = markRounded(formatMultiple(leadingFactor, expansion), constants, format);
  return { text, expr: formatDerivation(factoredForm, product, standardForm) };
}
