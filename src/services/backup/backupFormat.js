// The layout and the limits of a backup file. docs/file-formats.md describes them.
import { z } from 'zod';
import { UserFacingError } from '../../domain/errors';
import { CONTENT_SCHEMAS, idSchema, timestampSchema } from '../../domain/schemas';
import { formatInteger } from '../../domain/text';

/** The `format` of the manifest. */
export const FORMAT_NAME = 'retie-backup';
/** The version that this release writes, and the latest that it reads. */
export const FORMAT_VERSION = 1;
/** Relative to the root of the backup. */
export const MANIFEST_PATH = 'retie-backup.json';

const MEGABYTE = 1024 * 1024;
const GIGABYTE = 1024 * MEGABYTE;
/** The unpacked size of one file in a backup. */
export const MAX_ENTRY_BYTES = 40 * MEGABYTE;
const MAX_TOTAL_BYTES = 32 * GIGABYTE;
const MAX_ENTRY_COUNT = 100000;

/** The largest valid record has under 170 KB of JSON, so a file of this many stays below MAX_ENTRY_BYTES. */
export const RECORDS_PER_FILE = 200;

/** Returns the path of a record file. The first fileNumber of each type is 1. */
export const getRecordFilePath = (type, fileNumber) => `records/${type}s-${fileNumber}.json`;

/** Returns the path of a photo file. */
export const getPhotoFilePath = (contentHash) => `photos/${contentHash}.jpg`;

const fileCountSchema = z.int().min(0).max(MAX_ENTRY_COUNT);

/** The manifest, without its `format`. */
export const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  recordFileCounts: z.object({ rig: fileCountSchema, session: fileCountSchema, photo: fileCountSchema }),
});

/** The schema of a record file, for each record type. */
export const RECORD_FILE_SCHEMAS = Object.fromEntries(
  Object.entries(CONTENT_SCHEMAS).map(([type, content]) => [
    type,
    z.array(z.object({ id: idSchema, updatedAt: timestampSchema, writeId: idSchema, content })).max(RECORDS_PER_FILE),
  ]),
);

/** Content of a backup file that cannot be read. */
export class DamagedBackupError extends UserFacingError {
  constructor(detail, options) {
    super(`This backup is damaged: ${detail}. Try another copy of it.`, options);
  }
}

/** Returns the error for a file that is not a backup. */
export const createForeignFileError = () =>
  new UserFacingError('This file is not a Retie backup. Choose a ZIP file whose name starts with “Retie-backup”.');

/** Throws if unpacked sizes exceed a limit. The writer and the reader both check, so every written backup restores. */
export function assertWithinLimits({ entryBytes = 0, totalBytes = 0, entryCount = 0 }) {
  const createError = (limitText) => new UserFacingError(`This backup is too large. The limit is ${limitText}.`);
  if (entryBytes > MAX_ENTRY_BYTES) throw createError(`${MAX_ENTRY_BYTES / MEGABYTE} MB for each file inside it`);
  if (totalBytes > MAX_TOTAL_BYTES) throw createError(`${MAX_TOTAL_BYTES / GIGABYTE} GB in all`);
  if (entryCount > MAX_ENTRY_COUNT) throw createError(`${formatInteger(MAX_ENTRY_COUNT)} files inside it`);
}
