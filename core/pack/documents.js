import { normalizeBarcode } from '../barcode.js';
import { formatShekels, parseAgorot } from '../money.js';
import { createPromotion, priceOffer } from '../promotion.js';
import { SyncError } from './syncError.js';

// Conversions between records and the documents of `chains`, `branches`, `products` and `prices`.
// Each `to...` function keeps a record's own fields and gives the optional ones their defaults.

export function toChain({ id, name, nameEn, colour, chainType }) {
  return { id, name, nameEn: nameEn ?? name, colour, chainType: chainType ?? 'supermarket' };
}

export function toBranch(document) {
  const { id, chainId, name, address, city, lat, lng, priceUpdatedAt } = document;
  const locationPrecision = document.locationPrecision ?? 'house';
  return { id, chainId, name, address, city, lat, lng, priceUpdatedAt, locationPrecision };
}

export function toProduct(document) {
  if (typeof document.name !== 'string') {
    throw new SyncError('corrupt', `products/${document.barcode} has no name.`);
  }
  return {
    barcode: normalizeBarcode(document.barcode),
    name: document.name,
    brand: document.brand ?? null,
    unitSize: document.unitSize ?? null,
    defaultCategory: document.defaultCategory ?? null,
    isWeighted: document.isWeighted ?? false,
  };
}

function convertAmounts(promotion, convert) {
  const { bundlePrice, minimumBasket = null } = promotion;
  return createPromotion({
    ...promotion,
    bundlePrice: convert(bundlePrice),
    minimumBasket: minimumBasket === null ? null : convert(minimumBasket),
  });
}

/** Returns the `prices` document of `offer`. `promoPrice` is what anyone pays for one at `now`. */
export function createPriceDocument(branch, offer, now) {
  const document = {
    branchId: branch.id,
    barcode: offer.barcode,
    price: formatShekels(offer.price),
    updatedAt: branch.priceUpdatedAt,
  };
  if (offer.promotions.length === 0) {
    return document;
  }
  const { total, appliedPromotions } = priceOffer(offer, 1, now);
  return {
    ...document,
    ...(appliedPromotions.length > 0 && {
      promoPrice: formatShekels(total),
      promoDescription: appliedPromotions[0].description,
    }),
    promotions: offer.promotions.map((promotion) => convertAmounts(promotion, formatShekels)),
  };
}

/** Returns the offer of a `prices` document. `promotions` takes precedence over `promoPrice`. */
export function toOffer({ branchId, barcode, price, promoPrice, promoDescription, promotions }) {
  function parseAmount(shekels) {
    const agorot = parseAgorot(shekels);
    if (agorot === null || agorot < 0) {
      throw new SyncError('corrupt', `prices/${branchId}_${barcode} has the amount "${shekels}".`);
    }
    return agorot;
  }

  const plainPromotions = promoPrice
    ? [{ description: promoDescription ?? '', bundlePrice: promoPrice }]
    : [];
  return {
    barcode: normalizeBarcode(barcode),
    price: parseAmount(price),
    promotions: (promotions ?? plainPromotions).map((promotion) =>
      convertAmounts(promotion, parseAmount),
    ),
  };
}
