// Words the result of readValues for the user.
import { normalizeSigns } from '../../math/parser/normalizeText.js';
import { formatTickLabel } from '../../math/plotting/ticks.js';
import { MAX_ENTRY_COUNT, MAX_TEXT_SIZE, MAX_VALUE_COUNT } from './dataLimits.js';
import { formatCount, formatList } from './dataNotation.js';
import { ALL_COLUMNS } from './reader/chooseColumn.js';
import { parseCell } from './reader/parseCell.js';

const MAX_QUOTED_LENGTH = 32;
const MAX_NAMED_UNIT_COUNT = 3;
const CONVERTED_DIGIT_COUNT = 6;
const BYTES_PER_MEGABYTE = 1_000_000;
const VALUE_LIMIT = `The limit is ${formatCount(MAX_VALUE_COUNT, 'value')}.`;

const SKIP_REASONS = {
  notNumber: 'not a number',
  outOfRange: 'too large or too small',
  unclearSign: 'for a negative number, put the minus sign in front',
  uncertainty: 'an uncertainty',
  heading: 'a heading',
  summary: 'a summary, not a measurement',
  remark: 'a label or a remark',
  emptyCell: 'no value in this column',
  misalignedRow: 'too many or too few cells for the columns',
  unnumberedRow: 'it has no row number, so it may be a total',
};

const COMMA_ROLE_NAMES = {
  decimal: 'decimal mark',
  grouping: 'thousands mark',
  separator: 'separator',
};

function quoteText(text) {
  const shownText = text
    .trim()
    .slice(0, MAX_QUOTED_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/\s+/g, ' ');
  return `“${shownText}${text.trim().length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

function formatCommaExample(example, role) {
  if (role === 'separator') return formatList(example.split(','), Infinity);
  return parseCell(example, role).value.decimalText;
}

function askCommaRole({ example, options }) {
  const readings = options.map((role) => formatCommaExample(example, role));
  return `The comma is ambiguous: does ${quoteText(example)} mean ${readings.join(', or ')}?`;
}

const ERROR_DESCRIBERS = {
  textTooLarge: () => describeSizeLimit('That text'),
  notText: () => "This isn't plain text. Save it as CSV (UTF-8) and open it again.",
  tooManyEntries: () =>
    `This has more than ${formatCount(MAX_ENTRY_COUNT, 'item')}. ${VALUE_LIMIT}`,
  tooManyValues: ({ valueCount }) => `This has ${formatCount(valueCount, 'value')}. ${VALUE_LIMIT}`,
  noValues: () => 'No numbers found. Enter values such as 5.2, 5.1, 5.3.',
  mixedUnits: ({ units }) =>
    `The values have different units: ${formatList(units, MAX_NAMED_UNIT_COUNT, quoteText)}. Convert them to one unit.`,
  ambiguousSpace: ({ text }) =>
    `Is ${quoteText(text)} one number? If so, remove its space. If not, separate the values with semicolons.`,
  ambiguousPoint: ({ text, lineNumber }) =>
    `${quoteText(text)} on line ${lineNumber} has a point, but other values have a decimal comma. Remove the point, or change it to a comma.`,
  ambiguousComma: (error, { comma }) => askCommaRole(comma),
};

/** `subject` names what was too large, at the start of a sentence. */
export function describeSizeLimit(subject) {
  return `${subject} is over the ${MAX_TEXT_SIZE / BYTES_PER_MEGABYTE} MB limit.`;
}

export function describeReadingError(reading) {
  return ERROR_DESCRIBERS[reading.error.code](reading.error, reading);
}

export function describeSkippedText({ text, lineNumber, reason }) {
  return `Skipped ${quoteText(text)} on line ${lineNumber}: ${SKIP_REASONS[reason]}.`;
}

function describeComma({ role, options, example }) {
  return {
    role,
    text: role && `Commas were read as ${COMMA_ROLE_NAMES[role]}s.`,
    example: quoteText(example),
    options: options.map((value) => ({
      value,
      label: formatCommaExample(example, value),
      meaning: COMMA_ROLE_NAMES[value],
    })),
  };
}

function describeColumns({ options, selection }) {
  const choices = options.map(({ index, name }) => ({
    value: index,
    label: name || String(index + 1),
  }));
  const allChoices =
    choices.length > 1 || selection === ALL_COLUMNS ? [{ value: ALL_COLUMNS, label: 'All' }] : [];
  return { selection, options: [...choices, ...allChoices] };
}

function describeConversion({ text, number }) {
  const numberText = formatTickLabel(Number(number.toPrecision(CONVERTED_DIGIT_COUNT)));
  return `${quoteText(text)} was read as ${numberText}.`;
}

function listNotes({ convertedCell, spacedNumber, pointGroupedNumber, unit }, typedUnit) {
  const hasUnitConflict = unit && typedUnit && unit !== typedUnit;
  return [
    convertedCell && describeConversion(convertedCell),
    spacedNumber &&
      `Spaces separate values. If ${quoteText(spacedNumber)} is one number, remove its space.`,
    pointGroupedNumber &&
      `${quoteText(pointGroupedNumber)} was read as a decimal. If points mark thousands, remove them.`,
    hasUnitConflict &&
      `The data says ${quoteText(unit)} and Unit says ${quoteText(typedUnit)}. Nothing was converted.`,
  ].filter(Boolean);
}

/**
 * Returns what the screen shows under the values, whatever the outcome's status is.
 * `endsUnfinished` means that the last skipped text is still being typed, such as `5.1×10^`.
 */
export function describeReading(reading, inputs) {
  const { values, skipped, comma, columns, error } = reading;
  const lastSkippedText = skipped[skipped.length - 1]?.text;
  const textEnd = normalizeSigns(inputs.valuesText.slice(-MAX_QUOTED_LENGTH));
  return {
    valueCount: values.length,
    errorCode: error?.code,
    comma: comma?.options.length > 0 ? describeComma(comma) : undefined,
    columns: columns && describeColumns(columns),
    notes: listNotes(reading, inputs.unit.trim()),
    skipped,
    endsUnfinished: lastSkippedText !== undefined && textEnd.endsWith(lastSkippedText),
  };
}
