import { Database } from 'node-sqlite3-wasm';

/** Opens a SQLite file as a Connection, with the journal mode of the phone. */
export function openNodeDatabase(filePath) {
  const database = new Database(filePath);
  // This build has no shared memory, so WAL needs the exclusive locking mode.
  database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
  return {
    execute: async (sql) => database.exec(sql),
    run: async (sql, parameters) => database.run(sql, parameters),
    getAll: async (sql, parameters) => database.all(sql, parameters),
    getFirst: async (sql, parameters) => database.get(sql, parameters),
    close: async () => database.isOpen && database.close(),
  };
}
