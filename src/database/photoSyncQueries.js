// The state of photo files. All photos with one contentHash share a file, so they change state together.
//   local      the server is not known to hold the file
//   uploading  the server asked for the file
//   synced     the server holds the file
//   error      the upload failed, or the file is unreadable
import { JSON_LIST, parseEntityRow, RECORD_COLUMNS } from './recordQueries';

// The first term lets SQLite use the partial index photosUnsynced.
const hasSyncState = (syncState) => `syncState <> 'synced' AND syncState = '${syncState}'`;

/** Sets the syncState of every photo with one of contentHashes. */
export function updatePhotoSyncState(transaction, contentHashes, syncState) {
  const sql = `UPDATE photos SET syncState = ? WHERE contentHash IN ${JSON_LIST}`;
  return transaction.run(sql, [syncState, JSON.stringify(contentHashes)]);
}

/** Queues the photos in state `local` whose file is on this device. Their push results tell whether to upload it. */
export function queuePhotosWithLocalFile(transaction, storedHashes) {
  return transaction.run(
    `UPDATE photos SET isPending = 1 WHERE ${hasSyncState('local')} AND NOT isPending AND contentHash IN ${JSON_LIST}`,
    [JSON.stringify(storedHashes)],
  );
}

/** Returns `{ id, contentHash }` of one acknowledged photo for each file to upload or download, failed uploads last. */
export function selectPhotosToTransfer(connection, storedHashes) {
  return connection.getAll(
    `SELECT id, contentHash, min(rowid) AS firstRowId FROM photos
     WHERE acknowledgedUpdatedAt IS NOT NULL
       AND (syncState IN ('uploading', 'error') OR (deletedAt IS NULL AND contentHash NOT IN ${JSON_LIST}))
     GROUP BY contentHash ORDER BY syncState = 'error', firstRowId`,
    [JSON.stringify(storedHashes)],
  );
}

/** Returns the count of files whose record is pushed and whose upload is not finished. */
export async function countQueuedUploads(connection) {
  const sql = `SELECT count(DISTINCT contentHash) AS fileCount FROM photos WHERE ${hasSyncState('uploading')} AND NOT isPending`;
  return (await connection.getFirst(sql)).fileCount;
}

/** Returns the live, pushed photos in state `error`. */
export async function selectFailedPhotos(connection) {
  const sql = `SELECT ${RECORD_COLUMNS} FROM photos WHERE ${hasSyncState('error')} AND NOT isPending AND deletedAt IS NULL`;
  return (await connection.getAll(sql)).map(parseEntityRow);
}
