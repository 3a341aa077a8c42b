import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { selectIsForeground } from '../../store/deviceSlice.js';
import { ProductPanel } from '../product/ProductPanel.js';
import { CameraUnavailable } from './CameraUnavailable.js';
import { ManualEntrySheet } from './ManualEntrySheet.js';
import { useBarcodeReader } from './useBarcodeReader.js';
import { useCameraPermission } from './useCameraPermission.js';
import { useScanPanel } from './useScanPanel.js';
import { Viewfinder } from './Viewfinder.js';

export function ScanScreen() {
  const isFocused = useIsFocused();
  const isVisible = useSelector(selectIsForeground) && isFocused;
  const permission = useCameraPermission(isVisible);
  const { barcode, openPanel, closePanel } = useScanPanel();
  const [cameraErrorCode, setCameraErrorCode] = useState(null);
  const [isEnteringBarcode, setIsEnteringBarcode] = useState(false);
  const [isEditingPanel, setIsEditingPanel] = useState(false);
  const handleCodes = useBarcodeReader({
    shownBarcode: barcode,
    isLocked: isEditingPanel || isEnteringBarcode,
    onRead: openPanel,
  });

  // Another app may have released the camera by the time the shopper returns.
  if (cameraErrorCode === 'failed' && !isVisible) {
    setCameraErrorCode(null);
  }

  const hasCamera = permission.status === 'granted' && cameraErrorCode === null;
  const openManualEntry = () => {
    closePanel();
    setIsEnteringBarcode(true);
  };
  const submitManualEntry = (enteredBarcode) => {
    setIsEnteringBarcode(false);
    openPanel(enteredBarcode);
  };

  return (
    <Screen>
      {hasCamera || permission.status === 'checking' ? (
        <Viewfinder
          hasCamera={hasCamera}
          isActive={isVisible}
          isCovered={barcode !== null || isEnteringBarcode}
          onCodes={handleCodes}
          onError={({ code }) => setCameraErrorCode(code)}
          onManualEntry={openManualEntry}
        />
      ) : (
        <CameraUnavailable
          reason={permission.status === 'granted' ? cameraErrorCode : permission.status}
          onRequestPermission={permission.request}
          onRetry={() => setCameraErrorCode(null)}
          onManualEntry={openManualEntry}
        />
      )}
      {isEnteringBarcode && (
        <ManualEntrySheet
          onSubmit={submitManualEntry}
          onClose={() => setIsEnteringBarcode(false)}
        />
      )}
      {barcode !== null && (
        <ProductPanel
          barcode={barcode}
          hasBackdrop={!hasCamera}
          onEditingChange={setIsEditingPanel}
          onClose={closePanel}
        />
      )}
    </Screen>
  );
}
