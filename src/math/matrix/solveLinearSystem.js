import { ONE, ZERO, isZero } from './reals.js';
import { reduceRows } from './reduceRows.js';
import { subtractScalars } from './scalars.js';

/** Returns each unknown's row of the reduced matrix, or undefined for a free unknown. */
function getPivotRows({ reducedMatrix, pivotColumnIndexes }) {
  return reducedMatrix.map((_, index) => reducedMatrix[pivotColumnIndexes.indexOf(index)]);
}

/** Returns one solution of Ax = 0 for each free unknown. `reduction` comes from reduceRows. */
export function getNullSpaceBasis(reduction) {
  const pivotRows = getPivotRows(reduction);
  return reduction.freeColumnIndexes.map((freeIndex) =>
    pivotRows.map((row, index) => {
      if (row) return subtractScalars(ZERO, row[freeIndex]);
      return index === freeIndex ? ONE : ZERO;
    }),
  );
}

/**
 * Solves Ax = b, given as [A | b]. Returns the result of reduceRows, with:
 * - `inconsistentRowIndex`: a row that reads 0 = c for a nonzero c, or −1 if there is a solution
 * - `particularSolution`: the solution whose unknowns at `freeColumnIndexes` are 0
 * - `nullSpaceBasis`: the vectors whose multiples can be added to it
 */
export function solveLinearSystem(augmentedMatrix) {
  const size = augmentedMatrix.length;
  const reduction = reduceRows(augmentedMatrix);
  const rank = reduction.pivotColumnIndexes.length;
  return {
    ...reduction,
    inconsistentRowIndex: reduction.reducedMatrix.findIndex(
      (row, index) => index >= rank && !isZero(row[size]),
    ),
    particularSolution: getPivotRows(reduction).map((row) => (row ? row[size] : ZERO)),
    nullSpaceBasis: getNullSpaceBasis(reduction),
  };
}
