import { getBase, getFactors } from '../../../expression/nodes.js';
import { ROLES, getRole } from '../../../simplification/trigonometricFunctions.js';
import { matchTrigonometricPowers } from '../integrandShapes.js';
import { integrateSubstituted } from '../ruleRecords.js';
import { convertPowers, substituteFunction } from '../substitution/substituteFunction.js';

// The powers of each function and of its partner in its derivative: (sec x)′ = sec x tan x.
const DERIVATIVE_POWERS = {
  sin: [0, 1],
  cos: [0, 1],
  tan: [0, 2],
  sec: [1, 1],
  cot: [0, 2],
  csc: [1, 1],
};

/** Returns the powers of the function `role` and of its partner after du is set aside. */
function getRemainingPowers(powers, role) {
  const { ownPower, partnerPower } = convertPowers(powers, role);
  const [ownDerivativePower, partnerDerivativePower] = DERIVATIVE_POWERS[role];
  return {
    role,
    ownPower: ownPower - ownDerivativePower,
    partnerPower: partnerPower - partnerDerivativePower,
  };
}

/** Integrates sin³x cos²x, tan²x sec⁴x and the like, which a substitution makes a sum of powers. */
export function applyTrigonometricPowers(integrand, search) {
  const powers = matchTrigonometricPowers(integrand, search.variable);
  if (!powers || integrand.type === 'call') return null;

  const givenRoles = getFactors(integrand).map((factor) => getRole(getBase(factor)));
  const isGiven = ({ role }) =>
    givenRoles.includes(role) || givenRoles.includes(ROLES[role].partner);
  const [best] = Object.keys(ROLES)
    .map((role) => getRemainingPowers(powers, role))
    .filter(({ partnerPower }) => partnerPower >= 0 && partnerPower % 2 === 0)
    .sort(
      (left, right) => left.partnerPower - right.partnerPower || isGiven(right) - isGiven(left),
    );
  const isTableIntegral = best?.ownPower === 0 && best.partnerPower === 0;
  if (!best || isTableIntegral) return null;
  const substitution = substituteFunction(integrand, search, {
    family: powers.family,
    role: best.role,
  });
  return substitution && integrateSubstituted(search, substitution);
}
