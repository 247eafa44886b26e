import { minutesInHour } from 'date-fns/constants';
import { parseCount } from './counts';
import { normalizeNumberText } from './text';

const HOURS_PATTERN = /^\d*([.,]\d{0,2})?$/;

/** Returns the form value for a duration. A part that is 0 is blank. */
export function createDurationValue(durationMinutes) {
  const minuteCount = durationMinutes ?? 0;
  return {
    hoursText: String(Math.floor(minuteCount / minutesInHour) || ''),
    minutesText: String(minuteCount % minutesInHour || ''),
  };
}

/**
 * Converts the form value to minutes. Hours may have decimals, and minutes may exceed 59.
 * @returns {{ durationMinutes: number | null } | { error: string }} durationMinutes is null if both parts are blank
 */
export function parseDurationValue({ hoursText, minutesText }) {
  const hoursDigits = normalizeNumberText(hoursText);
  if (hoursDigits === '' && minutesText.trim() === '') return { durationMinutes: null };

  const hourCount = HOURS_PATTERN.test(hoursDigits) ? Number(hoursDigits.replace(',', '.')) : NaN;
  if (Number.isNaN(hourCount)) return { error: 'Enter the hours as one number, such as 2 or 1.5.' };
  const minuteCount = parseCount(minutesText);
  if (Number.isNaN(minuteCount)) return { error: 'Enter the minutes as a whole number, such as 30.' };
  return { durationMinutes: Math.round(hourCount * minutesInHour) + minuteCount };
}

/** Formats a duration: "2 h 30 min", "2 h" or "45 min". */
export function formatDuration(durationMinutes) {
  const { hoursText, minutesText } = createDurationValue(durationMinutes);
  return [hoursText && `${hoursText} h`, minutesText && `${minutesText} min`].filter(Boolean).join(' ');
}
