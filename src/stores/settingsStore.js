import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { parseSettings } from '@/services/storage/recordSchemas';
import { DEFAULT_SETTINGS } from '@/tools/shared/defaultSettings';

const SETTINGS_KEY = 'settings';

/** A change shows at once. If its write fails, it is reverted and `updateSettings` rejects. */
export function createSettingsStore({ runExclusive }) {
  let storedSettings = DEFAULT_SETTINGS;
  const pendingChanges = [];

  return createStore((set, get) => {
    function publishSettings() {
      const settings = Object.assign({}, storedSettings, ...pendingChanges);
      if (!shallow(settings, get().settings)) set({ settings });
    }

    return {
      settings: DEFAULT_SETTINGS,

      async loadSettings() {
        try {
          const { value } = await runExclusive(({ readValue }) => readValue(SETTINGS_KEY, {}));
          storedSettings = parseSettings(value);
          publishSettings();
        } catch {
          // The defaults apply until a change reads the key again.
        }
      },

      async updateSettings(changes) {
        pendingChanges.push(changes);
        publishSettings();
        try {
          const record = await runExclusive(({ updateValue }) =>
            updateValue(SETTINGS_KEY, {}, (previous) => ({
              ...DEFAULT_SETTINGS,
              ...previous,
              ...changes,
            })),
          );
          storedSettings = parseSettings(record);
        } finally {
          pendingChanges.shift();
          publishSettings();
        }
      },
    };
  });
}
