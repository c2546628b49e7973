import { createStore } from 'zustand';

/**
 * Which field of a tool screen is being edited, and with which keypad `layout`. The layout 'system'
 * is the system keyboard. Each mounted field registers a handle with `focusInput`, `blurInput`,
 * `selectRange`, `selectAllText`, `applyEdit` and `containerRef`, so that a key reaches it without
 * a render.
 */
export function createEditorStore() {
  const handlesByName = new Map();

  return createStore((set, get) => ({
    /** The visible fields, in the order that Next moves through them. */
    fieldNames: [],
    /** `{ name, keypad, variable }`, or null when no field is being edited. */
    activeField: null,
    layout: null,
    /** The height of the scrolling area between the header and the keypad. */
    scrollAreaHeight: 0,

    registerField(name, handle) {
      handlesByName.set(name, handle);
      return () => {
        if (get().activeField?.name === name) get().stopEditing();
        handlesByName.delete(name);
      };
    },
    getActiveHandle: () => handlesByName.get(get().activeField?.name),
    setLayout: (layout) => set({ layout }),

    startEditing(field) {
      if (get().activeField?.name !== field.name) set({ activeField: field, layout: field.keypad });
    },

    stopEditing() {
      const handle = get().getActiveHandle();
      set({ activeField: null, layout: null });
      handle?.blurInput();
    },

    focusNextField() {
      const nextHandle = handlesByName.get(selectNextFieldName(get()));
      if (!nextHandle) {
        get().stopEditing();
        return;
      }
      nextHandle.focusInput();
      nextHandle.selectAllText();
    },
  }));
}

export function selectNextFieldName({ fieldNames, activeField }) {
  const index = fieldNames.indexOf(activeField?.name);
  return index === -1 ? undefined : fieldNames[index + 1];
}
