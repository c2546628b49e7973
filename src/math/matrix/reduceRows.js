import { isOne, isZero } from './reals.js';
import { divideScalars, multiplyScalars, subtractScalars } from './scalars.js';

/** Prefers a pivot of 1, which needs no division. Returns −1 if the column has no pivot. */
function findPivotRowIndex(matrix, firstRowIndex, columnIndex) {
  const findRowIndex = (predicate) =>
    matrix.findIndex((row, index) => index >= firstRowIndex && predicate(row[columnIndex]));
  const unitRowIndex = findRowIndex(isOne);
  return unitRowIndex === -1 ? findRowIndex((entry) => !isZero(entry)) : unitRowIndex;
}

function swapRows(matrix, { rowIndex, sourceRowIndex }) {
  if (sourceRowIndex === rowIndex) return null;
  const rows = [...matrix];
  rows[rowIndex] = matrix[sourceRowIndex];
  rows[sourceRowIndex] = matrix[rowIndex];
  return { type: 'swap', matrix: rows };
}

function scalePivotRow(matrix, { rowIndex, columnIndex }) {
  const divisor = matrix[rowIndex][columnIndex];
  if (isOne(divisor)) return null;
  const rows = [...matrix];
  rows[rowIndex] = matrix[rowIndex].map((entry) => divideScalars(entry, divisor));
  return { type: 'scale', divisor, matrix: rows };
}

function eliminateColumn(matrix, { rowIndex, columnIndex }) {
  const subtractions = matrix
    .map((row, targetRowIndex) => ({ targetRowIndex, multiplier: row[columnIndex] }))
    .filter(({ targetRowIndex, multiplier }) => targetRowIndex !== rowIndex && !isZero(multiplier));
  if (subtractions.length === 0) return null;
  const rows = [...matrix];
  for (const { targetRowIndex, multiplier } of subtractions) {
    rows[targetRowIndex] = matrix[targetRowIndex].map((entry, index) =>
      subtractScalars(entry, multiplyScalars(multiplier, matrix[rowIndex][index])),
    );
  }
  return { type: 'eliminate', subtractions, matrix: rows };
}

/**
 * Gauss–Jordan elimination on the leading square block of `matrix`. Returns the `reducedMatrix`,
 * its `pivotColumnIndexes` and `freeColumnIndexes`, and the `rowSteps`. Each step has the pivot's
 * `rowIndex` and `columnIndex`, the `matrix` after it, and a `type`:
 * - 'swap' exchanges the pivot row with `sourceRowIndex`
 * - 'scale' divides the pivot row by `divisor`
 * - 'eliminate' applies `subtractions` of the pivot row, each `{ targetRowIndex, multiplier }`
 */
export function reduceRows(matrix) {
  const rowSteps = [];
  const pivotColumnIndexes = [];
  let reducedMatrix = matrix;
  for (let columnIndex = 0; columnIndex < matrix.length; columnIndex += 1) {
    const rowIndex = pivotColumnIndexes.length;
    const sourceRowIndex = findPivotRowIndex(reducedMatrix, rowIndex, columnIndex);
    if (sourceRowIndex === -1) continue;
    pivotColumnIndexes.push(columnIndex);
    const pivot = { rowIndex, columnIndex, sourceRowIndex };
    for (const applyOperation of [swapRows, scalePivotRow, eliminateColumn]) {
      const step = applyOperation(reducedMatrix, pivot);
      if (!step) continue;
      rowSteps.push({ ...pivot, ...step });
      reducedMatrix = step.matrix;
    }
  }
  const freeColumnIndexes = [...matrix.keys()].filter(
    (index) => !pivotColumnIndexes.includes(index),
  );
  return { reducedMatrix, pivotColumnIndexes, freeColumnIndexes, rowSteps };
}
