// Queries that compare the notebook with the server's state after a complete pull.
import { CHILD_RECORD_TYPES, RECORD_TYPES } from '../domain/records';
import { parseRecordRow, RECORD_COLUMNS, TABLE_NAMES } from './recordQueries';

/** An acknowledged, unchanged row that the pull from the start did not contain. */
const IS_UNSEEN = 'NOT isSeen AND NOT isPending';

const hasChild = (condition) =>
  CHILD_RECORD_TYPES.map(
    (type) => `EXISTS (SELECT 1 FROM ${TABLE_NAMES[type]} WHERE rigId = rigs.id AND ${condition})`,
  ).join(' OR ');

const HAS_REMAINING_LIVE_CHILD = hasChild(`deletedAt IS NULL AND NOT (${IS_UNSEEN})`);

const isRemovable = (type) => (type === 'rig' ? `${IS_UNSEEN} AND NOT (${HAS_REMAINING_LIVE_CHILD})` : IS_UNSEEN);

/** Returns the deleted rigs that have a live session or photo, as records. */
export async function selectDeletedRigsWithLiveChild(connection) {
  const sql = `SELECT ${RECORD_COLUMNS} FROM rigs WHERE deletedAt IS NOT NULL AND (${hasChild('deletedAt IS NULL')})`;
  return (await connection.getAll(sql)).map(parseRecordRow);
}

/** Marks every record as not seen. */
export async function clearSeenMarks(transaction) {
  for (const type of RECORD_TYPES) await transaction.run(`UPDATE ${TABLE_NAMES[type]} SET isSeen = 0`);
}

/** Returns the count of live records, and how many of them deleteUnseenRecords would delete. */
export function countUnseenRecords(connection) {
  const liveRows = RECORD_TYPES.map(
    (type) => `SELECT ${isRemovable(type)} AS isRemovable FROM ${TABLE_NAMES[type]} WHERE deletedAt IS NULL`,
  );
  return connection.getFirst(
    `SELECT count(*) AS recordCount, coalesce(sum(isRemovable), 0) AS removalCount FROM (${liveRows.join(' UNION ALL ')})`,
  );
}

/** Deletes the unseen records without tombstones, except a rig that keeps a live session or photo. */
export async function deleteUnseenRecords(transaction) {
  for (const type of RECORD_TYPES) await transaction.run(`DELETE FROM ${TABLE_NAMES[type]} WHERE ${isRemovable(type)}`);
}

/** Queues the unseen records for a push. An unseen tombstone is not queued, because the server has just purged it. */
export async function queueUnseenRecords(transaction) {
  for (const type of RECORD_TYPES) {
    await transaction.run(
      `UPDATE ${TABLE_NAMES[type]} SET isPending = 1, acknowledgedUpdatedAt = NULL
       WHERE ${IS_UNSEEN} AND deletedAt IS NULL`,
    );
  }
}
