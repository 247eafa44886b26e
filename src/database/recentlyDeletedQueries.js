import { parseEntityRow } from './recordQueries';

const createRangeCondition = (table) => `${table}.deletedAt > ?1 AND (${table}.deletedAt, ${table}.id) < (?2, ?3)`;

const selectRecordColumns = (table) =>
  `${table}.id AS id, ${table}.updatedAt, ${table}.writeId, ${table}.deletedAt AS deletedAt, ${table}.content`;

// A session that shares its rig's deletedAt was deleted with the rig, and is restored with it.
const DELETED_RECORDS_SQL = `
  SELECT 'rig' AS type, ${selectRecordColumns('rigs')},
    (SELECT count(*) FROM sessions WHERE rigId = rigs.id AND sessions.deletedAt = rigs.deletedAt) AS sessionCount
  FROM rigs WHERE ${createRangeCondition('rigs')}
  UNION ALL
  SELECT 'session', ${selectRecordColumns('sessions')}, NULL
  FROM sessions CROSS JOIN rigs ON rigs.id = sessions.rigId
  WHERE ${createRangeCondition('sessions')} AND rigs.deletedAt IS NOT sessions.deletedAt
  ORDER BY deletedAt DESC, id DESC LIMIT ?4`;

/**
 * Returns the rigs and the separately deleted sessions that were deleted after cutoffTime, latest first.
 * @param {{ cutoffTime: number, cursor: { deletedAt: number, id: string } | null, limit: number }} options
 * @returns {Promise<{ type: 'rig' | 'session', entity: object, sessionCount: number | null }[]>}
 */
export async function selectDeletedRecords(connection, { cutoffTime, cursor, limit }) {
  const { deletedAt, id } = cursor ?? { deletedAt: Number.MAX_SAFE_INTEGER, id: '' };
  const rows = await connection.getAll(DELETED_RECORDS_SQL, [cutoffTime, deletedAt, id, limit]);
  return rows.map((row) => ({ type: row.type, entity: parseEntityRow(row), sessionCount: row.sessionCount }));
}
