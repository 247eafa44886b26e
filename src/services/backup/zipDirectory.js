// Reads the central directory of a ZIP archive (APPNOTE.TXT 4.3.12 to 4.3.16 and 4.5.3). fflate cannot do this for a
// large file: unzipSync needs the whole archive in memory, and Unzip ends an entry that has a data descriptor at the
// first ZIP signature in its data, which JPEG bytes can contain.
import { UserFacingError } from '../../domain/errors';
import { assertWithinLimits, createForeignFileError, DamagedBackupError } from './backupFormat';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;

/**
 * @typedef {object} ZipEntry
 * @property {string} path with "/" as the separator
 * @property {boolean} isEncrypted
 * @property {number} method the compression method
 * @property {number} crc
 * @property {number} size
 * @property {number} compressedSize
 * @property {number} headerOffset
 */

const createIndexError = (cause) => new DamagedBackupError('its list of files cannot be read', { cause });

/** Returns accessors for little-endian integers. An offset outside bytes throws RangeError. */
function createView(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const getUint32 = (offset) => view.getUint32(offset, true);
  return {
    bytes,
    getUint16: (offset) => view.getUint16(offset, true),
    getUint32,
    getUint64: (offset) => getUint32(offset) + getUint32(offset + 4) * 2 ** 32,
  };
}

/** Returns exactly length bytes of the file, or throws DamagedBackupError if the range is outside it. */
export function readRange(fileReader, offset, length) {
  if (offset + length > fileReader.size) throw createIndexError();
  return fileReader.read(offset, length);
}

async function readHeader(fileReader, offset, { signature, size }) {
  const view = createView(await readRange(fileReader, offset, size));
  if (view.getUint32(0) !== signature) throw createIndexError();
  return view;
}

async function createMissingEndError(fileReader) {
  const isZip = fileReader.size >= 4 && createView(await fileReader.read(0, 4)).getUint32(0) === LOCAL_HEADER.signature;
  return isZip
    ? new UserFacingError('This backup is incomplete: the end of the file is missing. Copy or download it again.')
    : createForeignFileError();
}

async function locateDirectory(fileReader) {
  if (fileReader.size === 0) throw new UserFacingError('This file is empty. Copy or download the backup again.');
  const tailSize = Math.min(fileReader.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTES);
  const tail = createView(await fileReader.read(fileReader.size - tailSize, tailSize));
  const isEndRecord = (offset) =>
    tail.getUint32(offset) === END_RECORD.signature &&
    offset + END_RECORD.size + tail.getUint16(offset + 20) === tailSize;

  let endOffset = tailSize - END_RECORD.size;
  while (endOffset >= 0 && !isEndRecord(endOffset)) endOffset -= 1;
  if (endOffset < 0) throw await createMissingEndError(fileReader);

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset) !== ZIP64_LOCATOR.signature) {
    return { size: tail.getUint32(endOffset + 12), offset: tail.getUint32(endOffset + 16) };
  }
  const zip64End = await readHeader(fileReader, tail.getUint64(locatorOffset + 8), ZIP64_END_RECORD);
  return { size: zip64End.getUint64(40), offset: zip64End.getUint64(48) };
}

/** Replaces each placeholder in values, in order, with the next number of the ZIP64 field among the extra fields. */
function resolveZip64Values(values, extraBytes) {
  if (!values.includes(ZIP64_PLACEHOLDER)) return values;
  const extra = createView(extraBytes);
  let fieldOffset = 0;
  while (extra.getUint16(fieldOffset) !== ZIP64_FIELD_ID) fieldOffset += 4 + extra.getUint16(fieldOffset + 2);
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_PLACEHOLDER ? extra.getUint64(fieldOffset + 4 + 8 * valueIndex++) : value,
  );
}

function parseEntries(directory) {
  const decoder = new TextDecoder();
  const entries = [];
  let offset = 0;
  while (offset < directory.bytes.length) {
    if (directory.getUint32(offset) !== DIRECTORY_HEADER.signature) {
      throw new RangeError(`No central directory header: offset=${offset}`);
    }
    const pathOffset = offset + DIRECTORY_HEADER.size;
    const extraOffset = pathOffset + directory.getUint16(offset + 28);
    const commentOffset = extraOffset + directory.getUint16(offset + 30);
    const [size, compressedSize, headerOffset] = resolveZip64Values(
      [directory.getUint32(offset + 24), directory.getUint32(offset + 20), directory.getUint32(offset + 42)],
      directory.bytes.subarray(extraOffset, commentOffset),
    );
    entries.push({
      // Windows PowerShell writes backslashes.
      path: decoder.decode(directory.bytes.subarray(pathOffset, extraOffset)).replace(/\\/g, '/'),
      isEncrypted: Boolean(directory.getUint16(offset + 8) & 1),
      method: directory.getUint16(offset + 10),
      crc: directory.getUint32(offset + 16),
      size,
      compressedSize,
      headerOffset,
    });
    offset = commentOffset + directory.getUint16(offset + 32);
  }
  return entries;
}

/** @returns {Promise<ZipEntry[]>} the entries of the archive that fileReader has open */
export async function readZipDirectory(fileReader) {
  const { offset, size } = await locateDirectory(fileReader);
  assertWithinLimits({ entryBytes: size });
  const directory = createView(await readRange(fileReader, offset, size));
  try {
    return parseEntries(directory);
  } catch (error) {
    throw createIndexError(error);
  }
}

/** Returns the file offset at which the data of an entry starts. */
export async function locateEntryData(fileReader, { headerOffset }) {
  const header = await readHeader(fileReader, headerOffset, LOCAL_HEADER);
  return headerOffset + LOCAL_HEADER.size + header.getUint16(26) + header.getUint16(28);
}
