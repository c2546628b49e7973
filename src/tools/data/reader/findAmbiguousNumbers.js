// Finds text that was read in the usual way but may be meant otherwise, so that the screen says so.
import { sampleItems } from './sampleItems.js';
import { isRowCounter } from './sequences.js';
import { ANY_SEPARATOR } from './splitCells.js';

const SPACED_NUMBER_PATTERN =
  /(?:^|[;\t]|, ) ?(-?[1-9]\d?(?: \d{3}){1,4}(?:[.,]\d+)?)(?![\d.]| -?\d)/;
const POINT_GROUPED_PATTERN = /^-?[1-9]\d?\.\d{3}$/;
const HUNDREDS_PATTERN = /^-?\d{3}$/;

/** Returns text such as `1 234.5` that was read as two values, but may be meant as one. */
export function findSpacedNumber(dataLines, table) {
  if (table && (table.delimiter !== ANY_SEPARATOR || isRowCounter(table.columns[0].numbers))) {
    return undefined;
  }
  return sampleItems(dataLines)
    .map(({ text }) => SPACED_NUMBER_PATTERN.exec(text)?.[1])
    .find(Boolean);
}

/** True if each of several lines is one number, provided that its spaces group thousands. */
export function isColumnOfSpacedNumbers(dataLines) {
  const isSingleNumber = (text) =>
    !text.includes(' ') || SPACED_NUMBER_PATTERN.exec(text)?.[1] === text;
  return (
    dataLines.length > 1 && sampleItems(dataLines).every(({ text }) => isSingleNumber(text.trim()))
  );
}

/** Returns `1.520` from values such as 987, 1.520 and 1.498, where a point may mark thousands. */
export function findPointGroupedNumber(values) {
  const texts = sampleItems(values).map(({ decimalText = '' }) => decimalText);
  const groupedTexts = texts.filter((text) => !HUNDREDS_PATTERN.test(text));
  const isAmbiguous =
    groupedTexts.length < texts.length &&
    groupedTexts.every((text) => POINT_GROUPED_PATTERN.test(text));
  return isAmbiguous ? groupedTexts[0] : undefined;
}
