import { extent, least } from 'd3-array';

import { isIndexName } from './findHeader.js';
import { isAxisSequence, isRowCounter } from './sequences.js';
import { INDEX_NAME_SOURCE } from './vocabulary.js';

/** The `column` input that reads a table's measurements as one list. */
export const ALL_COLUMNS = 'all';

const TIME_NAME_PATTERN =
  /^(?:time|timestamp|date|datetime|when|elapsed|seconds|minutes|millis|zeit|temps|tiempo)(?![a-z])/i;
// A capital T is a period or a temperature.
const TIME_SYMBOL_PATTERN = /^t(?![a-zA-Z])/;
const UNCERTAINTY_NAME_PATTERN = /^(?:±|Δ|σ|(?:err|error|unc|uncertainty|sd|sigma)\b)/i;
const REPLICATE_NAME_PATTERN = new RegExp(`^${INDEX_NAME_SOURCE} ?#?\\d`, 'i');

// A spreadsheet stores the dates from 2000 to 2050 as these day numbers.
const MIN_SERIAL_DATE = 36_526;
const MAX_SERIAL_DATE = 54_789;

const isSerialDate = (number) => number >= MIN_SERIAL_DATE && number <= MAX_SERIAL_DATE;
const hasNumbers = ({ numbers }) => numbers.length > 0;
const hasDecimals = ({ numbers }) => !numbers.every(Number.isInteger);
const isAscending = ({ numbers }) =>
  numbers.every((number, index) => index === 0 || number > numbers[index - 1]);

/** The signs that a column is not the measurement, strongest first. */
const EXCLUSION_TESTS = [
  (column) => isIndexName(column.name) && !hasDecimals(column),
  (column) => column.isText || !hasNumbers(column),
  ({ numbers }) => isRowCounter(numbers),
  ({ name }) => UNCERTAINTY_NAME_PATTERN.test(name),
  ({ name }) => TIME_NAME_PATTERN.test(name) || TIME_SYMBOL_PATTERN.test(name),
  (column) => isAscending(column) && column.numbers.every(isSerialDate),
  ({ numbers, index }) => index === 0 && isAxisSequence(numbers),
  (column) => isAxisSequence(column.numbers) && !hasDecimals(column),
  ({ numbers }) => new Set(numbers).size === 1,
  ({ numbers }) => isAxisSequence(numbers),
  (column) => column.name === '' && !hasDecimals(column),
];

/** A stronger sign outweighs all weaker ones together. */
function getPenalty(column) {
  return EXCLUSION_TESTS.reduce(
    (penalty, isExcluded) => 2 * penalty + Number(isExcluded(column)),
    0,
  );
}

/** In a sorted list that wraps, every column ascends and each row continues the one before. */
function isSortedGrid(columns) {
  const firstNumbers = columns[0].numbers;
  const lastNumber = columns[columns.length - 1].numbers[0];
  return (
    columns.every(isAscending) && firstNumbers[0] <= lastNumber && lastNumber <= firstNumbers[1]
  );
}

/** In a few rows of dice rolls or counts, a column often runs 1, 2 by chance. */
function isSmallDigitGrid(columns) {
  const isDigit = (number) => /^\d$/.test(String(number));
  return columns.every(({ numbers }) => numbers.length < columns.length && numbers.every(isDigit));
}

/** True if the first column is distinct integers, all outside the range of the other decimals. */
function startsWithIdentifiers([{ numbers }, ...otherColumns]) {
  const [minimum, maximum] = extent(otherColumns.flatMap((column) => column.numbers));
  return (
    numbers.length > 1 &&
    new Set(numbers).size === numbers.length &&
    numbers.every(
      (number) =>
        Number.isInteger(number) && (number < Math.floor(minimum) || number > Math.ceil(maximum)),
    ) &&
    otherColumns.every(hasDecimals)
  );
}

/** True if every column holds the same quantity. */
function isGridOfValues({ columns, headerLineCount }) {
  if (headerLineCount > 0) return columns.every(({ name }) => REPLICATE_NAME_PATTERN.test(name));
  if (columns.some(({ isText }) => isText)) return false;
  if (isSmallDigitGrid(columns)) return true;
  if (columns.some(({ numbers }) => isRowCounter(numbers))) return false;
  if (startsWithIdentifiers(columns)) return false;
  return !isAxisSequence(columns[0].numbers) || isSortedGrid(columns);
}

/**
 * Returns the columns to offer as `options`, and the `selection`: a column index or ALL_COLUMNS.
 * `chosenColumn` takes precedence if it is on offer.
 */
export function chooseColumn(table, chosenColumn) {
  const presetColumn = least(table.columns, getPenalty);
  const options = table.columns.filter((column) => hasNumbers(column) || column === presetColumn);
  const isOffered =
    chosenColumn === ALL_COLUMNS
      ? options.length > 1
      : options.some(({ index }) => index === chosenColumn);
  if (isOffered) return { options, selection: chosenColumn };
  return { options, selection: isGridOfValues(table) ? ALL_COLUMNS : presetColumn.index };
}
