import { createSearchText, formatRigName, listRigTerms } from '../domain/rigs';
import { createSortKey, normalizeText } from '../domain/text';

/** Rewrites the sort keys, search texts and terms of these stored rigs. Only live rigs have search texts and terms. */
export async function indexRigs(transaction, rigs) {
  const liveRigs = rigs.filter((rig) => rig.deletedAt === null);
  const runWithRows = (sql, rows) => transaction.run(sql, [JSON.stringify(rows)]);

  await runWithRows(
    `INSERT INTO rigSummaries (rigId, isLive, nameSortKey, speciesKey, style, createdAt)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?) WHERE true
     ON CONFLICT (rigId) DO UPDATE SET
       isLive = excluded.isLive, nameSortKey = excluded.nameSortKey, speciesKey = excluded.speciesKey,
       style = excluded.style, createdAt = excluded.createdAt`,
    rigs.map((rig) => [
      rig.id,
      rig.deletedAt === null,
      createSortKey(formatRigName(rig)),
      normalizeText(rig.species) || null,
      rig.style,
      rig.createdAt,
    ]),
  );

  const rigIds = rigs.map(({ id }) => id);
  await runWithRows('DELETE FROM rigSearchTexts WHERE rigId IN (SELECT value FROM json_each(?))', rigIds);
  await runWithRows('DELETE FROM rigTerms WHERE rigId IN (SELECT value FROM json_each(?))', rigIds);
  await runWithRows(
    'INSERT INTO rigSearchTexts (rigId, searchText) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    liveRigs.map((rig) => [rig.id, createSearchText(rig)]),
  );
  await runWithRows(
    `INSERT OR IGNORE INTO rigTerms (kind, key, rigId, label)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    liveRigs.flatMap((rig) => listRigTerms(rig).map(({ kind, key, label }) => [kind, key, rig.id, label])),
  );
}
