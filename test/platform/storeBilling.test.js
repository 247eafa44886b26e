import { Linking, Platform } from 'react-native';
import { createStoreBilling, PREMIUM_PRODUCT_ID } from '../../src/platform/storeBilling';
import { buildPurchase, mockIapModule, mockStore, resetMockStore } from '../support/mockIapModule';

jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));

// requireNativeModule looks native modules up in this registry.
globalThis.expo.modules.ExpoIap = mockIapModule;

const billing = createStoreBilling();

const createActiveResult = ({ purchaseToken }) => ({ status: 'active', purchaseRef: purchaseToken });

function emitPurchase(purchase) {
  mockStore.purchases = [purchase];
  mockStore.emit('purchase-updated', purchase);
}

function scriptPurchase(purchase = buildPurchase()) {
  mockStore.handleRequest = () => emitPurchase(purchase);
  return purchase;
}

function scriptPurchaseError(code) {
  mockStore.handleRequest = () => mockStore.emit('purchase-error', { code, message: code });
}

beforeEach(() => {
  resetMockStore();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('getProduct', () => {
  test('returns the regular price and period', async () => {
    expect(await billing.getProduct()).toEqual({ price: '5,99 €', period: { count: 3, unit: 'month' } });
  });

  test('rejects if the store does not list the subscription', async () => {
    mockStore.products = [];

    await expect(billing.getProduct()).rejects.toThrow(`productId=${PREMIUM_PRODUCT_ID}`);
  });
});

describe('purchase', () => {
  test('requests the subscription, on Android with the token of the base plan', async () => {
    const sku = PREMIUM_PRODUCT_ID;
    scriptPurchase();

    await billing.purchase();

    expect(mockStore.requests).toMatchObject([
      Platform.select({
        ios: { type: 'subs', request: { apple: { sku } } },
        android: { type: 'subs', skus: [sku], subscriptionOffers: [{ sku, offerToken: 'base-offer' }] },
      }),
    ]);
  });

  test('a completed purchase is active and finished', async () => {
    const purchase = scriptPurchase();

    expect(await billing.purchase()).toEqual(createActiveResult(purchase));
    expect(mockStore.finishedTokens).toEqual([purchase.purchaseToken]);
  });

  test('a purchase is active although finishing it failed', async () => {
    const purchase = scriptPurchase();
    mockStore.errorCodes = { finishTransaction: 'network-error', acknowledgePurchaseAndroid: 'network-error' };

    expect(await billing.purchase()).toEqual(createActiveResult(purchase));
  });

  test('a pending purchase is not finished', async () => {
    scriptPurchase(buildPurchase({ purchaseState: 'pending' }));

    expect(await billing.purchase()).toEqual({ status: 'pending' });
    expect(mockStore.finishedTokens).toEqual([]);
  });

  describe.each([
    ['user-cancelled', 'none'],
    ['deferred-payment', 'pending'],
    ['purchase-error', 'failed'],
    ['network-error', 'failed'],
  ])('the error %s gives the status %s', (code, status) => {
    test('as an event', async () => {
      scriptPurchaseError(code);

      expect(await billing.purchase()).toEqual({ status });
    });

    test('as a rejection', async () => {
      mockStore.errorCodes.requestPurchase = code;

      expect(await billing.purchase()).toEqual({ status });
    });
  });

  test('already-owned returns the existing subscription', async () => {
    mockStore.purchases = [buildPurchase()];
    scriptPurchaseError('already-owned');

    expect(await billing.purchase()).toEqual(createActiveResult(mockStore.purchases[0]));
  });

  test('a transaction that the store repeats resolves the purchase', async () => {
    const purchase = scriptPurchase();
    await billing.purchase();

    expect(await billing.purchase()).toEqual(createActiveResult(purchase));
  });

  test('the failure of a concurrent product query does not fail the purchase', async () => {
    const purchase = buildPurchase();
    mockStore.handleRequest = () => {
      mockStore.emit('purchase-error', { code: 'query-product' });
      emitPurchase(purchase);
    };

    expect(await billing.purchase()).toEqual(createActiveResult(purchase));
  });

  test('removes its listeners', async () => {
    scriptPurchase();

    await billing.purchase();

    expect(mockStore.eventNames()).toEqual([]);
  });
});

describe.each(['currentEntitlement', 'restore'])('%s', (methodName) => {
  test('a purchase that completed while the app was closed is active and finished', async () => {
    const purchase = buildPurchase();
    mockStore.purchases = [purchase];

    expect(await billing[methodName]()).toEqual(createActiveResult(purchase));
    expect(mockStore.finishedTokens).toEqual([purchase.purchaseToken]);
  });

  test('an acknowledged purchase is not finished again', async () => {
    mockStore.purchases = [buildPurchase({ isAcknowledgedAndroid: true })];

    await billing[methodName]();

    expect(mockStore.finishedTokens).toEqual([]);
  });

  test('a subscription in its billing grace period is active', async () => {
    mockStore.purchases = [buildPurchase(Platform.select({ ios: { expirationDateIOS: 1 } }))];

    expect(await billing[methodName]()).toEqual(createActiveResult(mockStore.purchases[0]));
  });

  test('a pending payment is pending', async () => {
    mockStore.purchases = [buildPurchase({ purchaseState: 'pending' })];

    expect(await billing[methodName]()).toEqual({ status: 'pending' });
  });

  test('a lapsed subscription gives the status none', async () => {
    expect(await billing[methodName]()).toEqual({ status: 'none' });
  });

  test('a purchase of another product gives the status none', async () => {
    mockStore.purchases = [buildPurchase({ productId: 'other' })];

    expect(await billing[methodName]()).toEqual({ status: 'none' });
  });

  test('an empty purchase list gives the status failed while the store is unreachable', async () => {
    mockStore.errorCodes.fetchProducts = 'network-error';

    expect(await billing[methodName]()).toEqual({ status: 'failed' });
  });

  test('a connection failure gives the status failed', async () => {
    mockStore.errorCodes.initConnection = 'init-connection';

    expect(await billing[methodName]()).toEqual({ status: 'failed' });
  });
});

test('subscribe reports a renewal and finishes it', async () => {
  await billing.currentEntitlement();
  const renewal = buildPurchase();
  const result = new Promise((resolve) => billing.subscribe(resolve));

  emitPurchase(renewal);

  expect(await result).toEqual(createActiveResult(renewal));
  expect(mockStore.finishedTokens).toContain(renewal.purchaseToken);
});

test('openSubscriptionManagement opens the store', async () => {
  await billing.openSubscriptionManagement();

  expect(Platform.select({ ios: Linking.openURL.mock.lastCall, android: mockStore.requests })).toEqual([
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: { skuAndroid: PREMIUM_PRODUCT_ID, packageNameAndroid: 'app.retie' },
    }),
  ]);
});
