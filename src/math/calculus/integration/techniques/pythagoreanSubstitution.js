// Substitutes one of the six functions for u. Its derivative is set aside for du, and a Pythagorean
// identity converts the rest, in which the function's partner must have an even power.
import { createPower, createProduct, createQuotient } from '../../../expression/constructors.js';
import {
  areEqual,
  collectNodes,
  getBase,
  getChildren,
  getFactors,
  getIntegerValue,
  isIntegerNode,
} from '../../../expression/nodes.js';
import { mapChildren } from '../../../expression/transform.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { measureComplexity } from '../../../simplification/measureComplexity.js';
import {
  ROLES,
  createFamilyCall,
  createPartner,
  getRole,
  isInFamily,
  rewriteSquare,
} from '../../../simplification/trigonometricFunctions.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import {
  findTrigonometricFamily,
  isFunctionOf,
  matchTrigonometricPowers,
} from '../integrandShapes.js';
import { integrateSubstituted } from '../ruleRecords.js';
import { createAngleRestorer } from '../substitution/createAngleRestorer.js';
import { replaceKernel } from '../substitution/kernels.js';

const isEven = (integer) => integer % 2 === 0;

/** Writes sinᵐ cosⁿ as a power of the function `role` times a power of its partner. */
function convertPowers({ sinePower, cosinePower }, role) {
  const own = ROLES[role];
  const partner = ROLES[own.partner];
  const determinant = own.sinePower * partner.cosinePower - own.cosinePower * partner.sinePower;
  return {
    ownPower: (sinePower * partner.cosinePower - cosinePower * partner.sinePower) / determinant,
    partnerPower: (cosinePower * own.sinePower - sinePower * own.cosinePower) / determinant,
  };
}

/** Returns `node` as `value` · partner^`partnerPower`, where `value` is in u alone, or null. */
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
  const partnerPower =
    node.type === 'sum' ? Math.min(...parts.map((part) => part.partnerPower)) : 0;
  const values = parts.map((part) =>
    eliminatePartner(part.value, part.partnerPower - partnerPower, target),
  );
  if (values.includes(null)) return null;
  return { value: mapChildren(node, (child) => values[children.indexOf(child)]), partnerPower };
}

function eliminatePartner(value, partnerPower, target) {
  if (!isEven(partnerPower)) return null;
  if (partnerPower === 0) return value;
  target.isIdentityUsed = true;
  const partnerSquare = replaceKernel(
    rewriteSquare(target.partner),
    target.definition,
    target.newVariable,
  );
  return createProduct(value, createPower(partnerSquare, partnerPower / 2));
}

function createCandidate(integrand, search, { family, role }) {
  const newVariable = search.createVariable();
  const definition = createFamilyCall(role, family);
  const derivative = differentiateExpression(definition, search.variable);
  const partner = createPartner(definition);

  const target = { family, role, newVariable, definition, partner, isIdentityUsed: false };
  const quotient = createQuotient(integrand, derivative);
  const converted = convertNode(quotient, target);
  const transformed =
    converted && eliminatePartner(converted.value, converted.partnerPower, target);
  if (!transformed) return null;
  return {
    newVariable,
    definition,
    derivative,
    transformed,
    needsPreparation: !isFunctionOf(quotient, (node) => areEqual(node, definition)),
    identities: target.isIdentityUsed ? [[createPower(partner, 2), rewriteSquare(partner)]] : [],
  };
}

const integrateCandidate = (search, candidate) =>
  integrateSubstituted(search, { name: 'substitution', ...candidate });

/** Returns the power of the partner that is left after du is set aside, as in `convertPowers`. */
function getRemainingPowers(powers, role) {
  const { ownPower, partnerPower } = convertPowers(powers, role);
  const [ownDerivativePower, partnerDerivativePower] = DERIVATIVE_POWERS[role];
  return {
    role,
    ownPower: ownPower - ownDerivativePower,
    partnerPower: partnerPower - partnerDerivativePower,
  };
}

// The powers of each function and of its partner in its derivative.
const DERIVATIVE_POWERS = {
  sin: [0, 1],
  cos: [0, 1],
  tan: [0, 2],
  sec: [1, 1],
  cot: [0, 2],
  csc: [1, 1],
};

/** Integrates a product of powers where the substitution leaves a sum of powers of u. */
export function applyTrigonometricPowers(integrand, search) {
  const powers = matchTrigonometricPowers(integrand, search.variable);
  if (!powers || integrand.type === 'call') return null;

  const givenRoles = getFactors(integrand).map((factor) => getRole(getBase(factor)));
  const isGiven = ({ role }) =>
    givenRoles.includes(role) || givenRoles.includes(ROLES[role].partner);
  const [best] = Object.keys(ROLES)
    .map((role) => getRemainingPowers(powers, role))
    .filter(({ partnerPower }) => partnerPower >= 0 && isEven(partnerPower))
    .sort(
      (left, right) => left.partnerPower - right.partnerPower || isGiven(right) - isGiven(left),
    );
  const isTableIntegral = best?.ownPower === 0 && best.partnerPower === 0;
  if (!best || isTableIntegral) return null;
  return integrateCandidate(search, createCandidate(integrand, search, { ...powers, ...best }));
}

/** Integrates any function of one angle that one of the substitutions makes algebraic. */
export function applyPythagoreanSubstitution(integrand, search) {
  const family = findTrigonometricFamily(integrand, search.variable);
  if (!family) return null;
  const givenRoles = collectNodes(integrand, (node) => isInFamily(node, family)).map(getRole);
  const [best] = [...new Set([...givenRoles, 'sin', 'cos', 'tan'])]
    .map((role) => createCandidate(integrand, search, { family, role }))
    .filter(Boolean)
    .map((candidate) => ({ ...candidate, transformed: combineFractions(candidate.transformed) }))
    .sort(
      (left, right) => measureComplexity(left.transformed) - measureComplexity(right.transformed),
    );
  if (!best) return null;
  return integrateCandidate(search, { ...best, restoreNode: createAngleRestorer(best) });
}
