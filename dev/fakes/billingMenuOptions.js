import { setPremium } from './fakeBilling';

/** The billing entries of the dev menu. Each value is a function of the services. */
export const BILLING_MENU_OPTIONS = [
  { label: 'Subscribe to Premium', icon: 'star-outline', value: (services) => setPremium(services, true) },
  { label: 'Let the subscription lapse', icon: 'hourglass-outline', value: (services) => setPremium(services, false) },
];
