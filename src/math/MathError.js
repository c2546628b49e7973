/**
 * A computation that has no real result or exceeds a limit.
 * `code` is 'divisionByZero', 'outsideDomain' or 'limitExceeded'.
 */
export class MathError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'MathError';
    this.code = code;
  }
}

/** Returns `{ value }` from `compute`, or `{ error }` if it throws a MathError. */
export function catchMathError(compute) {
  try {
    return { value: compute() };
  } catch (error) {
    if (error instanceof MathError) return { error };
    throw error;
  }
}
