/**
 * @typedef {{ label: string, completedCount: number, totalCount: number }} Progress label is shown to the angler
 * @typedef {{ signal?: AbortSignal, onProgress?: (progress: Progress) => void }} TaskOptions
 */

/**
 * Starts one stage of a long task. Await the returned `advance(count = 1)` after each unit of work: it reports the
 * progress, lets the UI thread run, and rejects once signal is aborted.
 * @param {TaskOptions} options
 */
export function startStage({ signal, onProgress }, label, totalCount) {
  let completedCount = 0;
  onProgress?.({ label, completedCount, totalCount });

  return async function advance(count = 1) {
    completedCount += count;
    onProgress?.({ label, completedCount, totalCount });
    await new Promise((resolve) => setTimeout(resolve, 0));
    // React Native's AbortSignal has no throwIfAborted.
    if (signal?.aborted) throw new Error(`Task aborted: completedCount=${completedCount} totalCount=${totalCount}`);
  };
}
