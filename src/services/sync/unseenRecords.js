// After the server has purged tombstones that this device never pulled, only a full pull shows what was deleted.
import {
  clearSeenMarks,
  countUnseenRecords,
  deleteUnseenRecords,
  queueUnseenRecords,
} from '../../database/reconciliationQueries';
import { selectSyncMetadata, upsertSyncMetadata } from '../../database/syncMetadataQueries';

/** Makes the next pull start from the beginning. Storing a record from the server marks it as seen. */
export async function beginFullPull(transaction) {
  await clearSeenMarks(transaction);
  await upsertSyncMetadata(transaction, { cursor: null, isFullPull: true, skippingAppVersion: null });
}

/** Ends a complete full pull. The unseen records are removed if shouldRemove, and those that stay are pushed again. */
export async function endFullPull({ notebook, photos }, shouldRemove) {
  await notebook.transact(async (transaction) => {
    if (shouldRemove) await deleteUnseenRecords(transaction);
    await queueUnseenRecords(transaction);
    await upsertSyncMetadata(transaction, { isFullPull: false });
  });
  notebook.emitChange('sync');
  await photos.removeUnreferencedFiles();
}

/**
 * After a complete pull that was a full one, removes the unseen records, unless they are over half of the notebook.
 * @param {import('./syncRun').RunContext} context
 * @returns {Promise<{ type: 'massRemoval', removalCount: number, recordCount: number } | null>} the question to ask
 */
export async function removeUnseenRecords(context) {
  const { notebook } = context;
  if (!(await notebook.read((connection) => selectSyncMetadata(connection, 'isFullPull')))) return null;
  const { removalCount, recordCount } = await notebook.read(countUnseenRecords);
  if (removalCount > recordCount / 2) return { type: 'massRemoval', removalCount, recordCount };
  await endFullPull(context, true);
  return null;
}
