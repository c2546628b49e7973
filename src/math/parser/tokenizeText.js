// A token is `{ type, text }`, where `text` is what an error message quotes.
import { FUNCTIONS } from '../expression/functionTable.js';
import { ParseError } from './ParseError.js';
import { parseNumberLiteral } from './parseNumberLiteral.js';

const INVERSE_NAMES = Object.keys(FUNCTIONS).filter((name) => name.slice(1) in FUNCTIONS);

const FUNCTION_NAMES_BY_SPELLING = new Map([
  ...[...Object.keys(FUNCTIONS), 'sqrt', 'cbrt', 'exp'].map((name) => [name, name]),
  ...INVERSE_NAMES.map((name) => [`arc${name.slice(1)}`, name]),
  ['cosec', 'csc'],
  ['lg', 'log'],
]);

const SYMBOL_NAMES_BY_SPELLING = new Map([
  ['pi', 'pi'],
  ['π', 'pi'],
  ['e', 'e'],
  ['theta', 'θ'],
]);

const SPELLINGS = [...FUNCTION_NAMES_BY_SPELLING.keys(), ...SYMBOL_NAMES_BY_SPELLING.keys()];
const LONGEST_FIRST_SPELLINGS = SPELLINGS.sort((left, right) => right.length - left.length);
const NAME_PATTERN = new RegExp(`${LONGEST_FIRST_SPELLINGS.join('|')}|.`, 'gi');

// A longer run of letters is a word, not a product of variables.
const MAX_VARIABLES_PER_WORD = 2;

const PUNCTUATION = [
  { characters: '+', type: 'sign', operator: '+' },
  { characters: '-', type: 'sign', operator: '-' },
  { characters: '*×·⋅∙∗', type: 'operator', operator: '*' },
  { characters: '/÷⁄∕', type: 'operator', operator: '/' },
  { characters: '^', type: 'caret' },
  { characters: '([{', type: 'open' },
  { characters: ')]}⌋⌉', type: 'close' },
  { characters: '|', type: 'bar' },
  { characters: '°', type: 'degree' },
  { characters: '=', type: 'equals' },
  { characters: '√', type: 'root', name: 'sqrt' },
  { characters: '∛', type: 'root', name: 'cbrt' },
];

function createNameToken(text, word) {
  const spelling = text.toLowerCase();
  if (FUNCTION_NAMES_BY_SPELLING.has(spelling)) {
    return { type: 'function', text, name: FUNCTION_NAMES_BY_SPELLING.get(spelling) };
  }
  const name = SYMBOL_NAMES_BY_SPELLING.get(spelling) ?? text;
  return { type: name === 'pi' || name === 'e' ? 'constant' : 'variable', text, name, word };
}

/** Splits a run of letters such as `xsinx` into known names and single-letter variables. */
function readWord([word]) {
  const tokens = word.match(NAME_PATTERN).map((text) => createNameToken(text, word));
  const letters = tokens.filter(({ type }) => type === 'variable').map(({ name }) => name);
  if (new Set(letters).size > MAX_VARIABLES_PER_WORD) {
    throw new ParseError('unknownName', { text: word, isUnfinished: true });
  }
  return tokens;
}

function readMixedNumber([text, ...parts]) {
  const [whole, numerator, denominator] = parts.map((part) => parseNumberLiteral(part));
  return [
    { type: 'number', text, literal: { type: 'mixedNumber', whole, numerator, denominator } },
  ];
}

/** In a pasted `2. x² − 9`, the 2 numbers the exercise and is not a coefficient. */
function rejectListNumber([text]) {
  throw new ParseError('malformedNumber', { text });
}

function readNumber([text], { isIntegerExpected }) {
  const literal = { type: 'number', ...parseNumberLiteral(text, isIntegerExpected) };
  return [{ type: 'number', text, literal }];
}

function readLogarithmWithBase([text, subscriptBase, suffixBase]) {
  const literal = { type: 'number', ...parseNumberLiteral(subscriptBase ?? suffixBase) };
  return [{ type: 'function', text, name: 'log', base: literal.digits === '10' ? null : literal }];
}

function readRootWithIndex([, index]) {
  const base = { type: 'number', ...parseNumberLiteral(index) };
  return [{ type: 'root', text: '√', name: 'root', base }];
}

function readPunctuation([text]) {
  const entry = PUNCTUATION.find(({ characters }) => characters.includes(text));
  if (!entry) throw new ParseError('unexpectedText', { text });
  return [{ type: entry.type, operator: entry.operator, name: entry.name, text }];
}

/** The 2 of `x^2 1/2` and of `1/2 1/3` belongs to the operator, and starts no mixed number. */
function isAfterCaretOrSlash(tokens) {
  const [previous, last] = [tokens[tokens.length - 2], tokens[tokens.length - 1]];
  return ['^', '/'].includes((last?.type === 'sign' ? previous : last)?.text);
}

// The first rule that matches at the current offset applies.
const RULES = [
  { pattern: /\s+/y, readTokens: () => [] },
  {
    pattern: /(\d+) +(\d+)\/(\d+)(?![\d.,^])/y,
    readTokens: readMixedNumber,
    isExcluded: isAfterCaretOrSlash,
  },
  { pattern: /^\d+\.(?=\s)/y, readTokens: rejectListNumber },
  { pattern: /[\d.][\d.,]*(?:e[+-]?\d+)?/iy, readTokens: readNumber },
  { pattern: /log(?:_(\d+)|(\d+)(?=\())/iy, readTokens: readLogarithmWithBase },
  { pattern: /√_(\d+)/y, readTokens: readRootWithIndex },
  { pattern: /(?:(?!log(?:_|\d+\())[a-zπθ])+/iy, readTokens: readWord },
  { pattern: /log_|[^]/iuy, readTokens: readPunctuation },
];

export function tokenizeText(text, options) {
  const tokens = [];
  let offset = 0;
  while (offset < text.length) {
    for (const { pattern, readTokens, isExcluded } of RULES) {
      pattern.lastIndex = offset;
      const match = pattern.exec(text);
      if (match && !isExcluded?.(tokens)) {
        tokens.push(...readTokens(match, options));
        offset += match[0].length;
        break;
      }
    }
  }
  return tokens;
}
