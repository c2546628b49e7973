import {
  formatFraction,
  formatFunctionName,
  joinEqualities,
  joinTerms,
} from '../../../typesetting/latex/latexHelpers.js';
import { joinFormulas } from '../createStepWriter.js';
import {
  formatIntegral,
  formatScaledIntegral,
  formatSolvedIntegral,
  getParameterLetter,
} from './integralNotation.js';

function formatSecantFormula({ integrand, variable, partner, signs, exponent }, writer) {
  const x = writer.formatNode(variable);
  const n = getParameterLetter('n', variable);
  const formatPower = (power) => `${formatFunctionName(integrand.base.name)}^{${power}} ${x}`;
  const formatPowerIntegral = (power) => `\\int ${formatPower(power)} \\, d${x}`;
  const terms = [
    formatFraction(`${formatPower(`${n} - 2`)} ${writer.formatNode(partner)}`, `${n} - 1`),
    `${formatFraction(`${n} - 2`, `${n} - 1`)} ${formatPowerIntegral(`${n} - 2`)}`,
  ].map((term, index) => (signs[index] < 0 ? `-${term}` : term));
  return {
    formula: `${formatPowerIntegral(n)} = ${joinTerms(terms)}`,
    values: `${n} = ${exponent}`,
  };
}

function formatQuadraticFormula({ integrand, variable, constantTerm, exponent }, writer) {
  const x = writer.formatNode(variable);
  const [n, c, Q] = ['n', 'c', 'Q'].map((letter) => getParameterLetter(letter, variable));
  const formatPowerIntegral = (power) => `\\int \\frac{d${x}}{${Q}^{${power}}}`;
  const divisor = `2${c}(${n} - 1)`;
  const terms = [
    formatFraction(x, `${divisor}${Q}^{${n} - 1}`),
    `${formatFraction(`2${n} - 3`, divisor)} ${formatPowerIntegral(`${n} - 1`)}`,
  ];
  return {
    formula: `${formatPowerIntegral(n)} = ${joinTerms(terms)}`,
    values: joinFormulas(
      `${Q} = ${writer.formatNode(integrand.base)}`,
      `${c} = ${writer.formatNode(constantTerm)}`,
      `${n} = ${exponent}`,
    ),
  };
}

const FORMULAS = {
  secant: {
    text: 'Use the reduction formula, which comes from integration by parts.',
    formatFormula: formatSecantFormula,
  },
  quadratic: {
    text: 'Use the reduction formula for a power of a quadratic with no linear term.',
    formatFormula: formatQuadraticFormula,
  },
};

export function explainReduction(rule, { writer, explainPart, statedFormulas }) {
  const [child] = rule.children;
  const { text, formatFormula } = FORMULAS[rule.formula];
  const { formula, values } = formatFormula(rule, writer);
  if (!statedFormulas.has(formula)) writer.addStep(text, formula);
  statedFormulas.add(formula);

  const reduced = joinTerms([
    writer.formatNode(rule.boundaryTerm),
    formatScaledIntegral(child, writer),
  ]);
  writer.addStep(
    'Apply the reduction formula.',
    values,
    joinEqualities(formatIntegral(rule, writer), reduced),
  );
  explainPart(child);
  writer.addStep('Put this result into the reduction formula.', formatSolvedIntegral(rule, writer));
}
