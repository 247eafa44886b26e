const STORAGE_KEY = 'retie.dev.storeResult';
const PRODUCT = { price: '$19.99', period: { count: 1, unit: 'year' } };

/**
 * Creates a Billing adapter with scripted outcomes. The fake store account lives in storage, so it survives a relaunch.
 * @param {{ storage: object, createUuid: () => string }} options
 */
export function createFakeBilling({ storage, createUuid }) {
  const listeners = new Set();
  let nextPurchaseStatus = 'active';
  let isAvailable = true;

  const readResult = async () => JSON.parse(await storage.getItem(STORAGE_KEY)) ?? { status: 'none' };
  const queryResult = async () => (isAvailable ? readResult() : { status: 'failed' });

  /** Changes the store account, and notifies the app of an active subscription, as the stores do. */
  async function setSubscriptionStatus(status, purchaseRef) {
    const result = { status };
    if (status === 'active') {
      result.purchaseRef = purchaseRef ?? (await readResult()).purchaseRef ?? `dev-purchase-${createUuid()}`;
    }
    await storage.setItem(STORAGE_KEY, JSON.stringify(result));
    if (status === 'active') listeners.forEach((listener) => listener(result));
    return result;
  }

  return {
    async getProduct() {
      if (!isAvailable) throw new Error('getProduct failed: isAvailable=false');
      return PRODUCT;
    },
    async purchase() {
      const status = isAvailable ? nextPurchaseStatus : 'failed';
      nextPurchaseStatus = 'active';
      return status === 'active' || status === 'pending' ? setSubscriptionStatus(status) : { status };
    },
    restore: queryResult,
    currentEntitlement: queryResult,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionManagement: async () => console.info('openSubscriptionManagement: a phone opens the store here'),

    setSubscriptionStatus,
    /** Scripts one purchase: "active", "pending", "failed", or "none" for a cancellation. */
    setNextPurchaseStatus(status) {
      nextPurchaseStatus = status;
    },
    /** While value is false, every store request fails. */
    setAvailable(value) {
      isAvailable = value;
    },
  };
}

/**
 * Starts or ends the fake subscription, and applies it to the entitlement.
 * @param {string} [purchaseRef] starts with "dev-purchase-". Pass one value to two devices to share a purchase
 */
export async function setPremium({ adapters, billing }, isPremium, purchaseRef) {
  const result = await adapters.billing.setSubscriptionStatus(isPremium ? 'active' : 'none', purchaseRef);
  await billing.applyStoreResult(result);
}
