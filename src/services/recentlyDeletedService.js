import { millisecondsInDay } from 'date-fns/constants';
import { selectDeletedRecords } from '../database/recentlyDeletedQueries';
import { selectEntities } from '../database/recordQueries';
import { TOMBSTONE_RETENTION_DAYS } from '../domain/limits';
import { calculateTombstoneCutoff } from '../domain/records';

const PAGE_SIZE = 30;

/**
 * @typedef {object} DeletedItem
 * @property {string} id
 * @property {object} rig the deleted rig, or the rig of the deleted session
 * @property {object | null} session null if the item is a rig
 * @property {number | null} sessionCount the sessions that were deleted with the rig
 * @property {number} remainingDayCount
 */

/** Lists the records that can be restored. */
export function createRecentlyDeletedService({ notebook }) {
  async function selectPage(connection, cursor) {
    const cutoffTime = calculateTombstoneCutoff(await notebook.getCorrectedNow(connection));
    const records = await selectDeletedRecords(connection, { cutoffTime, cursor, limit: PAGE_SIZE });
    const rigIds = records.filter(({ type }) => type === 'session').map(({ entity }) => entity.rigId);
    const rigsById = new Map((await selectEntities(connection, 'rig', rigIds)).map((rig) => [rig.id, rig]));

    const items = records.map(({ type, entity, sessionCount }) => ({
      id: entity.id,
      rig: type === 'rig' ? entity : rigsById.get(entity.rigId),
      session: type === 'session' ? entity : null,
      sessionCount,
      // deletedAt can be later than now, after a change of the device time.
      remainingDayCount: Math.min(
        Math.ceil((entity.deletedAt - cutoffTime) / millisecondsInDay),
        TOMBSTONE_RETENTION_DAYS,
      ),
    }));
    const lastEntity = records[PAGE_SIZE - 1]?.entity;
    return { items, nextCursor: lastEntity ? { deletedAt: lastEntity.deletedAt, id: lastEntity.id } : null };
  }

  return {
    /** @returns {Promise<{ items: DeletedItem[], nextCursor: object | null }>} the latest deletions first */
    listDeletedItems: (cursor = null) => notebook.read((connection) => selectPage(connection, cursor)),
  };
}
