import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { addRecentScan } from '../../store/scanThunks.js';

/** The barcode whose panel is open. Opening one adds it to the recent scans. */
export function useScanPanel() {
  const dispatch = useDispatch();
  const [barcode, setBarcode] = useState(null);
  const openPanel = useCallback(
    (nextBarcode) => {
      setBarcode(nextBarcode);
      dispatch(addRecentScan(nextBarcode));
    },
    [dispatch],
  );
  const closePanel = useCallback(() => setBarcode(null), []);
  return { barcode, openPanel, closePanel };
}
