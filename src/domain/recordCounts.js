import { RECORD_TYPES } from './records';
import { formatCount } from './text';

/** @typedef {{ rig: number, session: number, photo: number }} RecordCounts */

/** @returns {RecordCounts} */
export function createRecordCounts() {
  return { rig: 0, session: 0, photo: 0 };
}

/** Returns the sum of a list of RecordCounts. */
export function sumRecordCounts(countsList) {
  return Object.fromEntries(
    RECORD_TYPES.map((type) => [type, countsList.reduce((sum, counts) => sum + counts[type], 0)]),
  );
}

/** Formats the counts that are not 0 as "2 rigs, 5 sessions and 1 photo". Returns "" if all are 0. */
export function formatRecordCounts(counts) {
  const texts = RECORD_TYPES.filter((type) => counts[type] > 0).map((type) => formatCount(counts[type], type));
  return [texts.slice(0, -1).join(', '), texts.at(-1)].filter(Boolean).join(' and ');
}
