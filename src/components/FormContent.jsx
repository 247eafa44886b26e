import { useContext } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '../context/ThemeContext';
import { ScreenContext } from './ScreenContext';
import { useContentPadding } from './useContentPadding';

/** Space under the caret, for the field's error or suggestions. */
const CARET_CLEARANCE = 80;

/**
 * `ScrollContent` for forms: it keeps the focused field above the keyboard and the footer.
 * Props, `ref` included, go to `KeyboardAwareScrollView`.
 */
export function FormContent({ contentContainerStyle, ...scrollViewProps }) {
  const styles = useStyles();
  const padding = useContentPadding();
  const { footerHeight } = useContext(ScreenContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md },
}));
