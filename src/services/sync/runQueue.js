import { createTaskQueue } from '../../domain/taskQueue';

/**
 * Runs one sync at a time. Requests during a run share one further run.
 * @param {(signal: AbortSignal) => Promise<void>} runSync
 */
export function createRunQueue(runSync) {
  const enqueueTask = createTaskQueue();
  let queuedRun = null;
  let abortController = new AbortController();

  return {
    hasQueuedRun: () => queuedRun !== null,

    /** Resolves when a run that began after this call has ended or is cancelled. */
    requestRun() {
      const { signal } = abortController;
      queuedRun ??= enqueueTask(async () => {
        if (signal.aborted) return;
        queuedRun = null;
        await runSync(signal);
      });
      return queuedRun;
    },

    /** Cancels the current and the queued run, waits until they have ended, and runs task before any later run. */
    interrupt(task) {
      abortController.abort();
      abortController = new AbortController();
      queuedRun = null;
      return enqueueTask(task);
    },
  };
}
