import { JSON_LIST, parseEntityRow, RECORD_COLUMNS } from './recordQueries';
import { TOTALS_COLUMNS } from './rigQueries';

/** Returns the ids of the live rigs, in the order of their names. */
export async function selectRigIdsByName(connection) {
  const rows = await connection.getAll('SELECT rigId FROM rigSummaries WHERE isLive ORDER BY nameSortKey, rigId');
  return rows.map(({ rigId }) => rigId);
}

/** Returns `{ rig, photos, totals }` for each of these rigs, in the order of their names. */
export async function selectRigDetails(connection, rigIds) {
  const parameters = [JSON.stringify(rigIds)];
  const rigRows = await connection.getAll(
    `SELECT ${RECORD_COLUMNS}, ${TOTALS_COLUMNS} FROM rigs JOIN rigSummaries ON rigId = id
     WHERE id IN ${JSON_LIST} ORDER BY nameSortKey, id`,
    parameters,
  );
  const photoRows = await connection.getAll(
    `SELECT ${RECORD_COLUMNS} FROM photos WHERE rigId IN ${JSON_LIST} AND deletedAt IS NULL ORDER BY position, id`,
    parameters,
  );
  const photosByRigId = new Map(rigIds.map((rigId) => [rigId, []]));
  photoRows.map(parseEntityRow).forEach((photo) => photosByRigId.get(photo.rigId).push(photo));

  return rigRows.map(({ id, updatedAt, writeId, deletedAt, content, ...totals }) => ({
    rig: parseEntityRow({ id, updatedAt, writeId, deletedAt, content }),
    photos: photosByRigId.get(id),
    totals,
  }));
}

/** Returns a page of the live sessions of live rigs, earliest first. The cursor is null at both ends. */
export async function selectSessionsByTime(connection, cursor, pageSize) {
  const rows = await connection.getAll(
    `SELECT rowid, localTime, ${RECORD_COLUMNS} FROM sessions
     WHERE deletedAt IS NULL AND (localTime, rowid) > (?, ?)
       AND (SELECT isLive FROM rigSummaries WHERE rigId = sessions.rigId)
     ORDER BY localTime, rowid LIMIT ?`,
    [...(cursor ?? [Number.MIN_SAFE_INTEGER, 0]), pageSize],
  );
  const lastRow = rows[pageSize - 1];
  return { sessions: rows.map(parseEntityRow), nextCursor: lastRow ? [lastRow.localTime, lastRow.rowid] : null };
}
