// The stand-ins for the system picker take a date as "2027-01-10" and a time as "06:40".

const splitLocalTime = (localTime) => {
  const isoText = new Date(localTime).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
};

/** Returns the text of the part of localTime that mode names. */
export function formatPickerText(localTime, mode) {
  return splitLocalTime(localTime)[mode];
}

/** Returns localTime with the part that mode names replaced by text, or unchanged if text is incomplete. */
export function applyPickerText(localTime, mode, text) {
  const { date, time } = { ...splitLocalTime(localTime), [mode]: text };
  const changedTime = Date.parse(`${date}T${time}Z`);
  return Number.isNaN(changedTime) ? localTime : changedTime;
}
