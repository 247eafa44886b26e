import { millisecondsInMinute } from 'date-fns/constants';
import { selectEntities } from '../../database/recordQueries';
import { startStage } from '../taskProgress';
import { DamagedBackupError } from './backupFormat';

/** The sync server's tolerance for a clock that is ahead. */
const MAX_CLOCK_SKEW_MS = 5 * millisecondsInMinute;

/**
 * A backup record beside its stored counterpart.
 * @typedef {object} Comparison
 * @property {import('../../domain/records').NotebookRecord} record
 * @property {object | undefined} storedEntity
 * @property {'absent' | 'newer' | 'current' | 'deleted'} status "newer" means that the backup's version is the later one
 * @property {boolean} isFutureDated
 */

/** Returns whether left is the later version, by the order that mergeRecords applies. */
export function isLaterVersion(left, right) {
  return left.updatedAt === right.updatedAt ? left.writeId > right.writeId : left.updatedAt > right.updatedAt;
}

function getStatus(record, storedEntity) {
  if (!storedEntity) return 'absent';
  if (storedEntity.deletedAt !== null) return 'deleted';
  return isLaterVersion(record, storedEntity) ? 'newer' : 'current';
}

function compareRecord(backupRecord, storedEntity, now) {
  // A version from a wrong clock would beat every real edit until that date, so it counts as the oldest instead.
  const isFutureDated = backupRecord.updatedAt > now + MAX_CLOCK_SKEW_MS;
  const record = isFutureDated ? { ...backupRecord, updatedAt: 0 } : backupRecord;
  return { record, storedEntity, status: getStatus(record, storedEntity), isFutureDated };
}

/**
 * Compares each record file of a backup with the notebook, rigs first, and awaits visitFile(type, comparisons).
 * @param {(type: string, comparisons: Comparison[]) => unknown} visitFile
 */
export async function compareBackup({ notebook, connection, backup, label, options }, visitFile) {
  const advance = startStage(options, label, backup.recordFiles.length);
  const now = await notebook.getCorrectedNow(connection);
  const rigIds = new Set();

  for (const recordFile of backup.recordFiles) {
    const { type, path } = recordFile;
    const records = await backup.readRecords(recordFile);
    const ids = records.map(({ id }) => id);
    if (type === 'rig') ids.forEach((id) => rigIds.add(id));
    else if (records.some(({ content }) => !rigIds.has(content.rigId))) {
      throw new DamagedBackupError(`${path} has a ${type} whose rig is missing`);
    }
    const storedEntities = new Map((await selectEntities(connection, type, ids)).map((entity) => [entity.id, entity]));
    await visitFile(
      type,
      records.map((record) => compareRecord(record, storedEntities.get(record.id), now)),
    );
    await advance();
  }
}

/** Returns the entity that a recovery saves: the later of the backup's content and the content of the tombstone. */
export function getRecoveredEntity({ record, storedEntity }) {
  // A session that was moved before its deletion returns to its rig in the backup, since the other rig may be gone.
  const { id, content } = record;
  return isLaterVersion(record, storedEntity) ? { id, ...content } : { ...storedEntity, rigId: content.rigId };
}
