import { mode } from 'd3-array';

import { findHeader, isIndexName } from './findHeader.js';
import { isNumberLike, parseCell } from './parseCell.js';
import { sampleItems } from './sampleItems.js';
import { isRowCounter } from './sequences.js';
import { ANY_SEPARATOR, splitCells } from './splitCells.js';
import { splitTokens } from './splitTokens.js';
import { MISSING_VALUE_SOURCE, createFullPattern } from './vocabulary.js';

// Longer rows are lists that wrap.
const MAX_COLUMN_COUNT = 300;
const SHORT_DATE_PATTERN = /^\d\d?\/\d\d?$/;
const BLANK_CELL_PATTERN = createFullPattern(`|-+|${MISSING_VALUE_SOURCE}`);

function isNumberList(text, commaRole) {
  const tokens = splitTokens(text, commaRole);
  return tokens.length > 1 && tokens.every(isNumberLike);
}

/** 1/15 is a date, not a fraction, where it starts a row of other numbers. */
function startsWithShortDate([firstText, secondText]) {
  return SHORT_DATE_PATTERN.test(firstText) && !SHORT_DATE_PATTERN.test(secondText.trim());
}

function describeColumn(sampleRows, index, commaRole) {
  const numbers = [];
  const otherTexts = [];
  for (const cells of sampleRows) {
    const text = cells[index]?.trim() ?? '';
    const { value } = parseCell(text, commaRole);
    if (value) numbers.push(value.number);
    else if (text !== '') otherTexts.push(text);
  }

  const labels = otherTexts.filter((text) => !BLANK_CELL_PATTERN.test(text));
  const isMostlyText = labels.length > numbers.length;
  return {
    index,
    numbers,
    isEmpty: numbers.length + otherTexts.length === 0,
    isText: isMostlyText || (index === 0 && sampleRows.every(startsWithShortDate)),
    hasLists: isMostlyText && labels.every((text) => isNumberList(text, commaRole)),
  };
}

function hasTableShape(sampleRows, columnCount, names) {
  if (sampleRows.length === 1) return names.some(isIndexName);
  const fullRowCount = sampleRows.filter((cells) => cells.length === columnCount).length;
  return (
    names.length > 0 ||
    (fullRowCount > 1 && 2 * fullRowCount >= sampleRows.length) ||
    isRowCounter(sampleRows.map(([text]) => Number(text)))
  );
}

function findLayout({ headingLines, dataLines }, delimiter, commaRole) {
  const sampleLines = sampleItems(dataLines);
  const isPresent =
    delimiter === ANY_SEPARATOR || sampleLines.some(({ text }) => text.includes(delimiter));
  if (!isPresent) return null;

  const sampleRows = splitCells(sampleLines, delimiter, commaRole);
  const splitRows = sampleRows.filter((cells) => cells.length > 1);
  if (2 * splitRows.length < sampleRows.length) return null;
  const cellCount = mode(splitRows, (cells) => cells.length);
  const { names, lineCount } = findHeader(headingLines, { delimiter, columnCount: cellCount });
  const columnCount = names.length || cellCount;
  if (columnCount > MAX_COLUMN_COUNT || !hasTableShape(sampleRows, columnCount, names)) return null;

  const columns = Array.from({ length: columnCount }, (_, index) => ({
    ...describeColumn(splitRows, index, commaRole),
    name: names[index] ?? '',
  })).filter(({ isEmpty, name }) => !isEmpty || name !== '');
  const hasOtherSeparator = lineCount === 0 && columns.some(({ hasLists }) => hasLists);
  if (columns.length < 2 || hasOtherSeparator) return null;
  return { delimiter, columnCount, columns, headerLineCount: lineCount };
}

/**
 * Returns `{ delimiter, columnCount, columns, headerLineCount }` if the data lines are the rows of
 * a table, or else null. A column has its `index`, its `name` and a sample of its `numbers`.
 */
export function findTable(sections, { role, isQuoted }) {
  if (sections.dataLines.length + sections.headingLines.length < 2) return null;
  const commaDelimiters = role === 'separator' || isQuoted ? [','] : [];
  for (const delimiter of ['\t', '|', ';', ...commaDelimiters, ANY_SEPARATOR]) {
    const table = findLayout(sections, delimiter, role);
    if (table) return table;
  }
  return null;
}
