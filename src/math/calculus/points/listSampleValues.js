import { snapToShortDecimal } from '../../numerics/sampling.js';
import { findBreakpoints } from './findBreakpoints.js';
import { createNumericPoint, getInteriorValue, splitInterval } from './points.js';

const MAGNITUDES = [1, 2, 0.5, 3, 0.1, 5, 0.83, 1.37, 4.3, 7.9, 12.7, 0.013, 41.3, 317, 5000];
const REAL_LINE = { lower: createNumericPoint(-Infinity), upper: createNumericPoint(Infinity) };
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
    ...MAGNITUDES.flatMap((magnitude) => [magnitude, -magnitude]),
    ...splitInterval(REAL_LINE, breakpoints).slice(0, MAX_PIECE_COUNT).flatMap(samplePiece),
  ];
}
