// The words that the reader recognizes. A `_SOURCE` is part of a case-insensitive pattern.

/** Returns a case-insensitive pattern that matches a whole string against `source`. */
export function createFullPattern(source) {
  return new RegExp(`^(?:${source})$`, 'i');
}

const MONTH_SOURCE =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\b\\.?';
const DAY_SOURCE = '\\d{1,2}(?:st|nd|rd|th)?';
const YEAR_SOURCE = '(?:,? (?:19|20)\\d\\d)';

/** The dates and times that contain a space or a word. Others, such as 10:30, are never numbers. */
export const DATE_OR_TIME_SOURCE =
  `(?:${DAY_SOURCE}\\.? ?${MONTH_SOURCE}${YEAR_SOURCE}?|` +
  `${MONTH_SOURCE}(?:${YEAR_SOURCE}| ${DAY_SOURCE}${YEAR_SOURCE}?)|` +
  '(?:1[0-2]|0?\\d)(?::\\d\\d){0,2} ?[ap]\\.?m\\b\\.?)(?!\\.?\\d)';

export const MISSING_VALUE_SOURCE =
  '(?:(?:n/?a|nan|null|none|missing|-?inf(?:inity)?)\\b|#(?:n/a|[a-z/0]+[!?]))';

const UNIT_LETTER_SOURCE = '[a-z°%‰µμΩΩÅ℃℉€£¥$′″а-я]';
const UNIT_POWER_SOURCE = '(?:\\^?-?[1-4]|⁻?[¹²³⁴])?';
const UNIT_FACTOR_SOURCE = `${UNIT_LETTER_SOURCE}{1,20}${UNIT_POWER_SOURCE}`;
const KNOWN_FACTOR_SOURCE =
  '(?:[pnµμumcdhkg]?(?:mol|ohm|rad|bar|cal|pa|hz|ev|bq|[msglnjwvaftkchΩΩ])|' +
  `°[cf]?|%|min|sec|hr|deg|in|ft|yd|mi|lbs?|oz|mph|rpm|psi|atm|pp[mb]|db|mmhg)${UNIT_POWER_SOURCE}`;

/** Any word can be a unit, but only a known symbol continues one after a space, as in `N m`. */
export const UNIT_SOURCE =
  `(?!${MISSING_VALUE_SOURCE}|${MONTH_SOURCE}|pi\\b)` +
  `${UNIT_FACTOR_SOURCE}(?:[/·*.]${UNIT_FACTOR_SOURCE}| ${KNOWN_FACTOR_SOURCE}){0,4}`;

export const KNOWN_UNIT_PATTERN = createFullPattern(
  `${KNOWN_FACTOR_SOURCE}(?:[/·*. ]${KNOWN_FACTOR_SOURCE}){0,4}`,
);

/** Names of columns that identify a row. */
export const INDEX_NAME_SOURCE =
  '(?:trial|run|index|idx|id|no|nr|row|sample|test|attempt|obs|observation|replicate|rep|' +
  'subject|student|group|set|date|day|week|month|year|timestamp|versuch|essai|ensayo)';

/** Labels of the rows that a spreadsheet computes from its data. */
export const SUMMARY_NAME_SOURCE =
  '(?:mean|average|avg|total|subtotal|sum|median|mode|min|minimum|max|maximum|range|count|' +
  'sd|sem?|std|stde?v|stddev|st\\.? ?dev|standard (?:dev|deviation|error)|variance|error|' +
  'uncertainty|mittelwert|summe|moyenne)';
