import { Pressable } from 'react-native';

import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../context/ThemeContext';

/**
 * The round plus or minus button of a counter.
 * @param {{ label: string, isIncrement?: boolean, isDisabled: boolean, onPress: () => void }} props
 */
export function StepButton({ label, isIncrement = false, isDisabled, onPress }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isIncrement && styles.increment,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={isIncrement ? 'add' : 'remove'} size={28} color={isIncrement ? 'onPrimary' : 'text'} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, sizes }) => ({
  button: {
    width: sizes.largeTouchTarget,
    height: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
  },
  increment: { backgroundColor: colors.primary },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
