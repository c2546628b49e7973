import { createNegation, createProduct } from '../../math/expression/constructors.js';
import { ONE, areEqual } from '../../math/expression/nodes.js';
import { formatDiscriminantSubstitution } from '../../typesetting/latex/formatQuadraticRoots.js';
import { formatEquation, formatOperand, formatValue } from '../../typesetting/latex/formatValue.js';
import { formatFraction, joinEqualities } from '../../typesetting/latex/latexHelpers.js';
import { formatRoots } from './formatRoots.js';
import { createCheckStep, createOpeningSteps } from './sharedSteps.js';

const QUADRATIC_FORMULA = '\\frac{-b \\pm \\sqrt{\\Delta}}{2a}';

/** (−b `operator` `radical`)/2a with the values of a and b. */
function formatRootFraction({ a, b }, operator, radical, format) {
  const numerator = `${formatValue(createNegation(b), format)} ${operator} ${radical}`;
  return formatFraction(numerator, formatValue(createProduct(2, a), format));
}

function formatQuadraticFormula(problem, result, { x, y, format, formatTerms }) {
  const simplifiedRadical =
    result.discriminantSign < 0
      ? formatTerms([result.discriminantRoot, 'i'])
      : formatOperand(result.discriminantRoot, format);
  const radicals = [`\\sqrt{${formatValue(result.discriminant, format)}}`, simplifiedRadical];
  const fractions = radicals.map((radical) => formatRootFraction(problem, '\\pm', radical, format));
  // The general formula would be confusing where the problem itself uses a or b as a variable.
  const generalForms = /^[ab]$/.test(x) || /^[ab]$/.test(y) ? [] : [QUADRATIC_FORMULA];
  return joinEqualities(x, ...[...generalForms, ...fractions].map((side) => `${side} ${y}`));
}

function formatRootValue(leftSide, fraction, root, { y, format, formatTerms }) {
  if (y) return joinEqualities(leftSide, `${fraction} ${y}`, formatTerms([root, y]));
  const isSimplified = joinEqualities(fraction, formatValue(root, format)) === fraction;
  return formatEquation(isSimplified ? leftSide : `${leftSide} = ${fraction}`, root, format);
}

function createTwoRootSteps(problem, result, notation) {
  const { x, format } = notation;
  const radical = formatOperand(result.discriminantRoot, format);
  // The minus sign gives the smaller root only if a is positive.
  const signs = result.opensUpward ? ['minus', 'plus'] : ['plus', 'minus'];
  const rootSteps = result.realRoots.map((root, index) => {
    const fraction = formatRootFraction(
      problem,
      signs[index] === 'plus' ? '+' : '-',
      radical,
      format,
    );
    return {
      text: `Take the ${signs[index]} sign for the ${index === 0 ? 'first' : 'second'} root.`,
      expr: formatRootValue(`${x}_${index + 1}`, fraction, root, notation),
    };
  });
  const expr = formatQuadraticFormula(problem, result, notation);
  return [{ text: 'Δ is positive, so there are two real roots.', expr }, ...rootSteps];
}

function createRepeatedRootStep(problem, result, notation) {
  const fraction = formatRootFraction(problem, '', '', notation.format);
  return {
    text: 'Δ is 0, so there is one repeated root: −b divided by 2a.',
    expr: formatRootValue(notation.x, fraction, result.center, notation),
  };
}

function createComplexRootSteps(problem, result, notation) {
  return [
    {
      text: 'Δ is negative, so there are no real roots and no real factors. The square root of a negative number is a multiple of i.',
      expr: formatQuadraticFormula(problem, result, notation),
    },
    { text: 'Simplify to get the two complex roots.', expr: formatRoots(result, notation) },
  ];
}

function createFactorStep(problem, result, { formatQuadratic, formatFactoredForm }) {
  const sentences = [
    result.discriminantSign === 0
      ? 'A repeated root gives the same factor twice.'
      : 'Each root gives one factor.',
  ];
  if (result.linearFactors.some(({ slope }) => !areEqual(slope, ONE))) {
    sentences.push('Multiply a factor by the denominator of its root to clear the fraction.');
  }
  if (!areEqual(result.leadingFactor, ONE)) {
    sentences.push(
      `Keep the ${result.hasRationalRoots ? 'common factor' : 'leading coefficient'} in front.`,
    );
  }
  return {
    text: sentences.join(' '),
    expr: joinEqualities(formatQuadratic(problem), formatFactoredForm(result)),
  };
}

/** The steps through the discriminant and the quadratic formula. */
export function createFormulaSteps(problem, result, notation) {
  const { format } = notation;
  const substitution = `\\Delta = b^2 - 4ac = ${formatDiscriminantSubstitution(problem, format)}`;
  const steps = [
    ...createOpeningSteps(problem, result, notation),
    {
      text: areEqual(result.commonFactor, ONE)
        ? 'Work out the discriminant.'
        : 'Work out the discriminant from the original coefficients.',
      expr: formatEquation(substitution, result.discriminant, format),
    },
  ];
  if (result.discriminantSign < 0)
    return [...steps, ...createComplexRootSteps(problem, result, notation)];

  const rootSteps =
    result.discriminantSign === 0
      ? [createRepeatedRootStep(problem, result, notation)]
      : createTwoRootSteps(problem, result, notation);
  return [
    ...steps,
    ...rootSteps,
    createFactorStep(problem, result, notation),
    createCheckStep(problem, result, notation),
  ];
}
