// A session always shows the local time at which it was fished. A "local time" here is that wall-clock reading in
// milliseconds, counted as if it were UTC, so that it is the same number in every time zone.
import { format } from 'date-fns/format';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** Returns the local time of a session. */
export function getLocalTime({ startedAt, utcOffsetMinutes }) {
  return startedAt + utcOffsetMinutes * millisecondsInMinute;
}

/** Returns the current moment of clock as `{ startedAt, utcOffsetMinutes }`. */
export function getCurrentStart(clock) {
  const startedAt = clock.now();
  return { startedAt, utcOffsetMinutes: clock.getUtcOffsetMinutes(startedAt) };
}

/** Formats the date of a local time with a date-fns pattern that has no time of day. */
export function formatLocalDate(localTime, pattern) {
  const date = new Date(localTime);
  return format(new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12), pattern);
}

/** Formats the time of day of a local time: "6:40 AM" or "06:40". */
export function formatLocalClockTime(localTime, uses24HourClock) {
  const date = new Date(localTime);
  // No time zone skips an hour on this date.
  return format(new Date(2001, 0, 15, date.getUTCHours(), date.getUTCMinutes()), uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Formats the day of a local time as "Today", "Yesterday" or "Sat, Jan 2, 2027". */
export function formatLocalDay(localTime, currentLocalTime) {
  const dayCount = Math.floor(currentLocalTime / millisecondsInDay) - Math.floor(localTime / millisecondsInDay);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatLocalDate(localTime, 'EEE, MMM d, yyyy');
}

/** Returns the issues of a session's start: it may be at most one day after now. */
export function findStartIssues(startedAt, now) {
  return startedAt > now + millisecondsInDay
    ? [{ path: 'startedAt', message: 'The date cannot be more than 1 day in the future.' }]
    : [];
}

/** Returns `{ startTime, endTime }` of monthCount months, oldest first, of which the last contains localTime. */
export function listRecentMonths(localTime, monthCount) {
  const date = new Date(localTime);
  const getMonthStart = (monthOffset) => Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset);
  return Array.from({ length: monthCount }, (_, index) => ({
    startTime: getMonthStart(index + 1 - monthCount),
    endTime: getMonthStart(index + 2 - monthCount),
  }));
}

/**
 * Returns the `{ startedAt, utcOffsetMinutes }` of start moved to localTime. A start in the clock's time zone follows
 * that zone's daylight saving. A start from another zone keeps its offset.
 */
export function moveStart({ startedAt, utcOffsetMinutes }, localTime, clock) {
  const getTimestamp = (offsetMinutes) => localTime - offsetMinutes * millisecondsInMinute;
  const getOffset = (estimatedOffsetMinutes) => clock.getUtcOffsetMinutes(getTimestamp(estimatedOffsetMinutes));
  const isInClockZone = clock.getUtcOffsetMinutes(startedAt) === utcOffsetMinutes;
  // The second lookup corrects an estimate that fell on the wrong side of a daylight-saving change.
  const offsetMinutes = isInClockZone ? getOffset(getOffset(utcOffsetMinutes)) : utcOffsetMinutes;
  return { startedAt: getTimestamp(offsetMinutes), utcOffsetMinutes: offsetMinutes };
}
