import { multiplyFactors } from '../../../math/calculus/integration/rational/factorDenominator.js';
import { divideConstants, simplifyConstant } from '../../../math/expression/constantArithmetic.js';
import { createNegation, createPower } from '../../../math/expression/constructors.js';
import { ONE, ZERO, areEqual, convertToNode } from '../../../math/expression/nodes.js';
import { substituteExpression } from '../../../math/expression/transform.js';
import { getCoefficients } from '../../../math/polynomial/getCoefficients.js';
import {
  bracketOperand,
  formatFraction,
  joinEqualities,
  joinTerms,
} from '../../../typesetting/latex/latexHelpers.js';
import { joinFormulas } from '../createStepWriter.js';
import { formatIntegral, formatScaledIntegral } from './integralNotation.js';

// C is the constant of integration, and F the antiderivative.
const UNKNOWN_LETTERS = [...'ABDEGHJKLMNPR'];

/** Adds to each fraction the `letters` of its unknowns, and its `numerator` such as `Ax + B`. */
function nameUnknowns({ fractions, variable }, writer) {
  const unusedLetters = UNKNOWN_LETTERS.filter((letter) => letter !== variable.name);
  return fractions.map((fraction) => {
    const letters = unusedLetters.splice(0, fraction.values.length);
    return { ...fraction, letters, numerator: letters.join(` ${writer.formatNode(variable)} + `) };
  });
}

function formatClearedTerm({ letters, numerator, cofactors }, writer) {
  const multiplier = multiplyFactors(cofactors);
  if (areEqual(multiplier, ONE)) return numerator;
  const multiplierLatex = bracketOperand(writer.formatNode(multiplier));
  return `${letters.length > 1 ? `(${numerator})` : numerator} ${multiplierLatex}`;
}

/** At the root of a linear factor, every other term vanishes. */
function formatRootEquation(fraction, { variable, numerator }, writer) {
  const [letter] = fraction.letters;
  const [intercept, slope] = getCoefficients(fraction.base, variable);
  const root = divideConstants(createNegation(intercept), slope);
  const evaluateAtRoot = (node) => simplifyConstant(substituteExpression(node, variable, root));
  const multiple = writer.formatCoefficient(evaluateAtRoot(multiplyFactors(fraction.cofactors)));
  return `${writer.formatIdentity([variable, root])}: \\quad ${writer.formatNode(evaluateAtRoot(numerator))} = ${multiple} ${letter}`;
}

function formatCoefficientEquation(row, letters, writer) {
  const entries = row.map(convertToNode);
  const terms = letters.flatMap((letter, index) =>
    areEqual(entries[index], ZERO)
      ? []
      : [`${writer.formatCoefficient(entries[index])} ${letter}`.trim()],
  );
  return `${joinTerms(terms)} = ${writer.formatNode(entries[letters.length])}`;
}

function explainEquations(rule, fractions, writer) {
  const hasDistinctLinearFactors = fractions.every(
    ({ exponent, values }) => exponent === 1 && values.length === 1,
  );
  if (hasDistinctLinearFactors) {
    writer.addStep(
      'Put in each root of the denominator, which leaves one unknown at a time.',
      ...fractions.map((fraction) => formatRootEquation(fraction, rule, writer)),
    );
    return;
  }
  const letters = fractions.flatMap((fraction) => fraction.letters);
  writer.addStep(
    'Multiply out, and equate the coefficients of each power, from the highest down.',
    ...rule.equations.map((row) => formatCoefficientEquation(row, letters, writer)).reverse(),
  );
}

export function explainPartialFractions(rule, { writer, explainPart, subject = rule }) {
  const { formatNode } = writer;
  const [child] = rule.children;
  const fractions = nameUnknowns(rule, writer);
  const given = formatNode(rule.integrand);
  const factored = formatFraction(formatNode(rule.numerator), formatNode(rule.denominator));
  if (given !== factored) writer.addStep('Factor the denominator.', `${given} = ${factored}`);

  const forms = fractions.map(({ numerator, base, exponent }) =>
    formatFraction(numerator, formatNode(createPower(base, exponent))),
  );
  writer.addStep('Write the form of the partial fractions.', `${factored} = ${joinTerms(forms)}`);
  const clearedTerms = fractions.map((fraction) => formatClearedTerm(fraction, writer));
  writer.addStep(
    'Multiply by the denominator.',
    `${formatNode(rule.numerator)} = ${joinTerms(clearedTerms)}`,
  );
  explainEquations(rule, fractions, writer);

  const solutions = fractions.flatMap(({ letters, values }) =>
    letters.map((letter, index) => `${letter} = ${formatNode(values[index])}`),
  );
  writer.addStep('Solve for the constants.', joinFormulas(...solutions));
  writer.addStep(
    'Write the integral with the partial fractions.',
    joinEqualities(formatIntegral(rule, writer), formatScaledIntegral(child, writer)),
  );
  explainPart(child, { subject });
}
