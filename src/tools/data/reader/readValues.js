import { MAX_ENTRY_COUNT, MAX_TEXT_SIZE, MAX_VALUE_COUNT } from '../dataLimits.js';
import { chooseColumn } from './chooseColumn.js';
import { chooseCommaRole } from './chooseCommaRole.js';
import { classifyLines } from './classifyLines.js';
import {
  findPointGroupedNumber,
  findSpacedNumber,
  isColumnOfSpacedNumbers,
} from './findAmbiguousNumbers.js';
import { findNameUnit } from './findHeader.js';
import { findTable } from './findTable.js';
import { normalizeValuesText } from './normalizeValuesText.js';
import { readCells } from './readCells.js';
import { selectTableCells, selectTokens } from './selectCells.js';
import { splitLines } from './splitLines.js';
import { transposeRows } from './transposeRows.js';

const createFailure = (code, details) => ({ values: [], skipped: [], error: { code, ...details } });

/** Returns the `cells` to read, their `name`, and the `titleLines` above any header. */
function selectData({ headingLines, dataLines }, table, commaRole, chosenColumn) {
  if (!table) {
    const name = headingLines[headingLines.length - 1]?.text;
    return { cells: selectTokens(dataLines, commaRole), name, titleLines: headingLines };
  }
  const columns = chooseColumn(table, chosenColumn);
  const { selection } = columns;
  return {
    cells: selectTableCells(dataLines, table, { selection, commaRole }),
    name: table.columns.find(({ index }) => index === selection)?.name,
    titleLines: headingLines.slice(0, headingLines.length - table.headerLineCount),
    columns,
  };
}

function readSections(sections, comma, chosenColumn) {
  const table = findTable(sections, comma);
  const { cells, name, titleLines, columns } = selectData(
    sections,
    table,
    comma.role,
    chosenColumn,
  );
  if (cells.length > MAX_ENTRY_COUNT) return { ...createFailure('tooManyEntries'), columns };

  const spacedNumber = findSpacedNumber(sections.dataLines, table);
  if (spacedNumber && isColumnOfSpacedNumbers(sections.dataLines)) {
    return createFailure('ambiguousSpace', { text: spacedNumber });
  }

  const { values, unit, skipped, convertedCell, error } = readCells(cells, comma.role);
  const titles = titleLines.map((line) => ({ ...line, reason: 'heading' }));
  return {
    values,
    unit: unit ?? findNameUnit(name ?? ''),
    skipped: [...titles, ...skipped, ...sections.excludedLines].sort(
      (left, right) => left.lineNumber - right.lineNumber,
    ),
    columns,
    convertedCell,
    spacedNumber,
    pointGroupedNumber: comma.role === 'separator' ? findPointGroupedNumber(values) : undefined,
    error: error ?? checkValueCount(values.length),
  };
}

function checkValueCount(valueCount) {
  if (valueCount === 0) return { code: 'noValues' };
  return valueCount > MAX_VALUE_COUNT ? { code: 'tooManyValues', valueCount } : undefined;
}

/**
 * Reads measurements from typed, pasted or saved text. `commaRole` and `column` are the user's
 * choices. Returns the `values`, their `unit`, the `skipped` text, how the `comma` and the
 * `columns` were read, and an `error` with a `code` if there is nothing safe to compute from.
 */
export function readValues(text, { commaRole, column } = {}) {
  if (text.length > MAX_TEXT_SIZE) return createFailure('textTooLarge');
  if (text.includes('\0')) return createFailure('notText');
  const lines = splitLines(normalizeValuesText(text));
  if (lines.length === 0) return { values: [], skipped: [] };
  if (lines.length > MAX_ENTRY_COUNT) return createFailure('tooManyEntries');

  const sections = classifyLines(transposeRows(lines));
  const comma = chooseCommaRole(sections, commaRole);
  const reading = comma.role
    ? readSections(sections, comma, column)
    : createFailure('ambiguousComma');
  return { ...reading, comma };
}
