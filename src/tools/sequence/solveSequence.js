import { listArithmeticTerms, sumArithmetic } from '../../math/sequence/sumArithmetic.js';
import { listGeometricTerms, sumGeometric } from '../../math/sequence/sumGeometric.js';
import { MAX_LISTED_TERM_COUNT } from './termCounts.js';

/** The result's `sum`, `lastTerm` and `firstTerms` are constant nodes or approximations. */
export function solveSequence(problem) {
  const listedCount = Math.min(problem.termCount, MAX_LISTED_TERM_COUNT);
  switch (problem.kind) {
    case 'arithmetic':
      return { ...sumArithmetic(problem), firstTerms: listArithmeticTerms(problem, listedCount) };
    case 'geometric':
      return { ...sumGeometric(problem), firstTerms: listGeometricTerms(problem, listedCount) };
    default:
      return problem.evaluation;
  }
}
