import { createStore } from 'zustand/vanilla';

/** Creates the store of the Rigs list filters. */
export function createRigFilterStore() {
  return createStore(() => ({}));
}
