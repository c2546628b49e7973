// Writes a calculation as a chain of relations. As in formatResult, a side that starts with ≈ is
// rounded.
import { formatExact } from './formatValue.js';

const ROUNDED_PREFIX = '\\approx ';

const isRounded = (side) => side.startsWith(ROUNDED_PREFIX);
const removePrefix = (side) => (isRounded(side) ? side.slice(ROUNDED_PREFIX.length) : side);
const getPrimaryText = (side) => removePrefix(side).split('\\secondary')[0].replace(/ /g, '');

export function createSide(latex, isExact) {
  return isExact ? latex : ROUNDED_PREFIX + latex;
}

/** Marks `latex` as rounded if formatValue rounds any of the `values` that it shows. */
export function markRounded(latex, values, format) {
  const isExact = values.every((value) => formatExact(value, format) !== null);
  return createSide(latex, isExact);
}

/** Returns `combine(sides)`, with the ≈ of any rounded side moved to the front of the result. */
export function combineSides(sides, combine) {
  return createSide(combine(sides.map(removePrefix)), !sides.some(isRounded));
}

/** Joins sides with =, and with ≈ from the first rounded one on. A repeated side is dropped. */
export function formatDerivation(leftSide, ...sides) {
  return sides.reduce((latex, side, index) => {
    const nextSide = sides[index + 1];
    if (nextSide && getPrimaryText(side) === getPrimaryText(nextSide)) return latex;
    const relation = sides.slice(0, index + 1).some(isRounded) ? '\\approx' : '=';
    return `${latex} ${relation} ${removePrefix(side)}`;
  }, leftSide);
}
