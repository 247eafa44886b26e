import { setPremium } from '../../dev/fakes/fakeBilling';
import { FREE_ENTITLEMENT } from '../../src/domain/entitlement';
import { createTestDevice, openTestServices } from '../support/testDevice';

const getEntitlement = (services) => services.stores.entitlement.getState();
const waitForBackgroundWork = () => new Promise(setImmediate);

async function launchServices(device) {
  const services = await openTestServices({ device });
  services.billing.start();
  await waitForBackgroundWork();
  return services;
}

async function createPremiumDevice() {
  const device = createTestDevice();
  await openTestServices({ device, isPremium: true });
  return device;
}

describe('purchase', () => {
  test('a completed purchase stores Premium with its purchaseRef and time', async () => {
    const services = await openTestServices();
    services.adapters.clock.setTime(5000);

    await services.billing.purchase();

    expect(getEntitlement(services)).toEqual({
      plan: 'premium',
      status: 'active',
      purchaseRef: expect.stringMatching(/^dev-purchase-/),
      verifiedAt: 5000,
    });
  });

  test.each(['none', 'pending', 'failed'])('a purchase with status %s keeps the free plan', async (status) => {
    const services = await openTestServices();
    services.adapters.billing.setNextPurchaseStatus(status);

    expect(await services.billing.purchase()).toBe(status);
    expect(getEntitlement(services)).toEqual({ ...FREE_ENTITLEMENT, status });
  });

  test.each(['none', 'pending', 'failed'])('a purchase with status %s does not end Premium', async (status) => {
    const services = await openTestServices({ isPremium: true });
    services.adapters.billing.setNextPurchaseStatus(status);

    await services.billing.purchase();

    expect(getEntitlement(services)).toMatchObject({ plan: 'premium', status: 'active' });
  });

  test('an approved pending payment activates Premium', async () => {
    const services = await launchServices(createTestDevice());
    services.adapters.billing.setNextPurchaseStatus('pending');
    await services.billing.purchase();

    await services.adapters.billing.setSubscriptionStatus('active');

    expect(getEntitlement(services).plan).toBe('premium');
  });

  test('a query that predates a purchase and resolves after it does not end Premium', async () => {
    const services = await openTestServices();
    let resolveQuery;
    services.adapters.billing.currentEntitlement = () => new Promise((resolve) => (resolveQuery = resolve));
    const refresh = services.billing.refreshEntitlement();

    await services.billing.purchase();
    resolveQuery({ status: 'none' });
    await refresh;

    expect(getEntitlement(services).plan).toBe('premium');
  });

  test.each(['getProduct', 'purchase', 'restore'])('%s rejects while offline', async (methodName) => {
    const services = await openTestServices();
    services.adapters.network.setOnline(false);

    await expect(services.billing[methodName]()).rejects.toThrow("You're offline");
  });
});

describe('restore', () => {
  test('an active subscription of the store account activates Premium', async () => {
    const services = await openTestServices();
    await services.adapters.billing.setSubscriptionStatus('active', 'dev-purchase-earlier');

    await services.billing.restore();

    expect(getEntitlement(services)).toMatchObject({ plan: 'premium', purchaseRef: 'dev-purchase-earlier' });
  });

  test('a store failure does not end Premium', async () => {
    const services = await openTestServices({ isPremium: true });
    services.adapters.billing.setAvailable(false);

    expect(await services.billing.restore()).toBe('failed');
    expect(getEntitlement(services).plan).toBe('premium');
  });
});

describe('background refresh', () => {
  test('Premium survives a relaunch', async () => {
    const services = await launchServices(await createPremiumDevice());

    expect(getEntitlement(services).plan).toBe('premium');
  });

  test('a purchase that completed while the app was closed activates Premium at launch', async () => {
    const device = createTestDevice();
    await device.adapters.billing.setSubscriptionStatus('active');

    expect(getEntitlement(await launchServices(device)).plan).toBe('premium');
  });

  test('the subscription renews, then the app starts offline: still Premium', async () => {
    const device = await createPremiumDevice();
    device.adapters.clock.setTime('2040-01-01T00:00:00Z');
    device.adapters.network.setOnline(false);
    // The store's device cache has only the expired period.
    device.adapters.billing.currentEntitlement = async () => ({ status: 'none' });

    expect(getEntitlement(await launchServices(device)).plan).toBe('premium');
  });

  test('a store failure at launch does not end Premium', async () => {
    const device = await createPremiumDevice();
    device.adapters.billing.setAvailable(false);

    expect(getEntitlement(await launchServices(device)).plan).toBe('premium');
  });

  test('a renewal replaces purchaseRef', async () => {
    const services = await launchServices(await createPremiumDevice());

    await services.adapters.billing.setSubscriptionStatus('active', 'dev-purchase-renewed');

    expect(getEntitlement(services).purchaseRef).toBe('dev-purchase-renewed');
  });

  test.each([
    ['foreground', ({ appState }) => appState.emitForeground()],
    ['reconnect', ({ network }) => network.setOnline(true)],
  ])('a lapse ends Premium on %s', async (eventName, emitEvent) => {
    const services = await launchServices(await createPremiumDevice());
    await services.adapters.billing.setSubscriptionStatus('none');

    emitEvent(services.adapters);
    await waitForBackgroundWork();

    expect(getEntitlement(services)).toEqual(FREE_ENTITLEMENT);
  });
});

describe('setPremium', () => {
  test('each device gets its own purchaseRef', async () => {
    const first = await openTestServices({ isPremium: true });
    const second = await openTestServices({ isPremium: true });

    expect(getEntitlement(first).purchaseRef).not.toBe(getEntitlement(second).purchaseRef);
  });

  test('a given purchaseRef is used', async () => {
    const services = await openTestServices();

    await setPremium(services, true, 'dev-purchase-shared');

    expect(getEntitlement(services).purchaseRef).toBe('dev-purchase-shared');
  });
});
