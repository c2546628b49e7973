// Exact analyses of y = a · f(bx + c) + d, where f is sin, cos or tan. The "angle" is bx + c, in
// the same unit as x.
import { evaluateConstant, getConstantSign } from '../expression/approximateConstant.js';
import {
  compareConstants,
  divideConstants,
  simplifyConstant,
} from '../expression/constantArithmetic.js';
import {
  createAbsoluteValue,
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createSum,
} from '../expression/constructors.js';
import { createCall } from '../expression/functionCalls.js';
import { ONE, PI, ZERO, createNumber } from '../expression/nodes.js';
import {
  REAL_LINE,
  X,
  createAnalysis,
  createInterval,
  createSet,
  createTrend,
} from './analysis.js';
import { analyzeConstant } from './analyzeAlgebraic.js';

const HALF_TURNS = { rad: PI, deg: createNumber(180) };
/** Rounds a ratio of exactly one half down, whatever the rounding error of its double. */
const HALF_PERIOD_BIAS = 1e-9;

const halveConstant = (node) => divideConstants(node, 2);

/** Shifts `x` by whole periods to the repetition nearest to 0, preferring the positive one. */
function reduceByPeriod(x, period) {
  const periodCount = Math.round(evaluateConstant(x) / evaluateConstant(period) - HALF_PERIOD_BIAS);
  return createDifference(x, createProduct(BigInt(periodCount), period));
}

/** Returns the x nearest to 0 at which the angle is `angle`, up to multiples of `period`. */
function solveAngle(angle, { b, c }, period) {
  return reduceByPeriod(divideConstants(createDifference(angle, c), b), period);
}

/** Solves f(angle) = ratio. Returns the `zeroAngles`, which repeat every `zeroAnglePeriod`. */
function findZeroAngles(name, ratio, halfTurn) {
  const fullTurn = createProduct(2, halfTurn);
  const order = compareConstants(createAbsoluteValue(ratio), ONE);
  if (name !== 'tan' && order > 0) return { zeroAngles: [], zeroAnglePeriod: fullTurn };

  const angle = createProduct(createCall(`a${name}`, ratio), createQuotient(halfTurn, PI));
  if (name === 'tan' || getConstantSign(ratio) === 0) {
    return { zeroAngles: [angle], zeroAnglePeriod: halfTurn };
  }
  const anglePair =
    name === 'sin' ? [angle, createDifference(halfTurn, angle)] : [createNegation(angle), angle];
  return { zeroAngles: order === 0 ? [angle] : anglePair, zeroAnglePeriod: fullTurn };
}

function analyzeWave(name, parameters, halfTurn, period) {
  const { a, d } = parameters;
  const amplitude = createAbsoluteValue(a);
  const [lowest, highest] = [createDifference(d, amplitude), createSum(d, amplitude)];
  const parentPeakAngle = name === 'sin' ? halveConstant(halfTurn) : ZERO;
  const peakAngle = createSum(parentPeakAngle, getConstantSign(a) > 0 ? ZERO : halfTurn);
  const maximumX = solveAngle(peakAngle, parameters, period);
  const minimumX = solveAngle(createSum(peakAngle, halfTurn), parameters, period);
  const createHalfPeriod = (from) => createInterval(from, createSum(from, halveConstant(period)));
  return {
    shape: 'wave',
    amplitude,
    peakAngle,
    turningPoints: [
      { kind: 'maximum', x: maximumX, y: highest },
      { kind: 'minimum', x: minimumX, y: lowest },
    ],
    increasing: [createHalfPeriod(minimumX)],
    decreasing: [createHalfPeriod(maximumX)],
    range: createSet(createInterval(lowest, highest, true)),
  };
}

function analyzeTangent(parameters, halfTurn, period) {
  const poleAngle = halveConstant(halfTurn);
  const center = solveAngle(ZERO, parameters, period);
  const pole = createSum(center, halveConstant(period));
  const slopeSign = getConstantSign(parameters.a) * getConstantSign(parameters.b);
  return {
    shape: 'tangent',
    poleAngle,
    verticalAsymptotes: [pole],
    ...createTrend(slopeSign, [createInterval(createDifference(pole, period), pole)]),
    domain: createSet(REAL_LINE, [pole]),
  };
}

/** Throws a MathError if b = 0 puts the tangent at a pole. */
export function analyzeTrigonometric(name, parameters, angleUnit) {
  const { a, b, c, d } = parameters;
  const halfTurn = HALF_TURNS[angleUnit];
  const applyFunction = (angle) =>
    createSum(
      createProduct(a, createCall(name, createProduct(angle, createQuotient(PI, halfTurn)))),
      d,
    );
  if (getConstantSign(a) === 0) return analyzeConstant(d);
  if (getConstantSign(b) === 0) return analyzeConstant(simplifyConstant(applyFunction(c)));

  const anglePeriod = name === 'tan' ? halfTurn : createProduct(2, halfTurn);
  const period = divideConstants(anglePeriod, createAbsoluteValue(b));
  const zeroRatio = divideConstants(createNegation(d), a);
  const { zeroAngles, zeroAnglePeriod } = findZeroAngles(name, zeroRatio, halfTurn);
  const zeroPeriod = divideConstants(zeroAnglePeriod, createAbsoluteValue(b));
  const hasPoleAtZero = name === 'tan' && isTangentPole(c, angleUnit);

  return createAnalysis({
    expression: applyFunction(createSum(createProduct(b, X), c)),
    anglePeriod,
    period,
    phaseShift: divideConstants(createNegation(c), b),
    midline: d,
    zeroRatio,
    zeroAngles,
    zeroAnglePeriod,
    zeroPeriod,
    zeros: zeroAngles.map((angle) => solveAngle(angle, parameters, zeroPeriod)),
    yIntercept: hasPoleAtZero ? null : simplifyConstant(applyFunction(c)),
    ...(name === 'tan'
      ? analyzeTangent(parameters, halfTurn, period)
      : analyzeWave(name, parameters, halfTurn, period)),
  });
}

export function isTangentPole(angle, angleUnit) {
  const radians = createProduct(angle, createQuotient(PI, HALF_TURNS[angleUnit]));
  return getConstantSign(createCall('cos', radians)) === 0;
}
