import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DiagramRow } from '../../components/diagram/DiagramRow';
import { Icon } from '../../components/Icon';
import { DIAGRAM_COLORS } from '../../domain/diagram/palette';
import { describeComponent } from '../../domain/diagram/rows';

const CIRCLE_SIZE = 36;

/**
 * One component of the checklist. The whole row is its checkbox. Other props go to `Pressable`.
 * @param {{ row: object, stepNumber: number, markerText?: string, isChecked: boolean, isCurrent: boolean }} props
 */
export function ChecklistStep({ row, stepNumber, markerText, isChecked, isCurrent, ...pressableProps }) {
  const checkbox = (
    <View style={[styles.circle, isChecked && styles.checkedCircle]}>
      {isChecked ? (
        <Icon name="checkmark" size={24} style={styles.checkmark} />
      ) : (
        <AppText variant="bodyStrong" style={styles.number}>
          {stepNumber}
        </AppText>
      )}
    </View>
  );

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={[`Step ${stepNumber}: ${describeComponent(row.component)}`, markerText].filter(Boolean).join('. ')}
      style={({ pressed }) => (pressed || isCurrent) && styles.highlighted}
      {...pressableProps}
    >
      <DiagramRow row={row} isLarge markerText={markerText} trailing={checkbox} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  highlighted: {
    backgroundColor: DIAGRAM_COLORS.ink,
    boxShadow: `inset 0 0 0 2px ${DIAGRAM_COLORS.accent}`,
    borderRadius: 12,
  },
  circle: {
    minWidth: CIRCLE_SIZE,
    minHeight: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: DIAGRAM_COLORS.textSecondary,
    borderRadius: CIRCLE_SIZE,
  },
  checkedCircle: { borderColor: DIAGRAM_COLORS.accent, backgroundColor: DIAGRAM_COLORS.accent },
  checkmark: { color: DIAGRAM_COLORS.ink },
  number: { color: DIAGRAM_COLORS.text },
});
