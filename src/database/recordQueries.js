// Reads and writes that are the same for rigs, sessions and photos.
import { convertToEntity } from '../domain/records';
import { indexRigs } from './rigIndexQueries';

export const TABLE_NAMES = { rig: 'rigs', session: 'sessions', photo: 'photos' };

/** The columns that parseRecordRow and parseEntityRow read. */
export const RECORD_COLUMNS = 'id, updatedAt, writeId, deletedAt, content';

/** The right side of IN for one parameter that holds a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Converts a row of RECORD_COLUMNS to a record. */
export function parseRecordRow({ id, updatedAt, writeId, deletedAt, content }) {
  return { id, updatedAt, writeId, deletedAt, content: JSON.parse(content) };
}

/** Converts a row of RECORD_COLUMNS to an entity. */
export function parseEntityRow(row) {
  return convertToEntity(parseRecordRow(row));
}

/** Returns the entities with these ids, tombstones included. */
export async function selectEntities(connection, type, ids) {
  const sql = `SELECT ${RECORD_COLUMNS} FROM ${TABLE_NAMES[type]} WHERE id IN ${JSON_LIST}`;
  return (await connection.getAll(sql, [JSON.stringify(ids)])).map(parseEntityRow);
}

/** Returns the entity with this id, or null if it is absent or deleted. */
export async function selectLiveEntity(connection, type, id) {
  const [entity] = await selectEntities(connection, type, [id]);
  return entity?.deletedAt === null ? entity : null;
}

/** Returns the sessions or photos of a rig that have this deletedAt. The default selects the live ones. */
export async function selectChildEntities(connection, type, rigId, deletedAt = null) {
  const order = type === 'photo' ? 'position, id' : 'localTime, id';
  const sql = `SELECT ${RECORD_COLUMNS} FROM ${TABLE_NAMES[type]} WHERE rigId = ? AND deletedAt IS ? ORDER BY ${order}`;
  return (await connection.getAll(sql, [rigId, deletedAt])).map(parseEntityRow);
}

/**
 * Stores each record that is absent or has a later (updatedAt, writeId) than its row. Every record write goes through
 * this function. The caller has validated the content.
 *
 * A record from the server also replaces an acknowledged tombstone with a later version. The server has purged that
 * tombstone and accepted the record since, so keeping the tombstone would leave this device different from the others.
 * @param {import('../domain/records').NotebookRecord[]} records
 * @param {{ isPending: boolean }} options isPending is false for records that come from the server
 * @returns {Promise<number>} the count of stored records
 */
export async function mergeRecords(transaction, type, records, { isPending }) {
  if (records.length === 0) return 0;
  const rows = records.map(({ id, updatedAt, writeId, deletedAt, content }) => [
    id,
    updatedAt,
    writeId,
    deletedAt,
    content,
  ]);
  const { changes } = await transaction.run(
    `INSERT INTO ${TABLE_NAMES[type]} (${RECORD_COLUMNS}, isPending, isSeen, acknowledgedUpdatedAt)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4, ?2, NOT ?2, iif(?2, NULL, value ->> 1)
     FROM json_each(?1) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       updatedAt = excluded.updatedAt,
       writeId = excluded.writeId,
       deletedAt = excluded.deletedAt,
       content = excluded.content,
       isPending = excluded.isPending,
       isSeen = isSeen OR excluded.isSeen,
       acknowledgedUpdatedAt = coalesce(excluded.acknowledgedUpdatedAt, acknowledgedUpdatedAt),
       rejectionMessage = NULL
     WHERE (excluded.updatedAt, excluded.writeId) > (updatedAt, writeId)
       OR (NOT excluded.isPending AND NOT isPending AND deletedAt IS NOT NULL AND excluded.writeId <> writeId)`,
    [JSON.stringify(rows), Number(isPending)],
  );
  if (type === 'rig' && changes > 0) {
    await indexRigs(
      transaction,
      await selectEntities(
        transaction,
        type,
        records.map(({ id }) => id),
      ),
    );
  }
  return changes;
}
