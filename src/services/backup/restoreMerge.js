import { insertDraftPhoto } from '../../database/draftQueries';
import { mergeRecords } from '../../database/recordQueries';
import { createRecordCounts } from '../../domain/recordCounts';
import { startStage } from '../taskProgress';
import { compareBackup, getRecoveredEntity } from './restoreComparison';

/** Stores each photo file of the backup that the phone lacks, under draftKey. Returns the count that neither holds. */
async function stagePhotoFiles({ notebook, photos }, backup, draftKey, options) {
  const contentHashes = new Set();
  for (const recordFile of backup.recordFiles.filter(({ type }) => type === 'photo')) {
    for (const { content } of await backup.readRecords(recordFile)) contentHashes.add(content.contentHash);
  }

  const advance = startStage(options, 'Restoring photos', contentHashes.size);
  let missingPhotoCount = 0;
  for (const contentHash of contentHashes) {
    // The reference also protects a file that is already stored, which a purge could remove before the commit.
    await notebook.transact((transaction) => insertDraftPhoto(transaction, draftKey, contentHash));
    if (!(await photos.readFile(contentHash))) {
      const bytes = await backup.readPhoto(contentHash);
      if (bytes) await photos.writeFile(contentHash, bytes);
      else missingPhotoCount += 1;
    }
    await advance();
  }
  return missingPhotoCount;
}

async function mergeRecordFiles(notebook, transaction, backup, selectedIds, options) {
  const restoredCounts = createRecordCounts();
  const deletedRigIds = new Set();

  function isAccepted({ record, status }) {
    if (status === 'current') return false;
    if (deletedRigIds.has(record.content.rigId)) return selectedIds.has(record.content.rigId);
    return status !== 'deleted' || selectedIds.has(record.id);
  }

  async function mergeFile(type, comparisons) {
    const isDeleted = ({ status }) => status === 'deleted';
    if (type === 'rig') comparisons.filter(isDeleted).forEach(({ record }) => deletedRigIds.add(record.id));
    const accepted = comparisons.filter(isAccepted);
    const records = accepted.map(({ record }) => record);
    await mergeRecords(transaction, type, records, { isPending: true });
    // Coming after the merge, a recovery gets a version later than both the tombstone's and the backup's.
    await notebook.saveEntities(transaction, type, accepted.filter(isDeleted).map(getRecoveredEntity));
    restoredCounts[type] += accepted.length;
  }

  const label = 'Restoring rigs and sessions';
  await compareBackup({ notebook, connection: transaction, backup, label, options }, mergeFile);
  return restoredCounts;
}

/**
 * Stores the photo files, then commits all records in one transaction. After a process kill, the cleanup at launch
 * removes the staged files. Returns `{ restoredCounts, missingPhotoCount }`.
 */
export async function mergeBackup(services, backup, { recoveredIds = [], ...options }) {
  const { adapters, drafts, notebook } = services;
  const draftKey = `restore:${adapters.crypto.createUuid()}`;
  try {
    const missingPhotoCount = await stagePhotoFiles(services, backup, draftKey, options);
    const restoredCounts = await notebook.write((transaction) =>
      mergeRecordFiles(notebook, transaction, backup, new Set(recoveredIds), options),
    );
    return { restoredCounts, missingPhotoCount };
  } finally {
    // A failed cleanup must not replace the outcome, and the next launch repeats it.
    await drafts.discardDraft(draftKey).catch((error) => console.warn(`Restore cleanup failed: ${error.message}`));
  }
}
