import Constants from 'expo-constants';
import {
  currentEntitlementIOS,
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import { convertToProduct, findBasePlanOffer } from './storeProduct';

/** The subscription's id in both stores. The server's APP_STORE_PRODUCT_IDS and GOOGLE_PLAY_PRODUCT_IDS must list it. */
export const PREMIUM_PRODUCT_ID = 'app.retie.premium';

const PENDING_ERROR_CODES = [ErrorCode.DeferredPayment, ErrorCode.Pending];
const ALREADY_OWNED_ERROR_CODES = [ErrorCode.AlreadyOwned, ErrorCode.DuplicatePurchase];

const fetchSubscriptions = () => fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'subs' });

function reportFailure(error) {
  console.warn(`Store request failed: code=${error.code} message=${error.message}`);
  return { status: 'failed' };
}

/** Google Play refunds a purchase that stays unfinished for three days. After a failure, the next query retries. */
async function finishPurchase(purchase) {
  if (purchase.purchaseState !== 'purchased' || purchase.isAcknowledgedAndroid) return;
  await finishTransaction({ purchase, isConsumable: false }).catch(reportFailure);
}

function convertToResult({ purchaseState, purchaseToken }) {
  return purchaseState === 'purchased' ? { status: 'active', purchaseRef: purchaseToken } : { status: 'pending' };
}

async function fetchSubscription() {
  await initConnection();
  const [subscription] = await fetchSubscriptions();
  if (!subscription) throw new Error(`The store has no such subscription: productId=${PREMIUM_PRODUCT_ID}`);
  return subscription;
}

async function listPurchases() {
  await initConnection();
  // On iOS, getAvailablePurchases omits a subscription in its billing grace period, because its transaction has expired.
  const purchases =
    Platform.OS === 'ios' ? [await currentEntitlementIOS(PREMIUM_PRODUCT_ID)] : await getAvailablePurchases();
  return purchases.filter((purchase) => purchase?.productId === PREMIUM_PRODUCT_ID);
}

async function querySubscription() {
  const purchases = await listPurchases();
  await Promise.all(purchases.map(finishPurchase));
  const results = purchases.map(convertToResult);
  if (results.length > 0) return results.find(({ status }) => status === 'active') ?? results[0];
  // The purchase list is a device cache, which lacks a renewal while the store is unreachable. This request then rejects.
  await fetchSubscriptions();
  return { status: 'none' };
}

async function restoreSubscription() {
  await initConnection();
  await restorePurchases();
  return querySubscription();
}

/** Opens the payment sheet. The outcome arrives as an event, or as a rejection of requestPurchase. */
function requestSubscription(subscription) {
  const sku = PREMIUM_PRODUCT_ID;
  const request =
    Platform.OS === 'ios'
      ? { apple: { sku } }
      : {
          google: {
            skus: [sku],
            subscriptionOffers: [{ sku, offerToken: findBasePlanOffer(subscription).offerTokenAndroid }],
          },
        };
  const listeners = [];
  return new Promise((resolve, reject) => {
    listeners.push(
      // For an existing subscriber, StoreKit repeats a transaction, which the default listener would drop.
      purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
      // A concurrent product query reports its failure through the same event.
      purchaseErrorListener((error) => error.code !== ErrorCode.QueryProduct && reject(error)),
    );
    requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function purchaseSubscription() {
  try {
    const purchase = await requestSubscription(await fetchSubscription());
    await finishPurchase(purchase);
    return convertToResult(purchase);
  } catch (error) {
    if (error.code === ErrorCode.UserCancelled) return { status: 'none' };
    if (PENDING_ERROR_CODES.includes(error.code)) return { status: 'pending' };
    if (ALREADY_OWNED_ERROR_CODES.includes(error.code)) return querySubscription();
    throw error;
  }
}

/**
 * Creates the Billing adapter for the App Store and Google Play.
 * @returns {import('../domain/entitlement').Billing}
 */
export function createStoreBilling() {
  const currentEntitlement = () => querySubscription().catch(reportFailure);

  return {
    currentEntitlement,
    getProduct: async () => convertToProduct(await fetchSubscription()),
    purchase: () => purchaseSubscription().catch(reportFailure),
    restore: () => restoreSubscription().catch(reportFailure),

    subscribe(listener) {
      const subscription = purchaseUpdatedListener(async (purchase) => {
        await finishPurchase(purchase);
        const result = await currentEntitlement();
        if (result.status === 'active') listener(result);
      });
      return () => subscription.remove();
    },

    async openSubscriptionManagement() {
      await initConnection();
      await deepLinkToSubscriptions({
        skuAndroid: PREMIUM_PRODUCT_ID,
        packageNameAndroid: Constants.expoConfig.android.package,
      });
    },
  };
}
