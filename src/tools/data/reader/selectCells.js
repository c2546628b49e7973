// A cell is `{ text, lineNumber }`. One that is already known to be unreadable has a `reason`.
import { MAX_ENTRY_COUNT } from '../dataLimits.js';
import { ALL_COLUMNS } from './chooseColumn.js';
import { isIndexName } from './findHeader.js';
import { isNumberLike } from './parseCell.js';
import { isRowCounter } from './sequences.js';
import { ANY_SEPARATOR, splitCells } from './splitCells.js';
import { splitTokens } from './splitTokens.js';

/** Returns every token of `lines`, and stops once past MAX_ENTRY_COUNT. */
export function selectTokens(lines, commaRole) {
  const cells = [];
  for (const { text, lineNumber } of lines) {
    for (const token of splitTokens(text, commaRole)) {
      cells.push({ text: token, lineNumber });
    }
    if (cells.length > MAX_ENTRY_COUNT) break;
  }
  return cells;
}

/** True if a missing or an extra cell may have moved the row's numbers to other columns. */
function isMisaligned(cells, { delimiter, columnCount, columns }) {
  if (cells.length === columnCount) return false;
  if (delimiter === ',') return cells.slice(columnCount).some((text) => /^\s*-?\d/.test(text));
  if (delimiter !== ANY_SEPARATOR) return false;
  return cells.filter(isNumberLike).length !== columns.filter(({ isText }) => !isText).length;
}

/** Returns where the row numbers end for good. The rows from there on are totals or notes. */
function findFooterIndex(rows, { columns: [firstColumn] }) {
  if (!isRowCounter(firstColumn.numbers)) return rows.length;
  const isUnnumbered = (cells) => !/\d/.test(cells[firstColumn.index] ?? '');
  const index = rows.findIndex(isUnnumbered);
  return index > 0 && rows.slice(index).every(isUnnumbered) ? index : rows.length;
}

function selectColumn(lines, rows, table, columnIndex) {
  const footerIndex = findFooterIndex(rows, table);
  return lines.map((line, rowIndex) => {
    if (rowIndex >= footerIndex) return { ...line, reason: 'unnumberedRow' };
    if (isMisaligned(rows[rowIndex], table)) return { ...line, reason: 'misalignedRow' };
    const text = rows[rowIndex][columnIndex]?.trim();
    return text ? { text, lineNumber: line.lineNumber } : { ...line, reason: 'emptyCell' };
  });
}

function removeLabelColumns(lines, rows, { columns }) {
  const labelIndexes = columns
    .filter(({ name, isText, numbers }) => isIndexName(name) || (isText && numbers.length === 0))
    .map(({ index }) => index);
  return lines.map(({ lineNumber }, rowIndex) => ({
    text: rows[rowIndex].filter((text, index) => !labelIndexes.includes(index)).join('\t'),
    lineNumber,
  }));
}

/** Returns the cells of a table's `selection`, which is a column index or ALL_COLUMNS. */
export function selectTableCells(lines, table, { selection, commaRole }) {
  const rows = splitCells(lines, table.delimiter, commaRole);
  return selection === ALL_COLUMNS
    ? selectTokens(removeLabelColumns(lines, rows, table), commaRole)
    : selectColumn(lines, rows, table, selection);
}
