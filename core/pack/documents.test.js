import { createPromotion } from '../promotion.js';
import { createPriceDocument, toOffer } from './documents.js';

const BRANCH = { id: 'alpha-1', priceUpdatedAt: '2027-01-10T04:00:00.000Z' };
const NOW = Date.parse(BRANCH.priceUpdatedAt);

const createOffer = (...promotions) => ({
  barcode: '101',
  price: 1000,
  promotions: promotions.map(createPromotion),
});

test('promoPrice is the best promotion that anyone gets for one unit', () => {
  const offer = createOffer(
    { description: 'מועדון', bundlePrice: 500, condition: 'club' },
    { description: '2 ב-12', bundleQuantity: 2, bundlePrice: 1200 },
    { description: 'ב-9', bundlePrice: 900 },
    { description: 'ב-8', bundlePrice: 800 },
  );

  expect(createPriceDocument(BRANCH, offer, NOW)).toMatchObject({
    price: '10.00',
    promoPrice: '8.00',
    promoDescription: 'ב-8',
  });
});

test('a multi-buy sets no promoPrice', () => {
  const offer = createOffer({ bundleQuantity: 2, bundlePrice: 1200 });

  expect(createPriceDocument(BRANCH, offer, NOW)).not.toHaveProperty('promoPrice');
});

test('an offer survives a round trip through its document', () => {
  const offer = createOffer({ bundlePrice: 990, condition: 'minimumBasket', minimumBasket: 7500 });

  expect(toOffer(createPriceDocument(BRANCH, offer, NOW))).toEqual(offer);
});

test('a document with only promoPrice gives a plain discount', () => {
  const document = { barcode: '0101', price: '10.00', promoPrice: '8', promoDescription: 'מבצע' };

  expect(toOffer(document)).toEqual(createOffer({ description: 'מבצע', bundlePrice: 800 }));
});

test.each(['abc', '', '-1.00', undefined])('the price %p is reported as corrupt', (price) => {
  expect(() => toOffer({ branchId: 'alpha-1', barcode: '101', price })).toThrow(
    expect.objectContaining({ code: 'corrupt', message: expect.stringContaining('alpha-1_101') }),
  );
});
