import { createStore } from 'zustand';

import { DEFAULT_SETTINGS } from '@/tools/defaultSettings';

export function createSettingsStore() {
  return createStore(() => ({ settings: DEFAULT_SETTINGS }));
}
