import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * Android's date or time dialog. The library's own component would reset the dialog on each new callback.
 * @param {import('./DateTimePicker').DateTimePickerProps} props
 */
export function AndroidDateTimePicker({ mode, localTime, uses24HourClock, onConfirm, onCancel }) {
  const confirm = useEffectEvent((date) => onConfirm(date.getTime()));
  const cancel = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(localTime),
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock,
      onValueChange: (event, date) => confirm(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, localTime, uses24HourClock]);

  return null;
}
