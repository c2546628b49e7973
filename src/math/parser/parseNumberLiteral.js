import { parseDecimal } from '../numbers/rational.js';
import { ParseError } from './ParseError.js';

const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

function resolveCommas(text, isIntegerExpected) {
  if (AMBIGUOUS_PATTERN.test(text) && !isIntegerExpected) {
    const readings = [text.replace(',', ''), text.replace(',', '.')];
    throw new ParseError('ambiguousComma', { text, readings });
  }
  if (COMMA_GROUPED_PATTERN.test(text)) return text.replace(/,/g, '');
  if (POINT_GROUPED_PATTERN.test(text)) return text.replace(/\./g, '').replace(',', '.');
  return text.replace(/,(?=\d)/, '.');
}

/** Returns the exact `value` of an unsigned literal, and its `digits` with a decimal point. */
export function parseNumberLiteral(text, isIntegerExpected) {
  const digits = text.includes(',') ? resolveCommas(text, isIntegerExpected) : text;
  const value = parseDecimal(digits);
  if (!value) {
    throw new ParseError('malformedNumber', { text, isUnfinished: /^\d*[.,]$/.test(text) });
  }
  return { value, digits };
}
