// Substitutes one of the six functions of an angle for u. Its derivative is set aside for du, and a
// Pythagorean identity converts the rest, in which the function's partner must have an even power.
import { createPower, createProduct, createQuotient } from '../../../expression/constructors.js';
import {
  areEqual,
  containsVariable,
  getChildren,
  getIntegerValue,
  isIntegerNode,
} from '../../../expression/nodes.js';
import { mapChildren } from '../../../expression/transform.js';
import {
  ROLES,
  createFamilyCall,
  createPartner,
  getRole,
  isInFamily,
  rewriteSquare,
} from '../../../simplification/trigonometricFunctions.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { isFunctionOf } from '../integrandShapes.js';
import { replaceKernel } from './kernels.js';

/** Writes sinᵐ cosⁿ as a power of the function `role` times a power of its partner. */
export function convertPowers({ sinePower, cosinePower }, role) {
  const own = ROLES[role];
  const partner = ROLES[own.partner];
  const determinant = own.sinePower * partner.cosinePower - own.cosinePower * partner.sinePower;
  return {
    ownPower: (sinePower * partner.cosinePower - cosinePower * partner.sinePower) / determinant,
    partnerPower: (cosinePower * own.sinePower - sinePower * own.cosinePower) / determinant,
  };
}

function appendEvenPartnerPower(value, partnerPower, { partner }) {
  return partnerPower % 2 === 0 ? createProduct(value, createPower(partner, partnerPower)) : null;
}

/**
 * Writes `node` as `value` · partner^`partnerPower`, where `value` holds only u and even powers of
 * the partner. Returns null if that is impossible.
 */
function convertNode(node, target) {
  if (node.isConstant) return { value: node, partnerPower: 0 };
  if (isInFamily(node, target.family)) {
    const { ownPower, partnerPower } = convertPowers(ROLES[getRole(node)], target.role);
    return { value: createPower(target.newVariable, ownPower), partnerPower };
  }
  const children = getChildren(node);
  const parts = children.map((child) => convertNode(child, target));
  if (parts.includes(null)) return null;

  if (node.type === 'product') {
    const partnerPower = parts.reduce((total, part) => total + part.partnerPower, 0);
    return { value: createProduct(...parts.map(({ value }) => value)), partnerPower };
  }
  if (node.type === 'power' && isIntegerNode(node.exponent)) {
    const partnerPower = parts[0].partnerPower * getIntegerValue(node.exponent);
    return { value: createPower(parts[0].value, node.exponent), partnerPower };
  }
  // A sum can give up a common power of the partner. A root or a function cannot.
  const partnerPower =
    node.type === 'sum' ? Math.min(...parts.map((part) => part.partnerPower)) : 0;
  const values = parts.map((part) =>
    appendEvenPartnerPower(part.value, part.partnerPower - partnerPower, target),
  );
  if (values.includes(null)) return null;
  return { value: mapChildren(node, (child) => values[children.indexOf(child)]), partnerPower };
}

/**
 * Returns the details for integrateSubstituted of the substitution of the function `role`, or null.
 * `integrand` is built from the functions of `family`.
 */
export function substituteFunction(integrand, search, { family, role }) {
  const newVariable = search.createVariable();
  const definition = createFamilyCall(role, family);
  const derivative = differentiateExpression(definition, search.variable);
  const partner = createPartner(definition);

  const target = { family, role, newVariable, partner };
  const quotient = createQuotient(integrand, derivative);
  const parts = convertNode(quotient, target);
  const converted = parts && appendEvenPartnerPower(parts.value, parts.partnerPower, target);
  if (!converted) return null;

  const identity = [createPower(partner, 2), rewriteSquare(partner)];
  const partnerSquare = replaceKernel(identity[1], definition, newVariable);
  return {
    name: 'substitution',
    newVariable,
    definition,
    derivative,
    transformed: replaceKernel(converted, identity[0], partnerSquare),
    needsPreparation: !isFunctionOf(quotient, (node) => areEqual(node, definition)),
    identities: containsVariable(converted, search.variable) ? [identity] : [],
  };
}
