import { UserFacingError } from '../../domain/errors';
import { RECORD_TYPES } from '../../domain/records';
import {
  assertWithinLimits,
  createForeignFileError,
  DamagedBackupError,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPhotoFilePath,
  getRecordFilePath,
  MANIFEST_PATH,
  manifestSchema,
  RECORD_FILE_SCHEMAS,
} from './backupFormat';
import { readZipDirectory } from './zipDirectory';
import { calculateCrc, readZipEntry } from './zipEntry';

const OUTSIDE_ROOT_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
const CONTENT_PATH_PATTERN = /^(retie-backup\.json|records\/\w+-\d+\.json|photos\/[0-9a-f]{64}\.jpg)$/;

/** Maps each path of the format to its entry. The root is the directory of the manifest, and other files are ignored. */
function indexEntries(entries) {
  if (entries.some(({ path }) => OUTSIDE_ROOT_PATTERN.test(path))) {
    throw new UserFacingError('This ZIP file is not safe to open: a file in it has a path outside the backup.');
  }
  const manifestEntries = entries.filter(({ path }) => path.split('/').at(-1) === MANIFEST_PATH);
  if (manifestEntries.length === 0) throw createForeignFileError();
  if (manifestEntries.length > 1) throw new UserFacingError('This ZIP file holds several backups. Zip each by itself.');

  const root = manifestEntries[0].path.slice(0, -MANIFEST_PATH.length);
  return new Map(
    entries
      .filter(({ path }) => path.startsWith(root))
      .map((entry) => [entry.path.slice(root.length), entry])
      .filter(([path]) => CONTENT_PATH_PATTERN.test(path)),
  );
}

function assertEntriesWithinLimits(entries) {
  assertWithinLimits({
    entryCount: entries.length,
    entryBytes: entries.reduce((maximum, { size }) => Math.max(maximum, size), 0),
    totalBytes: entries.reduce((sum, { size }) => sum + size, 0),
  });
}

function parseWithSchema(schema, value, path) {
  const { data, error } = schema.safeParse(value);
  if (error) throw new DamagedBackupError(`${path} has an invalid value at “${error.issues[0].path.join('.')}”`);
  return data;
}

/** Checks the layout, version and sizes of the backup that fileReader has open, and returns access to its content. */
export async function openBackup(fileReader, crypto) {
  const entriesByPath = indexEntries(await readZipDirectory(fileReader));

  async function readJson(path) {
    const entry = entriesByPath.get(path);
    if (!entry) throw new UserFacingError(`This backup is incomplete: ${path} is missing.`);
    const bytes = await readZipEntry(fileReader, entry);
    if (calculateCrc(bytes) !== entry.crc) throw new DamagedBackupError(`${path} does not match its checksum`);
    try {
      return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    } catch (error) {
      throw new DamagedBackupError(`${path} is not JSON in UTF-8`, { cause: error });
    }
  }

  const manifest = await readJson(MANIFEST_PATH);
  if (manifest?.format !== FORMAT_NAME) throw createForeignFileError();
  if (manifest.version > FORMAT_VERSION) {
    throw new UserFacingError('This backup is from a newer version of Retie. Update the app, then try again.');
  }
  const { createdAt, recordFileCounts } = parseWithSchema(manifestSchema, manifest, MANIFEST_PATH);
  assertEntriesWithinLimits([...entriesByPath.values()]);

  return {
    createdAt,

    /** The `{ type, path }` of each record file, rigs first. */
    recordFiles: RECORD_TYPES.flatMap((type) =>
      Array.from({ length: recordFileCounts[type] }, (_, index) => ({
        type,
        path: getRecordFilePath(type, index + 1),
      })),
    ),

    /** Returns the validated records of an item of recordFiles. */
    async readRecords({ type, path }) {
      const records = parseWithSchema(RECORD_FILE_SCHEMAS[type], await readJson(path), path);
      return records.map((record) => ({ ...record, deletedAt: null }));
    },

    /** Returns the bytes of a photo, or null if its file is absent, damaged or does not match contentHash. */
    async readPhoto(contentHash) {
      const entry = entriesByPath.get(getPhotoFilePath(contentHash));
      if (!entry) return null;
      const bytes = await readZipEntry(fileReader, entry).catch((error) => {
        if (error instanceof DamagedBackupError) return null;
        throw error;
      });
      return bytes && (await crypto.hashSha256(bytes)) === contentHash ? bytes : null;
    },
  };
}
