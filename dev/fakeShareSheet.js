import { createStore } from 'zustand';

/**
 * A stand-in for the system share sheet. `shareText` records its call, which stays open until
 * `settleCall` resolves it with 'shared' or 'dismissed', or rejects it with an Error.
 */
export function createFakeShareSheet() {
  return createStore((set, get) => ({
    calls: [],
    openCall: null,

    shareText: (title, body) =>
      new Promise((resolve, reject) => {
        set({
          calls: [...get().calls, { title, body }],
          openCall: { title, body, resolve, reject },
        });
      }),

    settleCall(result) {
      const { resolve, reject } = get().openCall;
      set({ openCall: null });
      if (result instanceof Error) reject(result);
      else resolve(result);
    },
  }));
}
