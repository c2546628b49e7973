import { parseLatex } from './parseLatex.js';

const FUNCTION_NAMES = {
  sin: 'sine',
  cos: 'cosine',
  tan: 'tangent',
  cot: 'cotangent',
  sec: 'secant',
  csc: 'cosecant',
  ln: 'natural log',
  det: 'determinant',
  adj: 'adjugate',
};
const LARGE_OPERATOR_NAMES = { int: 'the integral', sum: 'the sum', lim: 'the limit' };
const POWER_NAMES = { 2: 'squared', 3: 'cubed' };
const ROOT_NAMES = { 2: 'the square root', 3: 'the cube root' };
const DELIMITER_NAMES = { '|': 'absolute value', '⌊': 'floor', '⌈': 'ceiling' };

function speakFunction(name) {
  const [, inverse, stem, hyperbolic] = /^(arc)?(sin|cos|tan|cot|sec|csc|.*)(h)?$/.exec(name);
  return `${inverse ? 'inverse' : ''} ${hyperbolic ? 'hyperbolic' : ''} ${FUNCTION_NAMES[stem] ?? stem}`;
}

/** Speaks `row`, and marks where it ends unless it is a single node. */
function speakOperand(row, constructName) {
  return row.length === 1 ? speakRow(row) : `${speakRow(row)}, end ${constructName},`;
}

function speakFraction({ numerator, denominator }) {
  const quotient = `${speakRow(numerator)} over ${speakRow(denominator)}`;
  const isSimple = numerator.length === 1 && denominator.length === 1;
  return isSimple ? quotient : `the fraction ${quotient}, end fraction,`;
}

function speakLimits({ base, subscript = [], superscript }) {
  const limits = superscript
    ? `from ${speakRow(subscript)} to ${speakRow(superscript)}`
    : `as ${speakRow(subscript)}`;
  return `${LARGE_OPERATOR_NAMES[base.name]} ${limits} of`;
}

function speakScripts(node) {
  const { base, subscript, superscript } = node;
  if (base.type === 'largeOperator') return speakLimits(node);
  const text = subscript ? `${speakNode(base)} sub ${speakRow(subscript)}` : speakNode(base);
  if (!superscript) return text;
  const exponent = speakOperand(superscript, 'power');
  return `${text} ${POWER_NAMES[exponent] ?? `to the power ${exponent}`}`;
}

function speakBrackets({ open, body }) {
  if (body[0]?.type === 'matrix') {
    return `${open === '|' ? 'the determinant' : 'the matrix'} with ${speakRow(body)}`;
  }
  const name = DELIMITER_NAMES[open];
  if (name) return `the ${name} of ${speakOperand(body, name)}`;
  return `open bracket ${speakRow(body)} close bracket`;
}

function speakNode(node) {
  switch (node.type) {
    case 'symbol':
      return node.kind === 'function' ? speakFunction(node.text) : (node.speech ?? node.text);
    case 'text':
      return node.text;
    case 'space':
      return '';
    case 'newline':
      return ';';
    case 'fraction':
      return speakFraction(node);
    case 'radical': {
      const index = node.index ? speakRow(node.index) : 2;
      return `${ROOT_NAMES[index] ?? `root ${index}`} of ${speakOperand(node.radicand, 'root')}`;
    }
    case 'scripts':
      return speakScripts(node);
    case 'brackets':
      return speakBrackets(node);
    case 'matrix':
      return node.rows
        .map((cells, index) => `row ${index + 1}: ${cells.map(speakRow).join(', ')};`)
        .join(' ');
    case 'largeOperator':
      return `${LARGE_OPERATOR_NAMES[node.name]} of`;
    case 'accent':
      return `${speakRow(node.body)} ${node.name}`;
    default:
      return speakRow(node.body);
  }
}

function speakRow(row) {
  return row.map(speakNode).join(' ');
}

/** Returns the formula as an English phrase for screen readers. */
export function formatSpeech(latex) {
  return speakRow(parseLatex(latex))
    .replace(/ +/g, ' ')
    .replace(/ ([,;:])/g, '$1')
    .replace(/[,; ]+$/, '')
    .trim();
}
