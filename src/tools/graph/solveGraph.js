import { createExactPoint } from '../../math/calculus/points/points.js';
import { analyzeExpression } from '../../math/graph/analyzeExpression.js';
import { listIntersections } from '../../math/graph/findIntersections.js';
import { FUNCTION_TYPES } from './functionTypes.js';

const TICK_UNITS = { rad: 'pi', deg: 'degree' };

/** Returns `{ analyses, intersections, xMin, xMax, xTickUnit }`, with one analysis a function. */
export function solveGraph({ functions, xRange }, { angleUnit }) {
  const interval = { lower: createExactPoint(xRange.from), upper: createExactPoint(xRange.to) };
  const analyses = functions.map(({ type, color, parameters, expression }) => ({
    color,
    ...(type === 'custom'
      ? analyzeExpression(expression, interval)
      : FUNCTION_TYPES[type].analyze(parameters, angleUnit)),
  }));
  const hasAngleAxis = functions.some(({ isTrigonometric }) => isTrigonometric);
  return {
    analyses,
    intersections: listIntersections(analyses, interval),
    xMin: xRange.xMin,
    xMax: xRange.xMax,
    xTickUnit: hasAngleAxis ? TICK_UNITS[angleUnit] : 'number',
  };
}
