import { getItemKey } from '../../core/listItem.js';
import { createBuiltCatalog, createRecord, NOW } from '../../dev/testing/catalogFixtures.js';
import { openSyncedPhone } from '../../dev/testing/catalogHarness.js';
import { proposeProducts } from './proposeProducts.js';

const BRANCH_IDS = ['alpha-1', 'beta-1', 'alpha-2', 'beta-2', 'alpha-3', 'beta-3'];

/** Each row is a barcode, a name, a defaultCategory and the number of branches that stock it. */
const ROWS = [
  ['101', 'חלב 3% קרטון', 'dairy_eggs', 5],
  ['102', 'חלב עיזים', 'dairy_eggs', 6],
  ['103', 'שוקולד עם שמנת', 'snacks', 6],
  ['104', 'פיתות כוסמין', 'bakery', 6],
  ['105', 'פיתות אנג׳ל', 'bakery', 5],
  ['106', 'גזר גמדי', 'produce', 6],
  ['produce:carrot', 'גזר', 'produce', 3],
  ['107', 'גזר 2 קילו', 'produce', 1],
  ['108', 'נייר טואלט', 'cleaning', 6],
  ['109', 'אורז יסמין 5 ק״ג', 'dry_goods', 2],
  ['110', 'אורז פרסי 1 ק״ג', 'dry_goods', 6],
  ['111', 'אורז בסמטי 1 ק״ג', 'dry_goods', 2],
];

function createShopCatalog() {
  const prices = createRecord(BRANCH_IDS.length, (index) => [
    BRANCH_IDS[index],
    Object.fromEntries(ROWS.filter((row) => index < row[3]).map(([barcode]) => [barcode, 500])),
  ]);
  const products = Object.fromEntries(
    ROWS.map(([barcode, name, defaultCategory]) => [barcode, { name, defaultCategory }]),
  );
  return createBuiltCatalog(prices, { products });
}

async function propose(customName, match) {
  const { catalog } = await openSyncedPhone(createShopCatalog());
  const listItem = { barcode: null, customName };
  const [proposal] = await proposeProducts(catalog, {
    listItems: [listItem],
    productMatches: { [getItemKey(listItem)]: match },
    branches: BRANCH_IDS.map((id) => ({ id })),
    now: NOW,
  });
  return proposal;
}

test.each([
  ['the widely stocked product', 'אורז', '110'],
  ['the ordinary kind of a staple', 'חלב', '101'],
  ['a Hebrew product for an English staple', 'Milk', '101'],
  ['a plain product before a special kind', 'פיתות', '105'],
  ['a special kind that was asked for', 'פיתות כוסמין', '104'],
  ['loose produce before packaged', 'גזר', 'produce:carrot'],
  ['loose produce for a weight', 'גזר 2 קילו', 'produce:carrot'],
  ['the package size that was asked for', 'אורז 5 ק"ג', '109'],
  ['a product despite a word for its package', 'חבילת פיתות', '105'],
])('proposes %s', async (_, name, barcode) => {
  expect(await propose(name)).toMatchObject({
    product: { barcode, lowestPrice: 500 },
    isAccepted: true,
  });
});

test('a match on a part of the name starts unaccepted', async () => {
  expect(await propose('נייר אפייה')).toMatchObject({
    product: { barcode: '108' },
    isAccepted: false,
  });
});

test.each(['שמנת', 'מברג', '🎁'])('proposes nothing for %s', async (name) => {
  expect(await propose(name)).toMatchObject({ product: null, isAccepted: false });
});

test('proposes the product chosen before', async () => {
  expect((await propose('חלב', { barcode: '102' })).product.barcode).toBe('102');
});

test('searches again when the product chosen before is gone', async () => {
  expect((await propose('חלב', { barcode: '999' })).product.barcode).toBe('101');
});

test('an item that was skipped before starts unaccepted', async () => {
  expect((await propose('חלב', { barcode: null })).isAccepted).toBe(false);
});
