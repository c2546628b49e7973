export const LOGO_SIZE = 100;

const traceRoundedSquare = (x, y) =>
  `M${x + 14} ${y}h18a14 14 0 0 1 14 14v18a14 14 0 0 1 -14 14h-18a14 14 0 0 1 -14 -14v-18a14 14 0 0 1 14 -14Z`;

/** `color` is a key of the `series` color tokens. */
export const LOGO_SHAPES = [
  { color: 'orange', path: traceRoundedSquare(0, 0) },
  { color: 'blue', path: traceRoundedSquare(54, 0) },
  { color: 'purple', path: traceRoundedSquare(0, 54) },
  { color: 'green', path: 'M100 54a46 46 0 0 1 -46 46v-32a14 14 0 0 1 14 -14Z' },
];
