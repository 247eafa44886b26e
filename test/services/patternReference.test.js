// Compares Patterns with a naive calculation that shares no code with it except the text key.
import { array, assert, asyncProperty, constantFrom, integer, nat, record } from 'fast-check';
import { normalizeText } from '../../src/domain/text';
import { buildRig, buildSession } from '../support/builders';
import { openTestServices } from '../support/testDevice';

const RUN_COUNT = 20;
const DEPTH_RANGES = {
  m: [
    [20, '20 m or more'],
    [10, '10–20 m'],
    [5, '5–10 m'],
    [2, '2–5 m'],
    [0, 'Under 2 m'],
  ],
  ft: [
    [18.288, '60 ft or more'],
    [9.144, '30–60 ft'],
    [4.572, '15–30 ft'],
    [1.8288, '6–15 ft'],
    [0, 'Under 6 ft'],
  ],
};

const isDeletedArbitrary = constantFrom(false, false, false, false, true);
const rigArbitrary = record({
  species: constantFrom('Pike', 'pike ', 'Äsche', 'asche', null),
  components: array(
    record({
      type: constantFrom('lure', 'lure', 'bait'),
      color: constantFrom('Black & White', 'black and white ', 'Olive', null),
    }),
    { maxLength: 3 },
  ),
  isDeleted: isDeletedArbitrary,
});
const sessionArbitrary = record({
  rigIndex: nat(59),
  catches: integer({ min: 0, max: 6 }),
  conditions: record({
    clarity: constantFrom('clear', 'stained', 'muddy', null),
    wind: constantFrom('calm', 'strong', null),
    timeOfDay: constantFrom('dawn', 'night', null),
    depthM: constantFrom(0, 1.82, 1.8288, 2, 4.572, 5, 9.144, 10, 18.288, 20, 500, null),
  }),
  isDeleted: isDeletedArbitrary,
});
const notebookArbitrary = record({
  rigFields: array(rigArbitrary, { minLength: 1, maxLength: 5 }),
  sessionFields: array(sessionArbitrary, { maxLength: 90, size: 'max' }),
});

/** Replaces the notebook, and returns its visible sessions, each with its `rig`. A deleted rig keeps live sessions. */
async function replaceNotebook({ deletion, notebook }, { rigFields, sessionFields }) {
  const rigs = rigFields.map(buildRig);
  const sessions = sessionFields.map((fields) => {
    const rig = rigs[fields.rigIndex % rigs.length];
    return buildSession(rig.id, { ...fields, rig });
  });
  await deletion.eraseNotebook();
  await notebook.write(async (transaction) => {
    for (const [type, entities] of Object.entries({ rig: rigs, session: sessions })) {
      const deletedEntities = entities.filter(({ isDeleted }) => isDeleted);
      await notebook.saveEntities(transaction, type, entities);
      await notebook.saveEntities(transaction, type, deletedEntities, Date.now());
    }
  });
  return sessions.filter(({ isDeleted, rig }) => !isDeleted && !rig.isDeleted);
}

function listGroupNames({ conditions, rig }, depthUnit) {
  const depthRange =
    conditions.depthM === null ? null : DEPTH_RANGES[depthUnit].find(([limit]) => conditions.depthM >= limit);
  const lures = rig.components.filter(({ type }) => type === 'lure');
  return [
    ...Object.entries({ ...conditions, depthM: depthRange?.[1] }),
    ...lures.map(({ color }) => ['lureColor', normalizeText(color)]),
  ]
    .filter(([, value]) => value)
    .map(([factor, value]) => `${factor}=${value}`);
}

const sumCatches = (sessions) => sessions.reduce((sum, { catches }) => sum + catches, 0);
const listDistinct = (values) => [...new Set(values)];

function calculateStatements(sessions, depthUnit) {
  const namesBySession = sessions.map((session) => listGroupNames(session, depthUnit));
  const names = listDistinct(namesBySession.flat()).sort();
  const statements = names.map((name) => {
    const members = sessions.filter((session, index) => namesBySession[index].includes(name));
    const others = sessions.filter((session) => !members.includes(session));
    const difference = sumCatches(members) / members.length - sumCatches(others) / others.length;
    return {
      name,
      counts: [members.length, sumCatches(members), others.length, sumCatches(others)],
      sessionIds: members.map(({ id }) => id).sort(),
      rank: others.length > 0 ? Math.round(difference * 1e9) : Number.MIN_SAFE_INTEGER,
    };
  });
  return statements
    .filter(({ sessionIds }) => sessionIds.length >= 3)
    .sort((left, right) => right.rank - left.rank || right.sessionIds.length - left.sessionIds.length)
    .map(({ rank, ...statement }) => statement);
}

function calculateSections(allSessions, depthUnit) {
  const getSpeciesKey = ({ rig }) => normalizeText(rig.species) || null;
  const getRank = ({ speciesKey, sessionCount }) => (speciesKey === null ? -1 : sessionCount);
  return listDistinct(allSessions.map(getSpeciesKey))
    .sort()
    .map((speciesKey) => {
      const sessions = allSessions.filter((session) => getSpeciesKey(session) === speciesKey);
      return { speciesKey, sessionCount: sessions.length, statements: calculateStatements(sessions, depthUnit) };
    })
    .filter(({ statements }) => statements.length > 0)
    .sort((left, right) => getRank(right) - getRank(left));
}

/** Returns the result of the pattern service in the shape of calculateSections. */
async function loadSections({ patterns }, depthUnit) {
  async function listSessionIds(statement, cursor) {
    const { items, nextCursor } = await patterns.listStatementSessions({ statement, depthUnit, cursor });
    return [
      ...items.map(({ session }) => session.id),
      ...(nextCursor ? await listSessionIds(statement, nextCursor) : []),
    ];
  }
  const loadStatement = async (statement) => ({
    name: `${statement.factor}=${statement.value}`,
    counts: [statement.sessionCount, statement.catchCount, statement.otherSessionCount, statement.otherCatchCount],
    sessionIds: (await listSessionIds(statement, null)).sort(),
  });
  const { sections } = await patterns.getPatterns(depthUnit);
  return Promise.all(
    sections.map(async ({ speciesKey, sessionCount, statements }) => ({
      speciesKey,
      sessionCount,
      statements: await Promise.all(statements.map(loadStatement)),
    })),
  );
}

test.each(['m', 'ft'])('in %s, statements, their order and their sessions equal the reference', async (depthUnit) => {
  const services = await openTestServices({ isPremium: true });

  await assert(
    asyncProperty(notebookArbitrary, async (generatedNotebook) => {
      const sessions = await replaceNotebook(services, generatedNotebook);

      expect(await loadSections(services, depthUnit)).toEqual(calculateSections(sessions, depthUnit));
    }),
    { numRuns: RUN_COUNT },
  );
});
