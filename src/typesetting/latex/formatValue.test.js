import * as fc from 'fast-check';

import { BigNumber } from '../../math/mathjs.js';
import { parseDecimal } from '../../math/numbers/rational.js';
import { parseExpression } from '../../math/parser/parseExpression.js';
import { formatPlainText } from '../formatPlainText.js';
import { formatDecimal, formatResult } from './formatValue.js';

test.each([
  ['1.005', 2, '1.01'],
  ['-1.005', 2, '−1.01'],
  ['0', 2, '0.00'],
  ['-0.001', 2, '−1.00 × 10⁻³'],
  ['6.67e-11', 2, '6.67 × 10⁻¹¹'],
  ['0.0009999', 2, '1.00 × 10⁻³'],
  ['2^64', 2, '18446744073709551616.00'],
  ['10^12 pi', 8, '3141592653589.79323846'],
  ['1e400 + ln 2', 2, '1.00 × 10⁴⁰⁰'],
  ['1e-400 ln 2', 2, '6.93 × 10⁻⁴⁰¹'],
  ['1e20 atan(2)', 2, '110714871779409050301.71'],
  ['1e400 (ln 6 - ln 2 - ln 3)', 2, '0.00'],
  ['e^1000', 2, '1.97 × 10⁴³⁴'],
])('formatDecimal writes %s with %i decimals as %s', (text, decimals, expected) => {
  expect(formatPlainText(formatDecimal(parseExpression(text).expression, decimals))).toBe(expected);
});

test('formatDecimal shows no more digits of a double than it has', () => {
  expect(formatPlainText(formatDecimal(2 ** 64, 2))).toBe('1.84 × 10¹⁹');
});

test('formatDecimal rounds as BigNumber does', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100 }), fc.constantFrom('', '-'), (digits, sign) => {
      const text = `${sign}${digits}e-3`;
      expect(formatDecimal(parseDecimal(text), 2)).toBe(
        new BigNumber(text).toFixed(2, BigNumber.ROUND_HALF_UP),
      );
    }),
  );
});

test.each([
  ['12', '12'],
  ['0.7', '0.7'],
  ['8/3', '8/3 ≈ 2.67'],
  ['1/2', '1/2 = 0.50'],
  ['5/2 + √33/2', '(5 + √33)/2 ≈ 5.37'],
  ['123456789/987654323', '≈ 0.12'],
])('formatResult writes %s as %s', (text, expected) => {
  const { expression, hasDecimals } = parseExpression(text);
  expect(formatPlainText(formatResult(expression, { decimals: 2, useDecimals: hasDecimals }))).toBe(
    expected,
  );
});
