import { countQueuedRecords, selectRejectedEntities } from '../../database/pendingRecordQueries';
import { countQueuedUploads, selectFailedPhotos } from '../../database/photoSyncQueries';
import { selectEntities } from '../../database/recordQueries';
import { RECORD_TYPES } from '../../domain/records';
import { formatRigName } from '../../domain/rigs';
import { FAILED_UPLOAD_MESSAGE } from './messages';

/**
 * @typedef {object} RejectedRecord a live record or photo file that is on this phone only
 * @property {'rig' | 'session' | 'photo'} type
 * @property {string} id
 * @property {string} rigId the rig itself, or the rig of the session or photo
 * @property {string | null} rigName null if the rig is not on this phone
 * @property {string} message the reason, for the angler
 */

/** @returns {Promise<RejectedRecord[]>} */
export async function selectRejectedRecords(connection) {
  const records = [];
  for (const type of RECORD_TYPES) {
    for (const { id, rigId = id, rejectionMessage } of await selectRejectedEntities(connection, type)) {
      records.push({ type, id, rigId, message: rejectionMessage });
    }
  }
  for (const { id, rigId } of await selectFailedPhotos(connection)) {
    records.push({ type: 'photo', id, rigId, message: FAILED_UPLOAD_MESSAGE });
  }

  const rigIds = records.map(({ rigId }) => rigId);
  const rigs = await selectEntities(connection, 'rig', rigIds);
  const namesById = new Map(rigs.map((rig) => [rig.id, formatRigName(rig)]));
  return records.map((record) => ({ ...record, rigName: namesById.get(record.rigId) ?? null }));
}

/** Returns `{ pendingCount, rejectedCount }` of the sync state. */
export async function countUnsyncedRecords(connection) {
  return {
    pendingCount: (await countQueuedRecords(connection)) + (await countQueuedUploads(connection)),
    rejectedCount: (await selectRejectedRecords(connection)).length,
  };
}
