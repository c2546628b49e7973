import { factorInteger, findExactRoot } from './integers.js';
import { createRational, raiseRational } from './rational.js';

// A higher root comes from a decimal exponent such as 1.05^0.37, which reads best unchanged.
const MAX_SIMPLIFIED_ROOT_INDEX = 6n;
// factorInteger finds every prime factor up to this size.
const MAX_SMALL_RADICAND = 1_000_000n;

/** Returns the `{ factor, multiplicity }` pairs of |rational|, negative for its denominator. */
export function factorRational(rational) {
  const denominatorFactors = factorInteger(rational.d).map(({ factor, multiplicity }) => ({
    factor,
    multiplicity: -multiplicity,
  }));
  return [...factorInteger(rational.n), ...denominatorFactors];
}

function sumExponentsByFactor(powers) {
  const exponentsByFactor = new Map();
  for (const { base, exponent } of powers) {
    for (const { factor, multiplicity } of factorRational(base)) {
      const key = String(factor);
      exponentsByFactor.set(key, exponent.mul(multiplicity).add(exponentsByFactor.get(key) ?? 0));
    }
  }
  return exponentsByFactor;
}

function findExactPower({ base, exponent }) {
  const numerator = findExactRoot(base.n, exponent.d);
  const denominator = findExactRoot(base.d, exponent.d);
  if (numerator === null || denominator === null) return null;
  return raiseRational(createRational(numerator, denominator), exponent.s * exponent.n);
}

/** multiplyRadicals for the common case of square roots of small integers, or else null. */
function multiplySmallSquareRoots(powers) {
  let product = 1n;
  for (const { base, exponent } of powers) {
    if (base.d !== 1n || exponent.s * exponent.n !== 1n || exponent.d !== 2n) return null;
    product *= base.n;
    if (product > MAX_SMALL_RADICAND) return null;
  }
  const root = factorInteger(product).reduce(
    (total, { factor, multiplicity }) => total * factor ** BigInt(Math.floor(multiplicity / 2)),
    1n,
  );
  const radicand = product / (root * root);
  const radicals =
    radicand === 1n ? [] : [{ base: createRational(radicand), exponent: powers[0].exponent }];
  return { coefficient: createRational(root), radicals };
}

/**
 * Multiplies `{ base, exponent }` powers of positive rationals. Returns a rational `coefficient`
 * and the remaining `radicals`: √8 gives 2 and √2, and 1/√2 gives 1/2 and √2.
 */
export function multiplyRadicals(powers) {
  const smallProduct = multiplySmallSquareRoots(powers);
  if (smallProduct) return smallProduct;

  const isLowRoot = ({ exponent }) => exponent.d <= MAX_SIMPLIFIED_ROOT_INDEX;
  let coefficient = createRational(1);

  const radicandsByIndex = new Map();
  for (const [factor, exponent] of sumExponentsByFactor(powers.filter(isLowRoot))) {
    const base = createRational(factor);
    const integerPart = exponent.floor();
    const fractionalPart = exponent.sub(integerPart);
    coefficient = coefficient.mul(raiseRational(base, integerPart.s * integerPart.n));
    if (fractionalPart.n !== 0n) {
      const index = Number(fractionalPart.d);
      const radicand = raiseRational(base, fractionalPart.n).mul(radicandsByIndex.get(index) ?? 1);
      radicandsByIndex.set(index, radicand);
    }
  }
  const radicals = [...radicandsByIndex].map(([index, base]) => ({
    base,
    exponent: createRational(1, index),
  }));

  for (const power of powers.filter((candidate) => !isLowRoot(candidate))) {
    const exactValue = findExactPower(power);
    if (exactValue) coefficient = coefficient.mul(exactValue);
    else radicals.push(power);
  }
  return { coefficient, radicals };
}
