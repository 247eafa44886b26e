import { TextInput } from 'react-native';
import { applyPickerText, formatPickerText } from '../../dev/fakes/dateTimeText';

/** The picker of the screen tests. `enterText('New date', '2027-01-10')` or `enterText('New time', '06:40')` confirms it. */
export function TestDateTimePicker({ mode, localTime, onConfirm }) {
  return (
    <TextInput
      aria-label={`New ${mode}`}
      value={formatPickerText(localTime, mode)}
      onChangeText={(text) => onConfirm(applyPickerText(localTime, mode, text))}
    />
  );
}
