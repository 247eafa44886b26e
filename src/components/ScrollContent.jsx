import { ScrollView } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { useContentPadding } from './useContentPadding';

/**
 * The scrolling content of a `Screen`, with padding 16 and gap 12. Other props, `ref` included, go to `ScrollView`.
 * @param {{ hasFloatingButton?: boolean }} props
 */
export function ScrollContent({ hasFloatingButton, contentContainerStyle, ...scrollViewProps }) {
  const styles = useStyles();
  const padding = useContentPadding({ hasFloatingButton });
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md },
}));
