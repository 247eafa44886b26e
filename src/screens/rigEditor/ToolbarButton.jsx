import { Pressable } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../context/ThemeContext';

/** The toolbar does not scroll, so its text grows less than the content's. */
const MAX_TITLE_SCALE = 1.3;

/**
 * A button with its icon above its title, which shares a row with others.
 * @param {{ icon: string, title: string, isDisabled: boolean, onPress: () => void }} props
 */
export function ToolbarButton({ icon, title, isDisabled, onPress }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={title}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color="onPrimaryContainer" />
      <AppText
        variant="small"
        weight="medium"
        color="onPrimaryContainer"
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {title}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.largeTouchTarget,
    minHeight: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
