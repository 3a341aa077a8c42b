import { parseFeedFileName } from './feedFileName.js';

test.each([
  ['PriceFull7290058140886-001-003-20261021-001003.gz', 'price', true, 3, '2026-10-21T00:10:03'],
  ['pricefull7290058140886-039-202508120608.gz', 'price', true, 39, '2025-08-12T06:08:00'],
  ['Price7290661400001-045-202605271303-002.xml', 'price', false, 45, '2026-05-27T13:03:00'],
  ['Promo7290055700007-2010-202508071000', 'promotion', false, 2010, '2025-08-07T10:00:00'],
  ['NULLPrice7290103152017-010-202508071100.gz', 'price', false, 10, '2025-08-07T11:00:00'],
  ['Stores7290027600007-000-20261021-020.gz', 'store', true, null, '2026-10-21T02:00:00'],
  ['StoresFull7290172900007--202211020200', 'store', true, null, '2022-11-02T02:00:00'],
])('parses %s', (name, type, isFull, storeNumber, localTime) => {
  expect(parseFeedFileName(name)).toMatchObject({ type, isFull, storeNumber, localTime });
});

test.each(['index.html', 'Price7290058140886-001.gz'])('returns null for %s', (name) => {
  expect(parseFeedFileName(name)).toBeNull();
});
