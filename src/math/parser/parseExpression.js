import { createSymbol } from '../expression/nodes.js';
import { canonicalizeExpression } from '../expression/transform.js';
import { convertSyntax } from './convertSyntax.js';
import { normalizeText } from './normalizeText.js';
import { ParseError } from './ParseError.js';
import { parseSyntax } from './parseSyntax.js';
import { tokenizeText } from './tokenizeText.js';

export const MAX_TEXT_LENGTH = 500;

const FUNCTION_LABEL_TYPES = 'variable open variable close equals';
const LETTER_X_TIMES_PATTERN = /(\d) *x *(?=10 *\^)/gi;

const isVariableToken = (token) => token.type === 'variable';
const isEqualsToken = (token) => token.type === 'equals';

/** Keyboards capitalize the first letter, so `X` is x, and `A` is a where both occur. */
function unifyVariableCase(tokens) {
  const lowerCaseNames = ['x', ...tokens.filter(isVariableToken).map(({ name }) => name)];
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
  const variableNames = tokens
    .slice(length)
    .filter(isVariableToken)
    .map(({ name }) => name);
  if (length === 0 || variableNames.includes(tokens[0].name)) return 0;

  const isFunctionLabel = labelTypes === FUNCTION_LABEL_TYPES && tokens[0].name !== tokens[2].name;
  const isLetterLabel =
    labelTypes === 'variable equals' && (tokens[0].name === 'y' || variableNames.length > 0);
  return isFunctionLabel || isLetterLabel ? length : 0;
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
  const allTokens = unifyVariableCase(tokenizeText(normalizedText, { isIntegerExpected }));
  const tokens = isConstantExpected ? allTokens : allTokens.slice(getLabelLength(allTokens));

  const isEquation = tokens.some(isEqualsToken);
  if (isEquation && !allowsEquation) throw new ParseError('unexpectedText', { text: '=' });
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
