// Every function that a call node can name. `evaluate` takes a double and `evaluatePrecisely` a
// mathjs BigNumber; both return NaN outside the function's domain.

const getReciprocal = (x) => x.pow(-1);

// BigNumber's own hyperbolic functions sum a series, which takes seconds for a large argument.
const computeSinh = (x) => (x.abs().lt(1) ? x.sinh() : x.exp().minus(x.neg().exp()).div(2));
const computeCosh = (x) => x.exp().plus(x.neg().exp()).div(2);
const computeTanh = (x) => computeSinh(x).div(computeCosh(x));

function defineFunction(parity, evaluate, evaluatePrecisely) {
  return { parity, evaluate, evaluatePrecisely };
}

// prettier-ignore
export const FUNCTIONS = {
  sin: defineFunction('odd', Math.sin, (x) => x.sin()),
  cos: defineFunction('even', Math.cos, (x) => x.cos()),
  tan: defineFunction('odd', Math.tan, (x) => x.sin().div(x.cos())),
  cot: defineFunction('odd', (x) => 1 / Math.tan(x), (x) => x.cos().div(x.sin())),
  sec: defineFunction('even', (x) => 1 / Math.cos(x), (x) => getReciprocal(x.cos())),
  csc: defineFunction('odd', (x) => 1 / Math.sin(x), (x) => getReciprocal(x.sin())),
  asin: defineFunction('odd', Math.asin, (x) => x.asin()),
  acos: defineFunction(null, Math.acos, (x) => x.acos()),
  atan: defineFunction('odd', Math.atan, (x) => x.atan()),
  acot: defineFunction(null, (x) => Math.atan2(1, x), (x) => x.constructor.atan2(1, x)),
  asec: defineFunction(null, (x) => Math.acos(1 / x), (x) => getReciprocal(x).acos()),
  acsc: defineFunction('odd', (x) => Math.asin(1 / x), (x) => getReciprocal(x).asin()),
  sinh: defineFunction('odd', Math.sinh, computeSinh),
  cosh: defineFunction('even', Math.cosh, computeCosh),
  tanh: defineFunction('odd', Math.tanh, computeTanh),
  coth: defineFunction('odd', (x) => 1 / Math.tanh(x), (x) => getReciprocal(computeTanh(x))),
  sech: defineFunction('even', (x) => 1 / Math.cosh(x), (x) => getReciprocal(computeCosh(x))),
  csch: defineFunction('odd', (x) => 1 / Math.sinh(x), (x) => getReciprocal(computeSinh(x))),
  asinh: defineFunction('odd', Math.asinh, (x) => x.asinh()),
  acosh: defineFunction(null, Math.acosh, (x) => x.acosh()),
  atanh: defineFunction('odd', Math.atanh, (x) => x.atanh()),
  acoth: defineFunction('odd', (x) => Math.atanh(1 / x), (x) => getReciprocal(x).atanh()),
  asech: defineFunction(null, (x) => Math.acosh(1 / x), (x) => getReciprocal(x).acosh()),
  acsch: defineFunction('odd', (x) => Math.asinh(1 / x), (x) => getReciprocal(x).asinh()),
  ln: defineFunction(null, Math.log, (x) => x.ln()),
  log: defineFunction(null, Math.log10, (x) => x.log(10)),
  abs: defineFunction('even', Math.abs, (x) => x.abs()),
  floor: defineFunction(null, Math.floor, (x) => x.floor()),
  ceil: defineFunction(null, Math.ceil, (x) => x.ceil()),
  round: defineFunction('odd', (x) => Math.sign(x) * Math.round(Math.abs(x)), (x) => x.round()),
};

export const TRIGONOMETRIC_NAMES = ['sin', 'cos', 'tan', 'cot', 'sec', 'csc'];

/** Returns (−1)^exponent for a rational exponent: 1, −1, or NaN for an even root. */
export function getNegativeBaseSign(exponent) {
  if (exponent.d % 2n === 0n) return NaN;
  return exponent.n % 2n === 0n ? 1 : -1;
}
