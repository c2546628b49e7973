import { isZero } from '../../math/matrix/reals.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { createPropertyTiles } from './createPropertyTiles.js';
import { createDeterminantSteps } from './determinantSteps.js';

export function explainDeterminant(result, notation) {
  const line = notation.formatEquation('\\det A', result.determinant);
  const { rank, trace } = createPropertyTiles(result, notation);
  const notes = isZero(result.determinant)
    ? ['The rows are linearly dependent, so the matrix is singular.']
    : [];
  return {
    summary: formatPlainText(line),
    answer: { heading: 'Determinant', lines: [line], tiles: [rank, trace], notes },
    explanation: { steps: createDeterminantSteps(result.expansion, notation) },
  };
}
