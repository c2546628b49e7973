import { formatAscii } from '../expression/formatAscii.js';
import { parseExpression } from '../parser/parseExpression.js';
import { factorPolynomial } from './factorPolynomial.js';
import { createPolynomial, getCoefficients } from './getCoefficients.js';

function factorText(text) {
  const {
    expression,
    variables: [variable],
  } = parseExpression(text);
  const polynomial = getCoefficients(expression, variable).map(({ value }) => value);
  return factorPolynomial(polynomial)
    .map((factor) => formatAscii(createPolynomial(factor, variable)))
    .sort();
}

test.each([
  ['4x^2 - 1', ['2*x + 1', '2*x - 1']],
  ['x^3 - x^2', ['x', 'x', 'x - 1']],
  ['x^4 + 4', ['x^2 + 2*x + 2', 'x^2 - 2*x + 2']],
  ['(2x^2 + 1)^2 (3x^2 + x + 5)', ['2*x^2 + 1', '2*x^2 + 1', '3*x^2 + x + 5']],
  ['x^4 - 5x^2 + 6', ['x^2 - 2', 'x^2 - 3']],
  ['x^4 + 1', ['x^4 + 1']],
])('%s has the factors %j', (text, expectedFactors) => {
  expect(factorText(text)).toEqual(expectedFactors);
});
