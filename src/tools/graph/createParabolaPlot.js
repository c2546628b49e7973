import { ZERO } from '../../math/expression/nodes.js';
import { evaluateValue } from '../../math/graph/analysis.js';
import { analyzeQuadratic } from '../../math/graph/analyzeAlgebraic.js';
import { catchMathError } from '../../math/MathError.js';
import { fitViewport } from '../../math/plotting/fitViewport.js';
import { MIN_RELATIVE_SPAN } from '../../math/plotting/viewport.js';
import { formatSpeech } from '../../typesetting/formatSpeech.js';
import { GraphNotation } from './GraphNotation.js';

/** Half the width of the view, as a multiple of the distance from the axis to a root. */
const HALF_WIDTH_FACTOR = 3;
const ROOT_DESCRIPTIONS = [
  'does not meet the horizontal axis',
  'touches the horizontal axis at',
  'crosses the horizontal axis at',
];

function describeParabola({ zeros, turningPoints: [vertex] }, notation) {
  const direction = vertex.kind === 'minimum' ? 'upward' : 'downward';
  const roots = zeros.map((zero) => formatSpeech(notation.formatX(zero))).join(' and ');
  return `Parabola that opens ${direction} and ${ROOT_DESCRIPTIONS[zeros.length]} ${roots}`.trim();
}

/**
 * Returns the Plot props for a result of solveFactor. Returns null for a form in two letters, and
 * for roots that doubles cannot tell apart.
 */
export function createParabolaPlot(result, format) {
  const analysis = !result.secondVariable && catchMathError(() => analyzeQuadratic(result)).value;
  if (!analysis) return null;

  const [vertex] = analysis.turningPoints;
  const [a, offset, vertexX, vertexY] = [result.a, result.offset, vertex.x, vertex.y].map(
    evaluateValue,
  );
  const halfWidth = HALF_WIDTH_FACTOR * (result.discriminantSign === 0 ? 1 : offset);
  const isDrawable =
    Number.isFinite(a + vertexY + halfWidth) && halfWidth > MIN_RELATIVE_SPAN * Math.abs(vertexX);
  if (!isDrawable) return null;

  const notation = new GraphNotation(result, format);
  const createMarker = (point, color) => ({
    x: evaluateValue(point.x),
    y: evaluateValue(point.y),
    color,
    latex: notation.formatPointWithDecimals(point),
  });
  const rootMarkers = analysis.zeros.map((x) => createMarker({ x, y: ZERO }, 'accent'));
  const points =
    result.discriminantSign === 0
      ? rootMarkers
      : [...rootMarkers, createMarker(vertex, 'textSecondary')];
  // The vertex form does not lose digits to cancellation when the roots are far from 0.
  const curves = [{ evaluate: (x) => a * (x - vertexX) ** 2 + vertexY, color: 'accent' }];
  const xRange = { xMin: vertexX - halfWidth, xMax: vertexX + halfWidth };
  return {
    description: describeParabola(analysis, notation),
    viewport: fitViewport({ ...xRange, curves, points: [...points, { y: 0 }] }),
    curves,
    points,
  };
}
