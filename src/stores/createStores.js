import { createSettingsStore } from '@/stores/settingsStore';

export function createStores(services) {
  return { settingsStore: createSettingsStore(services) };
}
