// These cover what formatPlainText writes, so that a copied answer can be pasted back.
const SUPERSCRIPT_PATTERN = /[⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ᐟ˙ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᶿ]+/g;
const ROOT_INDEX_PATTERN = /((?:^|[\s([⌊⌈+\-*×·/÷=])\|?)([⁰¹²³⁴⁵⁶⁷⁸⁹]+)√/g;
const SEQUENCE_LABEL_PATTERN = /^\s*([a-z])(_[a-z]|_\{[a-z]\}|[ᵢₖₙ])\s*=/i;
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

function expandSuperscript(superscript) {
  const exponent = superscript.replace(/ᐟ/g, '/').replace(/˙/g, '.').normalize('NFKC');
  // The space keeps ²ᵉ⁺¹ from becoming the literal 2e+1.
  return `^(${normalizeSigns(exponent).replace(/e/g, ' e')})`;
}

/** `aₙ =` and `a_n =` become the function label `a(n) =`. */
function expandSequenceLabel(match, name, subscript) {
  return `${name}(${subscript.normalize('NFKC').replace(/[_{}]/g, '')}) =`;
}

/** Rewrites the Unicode that keyboards and pasted exercises contain into the tokenizer's alphabet. */
export function normalizeText(text) {
  return normalizeSigns(text)
    .replace(/^\s*[≈~](?=.*\S)/, '')
    .replace(SEQUENCE_LABEL_PATTERN, expandSequenceLabel)
    .replace(ROOT_INDEX_PATTERN, (match, prefix, index) => `${prefix}√_${index.normalize('NFKC')} `)
    .replace(SUPERSCRIPT_PATTERN, expandSuperscript)
    .replace(/[₀-₉]+/g, (subscript) => `_${subscript.normalize('NFKC')} `)
    .replace(VULGAR_FRACTION_PATTERN, expandVulgarFraction)
    .replace(/[\uff01-\uff5e]|\ud835[\udc00-\udfff]/g, (letter) => letter.normalize('NFKC'))
    .replace(/\*\*|ˆ/g, '^')
    .replace(/⌊/g, ' floor(')
    .replace(/⌈/g, ' ceil(')
    .replace(/[º˚]/g, '°')
    .trim();
}
