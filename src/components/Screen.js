import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, getBottomPadding, spacing, useTheme } from '../theme/index.js';

/** The root of every screen. The window is edge to edge, so the keyboard is avoided here. */
export function Screen({ hasDarkTop = true, style, children }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, style]}>
      {isFocused && (
        <StatusBar barStyle={hasDarkTop || isDark ? 'light-content' : 'dark-content'} />
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

/** Returns the padding that keeps content clear of the home bar, which a tab bar covers itself. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? spacing.lg : getBottomPadding(insets);
}

/** A screen's scrolling content, with the standard margins and gaps. */
export function ScreenBody({ contentStyle, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

/** Buttons pinned under a screen's content. */
export function ScreenFooter({ children }) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
