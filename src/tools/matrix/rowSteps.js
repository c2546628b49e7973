import { ONE, isRational, isZero, negateReal } from '../../math/matrix/reals.js';
import { formatFraction } from '../../typesetting/latex/latexHelpers.js';
import { LINE_BREAK } from './matrixLatex.js';

const formatRowName = (rowIndex) => `R_${rowIndex + 1}`;

function describeSwap({ rowIndex, sourceRowIndex, columnIndex, matrix }) {
  const pivot = isZero(matrix[sourceRowIndex][columnIndex]) ? 'a nonzero entry' : 'a 1';
  return {
    text: `Swap rows ${rowIndex + 1} and ${sourceRowIndex + 1} to get ${pivot} as the pivot.`,
    operations: [`${formatRowName(rowIndex)} \\leftrightarrow ${formatRowName(sourceRowIndex)}`],
  };
}

function describeScaling({ rowIndex, divisor }, notation) {
  const row = formatRowName(rowIndex);
  // A textbook multiplies by 2/5, and divides by 0.4 or by √2.
  const usesReciprocal = isRational(divisor) && !notation.formatScalar(divisor).includes('.');
  const scaledRow = usesReciprocal
    ? notation.formatTerms([[divisor.inverse(), row]])
    : formatFraction(row, notation.formatScalar(divisor));
  return {
    text: `Scale row ${rowIndex + 1} so that its pivot is 1.`,
    operations: [`${row} \\leftarrow ${scaledRow}`],
  };
}

function describeElimination({ rowIndex, columnIndex, subtractions }, { formatTerms }) {
  const operations = subtractions.map(({ targetRowIndex, multiplier }) => {
    const targetRow = formatRowName(targetRowIndex);
    const difference = formatTerms([
      [ONE, targetRow],
      [negateReal(multiplier), formatRowName(rowIndex)],
    ]);
    return `${targetRow} \\leftarrow ${difference}`;
  });
  return {
    text: `Use row ${rowIndex + 1} to clear the rest of column ${columnIndex + 1}.`,
    operations,
  };
}

const DESCRIBERS = { swap: describeSwap, scale: describeScaling, eliminate: describeElimination };

function formatStepMatrix(matrix, { isExact, formatMatrix }) {
  return `${matrix.flat().every(isExact) ? '' : '\\approx '}${formatMatrix(matrix)}`;
}

/** The augmented matrix under `openingText`, then each row step with the matrix that it gives. */
export function createRowSteps(openingText, { augmentedMatrix, rowSteps }, notation) {
  const steps = rowSteps.map((step) => {
    const { text, operations } = DESCRIBERS[step.type](step, notation);
    const lines = [...operations, formatStepMatrix(step.matrix, notation)];
    return { text, expr: lines.join(LINE_BREAK) };
  });
  return [{ text: openingText, expr: formatStepMatrix(augmentedMatrix, notation) }, ...steps];
}
