import { parseMatrixText } from './parseMatrixText.js';

const parseToLines = (text) => parseMatrixText(text).map((row) => row.join('|'));

test.each([
  '[[1,2],[3,4]]',
  '[1 2; 3 4]',
  '[1, 2; 3, 4]',
  'A = [1 2;\n     3 4];',
  '{{1, 2}, {3, 4}}',
  'np.array([[1, 2],\n       [3, 4]])',
  '[[1 2]\n [3 4]]',
  '[1,2],[3,4]',
  '[1 2]\n[3 4]',
  '1\t2\r\n3\t4\r\n',
  '1,2\n3,4',
  '1;2\n3;4',
  '  1   2\n\n  3   4\n',
  '1 2; 3 4',
  '$$A = \\begin{pmatrix} 1 & 2 \\\\ 3 & 4 \\end{pmatrix}$$',
  '\\begin{bmatrix}\n1 & 2 \\\\\n3 & 4 \\\\\n\\end{bmatrix}',
])('reads %j', (text) => {
  expect(parseToLines(text)).toEqual(['1|2', '3|4']);
});

test.each([
  ['expressions', '[[1 + √2, cos(30°)], [1/3, -2e-6]]', ['1 + √2|cos(30°)', '1/3|−2e−6']],
  ['decimal commas from a spreadsheet', '1,5\t2\n3\t4,5', ['1,5|2', '3|4,5']],
  ['decimal commas between spaces', '1,5 2,5\n3,5 4,5', ['1,5|2,5', '3,5|4,5']],
  ['blank spreadsheet cells', '\t2\n3\t\n', ['|2', '3|']],
  ['the entries of a copied answer', 'A⁻¹ = [−2, 1; 3/2, −1/2]', ['−2|1', '3/2|−1/2']],
  ['LaTeX fractions', '\\begin{bmatrix}\\frac{1}{2}&2\\\\3&4\\end{bmatrix}', ['1/2|2', '3|4']],
  ['the column behind a bar', '[1, 2 | 5; 3, 4 | 6]', ['1|2|5', '3|4|6']],
])('keeps %s', (_, text, expected) => {
  expect(parseToLines(text)).toEqual(expected);
});

test.each([
  '',
  '12',
  '1 1/2',
  '1 2 3 4',
  '[[1,2],[3]]',
  'two words\nno numbers',
  '(1/2)[1, 2; 3, 4]',
])('finds no matrix in %j', (text) => {
  expect(parseMatrixText(text)).toBeNull();
});
