// Parses the LaTeX subset in docs/architecture.md into a row, which is an array of nodes. Unlike
// in LaTeX, plain ( ) and [ ] pair up and grow with their content.
import { SYMBOLS_BY_TOKEN } from './symbols.js';

const TOKEN_PATTERN = /\\(?:text|operatorname|begin|end)\{[^}]*\}|\\[a-zA-Z]+|\\.|[\d.]+|\S/g;
const SPACE_WIDTHS = { '\\,': 0.17, '\\ ': 0.28, '\\quad': 0.7 };
const DELIMITERS = { '\\lfloor': '⌊', '\\rfloor': '⌋', '\\lceil': '⌈', '\\rceil': '⌉' };
const MATRIX_DELIMITERS = { bmatrix: ['[', ']'], vmatrix: ['|', '|'] };
const FUNCTION_PATTERN = /^\\((arc)?(sin|cos|tan|cot|sec|csc)h?|ln|log|det|min|max)$/;
const KINDS_BEFORE_SIGN = ['binary', 'times', 'relation', 'punctuation', 'sign'];

function createLatexError(cursor, problem) {
  return new Error(`${problem} at token ${cursor.index} of LaTeX "${cursor.latex}"`);
}

function takeToken(cursor) {
  if (cursor.index >= cursor.tokens.length) throw createLatexError(cursor, 'Unexpected end');
  cursor.index += 1;
  return cursor.tokens[cursor.index - 1];
}

function getBracedText(token) {
  return token.slice(token.indexOf('{') + 1, -1);
}

function parseRowThrough(cursor, closingToken) {
  const row = parseRow(cursor, [closingToken]);
  takeToken(cursor);
  return row;
}

function parseArgument(cursor) {
  if (cursor.tokens[cursor.index] !== '{') return [parseNode(cursor)];
  takeToken(cursor);
  return parseRowThrough(cursor, '}');
}

function parseFraction(cursor) {
  return { type: 'fraction', numerator: parseArgument(cursor), denominator: parseArgument(cursor) };
}

function parseRadical(cursor) {
  const index = cursor.tokens[cursor.index] === '[' ? parseNode(cursor).body : null;
  return { type: 'radical', index, radicand: parseArgument(cursor) };
}

function parsePlainBrackets(cursor, open) {
  const body = parseRow(cursor, [')', ']']);
  return { type: 'brackets', open, body, close: takeToken(cursor) };
}

function parseDelimiter(cursor) {
  const token = takeToken(cursor);
  return DELIMITERS[token] ?? token;
}

function parseLeftRight(cursor) {
  const open = parseDelimiter(cursor);
  const body = parseRowThrough(cursor, '\\right');
  return { type: 'brackets', open, body, close: parseDelimiter(cursor) };
}

function parseMatrixRows(cursor, endToken) {
  const rows = [[]];
  for (;;) {
    rows[rows.length - 1].push(parseRow(cursor, ['&', '\\\\', endToken]));
    const separator = takeToken(cursor);
    if (separator === endToken) return rows;
    if (separator === '\\\\') rows.push([]);
  }
}

/** Reads a column specification such as `{cc|c}`, and returns the column index after its bar. */
function parseDividerIndex(cursor) {
  const specification = cursor.tokens.slice(
    cursor.index + 1,
    cursor.tokens.indexOf('}', cursor.index),
  );
  cursor.index += specification.length + 2;
  return specification.indexOf('|');
}

function parseEnvironment(cursor, name) {
  const dividerIndex = name === 'array' ? parseDividerIndex(cursor) : -1;
  const matrix = { type: 'matrix', dividerIndex, rows: parseMatrixRows(cursor, `\\end{${name}}`) };
  if (name === 'array') return matrix;
  const [open, close] = MATRIX_DELIMITERS[name];
  return { type: 'brackets', open, body: [matrix], close };
}

function parseAccent(cursor, token) {
  return { type: 'accent', name: token.slice(1), body: parseArgument(cursor) };
}

function parseLargeOperator(cursor, token) {
  return { type: 'largeOperator', kind: 'function', name: token.slice(1) };
}

const PARSERS_BY_TOKEN = new Map([
  ['(', parsePlainBrackets],
  ['[', parsePlainBrackets],
  ['\\left', parseLeftRight],
  ['\\frac', parseFraction],
  ['\\sqrt', parseRadical],
  ['\\bar', parseAccent],
  ['\\hat', parseAccent],
  ['\\int', parseLargeOperator],
  ['\\sum', parseLargeOperator],
  ['\\lim', parseLargeOperator],
  ['\\secondary', (cursor) => ({ type: 'secondary', body: parseArgument(cursor) })],
  ['\\\\', () => ({ type: 'newline', kind: 'punctuation' })],
]);

function parseNode(cursor) {
  const token = takeToken(cursor);
  if (SYMBOLS_BY_TOKEN.has(token)) return SYMBOLS_BY_TOKEN.get(token);
  if (PARSERS_BY_TOKEN.has(token)) return PARSERS_BY_TOKEN.get(token)(cursor, token);
  if (/^[\d.]/.test(token)) return { type: 'symbol', kind: 'number', text: token };
  if (/^[a-z]$/i.test(token)) return { type: 'symbol', kind: 'variable', text: token };
  if (token in SPACE_WIDTHS) return { type: 'space', width: SPACE_WIDTHS[token] };
  if (FUNCTION_PATTERN.test(token))
    return { type: 'symbol', kind: 'function', text: token.slice(1) };
  if (token.startsWith('\\operatorname{')) {
    return { type: 'symbol', kind: 'function', text: getBracedText(token) };
  }
  if (token.startsWith('\\text{')) return { type: 'text', text: getBracedText(token) };
  if (token.startsWith('\\begin{')) return parseEnvironment(cursor, getBracedText(token));
  throw createLatexError(cursor, `Unsupported token ${token}`);
}

function parseNodeWithScripts(cursor) {
  const base = parseNode(cursor);
  let node = base;
  while (cursor.tokens[cursor.index] === '^' || cursor.tokens[cursor.index] === '_') {
    const position = takeToken(cursor) === '^' ? 'superscript' : 'subscript';
    if (node === base) node = { type: 'scripts', kind: base.kind, base };
    node[position] = parseArgument(cursor);
  }
  return node;
}

function isSignPosition(previous) {
  return !previous || previous.type === 'text' || KINDS_BEFORE_SIGN.includes(previous.kind);
}

function parseRow(cursor, closingTokens) {
  const row = [];
  let previous = null;
  while (!closingTokens.includes(cursor.tokens[cursor.index])) {
    const node = parseNodeWithScripts(cursor);
    row.push(node.kind === 'binary' && isSignPosition(previous) ? { ...node, kind: 'sign' } : node);
    if (node.type !== 'space') previous = node;
  }
  return row;
}

/** Throws for LaTeX outside the subset, which is a programming error. */
export function parseLatex(latex) {
  return parseRow({ latex, tokens: latex.match(TOKEN_PATTERN) ?? [], index: 0 }, [undefined]);
}
