import { createNegation, createProduct } from '../../math/expression/constructors.js';
import { ONE, areEqual, isIntegerNode, isRationalNode } from '../../math/expression/nodes.js';
import { formatDiscriminantSubstitution } from '../../typesetting/latex/formatQuadraticRoots.js';
import { formatEquation, formatOperand, formatValue } from '../../typesetting/latex/formatValue.js';
import { formatFraction, joinEqualities } from '../../typesetting/latex/latexHelpers.js';
import { formatRoots } from './formatRoots.js';
import { createCheckStep, createOpeningSteps } from './sharedSteps.js';

/** The coefficients are A, B and C where the problem itself uses a, b or c. */
function getCoefficientNames({ x, y }) {
  const names = ['a', 'b', 'c'];
  return names.includes(x) || names.includes(y) ? ['A', 'B', 'C'] : names;
}

function createDiscriminantStep(result, notation) {
  const { format } = notation;
  const [a, b, c] = getCoefficientNames(notation);
  const formula = `\\Delta = ${b}^2 - 4${a}${c} = ${formatDiscriminantSubstitution(result, format)}`;
  const expr = formatEquation(formula, result.discriminant, format);
  const isReduced = !result.isMonomial && !areEqual(result.commonFactor, ONE);
  const text = `Work out the discriminant${isReduced ? ' from the original coefficients' : ''}.`;
  if (!result.syntax) return { text, expr };

  const coefficients = Object.entries({ [a]: result.a, [b]: result.b, [c]: result.c }).map(
    ([name, value]) => `${name} = ${formatValue(value, format)}`,
  );
  return { text, expr: `${coefficients.join(',\\quad ')} \\\\ ${expr}` };
}

/** (−b + `radicalTerm`)/2a with the values of a and b. */
function formatRootFraction({ a, b }, radicalTerm, format) {
  const numerator = `${formatValue(createNegation(b), format)} ${radicalTerm}`;
  return formatFraction(numerator, formatValue(createProduct(2, a), format));
}

/** Returns √Δ as substituted, and simplified. */
function formatRadicals({ discriminant, discriminantSign, discriminantRoot }, notation) {
  const substituted = `\\sqrt{${formatValue(discriminant, notation.format)}}`;
  if (discriminantSign < 0) return [substituted, notation.formatTerms([discriminantRoot, 'i'])];
  // 0.2√10735 is no simpler than √429.4.
  const isFraction = isRationalNode(discriminant) && !isIntegerNode(discriminant);
  const isSimplest = isFraction && notation.format.useDecimals && !isRationalNode(discriminantRoot);
  return [substituted, isSimplest ? substituted : formatOperand(discriminantRoot, notation.format)];
}

function formatQuadraticFormula(result, radicals, notation) {
  const { x, y, format } = notation;
  const [a, b] = getCoefficientNames(notation);
  const sides = [
    formatFraction(`-${b} \\pm \\sqrt{\\Delta}`, `2${a}`),
    ...radicals.map((radical) => formatRootFraction(result, `\\pm ${radical}`, format)),
  ];
  return joinEqualities(x, ...sides.map((side) => `${side} ${y}`));
}

function formatRootValue(leftSide, fraction, root, { y, format, formatTerms }) {
  const isSimplified = joinEqualities(fraction, formatValue(root, format)) === fraction;
  const sides = isSimplified ? leftSide : `${leftSide} = ${fraction} ${y}`;
  return y ? `${sides} = ${formatTerms([root, y])}` : formatEquation(sides, root, format);
}

function createTwoRootSteps(result, notation) {
  const radicals = formatRadicals(result, notation);
  const rootSteps = result.realRoots.map((root, index) => {
    // The minus sign gives the smaller root only if a is positive.
    const [sign, operator] = result.opensUpward === (index === 0) ? ['minus', '-'] : ['plus', '+'];
    const fraction = formatRootFraction(result, `${operator} ${radicals[1]}`, notation.format);
    return {
      text: `Take the ${sign} sign for the ${index === 0 ? 'first' : 'second'} root.`,
      expr: formatRootValue(`${notation.x}_${index + 1}`, fraction, root, notation),
    };
  });
  const expr = formatQuadraticFormula(result, radicals, notation);
  return [{ text: 'Δ is positive, so there are two real roots.', expr }, ...rootSteps];
}

function createRepeatedRootSteps(result, notation) {
  const { x, y, format } = notation;
  const [a, b] = getCoefficientNames(notation);
  const formula = `${x} = ${formatFraction(`-${b}`, `2${a}`)} ${y}`;
  const fraction = formatRootFraction(result, '', format);
  const expr = formatRootValue(formula, fraction, result.center, notation);
  return [{ text: 'Δ is 0, so there is one repeated root.', expr }];
}

function createComplexRootSteps(result, notation) {
  return [
    {
      text: 'Δ is negative, so there are no real roots and no real factors. The square root of a negative number is a multiple of i.',
      expr: formatQuadraticFormula(result, formatRadicals(result, notation), notation),
    },
    { text: 'Simplify to get the two complex roots.', expr: formatRoots(result, notation) },
  ];
}

function createFactorStep(result, { standardForm, factoredForm }) {
  const { discriminantSign, linearFactors, leadingFactor, hasRationalRoots } = result;
  const sentences = [
    discriminantSign === 0
      ? 'A repeated root gives the same factor twice.'
      : 'Each root gives one factor.',
  ];
  if (linearFactors.some(({ slope }) => !areEqual(slope, ONE))) {
    sentences.push(
      hasRationalRoots
        ? 'Multiply a factor by the denominator of its root to clear the fraction.'
        : 'Share the leading coefficient between the factors to clear the fractions.',
    );
  }
  if (!areEqual(leadingFactor, ONE)) {
    const isCommon = hasRationalRoots || !areEqual(leadingFactor, result.a);
    sentences.push(`Keep the ${isCommon ? 'common factor' : 'leading coefficient'} in front.`);
  }
  return { text: sentences.join(' '), expr: `${standardForm} = ${factoredForm}` };
}

const ROOT_STEP_BUILDERS = [createComplexRootSteps, createRepeatedRootSteps, createTwoRootSteps];

/** The steps through the discriminant and the quadratic formula. */
export function createFormulaSteps(result, notation) {
  const steps = [
    ...createOpeningSteps(result, notation),
    createDiscriminantStep(result, notation),
    ...ROOT_STEP_BUILDERS[result.realRoots.length](result, notation),
  ];
  if (result.discriminantSign < 0 || result.isMonomial) return steps;
  return [...steps, createFactorStep(result, notation), createCheckStep(result, notation)];
}
