// A syntax tree keeps the notation of the typed text. Its nodes are:
//   { type: 'number', value, digits }
//   { type: 'mixedNumber', whole, numerator, denominator }
//   { type: 'symbol', name }
//   { type: 'negate' | 'degrees', operand }
//   { type: 'add' | 'subtract' | 'multiply' | 'divide' | 'pow' | 'equation', left, right }
//   { type: 'call', name, argument, base }, where `base` is that of 'log' or the index of 'root'
import { parseWithMathjs } from '../mathjs.js';
import { writeExplicitSource } from './writeExplicitSource.js';

const BINARY_OPERATORS = ['add', 'subtract', 'multiply', 'divide', 'pow'];

function convertMathjsNode(node, leaves) {
  if (node.isSymbolNode) return leaves.get(node.name);
  if (node.isParenthesisNode) return convertMathjsNode(node.content, leaves);

  const [first, second] = (node.args ?? []).map((child) => convertMathjsNode(child, leaves));
  if (node.isFunctionNode) {
    return node.name === 'degrees'
      ? { type: 'degrees', operand: first }
      : { type: 'call', name: node.name, argument: first, base: second };
  }
  if (node.fn === 'unaryMinus') return { type: 'negate', operand: first };
  if (BINARY_OPERATORS.includes(node.fn)) return { type: node.fn, left: first, right: second };
  throw new Error(`mathjs node type ${node.type} is not in the allowlist`);
}

export function parseSyntax(tokens) {
  const { source, leaves } = writeExplicitSource(tokens);
  return leaves.get(source) ?? convertMathjsNode(parseWithMathjs(source), leaves);
}
