import { useCallback, useEffect, useRef } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { advanceScanState, INITIAL_SCAN_STATE, pickBarcode } from '../../../core/scanFilter.js';
import { useServices } from '../../hooks/useServices.js';
import { FRAMING_BOX } from './FramingBox.js';

/**
 * Returns the camera's `onCodes` handler, which calls `onRead(barcode)` once for each product that
 * the shopper aims at. `shownBarcode` is not reported again, and no other is while `isLocked`.
 */
export function useBarcodeReader({ shownBarcode, isLocked, onRead }) {
  const { catalog, clock, haptics } = useServices();
  const { showBoundary } = useErrorBoundary();
  const scanState = useRef(INITIAL_SCAN_STATE);
  const latest = useRef(null);
  useEffect(() => {
    latest.current = { shownBarcode, isLocked, onRead };
  });

  return useCallback(
    (codes) => {
      const barcode = pickBarcode(codes, FRAMING_BOX);
      const time = clock.getNow();

      function handleFrame(products) {
        const isShown = barcode === latest.current.shownBarcode;
        if (latest.current.isLocked && !isShown) {
          return;
        }
        const frame = { barcode, isKnown: products.has(barcode), time };
        const { state, isAccepted } = advanceScanState(scanState.current, frame);
        scanState.current = state;
        if (isAccepted && !isShown) {
          haptics.signalScan();
          latest.current.onRead(barcode);
        }
      }

      if (barcode !== null) {
        catalog.getProducts([barcode]).then(handleFrame, showBoundary);
      }
    },
    [catalog, clock, haptics, showBoundary],
  );
}
