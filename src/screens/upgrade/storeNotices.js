import { StoreOfflineError } from '../../services/billingService';

// Each notice is the props of a Notice, and also the title and message of a dialog.

const OFFLINE_NOTICE = {
  tone: 'warning',
  icon: 'cloud-offline-outline',
  title: "You're offline",
  message: 'The store needs a connection. Your notebook works without one.',
};

const UNAVAILABLE_NOTICE = {
  tone: 'error',
  title: 'The store didn’t answer',
  message: 'Check that this phone is signed in to the store, then try again.',
};

/** The notice of a payment that the store has not completed. */
export const PENDING_NOTICE = {
  tone: 'info',
  icon: 'time-outline',
  title: 'Payment pending',
  message: 'Premium starts as soon as the store confirms the payment.',
};

/** The notice for each status of a purchase. A cancellation needs none. */
export const PURCHASE_NOTICES = {
  pending: PENDING_NOTICE,
  failed: {
    tone: 'error',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method in the store, then try again.',
  },
};

/** The notice for each status of a restore. */
export const RESTORE_NOTICES = {
  active: { tone: 'success', title: 'Premium is active', message: 'Your subscription was restored on this phone.' },
  pending: PENDING_NOTICE,
  failed: UNAVAILABLE_NOTICE,
  none: {
    tone: 'info',
    title: 'No subscription found',
    message: 'Use the store account that you subscribed with, then try again.',
  },
};

/** Returns the notice for an error of the billing service. */
export function getErrorNotice(error) {
  return error instanceof StoreOfflineError ? OFFLINE_NOTICE : UNAVAILABLE_NOTICE;
}
