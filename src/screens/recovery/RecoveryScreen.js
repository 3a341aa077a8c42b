import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ScreenBody } from '../../components/Screen.js';
import { useTheme } from '../../theme/index.js';

/** Replaces the app after an error in rendering or at startup. */
export function RecoveryScreen({ onRetry, onReloadPrices }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScreenBody contentStyle={{ paddingTop: insets.top }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon="bandage-outline"
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
        {onReloadPrices && (
          <Button variant="secondary" label={t('recovery.reloadPrices')} onPress={onReloadPrices} />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
