import { TZDate } from '@date-fns/tz';
import { memoize } from '../../catalog/parse/memoize.js';
import { isGtin } from '../../core/barcode.js';
import { formatShekels } from '../../core/money.js';
import { ISRAEL_TIME_ZONE, DAY_MS } from '../../core/time.js';
import { computeUnitPrice, parseUnitSize } from '../../core/unitSize.js';

// Writes the layout that the chains have published since 2026.

const UNIT_NAMES = {
  g: 'גרם',
  kg: 'קילוגרם',
  ml: 'מיליליטר',
  l: 'ליטר',
  unit: 'יחידה',
  m: 'מטרים',
};
const BASIS_NAMES = { '100g': '100 גרם', '100ml': '100 מ"ל', unit: 'יחידה', m: 'מטר', kg: 'ק"ג' };
const UNKNOWN = 'לא ידוע';
const OPEN_END_TIME = '2050-12-31T23:59:00';
const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** Returns `YYYY-MM-DDThh:mm:ss` in Israel time for an ISO datetime. */
export const formatLocalTime = memoize((isoTime) =>
  new TZDate(isoTime, ISRAEL_TIME_ZONE).toISOString().slice(0, 19),
);

export const padId = (number) => String(number).padStart(3, '0');

/** Formats an object as indented elements. An array value repeats its element. */
function formatElements(fields, indent = '') {
  let xml = '';
  for (const [name, values] of Object.entries(fields)) {
    for (const value of Array.isArray(values) ? values : [values]) {
      const content =
        typeof value === 'object'
          ? `\n${formatElements(value, `${indent}  `)}${indent}`
          : String(value).replace(/[&<>]/g, (character) => XML_ENTITIES[character]);
      xml += `${indent}<${name}>${content}</${name}>\n`;
    }
  }
  return xml;
}

function formatStoreDocument({ feedId, subChainNumber, storeNumber }, body) {
  const ids = { ChainID: feedId, SubChainID: padId(subChainNumber), StoreID: padId(storeNumber) };
  return formatElements({ Root: { ...ids, BikoretNo: 1, ...body } });
}

function createCodeFields({ barcode }) {
  return { ItemCode: barcode.split(':').at(-1), ItemType: Number(isGtin(barcode)) };
}

function createItemFields({ product, price }, localTime) {
  const size = product.isWeighted ? { amount: 1, unit: 'kg' } : parseUnitSize(product.unitSize);
  const unitPrice = computeUnitPrice(product, price);
  return {
    PriceUpdateTime: localTime,
    ...createCodeFields(product),
    LastSaleDateTime: localTime,
    ItemName: product.name,
    ManufactureName: product.brand ?? UNKNOWN,
    ManufactureCountry: UNKNOWN,
    ManufactureItemDescription: product.name,
    UnitQty: UNIT_NAMES[size?.unit] ?? UNKNOWN,
    Quantity: size?.amount ?? 0,
    UnitOfMeasure: BASIS_NAMES[unitPrice?.basis ?? 'unit'],
    bIsWeighted: Number(product.isWeighted),
    QtyInPackage: UNKNOWN,
    ItemPrice: formatShekels(price),
    UnitOfMeasurePrice: formatShekels(unitPrice?.price ?? price),
    AllowDiscount: 1,
    ItemStatus: 1,
  };
}

function createPromotionFields({ promotion, products }, index, updatedAt) {
  const startsAt = new Date(Date.parse(updatedAt) - 7 * DAY_MS).toISOString();
  const items = products.map((product) => ({
    ...createCodeFields(product),
    RewardType: promotion.bundleQuantity > 1 ? 10 : 3,
    MinQty: product.isWeighted && promotion.bundleQuantity === 1 ? 0.01 : promotion.bundleQuantity,
    MaxQty: promotion.maxQuantity ?? '',
    DiscountRate: '',
    DiscountedPrice: formatShekels(promotion.bundlePrice),
    bIsWeighted: Number(product.isWeighted),
  }));
  return {
    PromotionUpdateTime: formatLocalTime(startsAt),
    AllowMultipleDiscounts: 0,
    PromotionID: index + 1,
    PromotionDescription: promotion.description,
    PromotionStartDateTime: formatLocalTime(startsAt),
    PromotionEndDateTime: promotion.endsAt ? formatLocalTime(promotion.endsAt) : OPEN_END_TIME,
    ClubID: promotion.condition === 'club' ? '1 - מועדון לקוחות' : '0 - כלל הלקוחות',
    AdditionalIsCoupon: Number(promotion.condition === 'coupon'),
    Groups: {
      Group: {
        GroupID: 1,
        MinPurchaseAmount: formatShekels(promotion.minimumBasket ?? 0),
        PromotionItems: { PromotionItem: items },
      },
    },
  };
}

/**
 * Returns a PriceFull document. `store` is `{ feedId, subChainNumber, storeNumber, updatedAt }`,
 * and `items` are `{ product, price }`.
 */
export function formatPriceXml(store, items) {
  const localTime = formatLocalTime(store.updatedAt);
  return formatStoreDocument(store, {
    Items: { Item: items.map((item) => createItemFields(item, localTime)) },
  });
}

/** Returns a PromoFull document. `entries` are `{ promotion, products }`. */
export function formatPromotionXml(store, entries) {
  const rows = entries.map((entry, index) => createPromotionFields(entry, index, store.updatedAt));
  return formatStoreDocument(store, { Promotions: { Promotion: rows } });
}

/** Returns a Stores document for the `stores` of one feed, which also have name, address and city. */
export function formatStoresXml(stores) {
  const subChainNumbers = [...new Set(stores.map((store) => store.subChainNumber))];
  const subChains = subChainNumbers.map((subChainNumber) => ({
    SubChainID: padId(subChainNumber),
    Stores: {
      Store: stores
        .filter((store) => store.subChainNumber === subChainNumber)
        .map((store) => ({
          StoreID: padId(store.storeNumber),
          StoreType: 1,
          StoreName: store.name,
          Address: store.address,
          City: store.city,
        })),
    },
  }));
  return formatElements({
    Root: { ChainID: stores[0].feedId, SubChains: { SubChain: subChains } },
  });
}
