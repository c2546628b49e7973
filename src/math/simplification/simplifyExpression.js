import {
  createNegation,
  createPower,
  createProduct,
  createSum,
} from '../expression/constructors.js';
import { distributeProducts } from '../expression/expandExpression.js';
import {
  MINUS_ONE,
  ONE,
  areEqual,
  getBase,
  getExponent,
  getFactors,
  getTerms,
  hasNegativeCoefficient,
  isCallTo,
  isExponential,
  isPositiveIntegerNode,
} from '../expression/nodes.js';
import { isDivisor, isSumWithFraction, partitionFactors } from '../expression/productParts.js';
import { computeWithinLimit } from '../expression/workLimit.js';
import { combineFractions } from './combineFractions.js';
import { findCommonFactor } from './findCommonFactor.js';
import { selectSimplest } from './measureComplexity.js';
import { divideTerms } from './monomials.js';
import { isTrigonometricCall } from './trigonometricFunctions.js';
import { applyPythagoreanIdentities, applyQuotientIdentities } from './trigonometricIdentities.js';

const WORK_LIMIT = 3000;

const isPowerOfSymbol = (factor) => getBase(factor).type === 'symbol' && !isExponential(factor);
const isPowerTower = (factor) => isExponential(factor) && !factor.base.isConstant;

function isSumOfMonomials(node) {
  return getTerms(node).every((term) =>
    getFactors(term).every((factor) => factor.type === 'rational' || isPowerOfSymbol(factor)),
  );
}

/** Writes −2(1 − x) as 2(x − 1), and 2(−x − 1) as −2(x + 1). */
function normalizeSign(term) {
  if (term.type !== 'product') return term;
  const needsNegation = ({ terms }) =>
    hasNegativeCoefficient(term)
      ? hasNegativeCoefficient(terms[0])
      : terms.every(hasNegativeCoefficient);
  const sum = term.factors.find((factor) => factor.type === 'sum' && needsNegation(factor));
  if (!sum) return term;
  const otherFactors = term.factors.filter((factor) => factor !== sum);
  return createProduct(-1, createNegation(sum), ...otherFactors);
}

/** Writes x²/|x| as |x|. */
function cancelAbsoluteValue(term) {
  const factors = getFactors(term);
  const magnitude = factors.find(
    (factor) => isCallTo(getBase(factor), 'abs') && areEqual(getExponent(factor), MINUS_ONE),
  )?.base;
  const isCancellingPower = ({ type, base, exponent }) =>
    type === 'power' && areEqual(base, magnitude.argument) && isPositiveIntegerNode(exponent);
  if (!magnitude || !factors.some(isCancellingPower)) return term;
  return createProduct(term, magnitude, magnitude, createPower(magnitude.argument, -2));
}

/** Writes sin x / cos x as tan x and 1/cos x as sec x, but keeps x/cos x. */
function simplifyTrigonometricQuotient(term) {
  const bases = getFactors(term)
    .filter((factor) => !factor.isConstant)
    .map(getBase);
  const callCount = bases.filter(isTrigonometricCall).length;
  if (callCount > 1) return selectSimplest(term, applyQuotientIdentities(term));
  const isReciprocal = callCount === bases.length && getFactors(term).some(isDivisor);
  return isReciprocal ? applyQuotientIdentities(term) : term;
}

function simplifyFunctionQuotients(node) {
  const terms = getTerms(node);
  const simplifiedTerms = terms.map(cancelAbsoluteValue).map(simplifyTrigonometricQuotient);
  const isUnchanged = simplifiedTerms.every((term, index) => term === terms[index]);
  return isUnchanged ? node : createSum(...simplifiedTerms);
}

/** Multiplies out the brackets of a factored form, unless that would split a fraction. */
function distributeFactoredForm(factored) {
  const divisors = getFactors(factored).filter(isDivisor);
  if (!divisors.every(isPowerOfSymbol)) return factored;
  const distributed = distributeProducts(factored);
  return divisors.length === 0 || isSumOfMonomials(distributed) ? distributed : factored;
}

function isCompoundFraction(term) {
  return getFactors(term).some(isDivisor) && getFactors(term).some(isSumWithFraction);
}

/** Writes (a/b − c)/d as (a − bc)/(bd), without multiplying out bc. */
function extractCommonFactors(term) {
  const factors = getFactors(term).map((factor) => {
    const commonFactor = factor.type === 'sum' ? findCommonFactor(factor) : ONE;
    if (areEqual(commonFactor, ONE)) return factor;
    return createProduct(commonFactor, extractCommonFactors(divideTerms(factor, commonFactor)));
  });
  return createProduct(...factors);
}

function selectSimplestForm(node) {
  if (isSumOfMonomials(node)) return node;
  if (getFactors(node).some(isPowerTower)) {
    // x^(sin x) · (1/x + …) keeps its brackets, so that the exponent does not absorb the 1/x.
    const [tower, rest] = partitionFactors(node, isPowerTower);
    const terms = getTerms(distributeProducts(rest)).map(selectSimplestForm);
    return createProduct(tower, createSum(...terms));
  }
  const termwise =
    node.type === 'sum'
      ? applyPythagoreanIdentities(createSum(...node.terms.map(selectSimplestForm)))
      : simplifyFunctionQuotients(node);
  const factored = normalizeSign(combineFractions(termwise));
  const candidates = [distributeFactoredForm(factored), factored].map(simplifyFunctionQuotients);
  return isCompoundFraction(termwise)
    ? selectSimplest(normalizeSign(extractCommonFactors(termwise)), ...candidates)
    : selectSimplest(termwise, ...candidates);
}

/**
 * Returns the form of `expression` that a textbook would print: the shortest of its given, expanded
 * and factored forms. An expression that is too large to simplify is returned unchanged.
 */
export function simplifyExpression(expression) {
  return computeWithinLimit(WORK_LIMIT, () => selectSimplestForm(expression)) ?? expression;
}
