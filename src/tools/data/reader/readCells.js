import { parseCell } from './parseCell.js';
import { KNOWN_UNIT_PATTERN } from './vocabulary.js';

const AMBIGUOUS_POINT_PATTERN = /^[+-]?[1-9]\d{0,2}\.\d{3}(?![\d.,e])/i;
const EVIDENT_POINT_GROUPING_PATTERN = /\d\.\d{3}[.,]\d/;

/** Among decimal commas, 1.234 is 1234 only if another value shows that points group digits. */
function findAmbiguousPoint(cells) {
  const cell = cells.find(({ text, reason }) => !reason && AMBIGUOUS_POINT_PATTERN.test(text));
  if (!cell || cells.some(({ text }) => EVIDENT_POINT_GROUPING_PATTERN.test(text)))
    return undefined;
  return { code: 'ambiguousPoint', ...cell };
}

/** Returns the `unit` that every value has, or the `error` if values have different units. */
function findCommonUnit(parsedCells) {
  const suffixes = new Set();
  for (const { value, suffix } of parsedCells) {
    if (value) suffixes.add(suffix);
  }
  const hasBareValue = suffixes.delete(undefined);
  const units = [...suffixes].filter((suffix) => !hasBareValue || KNOWN_UNIT_PATTERN.test(suffix));
  if (units.length > 1) return { error: { code: 'mixedUnits', units } };
  return { unit: hasBareValue ? undefined : units[0] };
}

/**
 * Returns the `values` in `cells`, their common `unit`, and the `skipped` text with its reasons.
 * `convertedCell` is the first value that was not written as a decimal. `error` is set if the
 * values cannot be used together.
 */
export function readCells(cells, commaRole) {
  const parsedCells = cells.map((cell) => (cell.reason ? cell : parseCell(cell.text, commaRole)));
  const { unit, error } = findCommonUnit(parsedCells);
  const values = [];
  const skipped = [];
  let convertedCell;

  parsedCells.forEach(({ value, reason, suffix, isSuffixAttached, uncertainty }, index) => {
    const { text, lineNumber } = cells[index];
    const hasStrayText = suffix !== undefined && !unit && !error;
    // Letters that touch the digits may be a typing error, as in 5.l for 5.1.
    if (!value || (hasStrayText && isSuffixAttached)) {
      skipped.push({ text, lineNumber, reason: reason ?? 'notNumber' });
      return;
    }
    values.push(value);
    if (!value.decimalText) convertedCell ??= { text, number: value.number };
    if (uncertainty) skipped.push({ text: uncertainty, lineNumber, reason: 'uncertainty' });
    if (hasStrayText) skipped.push({ text: suffix, lineNumber, reason: 'notNumber' });
  });

  const pointError = commaRole === 'decimal' ? findAmbiguousPoint(cells) : undefined;
  return { values, unit, skipped, convertedCell, error: error ?? pointError };
}
