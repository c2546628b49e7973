// Rewrites a student's notation as mathjs source, with every product and bracket explicit. Each
// number and symbol becomes a placeholder name, so mathjs neither rounds nor reinterprets it.
import { FUNCTIONS } from '../expression/functionTable.js';
import { ParseError } from './ParseError.js';

export const MAX_NESTING_DEPTH = 40;

const OPERAND_START_TYPES = ['number', 'constant', 'variable', 'function', 'root', 'open'];

function peekType(cursor) {
  return cursor.tokens[cursor.index]?.type;
}

function takeToken(cursor) {
  cursor.index += 1;
  return cursor.tokens[cursor.index - 1];
}

function addLeaf(cursor, leaf) {
  const placeholder = `leaf${cursor.leaves.size}`;
  cursor.leaves.set(placeholder, leaf);
  return placeholder;
}

function writeNested(cursor, writeContent) {
  cursor.depth += 1;
  if (cursor.depth > MAX_NESTING_DEPTH) throw new ParseError('tooDeep');
  const source = writeContent(cursor);
  cursor.depth -= 1;
  return source;
}

function createMissingOperandError({ tokens, index }) {
  if (index === 0) return new ParseError('missingLeftOperand', { text: tokens[0].text });
  const isUnfinished = tokens.slice(index).every(({ type }) => type === 'close');
  return new ParseError('missingOperand', { text: tokens[index - 1].text, isUnfinished });
}

/** True if the next token starts a factor that multiplies the previous one. */
function startsImpliedFactor(cursor) {
  const type = peekType(cursor);
  if (type === 'bar') return !cursor.isInsideBars;
  const previous = cursor.tokens[cursor.index - 1];
  // `x2` could be x² or 2x, and `2 3` could be 23 or 6, but `x 2^x` is a product.
  const isBareNumber = type === 'number' && cursor.tokens[cursor.index + 1]?.type !== 'caret';
  if (isBareNumber && ['number', 'variable', 'constant'].includes(previous.type)) {
    const { text } = cursor.tokens[cursor.index];
    throw new ParseError('missingOperator', {
      text,
      previousText: previous.text,
      isUnfinished: true,
    });
  }
  return OPERAND_START_TYPES.includes(type);
}

/** Writes the content of brackets or bars. The end of the text closes any that are open. */
function writeGroup(cursor) {
  const closingType = takeToken(cursor).type === 'bar' ? 'bar' : 'close';
  const wasInsideBars = cursor.isInsideBars;
  cursor.isInsideBars = closingType === 'bar';
  const content = writeNested(cursor, writeSequence);
  cursor.isInsideBars = wasInsideBars;

  if (peekType(cursor) === closingType) takeToken(cursor);
  else assertEndOfTokens(cursor);
  return content;
}

/** The argument of `sin 2x`: the implied product up to the next operator or function. */
function writeBareArgument(cursor) {
  let source = writeSignedFactor(cursor);
  while (startsImpliedFactor(cursor) && peekType(cursor) !== 'function') {
    source += `*${writeFactor(cursor)}`;
  }
  return source;
}

/** The exponent of `sin^2 x` or `sin^(-1) x`, with the text of its tokens. */
function readFunctionExponent(cursor) {
  takeToken(cursor);
  const startIndex = cursor.index;
  const source = writeSigns(cursor) + writeNested(cursor, writeOperand);
  const tokens = cursor.tokens.slice(startIndex, cursor.index);
  const contentTokens = tokens.filter(({ type }) => type !== 'open' && type !== 'close');
  return { source, text: contentTokens.map(({ text }) => text).join('') };
}

function formatCall(cursor, { name, base }, argument) {
  return base ? `${name}(${argument},${addLeaf(cursor, base)})` : `${name}(${argument})`;
}

function writeCall(cursor) {
  const token = takeToken(cursor);
  const exponent = peekType(cursor) === 'caret' ? readFunctionExponent(cursor) : null;
  const argument =
    peekType(cursor) === 'open' ? writeGroup(cursor) : writeNested(cursor, writeBareArgument);

  const inverseName = `a${token.name}`;
  if (exponent?.text === '-1' && inverseName in FUNCTIONS) return `${inverseName}(${argument})`;
  const call = formatCall(cursor, token, argument);
  return exponent ? `(${call}^(${exponent.source}))` : call;
}

function writeOperand(cursor) {
  switch (peekType(cursor)) {
    case 'number':
      return addLeaf(cursor, takeToken(cursor).literal);
    case 'constant':
    case 'variable':
      return addLeaf(cursor, { type: 'symbol', name: takeToken(cursor).name });
    case 'open':
      return `(${writeGroup(cursor)})`;
    case 'bar':
      return `abs(${writeGroup(cursor)})`;
    case 'root':
      return formatCall(cursor, takeToken(cursor), writeNested(cursor, writeRadicand));
    case 'function':
      return writeCall(cursor);
    default:
      throw createMissingOperandError(cursor);
  }
}

function writeRadicand(cursor) {
  return peekType(cursor) === 'open' ? writeGroup(cursor) : writeSignedFactor(cursor);
}

function writeFactor(cursor) {
  let source = writeOperand(cursor);
  if (peekType(cursor) === 'degree') {
    takeToken(cursor);
    source = `degrees(${source})`;
  }
  if (peekType(cursor) === 'caret') {
    takeToken(cursor);
    source += `^(${writeNested(cursor, writeSignedFactor)})`;
  }
  return source;
}

function writeSigns(cursor) {
  let isNegative = false;
  while (peekType(cursor) === 'sign') {
    if (takeToken(cursor).operator === '-') isNegative = !isNegative;
  }
  return isNegative ? '-' : '';
}

function writeSignedFactor(cursor) {
  return writeSigns(cursor) + writeFactor(cursor);
}

function writeSequence(cursor) {
  let source = writeSignedFactor(cursor);
  for (;;) {
    if (peekType(cursor) === 'sign' || peekType(cursor) === 'operator') {
      source += takeToken(cursor).operator + writeSignedFactor(cursor);
    } else if (startsImpliedFactor(cursor)) {
      source += `*${writeFactor(cursor)}`;
    } else {
      return source;
    }
  }
}

function assertEndOfTokens({ tokens, index }) {
  if (index === tokens.length) return;
  const { type, text } = tokens[index];
  throw new ParseError(type === 'close' ? 'unmatchedBracket' : 'unexpectedText', { text });
}

/** Returns the mathjs `source` for a non-empty token list, and the `leaves` by placeholder. */
export function writeExplicitSource(tokens) {
  const cursor = { tokens, index: 0, depth: 0, isInsideBars: false, leaves: new Map() };
  const source = writeSequence(cursor);
  assertEndOfTokens(cursor);
  return { source, leaves: cursor.leaves };
}
