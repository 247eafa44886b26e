import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../useAnnouncement';
import { Portal } from './Portal';

const SCRIM_ANIMATION = FadeIn.duration(160);

/**
 * A modal layer with a scrim, kept above the keyboard. It is not a native `Modal`: while one of those is being
 * dismissed, iOS presents no other modal, picker or share sheet.
 * @param {object} props
 * @param {string} props.title Announced when the layer opens.
 * @param {() => void} props.onClose Called by the scrim, Android's back button and VoiceOver's escape gesture.
 */
export function Overlay({ title, onClose, children }) {
  const styles = useStyles();
  useAnnouncement(title);

  // A layout effect runs before the portal mounts the children, so an `autoFocus` input keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={() => onClose()} style={styles.content}>
        <Animated.View aria-hidden entering={SCRIM_ANIMATION} style={StyleSheet.absoluteFill}>
          <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
        </Animated.View>
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1 },
}));
