import { createProduct, createQuotient } from '../../../expression/constructors.js';
import { distributeProducts } from '../../../expression/expandExpression.js';
import { FUNCTIONS } from '../../../expression/functionTable.js';
import {
  containsNode,
  getBase,
  getExponent,
  getFactors,
  isPositiveIntegerNode,
} from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { selectSimplest } from '../../../simplification/measureComplexity.js';
import { simplifyExpression } from '../../../simplification/simplifyExpression.js';
import { isTrigonometricCall } from '../../../simplification/trigonometricFunctions.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import {
  isExponentialOrSinusoid,
  isFunctionOf,
  isLinear,
  isPolynomial,
  isRationalFunction,
} from '../integrandShapes.js';
import { appendSimplification, findFirstRule, integrateRemainder } from '../ruleRecords.js';

const LOGARITHM_NAMES = ['ln', 'log'];

const isInverseFunction = (node) =>
  node.type === 'call' && (LOGARITHM_NAMES.includes(node.name) || node.name.slice(1) in FUNCTIONS);

const isInversePower = (factor) =>
  isInverseFunction(getBase(factor)) && isPositiveIntegerNode(getExponent(factor));

function createRemainder(v, du) {
  const product = createProduct(-1, v, du);
  // A common denominator would mix an inverse function in v with its algebraic terms.
  const isMixed = v.type === 'sum' && containsNode(v, isInverseFunction);
  return isMixed ? distributeProducts(product) : selectSimplest(product, combineFractions(product));
}

/**
 * Returns the parts of ∫ u dv = uv − ∫ v du for the factor `u` of `integrand`, or null if dv has no
 * antiderivative. `remainder` is the integrand −v du, and `dvRule` the record that found v.
 */
export function splitByParts(integrand, search, u) {
  const du = differentiateExpression(u, search.variable);
  const foundRule = du && search.integrate(createQuotient(integrand, u));
  if (!foundRule) return null;
  const dvRule = foundRule.name === 'table' ? foundRule : appendSimplification(foundRule);
  const v = dvRule.antiderivative;
  const simplifiedDu = simplifyExpression(du);
  return {
    u,
    du: simplifiedDu,
    dvRule,
    boundaryTerm: createProduct(u, v),
    remainder: createRemainder(v, simplifiedDu),
  };
}

/** Lists the choices of u in LIATE order: logarithms and inverse functions, then polynomials. */
function listChoices(integrand, variable) {
  const factors = getFactors(integrand);
  const inversePowers = factors.filter(isInversePower);
  if (inversePowers.length > 0) return inversePowers;

  const isElementary = (node) =>
    isExponentialOrSinusoid(node, variable) ||
    (isTrigonometricCall(node) && isLinear(node.argument, variable));
  const polynomials = factors.filter((factor) => isPolynomial(factor, variable));
  const otherFactors = factors.filter((factor) => !polynomials.includes(factor));
  if (polynomials.length === 0 || otherFactors.length === 0) return [];
  const isMatch = otherFactors.every(
    (factor) => factor.type !== 'sum' && isFunctionOf(factor, isElementary),
  );
  return isMatch ? [createProduct(...polynomials)] : [];
}

function integrateByParts(integrand, search, u) {
  const parts = splitByParts(integrand, search, u);
  return parts && integrateRemainder(search, { name: 'parts', ...parts });
}

export function applyParts(integrand, search) {
  return findFirstRule(listChoices(integrand, search.variable), (u) =>
    integrateByParts(integrand, search, u),
  );
}

/** Takes dv = dx/(ax + b)ⁿ, for an integrand such as x·eˣ/(x + 1)² in which du cancels v. */
export function applyPartsToDenominator(integrand, search) {
  const divisor = getFactors(integrand).find(
    (factor) =>
      isDivisor(factor) && factor.exponent.value.lt(-1) && isLinear(factor.base, search.variable),
  );
  if (!divisor || isRationalFunction(integrand)) return null;
  return integrateByParts(integrand, search, createQuotient(integrand, divisor));
}
