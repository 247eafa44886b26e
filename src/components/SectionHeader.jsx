import { View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';

/**
 * A heading with optional content at its end.
 * @param {object} props
 * @param {string} props.title
 * @param {'overline' | 'heading' | 'title'} [props.variant]
 * @param {string} [props.trailingText]
 * @param {import('react').ReactNode} [props.trailing]
 */
export function SectionHeader({ title, variant = 'overline', trailingText, trailing, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <AppText
        role="heading"
        aria-level={2}
        variant={variant}
        color={variant === 'overline' ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailingText ? (
        <AppText variant="caption" color="textSecondary" style={styles.trailingText}>
          {trailingText}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
  trailingText: { flexShrink: 1 },
}));
