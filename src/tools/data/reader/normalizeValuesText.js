import { normalizeSigns } from '../../../math/parser/normalizeText.js';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const GROUPING_SPACE_PATTERN = /[\u00a0\u2009\u202f]/g;
const SPACE_GROUPED_PATTERN = /(^|[^\d.])([1-9]\d{0,2}(?:[\u00a0\u2009\u202f]\d{3}){1,5})(?!\d)/g;
const POWER_OF_TEN_PATTERN =
  /(\d\.?) ?[x×*·⋅] ?10(?: ?(?:\^|\*\*) ?(?:([+-]?\d+)|[({]([+-]?\d+)[)}])|(-\d+))/gi;
const RAISED_POWER_PATTERN = /10([⁺⁻]?[⁰¹²³⁴⁵⁶⁷⁸⁹]+)/g;
const BARE_POWER_OF_TEN_PATTERN = /(^|[\s,;])([+-]?)10\^([+-]?\d+)/g;
const BRACKETED_UNCERTAINTY_PATTERN = /\(([+-]?[\d.,]+) ?± ?([\d.,]+)\)( ?[x×*·] ?10\^[+-]?\d+)?/g;
const BRACKETED_LIST_PATTERN = /^(\s*)c?\(([^()]*)\)\s*$/;
const FINAL_FULL_STOP_PATTERN = /(\.\d+)\.$/;

/** No-break spaces group digits, unless they are all that separates the values. */
function removeGroupingSpaces(text) {
  if (!/[\n\t; ]/.test(text.trim())) return text;
  return text.replace(
    SPACE_GROUPED_PATTERN,
    (match, prefix, digits) => prefix + digits.replace(GROUPING_SPACE_PATTERN, ''),
  );
}

function normalizeCharacters(text) {
  const expandedText = removeGroupingSpaces(text)
    .replace(RAISED_POWER_PATTERN, (match, exponent) => `10^${exponent.normalize('NFKC')}`)
    .replace(/[¼-¾⅓-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC').replace('⁄', '/')}`)
    .replace(/[，、]/g, ', ')
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/− (?=\d)/g, '-')
    .replace(/[“”]/g, '"')
    .replace(/’/g, "'");
  return normalizeSigns(expandedText);
}

function normalizePowersOfTen(text) {
  return text
    .replace(POWER_OF_TEN_PATTERN, '$1e$2$3$4')
    .replace(
      BARE_POWER_OF_TEN_PATTERN,
      (match, prefix, sign, power) => `${prefix}${sign}1e${power}`,
    );
}

/** Rewrites line ends, signs, spaces and `× 10^n` in one spelling. Line numbers are unchanged. */
export function normalizeValuesText(sourceText) {
  let text = sourceText.replace(/\r\n?|[\u2028\u2029]/g, '\n');
  if (NON_ASCII_PATTERN.test(text)) text = normalizeCharacters(text);
  text = text
    .replace(/\+\/?-/g, '±')
    .replace(BRACKETED_UNCERTAINTY_PATTERN, '$1$3 ± $2$3')
    .replace(BRACKETED_LIST_PATTERN, '$1$2')
    .replace(FINAL_FULL_STOP_PATTERN, '$1');
  return /[x×*·⋅^]/i.test(text) ? normalizePowersOfTen(text) : text;
}
