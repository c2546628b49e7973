import { createSymbol } from '../../math/expression/nodes.js';
import { getMaxTermCount } from '../../math/sequence/termSources.js';
import { formatGroupedInteger } from '../shared/formatGroupedInteger.js';
import { evaluateCustomSequence } from './evaluateCustomSequence.js';
import { parseTermList } from './parseTermList.js';
import { formatSummation } from './sequenceNotation.js';
import { MAX_TERM_COUNT } from './termCounts.js';

const MAX_INDEX = 1_000_000;
const DEFAULT_VARIABLE = createSymbol('k');

function parseProgression(kind, stepName, stepLabel, reader) {
  return {
    kind,
    firstTerm: reader.readConstant('firstTerm', { label: 'a₁' }),
    [stepName]: reader.readConstant(stepName, { label: stepLabel }),
    termCount: reader.readInteger('termCount', { label: 'n', min: 1, max: MAX_TERM_COUNT }),
  };
}

function readIndexRange(reader, maxTermCount) {
  const limits = { min: -MAX_INDEX, max: MAX_INDEX };
  const firstIndex = reader.readInteger('firstIndex', { label: 'The first index', ...limits });
  const lastIndex = reader.readInteger('lastIndex', { label: 'The last index', ...limits });
  if (firstIndex === null || lastIndex === null) return null;

  const termCount = lastIndex - firstIndex + 1;
  if (termCount < 1) {
    // The 1 of 5 to 10 is typed before its 0.
    const message = "The last index can't be less than the first";
    return reader.addError('lastIndex', message, { isUnfinished: true });
  }
  if (termCount > maxTermCount) {
    const subject = maxTermCount < MAX_TERM_COUNT ? 'A formula this long' : 'A sum';
    const message = `${subject} can have at most ${formatGroupedInteger(maxTermCount)} terms, and this one has ${formatGroupedInteger(termCount)}`;
    return reader.addError('lastIndex', message);
  }
  return { firstIndex, lastIndex, termCount };
}

function parseFormula(reader) {
  const parsed = reader.readExpression('termFormula', { label: 'The formula' });
  const formulaLimit = parsed ? getMaxTermCount(parsed.typedExpression) : Infinity;
  const range = readIndexRange(reader, Math.min(MAX_TERM_COUNT, formulaLimit));
  if (!parsed || !range) return null;

  const { syntax, typedExpression, variables } = parsed;
  const variable = variables[0] ?? DEFAULT_VARIABLE;
  const problem = { kind: 'formula', syntax, formula: typedExpression, variable, ...range };
  reader.readings.termFormula = formatSummation(problem);
  return problem;
}

function parseList(inputs, reader) {
  const terms = parseTermList(inputs.termsText, reader);
  return terms && { kind: 'list', terms, termCount: terms.length };
}

/**
 * Returns a problem whose `kind` is 'arithmetic', 'geometric', 'list' or 'formula'. Only evaluating
 * a custom sequence shows whether each term is defined, so its problem includes the `evaluation`.
 */
export function parseSequenceInputs(inputs, reader) {
  const { mode, customForm } = inputs;
  if (mode === 'arithmetic') return parseProgression(mode, 'commonDifference', 'd', reader);
  if (mode === 'geometric') return parseProgression(mode, 'commonRatio', 'r', reader);

  const problem = customForm === 'list' ? parseList(inputs, reader) : parseFormula(reader);
  return problem && { ...problem, evaluation: evaluateCustomSequence(problem, reader) };
}
