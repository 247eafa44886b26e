const BASE_DELAY_MS = 2000;
const MAX_DELAY_MS = 300000;

/**
 * Returns the delay before a retry. Its limit doubles with each failure, and jitter picks from the limit's upper half.
 * @param {number} failureCount consecutive failures, at least 1
 * @param {number} randomNumber in [0, 1)
 */
export function calculateRetryDelayMs(failureCount, randomNumber) {
  const limitMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round((limitMs * (1 + randomNumber)) / 2);
}
