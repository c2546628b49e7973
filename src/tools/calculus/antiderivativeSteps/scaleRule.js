import { createProduct } from '../../../math/expression/constructors.js';
import { ONE, areEqual } from '../../../math/expression/nodes.js';
import { multiplyTerms } from '../../../math/simplification/monomials.js';

// Each of these rules states that its integral equals that of its only child.
const EQUALITY_RULE_NAMES = [
  'rewrite',
  'substitution',
  'inverseSubstitution',
  'weierstrassSubstitution',
];

/**
 * Returns the record for `constant` times the integral of `rule`. The constant is carried through
 * rewrites and substitutions, as a student carries it, instead of being multiplied in afterwards.
 */
export function scaleRule(rule, constant) {
  const [child] = rule.children;
  if (rule.name === 'constantMultiple')
    return scaleRule(child, createProduct(constant, rule.constant));
  if (areEqual(constant, ONE)) return rule;

  const scaled = {
    variable: rule.variable,
    integrand: createProduct(constant, rule.integrand),
    antiderivative: multiplyTerms(rule.antiderivative, constant),
  };
  if (!EQUALITY_RULE_NAMES.includes(rule.name)) {
    return { ...scaled, name: 'constantMultiple', constant, children: [rule] };
  }
  return {
    ...rule,
    ...scaled,
    intermediate: rule.intermediate && createProduct(constant, rule.intermediate),
    children: [scaleRule(child, constant)],
  };
}
