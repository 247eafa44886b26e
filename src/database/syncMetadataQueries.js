/** Returns the JSON value stored under key, or null. */
export async function selectSyncMetadata(connection, key) {
  const row = await connection.getFirst('SELECT value FROM syncMetadata WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

/** Stores each JSON value of values under its key. */
export async function upsertSyncMetadata(transaction, values) {
  for (const [key, value] of Object.entries(values)) {
    await transaction.run('REPLACE INTO syncMetadata (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
  }
}
