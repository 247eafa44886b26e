import { PlanLimitError } from '../../src/domain/errors';
import { formatStatementParts } from '../../src/domain/patterns';
import { addRig, addSession, addSessions } from '../support/builders';
import { openTestServices } from '../support/testDevice';

let services;

beforeEach(async () => {
  services = await openTestServices({ isPremium: true });
});

const addPikeRig = (...lureColors) =>
  addRig(services, { species: 'Pike', components: lureColors.map((color) => ({ type: 'lure', color })) });

async function listSentences(depthUnit = 'ft') {
  const { sections } = await services.patterns.getPatterns(depthUnit);
  return sections.flatMap(({ species, statements }) =>
    statements.map((statement) => formatStatementParts(statement, species).join('')),
  );
}

test('sessions with 0, 0 and 3 catches average 1.0, and without others the statement ends at the sample size', async () => {
  const rig = await addPikeRig();
  for (const catches of [0, 0, 3]) await addSession(services, rig.id, { catches, conditions: { wind: 'light' } });

  expect(await listSentences()).toEqual(['With light wind, your Pike sessions averaged 1.0 catches (3 sessions).']);
});

test('a group of 2 sessions is not reported', async () => {
  const rig = await addPikeRig();
  await addSessions(services, rig.id, 2, { conditions: { clarity: 'clear' } });
  await addSessions(services, rig.id, 3);

  expect(await services.patterns.getPatterns('m')).toEqual({ sessionCount: 5, sections: [] });
});

test('"Black & White" and "black and white " are one group', async () => {
  await addSessions(services, (await addPikeRig('Black & White')).id, 2, { catches: 1 });
  await addSessions(services, (await addPikeRig('black and white ')).id, 1, { catches: 4 });

  expect(await listSentences()).toEqual([
    'With black & white lures, your Pike sessions averaged 2.0 catches (3 sessions).',
  ]);
});

test('a session counts once for a color that its rig has twice', async () => {
  await addSessions(services, (await addPikeRig('Olive', 'olive')).id, 3, { catches: 1 });

  expect(await listSentences()).toEqual(['With olive lures, your Pike sessions averaged 1.0 catches (3 sessions).']);
});

test.each([
  ['ft', 1.8288, '6–15 ft'],
  ['m', 1.8288, 'under 2 m'],
  ['m', 20, '20 m or more'],
  ['ft', 0, 'under 6 ft'],
])('in %s, a depth of %d m is in the range "%s"', async (depthUnit, depthM, rangeText) => {
  await addSessions(services, (await addPikeRig()).id, 3, { conditions: { depthM } });

  expect(await listSentences(depthUnit)).toEqual([
    `At a depth of ${rangeText}, your Pike sessions averaged 0.0 catches (3 sessions).`,
  ]);
});

test('rigs without a species come last, although they have more sessions', async () => {
  await addSessions(services, (await addRig(services)).id, 4, { conditions: { timeOfDay: 'morning' } });
  await addSessions(services, (await addPikeRig()).id, 3, { conditions: { timeOfDay: 'dawn' } });

  expect(await listSentences()).toEqual([
    'At dawn, your Pike sessions averaged 0.0 catches (3 sessions).',
    'In the morning, your sessions without a species averaged 0.0 catches (4 sessions).',
  ]);
});

test('the sessions of a statement come in pages', async () => {
  await addSessions(services, (await addPikeRig('Olive')).id, 31);
  const [statement] = (await services.patterns.getPatterns('m')).sections[0].statements;

  const firstPage = await services.patterns.listStatementSessions({ statement, depthUnit: 'm' });
  const lastPage = await services.patterns.listStatementSessions({
    statement,
    depthUnit: 'm',
    cursor: firstPage.nextCursor,
  });

  expect([firstPage.items.length, lastPage.items.length, lastPage.nextCursor]).toEqual([30, 1, null]);
});

test('the free plan is refused', async () => {
  const freeServices = await openTestServices();

  await expect(freeServices.patterns.getPatterns('m')).rejects.toThrow(PlanLimitError);
});
