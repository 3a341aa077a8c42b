import { publishCatalog } from '../../catalog/publish/publishCatalog.js';
import { SyncError } from '../../core/pack/syncError.js';
import { createMemoryStore } from './createMemoryStore.js';

const PRICES_PER_PAGE = 100;

function createReads(store) {
  const listRecords = async (collection) => [...(await store.getCollection(collection)).values()];
  return {
    getMeta: () => store.getDocument('meta/snapshot'),
    getPack: async (packId) => (await store.getDocument(`packs/${packId}`))?.data ?? null,
    getChains: () => listRecords('chains'),
    getBranches: async ({ south, west, north, east }) =>
      (await listRecords('branches')).filter(
        ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
      ),
    async getPrices(branchIds, cursor) {
      const prices = (await listRecords('prices')).filter((price) =>
        branchIds.includes(price.branchId),
      );
      const end = (cursor ?? 0) + PRICES_PER_PAGE;
      return {
        documents: prices.slice(cursor ?? 0, end),
        cursor: end < prices.length ? end : null,
      };
    },
    getProducts: async (barcodes) =>
      (await listRecords('products')).filter((product) => barcodes.includes(product.barcode)),
  };
}

/**
 * Returns a `catalogSource` in memory, filled by the real publisher. For tests it also has:
 * - `publish(builtCatalog, options)`, and the `store` that it writes to;
 * - `requests`: every `{ method, args }` received;
 * - `setInterceptor(async (request) => {})`: runs before each answer, and may hang or throw;
 * - `setFailure(code)`: rejects every request with `network` or `refused`, until set to null.
 */
export async function createFakeCatalogSource(builtCatalog, publishOptions) {
  const store = createMemoryStore();
  const requests = [];
  let intercept = null;

  const reads = Object.entries(createReads(store)).map(([method, read]) => [
    method,
    async (...args) => {
      const request = { method, args };
      requests.push(request);
      await intercept?.(request);
      return read(...args);
    },
  ]);

  const source = {
    ...Object.fromEntries(reads),
    store,
    requests,
    publish: (catalog, options) =>
      publishCatalog({
        builtCatalog: catalog,
        store,
        isPacksOnly: true,
        canShrink: true,
        ...options,
      }),
    setInterceptor(interceptor) {
      intercept = interceptor;
    },
    setFailure(code) {
      intercept = code && (() => Promise.reject(new SyncError(code, 'Simulated failure.')));
    },
  };
  if (builtCatalog) {
    await source.publish(builtCatalog, publishOptions);
  }
  return source;
}
