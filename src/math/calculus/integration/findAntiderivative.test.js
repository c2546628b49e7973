import { formatAscii } from '../../expression/formatAscii.js';
import { createSymbol } from '../../expression/nodes.js';
import { parseExpression } from '../../parser/parseExpression.js';
import { findAntiderivative } from './findAntiderivative.js';

const parseText = (text) => parseExpression(text).expression;

function integrateText(text) {
  const result = findAntiderivative(parseText(text), createSymbol('x'));
  return result && formatAscii(result.antiderivative);
}

const EXAMPLES_BY_TECHNIQUE = {
  'table and linearity': [
    ['5', '5x'],
    ['3x^2 + 1/x', 'x^3 + ln(abs(x))'],
    ['1/x - 4/sqrt(x)', 'ln(x) - 8sqrt(x)'],
    ['x^pi', 'x^(pi + 1)/(pi + 1)'],
    ['1/(4x^2 + 9)', 'atan(2x/3)/6'],
    ['1/sqrt(4 - x^2)', 'asin(x/2)'],
    ['2^x * 3^x', '6^x/ln(6)'],
  ],
  substitution: [
    ['x/sqrt(1 - x^2)', '-sqrt(1 - x^2)'],
    ['1/(x ln(x))', 'ln(abs(ln(x)))'],
    ['x(x + 1)^100', '(x + 1)^102/102 - (x + 1)^101/101'],
    ['tan(x)ln(cos(x))', '-(ln(cos(x)))^2/2'],
    ['x^3/(1 + x^8)', 'atan(x^4)/4'],
    ['1/(e^x + e^(-x))', 'atan(e^x)'],
  ],
  parts: [
    ['ln(x)', 'x ln(x) - x'],
    ['x^2 e^x', '(x^2 - 2x + 2)e^x'],
    ['x^3 e^x', '(x^3 - 3x^2 + 6x - 6)e^x'],
    ['e^x sin(x)', 'e^x * (sin(x) - cos(x))/2'],
    ['sin(ln(x))', 'x(sin(ln(x)) - cos(ln(x)))/2'],
    ['x e^x/(x + 1)^2', 'e^x/(x + 1)'],
    ['(2x^2 + 1)e^(x^2)', 'x e^(x^2)'],
  ],
  'rational functions': [
    ['x^2/(x + 1)', 'x^2/2 - x + ln(abs(x + 1))'],
    ['1/(x^2 - 1)', 'ln(abs((x - 1)/(x + 1)))/2'],
    ['(x^4 + 1)/(x(x^2 + 1)^2)', 'ln(abs(x)) + 1/(x^2 + 1)'],
    ['x^4/(x^4 + 5x^2 + 4)', 'x + atan(x)/3 - 8atan(x/2)/3'],
    ['1/(x^2 + 2x + 5)', 'atan((x + 1)/2)/2'],
    ['1/(x^2 + 1)^2', 'x/(2(x^2 + 1)) + atan(x)/2'],
    ['1/(x(x + pi))', 'ln(abs(x/(x + pi)))/pi'],
    ['(x^2 + 1)/(x^4 + 1)', 'atan(sqrt(2)x + 1)/sqrt(2) + atan(sqrt(2)x - 1)/sqrt(2)'],
  ],
  'trigonometric and hyperbolic functions': [
    ['sin(x)^2', 'x/2 - sin(2x)/4'],
    ['sin(x)^3', 'cos(x)^3/3 - cos(x)'],
    ['tan(x)^2', 'tan(x) - x'],
    ['sec(x)^3', 'sec(x)tan(x)/2 + ln(abs(sec(x) + tan(x)))/2'],
    ['1/(sin(x)^2 cos(x))', 'ln(abs(sec(x) + tan(x))) - csc(x)'],
    ['sin(2x)cos(4x)', 'cos(2x)/4 - cos(6x)/12'],
    ['sin(2x)/(1 + sin(x)^2)', 'ln(1 + sin(x)^2)'],
    ['1/(1 + sin(x)^2)', 'atan(sqrt(2)tan(x))/sqrt(2)'],
    ['1/(1 + tan(x))', 'x/2 + ln(abs(sin(x) + cos(x)))/2'],
    ['1/(5 + 3cos(x))', 'atan(tan(x/2)/2)/2'],
    ['sin(atan(x))', 'sqrt(x^2 + 1)'],
    ['cosh(x)^3', 'sinh(x)^3/3 + sinh(x)'],
    ['e^x sinh(x)', 'e^(2x)/4 - x/2'],
  ],
  roots: [
    ['sqrt(1 - x^2)', 'x sqrt(1 - x^2)/2 + asin(x)/2'],
    ['1/sqrt(x^2 + 5)', 'ln(x + sqrt(x^2 + 5))'],
    ['1/(x sqrt(x^2 - 1))', 'asec(abs(x))'],
    ['1/sqrt(x(1 - x))', 'asin(2x - 1)'],
    ['1/(1 + sqrt(x))', '2sqrt(x) - 2ln(sqrt(x) + 1)'],
    ['1/(sqrt(x + 2) - sqrt(x))', '(x + 2)^(3/2)/3 + x^(3/2)/3'],
    ['1/((x + 1)sqrt(1 - x^2))', '-sqrt(1 - x^2)/(x + 1)'],
    ['sqrt(1 + (x^2 - 1/(4x^2))^2)', 'x^3/3 - 1/(4x)'],
    ['sqrt(x - 500)', '2(x - 500)^(3/2)/3'],
  ],
  'absolute values': [
    ['abs(x)', 'x abs(x)/2'],
    ['sqrt(abs(x))', '2x sqrt(abs(x))/3'],
  ],
};

describe.each(Object.entries(EXAMPLES_BY_TECHNIQUE))('%s', (_, examples) => {
  test.each(examples)('%s integrates to %s', (text, expectedText) => {
    expect(integrateText(text)).toBe(formatAscii(parseText(expectedText)));
  });
});

test.each(['e^(-x^2)', 'sin(x)/x', 'x tan(x)', 'sqrt(1 + x^3)', 'x^x', 'floor(x)'])(
  '%s has no elementary antiderivative',
  (text) => {
    expect(integrateText(text)).toBeNull();
  },
);

test.each(['(x^2 + 1)^1000', 'sin(x)^100', 'tan(x)^(10^400)', '(-2)^x'])(
  '%s returns null instead of throwing',
  (text) => {
    expect(integrateText(text)).toBeNull();
  },
);
