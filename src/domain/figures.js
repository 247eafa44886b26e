import { formatInteger } from './text';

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

/** The text of a figure that has no sessions to compute it from. */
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

const divideOrZero = (numerator, denominator) => (denominator > 0 ? numerator / denominator : 0);

/**
 * Returns the results that Compare shows, each with its display text and the value that sizes its bar.
 * @param {Totals} totals
 * @returns {{ label: string, text: string, value: number }[]}
 */
export function listResults(totals) {
  const { sessionCount, catchCount, biteCount, missCount, confidenceSum, timedCatchCount, timedMinutes } = totals;
  const figures = formatFigures(totals);
  const createCountResult = (label, value) => ({ label, text: formatInteger(value), value });
  return [
    createCountResult('Sessions', sessionCount),
    createCountResult('Catches', catchCount),
    createCountResult('Bites', biteCount),
    createCountResult('Misses', missCount),
    { label: 'Per session', text: figures.catchesPerSession, value: divideOrZero(catchCount, sessionCount) },
    { label: 'Per hour', text: figures.catchesPerHour, value: divideOrZero(timedCatchCount, timedMinutes) },
    { label: 'Hook rate', text: figures.hookRate, value: divideOrZero(catchCount, biteCount) },
    { label: 'Confidence', text: figures.meanConfidence, value: divideOrZero(confidenceSum, sessionCount) },
  ];
}
