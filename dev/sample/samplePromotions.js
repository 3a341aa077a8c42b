import { formatShekels, scaleAgorot } from '../../core/money.js';
import { createPromotion } from '../../core/promotion.js';
import { roundToShelfPrice } from './shelfPrice.js';

const formatPrice = (agorot) => formatShekels(agorot).replace(/\.00$/, '');

/** Returns a single-unit promotion at about `percentage` of `price`. */
function createDiscount(price, percentage, suffix = '', terms = {}) {
  const bundlePrice = roundToShelfPrice(scaleAgorot(price, percentage, 100));
  return { text: `ב-${formatPrice(bundlePrice)} ${suffix}`, bundlePrice, ...terms };
}

function createBundle(price) {
  const bundleQuantity = price < 1000 ? 3 : 2;
  const bundlePrice = 100 * scaleAgorot(price, bundleQuantity * 8, 1000);
  return { text: `${bundleQuantity} ב-${formatPrice(bundlePrice)}`, bundleQuantity, bundlePrice };
}

const TERMS_BY_TYPE = {
  discount: (price) => createDiscount(price, 78),
  bundle: createBundle,
  percent: (price) => ({ text: '20% הנחה', bundlePrice: scaleAgorot(price, 80, 100) }),
  secondAtHalf: (price) => ({
    text: 'השני ב-50%',
    bundleQuantity: 2,
    bundlePrice: scaleAgorot(price, 3, 2),
  }),
  onePlusOne: (price) => ({ text: '1+1', bundleQuantity: 2, bundlePrice: price }),
  capped: (price) => createDiscount(price, 70, 'מוגבל ל-2', { maxQuantity: 2 }),
  club: (price) => createDiscount(price, 75, 'לחברי מועדון', { condition: 'club' }),
  coupon: (price) => createDiscount(price, 70, 'בקופון', { condition: 'coupon' }),
  minimumBasket: (price) =>
    createDiscount(price, 65, 'בקנייה מעל 100', {
      condition: 'minimumBasket',
      minimumBasket: 10_000,
    }),
};

/** The kinds of promotion, commonest first. */
export const PROMOTION_TYPES = Object.keys(TERMS_BY_TYPE);

/** Returns a Promotion of `promotionType` for `product`, whose regular price is `price`. */
export function createSamplePromotion({ promotionType, product, price, endsAt }) {
  const { text, ...terms } = TERMS_BY_TYPE[promotionType](price);
  return createPromotion({ description: `${product.name} ${text}`.trim(), endsAt, ...terms });
}
