import { countQueuedRecords, PUSH_GROUPS, selectQueuedBatch } from '../../database/pendingRecordQueries';
import { queuePhotosWithLocalFile } from '../../database/photoSyncQueries';
import { selectSyncMetadata } from '../../database/syncMetadataQueries';
import { sendTimedRequest } from './clockOffset';
import { storePushResults } from './pushResults';

const MAX_BATCH_RECORD_COUNT = 500;
/** 256 KB, less the JSON around the records. */
const MAX_BATCH_BYTE_COUNT = 255900;
const MAX_CONCURRENT_BATCH_COUNT = 3;
/** Batches share the connection, so they overlap only after one has shown that several fit in the timeout. */
const MAX_FAST_BATCH_DURATION_MS = 1500;

/** Returns the function that reads the next batch of a group. Each row is in at most one batch. */
function createBatchReader(notebook, group) {
  let afterRowId = 0;
  return () =>
    notebook.read(async (connection) => {
      const limits = { afterRowId, maxRecordCount: MAX_BATCH_RECORD_COUNT, maxByteCount: MAX_BATCH_BYTE_COUNT };
      const { records, lastRowId } = await selectQueuedBatch(connection, group, limits);
      afterRowId = lastRowId ?? afterRowId;
      return records;
    });
}

/** Pushes every queued record of a group once, and returns the outcome of each batch. */
async function pushGroup(context, group, pushBatch) {
  const { clock } = context.adapters;
  const readBatch = createBatchReader(context.notebook, group);
  const outcomes = [];

  async function pushNextBatch() {
    const records = await readBatch();
    if (records.length > 0) outcomes.push(await pushBatch(group.type, records));
    return records.length > 0;
  }

  async function pushRemainingBatches() {
    while (await pushNextBatch());
  }

  const startTime = clock.now();
  if (!(await pushNextBatch())) return outcomes;
  const workerCount = clock.now() - startTime <= MAX_FAST_BATCH_DURATION_MS ? MAX_CONCURRENT_BATCH_COUNT : 1;
  // No batch may outlive the sync, so a failure waits for the other workers.
  const settlements = await Promise.allSettled(Array.from({ length: workerCount }, pushRemainingBatches));
  const failure = settlements.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  return outcomes;
}

/**
 * Pushes the queued records, group by group. A group is complete before the next one starts.
 * @param {import('./syncRun').RunContext} context
 * @returns {Promise<{ hasWinner: boolean }>} hasWinner is true if the server held a later version of any record
 */
export async function pushChanges(context) {
  const { adapters, notebook, photos, api, signal, reportProgress } = context;
  const storedHashes = await photos.listFileHashes();
  await notebook.transact((transaction) => queuePhotosWithLocalFile(transaction, storedHashes));

  const totalCount = await notebook.read(countQueuedRecords);
  if (totalCount === 0) return { hasWinner: false };
  const epoch = await notebook.read((connection) => selectSyncMetadata(connection, 'epoch'));
  let completedCount = 0;
  let hasWinner = false;

  async function pushBatch(type, records) {
    const response = await sendTimedRequest(adapters.clock, () => api.records.pushBatch({ epoch, records }, signal));
    const outcome = await storePushResults(context, type, records, response);
    hasWinner ||= outcome.hasWinner;
    completedCount = Math.min(completedCount + records.length, totalCount);
    reportProgress({ phase: 'push', completedCount, totalCount });
    return outcome;
  }

  for (const group of PUSH_GROUPS) {
    const outcomes = await pushGroup(context, group, pushBatch);
    if (outcomes.some(({ hasRestamp }) => hasRestamp)) await pushGroup(context, group, pushBatch);
  }
  return { hasWinner };
}
