import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { ScreenBody } from '../../components/Screen.js';
import { useServices } from '../../hooks/useServices.js';
import { EntryButtons } from './EntryButtons.js';
import { LocationChip } from './LocationChip.js';

const STATES = {
  asking: { icon: 'camera-outline', textKey: 'scan.camera.asking' },
  denied: { icon: 'videocam-off-outline', textKey: 'scan.camera.denied' },
  blocked: { icon: 'videocam-off-outline', textKey: 'scan.camera.denied' },
  unavailable: { icon: 'keypad-outline', textKey: 'scan.camera.missing' },
  noDevice: { icon: 'keypad-outline', textKey: 'scan.camera.missing' },
  failed: { icon: 'warning-outline', textKey: 'scan.camera.failed' },
};

/** The Scan screen without a camera. `reason` is a permission status or a camera error code. */
export function CameraUnavailable({ reason, onRequestPermission, onRetry, onManualEntry }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { icon, textKey } = STATES[reason];
  const isMissing = textKey === 'scan.camera.missing';
  return (
    <>
      <Header
        title={t('tabs.scan')}
        actions={
          <View style={styles.location}>
            <LocationChip variant="onHeader" />
          </View>
        }
      />
      <ScreenBody>
        <PriceStatus shouldShowOffline />
        <EmptyState icon={icon} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
          {reason === 'denied' && (
            <Button
              icon="camera-outline"
              label={t('scan.camera.allow')}
              onPress={onRequestPermission}
            />
          )}
          {(reason === 'denied' || reason === 'blocked') && (
            <Button
              variant={reason === 'blocked' ? 'primary' : 'plain'}
              icon="settings-outline"
              label={t('common.openSettings')}
              onPress={() => permissions.openSettings()}
            />
          )}
          {reason === 'failed' && (
            <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          )}
        </EmptyState>
        <EntryButtons
          entryVariant={isMissing ? 'primary' : 'secondary'}
          searchVariant="secondary"
          onManualEntry={onManualEntry}
        />
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({ location: { maxWidth: '65%', flexDirection: 'row' } });
