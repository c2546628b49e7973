import { layoutFormula } from './layoutFormula.js';

const TEN_TERM_SUM = Array.from({ length: 10 }, (_, index) => `${index + 2}x^{${index + 2}}`).join(
  ' + ',
);

function listGlyphs({ textRuns }) {
  return textRuns.flatMap(({ text, x, y, fontSize, font }) =>
    [...text].map((character, index) => ({ character, x: x[index], y: y[index], fontSize, font })),
  );
}

function findGlyphs(latex, characters, options) {
  const glyphs = listGlyphs(layoutFormula(latex, { fontSize: 20, ...options }));
  return [...characters].map((character) => glyphs.find((glyph) => glyph.character === character));
}

test('stacks a fraction around the baseline', () => {
  const [baseline, numerator, denominator] = findGlyphs('3 + \\frac{1}{2}', '312');
  expect(numerator.y).toBeLessThan(baseline.y);
  expect(denominator.y).toBeGreaterThan(baseline.y);
  expect(numerator.x).toBeCloseTo(denominator.x);
});

test('raises and shrinks an exponent', () => {
  const [base, exponent] = findGlyphs('x^2', 'x2');
  expect(exponent.y).toBeLessThan(base.y);
  expect(exponent.fontSize).toBeLessThan(base.fontSize);
});

test('takes each glyph from a font that has it', () => {
  expect(findGlyphs('x \\approx 2', 'x≈2').map(({ font }) => font)).toEqual([
    'mathItalic',
    'body',
    'math',
  ]);
});

test('shrinks to fit before it breaks a line', () => {
  const [first, last] = findGlyphs('(x - 2)(x - 3)', '23', {
    fontSize: 34,
    minFontSize: 24,
    maxWidth: 170,
  });
  expect(last.y).toBe(first.y);
  expect(first.fontSize).toBeLessThan(34);
});

test.each([TEN_TERM_SUM, `2(${TEN_TERM_SUM})^2`])('breaks %s to fit', (latex) => {
  expect(layoutFormula(latex, { fontSize: 19, maxWidth: 214 }).width).toBeLessThanOrEqual(214);
});

test('prefers to break at a relation', () => {
  const [left, right] = findGlyphs('a + b = c + d + e', 'bc', { maxWidth: 130 });
  expect(right.y).toBeGreaterThan(left.y);
});

test('overflows when a box cannot break', () => {
  const { width } = layoutFormula(`\\frac{${TEN_TERM_SUM}}{2}`, { fontSize: 19, maxWidth: 214 });
  expect(width).toBeGreaterThan(214);
});

test('does not parse the suffix as LaTeX', () => {
  const { textRuns } = layoutFormula('5', { fontSize: 19, suffix: '\\frac{m}^' });
  expect(textRuns.map(({ text }) => text)).toEqual(['5', '\\frac{m}^']);
});
