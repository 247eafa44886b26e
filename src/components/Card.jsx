import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { SectionHeader } from './SectionHeader';

/**
 * A rounded surface with padding 16 and gap 12. Other props go to its `View` or `Pressable`.
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.trailingText]
 * @param {import('react').ReactNode} [props.trailing]
 * @param {boolean} [props.isPadded] False removes padding and gap, for `ListRow` children.
 * @param {() => void} [props.onPress] Makes the card one button, which must contain no other control.
 */
export function Card({ title, trailingText, trailing, isPadded = true, onPress, style, children, ...containerProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded ? styles.padded : styles.unpadded, style];
  const header = title ? (
    <SectionHeader
      variant="heading"
      title={title}
      trailingText={trailingText}
      trailing={trailing}
      style={!isPadded && styles.unpaddedHeader}
    />
  ) : null;

  if (!onPress) {
    return (
      <View style={cardStyle} {...containerProps}>
        {header}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
      {...containerProps}
    >
      {header}
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: { borderRadius: radii.md, backgroundColor: colors.surface, ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  unpadded: { overflow: 'hidden' },
  unpaddedHeader: { padding: spacing.lg, paddingBottom: spacing.xs },
  pressed: { backgroundColor: colors.pressed },
}));
