// The circular and hyperbolic functions as powers of a sine and a cosine. A family is the six
// functions of one angle: `{ angle, isHyperbolic }`. A role is the name of a circular function, and
// stands for its hyperbolic counterpart too.
import { createPower, createProduct, createSum } from '../expression/constructors.js';
import { createCall } from '../expression/functionCalls.js';
import {
  areEqual,
  getBase,
  getExponent,
  getFactors,
  getIntegerValue,
  isIntegerNode,
} from '../expression/nodes.js';

/** `partner` is the other function in the role's Pythagorean identity. */
export const ROLES = {
  sin: { sinePower: 1, cosinePower: 0, partner: 'cos' },
  cos: { sinePower: 0, cosinePower: 1, partner: 'sin' },
  tan: { sinePower: 1, cosinePower: -1, partner: 'sec' },
  sec: { sinePower: 0, cosinePower: -1, partner: 'tan' },
  cot: { sinePower: -1, cosinePower: 1, partner: 'csc' },
  csc: { sinePower: -1, cosinePower: 0, partner: 'cot' },
};

// Each pair [a, b] states that the square of the function is a + b · partner².
const SQUARE_IDENTITIES = {
  sin: [1, -1],
  cos: [1, -1],
  tan: [-1, 1],
  sec: [1, 1],
  cot: [-1, 1],
  csc: [1, 1],
  sinh: [-1, 1],
  cosh: [1, 1],
  tanh: [1, -1],
  sech: [1, -1],
  coth: [1, 1],
  csch: [-1, 1],
};

/** True for a circular or hyperbolic function of a variable. */
export function isTrigonometricCall(node) {
  return node.type === 'call' && !node.isConstant && node.name in SQUARE_IDENTITIES;
}

export function getRole(call) {
  return call.name.slice(0, 3);
}

export function getFamily(call) {
  return { angle: call.argument, isHyperbolic: call.name.endsWith('h') };
}

export function isInFamily(node, { angle, isHyperbolic }) {
  return (
    isTrigonometricCall(node) &&
    areEqual(node.argument, angle) &&
    node.name.endsWith('h') === isHyperbolic
  );
}

export function createFamilyCall(role, { angle, isHyperbolic }) {
  return createCall(isHyperbolic ? `${role}h` : role, angle);
}

export function createPartner(call) {
  return createFamilyCall(ROLES[getRole(call)].partner, getFamily(call));
}

/** Writes the square of `call` in terms of its partner: sin x gives 1 − cos²x. */
export function rewriteSquare(call) {
  const [constant, coefficient] = SQUARE_IDENTITIES[call.name];
  return createSum(constant, createProduct(coefficient, createPower(createPartner(call), 2)));
}

/** Writes `term` as sin^sinePower · cos^cosinePower · otherFactors, with integer powers. */
export function splitTrigonometricPowers(term, family) {
  const powers = { sinePower: 0, cosinePower: 0, otherFactors: [] };
  for (const factor of getFactors(term)) {
    if (isInFamily(getBase(factor), family) && isIntegerNode(getExponent(factor))) {
      const { sinePower, cosinePower } = ROLES[getRole(getBase(factor))];
      const exponent = getIntegerValue(getExponent(factor));
      powers.sinePower += sinePower * exponent;
      powers.cosinePower += cosinePower * exponent;
    } else {
      powers.otherFactors.push(factor);
    }
  }
  return powers;
}

/** Writes sin^sinePower · cos^cosinePower without a fraction: sin/cos³ gives sec²·tan. */
export function createTrigonometricProduct({ sinePower, cosinePower }, family) {
  const sharedPower = Math.min(Math.abs(sinePower), Math.abs(cosinePower));
  const tangentPower = sinePower * cosinePower < 0 ? Math.sign(sinePower) * sharedPower : 0;
  const factors = [
    ['tan', 'cot', tangentPower],
    ['sin', 'csc', sinePower - tangentPower],
    ['cos', 'sec', cosinePower + tangentPower],
  ]
    .filter(([, , power]) => power !== 0)
    .map(([role, reciprocalRole, power]) =>
      createPower(createFamilyCall(power > 0 ? role : reciprocalRole, family), Math.abs(power)),
    );
  return createProduct(...factors);
}

/** Returns the value of `call`, given the values of the sine and cosine of its family. */
export function createRatio(call, { sine, cosine }) {
  const { sinePower, cosinePower } = ROLES[getRole(call)];
  return createProduct(createPower(sine, sinePower), createPower(cosine, cosinePower));
}
