import { StorageFullError } from '@/services/storage/createJsonStorage';
import { createStores } from '@/stores/createStores';

import { createCalculation, createCalculations } from './createCalculation';
import { createFakeServices } from './createFakeServices';
import { createFakeStorage } from './createFakeStorage';

const DRAFT = { id: 'new', tool: 'factor', title: 'New', inputs: { a: '1' }, resultSummary: 'x²' };

function createDataDraft(values) {
  const dataset = { name: 'Run', values, referenceValue: null, binCount: null, unit: null };
  return { ...DRAFT, tool: 'data', inputs: { valuesText: values.join('; ') }, dataset };
}

/** Starts the stores over `storage`, as the app does at launch. */
async function launchStores(storage) {
  const { savedStore, settingsStore } = createStores(createFakeServices({ storage }));
  await savedStore.getState().loadCalculations();
  await settingsStore.getState().loadSettings();
  return { getSaved: savedStore.getState, getSettings: settingsStore.getState };
}

const listTitles = (records) => records.map(({ title }) => title);
const listBackups = (storage) =>
  [...storage.texts].filter(([key]) => key.includes('.backup.')).map(([, text]) => text);

describe('calculations', () => {
  test('are listed newest first', async () => {
    const { getSaved } = await launchStores(
      createFakeStorage({ calculations: createCalculations(2) }),
    );
    await getSaved().saveCalculation(DRAFT);
    expect(listTitles(getSaved().calculations)).toEqual(['New', 'Homework 1', 'Homework 0']);
  });

  test('a save after a rejected read at launch keeps all 50 records', async () => {
    const storage = createFakeStorage({ calculations: createCalculations(50) });
    storage.rejectNextRead('calculations');
    const { getSaved } = await launchStores(storage);
    await getSaved().saveCalculation(DRAFT);
    expect(storage.getStoredValue('calculations').slice(1)).toEqual(createCalculations(50));
  });

  test('a save whose own read is rejected fails and writes nothing', async () => {
    const storage = createFakeStorage({ calculations: createCalculations(50) });
    const { getSaved } = await launchStores(storage);
    storage.rejectNextRead('calculations');
    await expect(getSaved().saveCalculation(DRAFT)).rejects.toThrow('read failure');
    expect(storage.getStoredValue('calculations')).toEqual(createCalculations(50));
  });

  test('each corrupt text is backed up under its own key before the next write', async () => {
    const storage = createFakeStorage({ calculations: createCalculations(3) });
    const firstText = storage.corruptText('calculations');
    const { getSaved } = await launchStores(storage);
    await getSaved().saveCalculation(DRAFT);
    const secondText = storage.corruptText('calculations');
    await getSaved().saveCalculation(DRAFT);
    expect(listBackups(storage)).toEqual([firstText, secondText]);
  });

  test('corrupt text stays in place if its backup fails', async () => {
    const storage = createFakeStorage({ calculations: createCalculations(3) });
    const corruptText = storage.corruptText('calculations');
    const { getSaved } = await launchStores(storage);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await expect(getSaved().saveCalculation(DRAFT)).rejects.toThrow('Disk full');
    expect(storage.texts.get('calculations')).toBe(corruptText);
  });

  test.each([null, {}, 7])('a stored %j starts as an empty list', async (calculations) => {
    const { getSaved } = await launchStores(createFakeStorage({ calculations }));
    expect(getSaved().calculations).toEqual([]);
  });

  test('invalid records are left out of the list and kept in storage', async () => {
    const invalidRecords = [
      null,
      {},
      createCalculation(1, { tool: 'unknown' }),
      createCalculation(2, { inputs: 'text' }),
    ];
    const storage = createFakeStorage({ calculations: invalidRecords });
    const { getSaved } = await launchStores(storage);
    await getSaved().saveCalculation(DRAFT);
    expect(listTitles(getSaved().calculations)).toEqual(['New']);
    expect(storage.getStoredValue('calculations').slice(1)).toEqual(invalidRecords);
  });

  test('20 concurrent saves, renames and deletes each apply', async () => {
    const storage = createFakeStorage({ calculations: createCalculations(40) });
    const { getSaved } = await launchStores(storage);
    const indices = [...Array(20).keys()];
    await Promise.all(
      indices.flatMap((index) => [
        getSaved().saveCalculation({ ...DRAFT, id: `new-${index}`, title: `New ${index}` }),
        getSaved().renameCalculation(`stored-${index}`, `Renamed ${index}`),
        getSaved().deleteCalculation(`stored-${index + 20}`),
      ]),
    );
    const expectedTitles = indices.flatMap((index) => [`New ${index}`, `Renamed ${index}`]);
    expect(listTitles(storage.getStoredValue('calculations')).sort()).toEqual(
      expectedTitles.sort(),
    );
  });

  test('a title is cut to 60 characters', async () => {
    const { getSaved } = await launchStores(createFakeStorage());
    await getSaved().saveCalculation({ ...DRAFT, title: 'x'.repeat(61) });
    expect(listTitles(getSaved().calculations)).toEqual([`${'x'.repeat(59)}…`]);
  });
});

describe('a full store', () => {
  // Each minus sign takes three bytes.
  const calculations = [
    createCalculation(0, { inputs: { a: '−'.repeat(610_000) } }),
    createCalculation(1),
  ];

  test('refuses a save', async () => {
    const { getSaved } = await launchStores(createFakeStorage({ calculations }));
    await expect(getSaved().saveCalculation(DRAFT)).rejects.toThrow(StorageFullError);
  });

  test('still deletes', async () => {
    const { getSaved } = await launchStores(createFakeStorage({ calculations }));
    await getSaved().deleteCalculation('stored-1');
    expect(listTitles(getSaved().calculations)).toEqual(['Homework 0']);
  });
});

describe('a data set', () => {
  async function launchWithDataset() {
    const storage = createFakeStorage();
    const { getSaved } = await launchStores(storage);
    await getSaved().saveCalculation(createDataDraft([5.2, 5.1]));
    return { storage, getSaved };
  }

  test('is stored once, and its calculation holds only its id', async () => {
    const { storage } = await launchWithDataset();
    const [dataset] = storage.getStoredValue('datasets');
    expect(storage.getStoredValue('calculations')[0].inputs).toEqual({ datasetId: dataset.id });
  });

  test('reopens as typed', async () => {
    const { getSaved } = await launchWithDataset();
    expect(await getSaved().readInputs(getSaved().calculations[0])).toMatchObject({
      valuesText: '5.2; 5.1',
    });
  });

  test('is unchanged when the second write of its update fails', async () => {
    const { storage, getSaved } = await launchWithDataset();
    const expectedTexts = new Map(storage.texts);
    storage.rejectNextWrite('calculations');
    await expect(getSaved().saveCalculation(createDataDraft([9]))).rejects.toThrow('write failure');
    expect(storage.texts).toEqual(expectedTexts);
  });

  test('is replaced by an update', async () => {
    const { storage, getSaved } = await launchWithDataset();
    await getSaved().saveCalculation(createDataDraft([9]));
    expect(storage.getStoredValue('datasets').map(({ values }) => values)).toEqual([[9]]);
  });

  test('is deleted with its calculation', async () => {
    const { storage, getSaved } = await launchWithDataset();
    await getSaved().deleteCalculation(DRAFT.id);
    expect(storage.getStoredValue('datasets')).toEqual([]);
  });
});

describe('settings', () => {
  test('persist across launches', async () => {
    const storage = createFakeStorage();
    await (await launchStores(storage)).getSettings().updateSettings({ decimals: 5 });
    expect((await launchStores(storage)).getSettings().settings.decimals).toBe(5);
  });

  test.each(
    [null, [], { decimals: 99, angleUnit: 'grad', haptics: 'yes' }].map((value) => [value]),
  )('a stored %j gives the defaults', async (settings) => {
    const { getSettings } = await launchStores(createFakeStorage({ settings }));
    expect(getSettings().settings).toEqual({ decimals: 2, angleUnit: 'rad', haptics: true });
  });

  test('a change after a rejected read keeps the other stored settings', async () => {
    const storage = createFakeStorage({
      settings: { decimals: 6, angleUnit: 'deg', haptics: true },
    });
    storage.rejectNextRead('settings');
    await (await launchStores(storage)).getSettings().updateSettings({ haptics: false });
    expect(storage.getStoredValue('settings')).toEqual({
      decimals: 6,
      angleUnit: 'deg',
      haptics: false,
    });
  });

  test('a change is reverted when its write fails', async () => {
    const storage = createFakeStorage();
    const { getSettings } = await launchStores(storage);
    storage.rejectNextWrite('settings');
    await expect(getSettings().updateSettings({ decimals: 5 })).rejects.toThrow('write failure');
    expect(getSettings().settings.decimals).toBe(2);
  });
});
