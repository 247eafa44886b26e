import { ActivityIndicator, Pressable } from 'react-native';

import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'primary',
  danger: 'onDanger',
  text: 'primary',
};
const COMPACT_HIT_SLOP = 4;

/**
 * A labelled button. Other props go to `Pressable`.
 * @param {object} props
 * @param {string} props.title
 * @param {'primary' | 'secondary' | 'outline' | 'danger' | 'text'} [props.variant]
 * @param {'regular' | 'compact'} [props.size] `compact` is a pill for headers and cards.
 * @param {string} [props.icon]
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 */
export function Button({
  title,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = CONTENT_COLORS[variant];
  const isCompact = size === 'compact';

  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? COMPACT_HIT_SLOP : undefined}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 17 : 20} color={contentColor} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        weight="semiBold"
        color={contentColor}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, spacing }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: 40, gap: 6, borderRadius: radii.pill },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.chip },
  outline: { borderWidth: 1.5, borderColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  text: { paddingHorizontal: spacing.md },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
  title: { flexShrink: 1 },
}));
