import { calculateNextEntitlement } from '../domain/entitlement';
import { UserFacingError } from '../domain/errors';

/** A store action that was refused because the device has no connection. */
export class StoreOfflineError extends UserFacingError {
  constructor() {
    super("You're offline");
    this.name = 'StoreOfflineError';
  }
}

/** Sells the subscription, and keeps the entitlement consistent with the store. */
export function createBillingService({ adapters, stores }) {
  const { billing, network, clock, appState } = adapters;
  let appliedResultCount = 0;

  async function assertOnline() {
    if (!(await network.isOnline())) throw new StoreOfflineError();
  }

  /** @param {import('../domain/entitlement').StoreResult} result */
  async function applyStoreResult(result) {
    appliedResultCount += 1;
    await stores.entitlement.setState((entitlement) => calculateNextEntitlement(entitlement, result, clock.now()));
  }

  /** Queries the store without showing anything. Offline it does nothing: the store's own cache lacks renewals. */
  async function refreshEntitlement() {
    const initialResultCount = appliedResultCount;
    if (!(await network.isOnline())) return;
    const result = await billing.currentEntitlement();
    // The store's payment sheet causes a foreground event, whose query can predate the purchase and resolve after it.
    const isStale = appliedResultCount !== initialResultCount;
    if (!isStale && result.status !== 'failed') await applyStoreResult(result);
  }

  const logFailure = (error) => console.warn(`Entitlement update failed: ${error.message}`);
  const refreshInBackground = () => refreshEntitlement().catch(logFailure);

  return {
    applyStoreResult,
    refreshEntitlement,
    openSubscriptionManagement: () => billing.openSubscriptionManagement(),

    async getProduct() {
      await assertOnline();
      return billing.getProduct();
    },

    /** Returns the status of the purchase. "none" means that the angler cancelled. */
    async purchase() {
      await assertOnline();
      const result = await billing.purchase();
      if (result.status !== 'none') await applyStoreResult(result);
      return result.status;
    },

    /** Returns the status of the store account's subscription. */
    async restore() {
      await assertOnline();
      const result = await billing.restore();
      await applyStoreResult(result);
      return result.status;
    },

    /** Refreshes at launch, on foreground and on reconnect. Returns the function that stops the service. */
    start() {
      const unsubscribeFunctions = [
        billing.subscribe((result) => applyStoreResult(result).catch(logFailure)),
        appState.subscribeToForeground(refreshInBackground),
        network.subscribe(refreshInBackground),
      ];
      refreshInBackground();
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
