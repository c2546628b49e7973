import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { layoutFormula } from '../../typesetting/layout/layoutFormula.js';
import { applyDefaultInputs, runTool } from '../toolRegistry.js';

const SINGULAR_MESSAGE = 'Matrix is singular (det = 0); no inverse.';

/** `matrixText` has rows separated by semicolons. A column past the square block is b. */
function runMatrix(operation, matrixText, settings) {
  const rows = matrixText.split('; ').map((row) => row.split(' '));
  const matrixSize = rows.length;
  const cells = rows.map((row) => row.slice(0, matrixSize));
  const rightHandSide = rows.map((row) => row[matrixSize]);
  return runTool('matrix', { operation, matrixSize, cells, rightHandSide }, settings);
}

const formatExpressions = (entries) => entries.map(({ expr }) => formatPlainText(expr));
const formatFacts = (facts) => facts.map(({ label, expr }) => `${label}: ${formatPlainText(expr)}`);

const getSteps = (operation, matrixText) => runMatrix(operation, matrixText).explanation.steps;

describe('inputs', () => {
  test('a blank cell is incomplete', () => {
    expect(runMatrix('determinant', '1 2; 3').status).toBe('incomplete');
  });

  test('Ax = b is incomplete without b', () => {
    expect(runMatrix('solve', '1 2; 3 4').status).toBe('incomplete');
  });

  test('cells are stored as 4×4 text', () => {
    const blankRow = ['', '', '', ''];
    const { cells } = applyDefaultInputs('matrix', { cells: [[1, '2'], null] });
    expect(cells).toEqual([['1', '2', '', ''], blankRow, blankRow, blankRow]);
  });

  test('cells outside the chosen size are not read', () => {
    const cells = ['1 2 ?', '3 4 ?', '? ? ?'].map((row) => row.split(' '));
    expect(runTool('matrix', { matrixSize: 2, cells }).summary).toBe('det A = −2');
  });

  test('an error names its cell', () => {
    expect(runMatrix('inverse', '1 2; 1/0 4').errors).toEqual({
      'cells.1.0': expect.stringContaining('Row 2, column 1'),
    });
  });

  test('expressions are typeset as one matrix', () => {
    expect(Object.keys(runMatrix('inverse', '√2 2; pi 4').readings)).toEqual(['cells']);
  });

  test('4×4 eigenvalues are refused', () => {
    expect(runMatrix('eigenvalues', '1 0 0 0; 0 1 0 0; 0 0 1 0; 0 0 0 1').errors).toEqual({
      matrixSize: 'Eigenvalues need a 2 × 2 or 3 × 3 matrix',
    });
  });

  test('more than 16 different functions are refused', () => {
    const cell = `${'sin('.repeat(17)}1`;
    expect(runMatrix('inverse', `${cell} ${cell}; ${cell} ${cell}`).errors).toEqual({
      cells: expect.stringContaining('at most 16 different functions'),
    });
  });

  test('more than 6 different inverse functions and fractional powers are refused', () => {
    const matrixText = 'atan(2)+2^0.37 atan(3)+3^0.37; atan(5)+5^0.37 atan(7)';
    expect(runMatrix('inverse', matrixText).errors.cells).toMatch('at most 6 different inverse');
  });

  test('entries with thousands of digits are refused', () => {
    expect(runMatrix('inverse', '7^2000 1; 1 3^2000').errors).toEqual({
      form: 'Written out as fractions, the numbers can have 400 digits in all',
    });
  });
});

describe('determinant', () => {
  test.each([
    ['3 8; 4 6', 'det A = −14'],
    ['6 1 1; 4 -2 5; 2 8 7', 'det A = −306'],
    ['1 0 2 -1; 3 0 0 5; 2 1 4 -3; 1 0 5 0', 'det A = 30'],
    ['1 1/2; 1/2 1/3', 'det A = 1/12 ≈ 0.08'],
    ['0.1 0.2 0.3; 0.4 0.5 0.6; 0.7 0.8 0.9', 'det A = 0'],
    ['pi 2; 3 4', 'det A = 4π − 6 ≈ 6.57'],
    ['cos(20°) -sin(20°); sin(20°) cos(20°)', 'det A = 1'],
  ])('of [%s] is %s', (matrixText, expected) => {
    expect(runMatrix('determinant', matrixText).summary).toBe(expected);
  });

  test('lists each cofactor term', () => {
    const { steps } = runMatrix('determinant', '6 1 1; 4 -2 5; 2 8 7').explanation;
    expect(formatExpressions(steps)).toEqual([
      'det A = 6|−2, 5; 8, 7| − 1|4, 5; 2, 7| + 1|4, −2; 2, 8|',
      'M₁₁ = |−2, 5; 8, 7| = (−2) · 7 − 5 · 8 = −54',
      'M₁₂ = |4, 5; 2, 7| = 4 · 7 − 5 · 2 = 18',
      'M₁₃ = |4, −2; 2, 8| = 4 · 8 − (−2) · 2 = 36',
      'det A = 6 · (−54) − 1 · 18 + 1 · 36 = −324 − 18 + 36 = −306',
    ]);
  });

  test('does not work out the minor of a zero entry', () => {
    const formulas = formatExpressions(getSteps('determinant', '2 0 1; 3 -1 4; 0 5 -2'));
    expect(formulas[2]).toBe('0 · M₁₂ = 0');
  });

  test('keeps angles that were typed in degrees', () => {
    const steps = getSteps('determinant', 'cos(20°) -sin(20°); sin(20°) cos(20°)');
    expect(formatExpressions(steps)).toContain('det A = cos²(20°) + sin²(20°) = 1');
  });

  test('that cancels past the working precision is refused, and not shown as 0', () => {
    const matrixText =
      '123456789012345678 6.67e-11 123456789012345678; 3e30 e^-50 3e30; 6.67e-11 e^50 e^-50';
    expect(runMatrix('determinant', matrixText).status).toBe('invalid');
  });

  test('comes with the rank and the trace', () => {
    const { tiles } = runMatrix('determinant', '1 2 3; 4 5 6; 7 8 9').answer;
    expect(formatFacts(tiles)).toEqual(['Rank: 2', 'Trace: 15']);
  });
});

describe('inverse', () => {
  test.each([
    '1 2; 2 4',
    '100.1 200.2 300.3; 400.4 500.5 600.6; 700.7 800.8 900.9',
    '0 0; 0 0',
    '√2 2; 1 √2',
    'pi 3.14159265358979; 1 1',
  ])('[%s] is singular', (matrixText) => {
    const { answer } = runMatrix('inverse', matrixText);
    expect(answer.message).toBe(SINGULAR_MESSAGE);
    expect(answer.lines).toBeUndefined();
  });

  test.each([
    ['2e-6 0; 0 5e-6', 'A⁻¹ = [500000, 0; 0, 200000]'],
    ['1 2 3; 0 1 4; 5 6 0', 'A⁻¹ = [−24, 18, 5; 20, −15, −4; −5, 4, 1]'],
    [
      '0.002 0 0 0; 0 0.002 0 0; 0 0 0.002 0; 0 0 0 0.002',
      'A⁻¹ = [500, 0, 0, 0; 0, 500, 0, 0; 0, 0, 500, 0; 0, 0, 0, 500]',
    ],
    ['cos(30°) -sin(30°); sin(30°) cos(30°)', 'A⁻¹ = [√3/2, 1/2; −1/2, √3/2]'],
    ['1e-6√2 0; 0 1e-6', 'A⁻¹ = [500000√2, 0; 0, 1000000]'],
    ['pi 2; 3 4', 'A⁻¹ ≈ [0.61, −0.30; −0.46, 0.48]'],
  ])('of [%s] is %s', (matrixText, expected) => {
    expect(runMatrix('inverse', matrixText).summary).toBe(expected);
  });

  test('shows the common denominator in front', () => {
    const { lines } = runMatrix('inverse', '4 7; 2 6').answer;
    expect(lines.map(formatPlainText)).toEqual(['A⁻¹ = (1/10)[6, −7; −2, 4]']);
  });

  test.each([
    ['2 1; 1 1', 'A⁻¹ = adj A = [1, −1; −1, 2]'],
    ['0 1; 1 0', '= −adj A = [0, 1; 1, 0]'],
    ['1 2; 3 4', '= −(1/2) adj A = [−2, 1; 3/2, −1/2]'],
    ['1 1/2; 1/2 1/3', '= 12 adj A = [4, −6; −6, 12]'],
    ['0.3 0.8; 0.7 0.2', '= −(1/0.5) adj A = [−0.4, 1.6; 1.4, −0.6]'],
  ])('of [%s] ends with %s', (matrixText, expected) => {
    expect(formatExpressions(getSteps('inverse', matrixText)).pop()).toContain(expected);
  });

  test('in decimals has an equals sign if nothing is rounded', () => {
    expect(formatFacts(runMatrix('inverse', '1 2; 3 4').answer.details)).toContain(
      'In decimals: A⁻¹ = [−2, 1; 1.50, −0.50]',
    );
  });

  test('is explained by cofactors and by row steps', () => {
    const { methods } = runMatrix('inverse', '4 7; 2 6').explanation;
    expect(methods.map(({ label }) => label)).toEqual(['Cofactors', 'Row steps']);
  });

  test.each([
    '1/2 1/3 2/5 1; 3/7 2 1/9 4; 5/6 1/4 3 2/3; 1 7/8 1/5 2',
    '1/2 1/3 2/5 1/7; 3/7 2/9 1/9 4/5; 5/6 1/4 3/8 2/3; 1/9 7/8 1/5 2/7',
    '√2 √3 √5 √7; pi e 1 2; sin(1) 3 √11 1; 2 ln(2) 5 √13',
  ])('of [%s] fits the result card of a 320 pt screen', (matrixText) => {
    const [line] = runMatrix('inverse', matrixText).answer.lines;
    const options = { fontSize: 34, minFontSize: 24, maxWidth: 256 };
    expect(layoutFormula(line, options).width).toBeLessThanOrEqual(options.maxWidth);
  });
});

describe('eigenvalues', () => {
  test.each([
    ['2 0; 0 3', 'λ = 2, 3'],
    ['1 2; 3 4', 'λ = (5 ± √33)/2; λ ≈ −0.37, 5.37'],
    ['0 −1; 1 0', 'λ = ±i'],
    ['0 1 0; 0 0 1; 1 −3 3', 'λ = 1, 1, 1'],
    ['0.01 0 0; 0 0.02 0; 0 0 0.03', 'λ = 0.01, 0.02, 0.03'],
    ['1 0 0; 0 2 0; 0 0 10^9', 'λ = 1, 2, 1000000000'],
    ['1 2 3; 4 5 6; 7 8 10', 'λ ≈ −0.91, 0.20, 16.71'],
    ['2 -1 0; -1 2 -1; 0 -1 2', 'λ = 2, 2 ± √2; λ ≈ 0.59, 2, 3.41'],
    ['0 1 0; 0 0 1; 1 1 0', 'λ ≈ 1.32, −0.66 ± 0.56i'],
    ['1.5 0.3; 0.7 2.2', 'λ ≈ 1.27, 2.43'],
    ['pi 1; 0 e', 'λ = e, π; λ ≈ 2.72, 3.14'],
    ['0 √2 0; 0 0 √2; 12√2 -16√2 7√2', 'λ = 2√2, 2√2, 3√2; λ ≈ 2.83, 2.83, 4.24'],
  ])('of [%s] are %s', (matrixText, expected) => {
    expect(runMatrix('eigenvalues', matrixText).summary).toBe(expected);
  });

  test('a cube root is exact', () => {
    expect(runMatrix('eigenvalues', '0 1 0; 0 0 1; 2 0 0').summary).toMatch(/^λ = ³√2, /);
  });

  test('the roots of λ³ − 3λ + 1 are 2 cos 160°, 2 cos 80° and 2 cos 40° to 8 decimals', () => {
    const { summary } = runMatrix('eigenvalues', '0 1 0; 0 0 1; -1 3 0', { decimals: 8 });
    expect(summary).toBe('λ ≈ −1.87938524, 0.34729636, 1.53208889');
  });

  test.each([
    ['-1.99999999999999999999', 'λ ≈ −2.00, 1.00, 1.00'],
    ['-2.00000000000000000001', 'λ ≈ −2.00, 1.00 ± 5.77 × 10⁻¹¹i'],
  ])('a nearly repeated pair with constant term %s is %s', (constantTerm, expected) => {
    expect(runMatrix('eigenvalues', `0 1 0; 0 0 1; ${constantTerm} 3 0`).summary).toBe(expected);
  });

  test.each([
    ['0 1 0; 0 0 1; 1 −3 3', ['Multiplicity 3, one eigenvector: λ = 1; v = (1, 1, 1)']],
    ['4 1; 2 3', ['Multiplicity 1: λ = 2; v = (−1, 2)', 'Multiplicity 1: λ = 5; v = (1, 1)']],
    ['5 0; 0 5', ['Multiplicity 2, two eigenvectors: λ = 5; v₁ = (1, 0), v₂ = (0, 1)']],
    [
      '3 -2; 4 -1',
      ['Multiplicity 1: λ = 1 + 2i; v = (1 + i, 2)', 'Multiplicity 1: λ = 1 − 2i; v = (1 − i, 2)'],
    ],
  ])('of [%s] come with multiplicities and eigenvectors', (matrixText, expected) => {
    expect(formatFacts(runMatrix('eigenvalues', matrixText).answer.facts)).toEqual(expected);
  });

  test('a defective matrix has a note', () => {
    const { notes } = runMatrix('eigenvalues', '1 1; 0 1').answer;
    expect(notes).toEqual([expect.stringContaining('not diagonalizable')]);
  });

  test('the steps show the characteristic polynomial', () => {
    const { steps } = runMatrix('eigenvalues', '1 2 3; 4 5 6; 7 8 10').explanation;
    expect(formatExpressions(steps)).toContain('λ³ − 16λ² − 12λ + 3 = 0');
  });

  test.each([
    ['integer roots by factoring', '4 1; 2 3', '(λ − 2)(λ − 5) = 0'],
    ['a zero root by a common factor', '1 1 1; 1 1 1; 1 1 1', 'λ²(λ − 3) = 0'],
    ['opposite roots by a square root', '0 1; -4 0', 'λ² = −4'],
    ['other roots by the quadratic formula', '1 1; 1 0', 'λ = (−b ± √Δ)/(2a) = (1 ± √5)/2'],
    [
      'the roots of λ³ − λ − 1 with no substitution',
      '0 1 0; 0 0 1; 1 1 0',
      'λ³ + pλ + q = 0; p = −1, q = −1',
    ],
    ['an eigenvector from its row equation', '4 1; 2 3', 'x = −(1/2)y; v = (−1, 2)'],
    ['a complex eigenvector', '3 -2; 4 -1', 'x = (1/2 + (1/2)i)y; v = (1 + i, 2)'],
    [
      'two eigenvectors of a plane',
      '2 1 1; 1 2 1; 1 1 2',
      'x = −y − z; v₁ = (−1, 1, 0), v₂ = (−1, 0, 1)',
    ],
  ])('the steps find %s', (_, matrixText, expected) => {
    expect(formatExpressions(getSteps('eigenvalues', matrixText))).toContain(expected);
  });

  test('the steps say why they use the cubic formula', () => {
    expect(getSteps('eigenvalues', '1 2 3; 4 5 6; 7 8 10')[3].text).toMatch('no rational root');
  });

  test('a root that cancels past the working precision is refused, and not shown as 0', () => {
    expect(runMatrix('eigenvalues', '1e100 1; 1 2e-100').status).toBe('invalid');
  });
});

describe('Ax = b', () => {
  test('a row step rounds its multiplier if the matrix before it is rounded', () => {
    const steps = getSteps('solve', 'cos(35°) -cos(50°) 0; sin(35°) sin(50°) 200');
    expect(formatExpressions(steps)).toContain(
      'R₁ ← R₁ + 0.78R₂; ≈ [1, 0 | 129.05; 0, 1 | 164.46]',
    );
  });

  test.each([
    ['2 1 -1 8; -3 -1 2 -11; -2 1 2 -3', 'x₁ = 2, x₂ = 3, x₃ = −1'],
    ['0 1 2; 1 0 3', 'x₁ = 3, x₂ = 2'],
    ['1 1 2; 1 1 3', 'No solution'],
    ['1 2 3 6; 4 5 6 15; 7 8 9 24', 'Infinitely many solutions: x₁ = t, x₂ = 3 − 2t, x₃ = t'],
    ['1 2 3 4; 2 4 6 8; 0 0 0 0', 'Infinitely many solutions: x₁ = 4 − 2s − 3t, x₂ = s, x₃ = t'],
    ['0 1 5; 0 2 10', 'Infinitely many solutions: x₁ = t, x₂ = 5'],
    ['√2 1 1; 1 √3 pi', 'x₁ ≈ −0.97, x₂ ≈ 2.38'],
  ])('[%s] gives %s', (matrixText, expected) => {
    expect(runMatrix('solve', matrixText).summary).toBe(expected);
  });
});
