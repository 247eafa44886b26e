// A notebook is bound to the account whose id is in the metadata key `accountId`.
import { queueAllRecords } from '../../database/pendingRecordQueries';
import { selectSyncMetadata, upsertSyncMetadata } from '../../database/syncMetadataQueries';

/** Forgets what the server was known to hold: everything is pulled and pushed again, and nothing is removed. */
export async function restartSync(transaction) {
  await queueAllRecords(transaction);
  await upsertSyncMetadata(transaction, { cursor: null, epoch: null, isFullPull: false, skippingAppVersion: null });
}

/** Binds the notebook to accountId, or to no account if that is null. The next sync merges the two. */
export function bindNotebook(notebook, accountId) {
  return notebook.transact(async (transaction) => {
    await restartSync(transaction);
    await upsertSyncMetadata(transaction, { accountId });
  });
}

/**
 * Binds the notebook to the signed-in account, unless the angler must choose between merging and replacing.
 * @param {import('./syncRun').RunContext} context
 * @returns {Promise<{ type: 'otherAccount' } | null>} the question to ask
 */
export async function ensureBinding({ notebook, api, signal, accountId }) {
  const boundAccountId = await notebook.read((connection) => selectSyncMetadata(connection, 'accountId'));
  if (boundAccountId === accountId) return null;
  const canMerge = boundAccountId === null || (await api.records.pullPage(null, signal)).isAccountEmpty;
  if (!canMerge) return { type: 'otherAccount' };
  await bindNotebook(notebook, accountId);
  return null;
}
