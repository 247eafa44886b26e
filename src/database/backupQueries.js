import { parseRecordRow, RECORD_COLUMNS, TABLE_NAMES } from './recordQueries';

const createVisibleCondition = (type) =>
  type === 'rig'
    ? 'deletedAt IS NULL'
    : `deletedAt IS NULL AND (SELECT isLive FROM rigSummaries WHERE rigId = ${TABLE_NAMES[type]}.rigId)`;

/** Returns `{ rig, session, photo }`: the counts of live rigs and of their live sessions and photos. */
export function selectVisibleCounts(connection) {
  return connection.getFirst(
    `SELECT count(*) AS rig, coalesce(sum(sessionCount), 0) AS session,
       (SELECT count(*) FROM photos WHERE ${createVisibleCondition('photo')}) AS photo
     FROM rigSummaries WHERE isLive`,
  );
}

/** Returns a page of the records that selectVisibleCounts counts, in storage order. The first cursor is 0. */
export async function selectVisibleRecords(connection, type, cursor, pageSize) {
  const rows = await connection.getAll(
    `SELECT rowid, ${RECORD_COLUMNS} FROM ${TABLE_NAMES[type]}
     WHERE rowid > ? AND ${createVisibleCondition(type)} ORDER BY rowid LIMIT ?`,
    [cursor, pageSize],
  );
  return { records: rows.map(parseRecordRow), nextCursor: rows.at(-1)?.rowid };
}
