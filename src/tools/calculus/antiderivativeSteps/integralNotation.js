import { ONE, ZERO, areEqual } from '../../../math/expression/nodes.js';
import { splitConstantFactor } from '../../../math/expression/productParts.js';
import {
  bracketOperand,
  formatSymbolName,
  joinEqualities,
} from '../../../typesetting/latex/latexHelpers.js';

export function formatDifferential(variable) {
  return `d${formatSymbolName(variable.name)}`;
}

/** Writes `2x dx`, or `dx` alone for the factor 1. */
export function formatWithDifferential(factor, variable, writer) {
  const coefficient = writer.formatCoefficient(factor);
  const space = ['', '-'].includes(coefficient) ? '' : ' \\, ';
  return coefficient + space + formatDifferential(variable);
}

export function formatIntegral({ integrand, variable }, writer) {
  const body = areEqual(integrand, ONE)
    ? ''
    : `${bracketOperand(writer.formatNode(integrand))} \\,`;
  return `\\int ${body} ${formatDifferential(variable)}`;
}

/** Like formatIntegral, with the integrand's constant factor in front of the integral sign. */
export function formatScaledIntegral({ integrand, variable }, writer) {
  if (areEqual(integrand, ZERO)) return formatIntegral({ integrand, variable }, writer);
  const [constant, rest] = splitConstantFactor(integrand);
  return `${writer.formatCoefficient(constant)} ${formatIntegral({ integrand: rest, variable }, writer)}`.trim();
}

/** Writes `∫ f dx = F`, with the `intermediateSides` between the two. */
export function formatSolvedIntegral(rule, writer, ...intermediateSides) {
  return joinEqualities(
    formatScaledIntegral(rule, writer),
    ...intermediateSides,
    writer.formatNode(rule.antiderivative),
  );
}

/** Returns the letter for a parameter of a formula: `letter`, unless the variable has it. */
export function getParameterLetter(letter, variable) {
  return variable.name === letter ? 'k' : letter;
}
