import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { useServices } from '../../hooks/useServices.js';
import { createStyles, spacing } from '../../theme/index.js';
import { EntryButtons } from './EntryButtons.js';
import { FramingBox } from './FramingBox.js';
import { LocationChip } from './LocationChip.js';

/** The full-screen camera with its controls. The torch goes off whenever the camera does. */
export function Viewfinder({ hasCamera, isActive, isCovered, onCodes, onError, onManualEntry }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { CameraView } = useServices().camera;
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (isTorchOn && !isActive) {
    setIsTorchOn(false);
  }

  return (
    <View style={styles.viewfinder}>
      <View style={StyleSheet.absoluteFill}>
        {hasCamera && (
          <CameraView
            isActive={isActive}
            isTorchOn={isTorchOn}
            onTorchAvailable={setHasTorch}
            onCodes={onCodes}
            onError={onError}
          />
        )}
      </View>
      <FramingBox hasHint={!isCovered} />
      <View style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.topBar}>
          <View style={styles.location}>
            <LocationChip variant="onCamera" />
          </View>
          <IconButton
            variant="onCamera"
            icon="time-outline"
            label={t('scan.recent.title')}
            onPress={() => navigation.navigate('Search', { shouldFocus: false })}
          />
          {hasTorch && (
            <IconButton
              variant={isTorchOn ? 'onCameraPrimary' : 'onCamera'}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
        {!isCovered && <PriceStatus shouldShowOffline />}
      </View>
      <View style={styles.controls}>
        <EntryButtons
          entryVariant="onCameraPrimary"
          searchVariant="onCamera"
          onManualEntry={onManualEntry}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: colors.cameraBackground,
  },
  controls: { gap: spacing.sm, padding: spacing.lg },
  topBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  location: { flex: 1, flexDirection: 'row' },
}));
