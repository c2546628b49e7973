import Papa from 'papaparse';

import { splitTokens } from './splitTokens.js';

/** The `delimiter` of a table whose cells are its tokens. */
export const ANY_SEPARATOR = ' ';

const HEADER_NAME_PATTERN = /[^\s([]+(?:\s?[([][^)\]]*[)\]])?|[([][^)\]]*[)\]]/g;
const WORD_PATTERN = /^[^\d/]+$/;

/** Consecutive words are one label or remark, so they do not shift the columns after them. */
function joinWords(tokens) {
  const cells = [];
  tokens.forEach((token, index) => {
    const continuesCell =
      index > 0 && WORD_PATTERN.test(token) && WORD_PATTERN.test(tokens[index - 1]);
    if (continuesCell) cells[cells.length - 1] += ` ${token}`;
    else cells.push(token);
  });
  return cells;
}

function parseDelimitedLines(texts, delimiter) {
  const csv = texts.join('\n').replaceAll(`${delimiter} "`, `${delimiter}"`);
  const options = { delimiter, newline: '\n' };
  const { data } = Papa.parse(csv, options);
  // An unpaired quote would swallow the lines after it. Fast mode reads quotes as text.
  return data.length === texts.length ? data : Papa.parse(csv, { ...options, fastMode: true }).data;
}

/** Returns an array of untrimmed cell texts for each of `lines`. */
export function splitCells(lines, delimiter, commaRole) {
  const texts = lines.map(({ text }) => text);
  return delimiter === ANY_SEPARATOR
    ? texts.map((text) => joinWords(splitTokens(text, commaRole)))
    : parseDelimitedLines(texts, delimiter);
}

/** Splits a heading line into names. Between spaces, a unit in brackets stays with its name. */
export function splitNames(line, delimiter) {
  if (delimiter !== ANY_SEPARATOR) {
    return parseDelimitedLines([line.text], delimiter)[0].map((name) => name.trim());
  }
  const text = line.text.trim();
  return / {2}|\t/.test(text) ? text.split(/\s{2,}|\t/) : (text.match(HEADER_NAME_PATTERN) ?? []);
}
