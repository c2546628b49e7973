import { createRational } from '../numbers/rational.js';
import { computeMinors } from './computeMinors.js';
import { applyCofactorSign } from './expandDeterminant.js';
import { mapMatrix, transposeMatrix } from './matrices.js';
import {
  compareReals,
  discardNode,
  divideReals,
  getMagnitude,
  isRational,
  isZero,
  multiplyReals,
} from './reals.js';

const SINGULAR_THRESHOLD = createRational(1, 10n ** 10n);

function getLargestMagnitude(row) {
  return row
    .map((entry) => getMagnitude(discardNode(entry)))
    .reduce((largest, magnitude) => (compareReals(magnitude, largest) > 0 ? magnitude : largest));
}

/**
 * Rational entries are tested exactly. With an irrational entry, SINGULAR_THRESHOLD applies to the
 * determinant after each row is scaled to a largest entry of 1.
 */
function isSingular(matrix, determinant) {
  if (isZero(determinant)) return true;
  if (matrix.flat().every(isRational)) return false;
  const threshold = matrix.map(getLargestMagnitude).reduce(multiplyReals, SINGULAR_THRESHOLD);
  return compareReals(getMagnitude(determinant), threshold) < 0;
}

/** Returns `{ cofactors, adjugate, inverse }` for a real matrix, or null if it is singular. */
export function invertMatrix(matrix, determinant) {
  if (isSingular(matrix, determinant)) return null;
  const cofactors = mapMatrix(computeMinors(matrix), applyCofactorSign);
  const adjugate = transposeMatrix(cofactors);
  const inverse = mapMatrix(adjugate, (entry) => divideReals(entry, determinant));
  return { cofactors, adjugate, inverse };
}
