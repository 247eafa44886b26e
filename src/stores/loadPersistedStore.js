import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/**
 * Returns a zustand store whose state is loaded from keyValueStorage and saved there on each change.
 * @param {object} [persistOptions] options of zustand's persist middleware, such as `partialize`
 */
export async function loadPersistedStore(keyValueStorage, name, initialState, persistOptions) {
  const store = createStore(
    persist(() => initialState, {
      name: `retie.${name}`,
      storage: createJSONStorage(() => keyValueStorage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
