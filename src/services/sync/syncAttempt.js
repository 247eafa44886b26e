// One attempt to sync, and the status that results from it.
import { ApiError, hasStatus } from '../../api/ApiError';
import { selectSyncMetadata } from '../../database/syncMetadataQueries';
import { createChangeNotifier } from './changeNotifier';
import { describeSyncError, SKIPPED_RECORDS_MESSAGE } from './messages';
import { runSync } from './syncRun';
import { countUnsyncedRecords } from './unsyncedRecords';

/**
 * @typedef {object} AttemptOutcome
 * @property {Partial<import('../../stores/syncStore').SyncState>} state the changes to the store
 * @property {string} [token] present while the device should listen for events
 * @property {boolean} [shouldRetry]
 * @property {number} [retryAfterMs] the delay that the server demands
 */

/** Returns the status that keeps a sync from starting, or null. */
async function findBlockingStatus({ adapters, stores, notebook }, credentials) {
  const { enabled, question } = stores.sync.getState();
  if (adapters.apiUrl === null) return 'unavailable';
  if (!enabled) return 'off';
  if (!notebook.isPremium()) return 'paused';
  if (!credentials) return 'signInRequired';
  if (question) return 'paused';
  return (await adapters.network.isOnline()) ? null : 'unavailable';
}

const getNextFailureCount = (stores) => stores.sync.getState().failureCount + 1;

async function describeResult({ adapters, stores, notebook }, { question, isComplete }, token) {
  if (question) return { state: { status: 'paused', question, failureCount: 0 } };
  if (!isComplete) return { state: { status: 'syncing', failureCount: 0 }, token };

  const hasSkippedRecords = await notebook.read((connection) => selectSyncMetadata(connection, 'skippingAppVersion'));
  const status = hasSkippedRecords ? { status: 'error', lastError: SKIPPED_RECORDS_MESSAGE } : { status: 'idle' };
  // A record can still be queued: it was saved during the push, or its restamped version was rejected too.
  const shouldRetry = (await notebook.read(countUnsyncedRecords)).pendingCount > 0;
  const failureCount = shouldRetry ? getNextFailureCount(stores) : 0;
  return { state: { ...status, lastSyncAt: adapters.clock.now(), failureCount }, token, shouldRetry };
}

async function describeFailure({ stores, credentialStorage }, error, token) {
  if (hasStatus(error, 401)) {
    await credentialStorage.clear();
    return { state: { status: 'signInRequired' } };
  }
  const lastError = describeSyncError(error);
  if (hasStatus(error, 402)) return { state: { status: 'paused', lastError } };

  if (!(error instanceof ApiError)) console.warn(`Sync failed: ${error.message}`);
  const isUnreachable = hasStatus(error, null) && !error.isTimeout;
  return {
    state: { status: isUnreachable ? 'unavailable' : 'error', lastError, failureCount: getNextFailureCount(stores) },
    token,
    shouldRetry: true,
    retryAfterMs: error.retryAfterMs,
  };
}

/**
 * Syncs if nothing prevents it.
 * @param {object} dependencies the services, `api` and `credentialStorage`
 * @param {{ signal: AbortSignal, hasQueuedRun: () => boolean }} run
 * @returns {Promise<AttemptOutcome | null>} null if signal cancelled the attempt
 */
export async function attemptSync(dependencies, { signal, hasQueuedRun }) {
  const { stores, credentialStorage } = dependencies;
  let credentials = null;
  try {
    credentials = await credentialStorage.load();
    const blockingStatus = await findBlockingStatus(dependencies, credentials);
    if (blockingStatus) return { state: { status: blockingStatus } };

    stores.sync.setState({ status: 'syncing' });
    const result = await runSync({
      ...dependencies,
      accountId: credentials.accountId,
      signal,
      hasQueuedRun,
      notifier: createChangeNotifier(dependencies),
      reportProgress: (progress) => stores.sync.setState({ progress }),
    });
    return await describeResult(dependencies, result, credentials.token);
  } catch (error) {
    return signal.aborted ? null : describeFailure(dependencies, error, credentials?.token);
  }
}
