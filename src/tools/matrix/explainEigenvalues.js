import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { createCharacteristicSteps } from './characteristicSteps.js';
import { createPropertyTiles } from './createPropertyTiles.js';
import { formatEigenvalues } from './formatEigenvalues.js';
import { LINE_BREAK, LIST_SEPARATOR } from './matrixLatex.js';

const EIGENVECTOR_COUNT_TEXTS = {
  1: 'one eigenvector',
  2: 'two eigenvectors',
  3: 'three eigenvectors',
};
const DEFECTIVE_NOTE =
  'A repeated eigenvalue has too few independent eigenvectors, so the matrix is not diagonalizable.';

function formatEigenvalue({ eigenvalue }, { formatRelation, formatScalar }) {
  return `\\lambda ${formatRelation([eigenvalue])} ${formatScalar(eigenvalue)}`;
}

function formatEigenvectors({ eigenvectors }, { formatRelation, formatComponents }) {
  const equations = eigenvectors.map((vector, index) => {
    const name = eigenvectors.length === 1 ? 'v' : `v_${index + 1}`;
    return `${name} ${formatRelation(vector)} (${formatComponents(vector).join(', ')})`;
  });
  return equations.join(LIST_SEPARATOR);
}

function formatEigenspace(eigenspace, notation) {
  return (
    formatEigenvalue(eigenspace, notation) + LINE_BREAK + formatEigenvectors(eigenspace, notation)
  );
}

function createEigenspaceFact(eigenspace, notation) {
  const { multiplicity, eigenvectors } = eigenspace;
  const count = multiplicity === 1 ? '' : `, ${EIGENVECTOR_COUNT_TEXTS[eigenvectors.length]}`;
  return {
    label: `Multiplicity ${multiplicity}${count}`,
    expr: formatEigenspace(eigenspace, notation),
  };
}

function createEigenspaceSteps(eigenspace, notation) {
  if (eigenspace.isConjugate) {
    const text = 'A is real, so the conjugate eigenvalue has the conjugate eigenvector.';
    return [{ text, expr: formatEigenspace(eigenspace, notation) }];
  }
  const { shiftedMatrix, reducedMatrix, eigenvectors } = eigenspace;
  const reduction = `${notation.formatMatrixEquation('A - \\lambda I', shiftedMatrix)} \\to ${notation.formatMatrix(reducedMatrix)}`;
  return [
    {
      text: 'Subtract this eigenvalue from the diagonal of A, and reduce the rows.',
      expr: [formatEigenvalue(eigenspace, notation), reduction].join(LINE_BREAK),
    },
    {
      text:
        eigenvectors.length === 1
          ? 'An eigenvector makes every row 0. Choose the component with no pivot, and the rows give the rest.'
          : 'An eigenvector makes every row 0. Each column with no pivot gives an independent one.',
      expr: formatEigenvectors(eigenspace, notation),
    },
  ];
}

export function explainEigenvalues(result, notation) {
  const { equation, eigenspaces } = result;
  const line = formatEigenvalues(result, notation);
  const { determinant, rank, trace } = createPropertyTiles(result, notation);
  const isDefective = eigenspaces.some(
    ({ multiplicity, eigenvectors }) => eigenvectors.length < multiplicity,
  );
  const conclusion =
    equation.method === 'cubicFormula'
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
          expr: notation.formatPolynomialEquation(equation.polynomial, '\\lambda'),
        },
      ],
      notes: isDefective ? [DEFECTIVE_NOTE] : [],
    },
    explanation: {
      steps: [
        ...createCharacteristicSteps(result, notation),
        { text: conclusion, expr: line },
        ...eigenspaces.flatMap((eigenspace) => createEigenspaceSteps(eigenspace, notation)),
      ],
    },
  };
}
