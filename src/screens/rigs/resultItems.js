import { formatFigures } from '../../domain/figures';
import { formatCount } from '../../domain/text';

/**
 * Returns the figures of a `RigResultsLine` as `{ icon, iconColor, text, spokenText }` objects.
 * @param {object} results
 * @param {import('../../domain/figures').Totals} results.totals
 * @param {boolean} results.hasCatchRate adds catches per session
 * @param {boolean} [results.hasConditions] totals cover only the sessions that match a condition filter
 */
export function listResultItems({ totals, hasCatchRate, hasConditions }) {
  if (totals.sessionCount === 0) return [{ icon: 'calendar-outline', text: 'No sessions yet' }];
  const { catchesPerSession, meanConfidence } = formatFigures(totals);
  return [
    hasCatchRate && { icon: 'fish', iconColor: 'primary', text: `${catchesPerSession} catches per session` },
    {
      icon: 'calendar-outline',
      text: formatCount(totals.sessionCount, hasConditions ? 'matching session' : 'session'),
    },
    { icon: 'star', iconColor: 'star', text: meanConfidence, spokenText: `${meanConfidence} confidence` },
  ].filter(Boolean);
}

/** Returns the accessible name of a row that shows these texts, then these result items. */
export function createRowLabel(texts, resultItems) {
  return [...texts, ...resultItems.map(({ text, spokenText }) => spokenText ?? text)].filter(Boolean).join(', ');
}
