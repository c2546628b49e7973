import { splitTerms } from './splitTerms.js';

test.each(['{1, 4, 9}', '[1 4 9]', '(1,4,9)'])('removes the brackets around %s', (text) => {
  expect(splitTerms(text)).toEqual(['1', '4', '9']);
});

test.each([
  ['1+2+3', ['1', '2', '3']],
  ['−1 + 1/2 − 1 1/3', ['-1', '1/2', '-1 1/3']],
  ['1e-3+2^-1-(1+√2)', ['1e-3', '2^-1', '-(1+√2)']],
  ['1 + 2 +', ['1', '2']],
])('splits the series %s at its signs', (text, expected) => {
  expect(splitTerms(text)).toEqual(expected);
});

test.each([
  ['1 + √2, 3', ['1 + √2', '3']],
  ['1+√2 -3', ['1+√2', '-3']],
  ['(1+√2), (1-√2)', ['(1+√2)', '(1-√2)']],
])('keeps the signs in the terms of the list %s', (text, expected) => {
  expect(splitTerms(text)).toEqual(expected);
});
