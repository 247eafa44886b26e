import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FieldError } from '../../../components/FieldError';
import { useServices } from '../../../context/ServicesContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getLocalTime, moveStart } from '../../../domain/sessionTime';
import { useLocalTimeFormat } from '../../../hooks/useLocalTimeFormat';

/**
 * The date and time of the session, each of which opens the system picker.
 * @param {{ form: object }} props
 */
export function StartField({ form }) {
  const styles = useStyles();
  const { clock, locale, DateTimePicker } = useServices().adapters;
  const { formatDay, formatClockTime } = useLocalTimeFormat();
  const { field, fieldState } = useController({ control: form.control, name: 'startedAt' });
  const utcOffsetMinutes = useWatch({ control: form.control, name: 'utcOffsetMinutes' });
  const [pickerMode, setPickerMode] = useState(null);
  const start = { startedAt: field.value, utcOffsetMinutes };
  const localTime = getLocalTime(start);
  const dayText = formatDay(localTime);
  const timeText = formatClockTime(localTime);

  function changeLocalTime(pickedTime) {
    const movedStart = moveStart(start, pickedTime, clock);
    form.setValue('utcOffsetMinutes', movedStart.utcOffsetMinutes);
    field.onChange(movedStart.startedAt);
    setPickerMode(null);
  }

  return (
    <View style={styles.container}>
      <ChipRow>
        <Chip
          icon="calendar-outline"
          label={dayText}
          aria-label={`Date, ${dayText}`}
          onPress={() => setPickerMode('date')}
        />
        <Chip
          icon="time-outline"
          label={timeText}
          aria-label={`Time, ${timeText}`}
          onPress={() => setPickerMode('time')}
        />
      </ChipRow>
      <FieldError message={fieldState.error?.message} />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          localTime={localTime}
          uses24HourClock={locale.uses24HourClock()}
          onConfirm={changeLocalTime}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
