// Finds what lies under a `touch`, which is `{ x, y }` in screen points.
import { least, range } from 'd3-array';

import { snapToShortDecimal } from '../numerics/sampling.js';
import { clampValue, projectX, projectY, unprojectX } from './viewport.js';

/** How far to each side of a touch a steep curve is looked for, in points. */
const CURVE_SEARCH_RADIUS = 32;
const TRACE_SNAP_RADIUS = 6;

function measureDistance({ x, y }, touch, viewport, size) {
  const distance = Math.hypot(
    projectX(x, viewport, size) - touch.x,
    projectY(y, viewport, size) - touch.y,
  );
  return Number.isNaN(distance) ? Infinity : distance;
}

/** Returns the nearest of `points` within `radius` of `touch`, or null. */
export function findNearestPoint(points, touch, radius, viewport, size) {
  const getDistance = (point) => measureDistance(point, touch, viewport, size);
  const nearestPoint = least(points, getDistance);
  return nearestPoint && getDistance(nearestPoint) <= radius ? nearestPoint : null;
}

/** Returns the curve that passes nearest to `touch`, or undefined if `curves` is empty. */
export function findNearestCurve(curves, touch, viewport, size) {
  const xValues = range(-CURVE_SEARCH_RADIUS, CURVE_SEARCH_RADIUS + 1).map((offset) =>
    unprojectX(touch.x + offset, viewport, size),
  );
  return least(curves, ({ evaluate }) =>
    Math.min(...xValues.map((x) => measureDistance({ x, y: evaluate(x) }, touch, viewport, size))),
  );
}

/**
 * Returns the point of a curve at the roundest x under `touch`, or the one of `markedPoints` that
 * is close to it. Returns null outside the curve's domain.
 */
export function findTracePoint({ evaluate, color }, markedPoints, touch, viewport, size) {
  const touchedX = unprojectX(clampValue(touch.x, 0, size.width), viewport, size);
  const x = snapToShortDecimal(touchedX, (viewport.xMax - viewport.xMin) / size.width);
  const y = evaluate(x);
  if (!Number.isFinite(y)) return null;
  const position = { x: projectX(x, viewport, size), y: projectY(y, viewport, size) };
  return (
    findNearestPoint(markedPoints, position, TRACE_SNAP_RADIUS, viewport, size) ?? { x, y, color }
  );
}
