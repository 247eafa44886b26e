import { millisecondsInDay } from 'date-fns/constants';
import { addRig, addSession, addSessions } from '../support/builders';
import { openTestServices } from '../support/testDevice';

async function openNotebookWithRig() {
  const services = await openTestServices({ isPremium: true });
  services.adapters.clock.setTime('2026-07-01T12:00:00Z');
  return { services, rig: await addRig(services) };
}

const listItems = async (services) => (await services.recentlyDeleted.listDeletedItems()).items;

test('live records are not listed', async () => {
  const { services, rig } = await openNotebookWithRig();
  await addSession(services, rig.id);

  expect(await listItems(services)).toEqual([]);
});

test('a deleted rig is one item, with the count of the sessions deleted with it', async () => {
  const { services, rig } = await openNotebookWithRig();
  await addSessions(services, rig.id, 2);
  await services.deletion.deleteRig(rig.id);

  expect(await listItems(services)).toMatchObject([{ id: rig.id, session: null, sessionCount: 2 }]);
});

test('a session deleted before its rig is a separate item', async () => {
  const { services, rig } = await openNotebookWithRig();
  const [session] = await addSessions(services, rig.id, 2);
  await services.deletion.deleteSession(session.id);
  await services.deletion.deleteRig(rig.id);

  expect(await listItems(services)).toMatchObject([
    { id: rig.id, sessionCount: 1 },
    { id: session.id, rig: { name: rig.name } },
  ]);
});

test.each([
  [-2, [30]],
  [0, [30]],
  [1, [29]],
  [29.99, [1]],
  [30, []],
])('%d days after a deletion, the remaining day counts are %j', async (elapsedDayCount, expectedCounts) => {
  const { services, rig } = await openNotebookWithRig();
  await services.deletion.deleteRig(rig.id);

  services.adapters.clock.advanceTime(elapsedDayCount * millisecondsInDay);

  expect((await listItems(services)).map((item) => item.remainingDayCount)).toEqual(expectedCounts);
});

test('the pages contain each item once, also when many share a deletedAt', async () => {
  const { services, rig } = await openNotebookWithRig();
  const sessions = await addSessions(services, rig.id, 70);
  for (const [index, session] of sessions.entries()) {
    services.adapters.clock.advanceTime(index === 45 ? 1000 : 0);
    await services.deletion.deleteSession(session.id);
  }

  const pages = [await services.recentlyDeleted.listDeletedItems()];
  while (pages.at(-1).nextCursor) pages.push(await services.recentlyDeleted.listDeletedItems(pages.at(-1).nextCursor));

  const listIds = (entities) => entities.map(({ id }) => id).sort();
  expect(pages).toHaveLength(3);
  expect(listIds(pages.flatMap(({ items }) => items))).toEqual(listIds(sessions));
});
