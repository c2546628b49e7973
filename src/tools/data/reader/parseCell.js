import { parseScientific, parseValue } from './parseValue.js';
import { DATE_OR_TIME_SOURCE, UNIT_SOURCE, createFullPattern } from './vocabulary.js';

const MAX_CELL_LENGTH = 100;
const DECIMAL_POINT_PATTERN = /^-?\d+(?:\.\d+)?(?:[eE][+-]?\d+)?$/;
const DECIMAL_COMMA_PATTERN = /^-?\d+(?:,\d+)?(?:[eE][+-]?\d+)?$/;
const NUMBER_SOURCE = [
  '\\d+ +\\d+/\\d+',
  '[\\d.]*(?:π|pi|√\\(?[\\d.]+\\)?)(?:/\\d+)?',
  "\\.?\\d(?:[\\d.,]|[ ']\\d{3})*(?:e[+-]?\\d+|/\\d+|/π)?",
].join('|');
// Directly after digits, these start a hexadecimal number or a half-typed exponent.
const NOT_UNIT_SOURCE = '(?!x|e$)';
const QUANTITY_PATTERN = createFullPattern(
  `'?(?:\\+|(-))?([$€£¥])?(${NUMBER_SOURCE})${NOT_UNIT_SOURCE}( *${UNIT_SOURCE})?` +
    `(?:( *± *[\\d.,]+(?:e[+-]?\\d+)?%?|\\(\\d+\\))( *${UNIT_SOURCE})?)?'?`,
);
const DATE_OR_TIME_PATTERN = createFullPattern(DATE_OR_TIME_SOURCE);
const UNCLEAR_SIGN_PATTERN = /^(?:\([\d.,]+\)|[\d.,]+-|- [\d.,]+)$/;

function matchQuantity(text) {
  const match = text.length <= MAX_CELL_LENGTH ? QUANTITY_PATTERN.exec(text) : null;
  return match && !DATE_OR_TIME_PATTERN.test(text) ? match : null;
}

/** True if `text` has the form of one number, with any unit, whatever its commas mean. */
export function isNumberLike(text) {
  return matchQuantity(text) !== null;
}

/**
 * Parses one cell or token. Returns the `{ reason }` that it is not a number, or its `value` with
 * the text around it: `suffix`, which may be a unit, `isSuffixAttached` and `uncertainty`.
 */
export function parseCell(text, commaRole) {
  // Nearly every cell is a bare decimal, which needs none of the slower patterns below.
  const plainPattern = commaRole === 'decimal' ? DECIMAL_COMMA_PATTERN : DECIMAL_POINT_PATTERN;
  if (text.length <= MAX_CELL_LENGTH && plainPattern.test(text)) {
    return parseScientific(text.replace(',', '.'));
  }

  const match = matchQuantity(text);
  if (!match) return { reason: UNCLEAR_SIGN_PATTERN.test(text) ? 'unclearSign' : 'notNumber' };
  const [, sign = '', currency, numberText, firstSuffix, uncertainty, lastSuffix] = match;
  const { value, reason } = parseValue(sign + numberText, commaRole);
  return {
    value,
    reason,
    suffix: (firstSuffix ?? lastSuffix ?? currency)?.trim(),
    isSuffixAttached: firstSuffix !== undefined && !firstSuffix.startsWith(' '),
    uncertainty: uncertainty?.trim(),
  };
}
