import * as fc from 'fast-check';
import Papa from 'papaparse';

import { readValues } from './readValues.js';

const readNumbers = (text, choices) => readValues(text, choices).values.map(({ number }) => number);

test.each([
  ['tabs', 'Trial\tg\n1\t5.2\n2\t5.1\n3\t5.3'],
  ['commas', 'Trial,g\n1,5.2\n2,5.1\n3,5.3'],
  ['semicolons', 'Trial;g\n1;5.2\n2;5.1\n3;5.3'],
  ['quotes', '"Trial","g"\n"1","5.2"\n"2","5.1"\n"3","5.3"'],
  ['no header', '1\t5.2\n2\t5.1\n3\t5.3'],
  ['commas and no header', '1,5.2\n2,5.1\n3,5.3'],
  ['spaces and a remark', '1 5.2\n2 5.1 bumped the table\n3 5.3'],
  ['a numbered list', '1. 5.2\n2. 5.1\n3. 5.3'],
  ['Markdown rules', '| Trial | g |\n|---|---|\n| 1 | 5.2 |\n| 2 | 5.1 |\n| 3 | 5.3 |'],
  ['the index last', '5.2,1\n5.1,2\n5.3,3'],
  ['an unnamed index', ',g\n0,5.2\n1,5.1\n2,5.3'],
  ['unordered identifiers', '117,5.2\n102,5.1\n131,5.3'],
  ['a named time column', 'Time (s),g\n0.3,5.2\n0.7,5.1\n1.6,5.3'],
  ['an unnamed time column', '0 5.2\n0.5 5.1\n1.0 5.3'],
  ['dates', '2024-01-15 10:30 5.2\n2024-01-16 10:30 5.1\n2024-01-17 10:30 5.3'],
  ['dates without a year', '1/15 5.2\n1/16 5.1\n1/17 5.3'],
  ['serial dates', 'Logged,g\n45306.4,5.2\n45307.6,5.1\n45310.3,5.3'],
  ['Unix times', '1700000000,5.2\n1700000061,5.1\n1700000119,5.3'],
  ['row labels', 'Sample,g\nA 7,5.2\nB 9,5.1\nC 4,5.3'],
  ['row labels and row numbers', 'Sample,g\nblank,5.2\n17,5.1\n23,5.3'],
  ['numbered labels', 'Trial 1: 5.2\nTrial 2: 5.1\nTrial 3: 5.3'],
  ['an uncertainty column first', 'Error,g\n0.1,5.2\n0.3,5.1\n0.2,5.3'],
  ['metadata', 'Operator,Ann\nTemperature,25\nSample,g\nA,5.2\nB,5.1\nC,5.3'],
  ['a title and empty cells', 'Report,,\n,,\nTrial,g,\n1,5.2,\n2,5.1,\n3,5.3,\n,,'],
  ['summary rows', 'Sample,g\nA,5.2\nB,5.1\nC,5.3\nMean,5.2\nSD,0.1'],
  ['unnumbered rows at the end', 'Trial,g\n1,5.2\n2,5.1\n3,5.3\n,15.6\nTextbook,5'],
  ['its trials in columns', 'Trial\t1\t2\t3\ng\t5.2\t5.1\t5.3'],
])('presets the measurement column of a table with %s', (description, text) => {
  expect(readNumbers(text)).toEqual([5.2, 5.1, 5.3]);
});

test('reads the measurements of any indexed table, or asks about its commas', () => {
  const measurement = fc.integer({ min: -99_999, max: 99_999 }).map((integer) => integer / 100);
  const table = fc.record({
    numbers: fc.array(measurement, { minLength: 2, maxLength: 20 }),
    delimiter: fc.constantFrom(',', ';', '\t'),
    decimalMark: fc.constantFrom('.', ','),
    quotes: fc.boolean(),
    headerRows: fc.constantFrom([], [['Trial', 'Mass (g)']]),
  });
  fc.assert(
    fc.property(table, ({ numbers, decimalMark, headerRows, ...options }) => {
      const rows = numbers.map((number, index) => [
        index + 1,
        number.toFixed(2).replace('.', decimalMark),
      ]);
      const text = Papa.unparse([...headerRows, ...rows], options);
      fc.pre(readValues(text).error?.code !== 'ambiguousComma');
      expect(readNumbers(text)).toEqual(numbers);
    }),
  );
});

test('presets a time column if it is the only measurement', () => {
  expect(readNumbers('Trial,Time (s)\n1,2.01\n2,2.03')).toEqual([2.01, 2.03]);
});

test('does not fall back on the index column when the measurements are missing', () => {
  expect(readValues('Trial,g\n1,n/a\n2,').error).toEqual({ code: 'noValues' });
});

test.each([
  ['5.2 5.1\n5.3 5.2', 4],
  ['5.2 5.1 5.3\n5.2 5.4 5.1\n5.0', 7],
  ['11 12 13\n14 15 16\n17 18 19\n20 21 22', 12],
  ['1 3 5 2\n2 6 4 1', 8],
  ['Trial 1,Trial 2\n5.2,5.1\n5.3,5.4', 4],
])('reads the grid %j as %i values', (text, expectedCount) => {
  const { values, columns } = readValues(text);
  expect(values).toHaveLength(expectedCount);
  expect(columns.selection).toBe('all');
});

test('reads the chosen column', () => {
  expect(readNumbers('5.2 5.1\n5.3 5.4', { column: 1 })).toEqual([5.1, 5.4]);
});

test('leaves a named index column out of all columns', () => {
  expect(readNumbers('Trial,a,b\n1,5.2,5.1\n2,5.3,5.4', { column: 'all' })).toEqual([
    5.2, 5.1, 5.3, 5.4,
  ]);
});

test('ignores a chosen column that the table lacks', () => {
  expect(readNumbers('1 5.2\n2 5.1', { column: 7 })).toEqual([5.2, 5.1]);
});

test.each([
  ['Trial,g\n1,5.2\n2,\n3,5.3', 'emptyCell'],
  ['Trial,g\n1,5.2\n2,5,1\n3,5.3', 'misalignedRow'],
  ['1 5.2 20\n2 5.1 21\n3 22\n4 5.3 20', 'misalignedRow'],
  ['Trial\t"Length\n(cm)"\n1\tn/a\n2\t5.1', 'notNumber'],
])('lists line 3 of %j as %s', (text, reason) => {
  expect(readValues(text).skipped).toMatchObject([{ lineNumber: 3, reason }]);
});

test('an unpaired quote loses only its own cell', () => {
  expect(readNumbers('1,"5.2\n2,5.1\n3,5.3')).toEqual([5.1, 5.3]);
});
