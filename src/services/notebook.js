import { configureConnection, createDatabase } from '../database/createDatabase';
import { migrateDatabase } from '../database/migrate';
import { mergeRecords, selectEntities } from '../database/recordQueries';
import { selectUsage } from '../database/rigQueries';
import { selectSyncMetadata } from '../database/syncMetadataQueries';
import { assertUnrestricted, findRecordRestriction } from '../domain/plan';
import { calculateNextUpdatedAt, parseContent } from '../domain/records';
import { selectIsPremium } from '../domain/entitlement';

/** Opens and migrates the database, and returns the write path that all services share. */
export async function openNotebook(adapters, stores) {
  const database = createDatabase(await adapters.openDatabase());
  try {
    await database.read(configureConnection);
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  const listeners = new Set();

  const isPremium = () => selectIsPremium(stores.entitlement.getState());

  /** Tells the subscribers that the notebook changed. `source` is "local" for a write that sync must push. */
  function emitChange(source) {
    listeners.forEach((listener) => listener({ source }));
  }

  /** Returns the device time plus the last known offset from the server time. */
  async function getCorrectedNow(connection) {
    return adapters.clock.now() + ((await selectSyncMetadata(connection, 'clockOffsetMs')) ?? 0);
  }

  return {
    ...database,
    isPremium,
    emitChange,
    getCorrectedNow,

    /** Runs task in one transaction, then emits a local change. */
    async write(task) {
      const result = await database.transact(task);
      emitChange('local');
      return result;
    },

    /** Calls listener({ source }) after each change. Returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Validates entities and stores them as new pending versions: tombstones if deletedAt is given, else live. */
    async saveEntities(transaction, type, entities, deletedAt = null) {
      if (entities.length === 0) return;
      const now = await getCorrectedNow(transaction);
      const storedEntities = await selectEntities(
        transaction,
        type,
        entities.map(({ id }) => id),
      );
      const updatedAtById = new Map(storedEntities.map(({ id, updatedAt }) => [id, updatedAt]));
      const records = entities.map((entity) => ({
        id: entity.id,
        updatedAt: calculateNextUpdatedAt(now, updatedAtById.get(entity.id)),
        writeId: adapters.crypto.createUuid(),
        deletedAt,
        content: parseContent(type, entity),
      }));
      await mergeRecords(transaction, type, records, { isPending: true });
    },

    /** Throws PlanLimitError if the plan has no room for `{ rigCount, sessionCount }` more records. */
    async assertCapacity(connection, addition) {
      assertUnrestricted(findRecordRestriction(isPremium(), await selectUsage(connection), addition));
    },
  };
}
