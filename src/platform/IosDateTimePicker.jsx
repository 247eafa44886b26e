import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DateTimeSheet } from '../components/DateTimeSheet';
import { useTheme } from '../context/ThemeContext';

const DISPLAYS = { date: 'inline', time: 'spinner' };

/**
 * The iOS calendar or time wheels, in a sheet. They follow the system's 24-hour setting by themselves.
 * @param {import('./DateTimePicker').DateTimePickerProps} props
 */
export function IosDateTimePicker({ mode, localTime, onConfirm, onCancel }) {
  const { colors } = useTheme();
  const [date, setDate] = useState(new Date(localTime));

  return (
    <DateTimeSheet mode={mode} onDone={() => onConfirm(date.getTime())} onCancel={onCancel}>
      <SystemDateTimePicker
        mode={mode}
        display={DISPLAYS[mode]}
        value={date}
        timeZoneName="UTC"
        accentColor={colors.primary}
        onValueChange={(event, changedDate) => setDate(changedDate)}
        style={styles.picker}
      />
    </DateTimeSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
