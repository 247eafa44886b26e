import { Pressable, Switch, View } from 'react-native';

import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A row of a settings list, a menu or a picker. Other props go to its `View` or `Pressable`.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.value] Secondary text at the end.
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.leading] Replaces `icon`, for example with a thumbnail.
 * @param {import('react').ReactNode} [props.trailing]
 * @param {() => void} [props.onPress]
 * @param {boolean} [props.hasChevron]
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.isLocked] Shows a lock. The row stays pressable.
 * @param {boolean} [props.isSelected] Shows a check mark.
 * @param {boolean} [props.isDisabled]
 * @param {boolean} [props.switchValue]
 * @param {(value: boolean) => void} [props.onSwitchChange] Shows a switch. Do not combine it with `onPress`.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron,
  isDestructive,
  isLocked,
  isSelected,
  isDisabled,
  switchValue,
  onSwitchChange,
  style,
  ...containerProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />)}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText weight="medium" color={isDestructive ? 'danger' : 'text'} style={styles.shrinkingText}>
            {title}
          </AppText>
          {value ? (
            <AppText color="textSecondary" style={styles.shrinkingText}>
              {value}
            </AppText>
          ) : null}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {isLocked && <Icon name="lock-closed" size={16} />}
      {isSelected && <Icon name="checkmark" size={22} color="primary" />}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (onSwitchChange) {
    // The text extends the switch's touch target. Only the switch is a control for screen readers.
    return (
      <View style={[styles.switchRow, style]} {...containerProps}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={isDisabled}
          onPress={() => onSwitchChange(!switchValue)}
          style={({ pressed }) => [styles.row, styles.switchText, pressed && styles.pressedSwitchText]}
        >
          {content}
        </Pressable>
        <Switch
          accessible
          // Switch does not map aria-label to the native prop.
          accessibilityLabel={title}
          value={switchValue}
          onValueChange={onSwitchChange}
          disabled={isDisabled}
          thumbColor={colors.switchThumb}
          trackColor={{ true: colors.primary, false: colors.muted }}
        />
      </View>
    );
  }
  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={[title, value, subtitle, isLocked && 'Premium', isSelected && 'selected'].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, isDisabled && styles.disabled, style]}
      {...containerProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, sizes, spacing }) => ({
  row: {
    minHeight: sizes.largeTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  switchRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  switchText: { flex: 1 },
  pressedSwitchText: { opacity: opacity.pressed },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  shrinkingText: { flexShrink: 1 },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
}));
