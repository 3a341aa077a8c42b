import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { groupBy } from '../../core/collections.js';
import { findMaxBy } from '../../catalog/build/collections.js';
import { CHAINS } from '../../catalog/chains.js';
import {
  formatLocalTime,
  formatPriceXml,
  formatPromotionXml,
  formatStoresXml,
  padId,
} from './feedXml.js';

const findChain = (chainId) => CHAINS.find(({ id }) => id === chainId);

function createStore(branch) {
  const { parentFeed } = findChain(branch.chainId);
  const publisher = findChain(parentFeed?.chainId ?? branch.chainId);
  return {
    ...branch,
    publisherId: publisher.id,
    feedId: publisher.feedIds[0],
    subChainNumber: parentFeed?.subChainNumber ?? 1,
    storeNumber: Number(branch.id.split('-').at(-1)),
    updatedAt: branch.priceUpdatedAt,
  };
}

async function writeFeedFile({ outputDirectory, store, prefix, ids, xml }) {
  const timestamp = formatLocalTime(store.updatedAt).replace(/[-:]/g, '').replace('T', '-');
  const name = `${prefix}${store.feedId}-${ids.map(padId).join('-')}-${timestamp}.gz`;
  const directory = path.join(outputDirectory, store.publisherId);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, name), gzipSync(xml));
}

/** Groups the products of `items` by the promotion object that they share. */
function groupByPromotion(items) {
  const entries = new Map();
  for (const { product, promotions } of items) {
    for (const promotion of promotions) {
      if (!entries.has(promotion)) {
        entries.set(promotion, { promotion, products: [] });
      }
      entries.get(promotion).products.push(product);
    }
  }
  return [...entries.values()];
}

/**
 * Writes the `branches`, `products` and `readOffers` of `catalog` as feed files in
 * `outputDirectory/<chain id>/`: Stores per chain, and PriceFull and PromoFull per branch.
 */
export async function writeCatalogFeeds({ catalog, outputDirectory }) {
  const productsByBarcode = new Map(catalog.products.map((product) => [product.barcode, product]));
  const stores = catalog.branches.map(createStore);

  for (const feedStores of groupBy(stores, ({ feedId }) => feedId).values()) {
    const xml = formatStoresXml(feedStores);
    const store = findMaxBy(feedStores, ({ updatedAt }) => Date.parse(updatedAt));
    await writeFeedFile({ outputDirectory, store, prefix: 'Stores', ids: [0], xml });
  }

  for (const store of stores) {
    const items = (await catalog.readOffers(store.id)).map((offer) => ({
      ...offer,
      product: productsByBarcode.get(offer.barcode),
    }));
    const file = { outputDirectory, store, ids: [store.subChainNumber, store.storeNumber] };
    await writeFeedFile({ ...file, prefix: 'PriceFull', xml: formatPriceXml(store, items) });
    const promotionXml = formatPromotionXml(store, groupByPromotion(items));
    await writeFeedFile({ ...file, prefix: 'PromoFull', xml: promotionXml });
  }
}
