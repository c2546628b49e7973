import { formatAscii } from '../../expression/formatAscii.js';
import { parseExpression } from '../../parser/parseExpression.js';
import { createExactPoint, createNumericPoint } from '../points/points.js';
import { findLimit } from './findLimit.js';

const parseText = (text) => parseExpression(text).expression;
const createApproach = (text, side) => ({ point: createExactPoint(parseText(text)), side });

const APPROACHES = {
  '0+': createApproach('0', 1),
  '0-': createApproach('0', -1),
  '1-': createApproach('1', -1),
  'pi-': createApproach('pi', -1),
  'pi+': createApproach('pi', 1),
  inf: { point: createNumericPoint(Infinity), side: -1 },
  '-inf': { point: createNumericPoint(-Infinity), side: 1 },
};

const findTextLimit = (text, approachName) => findLimit(parseText(text), APPROACHES[approachName]);

test.each([
  ['sin(x)/x', '0+', '1'],
  ['(x-sin x)/x^3', '0-', '1/6'],
  ['1/x-1/(e^x-1)', '0+', '1/2'],
  ['x ln x', '0+', '0'],
  ['x^x', '0+', '1'],
  ['x^2 sin(1/x)', '0+', '0'],
  ['e^(1/x)', '0-', '0'],
  ['abs(x)/x', '0-', '-1'],
  ['floor(x)', '1-', '0'],
  ['acos(x)/sqrt(1-x)', '1-', 'sqrt(2)'],
  ['atan(tan(x/2))', 'pi-', 'pi/2'],
  ['atan(tan(x/2))', 'pi+', '-pi/2'],
  ['(1+2/x)^x', 'inf', 'e^2'],
  ['sqrt(x^2+x)-x', 'inf', '1/2'],
  ['ln(2x+1)-ln(x)', 'inf', 'ln 2'],
  ['x^100/1.01^x', 'inf', '0'],
  ['tanh x', '-inf', '-1'],
  ['x/sqrt(x^2+1)', '-inf', '-1'],
])('%s tends at %s to %s', (text, approachName, expected) => {
  const { value } = findTextLimit(text, approachName);
  expect(formatAscii(value)).toBe(formatAscii(parseText(expected)));
});

test.each([
  ['1/x', '0-', -1],
  ['cot x', 'pi-', -1],
  ['ln(ln(ln x))', 'inf', 1],
  ['x^0.001-ln(x)^9', 'inf', 1],
  ['x+sin x', '-inf', -1],
])('%s is unbounded at %s, with sign %d', (text, approachName, sign) => {
  expect(findTextLimit(text, approachName)).toEqual({ kind: 'infinite', sign });
});

test.each(['cos x', 'sin x-x cos x', 'sin(ln x)'])('%s has no limit at ∞', (text) => {
  expect(findTextLimit(text, 'inf').kind).toBe('oscillating');
});

test('does not call a constant oscillating because its terms oscillate', () => {
  expect(findTextLimit('sin(x)^2+cos(x)^2', 'inf').kind).not.toBe('oscillating');
});

test('reports an approach from outside the domain', () => {
  expect(findTextLimit('sqrt(x-sin x)', '0-').kind).toBe('undefined');
});
