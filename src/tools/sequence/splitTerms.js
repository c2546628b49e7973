import { normalizeSigns } from '../../math/parser/normalizeText.js';

const SEPARATOR_PATTERN = /[,;\n\r\t]/;
const ENCLOSED_LIST_PATTERN = /^(\{[^{}]*\}|\[[^[\]]*\]|\([^()]*\))$/;
// `1 -2 3` and `1+√2 2+√2` are lists, so a series has spaces around a sign or no spaces at all.
const SERIES_PATTERN = / [+-]( |$)|^[^ ]+$/;
// A sign after one of these belongs to the operand that follows it, as in 2^-1 and 1e-3.
const OPERATOR_SUFFIX_PATTERN = /([-+*/^×·÷√] ?|[\d.]e)$/i;

/** Splits `1 − 2 + 3` at each sign outside brackets. A minus sign stays with its term. */
function splitSeries(text) {
  let depth = 0;
  const listText = text.replace(/[()[\]]|[+-] */g, (token, index) => {
    if ('(['.includes(token)) depth += 1;
    else if (')]'.includes(token)) depth -= 1;
    else if (depth === 0 && !OPERATOR_SUFFIX_PATTERN.test(text.substring(index - 2, index))) {
      return token.startsWith('-') ? ',-' : ',';
    }
    return token;
  });
  return listText.split(',');
}

function splitList(text) {
  if (SEPARATOR_PATTERN.test(text)) return text.split(SEPARATOR_PATTERN);
  // The bars of |1 − 2| do not show which of them opens, so their depth is unknown.
  return SERIES_PATTERN.test(text) && !text.includes('|') ? splitSeries(text) : text.split(' ');
}

/**
 * Returns the text of each term of a list or a series. Signs and spaces separate terms only if
 * there is no other separator, so `1 1/2, 1 + √2` has two terms.
 */
export function splitTerms(text) {
  const trimmedText = normalizeSigns(text).trim();
  const listText = ENCLOSED_LIST_PATTERN.test(trimmedText) ? trimmedText.slice(1, -1) : trimmedText;
  return splitList(listText.trim())
    .map((termText) => termText.trim())
    .filter(Boolean);
}
