import { acknowledgeVersions } from '../../database/pendingRecordQueries';
import { mergeRecords, selectEntities } from '../../database/recordQueries';
import { upsertSyncMetadata } from '../../database/syncMetadataQueries';
import { parseContent, RECORD_TYPES } from '../../domain/records';
import { CONTENT_SCHEMAS } from '../../domain/schemas';

/** Gives each tombstone the content of its row. One that has no row is dropped, because it deletes nothing. */
async function fillTombstones(connection, type, tombstones) {
  if (tombstones.length === 0) return [];
  const tombstonesById = new Map(tombstones.map((tombstone) => [tombstone.id, tombstone]));
  const entities = await selectEntities(connection, type, [...tombstonesById.keys()]);
  return entities.map((entity) => ({ ...tombstonesById.get(entity.id), content: parseContent(type, entity) }));
}

async function storeRecordsOfType({ adapters }, transaction, type, records) {
  const validRecords = [];
  const unreadableRecords = [];
  for (const record of records) {
    const { success, data: content } = CONTENT_SCHEMAS[type].safeParse(record.content);
    if (success) validRecords.push({ ...record, content });
    else unreadableRecords.push(record);
  }

  const unreadableTombstones = unreadableRecords.filter(({ deletedAt }) => deletedAt !== null);
  if (unreadableTombstones.length < unreadableRecords.length) {
    await upsertSyncMetadata(transaction, { skippingAppVersion: adapters.appVersion });
  }
  const tombstones = await fillTombstones(transaction, type, unreadableTombstones);
  const storedCount = await mergeRecords(transaction, type, [...validRecords, ...tombstones], { isPending: false });
  if (storedCount < records.length) await acknowledgeVersions(transaction, type, records);
  return storedCount > 0;
}

/**
 * Merges records from the server into the notebook. A live record whose content this app version cannot read is
 * skipped, and the metadata key `skippingAppVersion` makes the next version pull everything again.
 * @param {import('./syncRun').RunContext} context
 * @returns {Promise<boolean>} whether any row has new content
 */
export async function storeServerRecords(context, transaction, records) {
  let hasChange = false;
  for (const type of RECORD_TYPES) {
    const recordsOfType = records.filter((record) => record.type === type);
    if (await storeRecordsOfType(context, transaction, type, recordsOfType)) hasChange = true;
  }
  return hasChange;
}
