// A matrix is an array of rows, and a row is an array of scalars.
import { ONE, ZERO, addReals, isZero } from './reals.js';

/** `mapEntry` receives `(entry, rowIndex, columnIndex)`. */
export function mapMatrix(matrix, mapEntry) {
  return matrix.map((row, rowIndex) =>
    row.map((entry, columnIndex) => mapEntry(entry, rowIndex, columnIndex)),
  );
}

export function transposeMatrix(matrix) {
  return matrix[0].map((_, columnIndex) => matrix.map((row) => row[columnIndex]));
}

/** Returns [A | I] for a square matrix A. */
export function appendIdentity(matrix) {
  return matrix.map((row, rowIndex) => [
    ...row,
    ...row.map((_, columnIndex) => (columnIndex === rowIndex ? ONE : ZERO)),
  ]);
}

export function removeRowAndColumn(matrix, rowIndex, columnIndex) {
  return matrix
    .filter((_, index) => index !== rowIndex)
    .map((row) => row.filter((_, index) => index !== columnIndex));
}

export function getDiagonal(matrix) {
  return matrix.map((row, index) => row[index]);
}

export function getTrace(matrix) {
  return getDiagonal(matrix).reduce(addReals);
}

export function isTriangular(matrix) {
  const isUpperTriangular = (rows) => rows.every((row, index) => row.slice(0, index).every(isZero));
  return isUpperTriangular(matrix) || isUpperTriangular(transposeMatrix(matrix));
}
