// Solves f(x) = c on an interval. It undoes one operation at a time while x occurs in one operand,
// which gives exact solutions, and falls back to sampling.
import { range } from 'd3-array';

import { evaluateConstant, getConstantSign } from '../../expression/approximateConstant.js';
import { compileExpression } from '../../expression/compileExpression.js';
import { simplifyConstant } from '../../expression/constantArithmetic.js';
import {
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../expression/constructors.js';
import { createCall } from '../../expression/functionCalls.js';
import { getNegativeBaseSign } from '../../expression/functionTable.js';
import { isKnownNonnegative } from '../../expression/knownSign.js';
import { E, PI, ZERO, areEqual, isRationalNode } from '../../expression/nodes.js';
import { splitConstantFactor } from '../../expression/productParts.js';
import { catchMathError } from '../../MathError.js';
import { dropConstantTerms } from '../../simplification/monomials.js';
import { isLinear } from '../integration/integrandShapes.js';
import { comparePoints, createExactPoint } from './points.js';
import { searchZeros } from './searchZeros.js';
import { solvePolynomial } from './solvePolynomial.js';

const MAX_TURN_COUNT = 50;
const MAX_SAMPLED_EQUATION_COUNT = 12;

const RECIPROCAL_NAMES = { csc: 'sin', sec: 'cos' };
// The arguments, within one turn if the function is periodic, at which it takes a value.
const PREIMAGES = {
  sin: (value) => [createCall('asin', value), createDifference(PI, createCall('asin', value))],
  cos: (value) => [createCall('acos', value), createNegation(createCall('acos', value))],
  tan: (value) => [createCall('atan', value), createSum(PI, createCall('atan', value))],
  ln: (value) => [createPower(E, value)],
  log: (value) => [createPower(10, value)],
  sinh: (value) => [createCall('asinh', value)],
  cosh: (value) => [createCall('acosh', value), createNegation(createCall('acosh', value))],
  abs: (value) => [value, createNegation(value)],
};

/**
 * The interval to solve on, and what happened there: `isExhaustive` turns false once sampling is
 * used, and `isTruncated` turns true once solutions are left out.
 */
export function createSearch(variable, { lower, upper }) {
  return { variable, lower, upper, isExhaustive: true, isTruncated: false, sampledCount: 0 };
}

function solveBySampling(expression, search) {
  if (expression.isConstant) return [];
  search.isExhaustive = false;
  search.sampledCount += 1;
  if (search.sampledCount <= MAX_SAMPLED_EQUATION_COUNT) return searchZeros(expression, search);
  search.isTruncated = true;
  return [];
}

function solveSum(sum, target, search) {
  const constantTerms = sum.terms.filter((term) => term.isConstant);
  if (constantTerms.length === 0) return null;
  const difference = createDifference(target, createSum(...constantTerms));
  return solveEquation(dropConstantTerms(sum), difference, search);
}

function solveProduct(product, target, search) {
  if (areEqual(target, ZERO)) {
    return product.factors.flatMap((factor) => solveEquation(factor, ZERO, search));
  }
  const [constant, rest] = splitConstantFactor(product);
  if (areEqual(rest, product)) return null;
  return solveEquation(rest, createQuotient(target, constant), search);
}

function solvePower({ base, exponent }, target, search) {
  if (base.isConstant) {
    const logarithm = createQuotient(createCall('ln', target), createCall('ln', base));
    return solveEquation(exponent, logarithm, search);
  }
  if (!exponent.isConstant) return areEqual(target, ZERO) ? [] : null;
  const root = createPower(target, createPower(exponent, -1));
  const isEven = isRationalNode(exponent) && getNegativeBaseSign(exponent.value) === 1;
  const roots = isEven && !areEqual(root, ZERO) ? [root, createNegation(root)] : [root];
  return roots.flatMap((value) => solveEquation(base, value, search));
}

/** Lists `angle` plus each number of whole turns that the linear `argument` reaches. */
function listCoterminalAngles(angle, argument, search) {
  const turnCounts = [search.lower.value, search.upper.value].map(
    (x) => (compileExpression(argument)(x) - evaluateConstant(angle)) / (2 * Math.PI),
  );
  const first = Math.round(Math.min(...turnCounts));
  const last = Math.round(Math.max(...turnCounts));
  const count = Math.min(last - first + 1, MAX_TURN_COUNT);
  if (count < last - first + 1) search.isTruncated = true;
  const start = [first, last - count + 1, 0].find(Number.isFinite);
  return range(count).map((index) => createSum(angle, createProduct(2 * (start + index), PI)));
}

function solveCall({ name, argument }, target, search) {
  if (name in RECIPROCAL_NAMES) {
    return solveCall({ name: RECIPROCAL_NAMES[name], argument }, createPower(target, -1), search);
  }
  let values = PREIMAGES[name]?.(target);
  if (['sin', 'cos', 'tan'].includes(name)) {
    if (!isLinear(argument, search.variable)) return null;
    values = values.flatMap((angle) => listCoterminalAngles(angle, argument, search));
  }
  return values?.flatMap((value) => solveEquation(argument, value, search)) ?? null;
}

// Each returns null if it cannot isolate the variable.
const SOLVERS = {
  symbol: (node, target) => [createExactPoint(simplifyConstant(target))],
  sum: solveSum,
  product: solveProduct,
  power: solvePower,
  call: solveCall,
};

function findSolutions(expression, target, search) {
  const { value, error } = catchMathError(() =>
    SOLVERS[expression.type](expression, target, search),
  );
  // An inverse that is undefined at the target shows that the expression never takes that value.
  if (value || (error && error.code !== 'limitExceeded')) return value ?? [];

  const difference = createDifference(expression, target);
  const { roots, cofactor } = solvePolynomial(difference, search.variable);
  return [...roots.map(createExactPoint), ...solveBySampling(cofactor, search)];
}

/** Returns the points of the search's interval at which `expression` equals the constant `target`. */
export function solveEquation(expression, target, search) {
  if (expression.isConstant) return [];
  if (getConstantSign(target) < 0 && isKnownNonnegative(expression)) return [];
  return findSolutions(expression, target, search).filter(
    (point) => comparePoints(search.lower, point) <= 0 && comparePoints(point, search.upper) <= 0,
  );
}
