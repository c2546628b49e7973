import { removeRowAndColumn } from './matrices.js';
import { addReals, multiplyReals, negateReal } from './reals.js';

export function applyCofactorSign(real, rowIndex, columnIndex) {
  return (rowIndex + columnIndex) % 2 === 0 ? real : negateReal(real);
}

/**
 * Expands the determinant of a real matrix along its first row. Returns `{ matrix, terms, value }`.
 * Each term is `{ entry, minor, value }`, where `minor` is itself an expansion.
 */
export function expandDeterminant(matrix) {
  if (matrix.length === 1) return { matrix, terms: [], value: matrix[0][0] };
  const terms = matrix[0].map((entry, columnIndex) => {
    const minor = expandDeterminant(removeRowAndColumn(matrix, 0, columnIndex));
    const value = applyCofactorSign(multiplyReals(entry, minor.value), 0, columnIndex);
    return { entry, minor, value };
  });
  return { matrix, terms, value: terms.map((term) => term.value).reduce(addReals) };
}

export function getMinor(matrix, rowIndex, columnIndex) {
  return expandDeterminant(removeRowAndColumn(matrix, rowIndex, columnIndex)).value;
}
