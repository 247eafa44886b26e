import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';

/**
 * The centered icon, title and explanation that lead each sync screen.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} [props.color] A key of `theme.colors` that has a `…Container`.
 * @param {string} props.title
 */
export function SyncHeading({ icon, color = 'primary', title, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors[`${color}Container`] }]}>
        <Icon name={icon} size={32} color={color} />
      </View>
      <AppText role="heading" aria-level={2} variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  container: { gap: spacing.sm, paddingVertical: spacing.xs },
  circle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
