// Builds the LaTeX of matrices from rows of cells that are already LaTeX.

export const LAMBDA = '\\lambda';
export const LIST_SEPARATOR = ',\\ ';
export const LINE_BREAK = ' \\\\ ';

function joinCells(rows) {
  return rows.map((row) => row.join(' & ')).join(LINE_BREAK);
}

/** A matrix with more columns than rows is augmented, and has a bar after its square block. */
export function encloseMatrix(rows) {
  const extraColumnCount = rows[0].length - rows.length;
  if (extraColumnCount <= 0) return `\\begin{bmatrix}${joinCells(rows)}\\end{bmatrix}`;
  const columns = `${'c'.repeat(rows.length)}|${'c'.repeat(extraColumnCount)}`;
  return `[\\begin{array}{${columns}}${joinCells(rows)}\\end{array}]`;
}

export function encloseDeterminant(rows) {
  return `\\begin{vmatrix}${joinCells(rows)}\\end{vmatrix}`;
}
