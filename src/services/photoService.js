import { selectUnreferencedHashes } from '../database/deletionQueries';
import { insertDraftPhoto } from '../database/draftQueries';
import { isStorageFull, UserFacingError } from '../domain/errors';
import { MAX_PHOTO_EDGE_PIXELS } from '../domain/limits';

const JPEG_QUALITY = 0.85;
const FILE_EXTENSION = '.jpg';

/** Returns whether the last marker of JPEG bytes is the end-of-image marker. */
const isCompleteJpeg = (bytes) => bytes[bytes.lastIndexOf(0xff) + 1] === 0xd9;

/** Keeps the photo files. A file is named by the SHA-256 of its bytes, so variants share it. */
export function createPhotoService({ adapters, notebook }) {
  const { crypto, files, images } = adapters;

  // The iOS document directory moves on app updates, so no URI is stored.
  const getDirectoryUri = () => `${files.getDocumentDirectory()}photos/`;
  const getFileUri = (contentHash) => `${getDirectoryUri()}${contentHash}${FILE_EXTENSION}`;

  /** Stores the bytes of a file to which a photo row or a draft already refers. */
  const writeFile = (contentHash, bytes) => files.writeBytes(getFileUri(contentHash), bytes);

  /** Returns the hashes of all stored files. */
  async function listFileHashes() {
    const fileNames = await files.listNames(getDirectoryUri());
    return fileNames
      .filter((name) => name.endsWith(FILE_EXTENSION))
      .map((name) => name.slice(0, -FILE_EXTENSION.length));
  }

  /**
   * Returns the bytes of an image as an upright JPEG without metadata, whose long edge is at most maxEdgePixels, or null
   * if the image is unreadable. Rejects if the disk is full.
   */
  async function encodeJpeg(imageUri, maxEdgePixels, quality = JPEG_QUALITY) {
    const temporaryUri = await images.saveAsJpeg(imageUri, { maxEdgePixels, quality }).catch((error) => {
      if (isStorageFull(error)) throw error;
      return null;
    });
    if (!temporaryUri) return null;
    const bytes = await files.readBytes(temporaryUri);
    await files.remove(temporaryUri);
    // On Android, expo-image-manipulator ignores the result of Bitmap.compress, so a failed write gives a truncated file.
    if (!isCompleteJpeg(bytes))
      throw new UserFacingError('A photo could not be saved. Free up some space, then try again.');
    return bytes;
  }

  /** Stores JPEG bytes for the draft with this key, and returns their hash. */
  async function storeForDraft(draftKey, bytes) {
    const contentHash = await crypto.hashSha256(bytes);
    // The reference comes first, or a concurrent cleanup could remove the new file.
    await notebook.transact((transaction) => insertDraftPhoto(transaction, draftKey, contentHash));
    await writeFile(contentHash, bytes);
    return contentHash;
  }

  return {
    writeFile,
    listFileHashes,
    encodeJpeg,
    storeForDraft,

    /** Returns a URI that an image view can load, or null if the file is not on this device. */
    getLocalUri: (contentHash) => files.resolveUri(getFileUri(contentHash)),

    /** Returns the bytes of a file, or null if it is missing, unreadable or does not match its hash. */
    async readFile(contentHash) {
      const bytes = await files.readBytes(getFileUri(contentHash)).catch(() => null);
      return bytes && (await crypto.hashSha256(bytes)) === contentHash ? bytes : null;
    },

    /** Re-encodes a picked image, stores it for the draft with this key, and returns `{ id, contentHash, caption }`. */
    async importPhoto(draftKey, imageUri) {
      const bytes = await encodeJpeg(imageUri, MAX_PHOTO_EDGE_PIXELS);
      if (!bytes) throw new UserFacingError('This photo could not be read. Try another one.');
      return { id: crypto.createUuid(), contentHash: await storeForDraft(draftKey, bytes), caption: null };
    },

    /** Removes the copies that an interrupted import left in the cache. They still hold their EXIF location. */
    async removeCachedImages() {
      for (const name of adapters.imageCacheDirectoryNames) await files.remove(`${files.getCacheDirectory()}${name}/`);
    },

    /** Removes the files to which no photo, tombstone or draft refers. The default is to check every file. */
    async removeUnreferencedFiles(contentHashes) {
      const candidateHashes = contentHashes ?? (await listFileHashes());
      // Removal happens inside the database task, so that no reference can be added after the check.
      await notebook.read(async (connection) => {
        for (const contentHash of await selectUnreferencedHashes(connection, candidateHashes)) {
          await files.remove(getFileUri(contentHash));
        }
      });
    },
  };
}
