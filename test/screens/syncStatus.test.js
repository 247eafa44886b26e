import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setPremium } from '../../dev/fakes/fakeBilling';
import { addRig, addSession } from '../support/builders';
import { createFakeApiDevice, EMAIL, installFakeApi, renderSyncedApp } from '../support/fakeApiDevices';
import { enterText, openTab, pressButton, renderApp } from '../support/renderApp';

async function setSyncSwitch(value) {
  await openTab('Settings');
  const element = await screen.findByRole('switch', { name: 'Cloud sync' });
  await act(async () => fireEvent(element, 'valueChange', value));
}

async function openSyncScreen(options) {
  const app = await renderSyncedApp(options);
  await app.openScreen('Sync');
  await screen.findByText('Up to date');
  return app;
}

async function openLapsedSyncScreen(options) {
  const app = await openSyncScreen(options);
  await setPremium(app.services, false);
  await screen.findByText('Sync is paused');
  return app;
}

async function deleteCloudAccount() {
  await pressButton('Delete cloud account');
  await pressButton('Delete for good');
}

describe('Settings', () => {
  test('on the free plan, the switch opens Upgrade', async () => {
    const { navigation } = await renderApp({ device: createFakeApiDevice() });
    await setSyncSwitch(true);
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'sync' } });
  });

  test('when signed out, the switch opens the sign-in', async () => {
    await renderApp({ device: createFakeApiDevice(), isPremium: true });
    await setSyncSwitch(true);
    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  test('when signed in, the switch turns sync off and on without a sign-in', async () => {
    await renderSyncedApp();
    await setSyncSwitch(false);
    expect(await screen.findByText('Sync is off')).toBeOnTheScreen();
    await setSyncSwitch(true);
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('the last sync shows in local time', async () => {
    const device = createFakeApiDevice();
    device.adapters.clock.setTime('2026-06-01T11:40:00Z');
    device.adapters.clock.setTimeZone('America/Chicago');
    await renderSyncedApp({ device });
    await openTab('Settings');
    expect(await screen.findByText('Last sync: Today, 6:40 AM')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('a build without an API address says that it cannot sync', async () => {
    const { openScreen } = await renderApp({ isPremium: true });
    await openScreen('Sync');
    expect(await screen.findByText(/This version of Retie cannot sync/)).toBeOnTheScreen();
  });

  test('the first sync shows its progress', async () => {
    const api = installFakeApi();
    const seed = (services) => addRig(services, { photoCount: 1 });
    const { services, openScreen } = await renderApp({ device: createFakeApiDevice(), isPremium: true, seed });
    let resumeRead;
    const blockedRead = new Promise((resolve) => (resumeRead = resolve));
    const { readBytes } = services.adapters.files;
    services.adapters.files.readBytes = (uri) => blockedRead.then(() => readBytes(uri));
    await openScreen('Sync');

    await services.sync.verifyCode(EMAIL, api.code);

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    expect(screen.getByText('First sync under way')).toBeOnTheScreen();
    resumeRead();
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test.each([
    ['internal_error', /server has a problem/],
    ['no_response', /took too long to answer. Retie will keep trying/],
  ])('a push that fails with %s shows an error and the cause', async (failure, expectedMessage) => {
    const { api, services } = await openSyncScreen();
    api.setFailure('POST /sync/push', failure);
    await addRig(services);
    expect(await screen.findByText('Sync did not finish')).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('Sync now offline shows unavailable', async () => {
    const { device } = await openSyncScreen();
    jest.spyOn(device.adapters.network, 'isOnline').mockResolvedValue(false);
    await pressButton('Sync now');
    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  test('after a 401, signing in again resumes sync', async () => {
    const { api } = await openSyncScreen();
    api.setFailure('GET /sync/pull', 'unauthorized');
    await pressButton('Sync now');
    await screen.findByText('Sign in to keep syncing');
    api.setFailure('GET /sync/pull', null);

    await pressButton('Sign in again');
    await pressButton('Send code');
    await enterText('6-digit code', api.code);

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('after a lapse, Renew Premium opens Upgrade', async () => {
    const { navigation } = await openLapsedSyncScreen();
    await pressButton('Renew Premium');
    expect(navigation.getCurrentRoute().name).toBe('Upgrade');
  });

  test('a 402 on Premium pauses sync with the cause', async () => {
    const { api, services } = await openSyncScreen();
    api.setFailure('POST /sync/push', 'subscription_required');
    await addRig(services);
    expect(await screen.findByText('Sync is paused')).toBeOnTheScreen();
    expect(screen.getByText(/no active Premium subscription/)).toBeOnTheScreen();
  });

  test('a rejected session is listed with its reason, and its row opens it', async () => {
    const { api, services, seeded, navigation } = await openSyncScreen({ seed: addRig });
    const sessionId = randomUUID();
    api.account.rejectRecord(sessionId, 'quota_exceeded');
    await addSession(services, seeded.id, { id: sessionId });

    await pressButton(/Session with River shad, Your cloud account is full/);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'SessionDetail', params: { sessionId } });
  });
});

describe('account after a lapse', () => {
  test('Sign out turns sync off and keeps the notebook', async () => {
    const { services, seeded } = await openLapsedSyncScreen({ seed: addRig });
    await pressButton('Sign out');
    await pressButton('Sign out of sync');
    expect(await screen.findByText('Sync is off')).toBeOnTheScreen();
    expect((await services.rigs.getRig(seeded.id)).rig).toEqual(seeded);
  });

  test('Delete cloud account says that the subscription continues, and Cancel keeps the account', async () => {
    const { api } = await openLapsedSyncScreen({ seed: addRig });
    await pressButton('Delete cloud account');
    expect(await screen.findByText(/your subscription continues/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(api.account.pullRecords().records).toHaveLength(1);
  });

  test('Delete cloud account empties the account and keeps the notebook', async () => {
    const { api, services, seeded } = await openLapsedSyncScreen({ seed: addRig });
    await deleteCloudAccount();
    expect(await screen.findByText('Cloud account deleted')).toBeOnTheScreen();
    expect(api.account.pullRecords().records).toEqual([]);
    expect((await services.rigs.getRig(seeded.id)).rig).toEqual(seeded);
  });

  test('a failed deletion says that the account still exists', async () => {
    const { api } = await openLapsedSyncScreen();
    api.setFailure('DELETE /account', 'internal_error');
    await deleteCloudAccount();
    expect(await screen.findByText('Your cloud account was not deleted')).toBeOnTheScreen();
  });

  test('a deletion with an expired token leads to the sign-in', async () => {
    const { api } = await openLapsedSyncScreen();
    api.setFailure('DELETE /account', 'unauthorized');
    await deleteCloudAccount();
    await pressButton('Sign in');
    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  test('a signed-out phone on the free plan can sign in and reach Delete cloud account', async () => {
    const api = installFakeApi();
    const { openScreen } = await renderApp({ device: createFakeApiDevice() });
    await openScreen('Sync');
    await pressButton(/Synced before/);
    await enterText('Email address', EMAIL);
    await pressButton('Send code');
    await enterText('6-digit code', api.code);
    expect(await screen.findByRole('button', { name: 'Delete cloud account' })).toBeOnTheScreen();
  });
});
