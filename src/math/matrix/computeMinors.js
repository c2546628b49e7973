import { createRational } from '../numbers/rational.js';
import { getMinor } from './expandDeterminant.js';
import { mapMatrix } from './matrices.js';
import { isRational } from './reals.js';

const removeItem = (items, removedIndex) => items.filter((_, index) => index !== removedIndex);
const multiplyIntegers = (integers) => integers.reduce((product, integer) => product * integer);

/** The determinant of one, two or three BigInt `rows`, taken at as many column indexes. */
function computeIntegerMinor(rows, [i, j, k]) {
  const [a, b, c] = rows;
  if (rows.length === 1) return a[i];
  if (rows.length === 2) return a[i] * b[j] - a[j] * b[i];
  return (
    a[i] * (b[j] * c[k] - b[k] * c[j]) -
    a[j] * (b[i] * c[k] - b[k] * c[i]) +
    a[k] * (b[i] * c[j] - b[j] * c[i])
  );
}

/** Clears each row's denominators first, so that a minor is reduced to lowest terms only once. */
function computeRationalMinors(matrix) {
  const rowScales = matrix.map((row) => multiplyIntegers(row.map((entry) => entry.d)));
  const integerRows = mapMatrix(
    matrix,
    ({ s, n, d }, rowIndex) => s * n * (rowScales[rowIndex] / d),
  );
  const columnIndexLists = matrix.map((_, index) => removeItem([...matrix.keys()], index));
  return matrix.map((_, rowIndex) => {
    const rows = removeItem(integerRows, rowIndex);
    const scale = multiplyIntegers(removeItem(rowScales, rowIndex));
    return columnIndexLists.map((indexes) =>
      createRational(computeIntegerMinor(rows, indexes), scale),
    );
  });
}

/** Returns the minor of every entry of a real matrix of size 2 to 4. */
export function computeMinors(matrix) {
  if (matrix.flat().every(isRational)) return computeRationalMinors(matrix);
  return mapMatrix(matrix, (_, rowIndex, columnIndex) => getMinor(matrix, rowIndex, columnIndex));
}
