import fc from 'fast-check';
import {
  arbitraryOffer,
  createArbitraryRows,
  createBasket,
  createBranches,
  createOffer,
  createOffers,
} from '../dev/testing/basketFixtures.js';
import { NOW } from '../dev/testing/catalogFixtures.js';
import { findCheapestBranch, getLinePrice, priceBasket } from './basket.js';
import { HOUR_MS } from './time.js';

const getCheapestId = (rows) => findCheapestBranch(createBasket(rows))?.branch.id;

test('a missing product is counted and adds nothing to the total', () => {
  const { branchTotals } = createBasket([
    [100, 200],
    [null, 300],
  ]);
  expect(branchTotals).toMatchObject([
    { total: 100, pricedCount: 1, missingCount: 1 },
    { total: 500, pricedCount: 2, missingCount: 0 },
  ]);
});

test('a branch that is cheaper only through a missing product is not the cheapest', () => {
  const rows = [
    [100, 200],
    [null, 300],
  ];
  expect(getCheapestId(rows)).toBe('b1');
});

test('the nearest of equal branches is the cheapest', () => {
  expect(getCheapestId([[300, 200, 200]])).toBe('b1');
});

test('there is no cheapest branch when nothing is priced', () => {
  expect(findCheapestBranch(createBasket([[null, null]]))).toBeNull();
});

test('an offer outside the branches is ignored', () => {
  const entries = [{ barcode: 'p0', quantity: 1, offers: createOffers([500, 100]) }];
  const [line] = priceBasket({ entries, branches: createBranches(1), now: NOW }).lines;
  expect(line).toMatchObject({ stockCount: 1, totals: [500] });
});

test("reaching a bundle's quantity changes a line's cheapest branch", () => {
  const offers = createOffers([400, createOffer(500, { bundleQuantity: 3, bundlePrice: 900 })]);
  const entries = [{ barcode: 'p0', quantity: 3, offers }];
  const [line] = priceBasket({ entries, branches: createBranches(2), now: NOW }).lines;
  expect(line.cheapestBranch.id).toBe('b1');
});

describe("a line's price at a branch", () => {
  const offers = createOffers([400, createOffer(500, { bundleQuantity: 2, bundlePrice: 700 })]);
  const entries = [{ barcode: 'p0', quantity: 3, offers }];
  const [line] = priceBasket({ entries, branches: createBranches(3), now: NOW }).lines;

  test('has a unit price when every unit costs the same', () => {
    expect(getLinePrice(line, 'b0')).toEqual({ total: 1200, unitPrice: 400 });
  });

  test('has only a total when a bundle covers some of the units', () => {
    expect(getLinePrice(line, 'b1')).toEqual({ total: 1200, unitPrice: null });
  });

  test('is null where the product is missing', () => {
    expect(getLinePrice(line, 'b2')).toBeNull();
  });
});

test('an unchanged basket keeps its identity as time passes', () => {
  const entries = [{ barcode: 'p0', quantity: 1, offers: createOffers([500]) }];
  const branches = createBranches(1);
  const basket = priceBasket({ entries, branches, now: NOW });
  expect(priceBasket({ entries, branches, now: NOW + HOUR_MS }, basket)).toBe(basket);
});

test('a basket updated through edits and clock changes equals a fresh one', () => {
  const branches = createBranches(3);
  // A quantity of 0 leaves the product off the list.
  const step = fc.record({
    quantities: fc.array(fc.constantFrom(0, 1, 1, 3, 3, 7), { minLength: 6, maxLength: 6 }),
    hours: fc.nat(4),
  });
  fc.assert(
    fc.property(createArbitraryRows(arbitraryOffer, 3), fc.array(step), (rows, steps) => {
      const offersByIndex = rows.map(createOffers);
      let basket = null;
      for (const { quantities, hours } of steps) {
        const entries = offersByIndex
          .map((offers, index) => ({ barcode: `p${index}`, quantity: quantities[index], offers }))
          .filter(({ quantity }) => quantity > 0);
        const request = { entries, branches, now: NOW + hours * HOUR_MS };
        basket = priceBasket(request, basket);
        expect(basket.branchTotals).toEqual(priceBasket(request).branchTotals);
      }
    }),
    { seed: 1 },
  );
});
