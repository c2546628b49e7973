import { createSymbol } from '../../expression/nodes.js';
import { parseExpression } from '../../parser/parseExpression.js';
import { verifyAntiderivative } from './verifyAntiderivative.js';

function verifyTexts(integrandText, antiderivativeText) {
  return verifyAntiderivative({
    integrand: parseExpression(integrandText).expression,
    antiderivative: parseExpression(antiderivativeText).expression,
    variable: createSymbol('x'),
  });
}

test('accepts an antiderivative in another form', () => {
  expect(verifyTexts('sin(2x)', 'sin(x)^2 + 7')).toBe(true);
});

test('accepts a domain that is far from the origin', () => {
  expect(verifyTexts('1/sqrt(1 - (x - 50)^2)', 'asin(x - 50)')).toBe(true);
});

test('rejects a wrong coefficient, however small the integrand is', () => {
  expect(verifyTexts('1e-19x', '1e-19x^2')).toBe(false);
});

test('rejects an antiderivative that is undefined for negative x', () => {
  expect(verifyTexts('1/x', 'ln(x)')).toBe(false);
});

test('rejects an antiderivative whose derivative is undefined there too', () => {
  expect(verifyTexts('sqrt(abs(x))', '2x^(3/2)/3')).toBe(false);
});

test('rejects an antiderivative with the wrong sign for negative x', () => {
  expect(verifyTexts('1/(x sqrt(x^2 - 1))', 'asec(x)')).toBe(false);
});
