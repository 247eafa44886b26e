import { loadPersistedStore } from './loadPersistedStore';

/** Loads the store of the sync status. */
export function loadSyncStore({ keyValueStorage }) {
  return loadPersistedStore(keyValueStorage, 'sync', {
    enabled: false,
    lastSyncAt: null,
    status: 'off',
    lastError: null,
  });
}
