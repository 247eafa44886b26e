import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';

/**
 * Lays out chips. Other props go to the `View` that holds them.
 * @param {object} props
 * @param {boolean} [props.isScrollable] One scrolling line that extends over the parent's 16 pt padding. Otherwise
 *   the chips wrap.
 */
export function ChipRow({ isScrollable = false, style, ...viewProps }) {
  const styles = useStyles();
  if (!isScrollable) return <View style={[styles.row, styles.wrappingRow, style]} {...viewProps} />;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
    >
      <View style={[styles.row, styles.scrollingRow]} {...viewProps} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  scrollingRow: { paddingHorizontal: spacing.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
}));
