import { parseExpression } from '../parser/parseExpression.js';
import {
  addReals,
  convertToReal,
  discardNode,
  divideReals,
  getExactNode,
  isOne,
  isZero,
  multiplyReals,
  subtractReals,
} from './reals.js';

const parseReal = (text) => convertToReal(parseExpression(text).expression);

test('a product of radicals is rational again', () => {
  expect(multiplyReals(parseReal('√2'), parseReal('√8')).toFraction()).toBe('4');
});

test('a sum that is too long to read keeps only its decimal', () => {
  const sum = ['√2', '√3', '√5', '√7'].map(parseReal).reduce(addReals);
  expect(getExactNode(sum)).toBeNull();
  expect(sum.decimal.toNumber()).toBeCloseTo(2 ** 0.5 + 3 ** 0.5 + 5 ** 0.5 + 7 ** 0.5, 13);
});

test('a rounding residue is 0', () => {
  const [pi, e] = ['pi', 'e'].map(parseReal).map(discardNode);
  expect(isZero(subtractReals(multiplyReals(divideReals(pi, e), e), pi))).toBe(true);
});

test('a difference far below the precision of a double is not 0', () => {
  const [larger, smaller] = ['pi + 1e-30', 'pi'].map(parseReal).map(discardNode);
  expect(subtractReals(larger, smaller).decimal.toNumber()).toBe(1e-30);
});

test('a constant that equals 0 is 0', () => {
  expect(isZero(parseReal('ln(6) - ln(2) - ln(3)'))).toBe(true);
});

test('sin²θ + cos²θ is exactly 1', () => {
  expect(isOne(addReals(parseReal('sin(1)^2'), parseReal('cos(1)^2')))).toBe(true);
});

test('a sum that only rounds to 1 is not 1', () => {
  expect(isOne(addReals(parseReal('1'), parseReal('1e-60 pi')))).toBe(false);
});
