import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { unzipSync, zipSync } from 'fflate';
import { parseRecordRow, RECORD_COLUMNS, TABLE_NAMES } from '../../src/database/recordQueries';

/** Returns the bytes of a new backup. */
export async function createBackupBytes({ backup }) {
  return new Uint8Array(fs.readFileSync((await backup.createBackup()).uri));
}

/** Saves bytes where the document picker would, and returns the URI. */
export async function savePickedFile({ adapters: { files } }, bytes) {
  const uri = `${files.getCacheDirectory()}${randomUUID()}.zip`;
  await files.writeBytes(uri, bytes);
  return uri;
}

export const previewBytes = async (services, bytes) =>
  services.backup.previewRestore(await savePickedFile(services, bytes));

export const restoreBytes = async (services, bytes, options) =>
  services.backup.restoreBackup(await savePickedFile(services, bytes), options);

/** Unzips an archive, and zips what transform returns for its `{ [path]: bytes }`. An undefined value removes a file. */
export function rezip(bytes, transform, zipOptions) {
  const entries = Object.entries(transform(unzipSync(bytes))).filter(([, content]) => content !== undefined);
  return zipSync(Object.fromEntries(entries.map(([path, content]) => [path, Uint8Array.from(content)])), zipOptions);
}

/** Returns the archive with one JSON file replaced by what transform returns for its value. */
export function editJsonFile(bytes, path, transform) {
  return rezip(bytes, (files) => ({
    ...files,
    [path]: Buffer.from(JSON.stringify(transform(JSON.parse(Buffer.from(files[path]).toString())))),
  }));
}

/** Returns the archive with a 32-bit field replaced in the central directory header of path. */
export function editDirectoryHeader(bytes, path, fieldOffset, value) {
  const DIRECTORY_HEADER_SIZE = 46;
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(value, buffer.lastIndexOf(path) - DIRECTORY_HEADER_SIZE + fieldOffset);
  return new Uint8Array(buffer);
}

/** Returns every record, tombstones included, and the bytes of every photo file. */
export async function readNotebookState({ notebook, photos }) {
  const state = { files: {} };
  for (const [type, tableName] of Object.entries(TABLE_NAMES)) {
    const sql = `SELECT ${RECORD_COLUMNS} FROM ${tableName} ORDER BY id`;
    state[type] = (await notebook.read((connection) => connection.getAll(sql))).map(parseRecordRow);
  }
  for (const contentHash of await photos.listFileHashes()) {
    state.files[contentHash] = Buffer.from((await photos.readFile(contentHash)) ?? []).toString('base64');
  }
  return state;
}
