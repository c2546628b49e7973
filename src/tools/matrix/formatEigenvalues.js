import { ZERO, getExactNode, isRational, isZero } from '../../math/matrix/reals.js';
import { createScalar, getParts, isComplex } from '../../math/matrix/scalars.js';
import { formatRootPair } from '../../typesetting/latex/formatQuadraticRoots.js';
import { LINE_BREAK, LIST_SEPARATOR } from './matrixLatex.js';

function listRealEigenvalues(eigenspaces) {
  return eigenspaces
    .filter(({ eigenvalue }) => !isComplex(eigenvalue))
    .flatMap(({ eigenvalue, multiplicity }) => Array(multiplicity).fill(eigenvalue));
}

/** Returns `1 ± 2i` or `(5 ± √33)/2`, or null for roots that are rounded or read better apart. */
function formatExactPair(pair, { isExact, format }) {
  if (!pair || ![pair.center, pair.offset].every(isExact)) return null;
  const isSurdPair = isRational(pair.center) && !isRational(pair.offset);
  if (!pair.isComplex && !isSurdPair) return null;
  const [center, offset] = [pair.center, pair.offset].map(getExactNode);
  return formatRootPair({ center, offset, discriminantSign: pair.isComplex ? -1 : 1 }, format);
}

function formatExactList({ equation, eigenspaces }, notation) {
  if (!equation.roots.every(notation.isExact)) return null;
  const pair = formatExactPair(equation.pair, notation);
  const items = pair
    ? [...equation.unpairedRoots.map(notation.formatScalar), pair]
    : listRealEigenvalues(eigenspaces).map(notation.formatScalar);
  return items.join(LIST_SEPARATOR);
}

function formatRoundedList({ equation: { pair }, eigenspaces }, { formatRounded }) {
  const items = listRealEigenvalues(eigenspaces).map(formatRounded);
  if (pair?.isComplex) {
    const realPart = isZero(pair.center) ? '' : formatRounded(pair.center);
    items.push(`${realPart} \\pm ${formatRounded(createScalar(ZERO, pair.offset))}`);
  }
  return items.join(LIST_SEPARATOR);
}

/** Every eigenvalue as often as it repeats, with decimals beneath where they add something. */
export function formatEigenvalues(result, notation) {
  const exact = formatExactList(result, notation);
  const rounded = `\\lambda \\approx ${formatRoundedList(result, notation)}`;
  if (exact === null) return rounded;
  const isDecimal = (real) => notation.formatRounded(real) === notation.formatScalar(real);
  return result.equation.roots.flatMap(getParts).every(isDecimal)
    ? `\\lambda = ${exact}`
    : `\\lambda = ${exact}${LINE_BREAK}\\secondary{${rounded}}`;
}
