import { normalizeSigns } from '../../math/parser/normalizeText.js';

const MAX_TEXT_LENGTH = 10_000;
const NAME_PREFIX_PATTERN = /^[^=≈[{\t\n]*[=≈]/;
const CONSTRUCTOR_CALL_PATTERN = /^\s*[\w.]+\((\[[^]*\])\)\s*$/;
const BRACKETED_PATTERN = /^\s*[[{]([^]*)[\]}][\s;]*$/;
const ROW_BRACKET_PATTERN = /^\s*[[{]|[\]}][\s,;]*(?:[[{]|$)/g;
const LATEX_MATRIX_PATTERN = /^[\s$]*\\begin\{[bpv]?matrix\}([^]*)\\end\{[bpv]?matrix\}[\s$]*$/;
const LATEX_FRACTION_PATTERN = /\\[dt]?frac\{(-?\d+)\}\{(\d+)\}/g;
const AUGMENTATION_BAR = ' | ';

// In order of preference. Outside brackets, a comma with no space after it may be a decimal comma.
const BRACKETED_SEPARATORS = [',', /\s+/];
const PLAIN_SEPARATORS = [';', ', ', /\s+/, ','];

function splitRows(text) {
  const lines = text.split(/[\r\n]+/).filter((line) => /[^\s,;]/.test(line));
  const rows = lines.length === 1 ? lines[0].split(';') : lines;
  return rows
    .map((row) => row.trim().replace(/[,;]$/, '').trim())
    .map((row) => row.replace(AUGMENTATION_BAR, row.includes(',') ? ', ' : ' '))
    .filter((row) => row !== '');
}

function isRectangular(rows) {
  return rows.length > 1 && rows.every((row) => row.length > 1 && row.length === rows[0].length);
}

/** Returns the possible readings of `text` as rows of cells, the most likely first. */
function listReadings(text) {
  const latexText = LATEX_MATRIX_PATTERN.exec(text)?.[1];
  if (latexText !== undefined) {
    const lines = latexText.replace(LATEX_FRACTION_PATTERN, ' $1/$2').split('\\\\');
    return [lines.filter((line) => line.trim() !== '').map((line) => line.split('&'))];
  }
  const bracketedText = BRACKETED_PATTERN.exec(text)?.[1];
  if (bracketedText === undefined && text.includes('\t')) {
    const lines = text.split(/[\r\n]+/).filter((line) => line !== '');
    return [lines.map((line) => line.split('\t'))];
  }
  const rows = splitRows(bracketedText?.replace(ROW_BRACKET_PATTERN, '\n') ?? text);
  const separators = bracketedText === undefined ? PLAIN_SEPARATORS : BRACKETED_SEPARATORS;
  return separators.map((separator) => rows.map((row) => row.split(separator)));
}

/**
 * Splits `[[1,2],[3,4]]`, `[1 2; 3 4]`, LaTeX, spreadsheet cells or lines of numbers into rows of
 * cell text. Returns null unless `text` is a rectangle of at least 2×2 with a number in it.
 */
export function parseMatrixText(text) {
  if (text.length > MAX_TEXT_LENGTH || !/\d/.test(text)) return null;
  const matrixText = normalizeSigns(text)
    .replace(NAME_PREFIX_PATTERN, '')
    .replace(CONSTRUCTOR_CALL_PATTERN, '$1');
  const rows = listReadings(matrixText).find(isRectangular);
  // A bracket that is left over belongs to something else, such as a factor before the matrix.
  if (!rows || rows.flat().some((cell) => /[[\]{}]/.test(cell))) return null;
  return rows.map((row) => row.map((cell) => cell.trim().replace(/-/g, '−')));
}
