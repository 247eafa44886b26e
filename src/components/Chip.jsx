import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

function getAccessibleName({ label, isLocked, onRemove }) {
  if (onRemove) return `Remove ${label}`;
  return isLocked ? `${label}, Premium` : label;
}

/**
 * A pill inside a 48 pt touch target: a checkbox when `isSelected` is a boolean, otherwise a button.
 * Other props go to `Pressable`.
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} [props.onPress]
 * @param {() => void} [props.onRemove] Replaces `onPress` and adds a close icon.
 * @param {boolean} [props.isSelected]
 * @param {boolean} [props.isLocked] Shows a lock in place of `icon`. The chip stays pressable.
 * @param {string} [props.icon]
 * @param {string} [props.trailingIcon]
 * @param {'filled' | 'outlined'} [props.variant] `filled` is for cards, `outlined` for the screen background.
 */
export function Chip({
  label,
  onPress,
  onRemove,
  isSelected,
  isLocked = false,
  icon,
  trailingIcon,
  variant = 'filled',
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const startIcon = isLocked ? 'lock-closed' : icon;
  const endIcon = onRemove ? 'close' : trailingIcon;

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={getAccessibleName({ label, isLocked, onRemove })}
      onPress={onRemove ?? onPress}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed, style]}
      {...pressableProps}
    >
      <View style={[styles.pill, styles[variant], isSelected && styles.selected]}>
        {startIcon && <Icon name={startIcon} size={15} color={contentColor} />}
        <AppText variant="label" color={contentColor} numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        {endIcon && <Icon name={endIcon} size={16} color={contentColor} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 38,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  filled: { backgroundColor: colors.chip, borderColor: colors.chip },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  pressed: { opacity: opacity.pressed },
  label: { flexShrink: 1 },
}));
