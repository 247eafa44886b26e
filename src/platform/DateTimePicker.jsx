/** The system date and time picker. */
export function DateTimePicker() {
  return null;
}
