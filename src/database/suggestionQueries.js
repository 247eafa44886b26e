import { JSON_LIST } from './recordQueries';

/** Returns `{ key, label, rigId }` for each distinct term of these kinds, the most used first. */
export function selectEarlierTerms(connection, kinds) {
  // With a single max(), SQLite takes label and rigId from the row that has the maximum: the newest rig.
  const sql = `SELECT key, label, rigId FROM (
      SELECT key, label, rigId, count(*) AS useCount, max(createdAt) AS lastUsedAt
      FROM rigTerms JOIN rigSummaries USING (rigId)
      WHERE kind IN ${JSON_LIST} GROUP BY key
    ) ORDER BY useCount DESC, lastUsedAt DESC, key`;
  return connection.getAll(sql, [JSON.stringify(kinds)]);
}
