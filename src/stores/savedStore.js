import { createStore } from 'zustand';

import { isValidCalculation } from '@/services/storage/recordSchemas';

function sortNewestFirst(calculations) {
  return calculations
    .map((calculation) => ({ calculation, time: Date.parse(calculation.createdAt) }))
    .sort((left, right) => right.time - left.time)
    .map(({ calculation }) => calculation);
}

/**
 * The valid saved calculations, newest first. `status` is 'loading', 'ready', 'unreadable' (the
 * read was rejected) or 'corrupt'. A change that fails rejects and leaves the state as it was.
 */
export function createSavedStore(repository) {
  return createStore((set) => {
    function setRecords(records, status = 'ready') {
      set({ status, calculations: sortNewestFirst(records.filter(isValidCalculation)) });
    }

    return {
      status: 'loading',
      calculations: [],

      async loadCalculations() {
        set({ status: 'loading' });
        try {
          const { value, isCorrupt } = await repository.readCalculations();
          setRecords(value, isCorrupt ? 'corrupt' : 'ready');
        } catch {
          set({ status: 'unreadable' });
        }
      },
      readInputs: repository.readInputs,
      saveCalculation: (draft) => repository.saveCalculation(draft).then(setRecords),
      renameCalculation: (id, title) => repository.renameCalculation(id, title).then(setRecords),
      deleteCalculation: (id) => repository.deleteCalculation(id).then(setRecords),
    };
  });
}
