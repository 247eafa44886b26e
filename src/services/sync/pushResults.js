import { acknowledgeVersions, rejectRecord, restampRecord } from '../../database/pendingRecordQueries';
import { updatePhotoSyncState } from '../../database/photoSyncQueries';
import { storeClockOffset } from './clockOffset';
import { describeRejection } from './messages';
import { storeServerRecords } from './serverRecords';

async function storeFileStates(transaction, photos, results) {
  const listHashes = (hasFile) =>
    photos.filter((_, index) => results[index].hasFile === hasFile).map(({ content }) => content.contentHash);
  await updatePhotoSyncState(transaction, listHashes(true), 'synced');
  await updatePhotoSyncState(transaction, listHashes(false), 'uploading');
}

/** Returns whether a record was restamped, and so is still queued. */
async function storeRejections({ adapters }, transaction, records, { results, serverTime }) {
  let hasRestamp = false;
  for (const [index, { error }] of results.entries()) {
    if (error?.code === 'clock_ahead') {
      await restampRecord(transaction, records[index], { now: serverTime, newWriteId: adapters.crypto.createUuid() });
      hasRestamp = true;
    } else if (error) {
      await rejectRecord(transaction, records[index], describeRejection(error.code));
    }
  }
  return hasRestamp;
}

/**
 * Applies the server's response to a batch of one type, in one transaction.
 * @param {import('./syncRun').RunContext} context
 * @returns {Promise<{ hasRestamp: boolean, hasWinner: boolean }>}
 */
export async function storePushResults(context, type, records, response) {
  const { results, offsetRange } = response;
  const handledRecords = records.filter((_, index) => results[index].status !== 'rejected');
  const winners = results.filter(({ status }) => status === 'superseded').map(({ winner }) => winner);

  const hasRestamp = await context.notebook.transact(async (transaction) => {
    await storeClockOffset(transaction, offsetRange);
    await acknowledgeVersions(transaction, type, handledRecords);
    await storeServerRecords(context, transaction, winners);
    if (type === 'photo') await storeFileStates(transaction, records, results);
    return storeRejections(context, transaction, records, response);
  });
  if (winners.length > 0 || handledRecords.length < records.length) context.notifier.reportChange();
  return { hasRestamp, hasWinner: winners.length > 0 };
}
