/** The date and time picker of the screen tests. */
export function TestDateTimePicker() {
  return null;
}
