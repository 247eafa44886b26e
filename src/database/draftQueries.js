const parseDraftRow = ({ key, savedAt, content }) => ({ key, savedAt, content: JSON.parse(content) });

/** Returns the draft with this key, or null. */
export async function selectDraft(connection, key) {
  const row = await connection.getFirst('SELECT key, savedAt, content FROM drafts WHERE key = ?', [key]);
  return row && parseDraftRow(row);
}

/** Returns the drafts whose key starts with keyPrefix, latest first. */
export async function selectDrafts(connection, keyPrefix) {
  const sql = 'SELECT key, savedAt, content FROM drafts WHERE instr(key, ?) = 1 ORDER BY savedAt DESC';
  return (await connection.getAll(sql, [keyPrefix])).map(parseDraftRow);
}

/** Inserts or replaces a draft. */
export function upsertDraft(transaction, { key, savedAt, content }) {
  return transaction.run('REPLACE INTO drafts (key, savedAt, content) VALUES (?, ?, ?)', [
    key,
    savedAt,
    JSON.stringify(content),
  ]);
}

/** Records that a draft refers to a photo file, which protects the file from removal. */
export function insertDraftPhoto(transaction, draftKey, contentHash) {
  return transaction.run('INSERT OR IGNORE INTO draftPhotos (draftKey, contentHash) VALUES (?, ?)', [
    draftKey,
    contentHash,
  ]);
}

/** Deletes a draft and its photo references. Returns the hashes that it referred to. */
export async function deleteDraft(transaction, key) {
  await transaction.run('DELETE FROM drafts WHERE key = ?', [key]);
  const rows = await transaction.getAll('DELETE FROM draftPhotos WHERE draftKey = ? RETURNING contentHash', [key]);
  return rows.map(({ contentHash }) => contentHash);
}

/** Deletes the photo references of forms and restores that a process kill ended before they saved a draft. */
export function deleteOrphanedDraftPhotos(transaction) {
  return transaction.run('DELETE FROM draftPhotos WHERE draftKey NOT IN (SELECT key FROM drafts)');
}
