import { MAX_TEXT_LENGTH } from '../../math/parser/parseExpression.js';
import { MAX_NESTING_DEPTH } from '../../math/parser/writeExplicitSource.js';

const DISPLAYED_OPERATORS = { '-': '−', '*': '×', '^': 'power sign' };

const describeToken = (text) => DISPLAYED_OPERATORS[text] ?? text;

/** A label such as "The function" is mid-sentence here. One such as "A" keeps its case. */
function quoteInField(text, label) {
  return `“${text}” in ${label.replace(/^(The|This|Your) /, (word) => word.toLowerCase())}`;
}

function describeVariableCount(label, { names, maxVariableCount }) {
  const quotedNames = names.map((name) => `“${name}”`).join(', ');
  if (maxVariableCount === 0) return `${label} must be a number, without ${quotedNames}`;
  return `${label} can use ${maxVariableCount === 1 ? 'one letter' : 'two letters'}, but it has ${quotedNames}`;
}

const DESCRIBERS = {
  missingOperand: (label, { text }) => `${label} needs a number after the ${describeToken(text)}`,
  missingLeftOperand: (label, { text }) =>
    `${label} needs a number before the ${describeToken(text)}`,
  missingOperator: (label, { previousText, text }) =>
    `${label} needs a sign or a power between “${previousText}” and “${text}”`,
  unmatchedBracket: (label, { text }) => `${label} has a “${text}” that was never opened`,
  unexpectedText: (label, { text }) => `${label} can't contain “${text}”`,
  unexpectedEquation: (label) => `${label} must be a formula in one letter. Solve for y first.`,
  unknownName: (label, { text }) => `${quoteInField(text, label)} is not a number or a function`,
  malformedNumber: (label, { text }) => `${quoteInField(text, label)} is not a number`,
  ambiguousComma: (label, { text, readings }) =>
    `${quoteInField(text, label)} could mean ${readings[0]} or ${readings[1]}. Type the one you mean.`,
  ambiguousDivisor: (label) =>
    `${label} needs brackets to show whether the power of 10 is in the denominator`,
  tooManyVariables: describeVariableCount,
  tooLong: (label) => `${label} can have at most ${MAX_TEXT_LENGTH} characters`,
  tooDeep: (label) =>
    `${label} can have at most ${MAX_NESTING_DEPTH} levels of brackets and powers`,
  divisionByZero: (label) => `${label} is undefined: it divides by zero`,
  outsideDomain: (label) => `Outside domain: ${label} is not a real number`,
  limitExceeded: (label) => `${label} has a number or a power too large to work out exactly`,
};

/** Words a ParseError or a MathError for the user. `label` names the field in the sentence. */
export function describeError(error, label) {
  return DESCRIBERS[error.code](label, error.details);
}
