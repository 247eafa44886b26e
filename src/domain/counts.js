import { MAX_SESSION_COUNT_VALUE } from './limits';
import { normalizeNumberText } from './text';

const COUNT_PATTERN = /^(\d*|[1-9]\d{0,2}([, ]\d{3})+)$/;

/** Parses a typed whole number, such as "3", "03" or "1,200". Returns 0 for blank text and NaN for any other. */
export function parseCount(text) {
  const digits = normalizeNumberText(text);
  return COUNT_PATTERN.test(digits) ? Number(digits.replace(/[, ]/g, '')) : NaN;
}

/** Returns the text of a count after a step, within the limits. Unreadable text counts as 0. */
export function stepCount(text, step) {
  return String(Math.min(Math.max((parseCount(text) || 0) + step, 0), MAX_SESSION_COUNT_VALUE));
}

/** Returns catches plus misses if that sum exceeds bites and is a valid count, and otherwise null. All are texts. */
export function suggestBiteCount({ catches, bites, misses }) {
  const biteCount = parseCount(catches) + parseCount(misses);
  return biteCount > parseCount(bites) && biteCount <= MAX_SESSION_COUNT_VALUE ? biteCount : null;
}
