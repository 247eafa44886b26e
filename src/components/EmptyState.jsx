import { useContext } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScreenContext } from './ScreenContext';

/**
 * A centered message that fills its parent and scrolls when it does not fit.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {import('react').ReactNode} [props.illustration]
 * @param {string} [props.icon] Shown when there is no `illustration`.
 * @param {import('react').ReactNode} [props.actions] Buttons, stacked under the message.
 */
export function EmptyState({ title, message, illustration, icon, actions }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { bottomInset } = useContext(ScreenContext);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom: spacing.xl + bottomInset }]}
    >
      {illustration ??
        (icon && (
          <View style={styles.iconCircle}>
            <Icon name={icon} size={40} color="onPrimaryContainer" />
          </View>
        ))}
      <View style={styles.section}>
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {actions && <View style={styles.section}>{actions}</View>}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: spacing.xl },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  section: { width: '100%', maxWidth: 340, gap: spacing.sm },
}));
