import * as fc from 'fast-check';

import { readValues } from './readValues.js';

const readNumbers = (text, choices) => readValues(text, choices).values.map(({ number }) => number);
const readSkippedTexts = (text) => readValues(text).skipped.map((entry) => entry.text);

describe('lists', () => {
  test.each([
    '5.2, 5.1, 5.3',
    '5.2,5.1,5.3',
    '5.2;5.1;5.3',
    '5.2\r\n5.1\r\n5.3\r\n',
    '\n5.2\n\n  \n5.1\r5.3',
    '\ufeff5.2\n5.1\n5.3',
    '5.2\u00a05.1\t5.3',
    '5.2, 5.1,\n5.3.',
    '[5.2, 5.1, 5.3]',
    "['5.2', '5.1', '5.3']",
    'c(5.2, 5.1, 5.3)',
    '５．２，5.1，5.3',
    '```\n5.2\n5.1\n5.3\n```',
  ])('reads %j as three values and skips nothing', (text) => {
    expect(readNumbers(text)).toEqual([5.2, 5.1, 5.3]);
    expect(readSkippedTexts(text)).toEqual([]);
  });

  test('reads any decimals back, whatever separates them', () => {
    const numbers = fc.array(fc.double({ noNaN: true, noDefaultInfinity: true }), { minLength: 1 });
    fc.assert(
      fc.property(
        numbers,
        fc.constantFrom(', ', ' ', '\n', '\r\n', ';', '\t'),
        (values, separator) => {
          expect(readNumbers(values.join(separator)).map(String)).toEqual(values.map(String));
        },
      ),
    );
  });
});

describe('numbers', () => {
  test.each([
    ['−5.2', -5.2],
    ['+.5', 0.5],
    ['6.67 x 10^-11', 6.67e-11],
    ['6.67×10^−11', 6.67e-11],
    ['6.67·10⁻¹¹', 6.67e-11],
    ['6.67E-11', 6.67e-11],
    ['10^3', 1000],
    ["1'234.5", 1234.5],
    ['3/4', 0.75],
    ['−1 1/2', -1.5],
    ['π/2', Math.PI / 2],
  ])('reads %j as one value', (text, expected) => {
    expect(readNumbers(text)).toEqual([expected]);
  });

  test.each([
    'abc',
    '0x10',
    '1e999',
    '1e-999',
    'NaN',
    '#DIV/0!',
    '5.l',
    '1.2.3',
    '< 0.1',
    '(5.1)',
    '5.1-',
    '(at 25 C)',
    '2024-01-15',
    '1/15/2024',
    '15.01.2024',
    '15 Jan 2024',
    'Jan 15, 2024',
    '10:30',
    '10:30 AM',
    '3 pm',
    'Trial 2:',
  ])('lists and skips %j', (token) => {
    const text = `5.2, ${token}, 5.3`;
    expect(readNumbers(text)).toEqual([5.2, 5.3]);
    expect(readSkippedTexts(text)).toEqual([token]);
  });

  test('counts blank lines in the line number of skipped text', () => {
    expect(readValues('5.2\r\n\r\nabc\r\n5.3').skipped).toEqual([
      { text: 'abc', lineNumber: 3, reason: 'notNumber' },
    ]);
  });

  test.each([
    ['5.2 ± 0.1', '± 0.1'],
    ['5.2 +/- 0.1', '± 0.1'],
    ['(5.2 ± 0.1) cm', '± 0.1'],
    ['5.2(1)', '(1)'],
  ])('skips the uncertainty of %j', (text, expected) => {
    expect(readNumbers(text)).toEqual([5.2]);
    expect(readSkippedTexts(text)).toEqual([expected]);
  });
});

describe('commas', () => {
  test.each([
    ['1,2,3,4', 'separator', [1, 2, 3, 4]],
    ['120,135,128', 'separator', [120, 135, 128]],
    ['9,81\n9,79\n9,83', 'decimal', [9.81, 9.79, 9.83]],
    ['9,81 9,79 9,83', 'decimal', [9.81, 9.79, 9.83]],
    ['9,81;9,79;9,83', 'decimal', [9.81, 9.79, 9.83]],
    ['9,81\nabc\n10', 'decimal', [9.81, 10]],
    ['1,236\n0,123', 'decimal', [1.236, 0.123]],
    ['1.234,5\n1.236', 'decimal', [1234.5, 1236]],
    ['1\u202f234,5\n1\u202f236,5', 'decimal', [1234.5, 1236.5]],
    ['1,234.5\n1,236.5', 'grouping', [1234.5, 1236.5]],
    ['Trial,g\n1,52\n2,51\n3,53', 'separator', [52, 51, 53]],
    ['g\n1,52\n2,51\n3,53', 'decimal', [1.52, 2.51, 3.53]],
    ['Trial;g\n1;1,234\n2;1,236', 'decimal', [1.234, 1.236]],
    ['1,"1,205.2"\n2,5.25', 'grouping', [1205.2, 5.25]],
  ])('in %j the role is %s', (text, expectedRole, expectedNumbers) => {
    expect(readValues(text).comma.role).toBe(expectedRole);
    expect(readNumbers(text)).toEqual(expectedNumbers);
  });

  test.each([
    '1,234\n1,236',
    '1,52\n2,51\n3,53',
    '9,81, 9,79, 9,83',
    '9,81\n9,79\n9,8,3',
    'Pendulum, run two\n9,81\n9,79',
    '120,135,128\n131,127,140',
  ])('%j is ambiguous', (text) => {
    expect(readValues(text)).toMatchObject({ values: [], error: { code: 'ambiguousComma' } });
  });

  test.each([
    ['decimal', [1.234, 1.236]],
    ['grouping', [1234, 1236]],
    ['separator', [1, 234, 1, 236]],
  ])('the chosen role %s settles ambiguous text', (commaRole, expected) => {
    expect(readNumbers('1,234\n1,236', { commaRole })).toEqual(expected);
  });

  test('ignores a chosen role that does not fit the text', () => {
    expect(readNumbers('5.2,5.1,5.3', { commaRole: 'decimal' })).toEqual([5.2, 5.1, 5.3]);
  });

  test('refuses a point that could be either mark among decimal commas', () => {
    expect(readValues('998,5\n1.002').error).toEqual({
      code: 'ambiguousPoint',
      text: '1.002',
      lineNumber: 2,
    });
  });
});

describe('units', () => {
  test.each([
    ['5.2 cm 5.1 cm', 'cm'],
    ['5.2cm, 5.1cm', 'cm'],
    ['5,2 m/s²\n5,1 m/s²', 'm/s²'],
    ['5.2 N m\n5.1 N m', 'N m'],
    ['5.2% 5.1%', '%'],
    ['Mass (kg)\n5.2\n5.1', 'kg'],
    ['Trial,Length\n-,cm\n1,5.2\n2,5.1', 'cm'],
    ['Pendulum (morning)\n5.2\n5.1', undefined],
    ['5.2 abc 5.1', undefined],
  ])('the unit of %j is %s', (text, expected) => {
    expect(readValues(text).unit).toBe(expected);
    expect(readNumbers(text)).toEqual([5.2, 5.1]);
  });

  test.each(['5.2 cm 53 mm', '5.2 cm 53 mm 5.1'])('refuses the mixed units of %j', (text) => {
    expect(readValues(text).error).toEqual({ code: 'mixedUnits', units: ['cm', 'mm'] });
  });
});

describe('lines that are not data', () => {
  test('skips a title whole', () => {
    const text = 'Trial 2 at 25 C\n5.2\n5.1\n5.3';
    expect(readNumbers(text)).toEqual([5.2, 5.1, 5.3]);
    expect(readSkippedTexts(text)).toEqual(['Trial 2 at 25 C']);
  });

  test.each(['Average 5.15', 'n = 2', 'Trial 2', 'Measured at 25 C', 'Temperature: 25'])(
    'skips %j whole under a list',
    (line) => {
      expect(readSkippedTexts(`5.2\n5.1\n${line}`)).toEqual([line]);
    },
  );

  test('skips a label that ends in a colon whole', () => {
    expect(readNumbers('Trial 2 at 25 C: 5.2, 5.1')).toEqual([5.2, 5.1]);
  });

  test('refuses UTF-16 that was decoded as UTF-8', () => {
    expect(readValues('5\0.\u00002\0').error).toEqual({ code: 'notText' });
  });
});
