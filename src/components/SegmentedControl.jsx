import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { FieldLabel } from './FieldLabel';

const TRACK_PADDING = 3;

/**
 * A single choice among two to four short options. Segments wrap when their text does not fit.
 * @param {object} props
 * @param {string} props.label The visible label and accessible name.
 * @param {Record<string, string>} props.labels Maps each value to its text.
 * @param {string | null} props.value
 * @param {(value: string | null) => void} props.onChange
 * @param {boolean} [props.canDeselect] Pressing the selected segment calls `onChange(null)`.
 * @param {boolean} [props.isLabelHidden]
 */
export function SegmentedControl({ label, labels, value, onChange, canDeselect, isLabelHidden, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      {label && !isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {Object.entries(labels).map(([optionValue, optionLabel]) => {
          const isSelected = optionValue === value;
          return (
            <Pressable
              key={optionValue}
              role="radio"
              aria-checked={isSelected}
              hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
              onPress={() => onChange(canDeselect && isSelected ? null : optionValue)}
              style={({ pressed }) => [styles.segment, pressed && styles.pressed, isSelected && styles.selected]}
            >
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} align="center">
                {optionLabel}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  container: { gap: 6 },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radii.sm + TRACK_PADDING,
    backgroundColor: colors.chip,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  pressed: { backgroundColor: colors.pressed, opacity: opacity.pressed },
  selected: { backgroundColor: colors.primary },
}));
