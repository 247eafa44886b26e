import { selectUsage } from '../../database/rigQueries';
import { createRecordCounts } from '../../domain/recordCounts';
import { formatRigName } from '../../domain/rigs';
import { compareBackup, getRecoveredEntity } from './restoreComparison';

/**
 * @typedef {import('../../domain/recordCounts').RecordCounts} RecordCounts
 * @typedef {object} RecoverableItem a record of the backup that is deleted in the notebook
 * @property {string} id
 * @property {'rig' | 'session' | 'photo'} type
 * @property {object} entity
 * @property {string} rigName
 * @property {RecordCounts} childCounts the sessions and photos that return with a rig
 * @typedef {object} RestorePreview
 * @property {number} createdAt
 * @property {RecordCounts} counts all records in the backup
 * @property {RecordCounts} addedCounts
 * @property {RecordCounts} updatedCounts
 * @property {number} futureDatedCount
 * @property {{ rigCount: number, sessionCount: number }} usage the notebook's live records before the restore
 * @property {RecoverableItem[]} recoverableItems
 */

/** @returns {Promise<RestorePreview>} what a restore would change. It validates every record and writes nothing. */
export async function createRestorePreview(notebook, backup, options) {
  const preview = {
    createdAt: backup.createdAt,
    counts: createRecordCounts(),
    addedCounts: createRecordCounts(),
    updatedCounts: createRecordCounts(),
    futureDatedCount: 0,
    usage: await notebook.read(selectUsage),
    recoverableItems: [],
  };
  const rigNames = new Map();
  const deletedRigItems = new Map();

  function addRecoverableItem(type, comparison, rigName) {
    const entity = getRecoveredEntity(comparison);
    const childCounts = createRecordCounts();
    const item = { id: entity.id, type, entity, rigName: rigName ?? formatRigName(entity), childCounts };
    preview.recoverableItems.push(item);
    if (type === 'rig') deletedRigItems.set(item.id, item);
  }

  function countRecord(type, comparison) {
    const { record, storedEntity, status, isFutureDated } = comparison;
    preview.counts[type] += 1;
    if (isFutureDated) preview.futureDatedCount += 1;
    if (type === 'rig') rigNames.set(record.id, formatRigName(storedEntity ?? record.content));
    if (status === 'current') return;

    const deletedRigItem = deletedRigItems.get(record.content.rigId);
    if (deletedRigItem) deletedRigItem.childCounts[type] += 1;
    else if (status === 'absent') preview.addedCounts[type] += 1;
    else if (status === 'newer') preview.updatedCounts[type] += 1;
    else addRecoverableItem(type, comparison, rigNames.get(record.content.rigId));
  }

  await notebook.read((connection) =>
    compareBackup({ notebook, connection, backup, label: 'Checking the backup', options }, (type, comparisons) =>
      comparisons.forEach((comparison) => countRecord(type, comparison)),
    ),
  );
  return preview;
}
