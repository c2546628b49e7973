import { isNumberLike } from './parseCell.js';
import { splitTokens } from './splitTokens.js';
import { INDEX_NAME_SOURCE, MISSING_VALUE_SOURCE, SUMMARY_NAME_SOURCE } from './vocabulary.js';

const MAX_HEADING_LINE_COUNT = 30;
const MAX_INSPECTED_LENGTH = 500;
const LINE_START_SOURCE = '^[\\s,;|"\'([{]*';
const NUMBER_START_PATTERN = new RegExp(
  `${LINE_START_SOURCE}(?:[<>~]? ?[+-]?[$€£¥]?(?:\\.?\\d|[π√])|${MISSING_VALUE_SOURCE}(?! ?\\())`,
  'i',
);
const SUMMARY_START_PATTERN = new RegExp(
  `${LINE_START_SOURCE}(?:${SUMMARY_NAME_SOURCE}\\b|n ?=)`,
  'i',
);
const LABEL_START_PATTERN = new RegExp(
  `${LINE_START_SOURCE}(?:${INDEX_NAME_SOURCE}|name|n|page|ref|reference|expected|accepted|theory)\\b`,
  'i',
);
const MISSING_VALUE_PATTERN = new RegExp(`[\\s,;|"]${MISSING_VALUE_SOURCE}`, 'i');
const DELIMITED_NUMBER_PATTERN = /[\t;,|] ?"?-?\d/;
const NAMED_NUMBER_PATTERN = /^\D+[:=]/;
const INTEGER_AND_WORDS_PATTERN = /^\s*\d+ [a-z]+ [a-z]{2}/i;
const EMPTY_CELL_PATTERN = /[\t;,](?:[\t;,]|$)/;

const getDelimiters = ({ text }) => text.replace(/"[^"]*"|[^\t;,|]/g, '');
const startsWithNumber = ({ text }) => NUMBER_START_PATTERN.test(text);
const isSummaryLine = ({ text }) => SUMMARY_START_PATTERN.test(text);

function countTokens({ text }) {
  const tokens = splitTokens(text.slice(0, MAX_INSPECTED_LENGTH), 'separator');
  const numberCount = tokens.filter(isNumberLike).length;
  return { numberCount, wordCount: tokens.length - numberCount };
}

const hasNumber = (line) => countTokens(line).numberCount > 0;

/** True if `line` is a header such as `Sample,Mass`, with the same delimiters as `row`. */
function isHeaderOf(line, row) {
  if (line === undefined || !LABEL_START_PATTERN.test(line.text) || hasNumber(line)) return false;
  return getDelimiters(line) !== '' && getDelimiters(line) === getDelimiters(row);
}

/** Returns why a line among lines of numbers holds no data, or undefined if it may hold some. */
function getExclusionReason(line) {
  if (startsWithNumber(line)) return undefined;
  const { numberCount, wordCount } = countTokens(line);
  if (numberCount === 0) return undefined;
  if (isSummaryLine(line)) return 'summary';
  const isSentence = wordCount > numberCount && !DELIMITED_NUMBER_PATTERN.test(line.text);
  const isLabelled = LABEL_START_PATTERN.test(line.text) || NAMED_NUMBER_PATTERN.test(line.text);
  return isSentence || isLabelled ? 'remark' : undefined;
}

function classifyNumberLines(lines, firstDataIndex) {
  const dataLines = [];
  const excludedLines = [];
  for (const line of lines.slice(firstDataIndex)) {
    const reason = getExclusionReason(line);
    if (reason) excludedLines.push({ ...line, reason });
    else dataLines.push(line);
  }
  return { headingLines: lines.slice(0, firstDataIndex), dataLines, excludedLines };
}

/** True for a row without a number under a header: its value is blank or marked as missing. */
function lacksValue(line, previousLine) {
  if (MISSING_VALUE_PATTERN.test(line.text)) return true;
  return (
    previousLine !== undefined &&
    getDelimiters(line) === getDelimiters(previousLine) &&
    EMPTY_CELL_PATTERN.test(line.text) &&
    !EMPTY_CELL_PATTERN.test(previousLine.text)
  );
}

/** The heading ends with its last line of names: one that more numbers follow than precede. */
function countHeadingLines(lines) {
  const numberFlags = lines.slice(0, 2 * MAX_HEADING_LINE_COUNT).map(hasNumber);
  let headingLineCount = 0;
  let rowCount = 0;
  lines.slice(0, MAX_HEADING_LINE_COUNT).forEach((line, index) => {
    if (numberFlags[index] || lacksValue(line, lines[index - 1])) {
      rowCount += 1;
    } else if (rowCount === 0 || countTokens(line).wordCount > 1) {
      const isDataRow =
        rowCount > 0 &&
        !LABEL_START_PATTERN.test(line.text) &&
        isHeaderOf(lines[headingLineCount - 1], line);
      const laterRowCount = numberFlags.slice(index).filter(Boolean).length;
      if (!isDataRow && laterRowCount > rowCount) headingLineCount = index + 1;
    }
  });
  return headingLineCount;
}

/** Classifies text whose rows start with a label, such as `Sample A, 5.2`. */
function classifyLabelledLines(lines) {
  const startIndex = countHeadingLines(lines);
  let endIndex = lines.length;
  while (endIndex > startIndex && isSummaryLine(lines[endIndex - 1])) endIndex -= 1;
  if (endIndex === startIndex) endIndex = lines.length;
  return {
    headingLines: lines.slice(0, startIndex),
    dataLines: lines.slice(startIndex, endIndex),
    excludedLines: lines.slice(endIndex).map((line) => ({ ...line, reason: 'summary' })),
  };
}

/** True if the line at `index` starts with a number only because its label is one, or is blank. */
function followsLabelledRows(lines, index) {
  const isLabelledRow = (line) =>
    !startsWithNumber(line) && DELIMITED_NUMBER_PATTERN.test(line.text);
  let startIndex = index;
  while (startIndex > 0 && isLabelledRow(lines[startIndex - 1])) startIndex -= 1;
  if (startIndex === index || !DELIMITED_NUMBER_PATTERN.test(lines[index].text)) return false;
  return (
    isHeaderOf(lines[startIndex - 1], lines[index]) ||
    lines.filter(isLabelledRow).length > lines.filter(startsWithNumber).length
  );
}

/** True for a first line such as `2024 lab run`, above lines that hold only numbers. */
function isNumberedTitle([firstLine, ...otherLines]) {
  const numberLines = otherLines.filter(startsWithNumber);
  return (
    INTEGER_AND_WORDS_PATTERN.test(firstLine.text) &&
    numberLines.length > 1 &&
    numberLines.every((line) => countTokens(line).wordCount === 0)
  );
}

/**
 * Divides lines into the `headingLines` above the data, the `dataLines`, and the `excludedLines`
 * whose numbers are not measurements, such as a row of totals. Each of those has a `reason`.
 */
export function classifyLines(lines) {
  if (isNumberedTitle(lines.slice(0, MAX_HEADING_LINE_COUNT))) {
    const sections = classifyLines(lines.slice(1));
    return { ...sections, headingLines: [lines[0], ...sections.headingLines] };
  }
  const firstDataIndex = lines.findIndex((line) => startsWithNumber(line) && hasNumber(line));
  if (firstDataIndex === -1 || followsLabelledRows(lines, firstDataIndex)) {
    return classifyLabelledLines(lines);
  }
  // Rows that hold only a date or a missing value may come before the first number.
  let startIndex = firstDataIndex;
  while (startIndex > 0 && startsWithNumber(lines[startIndex - 1])) startIndex -= 1;
  return classifyNumberLines(lines, startIndex);
}
