import { Pressable, View } from 'react-native';

import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: 'information-circle-outline', background: 'primaryContainer', accent: 'onPrimaryContainer' },
  warning: { icon: 'warning-outline', background: 'warningContainer', accent: 'warning' },
  error: { icon: 'alert-circle-outline', background: 'dangerContainer', accent: 'danger' },
  success: { icon: 'checkmark-circle-outline', background: 'successContainer', accent: 'success' },
};

/**
 * An inline message. An error is announced to screen readers.
 * @param {object} props
 * @param {string} props.message
 * @param {string} [props.title]
 * @param {'info' | 'warning' | 'error' | 'success'} [props.tone]
 * @param {string} [props.icon] Overrides the tone's icon.
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 */
export function Notice({ message, title, tone = 'info', icon, actionLabel, onAction, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon: toneIcon, background, accent } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? toneIcon} color={accent} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="label" weight="semiBold">
            {title}
          </AppText>
        ) : null}
        <AppText role={isError ? 'alert' : undefined} variant="caption">
          {message}
        </AppText>
        {actionLabel ? (
          <Pressable
            role="button"
            onPress={onAction}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <AppText variant="label" weight="bold" color={accent}>
              {actionLabel}
            </AppText>
          </Pressable>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ opacity, radii, sizes, spacing }) => ({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.md },
  content: { flex: 1, gap: 2, paddingTop: 1 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: -spacing.xs, marginBottom: -spacing.md },
  pressed: { opacity: opacity.pressed },
}));
