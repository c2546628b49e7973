import { createAbsoluteValue, createProduct } from '../../../expression/constructors.js';
import { isKnownNonnegative } from '../../../expression/knownSign.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { integrateSubstituted } from '../ruleRecords.js';
import { invertFunction } from './invertFunction.js';
import { replaceKernel } from './kernels.js';

/**
 * Substitutes u = `definition` by solving it for the variable, so du need not be a factor of the
 * integrand. Returns null if `definition` cannot be solved.
 */
export function integrateByInverse(integrand, search, { definition, purpose }) {
  const newVariable = search.createVariable();
  const inverse = invertFunction(definition, search.variable, newVariable);
  if (!inverse) return null;

  const inverseDerivative = combineFractions(differentiateExpression(inverse, newVariable));
  const substituted = replaceKernel(
    replaceKernel(integrand, definition, newVariable),
    search.variable,
    inverse,
  );
  const combined = combineFractions(createProduct(substituted, inverseDerivative));
  const transformed = isKnownNonnegative(definition)
    ? replaceKernel(combined, createAbsoluteValue(newVariable), newVariable)
    : combined;
  return integrateSubstituted(search, {
    name: 'inverseSubstitution',
    purpose,
    newVariable,
    definition,
    inverse,
    inverseDerivative,
    transformed,
  });
}
