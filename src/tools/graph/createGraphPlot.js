import {
  createCurve,
  getMarkerCoordinates,
  getTraceCoordinates,
  listPlotFeatures,
  searchPlotFeatures,
} from '../../math/graph/plotFeatures.js';
import { fitEqualScaleViewport, fitViewport } from '../../math/plotting/fitViewport.js';
import { formatSpeech } from '../../typesetting/formatSpeech.js';
import { roundValue } from '../../typesetting/latex/formatValue.js';
import { GraphNotation } from './GraphNotation.js';

/** Lifts the lowest markers clear of the zoom buttons. */
const BOTTOM_MARGIN_FRACTION = 0.1;

function describeGraph({ sections }) {
  const descriptions = sections.map(({ equation, interceptFacts }) => {
    const intercepts = interceptFacts.map(
      ({ label, expr, text }) => `${label}: ${expr ? formatSpeech(expr) : text}`,
    );
    return [`Graph of ${formatSpeech(equation)}`, ...intercepts].join(', ');
  });
  return descriptions.join('. ');
}

/** A marker shows its exact coordinates, and a traced point shows decimals. */
function formatSelectedPoint(point, { analyses, xTickUnit }, format) {
  const axis = { isTrigonometric: xTickUnit !== 'number' };
  if (point.source)
    return new GraphNotation(axis, format).formatPointWithDecimals(getMarkerCoordinates(point));

  const { x, y } = getTraceCoordinates(point, analyses);
  const notation = new GraphNotation(axis, { ...format, useDecimals: true });
  return notation.formatPoint({ x, y: roundValue(y, format.decimals).isExact ? y : point.y });
}

/** Returns the Plot props for a solved outcome that do not depend on the plot's size. */
export function createGraphPlot({ result, answer }) {
  return {
    description: describeGraph(answer),
    curves: result.analyses.map(createCurve),
    xTickUnit: result.xTickUnit,
    findFeatures: (xRange) => searchPlotFeatures(result, xRange),
    formatPoint: (point) => formatSelectedPoint(point, result, answer.format),
  };
}

/** Returns the view of the typed x range in which every feature of `result` is visible. */
export function fitGraphViewport(result, size) {
  const { xMin, xMax, analyses, xTickUnit } = result;
  const { points, asymptotes } = listPlotFeatures(result, { xMin, xMax });
  const content = {
    xMin,
    xMax,
    curves: analyses.map(createCurve),
    points: [...points, ...asymptotes],
  };
  // An angle and a ratio share no unit, so equal scales mean nothing for them.
  const equalScaleViewport = xTickUnit === 'number' ? fitEqualScaleViewport(content, size) : null;
  if (equalScaleViewport) return equalScaleViewport;
  const { yMin, yMax } = fitViewport(content);
  return { xMin, xMax, yMin: yMin - BOTTOM_MARGIN_FRACTION * (yMax - yMin), yMax };
}
