import { useContext } from 'react';
import { Pressable } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { Icon } from './Icon';
import { ScreenContext } from './ScreenContext';

/**
 * The round main action of a list. Render it as the last child of `Screen`.
 * @param {{ label: string, onPress: () => void, icon?: string }} props `label` is the accessible name.
 */
export function FloatingButton({ label, onPress, icon = 'add' }) {
  const styles = useStyles();
  const { bottomInset } = useContext(ScreenContext);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { marginBottom: bottomInset }, pressed && styles.pressed]}
    >
      <Icon name={icon} size={30} color="onPrimary" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.largeTouchTarget,
    height: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
  pressed: { opacity: opacity.pressed },
}));
