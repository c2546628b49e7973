const SUPERSCRIPT_PATTERN = /[⁺⁻]?[⁰¹²³⁴⁵⁶⁷⁸⁹ˣⁿᵏᵗ]+/g;
const VULGAR_FRACTION_PATTERN = /(\d ?)?([¼½¾⅓⅔⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞])/g;

/** Replaces typographic minus signs and spaces with ASCII, and removes invisible characters. */
export function normalizeSigns(text) {
  return text
    .replace(/[\u2010-\u2015\u2212\ufe63\uff0d]/g, '-')
    .replace(/[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g, ' ')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2064\ufeff]/g, '');
}

function expandVulgarFraction(match, wholePart, character) {
  const fraction = character.normalize('NFKC').replace('⁄', '/');
  return wholePart ? `${wholePart} ${fraction}` : `(${fraction})`;
}

/** Rewrites the Unicode that keyboards and pasted exercises contain into the tokenizer's alphabet. */
export function normalizeText(text) {
  return normalizeSigns(text)
    .replace(
      SUPERSCRIPT_PATTERN,
      (exponent) => `^(${exponent.normalize('NFKC').replace('−', '-')})`,
    )
    .replace(/[₀-₉]+/g, (subscript) => `_${subscript.normalize('NFKC')}`)
    .replace(VULGAR_FRACTION_PATTERN, expandVulgarFraction)
    .replace(/[\uff01-\uff5e]|\ud835[\udc00-\udfff]/g, (letter) => letter.normalize('NFKC'))
    .replace(/\*\*/g, '^')
    .replace(/[º˚]/g, '°')
    .trim();
}
