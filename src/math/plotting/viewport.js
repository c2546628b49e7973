// A viewport is `{ xMin, xMax, yMin, yMax }`, and a size is `{ width, height }` in points. The
// 'worklet' directive lets a gesture call a function on the UI thread; Node ignores it.

const MIN_SPAN = 1e-4;
const MAX_SPAN = 1e8;
/** Below this fraction of its coordinates, a span has too few doubles to draw a smooth curve. */
export const MIN_RELATIVE_SPAN = 1e-7;

export function clampValue(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function projectX(x, viewport, size) {
  'worklet';
  return ((x - viewport.xMin) / (viewport.xMax - viewport.xMin)) * size.width;
}

export function projectY(y, viewport, size) {
  'worklet';
  return ((viewport.yMax - y) / (viewport.yMax - viewport.yMin)) * size.height;
}

export function unprojectX(screenX, viewport, size) {
  'worklet';
  return viewport.xMin + (screenX / size.width) * (viewport.xMax - viewport.xMin);
}

/** Moves the content of `viewport` right by `offsetX` and down by `offsetY` points. */
export function panViewport({ xMin, xMax, yMin, yMax }, size, offsetX, offsetY) {
  'worklet';
  const xShift = (offsetX / size.width) * (xMax - xMin);
  const yShift = (offsetY / size.height) * (yMax - yMin);
  return { xMin: xMin - xShift, xMax: xMax - xShift, yMin: yMin + yShift, yMax: yMax + yShift };
}

/** Multiplies both spans by `factor`, about the point at fractions of the width and the height. */
export function scaleViewport(
  { xMin, xMax, yMin, yMax },
  factor,
  xFraction = 0.5,
  yFraction = 0.5,
) {
  'worklet';
  const xGrowth = (xMax - xMin) * (factor - 1);
  const yGrowth = (yMax - yMin) * (factor - 1);
  return {
    xMin: xMin - xGrowth * xFraction,
    xMax: xMax + xGrowth * (1 - xFraction),
    yMin: yMin - yGrowth * (1 - yFraction),
    yMax: yMax + yGrowth * yFraction,
  };
}

/** Magnifies by `scale` about the screen point `focus`, as far as the zoom limits allow. */
export function zoomViewport(viewport, size, scale, focus) {
  'worklet';
  const { xMin, xMax, yMin, yMax } = viewport;
  const minFactor = Math.max(
    Math.max(MIN_SPAN, MIN_RELATIVE_SPAN * Math.abs(xMin)) / (xMax - xMin),
    (MIN_RELATIVE_SPAN * Math.abs(yMin)) / (yMax - yMin),
  );
  const maxFactor = MAX_SPAN / (xMax - xMin);
  // A typed range can lie past a limit. It may then stay there, but not move further out.
  const factor = clampValue(1 / scale, Math.min(minFactor, 1), Math.max(maxFactor, 1));
  return scaleViewport(viewport, factor, focus.x / size.width, focus.y / size.height);
}

/** Widens one range about its center, so that a unit has the same length on both axes. */
export function equalizeScales({ xMin, xMax, yMin, yMax }, { width, height }) {
  const unitsPerPoint = Math.max((xMax - xMin) / width, (yMax - yMin) / height);
  const xMargin = (unitsPerPoint * width - (xMax - xMin)) / 2;
  const yMargin = (unitsPerPoint * height - (yMax - yMin)) / 2;
  return { xMin: xMin - xMargin, xMax: xMax + xMargin, yMin: yMin - yMargin, yMax: yMax + yMargin };
}
