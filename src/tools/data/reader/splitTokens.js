import { MAX_ENTRY_COUNT } from '../dataLimits.js';
import { DATE_OR_TIME_SOURCE, INDEX_NAME_SOURCE, UNIT_SOURCE } from './vocabulary.js';

const WORD_CHARACTER_SOURCE = '[^\\s,;|"[\\]{}±]';
const WHOLE_PART_SOURCE = '(?:[+-]?\\d+ {1,2}(?=[1-9]\\d?/\\d{1,2}(?![\\d/])))?';
const REMARK_SOURCE = `\\([^()]{0,80}\\)(?!${WORD_CHARACTER_SOURCE})|(?:#|//) .*`;
const NUMBERED_LABEL_SOURCE = `${INDEX_NAME_SOURCE} #?\\d{1,4}(?: ?[=:]|(?= +-?\\d))`;
const LINE_LABEL_SOURCE = '^[a-z][^:,;\\t]{0,60}:(?= )';
const SINGLE_NUMBER_PATTERN = /^[\d.-]+$/;

/** A token is a word, or several that belong together: `5.2 ± 0.1 cm`, `15 Jan 2024`, `Run 2:`. */
function createTokenPattern(wordSource) {
  const unit = `(?: {1,3}${UNIT_SOURCE}(?!${WORD_CHARACTER_SOURCE}))?`;
  const uncertainty = `±\\s{0,3}${wordSource}`;
  const quantity = `${WHOLE_PART_SOURCE}(?=[+-]?\\.?\\d)${wordSource}${unit}(?: {0,3}${uncertainty}${unit})?`;
  const otherText = `${uncertainty}|±|(?:[<>≤≥] )?${wordSource}`;
  return new RegExp(
    [
      LINE_LABEL_SOURCE,
      DATE_OR_TIME_SOURCE,
      quantity,
      REMARK_SOURCE,
      NUMBERED_LABEL_SOURCE,
      otherText,
    ].join('|'),
    'gi',
  );
}

const COMMA_SEPARATED_PATTERN = createTokenPattern(`${WORD_CHARACTER_SOURCE}+`);
const COMMA_MARKED_PATTERN = createTokenPattern(
  `${WORD_CHARACTER_SOURCE}+(?:,\\d${WORD_CHARACTER_SOURCE}*){0,50}`,
);

/** Splits one line at every kind of separator, and stops once past MAX_ENTRY_COUNT tokens. */
export function splitTokens(text, commaRole) {
  if (SINGLE_NUMBER_PATTERN.test(text)) return [text];
  const pattern = commaRole === 'separator' ? COMMA_SEPARATED_PATTERN : COMMA_MARKED_PATTERN;
  const tokens = [];
  pattern.lastIndex = 0;
  while (tokens.length <= MAX_ENTRY_COUNT) {
    const match = pattern.exec(text);
    if (!match) break;
    tokens.push(match[0]);
  }
  return tokens;
}
