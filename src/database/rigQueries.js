import { parseEntityRow, RECORD_COLUMNS } from './recordQueries';

/** The columns of rigSummaries that make a Totals object. */
export const TOTALS_COLUMNS =
  'sessionCount, catchCount, biteCount, missCount, confidenceSum, timedMinutes, timedCatchCount';

/** Returns the totals of a stored rig's live sessions. */
export function selectRigTotals(connection, rigId) {
  return connection.getFirst(`SELECT ${TOTALS_COLUMNS} FROM rigSummaries WHERE rigId = ?`, [rigId]);
}

/** Returns the live variants of a rig. */
export async function selectVariants(connection, parentRigId) {
  const sql = `SELECT ${RECORD_COLUMNS} FROM rigs JOIN rigSummaries ON rigId = id
    WHERE parentRigId = ? AND deletedAt IS NULL ORDER BY nameSortKey, id`;
  return (await connection.getAll(sql, [parentRigId])).map(parseEntityRow);
}

/** Returns the counts of live rigs and of their live sessions. */
export function selectUsage(connection) {
  return connection.getFirst(
    'SELECT count(*) AS rigCount, coalesce(sum(sessionCount), 0) AS sessionCount FROM rigSummaries WHERE isLive',
  );
}
