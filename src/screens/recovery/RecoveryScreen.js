import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ScreenBody } from '../../components/Screen.js';
import { useTheme } from '../../theme/index.js';
import { DeleteAllDialog } from '../settings/DeleteAllDialog.js';

function Failure({ message, onRetry, children }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScreenBody contentStyle={{ paddingTop: insets.top }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState icon="bandage-outline" title={t('recovery.title')} message={message}>
        <Button icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
        {children}
      </EmptyState>
    </ScreenBody>
  );
}

/** Replaces the screens after an error in rendering or in a catalog query. */
export function RecoveryScreen({ onRetry, onReloadPrices }) {
  const { t } = useTranslation();
  return (
    <Failure message={t('recovery.message')} onRetry={onRetry}>
      <Button variant="secondary" label={t('recovery.reloadPrices')} onPress={onReloadPrices} />
    </Failure>
  );
}

/** Shown when the stored data cannot be opened. Only the shopper decides to erase it. */
export function StartupFailureScreen({ onRetry, onErase }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Failure message={t('recovery.startupMessage')} onRetry={onRetry}>
      <Button
        variant="plain"
        label={t('recovery.startOver')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteAllDialog onConfirm={onErase} onClose={() => setIsConfirming(false)} />
      )}
    </Failure>
  );
}
