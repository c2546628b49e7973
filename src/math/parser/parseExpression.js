import { createSymbol } from '../expression/nodes.js';
import { canonicalizeExpression } from '../expression/transform.js';
import { convertSyntax } from './convertSyntax.js';
import { normalizeText } from './normalizeText.js';
import { ParseError } from './ParseError.js';
import { parseSyntax } from './parseSyntax.js';
import { tokenizeText } from './tokenizeText.js';

export const MAX_TEXT_LENGTH = 500;

const FUNCTION_LABEL_TYPES = 'variable open variable close equals';
const LETTER_LABEL_TYPES = 'variable equals';
const LETTER_X_TIMES_PATTERN = /(\d) *x *(?=10 *\^)/gi;
// 1/2×10^3 may mean 500, and 1/5×10^14 may mean 1/(5×10^14).
const SCIENTIFIC_DIVISOR_PATTERN = /[/÷] *-?[\d.,]+ *[*×] *10 *\^ *\(?[+-]?\d/;

const isVariableToken = (token) => token.type === 'variable';
const isEqualsToken = (token) => token.type === 'equals';
const listVariableNames = (tokens) => tokens.filter(isVariableToken).map(({ name }) => name);

/** Keyboards capitalize the first letter, so `X` is x, and `A` is a where both occur. */
function unifyVariableCase(tokens) {
  const lowerCaseNames = ['x', ...listVariableNames(tokens)];
  return tokens.map((token) =>
    isVariableToken(token) && lowerCaseNames.includes(token.name.toLowerCase())
      ? { ...token, name: token.name.toLowerCase() }
      : token,
  );
}

/** Returns the token count of a leading `y =` or `f(x) =`, or 0 if there is none. */
function getLabelLength(tokens) {
  const length = tokens.findIndex(isEqualsToken) + 1;
  const labelTypes = tokens
    .slice(0, length)
    .map(({ type }) => type)
    .join(' ');
  const names = listVariableNames(tokens.slice(length));
  if (length === 0 || names.includes(tokens[0].name)) return 0;

  if (labelTypes === FUNCTION_LABEL_TYPES) {
    const [functionName, argumentName] = listVariableNames(tokens);
    const isLabel = functionName !== argumentName && names.every((name) => name === argumentName);
    return isLabel ? length : 0;
  }
  if (labelTypes !== LETTER_LABEL_TYPES) return 0;
  // x = 3 and x = y² are equations of other curves than y = 3 and y = x².
  const isLabel = tokens[0].name === 'y' || (names.length > 0 && !names.includes('y'));
  return isLabel ? length : 0;
}

function collectVariableNames(tokens, maxVariableCount) {
  const variableTokens = tokens.filter(isVariableToken);
  const names = [...new Set(variableTokens.map(({ name }) => name))];
  if (names.length <= maxVariableCount) return names.sort();

  // A function name that is still being typed, such as `si`, also arrives here.
  const wordToken = variableTokens.find(({ word, name }) => word.length > 1 && name !== 'x');
  const isProductOfVariables = wordToken?.word.length === 2 && /^[xyz]+$/.test(wordToken.word);
  if (wordToken && !isProductOfVariables) {
    throw new ParseError('unknownName', { text: wordToken.word, isUnfinished: true });
  }
  throw new ParseError('tooManyVariables', { names, maxVariableCount, isUnfinished: true });
}

function parseSide(tokens, errorCode) {
  if (tokens.length === 0) throw new ParseError(errorCode, { text: '=', isUnfinished: true });
  return parseSyntax(tokens);
}

function parseEquation(tokens) {
  const equalsIndex = tokens.findIndex(isEqualsToken);
  return {
    type: 'equation',
    left: parseSide(tokens.slice(0, equalsIndex), 'missingLeftOperand'),
    right: parseSide(tokens.slice(equalsIndex + 1), 'missingOperand'),
  };
}

/**
 * Parses non-blank typed text. Throws a ParseError for bad notation, and a MathError for a
 * constant part that has no real value or is too large.
 *
 * Returns:
 * - `syntax`: the notation, to show how the text was read
 * - `typedExpression`: the unsimplified tree, to check the domain and to plot
 * - `expression`: the canonical tree
 * - `variables`: symbol nodes in alphabetical order
 * - `hasDecimals`: whether a number was typed with a decimal mark or an exponent
 */
export function parseExpression(text, options = {}) {
  const { maxVariableCount = 1, allowsEquation = false, isIntegerExpected = false } = options;
  if (text.length > MAX_TEXT_LENGTH) throw new ParseError('tooLong');

  const isConstantExpected = maxVariableCount === 0;
  const normalizedText = isConstantExpected
    ? normalizeText(text).replace(LETTER_X_TIMES_PATTERN, '$1*')
    : normalizeText(text);
  if (SCIENTIFIC_DIVISOR_PATTERN.test(normalizedText)) throw new ParseError('ambiguousDivisor');
  const allTokens = unifyVariableCase(tokenizeText(normalizedText, { isIntegerExpected }));
  const tokens = isConstantExpected ? allTokens : allTokens.slice(getLabelLength(allTokens));

  const isEquation = tokens.some(isEqualsToken);
  if (isEquation && !allowsEquation) {
    // `f(x) = s` is the start of `f(x) = sin x`.
    const code = isConstantExpected ? 'unexpectedText' : 'unexpectedEquation';
    throw new ParseError(code, { text: '=', isUnfinished: !isConstantExpected });
  }
  const variables = collectVariableNames(tokens, maxVariableCount).map(createSymbol);
  const syntax = isEquation ? parseEquation(tokens) : parseSide(tokens, 'missingOperand');
  const typedExpression = convertSyntax(syntax);

  return {
    syntax,
    typedExpression,
    expression: typedExpression.isConstant
      ? typedExpression
      : canonicalizeExpression(typedExpression),
    variables,
    hasDecimals: tokens.some(({ literal }) => /[.e]/i.test(literal?.digits ?? '')),
  };
}
