import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONE_COLORS = {
  info: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  primary: { background: 'primary', content: 'onPrimary' },
  neutral: { background: 'chip', content: 'text' },
  success: { background: 'successContainer', content: 'success' },
  warning: { background: 'warningContainer', content: 'warning' },
  error: { background: 'dangerContainer', content: 'danger' },
};

/**
 * A small label that is not pressable: a rig's tag, a count or a status.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {keyof TONE_COLORS} [props.tone]
 * @param {'tag' | 'badge'} [props.shape] `badge` is a larger pill.
 */
export function Tag({ label, icon, tone = 'info', shape = 'tag', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  const isBadge = shape === 'badge';

  return (
    <View style={[styles.tag, isBadge && styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={isBadge ? 16 : 13} color={content} />}
      <AppText variant={isBadge ? 'label' : 'small'} weight="medium" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: 6,
  },
  badge: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
}));
