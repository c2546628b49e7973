import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { explainDeterminant } from './explainDeterminant.js';
import { explainEigenvalues } from './explainEigenvalues.js';
import { explainInverse } from './explainInverse.js';
import { explainLinearSystem } from './explainLinearSystem.js';
import { encloseMatrix } from './matrixLatex.js';
import { createMatrixNotation } from './matrixNotation.js';

const OPERATIONS = {
  determinant: {
    titlePrefix: 'Determinant of',
    stepsTitle: 'Finding the determinant',
    explainResult: explainDeterminant,
  },
  inverse: {
    titlePrefix: 'Inverse of',
    stepsTitle: 'Finding the inverse',
    explainResult: explainInverse,
  },
  eigenvalues: {
    titlePrefix: 'Eigenvalues of',
    stepsTitle: 'Finding the eigenvalues',
    explainResult: explainEigenvalues,
  },
  solve: {
    titlePrefix: 'Solve Ax = b for',
    stepsTitle: 'Solving Ax = b',
    explainResult: explainLinearSystem,
  },
};

/** Adds `stepsTitle`, the heading of the steps sheet, to what every tool's explain returns. */
export function explainMatrix({ operation, typedEntries }, result, format) {
  const { titlePrefix, stepsTitle, explainResult } = OPERATIONS[operation];
  const title = `${titlePrefix} ${formatPlainText(encloseMatrix(typedEntries))}`;
  const useDegrees = typedEntries.flat().some((latex) => latex.includes('\\degree'));
  return {
    title,
    problem: title,
    stepsTitle,
    ...explainResult(result, createMatrixNotation({ ...format, useDegrees })),
  };
}
