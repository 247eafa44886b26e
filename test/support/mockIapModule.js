// A stand-in for expo-iap's native module, so that the library's own JavaScript runs in the tests. The payloads follow
// the library's src/types.ts. The behavior follows its native modules and OpenIAP 3.6, on which they are built.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const PRODUCT_ID = 'app.retie.premium';

const createOffer = (offerTokenAndroid, ...pricingPhaseList) => ({
  id: offerTokenAndroid,
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const REGULAR_PHASE = { billingPeriod: 'P3M', formattedPrice: '5,99 €', billingCycleCount: 0, recurrenceMode: 1 };
const TRIAL_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free', billingCycleCount: 1, recurrenceMode: 2 };

const PRODUCT_FIELDS = {
  ios: { displayPrice: '5,99 €', subscriptionPeriodNumberIOS: '3', subscriptionPeriodUnitIOS: 'month' },
  android: {
    displayPrice: 'Free',
    subscriptionOffers: [
      createOffer('trial-offer', TRIAL_PHASE, REGULAR_PHASE),
      createOffer('base-offer', REGULAR_PHASE),
    ],
  },
};

let purchaseCount = 0;

/** Returns a Purchase of the current platform, with a new transaction id. */
export function buildPurchase(fields) {
  purchaseCount += 1;
  return {
    id: String(purchaseCount),
    transactionId: String(purchaseCount),
    productId: PRODUCT_ID,
    purchaseState: 'purchased',
    purchaseToken: `token-${purchaseCount}`,
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: true,
    ...fields,
  };
}

/** Returns a rejection of the native module. */
const createNativeError = (code) => Object.assign(new Error(`Native store error: code=${code}`), { code });

/** The state of the mock store. Tests change it and emit events on it. */
export const mockStore = new EventEmitter();

/** Returns the mock store to an account without purchases. */
export function resetMockStore() {
  mockStore.removeAllListeners();
  Object.assign(mockStore, {
    isConnected: false,
    products: [{ id: PRODUCT_ID, type: 'subs', platform: Platform.OS, ...PRODUCT_FIELDS[Platform.OS] }],
    purchases: [],
    finishedTokens: [],
    requests: [],
    /** Runs when the payment sheet opens. */
    handleRequest: () => {},
    /** Maps the name of a native function to the error code with which it rejects. */
    errorCodes: {},
  });
}

const isExpired = ({ expirationDateIOS }) => expirationDateIOS <= Date.now();

const CONNECTED_FUNCTIONS = {
  fetchProducts: () => mockStore.products,
  getAvailableItems: () => mockStore.purchases.filter((purchase) => !isExpired(purchase)),
  currentEntitlementIOS: (sku) => mockStore.purchases.find(({ productId }) => productId === sku),
  syncIOS: () => true,
  finishTransaction: ({ purchaseToken }) => mockStore.finishedTokens.push(purchaseToken),
  acknowledgePurchaseAndroid: (purchaseToken) => mockStore.finishedTokens.push(purchaseToken),
  deepLinkToSubscriptionsAndroid: (options) => mockStore.requests.push(options),
  requestPurchase(request) {
    mockStore.requests.push(request);
    mockStore.handleRequest();
    return [];
  },
};

const createNativeFunction =
  (name) =>
  async (...parameters) => {
    const errorCode = mockStore.isConnected ? mockStore.errorCodes[name] : 'not-prepared';
    if (errorCode) throw createNativeError(errorCode);
    return CONNECTED_FUNCTIONS[name](...parameters);
  };

/** The native module "ExpoIap". */
export const mockIapModule = {
  ...Object.fromEntries(Object.keys(CONNECTED_FUNCTIONS).map((name) => [name, createNativeFunction(name)])),
  async initConnection() {
    if (mockStore.errorCodes.initConnection) throw createNativeError(mockStore.errorCodes.initConnection);
    mockStore.isConnected = true;
    return true;
  },
  addListener(eventName, listener) {
    mockStore.on(eventName, listener);
    return { remove: () => mockStore.off(eventName, listener) };
  },
};
