import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../context/ThemeContext';

/** The navigation container, in the colors of the current theme. */
export function ThemedNavigationContainer({ children }) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...colors, card: colors.surface, notification: colors.danger } }),
    [colors, isDark],
  );
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
