import { createPower, createProduct, createSum } from './constructors.js';
import { getCallConditions, getPowerConditions } from './domainConditions.js';
import { createCall } from './functionCalls.js';
import { areEqual, convertToNode, getChildren } from './nodes.js';

/** Rebuilds `node` through its constructor, with `transform` applied to each child. */
export function mapChildren(node, transform) {
  switch (node.type) {
    case 'sum':
      return createSum(...node.terms.map((term) => transform(term)));
    case 'product':
      return createProduct(...node.factors.map((factor) => transform(factor)));
    case 'power':
      return createPower(transform(node.base), transform(node.exponent));
    case 'call':
      return createCall(node.name, transform(node.argument));
    default:
      return node;
  }
}

/** Returns the canonical form of a tree that was built without the constructors. */
export function canonicalizeExpression(node) {
  return mapChildren(node, canonicalizeExpression);
}

/**
 * Replaces every subtree equal to `target`, and returns a canonical tree. Substituting a constant
 * for the variable of an expression as typed throws a MathError where that is undefined.
 */
export function substituteExpression(node, target, replacement) {
  if (areEqual(node, target)) return convertToNode(replacement);
  return mapChildren(node, (child) => substituteExpression(child, target, replacement));
}

/**
 * Replaces the outermost subtrees of a canonical tree for which `getReplacement` returns a node.
 * Constant subtrees are skipped.
 */
export function replaceNodes(node, getReplacement) {
  if (node.isConstant) return node;
  const replacement = getReplacement(node);
  if (replacement) return replacement;
  const children = getChildren(node);
  const newChildren = children.map((child) => replaceNodes(child, getReplacement));
  if (newChildren.every((child, index) => child === children[index])) return node;
  return mapChildren(node, (child) => newChildren[children.indexOf(child)]);
}

/** Returns the domain conditions of an expression as typed, innermost first. */
export function collectDomainConditions(node) {
  if (node.isConstant) return [];
  const conditions = getChildren(node).flatMap(collectDomainConditions);
  if (node.type === 'call') {
    conditions.push(...getCallConditions(node.name, canonicalizeExpression(node.argument)));
  } else if (node.type === 'power') {
    conditions.push(...getPowerConditions(...getChildren(node).map(canonicalizeExpression)));
  }
  return conditions;
}
