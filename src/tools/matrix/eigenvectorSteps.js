import { isOne } from '../../math/matrix/reals.js';
import { formatTuple } from '../../typesetting/latex/latexHelpers.js';
import { LAMBDA, LINE_BREAK, LIST_SEPARATOR } from './matrixLatex.js';

const COMPONENT_NAMES = ['x', 'y', 'z'];
const ORDINALS = ['first', 'second', 'third'];
const SHIFTED_MATRIX = `A - ${LAMBDA} I`;

function formatEigenvalue({ eigenvalue }, { formatRelation, formatScalar }) {
  return `${LAMBDA} ${formatRelation([eigenvalue])} ${formatScalar(eigenvalue)}`;
}

function formatEigenvectors({ eigenvectors }, { formatRelation, formatComponents }) {
  const equations = eigenvectors.map((vector, index) => {
    const name = eigenvectors.length === 1 ? 'v' : `v_${index + 1}`;
    return `${name} ${formatRelation(vector)} ${formatTuple(formatComponents(vector))}`;
  });
  return equations.join(LIST_SEPARATOR);
}

/** The eigenvalue, with its eigenvectors on the next line. */
export function formatEigenspace(eigenspace, notation) {
  return (
    formatEigenvalue(eigenspace, notation) + LINE_BREAK + formatEigenvectors(eigenspace, notation)
  );
}

function createReductionStep(eigenspace, eigenvalueName, notation) {
  const { reducedMatrix, rowSteps } = eigenspace.reduction;
  const text = `Subtract ${eigenvalueName} from the diagonal of A`;
  const expr =
    formatEigenvalue(eigenspace, notation) +
    LINE_BREAK +
    notation.formatMatrixEquation(SHIFTED_MATRIX, eigenspace.shiftedMatrix);
  if (rowSteps.length === 0) return { text: `${text}.`, expr };
  return {
    text: `${text}, and reduce the rows.`,
    expr: `${expr} \\to ${notation.formatMatrix(reducedMatrix)}`,
  };
}

function describeFreeComponents({
  reduction: { pivotColumnIndexes, freeColumnIndexes },
  eigenvectors,
}) {
  if (pivotColumnIndexes.length === 0) {
    return 'Every entry is 0, so every nonzero vector is an eigenvector. Take one along each axis.';
  }
  const names = freeColumnIndexes.map((index) => COMPONENT_NAMES[index]);
  if (names.length > 1) {
    return `${names.join(' and ')} have no pivot, so they are free. Set each to 0 in turn to get two independent eigenvectors.`;
  }
  const value = eigenvectors[0][freeColumnIndexes[0]];
  const purpose = isOne(value) ? '' : ' to avoid fractions';
  return `Read each row as an equation. ${names[0]} is free, so choose ${names[0]} = ${value}${purpose}.`;
}

function createSolutionStep(eigenspace, notation) {
  const { reduction, nullSpaceBasis } = eigenspace;
  const freeNames = reduction.freeColumnIndexes.map((index) => COMPONENT_NAMES[index]);
  const rowEquations = reduction.pivotColumnIndexes.map((pivotIndex) => {
    const coefficients = nullSpaceBasis.map((vector) => vector[pivotIndex]);
    const sum = notation.formatTerms(
      coefficients.map((scalar, index) => [scalar, freeNames[index]]),
    );
    return `${COMPONENT_NAMES[pivotIndex]} ${notation.formatRelation(coefficients)} ${sum}`;
  });
  return {
    text: describeFreeComponents(eigenspace),
    expr: [...rowEquations, formatEigenvectors(eigenspace, notation)].join(LINE_BREAK),
  };
}

function createEigenspaceSteps(eigenspace, eigenvalueName, notation) {
  if (eigenspace.isConjugate) {
    const text = 'A is real, so the conjugate eigenvalue has the conjugate eigenvector.';
    return [{ text, expr: formatEigenspace(eigenspace, notation) }];
  }
  return [
    createReductionStep(eigenspace, eigenvalueName, notation),
    createSolutionStep(eigenspace, notation),
  ];
}

export function createEigenvectorSteps({ matrix, eigenspaces }, notation) {
  const components = formatTuple(COMPONENT_NAMES.slice(0, matrix.length));
  const definitionStep = {
    text: 'An eigenvector is a nonzero solution of this system.',
    expr: `(${SHIFTED_MATRIX}) v = 0, \\quad v = ${components}`,
  };
  const eigenspaceSteps = eigenspaces.flatMap((eigenspace, index) => {
    const name = eigenspaces.length > 1 ? `the ${ORDINALS[index]} eigenvalue` : 'the eigenvalue';
    return createEigenspaceSteps(eigenspace, name, notation);
  });
  return [definitionStep, ...eigenspaceSteps];
}
