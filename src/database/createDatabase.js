import { createTaskQueue, ignoreError } from '../domain/taskQueue';

/**
 * @typedef {object} Connection one SQLite connection, as an adapter provides it
 * @property {(sql: string) => Promise<void>} execute runs statements without parameters
 * @property {(sql: string, parameters?: unknown[]) => Promise<{ changes: number }>} run
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} getAll
 * @property {(sql: string, parameters?: unknown[]) => Promise<object | null>} getFirst
 * @property {() => Promise<void>} close
 */

/**
 * Runs all access to a connection through one queue, because a statement from elsewhere would otherwise join an open
 * transaction and be lost in its rollback. A task must not wait for another task of the same database.
 * @param {Connection} connection
 */
export function createDatabase(connection) {
  const enqueueTask = createTaskQueue();

  async function runInTransaction(task) {
    await connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await task(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and ROLLBACK fails.
      await connection.execute('ROLLBACK').catch(ignoreError);
      throw error;
    }
  }

  return {
    /** Runs task(connection) with no write in between its queries. */
    read: (task) => enqueueTask(() => task(connection)),
    /** Runs task(connection) in one transaction. */
    transact: (task) => enqueueTask(() => runInTransaction(task)),
    close: () => enqueueTask(() => connection.close()),
  };
}

/**
 * Tunes a connection for batch writes and large notebooks: a 32 MB page cache, a checkpoint after 32 MB of log instead
 * of after nearly every sync page, and statement journals in memory.
 */
export function configureConnection(connection) {
  return connection.execute('PRAGMA cache_size = -32000; PRAGMA wal_autocheckpoint = 8000; PRAGMA temp_store = MEMORY');
}
