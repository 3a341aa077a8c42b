import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { SheetHost } from './src/components/SheetHost.js';
import { Toast } from './src/components/Toast.js';
import { eraseUserFiles } from './src/database/user/eraseUserFiles.js';
import { DirectionContext } from './src/hooks/useDirection.js';
import { ServicesContext } from './src/hooks/useServices.js';
import { useStartedApp } from './src/hooks/useStartedApp.js';
import { createI18n } from './src/i18n/createI18n.js';
import { LANGUAGES } from './src/i18n/resources.js';
import { NavigationRoot } from './src/navigation/NavigationRoot.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { RecoveryScreen, StartupFailureScreen } from './src/screens/recovery/RecoveryScreen.js';
import { recoverCatalog, reloadCatalog } from './src/store/syncThunks.js';
import { ThemeContext, useSystemTheme } from './src/theme/index.js';

/** Applies the theme and the language's direction, which therefore changes without a restart. */
function AppearanceRoot({ onDirectionChange, children }) {
  const theme = useSystemTheme();
  const { direction } = LANGUAGES[useTranslation().i18n.language];
  useEffect(() => {
    onDirectionChange?.(direction);
  }, [direction, onDirectionChange]);

  return (
    <ThemeContext value={theme}>
      <DirectionContext value={direction}>
        <View style={[styles.root, { direction, backgroundColor: theme.colors.background }]}>
          {children}
        </View>
      </DirectionContext>
    </ThemeContext>
  );
}

function StartedApp({ adapters, i18n }) {
  const app = useStartedApp(adapters, i18n);
  if (app === null) {
    return null;
  }
  const renderRecovery = ({ resetErrorBoundary }) => (
    <RecoveryScreen
      onRetry={() => app.store.dispatch(recoverCatalog()).finally(resetErrorBoundary)}
      onReloadPrices={() => app.store.dispatch(reloadCatalog()).finally(resetErrorBoundary)}
    />
  );
  return (
    <StoreProvider store={app.store}>
      <ServicesContext value={app.services}>
        <ErrorBoundary fallbackRender={renderRecovery}>
          <NavigationRoot>
            <SheetHost>
              <RootNavigator />
            </SheetHost>
          </NavigationRoot>
          <Toast />
        </ErrorBoundary>
      </ServicesContext>
    </StoreProvider>
  );
}

/** `adapters` are the app's only access to the phone and the network. */
export function App({ adapters, onDirectionChange }) {
  const [i18n] = useState(() => createI18n());
  const renderRecovery = ({ resetErrorBoundary }) => (
    <StartupFailureScreen
      onRetry={resetErrorBoundary}
      onErase={() => eraseUserFiles(adapters.sqlite).finally(resetErrorBoundary)}
    />
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <AppearanceRoot onDirectionChange={onDirectionChange}>
            <ErrorBoundary fallbackRender={renderRecovery}>
              <StartedApp adapters={adapters} i18n={i18n} />
            </ErrorBoundary>
          </AppearanceRoot>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
