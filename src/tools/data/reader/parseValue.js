// A value is `{ numerator, denominator, number }`: an exact, unreduced BigInt ratio and the nearest
// double. One that was written as a decimal also has that `decimalText`.
import { approximateConstant } from '../../../math/expression/approximateConstant.js';
import { convertToNumber } from '../../../math/numbers/rational.js';
import { FieldReader } from '../../shared/FieldReader.js';

const DECIMAL_PATTERN = /^-?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const SPACE_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(?:[ ']\d{3})+(?:[.,]\d+)?$/;
const COMMA_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?$/;
// A leading zero or a year marks a date. Small denominators keep their common multiple small.
const FRACTION_PATTERN = /^(-?)(?:(\d+) +)?([1-9]\d*)\/([1-9]\d{0,2}|1000)$/;
const IRRATIONAL_PATTERN = /π|pi|√/i;

const powersOfTen = [];

function getPowerOfTen(exponent) {
  powersOfTen[exponent] ??= 10n ** BigInt(exponent);
  return powersOfTen[exponent];
}

/** `decimalText` is digits with an optional minus sign and decimal point. */
function parsePlainDecimal(decimalText) {
  const pointIndex = decimalText.indexOf('.');
  return {
    numerator: BigInt(decimalText.replace('.', '')),
    denominator: getPowerOfTen(pointIndex === -1 ? 0 : decimalText.length - pointIndex - 1),
    number: Number(decimalText),
    decimalText,
  };
}

/** `decimalText` is a plain decimal with an optional exponent. */
export function parseScientific(decimalText) {
  const exponentIndex = decimalText.toLowerCase().indexOf('e');
  if (exponentIndex === -1) return { value: parsePlainDecimal(decimalText) };
  const mantissa = parsePlainDecimal(decimalText.slice(0, exponentIndex));
  if (mantissa.numerator === 0n) return { value: mantissa };
  const number = Number(decimalText);
  if (number === 0 || !Number.isFinite(number)) return { reason: 'outOfRange' };

  const exponent = Number(decimalText.slice(exponentIndex + 1));
  const numerator = mantissa.numerator * getPowerOfTen(Math.max(exponent, 0));
  const denominator = mantissa.denominator * getPowerOfTen(Math.max(-exponent, 0));
  return { value: { numerator, denominator, number, decimalText } };
}

function parseFraction([, sign, wholeDigits = '0', numeratorDigits, denominatorDigits]) {
  const denominator = BigInt(denominatorDigits);
  const magnitude = BigInt(wholeDigits) * denominator + BigInt(numeratorDigits);
  const numerator = sign ? -magnitude : magnitude;
  return { value: { numerator, denominator, number: Number(numerator) / Number(denominator) } };
}

function parseIrrational(text) {
  const constant = new FieldReader({ text }).readConstant('text');
  if (!constant) return { reason: 'notNumber' };
  const number = convertToNumber(approximateConstant(constant));
  const { value } = parseScientific(String(number));
  return { value: { ...value, decimalText: undefined } };
}

function removeMarks(text, commaRole) {
  const digits = SPACE_GROUPED_PATTERN.test(text) ? text.replace(/[ ']/g, '') : text;
  if (commaRole === 'decimal') {
    return (POINT_GROUPED_PATTERN.test(digits) ? digits.replaceAll('.', '') : digits).replace(
      ',',
      '.',
    );
  }
  const isGrouped = commaRole === 'grouping' && COMMA_GROUPED_PATTERN.test(digits);
  return isGrouped ? digits.replaceAll(',', '') : digits;
}

/** Parses a number without a unit. Returns `{ value }`, or the `{ reason }` that there is none. */
export function parseValue(text, commaRole) {
  const decimalText = removeMarks(text, commaRole);
  if (DECIMAL_PATTERN.test(decimalText)) return parseScientific(decimalText);
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (fractionMatch) return parseFraction(fractionMatch);
  return IRRATIONAL_PATTERN.test(text) ? parseIrrational(text) : { reason: 'notNumber' };
}
