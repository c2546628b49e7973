// The fixture is what release 1.0.0 stored. Every later release must open it whole.
import { createStores } from '@/stores/createStores';
import { applyDefaultInputs, runTool } from '@/tools/toolRegistry';

import { createFakeServices } from './createFakeServices';
import { createFakeStorage } from './createFakeStorage';
import fixture from './fixtures/storageVersion1.json';

const { savedStore, settingsStore } = createStores(
  createFakeServices({ storage: createFakeStorage(fixture) }),
);

test('every version 1 calculation is listed', async () => {
  await savedStore.getState().loadCalculations();
  expect(savedStore.getState().calculations).toEqual(fixture.calculations);
});

test('the version 1 settings apply', async () => {
  await settingsStore.getState().loadSettings();
  expect(settingsStore.getState().settings).toEqual(fixture.settings);
});

describe.each(fixture.calculations)('the version 1 $tool record', (calculation) => {
  const readInputs = () => savedStore.getState().readInputs(calculation);

  test('opens with every input as typed', async () => {
    const { inputs: expectedInputs } =
      calculation.tool === 'data' ? fixture.datasets[0] : calculation;
    expect(applyDefaultInputs(calculation.tool, await readInputs())).toMatchObject(expectedInputs);
  });

  test('gives the answer that it was saved with', async () => {
    expect(runTool(calculation.tool, await readInputs()).summary).toBe(calculation.resultSummary);
  });
});
