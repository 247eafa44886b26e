// The push queue. A row is queued while it has isPending and no rejectionMessage.
import { CHILD_RECORD_TYPES, RECORD_TYPES } from '../domain/records';
import { parseEntityRow, RECORD_COLUMNS, TABLE_NAMES } from './recordQueries';

const IS_QUEUED = 'isPending AND rejectionMessage IS NULL';
const IS_REJECTED = 'isPending AND rejectionMessage IS NOT NULL';

/** An upper bound of the JSON around one record's content in a push. */
const RECORD_OVERHEAD_BYTE_COUNT = 190;

const HAS_NO_QUEUED_CHILD = CHILD_RECORD_TYPES.map(
  (type) => `NOT EXISTS (SELECT 1 FROM ${TABLE_NAMES[type]} WHERE ${IS_QUEUED})`,
).join(' AND ');

/**
 * The order of a push. A deleted rig waits for every session and photo, also for one that is queued during the push:
 * another device would restore the rig if it saw the tombstone beside a live child.
 */
export const PUSH_GROUPS = [
  { type: 'rig', condition: 'deletedAt IS NULL' },
  ...CHILD_RECORD_TYPES.map((type) => ({ type, condition: 'true' })),
  { type: 'rig', condition: `deletedAt IS NOT NULL AND ${HAS_NO_QUEUED_CHILD}` },
];

/** Returns how many of the first records fit in maxByteCount, and 1 if the first alone exceeds it. */
function countFittingRecords(contentByteCounts, maxByteCount) {
  let totalByteCount = 0;
  const overflowIndex = contentByteCounts.findIndex(
    (byteCount) => (totalByteCount += byteCount + RECORD_OVERHEAD_BYTE_COUNT) > maxByteCount,
  );
  return overflowIndex === -1 ? contentByteCounts.length : Math.max(overflowIndex, 1);
}

/**
 * Returns the queued records of a group that follow afterRowId and fit the limits, and at least one if any follows.
 * Each query returns one JSON text, which costs far less than transferring a batch column by column.
 * @returns {Promise<{ records: object[], lastRowId: number | null }>} records have the form of the API
 */
export async function selectQueuedBatch(connection, { type, condition }, { afterRowId, maxRecordCount, maxByteCount }) {
  const queuedRows = `(SELECT rowid AS rowId, ${RECORD_COLUMNS} FROM ${TABLE_NAMES[type]}
    WHERE ${IS_QUEUED} AND ${condition} AND rowid > ?1 ORDER BY rowid LIMIT ?2)`;
  const { byteCountsJson } = await connection.getFirst(
    `SELECT json_group_array(octet_length(content)) AS byteCountsJson FROM ${queuedRows}`,
    [afterRowId, maxRecordCount],
  );
  const { recordsJson, lastRowId } = await connection.getFirst(
    `SELECT max(rowId) AS lastRowId, group_concat(format(
       '{"type":"%s","id":"%s","updatedAt":%d,"writeId":"%s","deletedAt":%s,"content":%s}',
       ?3, id, updatedAt, writeId, coalesce(deletedAt, 'null'), content
     )) AS recordsJson FROM ${queuedRows}`,
    [afterRowId, countFittingRecords(JSON.parse(byteCountsJson), maxByteCount), type],
  );
  return { records: JSON.parse(`[${recordsJson ?? ''}]`), lastRowId };
}

/**
 * Records that the server has accepted these versions. Afterwards a row is pending exactly if it has a later version.
 * @param {{ id: string, updatedAt: number, writeId: string }[]} versions
 */
export async function acknowledgeVersions(transaction, type, versions) {
  if (versions.length === 0) return;
  const hasLaterVersion = '(updatedAt, writeId) > (value ->> 1, value ->> 2)';
  await transaction.run(
    `UPDATE ${TABLE_NAMES[type]} AS record SET
       isPending = ${hasLaterVersion},
       rejectionMessage = iif(${hasLaterVersion}, rejectionMessage, NULL),
       acknowledgedUpdatedAt = value ->> 1,
       isSeen = 1
     FROM json_each(?) WHERE record.id = value ->> 0`,
    [JSON.stringify(versions.map(({ id, updatedAt, writeId }) => [id, updatedAt, writeId]))],
  );
}

/** Gives a row that still has writeId a new version: at now, or just after the last one that the server accepted. */
export function restampRecord(transaction, { type, id, writeId }, { now, newWriteId }) {
  return transaction.run(
    `UPDATE ${TABLE_NAMES[type]} SET updatedAt = max(?, coalesce(acknowledgedUpdatedAt, 0) + 1), writeId = ?
     WHERE id = ? AND writeId = ?`,
    [now, newWriteId, id, writeId],
  );
}

/** Takes a row that still has writeId out of the queue until its next write. */
export function rejectRecord(transaction, { type, id, writeId }, rejectionMessage) {
  const sql = `UPDATE ${TABLE_NAMES[type]} SET rejectionMessage = ? WHERE id = ? AND writeId = ?`;
  return transaction.run(sql, [rejectionMessage, id, writeId]);
}

/** Queues every record and photo file as if no server had seen it. */
export async function queueAllRecords(transaction) {
  for (const type of RECORD_TYPES) {
    await transaction.run(
      `UPDATE ${TABLE_NAMES[type]} SET isPending = 1, acknowledgedUpdatedAt = NULL, rejectionMessage = NULL
       WHERE NOT (${IS_QUEUED} AND acknowledgedUpdatedAt IS NULL)`,
    );
  }
  await transaction.run(`UPDATE photos SET syncState = 'local'`);
}

/** Returns the count of queued records. */
export async function countQueuedRecords(connection) {
  const counts = RECORD_TYPES.map((type) => `(SELECT count(*) FROM ${TABLE_NAMES[type]} WHERE ${IS_QUEUED})`);
  return (await connection.getFirst(`SELECT ${counts.join(' + ')} AS recordCount`)).recordCount;
}

/** Returns the live entities that the server rejected, each with its rejectionMessage. */
export async function selectRejectedEntities(connection, type) {
  const rows = await connection.getAll(
    `SELECT ${RECORD_COLUMNS}, rejectionMessage FROM ${TABLE_NAMES[type]} WHERE ${IS_REJECTED} AND +deletedAt IS NULL`,
  );
  return rows.map((row) => ({ ...parseEntityRow(row), rejectionMessage: row.rejectionMessage }));
}
