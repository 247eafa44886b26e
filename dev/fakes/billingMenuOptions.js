import { setPremium } from './fakeBilling';

const createPurchaseOption = (label, icon, status) => ({
  label,
  icon,
  value: ({ adapters }) => adapters.billing.setNextPurchaseStatus(status),
});

/** The billing entries of the dev menu. Each value is a function of the services. */
export const BILLING_MENU_OPTIONS = [
  {
    label: 'Subscribe to Premium',
    subtitle: 'Also approves a pending purchase',
    icon: 'star-outline',
    value: (services) => setPremium(services, true),
  },
  { label: 'Let the subscription lapse', icon: 'hourglass-outline', value: (services) => setPremium(services, false) },
  createPurchaseOption('Cancel the next purchase', 'close-circle-outline', 'none'),
  createPurchaseOption('Leave the next purchase pending', 'time-outline', 'pending'),
  createPurchaseOption('Fail the next purchase', 'alert-circle-outline', 'failed'),
  {
    label: 'Make the store unavailable',
    icon: 'cloud-offline-outline',
    value: ({ adapters }) => adapters.billing.setAvailable(false),
  },
  {
    label: 'Make the store available',
    icon: 'storefront-outline',
    value: ({ adapters }) => adapters.billing.setAvailable(true),
  },
];
