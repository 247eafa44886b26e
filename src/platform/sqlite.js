import { openDatabaseAsync } from 'expo-sqlite';

/** @returns {Promise<import('../database/createDatabase').Connection>} the connection to the notebook file */
export async function openDatabase() {
  // When Android recreates the activity, the app mounts again in the same runtime and opens the notebook a second time.
  // By default both objects share one native connection, which the garbage collection of the first one closes.
  const database = await openDatabaseAsync('notebook.db', { useNewConnection: true });
  await database.execAsync('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
  return {
    execute: (sql) => database.execAsync(sql),
    run: (sql, parameters = []) => database.runAsync(sql, parameters),
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => database.getFirstAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
