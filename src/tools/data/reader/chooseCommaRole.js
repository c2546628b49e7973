import { parseCell } from './parseCell.js';
import { sampleItems } from './sampleItems.js';
import { isAxisSequence, isRowCounter } from './sequences.js';

const MARK_ROLES = ['decimal', 'grouping'];
const MAX_INSPECTED_LENGTH = 5000;
const INNER_COMMA_PATTERN = /\d,\d/;
const OUTER_COMMA_PATTERN = /\d,(?!\d)|\D,\d/;
const QUOTED_NUMBER_PATTERN = /"[-+$€£]?\d[\d. ]*,\d[^"]{0,40}"/g;
const OTHER_SEPARATOR_PATTERN = /[\s;|"[\]{}±]+/;
const DELIMITED_PAIR_PATTERN = /\S *[\t;|]\s*\S/;
const SINGLE_NAME_PATTERN = /^[^\s,]+(?: ?[([].*[)\]])?$/;
// 120,135,128 is as likely to be three measurements as one.
const INTEGER_LIST_PATTERN = /^\d{2,3}(?:,[1-9]\d\d)+$/;

/** Returns the words of a sample of `lines`, split at everything but commas. */
function listWords(lines) {
  return sampleItems(lines).flatMap(({ text }) => {
    const words = text.slice(0, MAX_INSPECTED_LENGTH).split(OTHER_SEPARATOR_PATTERN);
    return text.length > MAX_INSPECTED_LENGTH ? words.slice(0, -1) : words;
  });
}

function listQuotedNumbers(lines) {
  return sampleItems(lines.filter(({ text }) => text.includes('"')))
    .flatMap(({ text }) => text.match(QUOTED_NUMBER_PATTERN) ?? [])
    .map((cell) => cell.slice(1, -1))
    .filter((cell) => MARK_ROLES.some((role) => parseCell(cell, role).value));
}

/** Returns the roles that make most `tokens` numbers, and those that make all of them numbers. */
function findMarkRoles(tokens) {
  const counts = MARK_ROLES.map(
    (role) => tokens.filter((token) => parseCell(token, role).value).length,
  );
  return {
    possibleRoles: MARK_ROLES.filter((role, index) => 2 * counts[index] > tokens.length),
    fittingRoles: MARK_ROLES.filter((role, index) => counts[index] === tokens.length),
  };
}

function startsWithIndexColumn(tokens, lineCount) {
  const integerParts = tokens.map((token) => parseInt(token, 10));
  return lineCount > 1 && (isRowCounter(integerParts) || isAxisSequence(integerParts));
}

/** Returns 'yes', 'no' or 'maybe': whether commas that could all be marks separate values. */
function assessSeparator({ tokens, words, header, dataLines }) {
  if (words.filter((word) => /\d/.test(word)).length < 2 && dataLines.length < 2) return 'yes';
  const firstLine = dataLines[0].text.slice(0, MAX_INSPECTED_LENGTH);
  if (DELIMITED_PAIR_PATTERN.test(firstLine)) return 'no';

  const hasIndexColumn = startsWithIndexColumn(tokens, dataLines.length);
  if (header.includes(',') && header.split(',').length === tokens[0].split(',').length) {
    // "Length, cm" and "Pendulum, run 2" may head a single column.
    return hasIndexColumn || !header.includes(', ') ? 'yes' : 'maybe';
  }
  if (words.some((word) => OUTER_COMMA_PATTERN.test(word))) return 'maybe';
  if (tokens.every((token) => INTEGER_LIST_PATTERN.test(token))) return 'maybe';
  return hasIndexColumn && !SINGLE_NAME_PATTERN.test(header) ? 'maybe' : 'no';
}

/** Returns the role that the text itself settles, or null if it is ambiguous. */
function inferRole(fittingRoles, separatorAssessment, header) {
  if (separatorAssessment === 'yes') return 'separator';
  if (separatorAssessment === 'maybe') return null;
  if (fittingRoles.length === 1) return fittingRoles[0];
  // Spreadsheets separate with semicolons where the comma is the decimal mark.
  return fittingRoles.length > 1 && header.includes(';') ? 'decimal' : null;
}

/**
 * Decides once what a comma between digits means. `role` is 'separator', 'decimal', 'grouping', or
 * null if the user must choose. Where there is a choice, `options` lists the roles, `example` is a
 * token that shows the difference, and `chosenRole` takes precedence. `isQuoted` means that the
 * marks are inside quoted cells, so that other commas still separate.
 */
export function chooseCommaRole({ headingLines, dataLines }, chosenRole) {
  const commaLines = dataLines.filter(({ text }) => text.includes(','));
  const quotedNumbers = listQuotedNumbers(commaLines);
  const isQuoted = quotedNumbers.length > 0;
  const words = listWords(commaLines);
  const commaWords = words.filter((word) => INNER_COMMA_PATTERN.test(word));
  const tokens = sampleItems(isQuoted ? quotedNumbers : commaWords).map((token) =>
    token.replace(/,+$/, ''),
  );

  const { possibleRoles, fittingRoles } = findMarkRoles(tokens);
  if (possibleRoles.length === 0) return { role: 'separator', options: [] };

  const options = isQuoted ? possibleRoles : [...possibleRoles, 'separator'];
  const header = headingLines[headingLines.length - 1]?.text.trim() ?? '';
  const assessment = isQuoted ? 'no' : assessSeparator({ tokens, words, header, dataLines });
  return {
    role: options.includes(chosenRole) ? chosenRole : inferRole(fittingRoles, assessment, header),
    options,
    example: tokens.find((token) => possibleRoles.every((role) => parseCell(token, role).value)),
    isQuoted,
  };
}
