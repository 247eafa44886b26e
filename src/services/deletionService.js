import { deleteAllRows, deleteExpiredTombstones, selectLatestChildDeletedAt } from '../database/deletionQueries';
import { selectChildEntities, selectEntities, selectLiveEntity } from '../database/recordQueries';
import { selectSyncMetadata } from '../database/syncMetadataQueries';
import { UserFacingError } from '../domain/errors';
import { calculateNextUpdatedAt, calculateTombstoneCutoff, CHILD_RECORD_TYPES } from '../domain/records';
import { getOutputDirectory } from './outputDirectory';

async function selectRestorableEntity(connection, type, id) {
  const [entity] = await selectEntities(connection, type, [id]);
  if (!entity) throw new UserFacingError(`This ${type} can no longer be restored.`);
  return entity;
}

/** Deletes and restores records, and purges what has expired. */
export function createDeletionService({ adapters, notebook, photos }) {
  return {
    /** Tombstones a rig with its sessions and photos. Its variants stay. */
    deleteRig: (rigId) =>
      notebook.write(async (transaction) => {
        const rig = await selectLiveEntity(transaction, 'rig', rigId);
        if (!rig) return;
        // The shared deletedAt identifies this deletion, so it must differ from that of every earlier child tombstone.
        const deletedAt = calculateNextUpdatedAt(
          await notebook.getCorrectedNow(transaction),
          await selectLatestChildDeletedAt(transaction, rigId),
        );
        for (const type of CHILD_RECORD_TYPES) {
          await notebook.saveEntities(
            transaction,
            type,
            await selectChildEntities(transaction, type, rigId),
            deletedAt,
          );
        }
        await notebook.saveEntities(transaction, 'rig', [rig], deletedAt);
      }),

    /** Restores a rig with exactly the sessions and photos that its deletion removed, within the plan limits. */
    restoreRig: (rigId) =>
      notebook.write(async (transaction) => {
        const rig = await selectRestorableEntity(transaction, 'rig', rigId);
        if (rig.deletedAt === null) return;
        const sessions = await selectChildEntities(transaction, 'session', rigId, rig.deletedAt);
        const rigPhotos = await selectChildEntities(transaction, 'photo', rigId, rig.deletedAt);
        await notebook.assertCapacity(transaction, { rigCount: 1, sessionCount: sessions.length });
        await notebook.saveEntities(transaction, 'rig', [rig]);
        await notebook.saveEntities(transaction, 'session', sessions);
        await notebook.saveEntities(transaction, 'photo', rigPhotos);
      }),

    deleteSession: (sessionId) =>
      notebook.write(async (transaction) => {
        const session = await selectLiveEntity(transaction, 'session', sessionId);
        if (!session) return;
        await notebook.saveEntities(transaction, 'session', [session], await notebook.getCorrectedNow(transaction));
      }),

    /** Restores a session of a live rig, within the plan limits. */
    restoreSession: (sessionId) =>
      notebook.write(async (transaction) => {
        const session = await selectRestorableEntity(transaction, 'session', sessionId);
        if (session.deletedAt === null) return;
        if (!(await selectLiveEntity(transaction, 'rig', session.rigId))) {
          throw new UserFacingError('The rig of this session is deleted. Restore the rig first.');
        }
        await notebook.assertCapacity(transaction, { sessionCount: 1 });
        await notebook.saveEntities(transaction, 'session', [session]);
      }),

    /** Purges expired tombstones and unreferenced photo files. A notebook bound to an account keeps unpushed ones. */
    async purgeExpiredTombstones() {
      await notebook.transact(async (transaction) =>
        deleteExpiredTombstones(transaction, {
          cutoffTime: calculateTombstoneCutoff(await notebook.getCorrectedNow(transaction)),
          keepsPending: (await selectSyncMetadata(transaction, 'accountId')) !== null,
        }),
      );
      await photos.removeUnreferencedFiles();
    },

    /** Removes all records, drafts, sync metadata, photo files and export files, without tombstones. Stop sync first. */
    async eraseNotebook() {
      // The export files go first, because the cleanup at launch does not remove them after a process kill.
      await adapters.files.remove(getOutputDirectory(adapters.files));
      await notebook.transact(deleteAllRows);
      notebook.emitChange('erase');
      await photos.removeUnreferencedFiles();
      await photos.removeCachedImages();
    },
  };
}
