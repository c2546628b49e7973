import { createPower, createProduct, createQuotient } from '../../../expression/constructors.js';
import {
  areEqual,
  getBase,
  getChildren,
  getExponent,
  getFactors,
  isRationalNode,
} from '../../../expression/nodes.js';
import { getRationalGcd } from '../../../numbers/getRationalGcd.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { integrateSubstituted } from '../ruleRecords.js';
import { replaceKernel } from '../substitution/kernels.js';

function listExponents(node, variable) {
  if (areEqual(getBase(node), variable)) return [getExponent(node)];
  return getChildren(node).flatMap((child) => listExponents(child, variable));
}

/** Substitutes u = xᵏ where x times the integrand is a function of xᵏ, as for x⁴/(x¹⁰ + 16). */
export function applyPowerSubstitution(integrand, search) {
  const { variable } = search;
  const scaled = createProduct(
    variable,
    ...getFactors(integrand).map((factor) =>
      factor.type === 'sum' ? combineFractions(factor) : factor,
    ),
  );
  const exponents = listExponents(scaled, variable);
  if (!exponents.every(isRationalNode)) return null;
  const exponent = getRationalGcd(exponents.map(({ value }) => value));
  if (exponent.n <= 1n) return null;

  const newVariable = search.createVariable();
  const definition = createPower(variable, exponent);
  return integrateSubstituted(search, {
    name: 'substitution',
    newVariable,
    definition,
    derivative: differentiateExpression(definition, variable),
    transformed: createQuotient(
      replaceKernel(scaled, definition, newVariable),
      createProduct(exponent, newVariable),
    ),
  });
}
