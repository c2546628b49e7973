import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { runTool } from '../toolRegistry.js';

function runCheck(mode, expression, studentAnswer) {
  return runTool('calculus', { mode, expression, studentAnswer });
}

test.each([
  ['derivative', 'tan x', '1+tan^2 x', 'correct'],
  ['derivative', 'sin^2 x', "f'(x) = sin 2x", 'correct'],
  ['derivative', 'ln x', '1/abs(x)', 'correct'],
  ['derivative', 'sqrt(x-6000)', '1/(2sqrt(x-6000))', 'correct'],
  ['derivative', '5', '0', 'correct'],
  ['derivative', 'x^3', '3x^2+1', 'incorrect'],
  ['derivative', '1.6e-19x^2', '0', 'incorrect'],
  ['derivative', 'abs(x-9000)', '-1', 'incorrect'],
  ['derivative', 'asin x', '1/sqrt(x^2-1)', 'incorrect'],
  ['derivative', 'floor(x)', '0', 'unknown'],
  ['derivative', 'x^3', '3t^2', 'unreadable'],
  ['derivative', 'x^2', '2x + C', 'incorrect'],
  ['derivative', 'atan x + atan(1/x)', '0', 'correct'],
  ['integral', '-x', 'C − x^2/2', 'correct'],
  ['integral', 'x', '∫ x dx = x^2/2 + c1', 'correct'],
  ['integral', '2k+1', 'k^2 + k + C', 'correct'],
  ['integral', '1/(2+cos x)', '2/sqrt(3) atan(tan(x/2)/sqrt(3))', 'correct'],
  ['integral', '1/(1+x^2)', '-atan(1/x)', 'partial'],
  ['integral', 'sin 2x', 'sin^2 x + C', 'correct'],
  ['integral', 'x^2', 'x^3/3+7', 'correct'],
  ['integral', '1/x', 'ln x', 'partial'],
  ['integral', 'e^(x^2)', 'e^(x^2)/(2x)', 'incorrect'],
])('for the %s of %s, the answer %s is %s', (mode, expression, studentAnswer, verdict) => {
  expect(runCheck(mode, expression, studentAnswer).answerCheck.verdict).toBe(verdict);
});

test('shows an x where a wrong answer differs, with both values', () => {
  const { message, expr } = runCheck('derivative', 'x^3', '3x').answerCheck;
  expect(message).toBe('Not the same. They differ at x = −1.');
  expect(formatPlainText(expr)).toBe('yours ≈ −3.00; the derivative ≈ 3.00');
});

test('keeps the result when the answer has a typo', () => {
  expect(runCheck('derivative', 'x^3', '3x^')).toMatchObject({
    status: 'solved',
    answerCheck: { verdict: 'unreadable', isUnfinished: true },
  });
});

test('gives no verdict for a blank answer', () => {
  expect(runCheck('derivative', 'x^3', ' ').answerCheck).toBeNull();
});
