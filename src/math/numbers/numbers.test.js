import * as fc from 'fast-check';

import { factorInteger, getIntegerRoot } from './integers.js';
import {
  convertToNumber,
  convertToRational,
  createRational,
  parseDecimal,
  raiseRational,
} from './rational.js';
import { getDecimalExponent } from './rounding.js';

const finiteDoubles = fc
  .double({ noNaN: true, noDefaultInfinity: true })
  .filter((number) => number !== 0);

test.each([
  ['0.1', '1/10'],
  ['-.5', '-1/2'],
  ['5.', '5'],
  ['6.67e-11', '667/10000000000000'],
  ['1E3', '1000'],
])('parseDecimal reads %s as %s', (text, expected) => {
  expect(parseDecimal(text).toFraction()).toBe(expected);
});

test.each(['', '.', '1e', '0x10', '1,5'])('parseDecimal rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('parseDecimal refuses an exponent past the size limit', () => {
  expect(() => parseDecimal('1e999999999')).toThrow('exceeds 16384 bits');
});

test('raiseRational refuses a result past the size limit', () => {
  expect(() => raiseRational(createRational(21, 20), 10_000)).toThrow('exceeds 16384 bits');
});

test('raiseRational agrees with Fraction.pow', () => {
  const nonzeroIntegers = fc.integer({ min: -99, max: 99 }).filter(Boolean);
  fc.assert(
    fc.property(
      nonzeroIntegers,
      nonzeroIntegers,
      fc.integer({ min: -9, max: 9 }),
      (numerator, denominator, exponent) => {
        const base = createRational(numerator, denominator);
        expect(raiseRational(base, exponent).toFraction()).toBe(base.pow(exponent).toFraction());
      },
    ),
  );
});

test('a double survives conversion to a rational and back', () => {
  fc.assert(
    fc.property(finiteDoubles, (number) => {
      expect(convertToNumber(convertToRational(number))).toBe(number);
    }),
  );
});

test('getDecimalExponent agrees with toExponential', () => {
  fc.assert(
    fc.property(finiteDoubles, (number) => {
      const expected = Number(number.toExponential().split('e')[1]);
      expect(getDecimalExponent(convertToRational(number))).toBe(expected);
    }),
  );
});

test('getIntegerRoot returns the floor of the root', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 60n), fc.bigInt(2n, 7n), (radicand, index) => {
      const root = getIntegerRoot(radicand, index);
      expect(root ** index <= radicand && radicand < (root + 1n) ** index).toBe(true);
    }),
  );
});

test('the factors of factorInteger multiply to the integer', () => {
  fc.assert(
    fc.property(fc.bigInt(1n, 10n ** 20n), (integer) => {
      const powers = factorInteger(integer).map(
        ({ factor, multiplicity }) => factor ** BigInt(multiplicity),
      );
      expect(powers.reduce((product, power) => product * power, 1n)).toBe(integer);
    }),
  );
});
