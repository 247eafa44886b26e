import { ScrollView, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './overlay/Overlay';

/** Not an `entering` animation: that ends at the layout from its start, which the keyboard can change meanwhile. */
const SLIDE_ANIMATION = {
  animationName: { from: { transform: [{ translateY: '100%' }] }, to: { transform: [{ translateY: '0%' }] } },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
};

/**
 * A modal sheet at the bottom of the window. Its children render in `DialogProvider`, outside the screen's contexts.
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.title
 * @param {() => void} props.onClose
 * @param {boolean} [props.isPadded] False removes padding and gap, for `ListRow` children.
 * @param {boolean} [props.isScrollable] False gives the sheet its full height, for a child that is its own list.
 * @param {import('react').ReactNode} [props.footer] Buttons that stay under the scrolling content.
 */
export function BottomSheet({ isVisible, title, onClose, isPadded = true, isScrollable = true, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  if (!isVisible) return null;

  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.container, { marginTop: insets.top }]}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.sheet,
            !isScrollable && styles.fullHeight,
            { paddingBottom: insets.bottom },
            !isMotionReduced && SLIDE_ANIMATION,
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="textSecondary" onPress={() => onClose()} />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, isPadded && styles.padded]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fullHeight, isPadded && styles.padded]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end', paddingTop: spacing.xxl, pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    paddingBottom: 0,
  },
  title: { flex: 1 },
  content: { paddingBottom: spacing.lg },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
