import { MathError } from '../MathError.js';
import { getCommonDenominator } from './getCommonDenominator.js';
import { mapMatrix } from './matrices.js';
import { compareReals } from './reals.js';
import { reduceRows } from './reduceRows.js';
import { isComplex, multiplyScalars, subtractScalars } from './scalars.js';
import { getNullSpaceBasis } from './solveLinearSystem.js';

// Past this, the whole numbers are harder to read than the fractions.
const MAX_CLEARED_DENOMINATOR = 10_000;

/** Returns `{ eigenvalue, multiplicity }` for the real roots in ascending order, then the others. */
function countMultiplicities(roots) {
  const groups = [];
  for (const root of roots.filter((value) => !isComplex(value))) {
    const group = groups.find(({ eigenvalue }) => compareReals(eigenvalue, root) === 0);
    if (group) group.multiplicity += 1;
    else groups.push({ eigenvalue: root, multiplicity: 1 });
  }
  return [
    ...groups.sort((left, right) => compareReals(left.eigenvalue, right.eigenvalue)),
    ...roots.filter(isComplex).map((eigenvalue) => ({ eigenvalue, multiplicity: 1 })),
  ];
}

function clearFractions(vector) {
  const denominator = getCommonDenominator(vector);
  if (denominator.gt(MAX_CLEARED_DENOMINATOR)) return vector;
  return vector.map((component) => multiplyScalars(denominator, component));
}

function findEigenspace(matrix, { eigenvalue, multiplicity }) {
  const shiftedMatrix = mapMatrix(matrix, (entry, rowIndex, columnIndex) =>
    rowIndex === columnIndex ? subtractScalars(entry, eigenvalue) : entry,
  );
  const reduction = reduceRows(shiftedMatrix);
  const eigenvectors = getNullSpaceBasis(reduction).map(clearFractions);
  // This refuses an eigenvalue whose correct digits were lost to cancellation.
  if (eigenvectors.length === 0 || eigenvectors.length > multiplicity) {
    throw new MathError(
      'limitExceeded',
      `Found ${eigenvectors.length} eigenvectors for multiplicity ${multiplicity}`,
    );
  }
  const { reducedMatrix } = reduction;
  return { eigenvalue, multiplicity, shiftedMatrix, reducedMatrix, eigenvectors };
}

/**
 * Returns `{ eigenvalue, multiplicity, eigenvectors }` for each distinct value in `roots`, with the
 * `shiftedMatrix` A − λI and its `reducedMatrix`.
 */
export function findEigenspaces(matrix, roots) {
  return countMultiplicities(roots).map((group) => findEigenspace(matrix, group));
}
