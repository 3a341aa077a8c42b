import { CHAINS } from '../../catalog/chains.js';
import { parseIsraelEndTime } from '../../catalog/parse/israelTime.js';
import { createInternalBarcode } from '../../core/barcode.js';
import { HOUR_MS, DAY_MS } from '../../core/time.js';
import { createRandom } from './random.js';
import { PROMOTION_TYPES, createSamplePromotion } from './samplePromotions.js';
import { LOOSE_PRODUCTS, PACKAGED_PRODUCTS, SAMPLE_BRANCHES } from './sampleRecords.js';
import { roundToShelfPrice } from './shelfPrice.js';

const SEED = 'sample';
const FRESH_AGE_MS = 2 * HOUR_MS;
const STALE_AGE_MS = 5 * DAY_MS;
const PROMOTED_SHARE = 0.2;
const SMALL_BRANCH_MARKUP = 1.08;
const PHARMACY_CATEGORIES = ['personal_care', 'baby', 'cleaning'];

/** Per chain type: prices relative to the typical price, and the share of non-staples listed. */
const CHAIN_TYPE_PROFILES = {
  discount: { priceLevel: 0.93, listedShare: 0.95 },
  supermarket: { priceLevel: 1.04, listedShare: 0.97 },
  pharmacy: { priceLevel: 1.05, listedShare: 0.95 },
  convenience: { priceLevel: 1.2, listedShare: 0.55 },
};

function isListed(random, chain, product) {
  if (chain.chainType === 'pharmacy' && !PHARMACY_CATEGORIES.includes(product.category)) {
    return product.isStaple && ['snacks', 'drinks'].includes(product.category);
  }
  return product.isStaple || random.nextBoolean(CHAIN_TYPE_PROFILES[chain.chainType].listedShare);
}

function pickPromotionType(random, chain, product) {
  if (product.promotionTypes) {
    return product.promotionTypes[chain.id];
  }
  if (!random.nextBoolean(PROMOTED_SHARE)) {
    return undefined;
  }
  return product.isWeighted ? 'discount' : random.pickZipf(PROMOTION_TYPES);
}

/** Returns what `chain` lists: `{ product, price, promotionType, endsAt }` per product. */
function createPriceList(chain, now) {
  const chainRandom = createRandom(SEED, chain.id);
  const priceLevel =
    CHAIN_TYPE_PROFILES[chain.chainType].priceLevel + 0.04 * (chainRandom.nextFloat() - 0.5);
  const firstProduceCode = chainRandom.nextInteger(100, 900);
  const looseProducts = LOOSE_PRODUCTS.map((product, index) => ({
    ...product,
    barcode: createInternalBarcode(chain.id, String(firstProduceCode + index)),
  }));

  return [...PACKAGED_PRODUCTS, ...looseProducts].flatMap((product) => {
    const random = createRandom(SEED, chain.id, product.barcode);
    if (!isListed(random, chain, product)) {
      return [];
    }
    const endDate = new Date(now + random.nextInteger(4, 24) * DAY_MS).toISOString().slice(0, 10);
    return {
      product,
      price: roundToShelfPrice(product.typicalPrice * (priceLevel + 0.045 * random.nextNormal())),
      promotionType: pickPromotionType(random, chain, product),
      endsAt: new Date(parseIsraelEndTime(endDate)).toISOString(),
    };
  });
}

function createOffers(branch, priceList) {
  const random = createRandom(SEED, branch.id);
  const stockedShare = branch.isSmall ? 0.8 : 0.97;
  return priceList
    .filter(({ product }) => product.isStaple || random.nextBoolean(stockedShare))
    .filter(({ product }) => product.isSoldAt?.(branch) ?? true)
    .map(({ product, price: chainPrice, promotionType, endsAt }) => {
      const price = branch.isSmall
        ? roundToShelfPrice(chainPrice * SMALL_BRANCH_MARKUP)
        : chainPrice;
      const promotions = promotionType
        ? [createSamplePromotion({ promotionType, product, price, endsAt })]
        : [];
      return { barcode: product.barcode, price, promotions };
    });
}

/**
 * Returns the sample as `{ branches, products, readOffers }`, the input of `writeCatalogFeeds`.
 * Prices do not depend on `now`; file dates and promotion periods do.
 */
export function createSampleCatalog(now) {
  const priceLists = new Map(
    CHAINS.filter((chain) => SAMPLE_BRANCHES.some(({ chainId }) => chainId === chain.id)).map(
      (chain) => [chain.id, createPriceList(chain, now)],
    ),
  );
  return {
    branches: SAMPLE_BRANCHES.map((branch) => ({
      ...branch,
      priceUpdatedAt: new Date(now - (branch.isStale ? STALE_AGE_MS : FRESH_AGE_MS)).toISOString(),
    })),
    products: [...new Set([...priceLists.values()].flat().map(({ product }) => product))],
    async readOffers(branchId) {
      const branch = SAMPLE_BRANCHES.find(({ id }) => id === branchId);
      return createOffers(branch, priceLists.get(branch.chainId));
    },
  };
}
