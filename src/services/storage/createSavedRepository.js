// Saved calculations and their data sets. The stored arrays may hold invalid records, such as
// null, and every change carries those over unchanged.
import { parseDatasetInputs, truncateTitle } from '@/services/storage/recordSchemas';

const CALCULATIONS_KEY = 'calculations';
const DATASETS_KEY = 'datasets';

const findRecord = (records, id) => records.find((record) => record?.id === id);
const omitRecord = (records, id) => records.filter((record) => record?.id !== id);

/** A data set that no calculation refers to only takes up space, so a failure is not reported. */
async function discardDataset({ updateValue }, datasetId) {
  if (datasetId === undefined) return;
  await updateValue(DATASETS_KEY, [], (records) => omitRecord(records, datasetId)).catch(() => {});
}

/** Replaces record `id` with the records that `getReplacements(previous)` returns. */
async function replaceCalculation(transaction, id, getReplacements) {
  let previousDatasetId;
  const calculations = await transaction.updateValue(CALCULATIONS_KEY, [], (records) => {
    const previous = findRecord(records, id);
    previousDatasetId = previous?.inputs?.datasetId;
    const replacements = getReplacements(previous);
    if (!previous) return [...replacements, ...records];
    return records.flatMap((record) => (record === previous ? replacements : [record]));
  });

  const isReferenced = calculations.some(
    (record) => record?.inputs?.datasetId === previousDatasetId,
  );
  if (!isReferenced) await discardDataset(transaction, previousDatasetId);
  return calculations;
}

/** Each method that changes a calculation resolves to the stored array after the change. */
export function createSavedRepository({ runExclusive }, { createId, getCurrentDate }) {
  // A data set is written first and under a new id. If the second write fails, the list is
  // unchanged and the calculation's previous data set is intact.
  async function writeCalculation(
    transaction,
    { id, tool, title, inputs, resultSummary, dataset },
  ) {
    const timestamp = getCurrentDate().toISOString();
    const datasetId = dataset && createId();
    if (dataset) {
      const record = {
        id: datasetId,
        ...dataset,
        name: truncateTitle(dataset.name),
        createdAt: timestamp,
        inputs,
      };
      await transaction.updateValue(DATASETS_KEY, [], (records) => [record, ...records]);
    }

    const fields = {
      id,
      tool,
      title: truncateTitle(title),
      inputs: dataset ? { datasetId } : inputs,
      resultSummary,
    };
    try {
      return await replaceCalculation(transaction, id, (previous) => [
        {
          ...previous,
          ...fields,
          createdAt: previous?.createdAt ?? timestamp,
          updatedAt: timestamp,
        },
      ]);
    } catch (error) {
      await discardDataset(transaction, datasetId);
      throw error;
    }
  }

  function writeTitle(transaction, id, title) {
    const updatedAt = getCurrentDate().toISOString();
    return replaceCalculation(transaction, id, (previous) =>
      previous ? [{ ...previous, title, updatedAt }] : [],
    );
  }

  async function readInputs({ readValue }, { inputs }) {
    if (inputs.datasetId === undefined) return inputs;
    const { value: datasets } = await readValue(DATASETS_KEY, []);
    return parseDatasetInputs(findRecord(datasets, inputs.datasetId));
  }

  return {
    readCalculations: () => runExclusive(({ readValue }) => readValue(CALCULATIONS_KEY, [])),
    readInputs: (calculation) =>
      runExclusive((transaction) => readInputs(transaction, calculation)),
    saveCalculation: (draft) => runExclusive((transaction) => writeCalculation(transaction, draft)),
    renameCalculation: (id, title) =>
      runExclusive((transaction) => writeTitle(transaction, id, title)),
    deleteCalculation: (id) =>
      runExclusive((transaction) => replaceCalculation(transaction, id, () => [])),
  };
}
