import { createBasket } from '../dev/testing/basketFixtures.js';
import { findDecidingItems } from './rareItems.js';

const COMMON = [2000, 1000, 1500];
const RARE = [300, null, null];

const findItems = (...rows) => findDecidingItems(createBasket(rows));

test('names the rare product that makes a dear branch the cheapest', () => {
  expect(findItems(COMMON, RARE)).toMatchObject({
    barcodes: ['p1'],
    branchTotal: { branch: { id: 'b1' }, total: 1000, missingCount: 0 },
    saving: 1000,
  });
});

test('names two rare products that decide together', () => {
  expect(findItems(COMMON, RARE, RARE).barcodes).toEqual(['p1', 'p2']);
});

test('three rare products are not named', () => {
  expect(findItems(COMMON, RARE, RARE, RARE)).toBeNull();
});

test('a rare product is not named when its branch is the cheapest without it', () => {
  expect(findItems([900, 1000, 1500], RARE)).toBeNull();
});

test('a widely stocked product is not named', () => {
  expect(findItems(COMMON, [300, null, 300])).toBeNull();
});

test('a list of only a rare product has no alternative', () => {
  expect(findItems(RARE)).toBeNull();
});
