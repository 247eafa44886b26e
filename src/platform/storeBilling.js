/** Creates the Billing adapter for the App Store and Google Play. */
export function createStoreBilling() {
  return {};
}
