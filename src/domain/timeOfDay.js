const HOURS_IN_DAY = 24;

/**
 * Hour ranges as [first, end), which may wrap past midnight. The usual ranges divide the day. The plausible ranges
 * overlap, because sunrise and sunset move with the season and the latitude.
 */
const HOUR_RANGES = {
  dawn: { usual: [5, 7], plausible: [3, 9] },
  morning: { usual: [7, 11], plausible: [5, 12] },
  midday: { usual: [11, 14], plausible: [10, 15] },
  afternoon: { usual: [14, 18], plausible: [12, 19] },
  dusk: { usual: [18, 21], plausible: [15, 23] },
  night: { usual: [21, 5], plausible: [17, 7] },
};

function includesHour([firstHour, endHour], hour) {
  const countHoursUntil = (laterHour) => (laterHour - firstHour + HOURS_IN_DAY) % HOURS_IN_DAY;
  return countHoursUntil(hour) < countHoursUntil(endHour);
}

/** Returns the time of day that matches localTime if timeOfDay contradicts it, and otherwise null. */
export function suggestTimeOfDay(timeOfDay, localTime) {
  const hour = new Date(localTime).getUTCHours();
  if (timeOfDay === null || includesHour(HOUR_RANGES[timeOfDay].plausible, hour)) return null;
  return Object.keys(HOUR_RANGES).find((candidate) => includesHour(HOUR_RANGES[candidate].usual, hour));
}
