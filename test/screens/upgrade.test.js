import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { UPGRADE_REASONS } from '../../src/domain/plan';
import { HEADLINES_BY_REASON } from '../../src/screens/upgrade/upgradeContent';
import { pressButton, renderApp } from '../support/renderApp';

async function openUpgrade(scriptAdapters) {
  const app = await renderApp();
  await scriptAdapters?.(app.services.adapters);
  await app.openScreen('Upgrade', { reason: UPGRADE_REASONS.export });
  return app;
}

test('every upgrade reason has a headline', () => {
  expect(Object.keys(HEADLINES_BY_REASON)).toEqual(Object.values(UPGRADE_REASONS));
});

test('Upgrade shows its reason, the price and the renewal terms', async () => {
  await openUpgrade();

  expect(await screen.findByText('$19.99 per year')).toBeOnTheScreen();
  expect(screen.getByText('PDF and CSV export are part of Premium.')).toBeOnTheScreen();
  expect(screen.getByText(/charged \$19\.99 every year.*renews automatically/)).toBeOnTheScreen();
});

test('a purchase activates Premium and returns to the previous screen', async () => {
  const { services, navigation } = await openUpgrade();

  await pressButton('Subscribe');

  await screen.findByText('Welcome to Premium');
  expect(services.notebook.isPremium()).toBe(true);
  expect(navigation.getCurrentRoute().name).toBe('Rigs');
});

test('a purchase that completes after Upgrade was closed closes no other screen', async () => {
  let resolvePurchase;
  const { navigation, openScreen } = await openUpgrade(({ billing }) => {
    billing.purchase = () => new Promise((resolve) => (resolvePurchase = resolve));
  });
  await pressButton('Subscribe');
  await pressButton('Close');
  await openScreen('Help');

  await act(async () => resolvePurchase({ status: 'active', purchaseRef: 'dev-purchase-1' }));

  expect(navigation.getCurrentRoute().name).toBe('Help');
});

test('a failed purchase shows an error', async () => {
  await openUpgrade(({ billing }) => billing.setNextPurchaseStatus('failed'));

  await pressButton('Subscribe');

  expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
});

test('a pending purchase shows as active once the store approves it', async () => {
  const { services } = await openUpgrade(({ billing }) => billing.setNextPurchaseStatus('pending'));
  await pressButton('Subscribe');
  await screen.findByText('Payment pending');

  await act(() => services.adapters.billing.setSubscriptionStatus('active'));

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
});

test('offline, Upgrade says so, and loads the price on reconnect', async () => {
  const { services } = await openUpgrade(({ network }) => network.setOnline(false));
  await screen.findByText("You're offline");

  await act(async () => services.adapters.network.setOnline(true));

  expect(await screen.findByText('$19.99 per year')).toBeOnTheScreen();
});

test('Try again loads the price after a store failure', async () => {
  const { services } = await openUpgrade(({ billing }) => billing.setAvailable(false));
  await screen.findByText('The store didn’t answer');
  services.adapters.billing.setAvailable(true);

  await pressButton('Try again');

  expect(await screen.findByText('$19.99 per year')).toBeOnTheScreen();
});

test('Restore purchase without a subscription says so', async () => {
  await openUpgrade();

  await pressButton('Restore purchase');

  expect(await screen.findByText('No subscription found')).toBeOnTheScreen();
});

test.each([
  ['Terms', 'When Premium ends'],
  ['Privacy', 'If you turn on sync'],
])('%s can be read in the app', async (title, heading) => {
  await openUpgrade();

  await pressButton(title);

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('a restore without a subscription is announced to screen readers', async () => {
  await openUpgrade();

  await pressButton('Restore purchase');

  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('No subscription found'));
});
