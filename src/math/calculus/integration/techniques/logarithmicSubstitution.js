import { collectNodes, getBase, getFactors, isCallTo } from '../../../expression/nodes.js';
import { integrateByInverse } from '../substitution/integrateByInverse.js';

/** Substitutes u = ln x where the logarithm is inside another function, as in sin(ln x). */
export function applyLogarithmicSubstitution(integrand, search) {
  const isLogarithm = (node) => !node.isConstant && (isCallTo(node, 'ln') || isCallTo(node, 'log'));
  const [definition] = getFactors(integrand)
    .filter((factor) => !isLogarithm(getBase(factor)))
    .flatMap((factor) => collectNodes(factor, isLogarithm));
  if (!definition) return null;
  return integrateByInverse(integrand, search, { definition, purpose: 'logarithm' });
}
