import { screen } from '@testing-library/react-native';
import { addRig, addSession, addSessions } from '../support/builders';
import { openTab, pressButton, renderApp } from '../support/renderApp';

async function openRecentlyDeleted(seed) {
  const app = await renderApp({ seed });
  await openTab('Settings');
  await pressButton('Recently deleted');
  return app;
}

async function addDeletedRig(services) {
  const rig = await addRig(services, { name: 'Lost spinner', photoCount: 1 });
  await addSessions(services, rig.id, 2);
  await services.deletion.deleteRig(rig.id);
  return rig;
}

async function addDeletedSession(services) {
  const rig = await addRig(services);
  const session = await addSession(services, rig.id);
  await services.deletion.deleteSession(session.id);
  return rig;
}

test('a deleted rig shows its session count and remaining days', async () => {
  await openRecentlyDeleted(addDeletedRig);

  expect(await screen.findByText('Rig · 2 sessions')).toBeOnTheScreen();
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

test('Restore brings back a rig with its sessions and photo', async () => {
  const { services, seeded: rig } = await openRecentlyDeleted(addDeletedRig);

  await pressButton(/^Restore Lost spinner/);

  await screen.findByText('Nothing to restore');
  expect(await services.rigs.getUsage()).toEqual({ rigCount: 1, sessionCount: 2 });
  expect((await services.rigs.getRig(rig.id)).photos).toHaveLength(1);
});

test('Restore brings back a separately deleted session', async () => {
  const { services } = await openRecentlyDeleted(addDeletedSession);

  await pressButton(/^Restore Session on Jun 1, 2026/);

  await screen.findByText('Nothing to restore');
  expect(await services.rigs.getUsage()).toEqual({ rigCount: 1, sessionCount: 1 });
});

test('restoring a fourth rig on the free plan opens Upgrade', async () => {
  const { services } = await openRecentlyDeleted(async (seedServices) => {
    await addDeletedRig(seedServices);
    for (const name of ['A', 'B', 'C']) await addRig(seedServices, { name });
  });

  await pressButton(/^Restore Lost spinner/);

  expect(await screen.findByText(/The free plan holds 3 rigs/)).toBeOnTheScreen();
  expect((await services.rigs.getUsage()).rigCount).toBe(3);
});

test('restoring an eleventh session on the free plan opens Upgrade', async () => {
  const { services } = await openRecentlyDeleted(async (seedServices) => {
    await addSessions(seedServices, (await addDeletedSession(seedServices)).id, 10);
  });

  await pressButton(/^Restore Session/);

  expect(await screen.findByText(/The free plan holds 10 sessions/)).toBeOnTheScreen();
  expect((await services.rigs.getUsage()).sessionCount).toBe(10);
});

test('restoring a session of a deleted rig asks for the rig first', async () => {
  await openRecentlyDeleted(async (services) => services.deletion.deleteRig((await addDeletedSession(services)).id));

  await pressButton(/^Restore Session/);

  expect(await screen.findByText(/Restore the rig first/)).toBeOnTheScreen();
});
