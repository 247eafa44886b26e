import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header does not scroll, so its text grows less than the content's. */
const MAX_TITLE_SCALE = 1.4;

/** The header of `Screen`, which documents the props. */
export function ScreenHeader({ title, subtitle, onBack, onClose, actions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasNavigationButton = Boolean(onBack || onClose);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.row, hasNavigationButton && styles.rowWithNavigationButton]}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={hasNavigationButton ? 'title' : 'largeTitle'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="small" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  rowWithNavigationButton: { paddingLeft: spacing.xs },
  titles: { flex: 1 },
  actions: { maxWidth: '60%', flexDirection: 'row', alignItems: 'center' },
}));
