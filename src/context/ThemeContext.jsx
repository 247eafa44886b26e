import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../config/theme';

const ThemeContext = createContext(lightTheme);

/** Provides the theme that matches the system's color scheme. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns the current theme of `config/theme.js`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that returns the style sheet for the current theme. Each sheet is created once.
 * @param {(theme: typeof lightTheme) => object} createStyles
 */
export function createThemedStyles(createStyles) {
  const stylesByTheme = new Map();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
