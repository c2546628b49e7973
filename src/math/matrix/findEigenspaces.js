import { MathError } from '../MathError.js';
import { getCommonDenominator } from './getCommonDenominator.js';
import { mapMatrix } from './matrices.js';
import { compareReals } from './reals.js';
import { reduceRows } from './reduceRows.js';
import { getConjugate, isComplex, multiplyScalars, subtractScalars } from './scalars.js';
import { getNullSpaceBasis } from './solveLinearSystem.js';

// Past this, the integers are harder to read than the fractions.
const MAX_CLEARED_DENOMINATOR = 10_000;

/** Returns `{ eigenvalue, multiplicity }` for each distinct root, in ascending order. */
function countMultiplicities(realRoots) {
  const groups = [];
  for (const root of realRoots) {
    const group = groups.find(({ eigenvalue }) => compareReals(eigenvalue, root) === 0);
    if (group) group.multiplicity += 1;
    else groups.push({ eigenvalue: root, multiplicity: 1 });
  }
  return groups.sort((left, right) => compareReals(left.eigenvalue, right.eigenvalue));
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
  const nullSpaceBasis = getNullSpaceBasis(reduction);
  const eigenvectors = nullSpaceBasis.map(clearFractions);
  // This refuses an eigenvalue whose correct digits were lost to cancellation.
  if (eigenvectors.length === 0 || eigenvectors.length > multiplicity) {
    throw new MathError(
      'limitExceeded',
      `Found ${eigenvectors.length} eigenvectors for multiplicity ${multiplicity}`,
    );
  }
  return { eigenvalue, multiplicity, eigenvectors, shiftedMatrix, reduction, nullSpaceBasis };
}

function conjugateEigenspace({ eigenvalue, multiplicity, eigenvectors }) {
  return {
    eigenvalue: getConjugate(eigenvalue),
    multiplicity,
    eigenvectors: mapMatrix(eigenvectors, getConjugate),
    isConjugate: true,
  };
}

/**
 * Returns `{ eigenvalue, multiplicity, eigenvectors }` for each distinct value in `roots`, the real
 * ones first. Each has the `shiftedMatrix` A − λI with its `reduction` and `nullSpaceBasis`, unless
 * it `isConjugate` to the one before it.
 */
export function findEigenspaces(matrix, roots) {
  const realRoots = roots.filter((root) => !isComplex(root));
  const realSpaces = countMultiplicities(realRoots).map((group) => findEigenspace(matrix, group));
  const complexRoot = roots.find(isComplex);
  if (!complexRoot) return realSpaces;
  const complexSpace = findEigenspace(matrix, { eigenvalue: complexRoot, multiplicity: 1 });
  return [...realSpaces, complexSpace, conjugateEigenspace(complexSpace)];
}
