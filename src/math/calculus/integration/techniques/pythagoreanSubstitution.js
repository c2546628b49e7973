import { collectNodes } from '../../../expression/nodes.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { measureComplexity } from '../../../simplification/measureComplexity.js';
import { getRole, isInFamily } from '../../../simplification/trigonometricFunctions.js';
import { findTrigonometricFamily } from '../integrandShapes.js';
import { integrateSubstituted } from '../ruleRecords.js';
import { createAngleRestorer } from '../substitution/createAngleRestorer.js';
import { substituteFunction } from '../substitution/substituteFunction.js';

const DEFAULT_ROLES = ['sin', 'cos', 'tan'];

/** Integrates a function of one angle, such as 1/(1 + sin²x), by substituting sin, cos or tan. */
export function applyPythagoreanSubstitution(integrand, search) {
  const family = findTrigonometricFamily(integrand, search.variable);
  if (!family) return null;
  const givenRoles = collectNodes(integrand, (node) => isInFamily(node, family)).map(getRole);
  const [best] = [...new Set([...givenRoles, ...DEFAULT_ROLES])]
    .map((role) => substituteFunction(integrand, search, { family, role }))
    .filter(Boolean)
    .map((candidate) => ({ ...candidate, transformed: combineFractions(candidate.transformed) }))
    .sort(
      (left, right) => measureComplexity(left.transformed) - measureComplexity(right.transformed),
    );
  if (!best) return null;
  return integrateSubstituted(search, { ...best, restoreNode: createAngleRestorer(best) });
}
