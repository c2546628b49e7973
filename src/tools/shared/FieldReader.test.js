import * as fc from 'fast-check';

import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { layoutFormula } from '../../typesetting/layout/layoutFormula.js';
import { FieldReader } from './FieldReader.js';

const FRAGMENTS = [
  ...'0129xyeπθ+-−*/^()[]|√°=.,²½ ',
  'sin',
  'ln',
  'log_2',
  'tan',
  'acos',
  'floor',
  '×10^',
];

function readConstantField(text) {
  const reader = new FieldReader({ c: text });
  reader.readConstant('c');
  return reader;
}

test.each([
  ['6/', 'c needs a number after the /'],
  ['5 cm', '“cm” in c is not a number or a function'],
  ['50%', "c can't contain “%”"],
  ['1,000', '“1,000” in c could mean 1000 or 1.000. Type the one you mean.'],
  ['√(-4)', 'Outside domain: c is not a real number'],
])('the message for %s names the cause', (text, expected) => {
  expect(readConstantField(text).errors).toEqual({ c: expected });
});

test.each(['−', '6/', '2^', '.', 'si'])('%s counts as half typed', (text) => {
  expect(readConstantField(text).unfinishedFields).toEqual(['c']);
});

test('a blank field is incomplete, not invalid', () => {
  expect(readConstantField(' ')).toMatchObject({ isIncomplete: true, errors: {} });
});

test.each([
  ['1/2pi', '(1/2)π'],
  ['sin^3(2)', 'sin³(2)'],
  ['sin(2)^-1', '(sin(2))⁻¹'],
  ['⁴√5', '⁴√5'],
])('records that %s was read as %s', (text, expected) => {
  expect(formatPlainText(readConstantField(text).readings.c)).toBe(expected);
});

test('any text gives a reading that lays out, a field error, or a blank field', () => {
  const mathTexts = fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 9 })
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.oneof(mathTexts, mathTexts, fc.string({ unit: 'binary' })), (text) => {
      const reader = new FieldReader({ f: text });
      const parsed = reader.readExpression('f', { maxVariableCount: 2, allowsEquation: true });
      if (parsed)
        expect(layoutFormula(reader.readings.f, { fontSize: 18 }).width).toBeGreaterThan(0);
      else if (!reader.isIncomplete) expect(reader.errors.f).toEqual(expect.any(String));
    }),
    { numRuns: 3000 },
  );
});
