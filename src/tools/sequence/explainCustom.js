import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { joinTerms } from '../../typesetting/latex/latexHelpers.js';
import { createPowerSumSteps } from './powerSumSteps.js';
import {
  ELLIPSIS,
  formatSequenceResult,
  formatSummand,
  formatSummation,
  formatTerm,
} from './sequenceNotation.js';
import { MAX_LISTED_TERM_COUNT, formatTermCount } from './termCounts.js';

const LEADING_TERM_COUNT = 3;
const MAX_SUBSTITUTED_TERM_COUNT = 5;

/** Formats every term or, past `maxCount` of them, the first three, an ellipsis and the last. */
function abbreviateTerms(termCount, maxCount, formatAtOffset) {
  const isAbbreviated = termCount > maxCount;
  const length = isAbbreviated ? LEADING_TERM_COUNT : termCount;
  const leadingTerms = Array.from({ length }, (_, offset) => formatAtOffset(offset));
  return isAbbreviated ? [...leadingTerms, ELLIPSIS, formatAtOffset(termCount - 1)] : leadingTerms;
}

function formatTermValues({ termCount }, { firstTerms, lastTerm }, format) {
  return abbreviateTerms(termCount, MAX_LISTED_TERM_COUNT, (offset) =>
    formatTerm(firstTerms[offset] ?? lastTerm, format),
  );
}

/** Adds formatted terms. The ≈ of any rounded term moves to the front of the sum. */
function formatAddition(terms) {
  const bareTerms = terms.map((term) => term.replace('\\approx ', ''));
  const isRounded = terms.some((term, index) => term !== bareTerms[index]);
  return (isRounded ? '\\approx ' : '') + joinTerms(bareTerms);
}

function createAdditionSteps(text, problem, result, format) {
  const leftSide = `S_{${problem.termCount}}`;
  const addition = formatAddition(formatTermValues(problem, result, format));
  const total = formatDerivation(leftSide, formatSequenceResult(result.sum, format));
  if (problem.termCount === 1) return [{ text: 'The sum of one term is that term.', expr: total }];
  return [
    { text, expr: formatDerivation(leftSide, addition) },
    { text: `Add the ${formatTermCount(problem.termCount)}.`, expr: total },
  ];
}

/** Returns a copy of a syntax tree with the integer `index` for each `variable`. */
function substituteIndex(syntax, variable, index) {
  if (syntax.type === 'symbol' && syntax.name === variable.name) {
    const magnitude = { type: 'number', digits: String(Math.abs(index)) };
    return index < 0 ? { type: 'negate', operand: magnitude } : magnitude;
  }
  const copy = { ...syntax };
  for (const key of ['left', 'right', 'operand', 'argument']) {
    if (syntax[key]) copy[key] = substituteIndex(syntax[key], variable, index);
  }
  return copy;
}

export function explainList(problem, result, format) {
  const terms = formatTermValues(problem, result, format).join(', ');
  const steps = [
    { text: 'The sum is all the terms added together.', expr: 'S_n = a_1 + a_2 + \\ldots + a_n' },
    ...createAdditionSteps('Put in your terms.', problem, result, format),
  ];
  return { title: `Sum of ${formatPlainText(terms)}`, explanation: { steps } };
}

export function explainFormula(problem, result, format) {
  const { syntax, variable, firstIndex, termCount } = problem;
  const summation = formatSummation(problem);
  const substitutions = abbreviateTerms(termCount, MAX_SUBSTITUTED_TERM_COUNT, (offset) =>
    formatSummand(substituteIndex(syntax, variable, firstIndex + offset)),
  );
  const steps = [
    {
      text: 'Put each index into the formula.',
      expr: `${summation} = ${substitutions.join(' + ')}`,
    },
    ...createAdditionSteps('Work out each term.', problem, result, format),
  ];
  const powerSumSteps = createPowerSumSteps(problem, result, format);
  const methods = powerSumSteps
    ? [
        { label: 'Term by term', steps },
        { label: 'Standard sums', steps: powerSumSteps },
      ]
    : undefined;
  return { title: formatPlainText(summation).replace('Σ', 'Sum'), explanation: { steps, methods } };
}
