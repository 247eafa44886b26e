import { hasStatus } from '../../api/ApiError';

/**
 * Sends this device's receipt to the server. An invalid one is no failure: another purchase may entitle the account.
 * @param {import('./syncRun').RunContext} context
 */
export async function verifyReceipt({ adapters, stores, api, signal }) {
  const { purchaseRef } = stores.entitlement.getState();
  try {
    if (purchaseRef) await api.entitlement.verifyReceipt({ platform: adapters.platformName, purchaseRef }, signal);
  } catch (error) {
    if (!hasStatus(error, 400)) throw error;
  }
  stores.sync.setState({ isReceiptVerified: true });
}
