/**
 * @typedef {object} Entitlement
 * @property {'free' | 'premium'} plan
 * @property {string | null} purchaseRef
 * @property {number | null} verifiedAt
 * @property {'none' | 'pending' | 'active' | 'failed'} status
 */

/**
 * @typedef {object} StoreResult
 * @property {'none' | 'pending' | 'active' | 'failed'} status
 * @property {string} [purchaseRef] set when active: the transaction's JWS on iOS, the purchase token on Android
 */

/**
 * @typedef {object} Product
 * @property {string} price formatted by the store, in the angler's currency
 * @property {{ count: number, unit: 'day' | 'week' | 'month' | 'year' }} period
 */

/**
 * @typedef {object} Billing the adapter for an app store
 * @property {() => Promise<Product>} getProduct rejects if the store does not offer the subscription
 * @property {() => Promise<StoreResult>} purchase "none" means that the angler cancelled
 * @property {() => Promise<StoreResult>} restore may show the store's sign-in
 * @property {() => Promise<StoreResult>} currentEntitlement shows nothing
 * @property {(listener: (result: StoreResult) => void) => () => void} subscribe reports renewals and approved payments
 * @property {() => Promise<void>} openSubscriptionManagement
 */

/** @type {Entitlement} */
export const FREE_ENTITLEMENT = { plan: 'free', purchaseRef: null, verifiedAt: null, status: 'none' };

/** Returns whether an entitlement unlocks the premium features. */
export function selectIsPremium(entitlement) {
  return entitlement.plan === 'premium';
}

/**
 * Returns the entitlement after a store result. Only the status "none" ends Premium.
 * @param {Entitlement} entitlement
 * @param {StoreResult} result
 * @param {number} now
 * @returns {Entitlement}
 */
export function calculateNextEntitlement(entitlement, { status, purchaseRef }, now) {
  if (status === 'active') return { plan: 'premium', status, purchaseRef, verifiedAt: now };
  if (status === 'none') return FREE_ENTITLEMENT;
  return selectIsPremium(entitlement) ? entitlement : { ...FREE_ENTITLEMENT, status };
}

/** Formats a subscription period to follow "per" or "every": "year", "3 months". */
export function formatPeriod({ count, unit }) {
  return count === 1 ? unit : `${count} ${unit}s`;
}
