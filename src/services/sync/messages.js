// What the angler reads when sync fails.
import { ApiError } from '../../api/ApiError';
import { InvalidResponseError } from '../../api/recordApi';
import { describeError } from '../../domain/errors';
import { formatCount } from '../../domain/text';

export const OFFLINE_MESSAGE = "You're offline. Connect to the internet, then try again.";
export const NO_SERVER_MESSAGE = 'Sync is not available in this version of Retie.';
export const SKIPPED_RECORDS_MESSAGE =
  'Some entries from another phone need a newer Retie. Update the app to see them.';
export const FAILED_UPLOAD_MESSAGE =
  'This photo could not be uploaded. If it does not open, remove it and add it again.';

const SERVER_FAULT_MESSAGE = 'The sync server has a problem. Your notebook is safe on this phone.';

const MESSAGES_BY_CODE = {
  invalid_email: 'Check this email address. It does not look right.',
  invalid_code: 'That code is not right. Check the email and try again.',
  code_expired: 'That code no longer works. Ask for a new one.',
  unauthorized: 'Your sign-in has expired. Sign in again.',
  subscription_required: 'The store reports no active Premium subscription.',
  store_unavailable: 'The store could not confirm your subscription just now.',
};

/** Returns the sentence for an error of a request or of a sync. */
export function describeSyncError(error) {
  if (error instanceof InvalidResponseError) return SERVER_FAULT_MESSAGE;
  if (!(error instanceof ApiError)) return describeError(error);
  if (error.isTimeout) return 'The sync server took too long to answer.';
  if (error.status === null) return 'Retie cannot reach the sync server. Check your connection.';
  if (error.status === 429) {
    const minuteCount = Math.max(1, Math.ceil(error.retryAfterMs / 60000));
    return `Too many tries. Wait ${formatCount(minuteCount, 'minute')}, then try again.`;
  }
  return MESSAGES_BY_CODE[error.code] ?? SERVER_FAULT_MESSAGE;
}

/** Returns the sentence for a record that the server rejected with this error code. */
export function describeRejection(code) {
  return code === 'quota_exceeded'
    ? 'Your cloud account is full, so this stays on this phone.'
    : 'The sync server did not accept this. Edit and save it to try again.';
}
