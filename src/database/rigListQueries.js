import { JSON_LIST, parseEntityRow, RECORD_COLUMNS } from './recordQueries';
import { TOTALS_COLUMNS } from './rigQueries';

/**
 * @typedef {object} RigCriteria each null or empty value matches every rig
 * @property {string[]} searchWords normalized words that must all occur
 * @property {string | null} tagKey
 * @property {string | null} speciesKey
 * @property {string | null} style
 * @property {object} conditions `clarity`, `wind`, `timeOfDay`, `minimumM` (included) and `maximumM` (excluded)
 */

/** `sortKey` must equal the expression of its index in the schema. `tieKeys` end in rigId, so the order is total. */
const SORT_ORDERS = {
  lastUsed: { sortKey: 'max(createdAt, coalesce(lastSessionAt, createdAt))', tieKeys: ['rigId'], isDescending: true },
  name: { sortKey: 'nameSortKey', tieKeys: ['rigId'], isDescending: false },
  newest: { sortKey: 'createdAt', tieKeys: ['rigId'], isDescending: true },
  catchRate: {
    sortKey: 'coalesce(1.0 * catchCount / sessionCount, -1)',
    tieKeys: ['sessionCount', 'rigId'],
    isDescending: true,
  },
};

const SESSION_PREDICATES = {
  clarity: 'clarity = ?',
  wind: 'wind = ?',
  timeOfDay: 'timeOfDay = ?',
  minimumM: 'depthM >= ?',
  maximumM: 'depthM < ?',
};

const RIG_PREDICATES = {
  speciesKey: 'speciesKey = ?',
  style: 'style = ?',
  tagKey: `EXISTS (SELECT 1 FROM rigTerms WHERE kind = 'tag' AND key = ? AND rigId = summaries.rigId)`,
  searchWordsJson: `NOT EXISTS (SELECT 1 FROM rigSearchTexts, json_each(?)
    WHERE rigId = summaries.rigId AND instr(searchText, value) = 0)`,
};

/** Returns the SQL and the parameters of the predicates that have a value. */
function combinePredicates(predicates, values) {
  const names = Object.keys(predicates).filter((name) => (values[name] ?? null) !== null);
  return {
    sql: names.map((name) => ` AND ${predicates[name]}`).join(''),
    parameters: names.map((name) => values[name]),
  };
}

/** Returns rigSummaries, or with conditions an equivalent whose rigs and totals come from the matching sessions. */
function buildSummarySource(conditions) {
  const { sql, parameters } = combinePredicates(SESSION_PREDICATES, conditions);
  if (parameters.length === 0) return { sql: 'rigSummaries', parameters };
  return {
    sql: `(SELECT totals.*, isLive, nameSortKey, speciesKey, style, createdAt, lastSessionAt FROM (
        SELECT rigId, count(*) AS sessionCount, sum(catches) AS catchCount, sum(bites) AS biteCount,
          sum(misses) AS missCount, sum(confidence) AS confidenceSum, total(durationMinutes) AS timedMinutes,
          total(iif(durationMinutes IS NULL, 0, catches)) AS timedCatchCount
        FROM sessions NOT INDEXED WHERE deletedAt IS NULL${sql} GROUP BY rigId
      ) AS totals JOIN rigSummaries USING (rigId))`,
    parameters,
  };
}

/** Returns the FROM and WHERE clauses of the matching rigs. */
function buildMatchClauses({ conditions, searchWords, ...values }) {
  const source = buildSummarySource(conditions);
  const searchWordsJson = searchWords.length > 0 ? JSON.stringify(searchWords) : null;
  const filter = combinePredicates(RIG_PREDICATES, { ...values, searchWordsJson });
  return {
    sql: `FROM ${source.sql} AS summaries WHERE isLive${filter.sql}`,
    parameters: [...source.parameters, ...filter.parameters],
  };
}

function buildCursorPredicate(keys, isDescending, cursor) {
  if (!cursor) return { sql: '', parameters: [] };
  const operator = isDescending ? '<' : '>';
  // SQLite seeks in an expression index by a plain comparison, not by a row value.
  return {
    sql: ` AND ${keys[0]} ${operator}= ? AND (${keys.join(', ')}) ${operator} (${keys.map(() => '?').join(', ')})`,
    parameters: [cursor[0], ...cursor],
  };
}

/**
 * Returns the next matching rigs after cursor, each as `{ rigId, totals, cursor }`.
 * @param {RigCriteria} criteria
 * @param {{ sort: string, cursor: unknown[] | null, limit: number }} page
 */
export async function selectRigMatches(connection, criteria, { sort, cursor, limit }) {
  const { sortKey, tieKeys, isDescending } = SORT_ORDERS[sort];
  const keys = [sortKey, ...tieKeys];
  const match = buildMatchClauses(criteria);
  const after = buildCursorPredicate(keys, isDescending, cursor);
  const rows = await connection.getAll(
    `SELECT rigId, ${TOTALS_COLUMNS}, ${sortKey} AS sortValue ${match.sql}${after.sql}
     ORDER BY ${keys.map((key) => (isDescending ? `${key} DESC` : key)).join(', ')} LIMIT ?`,
    [...match.parameters, ...after.parameters, limit],
  );
  return rows.map((row) => {
    const { rigId, sortValue, ...totals } = row;
    return { rigId, totals, cursor: [sortValue, ...tieKeys.map((key) => row[key])] };
  });
}

/**
 * Returns the count of the matching rigs.
 * @param {RigCriteria} criteria
 */
export async function selectRigMatchCount(connection, criteria) {
  const { sql, parameters } = buildMatchClauses(criteria);
  return (await connection.getFirst(`SELECT count(*) AS rigCount ${sql}`, parameters)).rigCount;
}

/** Returns the first live photo of each of these rigs that has one. */
export async function selectFirstPhotos(connection, rigIds) {
  const sql = `SELECT ${RECORD_COLUMNS} FROM photos WHERE id IN (
    SELECT (SELECT id FROM photos WHERE rigId = value AND deletedAt IS NULL ORDER BY position, id LIMIT 1)
    FROM ${JSON_LIST})`;
  return (await connection.getAll(sql, [JSON.stringify(rigIds)])).map(parseEntityRow);
}

/** Returns one spelling of each distinct term of a kind in live rigs, the most used first. */
export async function selectTermLabels(connection, kind) {
  const sql = 'SELECT min(label) AS label FROM rigTerms WHERE kind = ? GROUP BY key ORDER BY count(*) DESC, key';
  return (await connection.getAll(sql, [kind])).map(({ label }) => label);
}
