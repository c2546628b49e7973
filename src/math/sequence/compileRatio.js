import { getChildren } from '../expression/nodes.js';
import { addRatios, convertToRatio, multiplyRatios, raiseRatio } from './ratios.js';

const OPERATIONS = { sum: addRatios, product: multiplyRatios, power: raiseRatio };

function negateRatio({ numerator, denominator }) {
  return { numerator: -numerator, denominator };
}

function floorRatio({ numerator, denominator }) {
  const quotient = numerator / denominator;
  return { numerator: numerator % denominator < 0n ? quotient - 1n : quotient, denominator: 1n };
}

function roundRatio({ numerator, denominator }) {
  const signedHalf = numerator < 0n ? -denominator : denominator;
  return { numerator: (2n * numerator + signedHalf) / (2n * denominator), denominator: 1n };
}

const RATIONAL_FUNCTIONS = {
  abs: (ratio) => (ratio.numerator < 0n ? negateRatio(ratio) : ratio),
  floor: floorRatio,
  round: roundRatio,
  ceil: (ratio) => negateRatio(floorRatio(negateRatio(ratio))),
};

function compileCall({ name, argument }) {
  const applyFunction = RATIONAL_FUNCTIONS[name];
  if (!applyFunction) return () => null;
  const evaluateArgument = compileRatio(argument);
  return (index) => {
    const ratio = evaluateArgument(index);
    return ratio && applyFunction(ratio);
  };
}

function compileOperation(node) {
  const applyOperation = OPERATIONS[node.type];
  return getChildren(node)
    .map(compileRatio)
    .reduce((evaluateLeft, evaluateRight) => (index) => {
      const left = evaluateLeft(index);
      const right = left && evaluateRight(index);
      return right && applyOperation(left, right);
    });
}

/**
 * Compiles an expression to `(index) => ratio` for an integer `index`. The function returns null
 * where rational arithmetic alone does not give the value.
 */
export function compileRatio(node) {
  switch (node.type) {
    case 'rational': {
      const ratio = convertToRatio(node.value);
      return () => ratio;
    }
    case 'symbol':
      if (node.isConstant) return () => null;
      return (index) => ({ numerator: BigInt(index), denominator: 1n });
    case 'call':
      return compileCall(node);
    default:
      return compileOperation(node);
  }
}
