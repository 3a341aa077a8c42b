import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDirection } from '../hooks/useDirection.js';
import { useTheme } from '../theme/index.js';

/** The navigation container, in the app's colours and direction. */
export function NavigationRoot({ children }) {
  const { colors, isDark } = useTheme();
  const direction = useDirection();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={theme} direction={direction}>
      {children}
    </NavigationContainer>
  );
}
