import { getConstantSign } from '../expression/approximateConstant.js';
import {
  compareConstants,
  multiplyConstants,
  simplifyConstant,
} from '../expression/constantArithmetic.js';
import {
  createAbsoluteValue,
  createDifference,
  createPower,
  createQuotient,
} from '../expression/constructors.js';
import { ZERO } from '../expression/nodes.js';
import { computeWithinLimit } from '../expression/workLimit.js';
import { MathError } from '../MathError.js';
import { BigNumber } from '../mathjs.js';
import { evaluateAsBigNumber, createApproximation } from './approximation.js';

// An exact power longer than this is too long to show, and slow to reduce to lowest terms.
const MAX_EXACT_POWER_LENGTH = 400;
const MAX_EXACT_WORK = 3000;
// The 32 digits that can be shown, the 4 that an exponent of 10,000 loses, and guard digits.
const DIGIT_COUNT = 45;
const MAX_CANCELLED_DIGIT_COUNT = 200;

/** Returns `compute(ratio^exponent)`, or null if an exact value would be too large. */
function computeFromExactPower(ratio, exponent, compute) {
  const isTrivial = exponent <= 1 || ['0', '1', '-1'].includes(ratio.key);
  if (!isTrivial && ratio.key.length * exponent > MAX_EXACT_POWER_LENGTH) return null;
  return computeWithinLimit(MAX_EXACT_WORK, () =>
    compute(multiplyConstants(createPower(ratio, exponent))),
  );
}

/** Simplifying shortens 1/(√2 − 1), but it would split (π² − 1)/(π − 1) into two fractions. */
function divideCompactly(dividend, divisor) {
  const sign = getConstantSign(divisor);
  const quotient = createQuotient(
    multiplyConstants(sign, dividend),
    multiplyConstants(sign, divisor),
  );
  const simplified = simplifyConstant(quotient);
  return simplified.key.length <= quotient.key.length ? simplified : quotient;
}

/** Returns `(node) => BigNumber`, with enough digits for 1 − rⁿ where |r| is close to 1. */
function createConverter(ratio) {
  const distanceFromOne = evaluateAsBigNumber(createDifference(createAbsoluteValue(ratio), 1), 1);
  const cancelledDigitCount = Math.max(0, -distanceFromOne.e);
  if (cancelledDigitCount > MAX_CANCELLED_DIGIT_COUNT) {
    throw new MathError('limitExceeded', `1 − ratio^n cancels ${cancelledDigitCount} digits`);
  }
  // Truncation keeps a sum such as 0.125 − 10⁻⁷⁰⁰⁰ below the tie, so that it rounds to 0.12.
  const precision = DIGIT_COUNT + cancelledDigitCount;
  const Decimal = BigNumber.clone({ precision, rounding: BigNumber.ROUND_DOWN });
  return (node) => evaluateAsBigNumber(node, precision, Decimal);
}

function computeTerm({ firstTerm, commonRatio }, offset) {
  if (getConstantSign(firstTerm) === 0) return ZERO;
  const exactTerm = computeFromExactPower(commonRatio, offset, (power) =>
    multiplyConstants(firstTerm, power),
  );
  if (exactTerm) return exactTerm;

  const convertNode = createConverter(commonRatio);
  return createApproximation(convertNode(commonRatio).pow(offset).times(convertNode(firstTerm)));
}

function applySumFormula({ firstTerm, commonRatio, termCount }, denominator, limit) {
  const exactParts = computeFromExactPower(commonRatio, termCount, (power) => {
    const powerComplement = createDifference(1, power);
    const numerator = multiplyConstants(firstTerm, powerComplement);
    return { sum: divideCompactly(numerator, denominator), power, powerComplement };
  });
  if (exactParts) return exactParts;
  if (getConstantSign(firstTerm) === 0) return { sum: ZERO };

  const convertNode = createConverter(commonRatio);
  const power = convertNode(commonRatio).pow(termCount);
  const powerComplement = power.neg().plus(1);
  return {
    sum: createApproximation(powerComplement.times(convertNode(limit))),
    power: createApproximation(power),
    powerComplement: createApproximation(powerComplement),
  };
}

/**
 * Applies Sₙ = a₁(1 − rⁿ)/(1 − r), or n · a₁ if `hasUnitRatio`. `sum`, `lastTerm`, the `power` rⁿ
 * and the `powerComplement` 1 − rⁿ are constant nodes or approximations. `infiniteSum` needs |r| < 1.
 */
export function sumGeometric(sequence) {
  const { firstTerm, commonRatio, termCount } = sequence;
  if (compareConstants(commonRatio, 1) === 0) {
    const sum = multiplyConstants(termCount, firstTerm);
    return { sum, lastTerm: firstTerm, hasUnitRatio: true, infiniteSum: null };
  }

  const denominator = createDifference(1, commonRatio);
  const limit = divideCompactly(firstTerm, denominator);
  return {
    ...applySumFormula(sequence, denominator, limit),
    lastTerm: computeTerm(sequence, termCount - 1),
    hasUnitRatio: false,
    denominator,
    infiniteSum: compareConstants(createAbsoluteValue(commonRatio), 1) < 0 ? limit : null,
  };
}

export function listGeometricTerms(sequence, count) {
  return Array.from({ length: count }, (_, offset) => computeTerm(sequence, offset));
}
