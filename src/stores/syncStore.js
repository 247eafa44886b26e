import { loadPersistedStore } from './loadPersistedStore';

/**
 * Only the sync service writes this state.
 * @typedef {object} SyncState
 * @property {boolean} enabled the toggle in Settings
 * @property {'off' | 'idle' | 'syncing' | 'error' | 'unavailable' | 'signInRequired' | 'paused'} status
 *   `error`: a timeout, a server fault or a local fault; a retry is scheduled.
 *   `unavailable`: the phone is offline (lastError is null), the server is unreachable, or the build has no API address.
 *   `paused`: the subscription has lapsed, or `question` waits for its answer.
 * @property {string | null} email the account's address, also while `signInRequired`; null when signed out
 * @property {number | null} lastSyncAt the device time of the last complete sync
 * @property {string | null} lastError a sentence for the angler
 * @property {number} pendingCount records and photo files that wait to be sent; 0 when signed out
 * @property {number} rejectedCount the length of `sync.listRejectedRecords()`; 0 when signed out
 * @property {SyncProgress | null} progress null unless a sync is transferring something
 * @property {SyncQuestion | null} question
 * @property {{ id: string, name: string }[]} restoredRigs deleted rigs that came back because another device added a
 *   session or photo to them, until `sync.dismissRestoredRigs()`
 * @property {boolean} isReceiptVerified whether the server has seen this device's receipt since the sign-in
 * @property {number} failureCount consecutive syncs that failed or left changes queued, which set the retry delay
 */

/** @typedef {{ phase: 'pull' | 'push' | 'photos', completedCount: number, totalCount: number | null }} SyncProgress */

/**
 * `otherAccount`: the notebook was last synced with a different account, and this one has records too. Replacing the
 * notebook loses pendingCount + rejectedCount changes.
 * `massRemoval`: removalCount of the notebook's recordCount live records were deleted elsewhere over 30 days ago.
 * @typedef {{ type: 'otherAccount' } | { type: 'massRemoval', removalCount: number, recordCount: number }} SyncQuestion
 */

/** Loads the store of the sync status. */
export async function loadSyncStore({ keyValueStorage, apiUrl }) {
  /** @type {SyncState} */
  const initialState = {
    enabled: false,
    status: 'off',
    email: null,
    lastSyncAt: null,
    lastError: null,
    pendingCount: 0,
    rejectedCount: 0,
    progress: null,
    question: null,
    restoredRigs: [],
    isReceiptVerified: false,
    failureCount: 0,
  };
  const store = await loadPersistedStore(keyValueStorage, 'sync', initialState, {
    partialize: ({ status, lastError, progress, question, ...persistedState }) => persistedState,
  });
  store.setState(({ enabled }) => ({ status: apiUrl === null ? 'unavailable' : enabled ? 'idle' : 'off' }));
  return store;
}
