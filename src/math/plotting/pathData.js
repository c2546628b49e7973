// Writes SVG path data for shapes in plot coordinates. During a gesture these worklets run on the
// UI thread for every frame, so they skip what is off screen.
import { projectX, projectY } from './viewport.js';

const MARKER_RADIUS = 5;

/** `polylines` are flat lists `[x0, y0, x1, …]`, in which x never decreases. */
export function formatPolylinePath(polylines, viewport, size) {
  'worklet';
  const { xMin, xMax, yMin, yMax } = viewport;
  const xScale = size.width / (xMax - xMin);
  const yScale = size.height / (yMax - yMin);
  let data = '';
  for (const polyline of polylines) {
    if (polyline[0] > xMax || polyline[polyline.length - 2] < xMin) continue;
    let command = 'M';
    for (let index = 0; index < polyline.length; index += 2) {
      if (polyline[index + 2] < xMin) continue;
      const screenX = Math.round((polyline[index] - xMin) * xScale * 10) / 10;
      const screenY = Math.round((yMax - polyline[index + 1]) * yScale * 10) / 10;
      data += `${command}${screenX} ${screenY}`;
      command = 'L';
      if (polyline[index] > xMax) break;
    }
  }
  return data;
}

/** Writes the part of a slanted line that is in view. */
function formatSlantedLine({ slope, intercept }, viewport, size) {
  'worklet';
  const bottomX = (viewport.yMin - intercept) / slope;
  const topX = (viewport.yMax - intercept) / slope;
  const from = Math.max(viewport.xMin, Math.min(bottomX, topX));
  const to = Math.min(viewport.xMax, Math.max(bottomX, topX));
  if (from >= to) return '';
  const segment = [from, slope * from + intercept, to, slope * to + intercept];
  return formatPolylinePath([segment], viewport, size);
}

/** Each of `lines` is `{ x }` if vertical, `{ y }` if horizontal, or else `{ slope, intercept }`. */
export function formatLinePath(lines, viewport, size) {
  'worklet';
  let data = '';
  for (const line of lines) {
    const { x, y, slope } = line;
    if (slope) {
      data += formatSlantedLine(line, viewport, size);
    } else if (x >= viewport.xMin && x <= viewport.xMax) {
      data += `M${projectX(x, viewport, size).toFixed(1)} 0V${size.height}`;
    } else if (y >= viewport.yMin && y <= viewport.yMax) {
      data += `M0 ${projectY(y, viewport, size).toFixed(1)}H${size.width}`;
    }
  }
  return data;
}

/** Writes a circle about each `{ x, y }` of `points`. */
export function formatMarkerPath(points, viewport, size) {
  'worklet';
  const arc = `a${MARKER_RADIUS} ${MARKER_RADIUS} 0 1 0`;
  const circle = `m${-MARKER_RADIUS} 0${arc} ${2 * MARKER_RADIUS} 0${arc} ${-2 * MARKER_RADIUS} 0z`;
  let data = '';
  for (const { x, y } of points) {
    const screenX = projectX(x, viewport, size);
    const screenY = projectY(y, viewport, size);
    const distanceOutside = Math.max(
      -screenX,
      screenX - size.width,
      -screenY,
      screenY - size.height,
    );
    if (distanceOutside < MARKER_RADIUS)
      data += `M${screenX.toFixed(1)} ${screenY.toFixed(1)}${circle}`;
  }
  return data;
}
