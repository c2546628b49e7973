import { ONE, discardNode, isZero, negateReal } from '../../math/matrix/reals.js';
import { LINE_BREAK } from './matrixLatex.js';

const formatRowName = (rowIndex) => `R_${rowIndex + 1}`;

function describeSwap({ rowIndex, sourceRowIndex, columnIndex, matrix }) {
  const pivot = isZero(matrix[sourceRowIndex][columnIndex]) ? 'a nonzero entry' : 'a 1';
  return {
    text: `Swap rows ${rowIndex + 1} and ${sourceRowIndex + 1} to get ${pivot} as the pivot.`,
    operations: [`${formatRowName(rowIndex)} \\leftrightarrow ${formatRowName(sourceRowIndex)}`],
  };
}

function describeScaling({ rowIndex, divisor }, { formatDivision }) {
  const row = formatRowName(rowIndex);
  return {
    text: `Scale row ${rowIndex + 1} so that its pivot is 1.`,
    operations: [`${row} \\leftarrow ${formatDivision(row, divisor)}`],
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

function formatStepMatrix(matrix, { markRounded, formatMatrix }) {
  return markRounded(formatMatrix(matrix), matrix.flat());
}

/** A step quotes entries of the matrix before it, so they are rounded where that matrix is. */
function roundQuotedEntries({ divisor, subtractions, ...step }) {
  return {
    ...step,
    divisor: divisor && discardNode(divisor),
    subtractions: subtractions?.map(({ targetRowIndex, multiplier }) => ({
      targetRowIndex,
      multiplier: discardNode(multiplier),
    })),
  };
}

/** The augmented matrix under `openingText`, then each row step with the matrix that it gives. */
export function createRowSteps(openingText, { augmentedMatrix, rowSteps }, notation) {
  const steps = rowSteps.map((step, index) => {
    const previousMatrix = rowSteps[index - 1]?.matrix ?? augmentedMatrix;
    const shownStep = previousMatrix.flat().every(notation.isExact)
      ? step
      : roundQuotedEntries(step);
    const { text, operations } = DESCRIBERS[step.type](shownStep, notation);
    const lines = [...operations, formatStepMatrix(step.matrix, notation)];
    return { text, expr: lines.join(LINE_BREAK) };
  });
  return [{ text: openingText, expr: formatStepMatrix(augmentedMatrix, notation) }, ...steps];
}
