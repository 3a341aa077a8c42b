import fc from 'fast-check';
import {
  arbitraryOffer,
  arbitraryPrice,
  arbitraryQuantity,
  createOffer,
} from '../dev/testing/basketFixtures.js';
import { AS_OF, NOW } from '../dev/testing/catalogFixtures.js';
import { getActivePromotions, getEffectivePrice, priceOffer, priceOffers } from './promotion.js';

const OPTIONS = { seed: 1, numRuns: 300 };
const THREE_FOR_TEN = { bundleQuantity: 3, bundlePrice: 1000 };

const getTotals = (offer, quantities) =>
  quantities.map((quantity) => priceOffer(offer, quantity, NOW).total);

test('three units at 10.00 with a promotional price of 8.00 cost 24.00', () => {
  expect(getTotals(createOffer(1000, { bundlePrice: 800 }), [3])).toEqual([2400]);
});

test('without a bundle or cap, the total is the effective price times the quantity', () => {
  const discount = fc.option(arbitraryPrice);
  fc.assert(
    fc.property(arbitraryPrice, discount, arbitraryQuantity, (lowPrice, saving, quantity) => {
      const offer =
        saving === null
          ? createOffer(lowPrice)
          : createOffer(lowPrice + saving, { bundlePrice: lowPrice });
      expect(getEffectivePrice(offer, NOW)).toBe(lowPrice);
      expect(getTotals(offer, [quantity])).toEqual([lowPrice * quantity]);
    }),
    OPTIONS,
  );
});

test('only complete bundles use the bundle price', () => {
  expect(getTotals(createOffer(500, THREE_FOR_TEN), [1, 2, 3, 7])).toEqual([500, 1000, 1000, 2500]);
});

test('the remainder of a bundle uses the effective price', () => {
  expect(getTotals(createOffer(500, THREE_FOR_TEN, { bundlePrice: 400 }), [4])).toEqual([1400]);
});

test('a bundle that costs more than the discounted units is not used', () => {
  expect(getTotals(createOffer(500, THREE_FOR_TEN, { bundlePrice: 300 }), [3])).toEqual([900]);
});

test('units above a cap cost the regular price', () => {
  const offer = createOffer(500, { bundlePrice: 300, maxQuantity: 2 });
  expect(getTotals(offer, [2, 5])).toEqual([600, 2100]);
});

test('a cap limits the number of bundles', () => {
  expect(getTotals(createOffer(500, { ...THREE_FOR_TEN, maxQuantity: 4 }), [6])).toEqual([2500]);
});

test('a threshold price applies to every unit from its minimum quantity', () => {
  const offer = createOffer(500, { bundlePrice: 400, minQuantity: 3 });
  expect(getTotals(offer, [2, 3, 4])).toEqual([1000, 1200, 1600]);
});

test('units in a bundle do not count towards the threshold of another promotion', () => {
  const offer = createOffer(500, THREE_FOR_TEN, { bundlePrice: 400, minQuantity: 3 });
  expect(getTotals(offer, [4])).toEqual([1500]);
});

test.each(['club', 'coupon', 'minimumBasket'])(
  'a promotion with the condition %s is active but changes no total',
  (condition) => {
    const offer = createOffer(500, { bundlePrice: 100, condition });
    expect(getActivePromotions(offer, NOW)).toHaveLength(1);
    expect(getTotals(offer, [2])).toEqual([1000]);
  },
);

test('a promotion stops applying after its end', () => {
  const offer = createOffer(500, { bundlePrice: 400, endsAt: AS_OF });
  expect([NOW, NOW + 1].map((now) => getEffectivePrice(offer, now))).toEqual([400, 500]);
});

test('a promotion that saves nothing is not active', () => {
  expect(getActivePromotions(createOffer(300, THREE_FOR_TEN), NOW)).toEqual([]);
});

test('a total is a positive integer of at most the regular total', () => {
  fc.assert(
    fc.property(arbitraryOffer, arbitraryQuantity, (offer, quantity) => {
      const [total] = getTotals(offer, [quantity]);
      return Number.isInteger(total) && total > 0 && total <= offer.price * quantity;
    }),
    OPTIONS,
  );
});

test('the order of promotions does not change a total', () => {
  fc.assert(
    fc.property(arbitraryOffer, arbitraryQuantity, (offer, quantity) => {
      const reversedOffer = { ...offer, promotions: [...offer.promotions].reverse() };
      expect(getTotals(reversedOffer, [quantity])).toEqual(getTotals(offer, [quantity]));
    }),
    OPTIONS,
  );
});

test('priceOffers separates offers that share only a price or only promotions', () => {
  const offer = createOffer(500, THREE_FOR_TEN);
  const offers = [offer, { ...offer, price: 600 }, createOffer(500), offer];
  expect(priceOffers(offers, 4, NOW).map(({ total }) => total)).toEqual([1500, 1600, 2000, 1500]);
});
