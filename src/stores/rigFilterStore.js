import { createStore } from 'zustand/vanilla';
import { EMPTY_RIG_FILTERS } from '../domain/rigFilters';

/** Creates the store of the Rigs list filters. It is not persisted, so each launch shows every rig. */
export function createRigFilterStore() {
  return createStore(() => EMPTY_RIG_FILTERS);
}
