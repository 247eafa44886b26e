import { formatCount, formatInteger } from '../../domain/text';

/**
 * @typedef {object} StatusDescription
 * @property {string} title
 * @property {string} message
 * @property {string} icon
 * @property {'primary' | 'success' | 'warning' | 'danger'} color
 * @property {'enable' | 'sync' | 'signIn' | 'renew' | 'answer' | null} action what the angler can do next
 */

const DESCRIPTIONS = {
  noServer: {
    title: 'Sync is unavailable',
    message: 'This version of Retie cannot sync. Your notebook is stored on this phone.',
    icon: 'cloud-offline-outline',
    color: 'primary',
    action: null,
  },
  off: {
    title: 'Sync is off',
    message: 'Turn it on to keep a private cloud copy of your rigs, sessions and photos, and use them on every phone.',
    icon: 'cloud-outline',
    color: 'primary',
    action: 'enable',
  },
  upToDate: {
    title: 'Up to date',
    message: 'Your rigs, sessions and photos are in your private cloud copy.',
    icon: 'cloud-done-outline',
    color: 'success',
    action: 'sync',
  },
  pending: {
    title: 'Waiting to sync',
    message: 'Your latest changes are saved on this phone and will upload shortly.',
    icon: 'cloud-upload-outline',
    color: 'primary',
    action: 'sync',
  },
  rejected: {
    title: 'Some entries did not sync',
    message: 'They are safe on this phone. Everything else is up to date.',
    icon: 'warning-outline',
    color: 'warning',
    action: 'sync',
  },
  firstSync: {
    title: 'First sync under way',
    message: 'A big notebook can take a few minutes. You can keep using Retie.',
    icon: 'sync-outline',
    color: 'primary',
    action: 'sync',
  },
  syncing: {
    title: 'Syncing',
    message: 'Exchanging the latest changes with your private cloud copy.',
    icon: 'sync-outline',
    color: 'primary',
    action: 'sync',
  },
  error: {
    title: 'Sync did not finish',
    message: 'Your changes are saved on this phone.',
    icon: 'alert-circle-outline',
    color: 'danger',
    action: 'sync',
  },
  unavailable: {
    title: 'Sync is unavailable',
    message: 'You’re offline. Your changes are saved on this phone and will sync when you reconnect.',
    icon: 'cloud-offline-outline',
    color: 'primary',
    action: 'sync',
  },
  signInRequired: {
    title: 'Sign in to keep syncing',
    message: 'Your sign-in has expired. Your changes are saved on this phone and will sync once you sign in.',
    icon: 'key-outline',
    color: 'warning',
    action: 'signIn',
  },
  question: {
    title: 'Sync needs your choice',
    message: 'Nothing changes on this phone or in the cloud until you decide.',
    icon: 'help-circle-outline',
    color: 'warning',
    action: 'answer',
  },
  lapsed: {
    title: 'Sync is paused',
    message: 'Premium is not active. Your notebook and its cloud copy are kept, and sync resumes when you renew.',
    icon: 'pause-circle-outline',
    color: 'warning',
    action: 'renew',
  },
  unconfirmed: {
    title: 'Sync is paused',
    message: 'Your subscription could not be confirmed.',
    icon: 'pause-circle-outline',
    color: 'warning',
    action: 'sync',
  },
};

const PROGRESS_LABELS = { pull: 'Downloading entries', push: 'Uploading entries', photos: 'Transferring photos' };

function findDescriptionKey({ status, enabled, question, lastSyncAt, pendingCount, rejectedCount }, isPremium) {
  switch (status) {
    case 'idle':
      if (pendingCount > 0) return 'pending';
      return rejectedCount > 0 ? 'rejected' : 'upToDate';
    case 'syncing':
      return lastSyncAt === null ? 'firstSync' : 'syncing';
    case 'unavailable':
      return enabled ? 'unavailable' : 'noServer';
    case 'paused':
      if (!isPremium) return 'lapsed';
      return question ? 'question' : 'unconfirmed';
    default:
      return status;
  }
}

/**
 * Returns the sync status as the angler reads it. The cause of a failure replaces the general message.
 * @param {import('../../stores/syncStore').SyncState} state
 * @returns {StatusDescription}
 */
export function describeSyncStatus(state, isPremium) {
  const description = DESCRIPTIONS[findDescriptionKey(state, isPremium)];
  if (state.lastError === null || state.status === 'syncing') return description;
  const isRetryScheduled = state.failureCount > 0 && state.status !== 'paused';
  return { ...description, message: state.lastError + (isRetryScheduled ? ' Retie will keep trying.' : '') };
}

/** Returns `{ label, countText }` of a SyncProgress. */
export function describeSyncProgress({ phase, completedCount, totalCount }) {
  const totalText = totalCount === null ? 'so far' : `of ${formatInteger(totalCount)}`;
  return { label: PROGRESS_LABELS[phase], countText: `${formatInteger(completedCount)} ${totalText}` };
}

/** Formats a number of unsynced records and photo files: "3 changes". */
export function formatChangeCount(count) {
  return formatCount(count, 'change');
}
