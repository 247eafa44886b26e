import { Zip, ZipPassThrough } from 'fflate';
import { assertWithinLimits } from './backupFormat';

/**
 * Streams a ZIP archive to an open file writer, with one entry in memory at a time. Nothing is compressed: photos make
 * up most of a backup, and deflating the JSON without a JIT takes longer than all the other work on the records.
 */
export function createZipWriter(fileWriter) {
  const pendingChunks = [];
  let totalBytes = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await fileWriter.write(chunk);
  }

  function addBytes(path, bytes) {
    totalBytes += bytes.length;
    entryCount += 1;
    assertWithinLimits({ entryBytes: bytes.length, totalBytes, entryCount });
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
    return flushChunks();
  }

  return {
    addBytes,
    addText: (path, text) => addBytes(path, new TextEncoder().encode(text)),
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
