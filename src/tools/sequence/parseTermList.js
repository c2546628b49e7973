import { simplifyConstant } from '../../math/expression/constantArithmetic.js';
import { isRationalNode } from '../../math/expression/nodes.js';
import { MathError } from '../../math/MathError.js';
import { ParseError } from '../../math/parser/ParseError.js';
import { parseExpression } from '../../math/parser/parseExpression.js';
import { convertToRatio } from '../../math/sequence/ratios.js';
import { describeError } from '../shared/describeError.js';
import { formatGroupedInteger } from '../shared/formatGroupedInteger.js';
import { splitTerms } from './splitTerms.js';
import { MAX_TERM_COUNT } from './termCounts.js';

const FIELD_NAME = 'termsText';
const MAX_EXPRESSION_COUNT = 200;
const MAX_QUOTE_LENGTH = 20;
const DECIMAL_PATTERN = /^([+-]?(?=\.?\d)\d{0,30})(?:\.(\d{0,30}))?(?:(?:e|×10\^)([+-]?\d\d?))?$/i;
const FRACTION_PATTERN = /^(-?\d{1,30})\/([1-9]\d{0,29})$/;
const ELLIPSIS_PATTERN = /…|\.\.\./;

/** Reads a decimal or a fraction as a ratio, about 100 times faster than parseExpression. */
function parsePlainTerm(text) {
  const decimal = DECIMAL_PATTERN.exec(text);
  if (!decimal) {
    const fraction = FRACTION_PATTERN.exec(text);
    return fraction && { numerator: BigInt(fraction[1]), denominator: BigInt(fraction[2]) };
  }
  const fractionDigits = decimal[2] ?? '';
  const significand = BigInt(decimal[1] + fractionDigits);
  const exponent = Number(decimal[3] ?? 0) - fractionDigits.length;
  return exponent < 0
    ? { numerator: significand, denominator: 10n ** BigInt(-exponent) }
    : { numerator: significand * 10n ** BigInt(exponent), denominator: 1n };
}

function readExpressionTerm(text, index, reader) {
  try {
    const node = simplifyConstant(parseExpression(text, { maxVariableCount: 0 }).expression);
    return isRationalNode(node) ? convertToRatio(node.value) : node;
  } catch (error) {
    if (!(error instanceof ParseError || error instanceof MathError)) throw error;
    const quote = text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text;
    const label = `Term ${formatGroupedInteger(index + 1)} (“${quote.replace(/-/g, '−')}”)`;
    const hint = ELLIPSIS_PATTERN.test(text) ? '. Type every term, or use a formula.' : '';
    const message =
      error instanceof MathError ? describeError(error, label) : `${label} is not a number${hint}`;
    return reader.addError(FIELD_NAME, message, error.details);
  }
}

function readTerms(termTexts, reader) {
  const terms = termTexts.map(parsePlainTerm);
  const expressionsByText = new Map();
  for (let index = terms.indexOf(null); index >= 0; index = terms.indexOf(null, index + 1)) {
    const text = termTexts[index];
    terms[index] = expressionsByText.get(text) ?? readExpressionTerm(text, index, reader);
    if (terms[index] === null) return null;

    expressionsByText.set(text, terms[index]);
    if (expressionsByText.size > MAX_EXPRESSION_COUNT) {
      const message = `A list holds at most ${MAX_EXPRESSION_COUNT} different expressions such as √2. Use decimals, fractions or a formula.`;
      return reader.addError(FIELD_NAME, message);
    }
  }
  return terms;
}

/** Returns the typed terms as ratios and constant nodes, or null if there is no valid list. */
export function parseTermList(text, reader) {
  const termTexts = splitTerms(text);
  reader.hasDecimals ||= /\.|\de[+−-]?\d/i.test(text);
  if (termTexts.length === 0) {
    reader.isIncomplete = true;
    return null;
  }
  if (termTexts.length > MAX_TERM_COUNT) {
    const message = `A list holds at most ${formatGroupedInteger(MAX_TERM_COUNT)} terms, and this one has ${formatGroupedInteger(termTexts.length)}`;
    return reader.addError(FIELD_NAME, message);
  }
  return readTerms(termTexts, reader);
}
