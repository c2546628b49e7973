// Exact values of the trigonometric functions and their inverses at multiples of π/12.
import { MathError } from '../MathError.js';
import { isInteger } from '../numbers/rational.js';
import { evaluateConstant } from './approximateConstant.js';
import {
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createSquareRoot,
  createSum,
} from './constructors.js';
import { FUNCTIONS } from './functionTable.js';
import { HALF, ONE, PI, ZERO, areEqual, createNumber, splitCoefficient } from './nodes.js';

const STEPS_PER_PI = 12;
const [ROOT_2, ROOT_3, ROOT_6] = [2, 3, 6].map(createSquareRoot);

// Each list holds the values from 0 to π/2 in steps of π/12. null marks a pole.
const SINES = [
  ZERO,
  createQuotient(createDifference(ROOT_6, ROOT_2), 4),
  HALF,
  createQuotient(ROOT_2, 2),
  createQuotient(ROOT_3, 2),
  createQuotient(createSum(ROOT_6, ROOT_2), 4),
  ONE,
];
const TANGENTS = [
  ZERO,
  createDifference(2, ROOT_3),
  createQuotient(ROOT_3, 3),
  ONE,
  ROOT_3,
  createSum(2, ROOT_3),
  null,
];
const SECANTS = [
  ONE,
  createDifference(ROOT_6, ROOT_2),
  createQuotient(2, ROOT_3),
  ROOT_2,
  createNumber(2),
  createSum(ROOT_6, ROOT_2),
  null,
];

const FIRST_QUADRANT_VALUES = {
  sin: SINES,
  cos: [...SINES].reverse(),
  tan: TANGENTS,
  cot: [...TANGENTS].reverse(),
  sec: SECANTS,
  csc: [...SECANTS].reverse(),
};

function getTableValue(name, stepCount) {
  const offset = Math.abs(stepCount) % STEPS_PER_PI;
  const magnitude = FIRST_QUADRANT_VALUES[name][Math.min(offset, STEPS_PER_PI - offset)];
  const isNegative = FUNCTIONS[name].evaluate((stepCount * Math.PI) / STEPS_PER_PI) < 0;
  return magnitude && isNegative ? createNegation(magnitude) : magnitude;
}

/** Returns the exact value of `name(angle)`, or null if the table has none. */
export function findTrigonometricValue(name, angle) {
  const { coefficient, factors } = splitCoefficient(angle);
  const isMultipleOfPi = factors.length === 1 && areEqual(factors[0], PI);
  if (!isMultipleOfPi && !areEqual(angle, ZERO)) return null;
  const steps = coefficient.mul(STEPS_PER_PI);
  if (!isInteger(steps)) return null;

  const value = getTableValue(name, Number((steps.s * steps.n) % BigInt(2 * STEPS_PER_PI)));
  if (!value) throw new MathError('divisionByZero', `${name} has a pole at ${angle.key}`);
  return value;
}

/** Returns the principal angle at which `name` takes the constant `value`, or null. */
export function findTrigonometricAngle(name, value) {
  const angle = FUNCTIONS[`a${name}`].evaluate(evaluateConstant(value));
  const stepCount = Math.round((angle * STEPS_PER_PI) / Math.PI);
  const candidate = getTableValue(name, stepCount);
  if (!candidate || !areEqual(createDifference(candidate, value), ZERO)) return null;
  return createProduct(createNumber(stepCount, STEPS_PER_PI), PI);
}
