/** The key in `colors.series` of each arrow. */
export const ARROW_COLORS = { u: 'blue', v: 'orange', crossProduct: 'green' };

export function getArrowPathProps(name, colors) {
  const color = colors.series[ARROW_COLORS[name]];
  return {
    testID: `vector-arrow-${name}`,
    fill: color,
    stroke: color,
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** Longest first, so that an arrow never hides a shorter one that is parallel to it. */
export function sortForDrawing(arrows) {
  return [...arrows].sort((left, right) => Math.hypot(...right.tip) - Math.hypot(...left.tip));
}
