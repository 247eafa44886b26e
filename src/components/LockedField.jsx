import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';

/**
 * Replaces a `TextField` that the free plan does not include.
 * @param {{ label: string, onPress: () => void, style?: object }} props
 */
export function LockedField({ label, onPress, style }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${label}, Premium`}
      onPress={onPress}
      style={({ pressed }) => [styles.container, pressed && styles.pressed, style]}
    >
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.box}>
        <Icon name="lock-closed" size={14} />
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
          Premium
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  container: { gap: 6 },
  box: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.chip,
  },
  text: { flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
}));
