import { ApiError, hasStatus } from '../../api/ApiError';
import { InvalidResponseError } from '../../api/recordApi';
import { selectPhotosToTransfer, updatePhotoSyncState } from '../../database/photoSyncQueries';

/** The statuses with which the server refuses one file. A retry of the sync would not help. */
const REFUSAL_STATUSES = [400, 404, 413, 415];

function setSyncState({ notebook }, { contentHash }, syncState) {
  return notebook.transact((transaction) => updatePhotoSyncState(transaction, [contentHash], syncState));
}

async function uploadFile(context, photo, bytes) {
  try {
    await context.api.photos.uploadFile(photo.id, bytes, context.signal);
  } catch (error) {
    if (context.signal.aborted || hasStatus(error, 401) || hasStatus(error, 402)) throw error;
    await setSyncState(context, photo, 'error');
    if (REFUSAL_STATUSES.includes(error.status)) return false;
    throw error;
  }
  await setSyncState(context, photo, 'synced');
  return true;
}

async function downloadFile(context, photo, hasUnreadableFile) {
  const { adapters, api, photos, notifier, signal } = context;
  let bytes;
  try {
    bytes = await api.photos.downloadFile(photo.id, signal);
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    await setSyncState(context, photo, hasUnreadableFile ? 'error' : 'local');
    return false;
  }
  if ((await adapters.crypto.hashSha256(bytes)) !== photo.contentHash) {
    throw new InvalidResponseError(`File of photo ${photo.id} does not match contentHash ${photo.contentHash}`);
  }
  await photos.writeFile(photo.contentHash, bytes);
  await setSyncState(context, photo, 'synced');
  notifier.reportChange();
  return true;
}

/** Uploads a readable file, and otherwise downloads it. Returns whether the file was transferred. */
async function transferFile(context, photo, isStored) {
  const bytes = isStored ? await context.photos.readFile(photo.contentHash) : null;
  return bytes ? uploadFile(context, photo, bytes) : downloadFile(context, photo, isStored);
}

const isLimitedToOneFile = (error) =>
  error instanceof InvalidResponseError || (error instanceof ApiError && error.status >= 500);

/**
 * Uploads the files that the server asked for, and downloads the missing files of live photos. A server fault on one
 * file is thrown after the others are done. The transfers end early when another sync is queued, so that records do
 * not wait for a long run of photos; that sync continues them.
 * @param {import('./syncRun').RunContext} context
 * @returns {Promise<boolean>} false if the transfers ended early
 */
export async function transferPhotos(context) {
  const { notebook, photos, hasQueuedRun, reportProgress } = context;
  const storedHashes = new Set(await photos.listFileHashes());
  const queuedPhotos = await notebook.read((connection) => selectPhotosToTransfer(connection, [...storedHashes]));
  let firstError = null;
  let isTransferred = false;

  for (const [index, photo] of queuedPhotos.entries()) {
    if (isTransferred && hasQueuedRun()) return false;
    reportProgress({ phase: 'photos', completedCount: index, totalCount: queuedPhotos.length });
    try {
      isTransferred = await transferFile(context, photo, storedHashes.has(photo.contentHash));
    } catch (error) {
      if (!isLimitedToOneFile(error)) throw error;
      firstError ??= error;
    }
  }
  if (firstError) throw firstError;
  return true;
}
