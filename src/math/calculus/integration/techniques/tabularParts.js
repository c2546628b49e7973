import { createProduct, createQuotient, createSum } from '../../../expression/constructors.js';
import { ZERO, areEqual, getFactors } from '../../../expression/nodes.js';
import { getDegreeBound } from '../../../polynomial/getCoefficients.js';
import { simplifyExpression } from '../../../simplification/simplifyExpression.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { isExponentialOrSinusoid } from '../integrandShapes.js';

// Two rounds of parts are clearer written out.
const MIN_DEGREE = 3;
const MAX_DEGREE = 20;

/** Integrates a polynomial times eᵃˣ, sin ax and the like by a table of repeated parts. */
export function applyTabularParts(integrand, search) {
  const { variable } = search;
  const integratedFactor = getFactors(integrand).find((factor) =>
    isExponentialOrSinusoid(factor, variable),
  );
  if (!integratedFactor) return null;
  const polynomial = createQuotient(integrand, integratedFactor);
  const degree = getDegreeBound(polynomial, variable);
  if (!(degree >= MIN_DEGREE && degree <= MAX_DEGREE)) return null;

  const rows = [{ derivative: polynomial, integral: integratedFactor }];
  const products = [];
  for (let row = rows[0]; !areEqual(row.derivative, ZERO); row = rows[rows.length - 1]) {
    const integral = search.integrate(row.integral)?.antiderivative;
    if (!integral) return null;
    products.push(createProduct(products.length % 2 === 0 ? 1 : -1, row.derivative, integral));
    const derivative = simplifyExpression(differentiateExpression(row.derivative, variable));
    rows.push({ derivative, integral });
  }
  return {
    name: 'tabularParts',
    antiderivative: createSum(...products),
    children: [],
    rows,
  };
}
