import { ZERO, areEqual, isRationalNode } from '../../math/expression/nodes.js';
import {
  formatComplexDecimals,
  formatRootPair,
} from '../../typesetting/latex/formatQuadraticRoots.js';
import { formatDecimal, formatExact } from '../../typesetting/latex/formatValue.js';

const SEPARATOR = ',\\ ';

function formatRoundedRoot(root, { x, y, format }) {
  return `${x} \\approx ${formatDecimal(root, format.decimals)} ${y}`;
}

function formatRealRoot(root, notation) {
  const { x, y, format, formatTerms } = notation;
  return formatExact(root, format)
    ? `${x} = ${formatTerms([root, y])}`
    : formatRoundedRoot(root, notation);
}

function appendSecondVariable(pair, { center }, { y }) {
  return y && !areEqual(center, ZERO) ? `(${pair}) ${y}` : `${pair} ${y}`;
}

function formatExactRoots(result, notation) {
  const isConjugatePair = result.discriminantSign > 0 && isRationalNode(result.center);
  if (result.discriminantSign >= 0 && !isConjugatePair) {
    return result.realRoots.map((root) => formatRealRoot(root, notation)).join(SEPARATOR);
  }
  const pair = formatRootPair(result, notation.format);
  return pair && `${notation.x} = ${appendSecondVariable(pair, result, notation)}`;
}

function formatRoundedRoots(result, notation) {
  if (result.discriminantSign >= 0) {
    const irrationalRoots = result.realRoots.filter((root) => !isRationalNode(root));
    return irrationalRoots.map((root) => formatRoundedRoot(root, notation)).join(SEPARATOR);
  }
  const pair = formatComplexDecimals(result, notation.format.decimals);
  return `${notation.x} \\approx ${appendSecondVariable(pair, result, notation)}`;
}

/** The exact roots, and their decimals on a second line where they are irrational. */
export function formatRoots(result, notation) {
  if (result.hasRationalRoots) {
    return result.realRoots.map((root) => formatRealRoot(root, notation)).join(SEPARATOR);
  }
  const exact = formatExactRoots(result, notation);
  const rounded = formatRoundedRoots(result, notation);
  if (exact === null || exact === rounded) return rounded;
  return [result.center, result.offset].every(isRationalNode)
    ? exact
    : `${exact} \\\\ \\secondary{${rounded}}`;
}
