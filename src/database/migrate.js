import { NewerNotebookError } from '../domain/errors';
import { NOTEBOOK_SCHEMA_SQL } from './migrations/001-notebook';

/** MIGRATIONS[n] takes the schema from version n to version n + 1. A released migration never changes. */
const MIGRATIONS = [(transaction) => transaction.execute(NOTEBOOK_SCHEMA_SQL)];

/** Applies each missing migration in its own transaction. Throws NewerNotebookError, and writes nothing, for a newer schema. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await database.read((reader) => reader.getFirst('PRAGMA user_version'));
  if (storedVersion > migrations.length) throw new NewerNotebookError(storedVersion, migrations.length);

  for (let version = storedVersion; version < migrations.length; version++) {
    await database.transact(async (transaction) => {
      await migrations[version](transaction);
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
