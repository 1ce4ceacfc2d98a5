import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { getTheme } from '../config/theme';

const ThemeContext = createContext(getTheme(false));

/** @param {{appearance?: 'system'|'light'|'dark', children: React.ReactNode}} props */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={getTheme(scheme === 'dark')}>{children}</ThemeContext>;
}

/**
 * Declares the color behind `children`, so that their tokens resolve to readable values. Draws nothing.
 *
 * @param {{color: 'background'|'surface'|'surfaceRaised'|'navy', children: React.ReactNode}} props
 */
export function Backdrop({ color, children }) {
  const { isDark } = useTheme();
  return <ThemeContext value={getTheme(isDark, color)}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a `useStyles` hook that calls `buildStyles` once per theme.
 *
 * @param {(theme: ReturnType<typeof getTheme>) => object} buildStyles
 */
export function createStyles(buildStyles) {
  const stylesByTheme = new Map();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
