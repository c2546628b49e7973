import { createStore } from 'zustand';

import { createJsonStorage } from '@/services/storage/createJsonStorage';
import { createSavedRepository } from '@/services/storage/createSavedRepository';
import { createSavedStore } from '@/stores/savedStore';
import { createSettingsStore } from '@/stores/settingsStore';

export function createStores(services) {
  const jsonStorage = createJsonStorage(services);
  return {
    settingsStore: createSettingsStore(jsonStorage),
    savedStore: createSavedStore(createSavedRepository(jsonStorage, services)),
    // `footerTop` is the window position of the open tool's keypad or buttons, which toasts avoid.
    layoutStore: createStore(() => ({ footerTop: null })),
    // getToolStore fills this map on demand, which keeps the math out of the app's start-up.
    toolStores: new Map(),
  };
}
