import { createRational } from './rational.js';

/** Returns the largest rational of which each of `rationals` is an integer multiple. */
export function getRationalGcd(rationals) {
  return rationals.reduce((gcd, rational) => gcd.gcd(rational), createRational(0));
}
