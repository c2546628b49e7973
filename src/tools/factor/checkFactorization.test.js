import * as fc from 'fast-check';

import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { runTool } from '../toolRegistry.js';

function runCheck(expression, studentAnswer) {
  return runTool('factor', { mode: 'expression', expression, studentAnswer });
}

test.each([
  ['x^2-5x+6', '(x-3)(x-2)', 'correct'],
  ['x^2-5x+6=0', '(3-x)(2-x)=0', 'correct'],
  ['x^2-6x+9', '(x-3)^2', 'correct'],
  ['x^2-2', '(x-√2)(x+√2)', 'correct'],
  ['2x^2+2', '2(x^2+1)', 'correct'],
  ['x^2+5xy+6y^2', '(x+2y)(x+3y)', 'correct'],
  ['x^2-5x+6', 'x(x-2)-3(x-2)', 'partial'],
  ['2x^2-10x+12', '2(x^2-5x+6)', 'partial'],
  ['2x^2-10x+12', '(2x-4)(x-3)', 'partial'],
  ['x^2+5xy+6y^2', '(x+2)(x+3)', 'incorrect'],
  ['x^2', 'x^2+x(x-1)(x-2)', 'incorrect'],
  ['t^2-1', '(x-1)(x+1)', 'unreadable'],
])('for %s, the answer %s is %s', (expression, studentAnswer, verdict) => {
  expect(runCheck(expression, studentAnswer).answerCheck.verdict).toBe(verdict);
});

test('accepts a pair of linear factors exactly when it has the right roots', () => {
  const roots = fc.tuple(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -2, max: 2 }));
  fc.assert(
    fc.property(roots, roots, ([p, q], [r, s]) => {
      const studentAnswer = `(x-(${r}))(x-(${s}))`;
      const { answerCheck } = runTool('factor', { a: 1, b: -p - q, c: p * q, studentAnswer });
      const hasSameRoots = (p === r && q === s) || (p === s && q === r);
      expect(answerCheck.verdict).toBe(hasSameRoots ? 'correct' : 'incorrect');
    }),
  );
});

test('shows an x where a wrong answer differs, with both values', () => {
  const { message, expr } = runCheck('x^2-5x+6', '(x+2)(x+3)').answerCheck;
  expect(message).toBe('Not the same. They differ at x = 1.');
  expect(formatPlainText(expr)).toBe('yours = 12; the quadratic = 2');
});

test('keeps the result when the answer has a typo', () => {
  expect(runCheck('x^2-1', '(x-1)(x+')).toMatchObject({
    status: 'solved',
    answerCheck: { verdict: 'unreadable' },
  });
});
