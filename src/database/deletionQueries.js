import { CHILD_RECORD_TYPES } from '../domain/records';
import { TABLE_NAMES } from './recordQueries';

/** Returns the latest deletedAt among the sessions and photos of a rig, or null. */
export async function selectLatestChildDeletedAt(connection, rigId) {
  const row = await connection.getFirst(
    `SELECT max(deletedAt) AS deletedAt
     FROM (SELECT deletedAt FROM sessions WHERE rigId = ?1 UNION ALL SELECT deletedAt FROM photos WHERE rigId = ?1)`,
    [rigId],
  );
  return row.deletedAt;
}

/**
 * Deletes the tombstones from before cutoffTime. A rig stays while any session or photo refers to it.
 * @param {{ cutoffTime: number, keepsPending: boolean }} options
 */
export async function deleteExpiredTombstones(transaction, { cutoffTime, keepsPending }) {
  const condition = 'deletedAt < ? AND NOT (isPending AND ?)';
  const parameters = [cutoffTime, Number(keepsPending)];
  for (const type of CHILD_RECORD_TYPES) {
    await transaction.run(`DELETE FROM ${TABLE_NAMES[type]} WHERE ${condition}`, parameters);
  }
  await transaction.run(
    `DELETE FROM rigs WHERE ${condition}
       AND NOT EXISTS (SELECT 1 FROM sessions WHERE rigId = rigs.id)
       AND NOT EXISTS (SELECT 1 FROM photos WHERE rigId = rigs.id)`,
    parameters,
  );
}

/** Returns those of contentHashes to which no photo, tombstone or draft refers. */
export async function selectUnreferencedHashes(connection, contentHashes) {
  // draftPhotos has the files that a form imported. The content of a draft also names those of the rig that it edits.
  const rows = await connection.getAll(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM photos WHERE contentHash = value)
       AND value NOT IN (SELECT contentHash FROM draftPhotos)
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(content, value))`,
    [JSON.stringify(contentHashes)],
  );
  return rows.map(({ value }) => value);
}

/** Deletes every row of the notebook, without tombstones. */
export function deleteAllRows(transaction) {
  // rigSummaries goes first, so that the session trigger has no totals to update.
  const tableNames = [
    'rigSummaries',
    'rigSearchTexts',
    'rigTerms',
    ...Object.values(TABLE_NAMES),
    'drafts',
    'draftPhotos',
    'syncMetadata',
  ];
  return transaction.execute(tableNames.map((tableName) => `DELETE FROM ${tableName};`).join('\n'));
}

/** Removes the bytes of deleted rows from the database file and its write-ahead log. It cannot run in a transaction. */
export function compactDatabase(connection) {
  return connection.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
