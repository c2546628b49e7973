import { parseExpression } from '../parser/parseExpression.js';
import { evaluateConstant, getConstantSign } from './approximateConstant.js';
import { simplifyConstant } from './constantArithmetic.js';
import { containsNode } from './nodes.js';

const parseConstant = (text) => simplifyConstant(parseExpression(text).expression);

test.each([
  ['√8', '2√2'],
  ['√2√3', '√6'],
  ['1/√2', '√2/2'],
  ['1/(1+√2)', '√2-1'],
  ['√(3+2√2)', '1+√2'],
  ['√(1009^2*1013^2)', '1009*1013'],
  ['0.001^(1/3)', '0.1'],
  ['log(1000)', '3'],
  ['ln(1/8)', '-3ln(2)'],
  ['e^(2ln(3))', '9'],
  ['acos(-1/2)', '2pi/3'],
  ['abs(1-√2)', '√2-1'],
  ['floor(-pi)', '-4'],
  ['round(-2.5)', '-3'],
])('%s simplifies to %s', (text, expectedText) => {
  expect(parseConstant(text).key).toBe(parseExpression(expectedText).expression.key);
});

test.each(['sin', 'cos'])('%s is exact and correct at every multiple of 15°', (name) => {
  for (let degrees = -360; degrees <= 360; degrees += 15) {
    const value = parseConstant(`${name}(${degrees}°)`);
    expect(containsNode(value, ({ type }) => type === 'call')).toBe(false);
    expect(evaluateConstant(value)).toBeCloseTo(Math[name]((degrees * Math.PI) / 180), 12);
  }
});

test.each([
  ['ln(6) - ln(2) - ln(3)', 0],
  ['sin(1)^2 + cos(1)^2 - 1', 0],
  ['√(10^40 + 1) - 10^20', 1],
  ['3.14159265358979323846 - pi', -1],
  ['e^-1000', 1],
])('the sign of %s is %i', (text, expected) => {
  expect(getConstantSign(parseConstant(text))).toBe(expected);
});

test('evaluateConstant keeps its digits after cancellation', () => {
  // √(n² + 1) − n is 1/(2n) to first order.
  expect(evaluateConstant(parseConstant('√(10^20 + 1) - 10^10'))).toBeCloseTo(5e-11, 22);
});
