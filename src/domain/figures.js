/**
 * @typedef {object} Totals sums over live sessions
 * @property {number} sessionCount
 * @property {number} catchCount
 * @property {number} biteCount
 * @property {number} missCount
 * @property {number} confidenceSum
 * @property {number} timedMinutes sum of durationMinutes
 * @property {number} timedCatchCount catches in the sessions that have a duration
 */

export const NO_FIGURE = '–';

/** Formats the ratio of two integers with one decimal, rounded half up, or as "–" when denominator is 0. */
export function formatRatio(numerator, denominator) {
  // Scaling before the division keeps an exact half, such as 23 / 20, exact.
  return denominator > 0 ? (Math.round((numerator * 10) / denominator) / 10).toFixed(1) : NO_FIGURE;
}

/** Formats catches per bite as a percentage: "n/a" without bites, and "–" without sessions. */
export function formatHookRate({ sessionCount, catchCount, biteCount }) {
  if (sessionCount === 0) return NO_FIGURE;
  return biteCount > 0 ? `${Math.round((catchCount * 100) / biteCount)}%` : 'n/a';
}

/**
 * Returns the display text of each derived figure.
 * @param {Totals} totals
 */
export function formatFigures(totals) {
  return {
    catchesPerSession: formatRatio(totals.catchCount, totals.sessionCount),
    catchesPerHour: formatRatio(totals.timedCatchCount * 60, totals.timedMinutes),
    hookRate: formatHookRate(totals),
    meanConfidence: formatRatio(totals.confidenceSum, totals.sessionCount),
  };
}
