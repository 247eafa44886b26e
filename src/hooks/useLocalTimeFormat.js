import { useServices } from '../context/ServicesContext';
import { formatLocalClockTime, formatLocalDay, getCurrentStart, getLocalTime } from '../domain/sessionTime';

/** Returns formatters of a local time (see sessionTime.js) that follow the device's clock and its 24-hour setting. */
export function useLocalTimeFormat() {
  const { clock, locale } = useServices().adapters;
  const formatDay = (localTime) => formatLocalDay(localTime, getLocalTime(getCurrentStart(clock)));
  const formatClockTime = (localTime) => formatLocalClockTime(localTime, locale.uses24HourClock());
  return {
    formatDay,
    formatClockTime,
    formatDayAndTime: (localTime) => `${formatDay(localTime)}, ${formatClockTime(localTime)}`,
  };
}
