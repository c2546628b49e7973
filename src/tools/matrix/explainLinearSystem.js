import { isZero } from '../../math/matrix/reals.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { createPropertyTiles } from './createPropertyTiles.js';
import { LIST_SEPARATOR, encloseMatrix } from './matrixLatex.js';
import { createRowSteps } from './rowSteps.js';

const PARAMETER_NAMES = ['q', 'r', 's', 't'];
const NO_SOLUTION = 'No solution';
const INFINITELY_MANY_SOLUTIONS = 'Infinitely many solutions';

const formatUnknown = (index) => `x_${index + 1}`;

function formatColumn(vector, { formatComponents }) {
  return encloseMatrix(formatComponents(vector).map((component) => [component]));
}

function describeNoSolution({ reducedMatrix, inconsistentRowIndex }, { formatScalar }) {
  const rightSide = reducedMatrix[inconsistentRowIndex][reducedMatrix.length];
  const step = {
    text: `Row ${inconsistentRowIndex + 1} has only zeros on the left, but not on the right. No values of the unknowns can make that true.`,
    expr: `0 \\ne ${formatScalar(rightSide)}`,
  };
  return {
    summary: NO_SOLUTION,
    content: { message: NO_SOLUTION, notes: ['The equations contradict each other.'] },
    closingSteps: [step],
  };
}

function describeUniqueSolution({ particularSolution }, notation) {
  const lines = particularSolution.map((value, index) =>
    notation.formatEquation(formatUnknown(index), value),
  );
  const step = {
    text: 'Every unknown has a pivot, so there is one solution. Read it from the last column.',
    expr: `x ${notation.formatRelation(particularSolution)} ${formatColumn(particularSolution, notation)}`,
  };
  return {
    summary: formatPlainText(lines.join(LIST_SEPARATOR)),
    content: { lines },
    closingSteps: [step],
  };
}

function formatVectorForm({ particularSolution, nullSpaceBasis }, parameters, notation) {
  const terms = nullSpaceBasis.map(
    (vector, index) => `${parameters[index]} ${formatColumn(vector, notation)}`,
  );
  if (!particularSolution.every(isZero)) terms.unshift(formatColumn(particularSolution, notation));
  const relation = notation.formatRelation([...particularSolution, ...nullSpaceBasis.flat()]);
  return `x ${relation} ${terms.join(' + ')}`;
}

function describeGeneralSolution(result, notation) {
  const { particularSolution, nullSpaceBasis, freeColumnIndexes } = result;
  const parameters = PARAMETER_NAMES.slice(-nullSpaceBasis.length);
  const lines = particularSolution.map((constant, unknownIndex) => {
    const terms = [
      [constant, ''],
      ...nullSpaceBasis.map((vector, index) => [vector[unknownIndex], parameters[index]]),
    ];
    const relation = notation.formatRelation(terms.map(([coefficient]) => coefficient));
    return `${formatUnknown(unknownIndex)} ${relation} ${notation.formatTerms(terms)}`;
  });
  const note = `${parameters.join(', ')} can ${parameters.length > 1 ? 'each ' : ''}be any number.`;
  return {
    summary: `${INFINITELY_MANY_SOLUTIONS}: ${formatPlainText(lines.join(LIST_SEPARATOR))}`,
    content: { message: INFINITELY_MANY_SOLUTIONS, lines, notes: [note] },
    closingSteps: [
      {
        text: 'An unknown whose column has no pivot is free to take any value. Give it a letter.',
        expr: freeColumnIndexes.map((index) => lines[index]).join(LIST_SEPARATOR),
      },
      {
        text: 'Move the free unknowns to the right side of each row to get every solution.',
        expr: formatVectorForm(result, parameters, notation),
      },
    ],
  };
}

function describeSolutions(result, notation) {
  if (result.inconsistentRowIndex !== -1) return describeNoSolution(result, notation);
  return result.nullSpaceBasis.length === 0
    ? describeUniqueSolution(result, notation)
    : describeGeneralSolution(result, notation);
}

export function explainLinearSystem(result, notation) {
  const { summary, content, closingSteps } = describeSolutions(result, notation);
  const { determinant, rank } = createPropertyTiles(result, notation);
  const rowSteps = createRowSteps('Write b beside A. Each row is one equation.', result, notation);
  return {
    summary,
    answer: { heading: 'Solution', ...content, tiles: [determinant, rank] },
    explanation: { steps: [...rowSteps, ...closingSteps] },
  };
}
