// A rule record is `{ name, integrand, variable, antiderivative, children }`, plus the parts that
// its steps show. `children` are the records of the integrals that it reduces to. The search adds
// `integrand` and `variable`.
import { createSum } from '../../expression/constructors.js';
import { areEqual, isCallTo } from '../../expression/nodes.js';
import { replaceNodes } from '../../expression/transform.js';
import { combineFractions } from '../../simplification/combineFractions.js';
import { createMagnitude } from './createMagnitude.js';
import { simplifyAntiderivative } from './simplifyAntiderivative.js';

/**
 * Integrates `rewritten`, which equals the integrand. `details.reason` names the rewrite, and
 * `details.identities` lists the `[left, right]` pairs that it used.
 */
export function integrateRewritten(search, rewritten, details) {
  const child = search.integrate(rewritten);
  if (!child) return null;
  return { name: 'rewrite', antiderivative: child.antiderivative, children: [child], ...details };
}

/**
 * Integrates `transformed`, the integrand after the substitution `newVariable` = `definition`.
 * `restoreNode` maps nodes of the result to the original variable, where that is shorter than
 * substituting `definition`.
 */
export function integrateSubstituted(search, { transformed, restoreNode, ...details }) {
  const { newVariable, definition } = details;
  const child = search.integrate(transformed, newVariable);
  if (!child) return null;
  const antiderivative = replaceNodes(child.antiderivative, (node) => {
    if (areEqual(node, newVariable)) return definition;
    const isMagnitude = isCallTo(node, 'abs') && areEqual(node.argument, newVariable);
    return isMagnitude ? createMagnitude(definition, search.variable) : restoreNode?.(node);
  });
  return { antiderivative, children: [child], ...details };
}

/** Wraps `rule` in a record that simplifies its antiderivative, if that changes it. */
export function appendSimplification(rule) {
  const { integrand, variable } = rule;
  const antiderivative = simplifyAntiderivative(rule);
  if (areEqual(antiderivative, rule.antiderivative)) return rule;
  return { name: 'simplification', integrand, variable, antiderivative, children: [rule] };
}

/** Returns the first rule that `applyOption` finds for one of `options`, or null. */
export function findFirstRule(options, applyOption) {
  for (const option of options) {
    const rule = applyOption(option);
    if (rule) return rule;
  }
  return null;
}

/** Replaces the left side of each `[left, right]` pair in `expression` by its right side. */
export function applyIdentities(expression, identities) {
  const replacements = new Map(identities.map(([left, right]) => [left.key, right]));
  return replaceNodes(expression, (node) => replacements.get(node.key));
}

/** Rewrites `integrand` by `details.identities`, simplifies it and integrates it. */
export function integrateByIdentities(integrand, search, details) {
  if (details.identities.length === 0) return null;
  const rewritten = applyIdentities(integrand, details.identities);
  return integrateRewritten(search, combineFractions(rewritten), details);
}

/** Completes a rule of the form ∫ integrand = `boundaryTerm` + ∫ `remainder`. */
export function integrateRemainder(search, details) {
  const child = search.integrate(details.remainder);
  if (!child) return null;
  const antiderivative = createSum(details.boundaryTerm, child.antiderivative);
  return { antiderivative, children: [child], ...details };
}
