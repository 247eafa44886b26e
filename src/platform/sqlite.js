import { openDatabaseAsync } from 'expo-sqlite';

/** @returns {Promise<import('../database/createDatabase').Connection>} the connection to the notebook file */
export async function openDatabase() {
  const database = await openDatabaseAsync('notebook.db');
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
  return {
    execute: (sql) => database.execAsync(sql),
    run: (sql, parameters = []) => database.runAsync(sql, parameters),
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => database.getFirstAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
