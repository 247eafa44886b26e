import { selectVisibleCounts, selectVisibleRecords } from '../../database/backupQueries';
import { RECORD_TYPES } from '../../domain/records';
import { startStage } from '../taskProgress';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getPhotoFilePath,
  getRecordFilePath,
  MANIFEST_PATH,
  RECORDS_PER_FILE,
} from './backupFormat';
import { createZipWriter } from './zipWriter';

function formatRecordFile(records) {
  const lines = records.map(({ id, updatedAt, writeId, content }) =>
    JSON.stringify({ id, updatedAt, writeId, content }),
  );
  return `[\n${lines.join(',\n')}\n]\n`;
}

async function writeRecordFiles(connection, zipWriter, options) {
  const counts = await selectVisibleCounts(connection);
  const advance = startStage(options, 'Saving rigs and sessions', counts.rig + counts.session + counts.photo);
  const recordFileCounts = {};
  const contentHashes = new Set();

  for (const type of RECORD_TYPES) {
    recordFileCounts[type] = Math.ceil(counts[type] / RECORDS_PER_FILE);
    let cursor = 0;
    for (let fileNumber = 1; fileNumber <= recordFileCounts[type]; fileNumber++) {
      const { records, nextCursor } = await selectVisibleRecords(connection, type, cursor, RECORDS_PER_FILE);
      cursor = nextCursor;
      await zipWriter.addText(getRecordFilePath(type, fileNumber), formatRecordFile(records));
      if (type === 'photo') records.forEach(({ content }) => contentHashes.add(content.contentHash));
      await advance(records.length);
    }
  }
  return { counts, recordFileCounts, contentHashes };
}

async function writePhotoFiles(photos, zipWriter, contentHashes, options) {
  const advance = startStage(options, 'Saving photos', contentHashes.size);
  let missingPhotoCount = 0;
  for (const contentHash of contentHashes) {
    const bytes = await photos.readFile(contentHash);
    if (bytes) await zipWriter.addBytes(getPhotoFilePath(contentHash), bytes);
    else missingPhotoCount += 1;
    await advance();
  }
  return missingPhotoCount;
}

/** Writes the live records and their photo files to fileWriter. Returns `{ counts, missingPhotoCount }`. */
export async function writeBackup({ adapters, notebook, photos }, fileWriter, options) {
  const zipWriter = createZipWriter(fileWriter);
  // One database task reads every record, so no sync write falls in between. Photo files never change.
  const { counts, recordFileCounts, contentHashes } = await notebook.read((connection) =>
    writeRecordFiles(connection, zipWriter, options),
  );
  const manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt: adapters.clock.now(), recordFileCounts };
  await zipWriter.addText(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
  const missingPhotoCount = await writePhotoFiles(photos, zipWriter, contentHashes, options);
  await zipWriter.finish();
  return { counts, missingPhotoCount };
}
