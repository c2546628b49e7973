import { TRIGONOMETRIC_NAMES } from '../expression/functionTable.js';
import { ONE, createSymbol } from '../expression/nodes.js';
import { convertSyntax } from '../parser/convertSyntax.js';
import { X } from './analysis.js';

const CHILD_KEYS = ['left', 'right', 'operand', 'argument', 'base'];
const ONE_DEGREE = { type: 'degrees', operand: { type: 'number', value: ONE.value } };

/** Applies `rewriteNode` to every node of a syntax tree, children first. */
function rewriteSyntax(syntax, rewriteNode) {
  const childEntries = CHILD_KEYS.filter((key) => syntax[key]).map((key) => [
    key,
    rewriteSyntax(syntax[key], rewriteNode),
  ]);
  return rewriteNode({ ...syntax, ...Object.fromEntries(childEntries) });
}

function renameVariable(node) {
  const isVariable = node.type === 'symbol' && !createSymbol(node.name).isConstant;
  return isVariable ? { ...node, name: X.name } : node;
}

/** sin(x) becomes sin(x°), and arcsin(x) becomes arcsin(x)/1°. A typed ° then adds nothing. */
function convertDegrees(node) {
  if (node.type === 'degrees') return node.operand;
  if (node.type !== 'call') return node;
  if (TRIGONOMETRIC_NAMES.includes(node.name)) {
    return { ...node, argument: { type: 'degrees', operand: node.argument } };
  }
  const isInverse = TRIGONOMETRIC_NAMES.some((name) => node.name === `a${name}`);
  return isInverse ? { type: 'divide', left: node, right: ONE_DEGREE } : node;
}

/** Converts a typed function to an unsimplified expression in x, with its angles in radians. */
export function convertFunctionSyntax(syntax, angleUnit) {
  const syntaxInX = rewriteSyntax(syntax, renameVariable);
  return convertSyntax(angleUnit === 'deg' ? rewriteSyntax(syntaxInX, convertDegrees) : syntaxInX);
}
