import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Overlay } from './overlay/Overlay';

/**
 * A centered modal dialog, for content that `showDialog` cannot express, such as a text field.
 * Its children render in `DialogProvider`, outside the screen's contexts.
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.actions] Buttons, stacked under the children.
 */
export function Dialog({ isVisible, title, message, onClose, actions, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.section}>
              <AppText role="heading" aria-level={2} variant="title">
                {title}
              </AppText>
              {message ? <AppText color="textSecondary">{message}</AppText> : null}
            </View>
            {children}
            {actions && <View style={styles.section}>{actions}</View>}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  content: { gap: 20, padding: 20 },
  section: { gap: spacing.sm },
}));
