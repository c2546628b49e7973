import { ZERO, areEqual, isRationalNode } from '../../math/expression/nodes.js';
import {
  formatComplexDecimals,
  formatRootPair,
} from '../../typesetting/latex/formatQuadraticRoots.js';
import { formatDecimal, formatExact } from '../../typesetting/latex/formatValue.js';

/** x = 2, or x = √2 ≈ 1.41 */
function formatSingleRoot(root, { x, y, format, formatTerms }) {
  const exact = formatExact(root, format) && `${x} = ${formatTerms([root, y])}`;
  if (exact && isRationalNode(root)) return exact;
  const rounded = `\\approx ${formatDecimal(root, format.decimals)} ${y}`;
  return exact ? `${exact} \\secondary{${rounded}}` : `${x} ${rounded}`;
}

function appendSecondVariable(pair, { center }, { y }) {
  return y && !areEqual(center, ZERO) ? `(${pair}) ${y}` : `${pair} ${y}`;
}

/** −0.41 or 2.41, ±2.83, or −0.50 ± 0.87i */
function formatRoundedPair(result, notation) {
  const { decimals } = notation.format;
  if (result.discriminantSign < 0) {
    return appendSecondVariable(formatComplexDecimals(result, decimals), result, notation);
  }
  const [first, second] = result.realRoots.map(
    (root) => `${formatDecimal(root, decimals)} ${notation.y}`,
  );
  return areEqual(result.center, ZERO) ? `\\pm ${second}` : `${first} \\text{ or } ${second}`;
}

/** The exact roots, with their decimals where they are irrational. */
export function formatRoots(result, notation) {
  const { discriminantSign, hasRationalRoots, center, offset, realRoots } = result;
  if (discriminantSign >= 0 && (hasRationalRoots || !isRationalNode(center))) {
    return realRoots.map((root) => formatSingleRoot(root, notation)).join(',\\ ');
  }
  const rounded = `${notation.x} \\approx ${formatRoundedPair(result, notation)}`;
  const pair = formatRootPair(result, notation.format);
  if (pair === null) return rounded;
  const exact = `${notation.x} = ${appendSecondVariable(pair, result, notation)}`;
  return [center, offset].every(isRationalNode) ? exact : `${exact} \\\\ \\secondary{${rounded}}`;
}
