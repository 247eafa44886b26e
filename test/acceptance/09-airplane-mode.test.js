import { screen } from '@testing-library/react-native';
import { renderSyncedApp } from '../support/fakeApiDevices';
import { enterText, openTab, pressButton } from '../support/renderApp';
import { chooseConfidence, saveSessionForm } from '../support/sessionForm';

/** With sync on, enters airplane mode, saves a rig and a session, and opens Settings. */
async function saveInAirplaneMode() {
  const app = await renderSyncedApp();
  app.device.adapters.network.setOnline(false);

  await pressButton('Create your first rig');
  await enterText('Name', 'Dock drop shot');
  await pressButton('Save');
  await pressButton('Log session');
  await chooseConfidence(4);
  await saveSessionForm();
  await pressButton('Back');
  await openTab('Settings');
  return app;
}

test('in airplane mode a rig and a session save, and sync shows them as pending without an error', async () => {
  const { services } = await saveInAirplaneMode();

  expect(await screen.findByRole('button', { name: /Sync is unavailable, 2 changes pending/ })).toBeOnTheScreen();
  expect(await services.rigs.getUsage()).toEqual({ rigCount: 1, sessionCount: 1 });
  expect(services.stores.sync.getState().lastError).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the pending changes upload when airplane mode ends', async () => {
  const { api, device } = await saveInAirplaneMode();

  device.adapters.network.setOnline(true);

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(api.account.pullRecords().records).toMatchObject([{ type: 'rig' }, { type: 'session' }]);
});
