import { useEffect } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

const TOAST_ANIMATION = FadeIn.duration(160);
const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 10000;
/** Clears a bottom bar, and a tab bar with a floating button above it. */
const BOTTOM_OFFSET = 140;
const MAX_OFFSET_SCALE = 1.3;

/** The message of `showToast`. It calls `onClose` after its timeout or its action. */
export function Toast({ message, actionLabel, onAction, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const bottom = insets.bottom + BOTTOM_OFFSET * Math.min(Math.max(fontScale, 1), MAX_OFFSET_SCALE);
  useAnnouncement(actionLabel ? `${message} ${actionLabel} is available.` : message);

  useEffect(() => {
    const timer = setTimeout(onClose, actionLabel ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [actionLabel, onClose]);

  function handleAction() {
    onClose();
    onAction();
  }

  return (
    <KeyboardStickyView style={[styles.container, !actionLabel && styles.passiveContainer, { bottom }]}>
      <Animated.View entering={TOAST_ANIMATION} style={styles.toast}>
        <AppText role="status" variant="label" color="onInverseSurface" style={styles.message}>
          {message}
        </AppText>
        {actionLabel ? (
          <Pressable
            role="button"
            onPress={handleAction}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <AppText variant="bodyStrong" color="inversePrimary">
              {actionLabel}
            </AppText>
          </Pressable>
        ) : null}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, shadows, sizes, spacing }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating,
  },
  passiveContainer: { pointerEvents: 'none' },
  message: { flex: 1, padding: spacing.lg },
  action: { maxWidth: '50%', minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressed: { opacity: opacity.pressed },
}));
