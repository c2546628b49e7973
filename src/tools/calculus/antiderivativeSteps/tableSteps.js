// The integrals that take one step: a table entry, a constant multiple of one, or a sum of those.
import { createQuotient, createSum } from '../../../math/expression/constructors.js';
import {
  E,
  ONE,
  areEqual,
  getExponent,
  isPositiveIntegerNode,
} from '../../../math/expression/nodes.js';
import { formatFraction } from '../../../typesetting/latex/latexHelpers.js';
import { joinFormulas } from '../createStepWriter.js';
import {
  formatDifferential,
  formatIntegral,
  formatSolvedIntegral,
  getParameterLetter,
} from './integralNotation.js';

const FORMULA_TEXTS = {
  constant: 'The integral of a constant is that constant times the variable.',
  power: 'Use the power rule: add 1 to the exponent, then divide by the new exponent.',
  reciprocal: 'The integral of a reciprocal is the logarithm of the absolute value.',
  exponential: 'Use the exponential rule: divide by the natural logarithm of the base.',
  function: 'Use the table of standard integrals.',
  arctangent: 'Use the standard integral for a sum of squares.',
  arcsine: 'Use the standard integral for the root of a difference of squares.',
  differenceOfSquares: 'Use the standard integral for a difference of squares.',
};

// Each takes the LaTeX of the variable and of the parameter, and gives the denominator of the
// integrand and the antiderivative.
const GENERAL_FORMULAS = {
  arctangent: (x, a) => [`${x}^{2} + ${a}^{2}`, `\\frac{1}{${a}} \\arctan(\\frac{${x}}{${a}})`],
  arcsine: (x, a) => [`\\sqrt{${a}^{2} - ${x}^{2}}`, `\\arcsin(\\frac{${x}}{${a}})`],
  differenceOfSquares: (x, a) => [
    `${x}^{2} - ${a}^{2}`,
    `\\frac{1}{2${a}} \\ln \\left| \\frac{${x} - ${a}}{${x} + ${a}} \\right|`,
  ],
};

const getUnscaledRule = (rule) => (rule.name === 'constantMultiple' ? rule.children[0] : rule);

/** True for a multiple of a table integral. */
export function isTableTerm(rule) {
  return getUnscaledRule(rule).name === 'table';
}

const needsGeneralFormula = ({ radius = ONE, scale = ONE }) =>
  !areEqual(radius, ONE) || !areEqual(scale, ONE);

/** True for an integral that a student writes down without working. */
export function isImmediate(rule) {
  const unscaled = getUnscaledRule(rule);
  if (unscaled.name === 'sum') return unscaled.children.every(isImmediate);
  return unscaled.name === 'table' && !needsGeneralFormula(unscaled);
}

function describeFormula({ formula, integrand }) {
  return formula === 'exponential' && areEqual(integrand.base, E)
    ? 'The natural exponential function is its own antiderivative.'
    : FORMULA_TEXTS[formula];
}

function listPowerRuleSides({ integrand, variable }, constant, writer) {
  const exponent = getExponent(integrand);
  const newExponent = createSum(exponent, 1);
  const coefficient = writer.formatCoefficient(constant);
  const quotient = formatFraction(
    writer.formatPower(variable, newExponent),
    writer.formatNode(newExponent),
  );
  const scaledQuotient = ['', '-'].includes(coefficient)
    ? coefficient + quotient
    : `${coefficient} \\cdot ${quotient}`;
  if (isPositiveIntegerNode(exponent)) return [scaledQuotient];
  const power = writer.formatPower(variable, exponent);
  return [`${coefficient} \\int ${power} \\, ${formatDifferential(variable)}`, scaledQuotient];
}

function listGeneralFormulaLines(rule, tableRule, writer) {
  const { formula, variable, radius, scale, standardIntegrand } = tableRule;
  const parameter = getParameterLetter('a', variable);
  const [denominator, antiderivative] = GENERAL_FORMULAS[formula](
    writer.formatNode(variable),
    parameter,
  );
  const standardIntegral = formatIntegral({ integrand: standardIntegrand, variable }, writer);
  const coefficient = writer.formatCoefficient(createQuotient(rule.constant ?? ONE, scale));
  return [
    joinFormulas(
      `\\int ${formatFraction(formatDifferential(variable), denominator)} = ${antiderivative}`,
      `${parameter} = ${writer.formatNode(radius)}`,
    ),
    formatSolvedIntegral(rule, writer, `${coefficient} ${standardIntegral}`),
  ];
}

export function explainTableTerm(rule, { writer }) {
  const tableRule = getUnscaledRule(rule);
  const text = describeFormula(tableRule);
  if (needsGeneralFormula(tableRule)) {
    writer.addStep(text, ...listGeneralFormulaLines(rule, tableRule, writer));
    return;
  }
  const sides =
    tableRule.formula === 'power'
      ? listPowerRuleSides(tableRule, rule.constant ?? ONE, writer)
      : [];
  writer.addStep(text, formatSolvedIntegral(rule, writer, ...sides));
}

/** Integrates in one step the terms of a sum that need no working. */
export function explainImmediateTerms(rule, terms, { writer }) {
  const isPower = (term) => ['power', 'constant'].includes(getUnscaledRule(term).formula);
  const method = terms.every(isPower) ? 'the power rule' : 'the standard integrals';
  writer.addStep(`Integrate term by term, with ${method}.`, formatSolvedIntegral(rule, writer));
}
