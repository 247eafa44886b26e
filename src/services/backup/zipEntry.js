import { Inflate, ZipPassThrough } from 'fflate';
import { UserFacingError } from '../../domain/errors';
import { assertWithinLimits, DamagedBackupError } from './backupFormat';
import { locateEntryData, readRange } from './zipDirectory';

const METHODS = { store: 0, deflate: 8 };

/** Deflate expands at most about 1,000 times, so a false size is noticed before 16 MB too many are in memory. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

function inflateBytes(compressedBytes, { path, size }) {
  const bytes = new Uint8Array(size);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    if (length + chunk.length > size) throw new DamagedBackupError(`${path} is larger than its stated size`);
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
    }
  } catch (error) {
    throw error instanceof DamagedBackupError
      ? error
      : new DamagedBackupError(`${path} cannot be unpacked`, { cause: error });
  }
  return bytes;
}

/** Returns the CRC-32 of bytes. fflate exposes it only on an entry. */
export function calculateCrc(bytes) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/**
 * Returns the unpacked bytes of an entry. The caller verifies them, by calculateCrc or by a hash.
 * @param {import('./zipDirectory').ZipEntry} entry
 */
export async function readZipEntry(fileReader, entry) {
  if (entry.isEncrypted) throw new UserFacingError('This ZIP file has a password. Zip the backup again without one.');
  if (!Object.values(METHODS).includes(entry.method)) {
    throw new UserFacingError('This ZIP file uses a compression that Retie cannot read. Zip it again with Deflate.');
  }
  assertWithinLimits({ entryBytes: Math.max(entry.size, entry.compressedSize) });
  const bytes = await readRange(fileReader, await locateEntryData(fileReader, entry), entry.compressedSize);
  return entry.method === METHODS.deflate ? inflateBytes(bytes, entry) : bytes;
}
