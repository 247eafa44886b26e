import { calculateRetryDelayMs } from './backoff';
import { createLiveUpdates } from './liveUpdates';
import { createRunQueue } from './runQueue';
import { attemptSync } from './syncAttempt';
import { countUnsyncedRecords } from './unsyncedRecords';

/** Writes within this time of each other share a sync. */
const WRITE_DEBOUNCE_MS = 300;

const logFailure = (error) => console.warn(`Sync status update failed: ${error.message}`);

/**
 * Decides when a sync runs, and publishes its outcome. Timers and the event socket exist only after `start`.
 * @param {object} dependencies the services, `api` and `credentialStorage`
 */
export function createScheduler(dependencies) {
  const { adapters, stores, notebook } = dependencies;
  const queue = createRunQueue((signal) => runAttempt(signal).catch(logFailure));
  const liveUpdates = createLiveUpdates(dependencies, requestAutomaticRun);
  let isStarted = false;
  let isRateLimited = false;
  let retryTimer = null;
  let debounceTimer = null;

  function requestAutomaticRun() {
    if (!isRateLimited) queue.requestRun();
  }

  function cancelRetry() {
    clearTimeout(retryTimer);
    isRateLimited = false;
  }

  function scheduleRetry(retryAfterMs = 0) {
    const { failureCount } = stores.sync.getState();
    const delayMs = Math.max(calculateRetryDelayMs(failureCount, adapters.getRandomNumber()), retryAfterMs);
    isRateLimited = retryAfterMs > 0;
    retryTimer = setTimeout(queue.requestRun, delayMs);
  }

  async function refreshCounts() {
    const isSignedIn = () => stores.sync.getState().email !== null;
    if (!isSignedIn()) return;
    const counts = await notebook.read(countUnsyncedRecords);
    if (isSignedIn()) stores.sync.setState(counts);
  }

  async function runAttempt(signal) {
    cancelRetry();
    const outcome = await attemptSync(dependencies, { signal, hasQueuedRun: queue.hasQueuedRun });
    if (signal.aborted) return;
    await refreshCounts().catch(logFailure);
    stores.sync.setState({ lastError: null, progress: null, ...outcome.state });

    if (!isStarted) return;
    if (outcome.shouldRetry) scheduleRetry(outcome.retryAfterMs);
    if (outcome.token) liveUpdates.connect(outcome.token);
    else liveUpdates.disconnect();
  }

  function handleNotebookChange({ source }) {
    if (source === 'draft') return;
    refreshCounts().catch(logFailure);
    if (source !== 'local' || !stores.sync.getState().enabled) return;
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(requestAutomaticRun, WRITE_DEBOUNCE_MS);
  }

  function handleEntitlementChange(entitlement, previous) {
    if (entitlement.plan !== previous.plan || entitlement.purchaseRef !== previous.purchaseRef) requestAutomaticRun();
  }

  function stopBackgroundWork() {
    cancelRetry();
    clearTimeout(debounceTimer);
    liveUpdates.disconnect();
  }

  /** Cancels sync, discards its replies in flight, and runs task before the next sync. */
  function interrupt(task) {
    return queue.interrupt(() => {
      stopBackgroundWork();
      return task();
    });
  }

  return {
    requestRun: queue.requestRun,
    interrupt,

    /** Syncs now and on each trigger. Returns the function that stops it. */
    start() {
      isStarted = true;
      const unsubscribeFunctions = [
        notebook.subscribe(handleNotebookChange),
        stores.entitlement.subscribe(handleEntitlementChange),
        adapters.appState.subscribeToForeground(requestAutomaticRun),
        adapters.network.subscribe(requestAutomaticRun),
      ];
      queue.requestRun();

      return () => {
        isStarted = false;
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        stopBackgroundWork();
        return queue.interrupt(() => {});
      };
    },
  };
}
