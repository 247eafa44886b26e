import { parseEntityRow, RECORD_COLUMNS, selectEntities } from './recordQueries';

const PAGE_SIZE = 30;

/** The live sessions of live rigs. CROSS JOIN keeps sessions as the outer loop, so that their indexes give the order. */
const VISIBLE_SESSIONS = 'sessions CROSS JOIN rigSummaries USING (rigId) WHERE deletedAt IS NULL AND isLive';

/**
 * @typedef {{ sql: string, parameters: unknown[] }} Predicate a condition on the columns of sessions and rigSummaries
 */

/** Returns the predicates that select one rig's sessions, or none if rigId is null. */
export function createRigPredicates(rigId) {
  return rigId ? [{ sql: 'rigId = ?', parameters: [rigId] }] : [];
}

const joinSql = (predicates) => predicates.map(({ sql }) => ` AND ${sql}`).join('');
const joinParameters = (predicates) => predicates.flatMap(({ parameters }) => parameters);

/** Returns a Map from id to rig, for those of rigIds that are live. */
export async function selectLiveRigsById(connection, rigIds) {
  const rigs = await selectEntities(connection, 'rig', rigIds);
  return new Map(rigs.filter(({ deletedAt }) => deletedAt === null).map((rig) => [rig.id, rig]));
}

/**
 * Returns one page of the sessions that match every predicate, latest first.
 * @param {Predicate[]} filterPredicates
 * @param {[number, string] | null} cursor the localTime and id of the previous page's last session
 * @returns {Promise<{ items: { session: object, rig: object }[], nextCursor: [number, string] | null }>}
 */
export async function selectSessionPage(connection, filterPredicates, cursor) {
  const predicates = cursor
    ? [...filterPredicates, { sql: '(localTime, id) < (?, ?)', parameters: cursor }]
    : filterPredicates;
  const rows = await connection.getAll(
    `SELECT ${RECORD_COLUMNS}, localTime FROM ${VISIBLE_SESSIONS}${joinSql(predicates)}
     ORDER BY localTime DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    joinParameters(predicates),
  );
  const sessions = rows.slice(0, PAGE_SIZE).map(parseEntityRow);
  const rigsById = await selectLiveRigsById(
    connection,
    sessions.map(({ rigId }) => rigId),
  );
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    items: sessions.map((session) => ({ session, rig: rigsById.get(session.rigId) })),
    nextCursor: rows.length > PAGE_SIZE ? [lastRow.localTime, lastRow.id] : null,
  };
}

/** Returns `{ sessionCount, catchCount }` of the matching sessions from startTime until before endTime, in local time. */
export function selectPeriodTotals(connection, predicates, { startTime, endTime }) {
  return connection.getFirst(
    `SELECT count(*) AS sessionCount, coalesce(sum(catches), 0) AS catchCount
     FROM ${VISIBLE_SESSIONS} AND localTime >= ? AND localTime < ?${joinSql(predicates)}`,
    [startTime, endTime, ...joinParameters(predicates)],
  );
}
