import { selectDeletedRigsWithLiveChild } from '../../database/reconciliationQueries';
import { mergeRecords } from '../../database/recordQueries';
import { formatRigName } from '../../domain/rigs';

/** A writeId that starts with this loses the tie against an edit with the same updatedAt. */
const LOW_WRITE_ID_PREFIX = '00000000';

/**
 * Restores each deleted rig that has a live session or photo, with the lowest version above its tombstone, and adds
 * it to the notices. Only a complete pull shows that the child's own tombstone is not still to come.
 * @param {import('./syncRun').RunContext} context
 */
export async function restoreRigsWithLiveChild({ adapters, stores, notebook, notifier }) {
  const rigs = await notebook.transact(async (transaction) => {
    const restoredRecords = (await selectDeletedRigsWithLiveChild(transaction)).map((tombstone) => ({
      ...tombstone,
      updatedAt: tombstone.updatedAt + 1,
      writeId: LOW_WRITE_ID_PREFIX + adapters.crypto.createUuid().slice(LOW_WRITE_ID_PREFIX.length),
      deletedAt: null,
    }));
    await mergeRecords(transaction, 'rig', restoredRecords, { isPending: true });
    return restoredRecords.map(({ id, content }) => ({ id, name: formatRigName(content) }));
  });
  if (rigs.length === 0) return;

  notifier.reportChange();
  stores.sync.setState(({ restoredRigs }) => ({
    restoredRigs: [...restoredRigs.filter(({ id }) => !rigs.some((rig) => rig.id === id)), ...rigs],
  }));
}
