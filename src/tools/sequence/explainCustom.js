import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { combineSides, formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { bracketOperand, joinTerms } from '../../typesetting/latex/latexHelpers.js';
import { createGeometricSeriesSteps } from './geometricSeriesSteps.js';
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

function formatTermValues({ termCount }, { firstTerms, lastTerm }, formatValue) {
  return abbreviateTerms(termCount, MAX_LISTED_TERM_COUNT, (offset) =>
    formatValue(firstTerms[offset] ?? lastTerm),
  );
}

/** A term that is itself a sum is bracketed, so that each term can be told from the next. */
function formatAddition(problem, result, format) {
  const addends = formatTermValues(problem, result, (term) => {
    const side = formatTerm(term, format);
    return term.type === 'sum' ? combineSides([side], ([latex]) => bracketOperand(latex)) : side;
  });
  return combineSides(addends, joinTerms);
}

/** `sides` come between Sₙ and its value. */
function createTotalStep({ termCount }, { sum }, sides, format) {
  return {
    text:
      termCount === 1
        ? 'The sum of one term is that term.'
        : `Add the ${formatTermCount(termCount)}.`,
    expr: formatDerivation(`S_{${termCount}}`, ...sides, formatSequenceResult(sum, format)),
  };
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
  const terms = formatTermValues(problem, result, (term) => formatTerm(term, format)).join(', ');
  const steps =
    problem.termCount === 1
      ? [createTotalStep(problem, result, [], format)]
      : [
          {
            text: 'The sum is all the terms added together.',
            expr: 'S_n = a_1 + a_2 + \\ldots + a_n',
          },
          createTotalStep(problem, result, [formatAddition(problem, result, format)], format),
        ];
  return { title: `Sum of ${formatPlainText(terms)}`, explanation: { steps } };
}

export function explainFormula(problem, result, format) {
  const { syntax, variable, firstIndex, termCount } = problem;
  const summation = formatSummation(problem);
  const substitutions = abbreviateTerms(termCount, MAX_SUBSTITUTED_TERM_COUNT, (offset) =>
    formatSummand(substituteIndex(syntax, variable, firstIndex + offset)),
  );
  const termStep = {
    text: 'Work out each term.',
    expr: formatDerivation(`S_{${termCount}}`, formatAddition(problem, result, format)),
  };
  const needsTermStep = termCount > 1 && !['number', 'symbol'].includes(syntax.type);
  const steps = [
    {
      text: 'Put each index into the formula.',
      expr: `${summation} = ${substitutions.join(' + ')}`,
    },
    ...(needsTermStep ? [termStep] : []),
    createTotalStep(problem, result, [], format),
  ];
  const otherMethods = [
    { label: 'Standard sums', steps: createPowerSumSteps(problem, result, format) },
    { label: 'Geometric sum', steps: createGeometricSeriesSteps(problem, result, format) },
  ].filter((method) => method.steps !== null);
  const methods =
    otherMethods.length > 0 ? [{ label: 'Term by term', steps }, ...otherMethods] : undefined;
  return { title: formatPlainText(summation).replace('Σ', 'Sum'), explanation: { steps, methods } };
}
