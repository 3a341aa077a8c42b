import fc from 'fast-check';
import {
  arbitraryPrice,
  createArbitraryRows,
  createBasket,
} from '../dev/testing/basketFixtures.js';
import { findBestSplit } from './split.js';

const OPTIONS = { seed: 1, numRuns: 500 };
const arbitraryRows = fc
  .integer({ min: 1, max: 12 })
  .chain((branchCount) => createArbitraryRows(arbitraryPrice, branchCount));

const findSplit = (...rows) => findBestSplit(createBasket(rows));
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Returns the best `{ missingCount, total }` among `indexSets` of branches. */
function findBestByBruteForce(rows, indexSets) {
  const outcomes = indexSets.map((indexes) => {
    const prices = rows
      .map((cells) => Math.min(...indexes.map((index) => cells[index] ?? Infinity)))
      .filter(Number.isFinite);
    return { missingCount: rows.length - prices.length, total: sum(prices) };
  });
  return outcomes.sort((a, b) => a.missingCount - b.missingCount || a.total - b.total)[0];
}

test('the split equals a brute-force search', () => {
  fc.assert(
    fc.property(arbitraryRows, fc.integer({ min: 1, max: 5 }), (rows, chainCount) => {
      const indexes = [...rows[0].keys()];
      const singles = indexes.map((index) => [index]);
      const pairs = indexes.flatMap((first) => indexes.map((second) => [first, second]));
      const [single, pair] = [singles, pairs].map((sets) => findBestByBruteForce(rows, sets));
      const isWorthwhile =
        pair.missingCount < single.missingCount || single.total - pair.total >= 500;
      const split = findBestSplit(createBasket(rows, chainCount));
      expect(split).toEqual(isWorthwhile ? expect.objectContaining(pair) : null);
    }),
    OPTIONS,
  );
});

test('each stop lists the products to buy there, the larger purchase first', () => {
  expect(findSplit([100, 900], [3000, 2000]).stops).toMatchObject([
    { branch: { id: 'b1' }, total: 2000, purchases: [{ barcode: 'p1', total: 2000 }] },
    { branch: { id: 'b0' }, total: 100, purchases: [{ barcode: 'p0', total: 100 }] },
  ]);
});

test('a split needs a saving of 5.00', () => {
  expect(findSplit([100, 599], [3000, 2000])).toBeNull();
  expect(findSplit([100, 600], [3000, 2000]).saving).toBe(500);
});

test('a split that covers more products is offered although it costs more', () => {
  expect(findSplit([100, null], [null, 200])).toMatchObject({ extraItemCount: 1, total: 300 });
});

test('the nearest of equal pairs wins', () => {
  const { stops } = findSplit([100, null, 100, null], [null, 200, null, 200]);
  expect(stops.map(({ branch }) => branch.id)).toEqual(['b1', 'b0']);
});
