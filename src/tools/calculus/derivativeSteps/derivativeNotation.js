import { formatSymbolName, joinEqualities } from '../../../typesetting/latex/latexHelpers.js';

// The letters for the parts of a rule, by how deeply the rule is nested in others.
const LETTER_PAIRS = [
  ['u', 'v'],
  ['p', 'q'],
  ['r', 's'],
  ['w', 'z'],
  ['g', 'h'],
  ['m', 'n'],
];

/** Returns the two letters for the parts of a rule at `depth`, or undefined if none are left. */
export function getPartLetters({ variable, depth }) {
  return LETTER_PAIRS.filter((pair) => !pair.includes(variable.name))[depth];
}

export function formatOperator(latex, variable) {
  return `\\frac{d}{d${formatSymbolName(variable.name)}}(${latex})`;
}

/** Writes the left side of a rule's result, after the `label` that an outer rule gave it. */
export function formatSubject({ expression }, { writer, variable, label }) {
  const subject = formatOperator(writer.formatNode(expression), variable);
  return label ? `${label} = ${subject}` : subject;
}

/** Writes a rule's result, with the `intermediateSides` that lead to it. */
export function formatResult(rule, context, ...intermediateSides) {
  const derivative = context.writer.formatNode(rule.derivative);
  return joinEqualities(formatSubject(rule, context), ...intermediateSides, derivative);
}

/** Like formatResult, for a rule whose earlier steps have already shown what it differentiates. */
export function formatConclusion(rule, context, ...intermediateSides) {
  const derivative = context.writer.formatNode(rule.derivative);
  const subject = context.label ?? formatSubject(rule, context);
  return joinEqualities(subject, ...intermediateSides, derivative);
}
