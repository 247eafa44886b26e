import { loadSampleNotebook } from '../../dev/sampleNotebook';
import { getSessionDraftKey } from '../../src/domain/sessionDrafts';
import { createSessionValues } from '../../src/domain/sessionForm';
import { getLocalTime } from '../../src/domain/sessionTime';
import { addRig, addSession, addSessions, buildRig, buildSession } from '../support/builders';
import { openTestServices } from '../support/testDevice';

let services;

beforeEach(async () => {
  services = await openTestServices({ isPremium: true });
  services.adapters.clock.setTime('2027-01-10T12:00Z');
});

async function listAllSessions(rigId) {
  const sessions = [];
  let cursor = null;
  do {
    const page = await services.sessionList.listSessions({ rigId, cursor });
    sessions.push(...page.items.map(({ session }) => session));
    cursor = page.nextCursor;
  } while (cursor);
  return sessions;
}

const listSortedIds = (sessions) => sessions.map(({ id }) => id).sort();

async function saveSessionDraft(session, initial) {
  await services.drafts.saveDraft(getSessionDraftKey(session.id), {
    values: createSessionValues(session, 'm'),
    initial,
  });
}

describe('listSessions', () => {
  test('pages run from the latest session to the earliest', async () => {
    const { sessions } = await loadSampleNotebook(services, { sessionCount: 95 });

    expect((await listAllSessions(null)).map(getLocalTime)).toEqual(sessions.map(getLocalTime).sort((a, b) => b - a));
  });

  test('sessions with one start time each appear once across pages', async () => {
    const sessions = await addSessions(services, (await addRig(services)).id, 61);

    expect(listSortedIds(await listAllSessions(null))).toEqual(listSortedIds(sessions));
  });

  test('rigId selects the sessions of one rig', async () => {
    const { rigs, sessions } = await loadSampleNotebook(services, { rigCount: 2, sessionCount: 90 });
    const expectedSessions = sessions.filter(({ rigId }) => rigId === rigs[0].id);

    expect(listSortedIds(await listAllSessions(rigs[0].id))).toEqual(listSortedIds(expectedSessions));
  });

  test('a deleted session is hidden', async () => {
    const session = await addSession(services, (await addRig(services)).id);
    await services.deletion.deleteSession(session.id);

    expect(await listAllSessions(null)).toEqual([]);
  });

  test('a session that arrived before its rig is hidden', async () => {
    const { notebook } = services;
    await notebook.write((transaction) => notebook.saveEntities(transaction, 'session', [buildSession(buildRig().id)]));

    expect(await listAllSessions(null)).toEqual([]);
  });
});

describe('listMonthlyTotals', () => {
  const listCatchCounts = async (rigId) =>
    (await services.sessionList.listMonthlyTotals({ rigId })).map(({ catchCount }) => catchCount);

  test('each session counts in the month of its local time, within the last 12', async () => {
    const rig = await addRig(services);
    const addAt = (isoText, utcOffsetMinutes, catches) =>
      addSession(services, rig.id, { startedAt: Date.parse(isoText), utcOffsetMinutes, catches });
    await addAt('2026-01-31T23:59Z', 0, 100);
    await addAt('2026-02-01T00:00Z', 0, 1);
    await addAt('2026-12-31T22:00-07:00', -420, 2);
    await addAt('2027-01-01T01:00+09:00', 540, 4);

    expect(await listCatchCounts(null)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 4]);
  });

  test('rigId selects the catches of one rig', async () => {
    const [rig, otherRig] = [await addRig(services), await addRig(services)];
    await addSession(services, rig.id, { startedAt: services.adapters.clock.now(), catches: 2 });
    await addSession(services, otherRig.id, { startedAt: services.adapters.clock.now(), catches: 5 });

    expect((await listCatchCounts(rig.id)).at(-1)).toBe(2);
  });
});

describe('drafts', () => {
  test('each rig has its own new-session draft', async () => {
    const [rig, otherRig] = [await addRig(services), await addRig(services)];
    await saveSessionDraft(buildSession(rig.id, { catches: 2 }), null);
    await saveSessionDraft(buildSession(otherRig.id, { catches: 5 }), null);

    expect((await services.sessionList.getNewSessionDraft(rig.id)).content.values.catches).toBe('2');
  });

  test('the draft of an edit is not a new-session draft', async () => {
    const session = await addSession(services, (await addRig(services)).id);
    await saveSessionDraft(session, session);

    expect(await services.sessionList.getNewSessionDraft(session.rigId)).toBeNull();
  });

  test('the draft of a deleted rig stays listed, without the rig', async () => {
    const rig = await addRig(services);
    await saveSessionDraft(buildSession(rig.id), null);
    await services.deletion.deleteRig(rig.id);

    expect(await services.sessionList.listSessionDrafts()).toEqual([{ draft: expect.any(Object), rig: null }]);
  });
});
