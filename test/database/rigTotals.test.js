import { array, assert, asyncProperty, constantFrom, integer, nat, option, record } from 'fast-check';
import { addRig, addSessions } from '../support/builders';
import { openTestServices } from '../support/testDevice';

const stepArbitrary = record({
  action: constantFrom('save', 'delete', 'restore'),
  sessionIndex: nat(3),
  rigIndex: nat(1),
  fields: record({
    catches: nat(9),
    confidence: integer({ min: 1, max: 5 }),
    durationMinutes: option(integer({ min: 1, max: 600 })),
  }),
});

const sum = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);

test('the stored totals equal the sums over live sessions after any edits, moves, deletions and restores', async () => {
  const services = await openTestServices({ isPremium: true });
  const rigs = [await addRig(services), await addRig(services)];
  const sessions = await addSessions(services, rigs[0].id, 4);

  await assert(
    asyncProperty(array(stepArbitrary), async (steps) => {
      for (const { action, sessionIndex, rigIndex, fields } of steps) {
        const session = { ...sessions[sessionIndex], ...fields, rigId: rigs[rigIndex].id };
        if (action === 'save') await services.sessions.saveSession({ session });
        if (action === 'delete') await services.deletion.deleteSession(session.id);
        if (action === 'restore') await services.deletion.restoreSession(session.id);
      }
      const results = await Promise.all(sessions.map(({ id }) => services.sessions.getSession(id)));
      for (const rig of rigs) {
        const liveSessions = results.filter((result) => result?.rig.id === rig.id).map(({ session }) => session);
        expect((await services.rigs.getRig(rig.id)).totals).toMatchObject({
          sessionCount: liveSessions.length,
          catchCount: sum(liveSessions, (session) => session.catches),
          confidenceSum: sum(liveSessions, (session) => session.confidence),
          timedMinutes: sum(liveSessions, (session) => session.durationMinutes ?? 0),
          timedCatchCount: sum(liveSessions, (session) => (session.durationMinutes ? session.catches : 0)),
        });
      }
    }),
    { numRuns: 40 },
  );
});
