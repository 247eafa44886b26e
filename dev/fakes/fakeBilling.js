/** Creates a Billing adapter with scripted outcomes. */
export function createFakeBilling() {
  return {};
}

/** Starts or ends the fake subscription, and applies it to the entitlement. */
export async function setPremium({ stores }, isPremium) {
  stores.entitlement.setState(
    isPremium
      ? { plan: 'premium', status: 'active', purchaseRef: 'dev-purchase-1' }
      : { plan: 'free', status: 'none', purchaseRef: null },
  );
}
