import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './palettes.js';

export * from './tokens.js';

const themes = {
  light: { scheme: 'light', isDark: false, colors: lightColors },
  dark: { scheme: 'dark', isDark: true, colors: darkColors },
};

export function useTheme() {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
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
