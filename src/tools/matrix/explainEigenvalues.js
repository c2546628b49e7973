import { isZero } from '../../math/matrix/reals.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { createCharacteristicSteps } from './characteristicSteps.js';
import { createPropertyTiles } from './createPropertyTiles.js';
import { createEigenvectorSteps, formatEigenspace } from './eigenvectorSteps.js';
import { formatEigenvalues } from './formatEigenvalues.js';
import { LAMBDA } from './matrixLatex.js';

const EIGENVECTOR_COUNT_TEXTS = {
  1: 'one eigenvector',
  2: 'two eigenvectors',
  3: 'three eigenvectors',
};
const DEFECTIVE_NOTE =
  'A repeated eigenvalue has too few independent eigenvectors, so the matrix is not diagonalizable.';

function createEigenspaceFact(eigenspace, notation) {
  const { multiplicity, eigenvectors } = eigenspace;
  const count = multiplicity === 1 ? '' : `, ${EIGENVECTOR_COUNT_TEXTS[eigenvectors.length]}`;
  return {
    label: `Multiplicity ${multiplicity}${count}`,
    expr: formatEigenspace(eigenspace, notation),
  };
}

export function explainEigenvalues(result, notation) {
  const { equation, eigenspaces } = result;
  const line = formatEigenvalues(result, notation);
  const { determinant, rank, trace } = createPropertyTiles(result, notation);
  const isDefective = eigenspaces.some(
    ({ multiplicity, eigenvectors }) => eigenvectors.length < multiplicity,
  );
  const conclusion =
    equation.cubic && !isZero(equation.cubic.shift)
      ? 'Put each t back into the substitution to get the eigenvalues.'
      : 'The roots are the eigenvalues.';
  return {
    summary: formatPlainText(line),
    answer: {
      heading: 'Eigenvalues',
      lines: [line],
      tiles: [determinant, rank, trace],
      facts: eigenspaces.map((eigenspace) => createEigenspaceFact(eigenspace, notation)),
      details: [
        {
          label: 'Characteristic equation',
          expr: notation.formatPolynomialEquation(equation.polynomial, LAMBDA),
        },
      ],
      notes: isDefective ? [DEFECTIVE_NOTE] : [],
    },
    explanation: {
      steps: [
        ...createCharacteristicSteps(result, notation),
        { text: conclusion, expr: line },
        ...createEigenvectorSteps(result, notation),
      ],
    },
  };
}
