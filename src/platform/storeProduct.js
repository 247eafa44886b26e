const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };
const INFINITE_RECURRENCE_MODE = 1;

/**
 * Returns the Google Play offer without a trial or a discount: its first pricing phase renews indefinitely.
 * @param {import('expo-iap').ProductSubscriptionAndroid} subscription
 */
export function findBasePlanOffer(subscription) {
  const offer = subscription.subscriptionOffers.find(
    ({ pricingPhasesAndroid }) => pricingPhasesAndroid.pricingPhaseList[0].recurrenceMode === INFINITE_RECURRENCE_MODE,
  );
  if (!offer) throw new Error(`The subscription has no auto-renewing base plan: productId=${subscription.id}`);
  return offer;
}

/**
 * Returns the regular price and the period of a store subscription.
 * @param {import('expo-iap').ProductSubscription} subscription
 * @returns {import('../domain/entitlement').Product}
 */
export function convertToProduct(subscription) {
  if (subscription.platform === 'ios') {
    return {
      price: subscription.displayPrice,
      period: { count: Number(subscription.subscriptionPeriodNumberIOS), unit: subscription.subscriptionPeriodUnitIOS },
    };
  }
  const [{ formattedPrice, billingPeriod }] = findBasePlanOffer(subscription).pricingPhasesAndroid.pricingPhaseList;
  // billingPeriod is an ISO 8601 duration with one unit, such as "P3M".
  const [, count, unitLetter] = /^P(\d+)([DWMY])$/.exec(billingPeriod);
  return { price: formattedPrice, period: { count: Number(count), unit: PERIOD_UNITS[unitLetter] } };
}
