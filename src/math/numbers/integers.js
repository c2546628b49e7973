// Functions of non-negative BigInt values.

const MAX_TRIAL_DIVISOR = 1000n;
// Hermes divides a BigInt bit by bit, so the full search would take seconds past this size.
const MAX_FULLY_SEARCHED_INTEGER = 1n << 128n;
const MAX_DIVISOR_OF_LARGE_INTEGER = 5n;

export function getBitLength(integer) {
  const hexDigits = integer.toString(16);
  return (hexDigits.length - 1) * 4 + (32 - Math.clz32(parseInt(hexDigits[0], 16)));
}

/** Returns the floor of the `index`th root of `radicand`, by Newton's method. */
export function getIntegerRoot(radicand, index) {
  if (radicand < 2n) return radicand;
  const bitLength = getBitLength(radicand);
  if (index >= bitLength) return 1n;

  let root = 1n << BigInt(Math.ceil(bitLength / Number(index)));
  for (;;) {
    const nextRoot = ((index - 1n) * root + radicand / root ** (index - 1n)) / index;
    if (nextRoot >= root) return root;
    root = nextRoot;
  }
}

/** Returns the `index`th root of `radicand` if it is an integer, or else null. */
export function findExactRoot(radicand, index) {
  if (radicand < 2n) return radicand;
  const root = getIntegerRoot(radicand, index);
  return root > 1n && root ** index === radicand ? root : null;
}

function splitPerfectPower(integer) {
  for (const index of [2n, 3n, 5n]) {
    const root = findExactRoot(integer, index);
    if (root !== null) {
      const { factor, multiplicity } = splitPerfectPower(root);
      return { factor, multiplicity: multiplicity * Number(index) };
    }
  }
  return { factor: integer, multiplicity: 1 };
}

/**
 * Returns `{ factor, multiplicity }` pairs whose product is the positive `integer`. Trial division
 * stops early, so the last factor may be composite.
 */
export function factorInteger(integer) {
  const factors = [];
  let cofactor = integer;
  for (let divisor = 2n; divisor * divisor <= cofactor; divisor += divisor === 2n ? 1n : 2n) {
    const maxDivisor =
      cofactor > MAX_FULLY_SEARCHED_INTEGER ? MAX_DIVISOR_OF_LARGE_INTEGER : MAX_TRIAL_DIVISOR;
    if (divisor > maxDivisor) return [...factors, splitPerfectPower(cofactor)];
    let multiplicity = 0;
    while (cofactor % divisor === 0n) {
      cofactor /= divisor;
      multiplicity += 1;
    }
    if (multiplicity > 0) factors.push({ factor: divisor, multiplicity });
  }
  return cofactor > 1n ? [...factors, { factor: cofactor, multiplicity: 1 }] : factors;
}
