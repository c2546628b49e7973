// Reads the SVG path data of a plot, for the Jest and the browser tests.

const MARKER_PATTERN = /M(-?[\d.]+) (-?[\d.]+)/g;

/** Returns each unbroken line of a curve as a list of `{ x, y }` screen points. */
export function parseCurveLines(pathData) {
  return pathData
    .split('M')
    .slice(1)
    .map((line) =>
      line.split('L').map((pair) => {
        const [x, y] = pair.split(' ').map(Number);
        return { x, y };
      }),
    );
}

export function parseMarkerCenters(pathData) {
  return [...pathData.matchAll(MARKER_PATTERN)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

/** Both axes must be in view. */
export function parseOrigin(axesPathData) {
  const [yAxisStart, xAxisStart] = parseMarkerCenters(axesPathData);
  return { x: yAxisStart.x, y: xAxisStart.y };
}
