import { act, fireEvent, screen } from '@testing-library/react-native';
import { addRig, addSessions } from '../support/builders';
import { enterText, openTab, pressButton, pressByRole, renderApp } from '../support/renderApp';

async function openSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

test('the rules notice shows on the first launch only', async () => {
  const { device } = await renderApp({ isFirstLaunch: true });
  await screen.findByText(/Follow local fishing, access, boating, conservation and safety rules/);
  await pressButton('I understand');
  await screen.findByRole('heading', { name: 'Rigs' });
  screen.unmount();

  const { navigation } = await renderApp({ device, isFirstLaunch: true });

  expect(navigation.getCurrentRoute().name).toBe('Rigs');
});

test('the free plan shows its usage', async () => {
  await openSettings({ seed: async (services) => addSessions(services, (await addRig(services)).id, 4) });

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('4 of 10')).toBeOnTheScreen();
});

test('the depth unit is saved', async () => {
  const { services } = await openSettings();

  await pressByRole('radio', 'Metres');

  expect(services.stores.settings.getState().depthUnit).toBe('m');
});

test.each([
  [false, 'Upgrade'],
  [true, 'Export'],
])('with isPremium=%s, Export opens %s', async (isPremium, routeName) => {
  const { navigation } = await openSettings({ isPremium });

  await pressButton(/^Export/);

  expect(navigation.getCurrentRoute().name).toBe(routeName);
});

test('Restore purchase activates Premium', async () => {
  const { services } = await openSettings();
  services.adapters.billing.restore = async () => ({ status: 'active', purchaseRef: 'dev-purchase-1' });

  await pressButton('Restore purchase');
  await pressButton('OK');

  expect(await screen.findByText('Premium plan')).toBeOnTheScreen();
});

test('Restore purchase says when the phone is offline', async () => {
  const { services } = await openSettings();
  services.adapters.network.setOnline(false);

  await pressButton('Restore purchase');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('Manage subscription opens the store', async () => {
  const { services } = await openSettings({ isPremium: true });
  const openStore = jest.spyOn(services.adapters.billing, 'openSubscriptionManagement').mockResolvedValue();

  await pressButton('Manage subscription');

  expect(openStore).toHaveBeenCalledTimes(1);
});

describe('Delete all data while signed in', () => {
  async function openConfirmation() {
    const { services } = await openSettings({ isPremium: true, seed: addRig });
    services.sync.deleteCloudAccount = jest.fn().mockResolvedValue();
    await act(async () => services.stores.sync.setState({ email: 'angler@example.com' }));
    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', 'DELETE');
    return services;
  }

  const selectCloudCopy = () =>
    act(async () => fireEvent(screen.getByLabelText('Also delete the cloud copy'), 'valueChange', true));

  test('the cloud copy stays by default', async () => {
    const services = await openConfirmation();
    expect(screen.getByText(/The cloud copy for angler@example.com stays/)).toBeOnTheScreen();

    await pressButton('Delete everything');

    await screen.findByText('All data deleted');
    expect(services.sync.deleteCloudAccount).not.toHaveBeenCalled();
  });

  test('the cloud copy is deleted on request', async () => {
    const services = await openConfirmation();
    await selectCloudCopy();

    await pressButton('Delete everything');

    await screen.findByText('All data deleted');
    expect(services.sync.deleteCloudAccount).toHaveBeenCalledTimes(1);
  });

  test('a failure to delete the cloud copy erases nothing', async () => {
    const services = await openConfirmation();
    services.sync.deleteCloudAccount.mockRejectedValue(new Error('deleteAccount failed: status=503'));
    await selectCloudCopy();

    await pressButton('Delete everything');

    expect(await screen.findByText(/nothing on this phone was erased/)).toBeOnTheScreen();
    expect((await services.rigs.getUsage()).rigCount).toBe(1);
  });
});
