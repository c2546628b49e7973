import { snapToShortDecimal } from '../../numerics/sampling.js';
import { findBreakpoints } from './findBreakpoints.js';
import { REAL_LINE, getInteriorValue, splitInterval } from './points.js';

const addNegations = (magnitudes) => magnitudes.flatMap((magnitude) => [magnitude, -magnitude]);

/** None is a simple fraction or multiple of π, and they fall in every quadrant. */
export const GENERIC_VALUES = addNegations([
  0.6143, 1.3709, 2.2861, 3.7193, 5.4307, 0.9127, 0.2879, 0.0731, 8.6531, 31.417,
]);
const ROUND_VALUES = addNegations([1, 2, 0.5, 3, 0.1, 5]);
// For functions such as sinh(10⁶x), which overflow at all of the other values.
const EXTREME_VALUES = addNegations([317, 5000, 0.013, 1.3e-5, 1.7e-10, 1.9e-15, 2.3e-20]);
const PIECE_FRACTIONS = [0.2, 0.4, 0.6, 0.8];
// A sample moves by at most this fraction of its piece to become a short decimal.
const SNAP_FRACTION = 0.05;
const MAX_PIECE_COUNT = 8;

function samplePiece(piece) {
  return PIECE_FRACTIONS.map((fraction) => {
    const x = getInteriorValue(piece, fraction);
    return snapToShortDecimal(x, getInteriorValue(piece, fraction + SNAP_FRACTION) - x);
  });
}

/**
 * Returns x values at which to compare `expressions`, round ones first. Some lie between each two
 * breakpoints, so that a domain such as that of √(x − 6000) is covered too.
 */
export function listSampleValues(expressions, variable) {
  const breakpoints = expressions.flatMap(
    (expression) => findBreakpoints(expression, variable, REAL_LINE).points,
  );
  return [
    ...ROUND_VALUES,
    ...splitInterval(REAL_LINE, breakpoints).slice(0, MAX_PIECE_COUNT).flatMap(samplePiece),
    ...GENERIC_VALUES,
    ...EXTREME_VALUES,
  ];
}
