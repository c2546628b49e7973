import { createPower } from '../../../expression/constructors.js';
import {
  ONE,
  areEqual,
  collectNodes,
  getBase,
  isRoot,
  listDistinctNodes,
} from '../../../expression/nodes.js';
import { findFirstRule } from '../ruleRecords.js';
import { integrateByInverse } from '../substitution/integrateByInverse.js';

/** Substitutes u = ⁿ√g, where n is the least common index of the roots of g. */
export function applyRationalizingSubstitution(integrand, search) {
  const roots = collectNodes(integrand, (node) => isRoot(node) && !node.isConstant);
  const radicands = listDistinctNodes(roots.map(getBase));
  return findFirstRule(radicands, (radicand) => {
    const exponent = roots
      .filter(({ base }) => areEqual(base, radicand))
      .reduce((divisor, root) => divisor.gcd(root.exponent.value), ONE.value);
    const definition = createPower(radicand, exponent);
    return integrateByInverse(integrand, search, { definition, purpose: 'root' });
  });
}
