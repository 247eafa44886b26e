import { Pressable } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { Icon } from './Icon';

/**
 * A 48 pt button that shows only an icon. Other props go to `Pressable`.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label The accessible name.
 * @param {string} [props.color] A key of `theme.colors`.
 * @param {number} [props.size] The size of the icon.
 * @param {boolean} [props.isDisabled]
 */
export function IconButton({
  icon,
  label,
  color = 'primary',
  size = 24,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, isDisabled && styles.disabled, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.pressed, opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
