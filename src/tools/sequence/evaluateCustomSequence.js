import { isApproximation } from '../../math/sequence/approximation.js';
import { TermError, evaluateTerm, sumTerms } from '../../math/sequence/sumTerms.js';
import { createFormulaSource, createListSource } from '../../math/sequence/termSources.js';
import { describeError } from '../shared/describeError.js';
import { formatGroupedInteger } from '../shared/formatGroupedInteger.js';
import { hasCertainDigits } from './roundApproximation.js';
import { MAX_LISTED_TERM_COUNT } from './termCounts.js';

const UNCERTAIN_SUM = "These terms cancel too closely for Quadrant to be sure of the sum's digits";

function describeTerm({ kind, variable, firstIndex }, offset) {
  if (kind === 'list') return `Term ${formatGroupedInteger(offset + 1)}`;
  return `The term at ${variable.name} = ${String(firstIndex + offset).replace('-', '−')}`;
}

function evaluateSource(source) {
  const sum = sumTerms(source);
  const length = Math.min(source.termCount, MAX_LISTED_TERM_COUNT);
  const firstTerms = Array.from({ length }, (_, offset) => evaluateTerm(source, offset));
  return { sum, firstTerms, lastTerm: evaluateTerm(source, source.termCount - 1) };
}

/** Returns `{ sum, firstTerms, lastTerm }` for a list or a formula, or adds a field error. */
export function evaluateCustomSequence(problem, reader) {
  const isList = problem.kind === 'list';
  const fieldName = isList ? 'termsText' : 'termFormula';
  try {
    const evaluation = evaluateSource(
      isList ? createListSource(problem.terms) : createFormulaSource(problem),
    );
    const values = [evaluation.sum, evaluation.lastTerm, ...evaluation.firstTerms];
    const isCertain = values.filter(isApproximation).every(hasCertainDigits);
    return isCertain ? evaluation : reader.addError(fieldName, UNCERTAIN_SUM);
  } catch (error) {
    if (!(error instanceof TermError)) throw error;
    return reader.addError(fieldName, describeError(error, describeTerm(problem, error.offset)));
  }
}
