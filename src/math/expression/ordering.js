// The canonical order of terms and factors, which is also the order a textbook prints them in.
import { convertToNumber } from '../numbers/rational.js';
import {
  getBase,
  getExponent,
  getFactors,
  getTerms,
  isCallTo,
  isRadical,
  isRationalNode,
  isRoot,
  splitCoefficient,
} from './nodes.js';

const CIRCULAR_ORDER = ['sin', 'cos', 'sec', 'csc', 'tan', 'cot'];
// Functions that are not listed come after these.
const FUNCTION_ORDER = [...CIRCULAR_ORDER, ...CIRCULAR_ORDER.map((name) => `${name}h`), 'ln'];

const FACTOR_RANKS = {
  radical: 0,
  constant: 1,
  variable: 2,
  group: 3,
  absoluteValue: 4,
  exponential: 5,
  root: 6,
  functionGroup: 7,
  call: 8,
};

const TERM_RANKS = { variable: 0, transcendental: 1, rational: 2, radical: 3 };

function startsWithFunction(sum) {
  return getFactors(getTerms(sum)[0]).some(
    (factor) => !factor.isConstant && getBase(factor).type === 'call',
  );
}

function getFactorRank(factor) {
  const base = getBase(factor);
  if (isRadical(factor)) return FACTOR_RANKS.radical;
  if (!getExponent(factor).isConstant) return FACTOR_RANKS.exponential;
  if (isCallTo(base, 'abs')) return FACTOR_RANKS.absoluteValue;
  if (base.type === 'call') {
    const index = FUNCTION_ORDER.indexOf(base.name);
    return FACTOR_RANKS.call + (index === -1 ? FUNCTION_ORDER.length : index);
  }
  if (factor.isConstant) return FACTOR_RANKS.constant;
  if (base.type === 'symbol') return FACTOR_RANKS.variable;
  if (isRoot(factor)) return FACTOR_RANKS.root;
  return startsWithFunction(base) ? FACTOR_RANKS.functionGroup : FACTOR_RANKS.group;
}

function getNumericExponent(factor) {
  const exponent = getExponent(factor);
  return isRationalNode(exponent) ? convertToNumber(exponent.value) : 0;
}

function compareKeys(left, right) {
  if (left.key === right.key) return 0;
  return left.key.length - right.key.length || (left.key < right.key ? -1 : 1);
}

export function compareFactors(left, right) {
  return (
    getFactorRank(left) - getFactorRank(right) ||
    compareKeys(getBase(left), getBase(right)) ||
    getNumericExponent(right) - getNumericExponent(left) ||
    compareKeys(left, right)
  );
}

function getTermRank(term, factors) {
  if (!term.isConstant) return TERM_RANKS.variable;
  if (factors.length === 0) return TERM_RANKS.rational;
  return factors.every(isRadical) ? TERM_RANKS.radical : TERM_RANKS.transcendental;
}

function getTotalDegree(factors) {
  let degree = 0;
  for (const factor of factors) {
    const base = getBase(factor);
    if (base.type === 'symbol' && !base.isConstant) degree += getNumericExponent(factor);
  }
  return degree;
}

function compareFactorLists(leftFactors, rightFactors) {
  const sharedCount = Math.min(leftFactors.length, rightFactors.length);
  for (let index = 0; index < sharedCount; index += 1) {
    const order = compareFactors(leftFactors[index], rightFactors[index]);
    if (order !== 0) return order;
  }
  return rightFactors.length - leftFactors.length;
}

/** Returns `terms` by descending degree, with constants last. Coefficients have no influence. */
export function sortTerms(terms) {
  const entries = terms.map((term) => {
    const { factors } = splitCoefficient(term);
    return { term, factors, rank: getTermRank(term, factors), degree: getTotalDegree(factors) };
  });
  entries.sort(
    (left, right) =>
      left.rank - right.rank ||
      right.degree - left.degree ||
      compareFactorLists(left.factors, right.factors),
  );
  return entries.map((entry) => entry.term);
}
