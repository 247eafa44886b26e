import { screen, waitFor } from '@testing-library/react-native';
import { ApiFailure } from '../../dev/fakeApi/apiFailure';
import { createFakeAccount } from '../../dev/fakeApi/fakeAccount';
import { addRig, addSession } from '../support/builders';
import { openOtherPhone, renderSyncedApp, signInToFakeApi } from '../support/fakeApiDevices';
import { pressButton } from '../support/renderApp';

const countRigs = async ({ rigs }) => (await rigs.getUsage()).rigCount;

/** The phone holds one synced and one unsynced rig, and signs in to another account that holds "Canal float". */
async function switchAccount() {
  const app = await renderSyncedApp({ seed: addRig });
  await app.services.sync.signOut();
  await addRig(app.services, { name: 'Dock jig' });
  app.api.account = createFakeAccount();
  const otherPhone = await openOtherPhone(app.api);
  await addRig(otherPhone, { name: 'Canal float' });
  await otherPhone.sync.syncNow();
  await signInToFakeApi(app.services, app.api, 'other@example.com');
  return app;
}

/** The phone holds one synced rig, whose tombstone the server has purged. */
async function expireCursor() {
  const app = await renderSyncedApp({ seed: addRig });
  const emptyPage = { ...app.api.account.pullRecords(), records: [] };
  jest
    .spyOn(app.api.account, 'pullRecords')
    .mockImplementationOnce(() => {
      throw new ApiFailure('cursor_expired');
    })
    .mockReturnValueOnce(emptyPage);
  await app.services.sync.syncNow();
  return app;
}

describe('other account', () => {
  test('the question gives the count of unsynced changes', async () => {
    await switchAccount();
    expect(await screen.findByText(/You would lose 1 change that never synced/)).toBeOnTheScreen();
  });

  test('Merge keeps both notebooks', async () => {
    const { services } = await switchAccount();
    await pressButton('Merge both notebooks');
    await screen.findByText('Canal float');
    expect(await countRigs(services)).toBe(3);
  });

  test('Replace keeps only the notebook of the account', async () => {
    const { services } = await switchAccount();
    await pressButton('Replace this phone’s notebook');
    await pressButton('Erase');
    await screen.findByText('Canal float');
    expect(await countRigs(services)).toBe(1);
  });

  test('a postponed question can be answered on the Sync screen', async () => {
    const { openScreen } = await switchAccount();
    await pressButton('Decide later');
    await openScreen('Sync');
    await pressButton('Decide now');
    await pressButton('Merge both notebooks');
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });
});

describe('mass removal', () => {
  const waitUntilIdle = ({ stores }) => waitFor(() => expect(stores.sync.getState().status).toBe('idle'));

  test('Keep them keeps the rig', async () => {
    const { services } = await expireCursor();
    await pressButton('Keep them');
    await waitUntilIdle(services);
    expect(await countRigs(services)).toBe(1);
  });

  test('Remove them removes the rig after a confirmation', async () => {
    const { services } = await expireCursor();
    await pressButton('Remove them');
    await pressButton('Erase');
    await waitUntilIdle(services);
    expect(await countRigs(services)).toBe(0);
  });

  test('Go back from the confirmation removes nothing and asks again', async () => {
    const { services } = await expireCursor();
    await pressButton('Remove them');
    await pressButton('Go back');
    expect(await screen.findByText('Remove 1 entry from this phone?')).toBeOnTheScreen();
    expect(await countRigs(services)).toBe(1);
  });
});

test('a restored rig is named in a notice until it is dismissed', async () => {
  const { api, services, seeded } = await renderSyncedApp({ seed: addRig });
  const otherPhone = await openOtherPhone(api);
  await addSession(otherPhone, seeded.id);
  await otherPhone.sync.syncNow();
  await services.deletion.deleteRig(seeded.id);

  expect(await screen.findByText(/“River shad” was deleted on one phone/)).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.queryByText('Rig restored')).toBeNull();
});
