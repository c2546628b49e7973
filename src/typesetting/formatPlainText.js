import { parseLatex } from './parseLatex.js';

function createCharacterMap(characters, replacements) {
  return new Map([...characters].map((character, index) => [character, replacements[index]]));
}

const SUPERSCRIPTS = createCharacterMap(
  '0123456789+−()/.abcdefghijklmnoprstuvwxyzθT',
  '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ᐟ˙ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᶿᵀ',
);
const SUBSCRIPTS = createCharacterMap(
  '0123456789+−aehijklmnoprstuvx∞',
  '₀₁₂₃₄₅₆₇₈₉₊₋ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ∞',
);
const LARGE_OPERATORS = { int: '∫', sum: 'Σ', lim: 'lim' };
const SPACED_KINDS = ['binary', 'times', 'relation'];

/** Returns the `text` of `row`, and its `scriptText` unless Unicode lacks one of the characters. */
function formatScript(row, characterMap) {
  const text = formatRow(row);
  const characters = [...text.replace(/ /g, '')].map((character) => characterMap.get(character));
  const isConvertible =
    !characters.includes(undefined) && !row.some(({ kind }) => kind === 'function');
  return { text, scriptText: isConvertible ? characters.join('') : null };
}

/** Brackets `row` unless it is a single operand. */
function formatOperand(row) {
  const isSingleOperand = row.length === 1 && row[0].type !== 'fraction';
  return isSingleOperand ? formatRow(row) : `(${formatRow(row)})`;
}

function isOperand(node) {
  if (!node || node.kind === 'punctuation' || SPACED_KINDS.includes(node.kind)) return false;
  return !['space', 'text', 'secondary'].includes(node.type);
}

function formatFraction({ numerator, denominator }, next) {
  const isCompound = numerator.some(
    ({ type, kind }) => type === 'fraction' || kind === 'binary' || kind === 'function',
  );
  const isDifferential = denominator.length === 2 && denominator[0].text === 'd';
  const dividend = isCompound ? `(${formatRow(numerator)})` : formatRow(numerator);
  const text = `${dividend}/${isDifferential ? formatRow(denominator) : formatOperand(denominator)}`;
  if (!isOperand(next)) return text;
  return isDifferential ? `${text} ` : `(${text})`;
}

function formatRadical({ index, radicand }, next) {
  const prefix = index ? ` ${formatScript(index, SUPERSCRIPTS).scriptText}` : '';
  const isSingleSymbol = radicand.length === 1 && radicand[0].type === 'symbol';
  if (!isSingleSymbol) return `${prefix}√(${formatRow(radicand)})`;
  return `${prefix}√${formatRow(radicand)}${isOperand(next) ? ' ' : ''}`;
}

function formatLimits({ base, subscript = [], superscript = [] }) {
  const operator = LARGE_OPERATORS[base.name];
  const lower = formatScript(subscript, SUBSCRIPTS);
  const upper = formatScript(superscript, SUPERSCRIPTS);
  if (base.name === 'lim') return `lim as ${lower.text} of `;
  return lower.scriptText === null || upper.scriptText === null
    ? `${operator} from ${lower.text} to ${upper.text} of `
    : `${operator}${lower.scriptText}${upper.scriptText} `;
}

function formatScripts(node) {
  const { base, subscript = [], superscript = [] } = node;
  if (base.type === 'largeOperator') return formatLimits(node);

  const lower = formatScript(subscript, SUBSCRIPTS);
  const upper = formatScript(superscript, SUPERSCRIPTS);
  const text = formatNode(base) + (lower.scriptText ?? `(${lower.text})`);
  if (upper.scriptText !== null) return text + upper.scriptText;
  return text === 'e' ? ` exp(${upper.text})` : `${text}^(${upper.text})`;
}

function formatMatrix({ rows, dividerIndex }) {
  const getSeparator = (index) => (index === dividerIndex ? ' | ' : ', ');
  const formatCells = (cells) =>
    cells.map((cell, index) => (index > 0 ? getSeparator(index) : '') + formatRow(cell)).join('');
  return rows.map(formatCells).join('; ');
}

function formatNode(node, next) {
  switch (node.type) {
    case 'symbol':
      if (SPACED_KINDS.includes(node.kind)) return ` ${node.text} `;
      return node.kind === 'punctuation' ? `${node.text} ` : node.text;
    case 'text':
      return node.text;
    case 'space':
      return ' ';
    case 'newline':
      return '; ';
    case 'fraction':
      return formatFraction(node, next);
    case 'radical':
      return formatRadical(node, next);
    case 'scripts':
      return formatScripts(node);
    case 'brackets':
      return node.open + formatRow(node.body) + node.close;
    case 'matrix':
      return formatMatrix(node);
    case 'largeOperator':
      return `${LARGE_OPERATORS[node.name]} `;
    case 'accent':
      return formatRow(node.body) + (node.name === 'bar' ? '\u0304' : '\u0302');
    default:
      return ` ${formatRow(node.body)}`;
  }
}

function formatRow(row) {
  const parts = row.map((node, index) => {
    const next = row[index + 1];
    const text = formatNode(node, next);
    if (node.kind !== 'function') return text;
    const leadingSpace = row[index - 1]?.kind === 'sign' ? '' : ' ';
    return leadingSpace + text + (next?.type === 'brackets' ? '' : ' ');
  });
  return parts.join('').replace(/ {2,}/g, ' ').trim();
}

/** Returns the formula as one line of Unicode text, for summaries, sharing and the clipboard. */
export function formatPlainText(latex) {
  return formatRow(parseLatex(latex));
}
