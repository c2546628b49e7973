import { transpose } from 'd3-array';

import { isIndexName } from './findHeader.js';
import { isNumberLike } from './parseCell.js';
import { isAxisSequence, isRowCounter } from './sequences.js';
import { ANY_SEPARATOR, splitNames } from './splitCells.js';

const MAX_ROW_COUNT = 10;
const MAX_ROW_LENGTH = 50_000;

function isIndexRow([name, ...cells]) {
  if (cells.length < 2 || isNumberLike(name)) return false;
  const numbers = cells.map((text) => Number(text.replace(',', '.')));
  if (isIndexName(name)) return isRowCounter(numbers) || isAxisSequence(numbers);
  return [0, 1].includes(numbers[0]) && isAxisSequence(numbers);
}

/** True for `1 2 3` above `5.2 5.1 5.3`, whose rows have no names. */
function isCounterAboveDecimals([firstRow, ...otherRows]) {
  const isCounter = firstRow.length > 2 && firstRow.every((text, index) => text === `${index + 1}`);
  return isCounter && otherRows.every((cells) => cells.every((text) => /\d[.,]\d/.test(text)));
}

function isSidewaysTable(rows) {
  if (rows.some((cells) => cells.length !== rows[0].length)) return false;
  const hasNames = isIndexRow(rows[0]) && !rows.some(([name]) => isNumberLike(name));
  return hasNames || isCounterAboveDecimals(rows);
}

/**
 * Lab handouts often lay a table on its side: `Trial 1 2 3` above `g 5.2 5.1 5.3`. Returns such
 * lines as an upright tab-separated table, and any other lines unchanged.
 */
export function transposeRows(lines) {
  if (lines.length > MAX_ROW_COUNT || lines.some(({ text }) => text.length > MAX_ROW_LENGTH))
    return lines;

  for (let startIndex = 0; startIndex < lines.length - 1; startIndex += 1) {
    const { text } = lines[startIndex];
    const delimiter =
      ['\t', ';', ','].find((character) => text.includes(character)) ?? ANY_SEPARATOR;
    const firstRow = splitNames(lines[startIndex], delimiter);
    if (!isSidewaysTable([firstRow])) continue;

    const rows = lines.slice(startIndex).map((line) => splitNames(line, delimiter));
    if (!isSidewaysTable(rows)) continue;
    const { lineNumber } = lines[startIndex + 1];
    const uprightLines = transpose(rows).map((cells) => ({ text: cells.join('\t'), lineNumber }));
    return [...lines.slice(0, startIndex), ...uprightLines];
  }
  return lines;
}
