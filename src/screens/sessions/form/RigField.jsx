import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { RigPickerSheet } from '../../../components/RigPickerSheet';
import { createThemedStyles } from '../../../context/ThemeContext';
import { createConditionsValues } from '../../../domain/conditions';
import { formatRigName } from '../../../domain/rigs';
import { hasRigConditions } from '../../../domain/sessionForm';
import { useLiveRig } from '../useLiveRig';

/**
 * The rig of the session, which can be changed. Untouched conditions of a new session follow the rig.
 * @param {{ form: object, isNew: boolean }} props
 */
export function RigField({ form, isNew }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name: 'rigId' });
  const rig = useLiveRig(field.value);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const rigName = rig === null ? 'Deleted rig' : rig && formatRigName(rig);

  function selectRig(selectedRig) {
    const conditions = form.getValues('conditions');
    if (isNew && rig && hasRigConditions(conditions, rig)) {
      form.setValue('conditions', createConditionsValues(selectedRig.conditions, conditions.depthUnit));
    }
    field.onChange(selectedRig.id);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={[rigName, 'Change rig'].filter(Boolean).join(', ')}
        onPress={() => setIsPickerVisible(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <View style={styles.row}>
          <AppText variant="heading" style={styles.name}>
            {rigName}
          </AppText>
          <AppText variant="label" weight="semiBold" color="primary">
            Change
          </AppText>
        </View>
        <FieldError message={fieldState.error?.message} />
      </Pressable>
      <RigPickerSheet
        isVisible={isPickerVisible}
        title="Move to another rig"
        selectedRigId={field.value}
        onSelect={selectRig}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  button: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  pressed: { backgroundColor: colors.pressed },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
}));
