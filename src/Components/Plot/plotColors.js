/** `color` is a key of `colors.series` or the name of a color token. */
export function resolvePlotColor(colors, color = 'accent') {
  return colors.series[color] ?? colors[color];
}
