import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Children, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../context/ThemeContext';
import { ScreenContext } from './ScreenContext';

/**
 * The bar of main actions, for the `footer` of `Screen`. It stays above the keyboard.
 * @param {object} props
 * @param {import('react').ReactNode} props.children Buttons. They share one line, and stack when they do not fit.
 * @param {import('react').ReactNode} [props.header] Full-width content above the buttons.
 */
export function BottomBar({ header, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { setFooterHeight } = useContext(ScreenContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight ?? insets.bottom }}
      style={[styles.bar, { paddingBottom: bottomInset }]}
    >
      <View style={styles.content} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {header}
        <View style={styles.actions}>
          {Children.map(children, (child) => child && <View style={styles.action}>{child}</View>)}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
