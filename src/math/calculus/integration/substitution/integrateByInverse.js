import { createAbsoluteValue, createProduct } from '../../../expression/constructors.js';
import { isKnownNonnegative } from '../../../expression/knownSign.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { integrateSubstituted } from '../ruleRecords.js';
import { invertFunction } from './invertFunction.js';
import { replaceKernel } from './kernels.js';

/**
 * Substitutes `newVariable` = `definition`, given the `inverse` that equals the old variable. An
 * optional `rootIdentity` pairs a root in the integrand with its value in the new variable.
 */
export function substituteKnownInverse(integrand, search, details) {
  const { newVariable, definition, inverse, rootIdentity = [definition, newVariable] } = details;
  const inverseDerivative = combineFractions(differentiateExpression(inverse, newVariable));
  const substituted = replaceKernel(
    replaceKernel(integrand, ...rootIdentity),
    search.variable,
    inverse,
  );
  const combined = combineFractions(createProduct(substituted, inverseDerivative));
  const transformed = isKnownNonnegative(definition)
    ? replaceKernel(combined, createAbsoluteValue(newVariable), newVariable)
    : combined;
  return integrateSubstituted(search, {
    name: 'inverseSubstitution',
    inverseDerivative,
    transformed,
    ...details,
  });
}

/**
 * Substitutes u = `definition` by solving it for the variable, so du need not be a factor of the
 * integrand. Returns null if `definition` cannot be solved.
 */
export function integrateByInverse(integrand, search, { definition, purpose }) {
  const newVariable = search.createVariable();
  const inverse = invertFunction(definition, search.variable, newVariable);
  return (
    inverse &&
    substituteKnownInverse(integrand, search, { purpose, newVariable, definition, inverse })
  );
}
