import { createQuotient, createSum } from '../expression/constructors.js';
import {
  E,
  HALF,
  MINUS_ONE,
  PI,
  buildCallNode,
  buildPowerNode,
  buildProductNode,
  buildSumNode,
  convertToNode,
  createNumber,
  createSymbol,
} from '../expression/nodes.js';
import { mapChildren } from '../expression/transform.js';

const RADIANS_PER_DEGREE = createQuotient(PI, 180);

const buildNegation = (node) => buildProductNode([MINUS_ONE, node]);

/** Evaluates a constant node whose children are canonical. */
function foldConstant(node) {
  return node.isConstant ? mapChildren(node, (child) => child) : node;
}

function buildQuotient(dividend, divisor) {
  return buildProductNode([dividend, foldConstant(buildPowerNode(divisor, MINUS_ONE))]);
}

function buildCall({ name, argument, base }) {
  const operand = convertSyntax(argument);
  if (name === 'sqrt') return buildPowerNode(operand, HALF);
  if (name === 'cbrt') return buildPowerNode(operand, createNumber(1, 3));
  if (name === 'root') return buildPowerNode(operand, createQuotient(1, base.value));
  if (name === 'exp') return buildPowerNode(E, operand);
  if (!base) return buildCallNode(name, operand);
  const buildLogarithm = (node) => foldConstant(buildCallNode('ln', node));
  return buildQuotient(buildLogarithm(operand), buildLogarithm(convertSyntax(base)));
}

function buildBinaryOperation(type, left, right) {
  switch (type) {
    case 'add':
      return buildSumNode([left, right]);
    case 'multiply':
      return buildProductNode([left, right]);
    case 'divide':
      return buildQuotient(left, right);
    case 'pow':
      return buildPowerNode(left, right);
    default:
      return buildSumNode([left, foldConstant(buildNegation(right))]);
  }
}

function buildNode(syntax) {
  switch (syntax.type) {
    case 'number':
      return convertToNode(syntax.value);
    case 'mixedNumber': {
      const { whole, numerator, denominator } = syntax;
      return createSum(whole.value, createQuotient(numerator.value, denominator.value));
    }
    case 'symbol':
      return createSymbol(syntax.name);
    case 'negate':
      return buildNegation(convertSyntax(syntax.operand));
    case 'degrees':
      return buildProductNode([convertSyntax(syntax.operand), RADIANS_PER_DEGREE]);
    case 'call':
      return buildCall(syntax);
    default:
      return buildBinaryOperation(
        syntax.type,
        convertSyntax(syntax.left),
        convertSyntax(syntax.right),
      );
  }
}

/**
 * Converts a syntax tree to an expression as typed. Only its constant subtrees are simplified, so
 * it keeps the domain of the text. An equation converts to its left side minus its right side.
 */
export function convertSyntax(syntax) {
  return foldConstant(buildNode(syntax));
}
