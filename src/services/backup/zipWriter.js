import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { assertWithinLimits } from './backupFormat';

/** Streams a ZIP archive to an open file writer, with one entry in memory at a time. */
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

  function addEntry(entry, bytes) {
    totalBytes += bytes.length;
    entryCount += 1;
    assertWithinLimits({ entryBytes: bytes.length, totalBytes, entryCount });
    zip.add(entry);
    entry.push(bytes, true);
    return flushChunks();
  }

  return {
    addText: (path, text) => addEntry(new ZipDeflate(path, { level: 1 }), new TextEncoder().encode(text)),

    /** Adds bytes that are already compressed, such as a JPEG. */
    addBytes: (path, bytes) => addEntry(new ZipPassThrough(path), bytes),

    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
