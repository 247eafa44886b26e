import { screen } from '@testing-library/react-native';
import { addRig, addSession } from '../support/builders';
import { openOtherPhone, renderSyncedApp } from '../support/fakeApiDevices';
import { enterText } from '../support/renderApp';

/** Runs change on another phone of the account, then syncs both phones. */
async function changeOnOtherPhone({ api, services }, change) {
  const otherPhone = await openOtherPhone(api);
  await change(otherPhone);
  await otherPhone.sync.syncNow();
  await services.sync.syncNow();
}

test('the open Rigs list shows a rig from another phone', async () => {
  const app = await renderSyncedApp({ seed: addRig });
  await screen.findByText('River shad');

  await changeOnOtherPhone(app, (phone) => addRig(phone, { name: 'Canal float' }));

  expect(await screen.findByText('Canal float')).toBeOnTheScreen();
});

test('the open Rig Editor keeps its text when sync changes the rig', async () => {
  const app = await renderSyncedApp({ seed: addRig });
  await app.openScreen('RigEditor', { rigId: app.seeded.id });
  await enterText('Name', 'Typed here');

  await changeOnOtherPhone(app, ({ rigs }) => rigs.saveRig({ rig: { ...app.seeded, name: 'Saved elsewhere' } }));

  expect(await screen.findByText(/This rig has changed since you began/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Typed here');
});

test('the open session form keeps its count when sync changes the session', async () => {
  const app = await renderSyncedApp({ seed: async (services) => addSession(services, (await addRig(services)).id) });
  await app.openScreen('SessionLog', { sessionId: app.seeded.id });
  await enterText('Bites', '7');

  await changeOnOtherPhone(app, ({ sessions }) => sessions.saveSession({ session: { ...app.seeded, bites: 2 } }));

  expect((await app.services.sessions.getSession(app.seeded.id)).session.bites).toBe(2);
  expect(await screen.findByLabelText('Bites')).toHaveDisplayValue('7');
});
