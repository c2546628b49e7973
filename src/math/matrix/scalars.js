// A scalar is a real, or a complex number `{ real, imaginary }` whose imaginary part is not 0.
import {
  ONE,
  ZERO,
  addReals,
  divideReals,
  isZero,
  multiplyReals,
  negateReal,
  subtractReals,
} from './reals.js';

export function createScalar(real, imaginary) {
  return isZero(imaginary) ? real : { real, imaginary };
}

export function isComplex(scalar) {
  return scalar.imaginary !== undefined;
}

/** Returns `[real, imaginary]`. */
export function getParts(scalar) {
  return isComplex(scalar) ? [scalar.real, scalar.imaginary] : [scalar, ZERO];
}

export function getConjugate(scalar) {
  const [real, imaginary] = getParts(scalar);
  return createScalar(real, negateReal(imaginary));
}

export function subtractScalars(minuend, subtrahend) {
  if (!isComplex(minuend) && !isComplex(subtrahend)) return subtractReals(minuend, subtrahend);
  const [a, b] = getParts(minuend);
  const [c, d] = getParts(subtrahend);
  return createScalar(subtractReals(a, c), subtractReals(b, d));
}

export function multiplyScalars(left, right) {
  if (!isComplex(left) && !isComplex(right)) return multiplyReals(left, right);
  const [a, b] = getParts(left);
  const [c, d] = getParts(right);
  return createScalar(
    subtractReals(multiplyReals(a, c), multiplyReals(b, d)),
    addReals(multiplyReals(a, d), multiplyReals(b, c)),
  );
}

/** `divisor` is not 0. */
export function divideScalars(dividend, divisor) {
  if (dividend === divisor) return ONE;
  if (isComplex(divisor)) {
    const { real, imaginary } = divisor;
    const norm = addReals(multiplyReals(real, real), multiplyReals(imaginary, imaginary));
    return divideScalars(multiplyScalars(dividend, getConjugate(divisor)), norm);
  }
  if (!isComplex(dividend)) return divideReals(dividend, divisor);
  return createScalar(...getParts(dividend).map((part) => divideReals(part, divisor)));
}
