import { millisecondsInMinute } from 'date-fns/constants';

/** Creates a clock that follows real time until `setTime` fixes it, in the IANA zone that `setTimeZone` names. */
export function createTestClock() {
  let fixedTime = null;
  let timeZone = 'UTC';

  const clock = {
    now: () => fixedTime ?? Date.now(),
    getUtcOffsetMinutes(timestamp) {
      const localText = new Date(timestamp).toLocaleString('sv-SE', { timeZone });
      const wholeSeconds = Math.floor(timestamp / 1000) * 1000;
      return (Date.parse(`${localText.replace(' ', 'T')}Z`) - wholeSeconds) / millisecondsInMinute;
    },
    /** @param {number | string} time Unix milliseconds or ISO 8601 text */
    setTime(time) {
      fixedTime = new Date(time).getTime();
    },
    advanceTime: (milliseconds) => clock.setTime(clock.now() + milliseconds),
    setTimeZone(name) {
      timeZone = name;
    },
  };
  return clock;
}
