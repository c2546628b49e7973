import { EIGENVALUE_SIZE_MESSAGE, MATRIX_SIZES, getMatrixSizes } from './matrixInputs.js';

/**
 * Returns the `{ inputs }` after pasting the `rows` of parseMatrixText, or an `{ error }` message.
 * One column more than a square is read as [A | b].
 */
export function getPastedInputs(inputs, rows) {
  const matrixSize = rows.length;
  const columnCount = rows[0].length;
  const isAugmented = columnCount === matrixSize + 1;
  if (!MATRIX_SIZES.includes(matrixSize) || !(isAugmented || columnCount === matrixSize)) {
    return {
      error: `That matrix is ${matrixSize} × ${columnCount}. Paste a square one, up to 4 × 4.`,
    };
  }
  const operation = isAugmented ? 'solve' : inputs.operation;
  if (!getMatrixSizes(operation).includes(matrixSize)) return { error: EIGENVALUE_SIZE_MESSAGE };
  return {
    inputs: {
      operation,
      matrixSize,
      cells: rows.map((row) => row.slice(0, matrixSize)),
      rightHandSide: isAugmented ? rows.map((row) => row[matrixSize]) : inputs.rightHandSide,
    },
  };
}
