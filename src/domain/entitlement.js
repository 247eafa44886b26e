/**
 * @typedef {object} Entitlement
 * @property {'free' | 'premium'} plan
 * @property {string | null} purchaseRef
 * @property {number | null} verifiedAt
 * @property {'none' | 'pending' | 'active' | 'failed'} status
 */

/** @type {Entitlement} */
export const FREE_ENTITLEMENT = { plan: 'free', purchaseRef: null, verifiedAt: null, status: 'none' };

/** Returns whether an entitlement unlocks the premium features. */
export function selectIsPremium(entitlement) {
  return entitlement.plan === 'premium';
}
