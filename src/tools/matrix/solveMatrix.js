import { mapChildren } from '../../math/expression/transform.js';
import { MathError } from '../../math/MathError.js';
import { expandDeterminant } from '../../math/matrix/expandDeterminant.js';
import { findEigenspaces } from '../../math/matrix/findEigenspaces.js';
import { invertMatrix } from '../../math/matrix/invertMatrix.js';
import { appendIdentity, getTrace, mapMatrix } from '../../math/matrix/matrices.js';
import { convertToReal, isZero } from '../../math/matrix/reals.js';
import { reduceRows } from '../../math/matrix/reduceRows.js';
import { solveCharacteristicEquation } from '../../math/matrix/solveCharacteristicEquation.js';
import { solveLinearSystem } from '../../math/matrix/solveLinearSystem.js';

const SOLVERS = {
  determinant: () => ({}),
  inverse(matrix, determinant) {
    const augmentedMatrix = appendIdentity(matrix);
    const inversion = invertMatrix(matrix, determinant);
    return { inversion, augmentedMatrix, ...reduceRows(augmentedMatrix) };
  },
  eigenvalues(matrix, determinant, { hasDecimals }) {
    // A problem in decimals has the answer 2.43, not 1.85 + 0.05√133.
    const equation = solveCharacteristicEquation(matrix, determinant, {
      roundsRadicals: hasDecimals,
    });
    return { equation, eigenspaces: findEigenspaces(matrix, equation.roots) };
  },
  solve: (augmentedMatrix) => ({ augmentedMatrix, ...solveLinearSystem(augmentedMatrix) }),
};

/** Makes equal subexpressions one object, so that the digits of each are computed once. */
function internEntries(entries) {
  const nodesByKey = new Map();
  function internNode(node) {
    if (!nodesByKey.has(node.key)) nodesByKey.set(node.key, mapChildren(node, internNode));
    return nodesByKey.get(node.key);
  }
  return mapMatrix(entries, internNode);
}

/** Elimination and the determinant disagree only if cancellation lost every correct digit. */
function getRank(matrix, determinant, { pivotColumnIndexes }) {
  if (!pivotColumnIndexes && !isZero(determinant)) return matrix.length;
  const rank = (pivotColumnIndexes ?? reduceRows(matrix).pivotColumnIndexes).length;
  const hasFullRank = rank === matrix.length;
  if (hasFullRank === isZero(determinant)) {
    throw new MathError('limitExceeded', `Rank ${rank} contradicts the determinant`);
  }
  return rank;
}

/**
 * Returns the square `matrix` with its `determinant`, cofactor `expansion`, `rank` and `trace`, and
 * what the operation's solver adds.
 */
export function solveMatrix(problem) {
  const rows = mapMatrix(internEntries(problem.entries), convertToReal);
  const matrix = rows.map((row) => row.slice(0, rows.length));
  const expansion = expandDeterminant(matrix);
  const determinant = expansion.value;
  const solution = SOLVERS[problem.operation](rows, determinant, problem);
  const rank = getRank(matrix, determinant, solution);
  return { matrix, expansion, determinant, rank, trace: getTrace(matrix), ...solution };
}
