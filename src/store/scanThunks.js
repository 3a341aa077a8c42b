import { recordScan } from './historySlice.js';

/** Adds `barcode` to the recent scans when it is a catalog product. */
export function addRecentScan(barcode) {
  return async (dispatch, getState, { catalog, clock }) => {
    // The panel runs the same query, and reports its failure.
    const products = await catalog.getProducts([barcode]).catch(() => new Map());
    const product = products.get(barcode);
    if (product !== undefined) {
      const scannedAt = new Date(clock.getNow()).toISOString();
      dispatch(recordScan({ barcode, name: product.name, scannedAt }));
    }
  };
}
