import { FREE_ENTITLEMENT } from '../domain/entitlement';
import { loadPersistedStore } from './loadPersistedStore';
import { createRigFilterStore } from './rigFilterStore';
import { loadSyncStore } from './syncStore';

/** Creates the app's zustand stores, with their saved state. None of them holds notebook records. */
export async function loadStores(adapters) {
  const { keyValueStorage, locale } = adapters;
  const defaultSettings = { hasSeenRulesNotice: false, depthUnit: locale.getDefaultDepthUnit(), rigSort: 'lastUsed' };
  const [settings, entitlement, sync] = await Promise.all([
    loadPersistedStore(keyValueStorage, 'settings', defaultSettings),
    loadPersistedStore(keyValueStorage, 'entitlement', FREE_ENTITLEMENT),
    loadSyncStore(adapters),
  ]);
  return { settings, entitlement, sync, rigFilters: createRigFilterStore() };
}
