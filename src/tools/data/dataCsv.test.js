import { runTool } from '../toolRegistry.js';
import { formatCsv } from './dataCsv.js';

const exportCsv = (inputs) => formatCsv(runTool('data', inputs));

test.each([
  {
    valuesText: '5.2 −5.1 5.3',
    name: 'Run "2", warm',
    unit: 'm/s²',
    referenceValue: '−5',
    binCount: '4',
  },
  { valuesText: '520 510 530' },
  { valuesText: '1 2 3' },
  { valuesText: '234' },
  { valuesText: '9,81 cm\n9,79 cm', name: '=1+1' },
  { valuesText: '6.67×10^-11 6.68×10^-11', referenceValue: '6.674e-11' },
])('pasting the CSV of %j back gives the same result', (inputs) => {
  const { answer, dataset, histogram } = runTool('data', inputs);
  expect(runTool('data', { valuesText: exportCsv(inputs) })).toMatchObject({
    answer,
    dataset,
    histogram,
    feedback: { skipped: [] },
  });
});

test('reads the CSV back after a spreadsheet copied it with tabs', () => {
  const valuesText = exportCsv({ valuesText: '5.2 5.1', binCount: '5' }).replaceAll(',', '\t');
  expect(runTool('data', { valuesText }).dataset).toMatchObject({
    values: [5.2, 5.1],
    binCount: 5,
  });
});

test('reads a row that was added below the summary', () => {
  const valuesText = `${exportCsv({ valuesText: '5.2 5.1' })}\n3,5.3`;
  expect(runTool('data', { valuesText }).dataset.values).toEqual([5.2, 5.1, 5.3]);
});

test('a typed reference takes precedence over the one in the CSV', () => {
  const valuesText = exportCsv({ valuesText: '5.2', referenceValue: '5' });
  expect(runTool('data', { valuesText, referenceValue: '6' }).dataset.referenceValue).toBe(6);
});

test('writes a value with more digits than a double holds', () => {
  expect(exportCsv({ valuesText: '0.12345678901234567890123' })).toContain(
    '1,0.12345678901234567890123\n',
  );
});

test('writes the statistics unrounded', () => {
  expect(exportCsv({ valuesText: '1 2' })).toContain(`Mean,1.5\nSample SD,${Math.SQRT1_2}\n`);
});

test('escapes a name and a unit that a spreadsheet would run', () => {
  expect(exportCsv({ valuesText: '1', name: '=A1', unit: '@B2' })).toContain(
    `Name,"'=A1"\nUnit,"'@B2"`,
  );
});
