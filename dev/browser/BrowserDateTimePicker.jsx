/** The date and time picker of the browser preview. */
export function BrowserDateTimePicker() {
  return null;
}
