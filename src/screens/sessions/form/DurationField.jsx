import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import { TextField } from '../../../components/TextField';
import { createThemedStyles } from '../../../context/ThemeContext';

/**
 * The length of the session, in hours and minutes.
 * @param {{ control: import('react-hook-form').Control }} props
 */
export function DurationField({ control }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'duration' });
  const getPartProps = (partName) => ({
    value: field.value[partName],
    onChangeText: (text) => field.onChange({ ...field.value, [partName]: text }),
    isInvalid: fieldState.invalid,
    returnKeyType: 'done',
    style: styles.part,
  });

  return (
    <>
      <View style={styles.row}>
        <TextField label="Hours" suffix="h" keyboardType="decimal-pad" {...getPartProps('hoursText')} />
        <TextField label="Minutes" suffix="min" keyboardType="number-pad" {...getPartProps('minutesText')} />
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  part: { flex: 1 },
}));
