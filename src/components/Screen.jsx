import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../context/ThemeContext';
import { ScreenContext } from './ScreenContext';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of every screen: header, content and footer. Without `onBack` and `onClose`, the title is large.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {() => void} [props.onBack] Shows the "Back" button.
 * @param {() => void} [props.onClose] Shows the "Close" button.
 * @param {import('react').ReactNode} [props.actions] Controls at the end of the header.
 * @param {import('react').ReactNode} [props.footer] A `BottomBar`.
 */
export function Screen({ footer, children, testID, ...headerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [measuredFooterHeight, setFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const bottomInset = footer || hasTabBar ? 0 : insets.bottom;
  const layout = useMemo(() => ({ bottomInset, footerHeight, setFooterHeight }), [bottomInset, footerHeight]);

  return (
    <ScreenContext value={layout}>
      <View testID={testID} style={styles.screen}>
        <ScreenHeader {...headerProps} />
        <View style={styles.content}>{children}</View>
        {footer}
      </View>
    </ScreenContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
