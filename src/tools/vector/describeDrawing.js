import { scaleArrows } from '../../math/vector/scaleArrows.js';
import { isZeroVector } from '../../math/vector/vectorAlgebra.js';
import { formatSpeech } from '../../typesetting/formatSpeech.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { CROSS_PRODUCT, formatVector } from './vectorNotation.js';

export const ARROW_LABELS = { u: 'u', v: 'v', crossProduct: 'u × v' };

function describeScale(arrows) {
  const labels = arrows.filter(({ isToScale }) => !isToScale).map(({ name }) => ARROW_LABELS[name]);
  if (labels.length === 0) return '';
  return `${labels.join(' and ')} ${labels.length > 1 ? 'are' : 'is'} not to scale.`;
}

/**
 * Returns what the plot shows: `arrows` as in scaleArrows, the `unitLength` of their coordinates on
 * the axes, a spoken `description`, and a `scaleNote` that is empty if all is to scale.
 */
export function describeDrawing({ u, v }, { crossProduct }, format) {
  const dimension = u.length;
  const vectorsByName =
    dimension === 3 && !isZeroVector(crossProduct) ? { u, v, crossProduct } : { u, v };
  const { arrows, unitLength } = scaleArrows(vectorsByName);
  const equations = Object.entries(vectorsByName).map(([name, vector]) =>
    formatDerivation(name === 'crossProduct' ? CROSS_PRODUCT : name, formatVector(vector, format)),
  );

  return {
    dimension,
    arrows,
    unitLength,
    description: `${dimension}D plot of arrows from the origin: ${formatSpeech(equations.join(';'))}`,
    scaleNote: describeScale(arrows),
  };
}
