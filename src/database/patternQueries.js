import { listDepthRanges } from '../domain/depthRanges';
import { CONDITION_LABELS } from '../domain/labels';
import { MIN_GROUP_SESSION_COUNT } from '../domain/patterns';

const CONDITION_FACTORS = Object.keys(CONDITION_LABELS);

/** Returns the SQL expression for a session's value of a condition. That of a depth is the label of its range. */
function createValueSql(factor, depthUnit) {
  if (!CONDITION_FACTORS.includes(factor)) throw new Error(`factor is not a condition: factor=${factor}`);
  if (factor !== 'depthM') return factor;
  const branches = listDepthRanges(depthUnit).map(
    ({ minimumM, label }) => `WHEN depthM >= ${minimumM} THEN '${label}'`,
  );
  return `CASE ${branches.reverse().join(' ')} END`;
}

/** Returns `{ speciesKey, species, sessionCount, catchCount }` for each species of a live rig, null included. */
export function selectSpeciesTotals(connection) {
  return connection.getAll(
    `SELECT speciesKey, (SELECT min(label) FROM rigTerms WHERE kind = 'species' AND key = speciesKey) AS species,
       sum(sessionCount) AS sessionCount, sum(catchCount) AS catchCount
     FROM rigSummaries WHERE isLive GROUP BY speciesKey`,
  );
}

/**
 * Returns the groups by each condition that are large enough to report.
 * @returns {Promise<import('../domain/patterns').Group[]>}
 */
export function selectConditionGroups(connection, depthUnit) {
  const valueColumns = CONDITION_FACTORS.map((factor) => `${createValueSql(factor, depthUnit)} AS ${factor}Value`);
  const groupSelects = CONDITION_FACTORS.map(
    (factor) =>
      `SELECT speciesKey, '${factor}' AS factor, ${factor}Value AS value, NULL AS label,
         sum(sessionCount) AS sessionCount, sum(catchCount) AS catchCount
       FROM combinations WHERE value IS NOT NULL
       GROUP BY speciesKey, value HAVING sum(sessionCount) >= ${MIN_GROUP_SESSION_COUNT}`,
  );
  // The sessions are read once, into one row for each combination of species and condition values.
  return connection.getAll(
    `WITH combinations AS MATERIALIZED (
       SELECT speciesKey, ${valueColumns.join(', ')}, count(*) AS sessionCount, sum(catches) AS catchCount
       FROM sessions NOT INDEXED CROSS JOIN rigSummaries USING (rigId) WHERE deletedAt IS NULL AND isLive
       GROUP BY speciesKey, ${CONDITION_FACTORS.map((factor) => `${factor}Value`).join(', ')}
     )
     ${groupSelects.join(' UNION ALL ')}`,
  );
}

/**
 * Returns the groups by lure color that are large enough to report.
 * @returns {Promise<import('../domain/patterns').Group[]>}
 */
export function selectLureColorGroups(connection) {
  return connection.getAll(
    `SELECT speciesKey, kind AS factor, key AS value, min(label) AS label,
       sum(sessionCount) AS sessionCount, sum(catchCount) AS catchCount
     FROM rigTerms JOIN rigSummaries USING (rigId) WHERE kind = 'lureColor' AND isLive
     GROUP BY speciesKey, key HAVING sum(sessionCount) >= ${MIN_GROUP_SESSION_COUNT}`,
  );
}

/**
 * Returns the predicates that select the sessions of a group.
 * @returns {import('./sessionListQueries').Predicate[]}
 */
export function createGroupPredicates({ speciesKey, factor, value }, depthUnit) {
  const valueSql =
    factor === 'lureColor'
      ? "rigId IN (SELECT rigId FROM rigTerms WHERE kind = 'lureColor' AND key = ?)"
      : `${createValueSql(factor, depthUnit)} = ?`;
  return [
    { sql: 'speciesKey IS ?', parameters: [speciesKey] },
    { sql: valueSql, parameters: [value] },
  ];
}
