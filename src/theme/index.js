import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './palettes.js';

export * from './tokens.js';

const themes = {
  light: { scheme: 'light', isDark: false, colors: lightColors },
  dark: { scheme: 'dark', isDark: true, colors: darkColors },
};

export const ThemeContext = createContext(themes.light);

/** The theme that the system's appearance setting selects. App provides it to useTheme. */
export function useSystemTheme() {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet that `defineStyles(colors)` builds for the theme. */
export function createStyles(defineStyles) {
  const styleSheets = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    styleSheets[scheme] ??= StyleSheet.create(defineStyles(colors));
    return styleSheets[scheme];
  };
}
