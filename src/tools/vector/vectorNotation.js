import { evaluateConstant } from '../../math/expression/approximateConstant.js';
import { estimateConstant } from '../../math/expression/estimateConstant.js';
import { containsNode, isRationalNode } from '../../math/expression/nodes.js';
import { convertToDegrees } from '../../math/vector/angles.js';
import { createSide, formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { formatExact, formatResult, roundValue } from '../../typesetting/latex/formatValue.js';
import { bracketOperand, formatRaised, formatTuple } from '../../typesetting/latex/latexHelpers.js';

// The LaTeX of (5√6 − 5√2)/4 is within this length.
const MAX_IRRATIONAL_LATEX_LENGTH = 48;
// Past this, a double is shown in scientific notation, which needs no arbitrary precision.
const MAX_POSITIONAL_MAGNITUDE = 1e12;
const LONG_NUMBER_PATTERN = /\.|\d{7}|\\times/;

export const DOT_PRODUCT = 'u \\dotproduct v';
export const CROSS_PRODUCT = 'u \\crossproduct v';

export function formatNorm(latex) {
  return `\\left| ${latex} \\right|`;
}

/** Like formatExact, but null for √(25 cos² 40° + 9), and for a radical in a decimal problem. */
function formatSimpleForm(node, format) {
  if (isRationalNode(node)) return formatExact(node, format);
  if (format.useDecimals || containsNode(node, ({ type }) => type === 'call')) return null;
  const latex = formatExact(node, format);
  const isShort = latex?.length <= MAX_IRRATIONAL_LATEX_LENGTH && !LONG_NUMBER_PATTERN.test(latex);
  return isShort ? latex : null;
}

function roundScalar(node, { decimals }) {
  const isLarge = Math.abs(estimateConstant(node).value) > MAX_POSITIONAL_MAGNITUDE;
  return roundValue(isLarge && !isRationalNode(node) ? evaluateConstant(node) : node, decimals);
}

function createScalarForm(node, format) {
  const latex = formatSimpleForm(node, format);
  return latex ? { latex, isExact: true, isSimple: true } : roundScalar(node, format);
}

// The steps show each component about 20 times. A `format` lasts for one run of the tool.
const scalarFormsByFormat = new WeakMap();

/** Returns `{ latex, isExact, isSimple }`: the simple form of `node`, or else its decimal. */
function getScalarForm(node, format) {
  if (!scalarFormsByFormat.has(format)) scalarFormsByFormat.set(format, new Map());
  const formsByKey = scalarFormsByFormat.get(format);
  if (!formsByKey.has(node.key)) formsByKey.set(node.key, createScalarForm(node, format));
  return formsByKey.get(node.key);
}

export function hasSimpleForms(nodes, format) {
  return nodes.every((node) => getScalarForm(node, format).isSimple);
}

/** Puts ≈ before `latex` if formatScalar rounds any of the `nodes` that it shows. */
export function markRoundedScalars(latex, nodes, format) {
  const isExact = nodes.every((node) => getScalarForm(node, format).isExact);
  return createSide(latex, isExact);
}

export function formatScalar(node, format) {
  return getScalarForm(node, format).latex;
}

export function formatFactor(node, format) {
  return bracketOperand(formatScalar(node, format));
}

/** √(x² + y² + z²) with the components of `vector`. */
export function formatLengthFormula(vector, format) {
  const squares = vector.map((component) => formatRaised(formatScalar(component, format), 2));
  return markRoundedScalars(`\\sqrt{${squares.join(' + ')}}`, vector, format);
}

export function formatScalarResult(node, format) {
  if (hasSimpleForms([node], format)) return formatResult(node, format);
  return markRoundedScalars(formatScalar(node, format), [node], format);
}

export function formatComponents(vector, format) {
  return formatTuple(vector.map((component) => formatScalar(component, format)));
}

function formatDecimalVector(vector, format) {
  const decimals = vector.map((component) => roundScalar(component, format));
  const isExact = decimals.every((decimal) => decimal.isExact);
  return createSide(formatTuple(decimals.map((decimal) => decimal.latex)), isExact);
}

/** One rounded component rounds them all, so that a vector does not mix notations. */
export function formatVector(vector, format) {
  return hasSimpleForms(vector, format)
    ? formatComponents(vector, format)
    : formatDecimalVector(vector, format);
}

/** formatVector, followed by the decimals if a component is a fraction or irrational. */
export function formatVectorResult(vector, format) {
  const latex = formatVector(vector, format);
  const isDecimal = vector.every(isRationalNode) && !latex.includes('\\frac');
  if (isDecimal || !hasSimpleForms(vector, format)) return latex;
  return `${latex} \\secondary{${formatDerivation('', formatDecimalVector(vector, format))}}`;
}

/** The angle in the chosen unit, with the other unit beside it. */
export function formatAngle(radians, { decimals, angleUnit }) {
  // Without useDecimals, so that π/2 is never 0.5π.
  const format = { decimals };
  const measures = [
    { node: radians, unit: '\\ \\operatorname{rad}' },
    { node: convertToDegrees(radians), unit: '\\degree' },
  ].map(({ node, unit }) => markRoundedScalars(formatScalar(node, format) + unit, [node], format));
  const [chosen, other] = angleUnit === 'deg' ? measures.reverse() : measures;
  return `${chosen} \\secondary{${formatDerivation('', other)}}`;
}
