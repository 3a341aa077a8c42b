import { createFakeCatalogSource } from '../../dev/fakes/createFakeCatalogSource.js';
import { createBuiltCatalog, DAY_MS, NOW } from '../../dev/testing/catalogFixtures.js';
import { MILK, openApp, openSyncedApp, RICE } from '../../dev/testing/storeHarness.js';
import { selectItemHistory } from './historySlice.js';
import {
  selectActiveList,
  selectItemCategory,
  selectListItemsById,
  selectLists,
  selectListSections,
  selectUnreviewedCount,
} from './listSelectors.js';
import {
  addHistoryItem,
  addItems,
  applyProductMatches,
  changeCategory,
  changeChecked,
  changeQuantity,
  createList,
  deleteActiveList,
  deleteItems,
  renameItem,
  replaceProduct,
} from './listThunks.js';
import { setCategoryOrder } from './settingsSlice.js';
import { shareActiveList } from './shareThunks.js';
import { selectToast } from './toastSlice.js';

const undo = (app) => app.dispatch(app.select(selectToast).undoAction);
const getFirstCategory = (app) => app.select(selectItemCategory, app.getItems()[0]);

let app;
beforeEach(async () => {
  app = await openApp();
});

describe('adding', () => {
  test('the first item creates a list with a UUID', () => {
    app.addNames('חלב');
    expect(app.select(selectLists)).toMatchObject([
      { id: expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/), isActive: true },
    ]);
  });

  test('a listed product raises its quantity', () => {
    app.dispatch(addItems([{ product: MILK, quantity: 2 }]));
    app.dispatch(addItems([{ product: MILK }]));
    expect(app.getItems()).toMatchObject([{ barcode: '101', quantity: 3 }]);
  });

  test('a raised quantity stops at 99', () => {
    app.dispatch(addItems([{ product: MILK, quantity: 98 }]));
    app.dispatch(addItems([{ product: MILK, quantity: 5 }]));
    expect(app.getItems()[0].quantity).toBe(99);
  });

  test.each([' חלב ', 'חָלָב', '\u200fחלב', 'חלב!'])('"חלב" and %j are one item', (name) => {
    app.addNames('חלב');
    app.addNames(name);
    expect(app.getItems()).toMatchObject([{ customName: 'חלב', quantity: 2 }]);
  });

  test.each([
    ['🍎', '🍌'],
    ['ወተት 2', 'ዳቦ 2'],
    ['חלב 1%', 'חלב 3%'],
  ])('%s and %s are two items', (...names) => {
    app.addNames(...names);
    expect(app.getNames()).toEqual(names);
  });

  test('adding a checked item again unchecks it', () => {
    app.dispatch(addItems([{ name: 'חלב', checked: true }]));
    app.addNames('חלב');
    expect(app.getItems()[0].checked).toBe(false);
  });

  test('an edit sets the updatedAt of its list', () => {
    app.addNames('חלב');
    app.setDevice({ now: NOW + DAY_MS });
    app.dispatch(changeChecked(app.getItems()[0].id, true));
    expect(Date.parse(app.select(selectActiveList).updatedAt)).toBe(NOW + DAY_MS);
  });

  test('the history starts with the most often added item', () => {
    app.addNames('חלב', 'לחם', 'לחם');
    expect(app.select(selectItemHistory).map(({ name }) => name)).toEqual(['לחם', 'חלב']);
  });

  test('a history entry in the catalog is added as its product', async () => {
    const syncedApp = await openSyncedApp();
    await syncedApp.dispatch(addHistoryItem({ barcode: '101', name: 'שם ישן' }, 2));
    expect(syncedApp.getItems()).toMatchObject([{ productName: MILK.name, quantity: 2 }]);
  });

  test('a history entry that left the catalog is added by name', async () => {
    await app.dispatch(addHistoryItem({ barcode: '999', name: 'שם ישן' }, 1));
    expect(app.getItems()).toMatchObject([{ barcode: null, customName: 'שם ישן' }]);
  });

  test('renaming an item to a listed name merges the two', () => {
    app.addNames('חלב', 'חלבב');
    app.dispatch(renameItem(app.getItems()[1], 'חלב'));
    expect(app.getItems()).toMatchObject([{ customName: 'חלב', quantity: 2 }]);
  });
});

describe('categories', () => {
  test('an item has a category as soon as it is added, with no source', () => {
    app.addNames('מלפפונים');
    expect([getFirstCategory(app), app.getItems()[0].categorySource]).toEqual(['produce', 'none']);
  });

  test('an item that is added again after a restart returns to its chosen category', async () => {
    app.addNames('חלב');
    app.dispatch(changeCategory(app.getItems()[0], 'drinks'));
    app.dispatch(deleteItems(app.getItems()));
    const nextApp = await app.restart({ now: NOW + 7 * DAY_MS });
    nextApp.addNames('חלב');
    expect(getFirstCategory(nextApp)).toBe('drinks');
  });

  test('sections follow the chosen category order', () => {
    app.addNames('מלפפונים', 'לחם');
    app.dispatch(setCategoryOrder(['bakery', 'produce']));
    const categories = app.select(selectListSections).map(({ category }) => category);
    expect(categories).toEqual(['bakery', 'produce']);
  });
});

describe('deleting and undo', () => {
  test('undo restores an item whole and at its position', () => {
    app.addNames('חלב', 'לחם', 'ביצים');
    const { id } = app.getItems()[1];
    app.dispatch(changeQuantity(id, 4));
    app.dispatch(changeChecked(id, true));
    app.dispatch(changeCategory(app.getItems()[1], 'frozen'));
    const expectedItems = app.getItems();
    app.dispatch(deleteItems([expectedItems[1]]));
    undo(app);
    expect(app.getItems()).toEqual(expectedItems);
  });

  test('undo merges with an item that was added again meanwhile', () => {
    app.addNames('חלב');
    app.dispatch(deleteItems(app.getItems()));
    app.addNames('חלב');
    undo(app);
    expect(app.getItems()).toMatchObject([{ quantity: 2 }]);
  });

  test('undo restores an item to its own list after a switch', () => {
    app.addNames('חלב');
    const [listItem] = app.getItems();
    app.dispatch(deleteItems([listItem]));
    app.dispatch(createList('שבת'));
    undo(app);
    expect(app.select(selectListItemsById)).toEqual({ [listItem.id]: listItem });
  });

  test('deleting a list deletes its items and activates another', () => {
    app.dispatch(createList('שבוע'));
    app.dispatch(createList('שבת'));
    app.addNames('חלה');
    app.dispatch(deleteActiveList());
    expect(app.select(selectLists)).toMatchObject([{ name: 'שבוע', isActive: true }]);
    expect(app.select(selectListItemsById)).toEqual({});
  });

  test('undo restores a list with its items as the only active list', () => {
    app.dispatch(createList('שבוע'));
    app.dispatch(createList('שבת'));
    app.addNames('חלה', 'יין');
    const expectedState = [app.select(selectLists), app.getItems()];
    app.dispatch(deleteActiveList());
    undo(app);
    expect([app.select(selectLists), app.getItems()]).toEqual(expectedState);
  });

  test('items can be added after the last list is deleted', () => {
    app.addNames('חלב');
    app.dispatch(deleteActiveList());
    app.addNames('לחם');
    expect(app.getNames()).toEqual(['לחם']);
  });
});

describe('applyProductMatches', () => {
  const matchItem = (listItem, product) =>
    app.dispatch(applyProductMatches([{ listItem, product }]));

  test('keeps an edit made since the proposal', () => {
    app.addNames('חלב');
    const [listItem] = app.getItems();
    app.dispatch(changeQuantity(listItem.id, 3));
    matchItem(listItem, MILK);
    expect(app.getItems()).toMatchObject([{ barcode: '101', customName: null, quantity: 3 }]);
  });

  test('does not restore an item deleted since the proposal', () => {
    app.addNames('חלב');
    const [listItem] = app.getItems();
    app.dispatch(deleteItems([listItem]));
    matchItem(listItem, MILK);
    expect(app.getItems()).toEqual([]);
  });

  test('merges with the same product on the list', () => {
    app.dispatch(addItems([{ product: MILK }, { name: 'חלב', quantity: 2 }]));
    matchItem(app.getItems()[1], MILK);
    expect(app.getItems()).toMatchObject([{ barcode: '101', quantity: 3 }]);
  });

  test('keeps the category chosen for the name on an earlier list', () => {
    app.addNames('חלב');
    app.dispatch(changeCategory(app.getItems()[0], 'drinks'));
    app.dispatch(createList('שבת'));
    app.addNames('חלב');
    matchItem(app.getItems()[0], MILK);
    expect(getFirstCategory(app)).toBe('drinks');
  });

  test.each([
    [true, 2],
    [false, 1],
  ])('with isWeighted %s, "2 קילו" in the name gives quantity %i', (isWeighted, quantity) => {
    app.addNames('אורז 2 קילו');
    matchItem(app.getItems()[0], { ...RICE, isWeighted });
    expect(app.getItems()[0].quantity).toBe(quantity);
  });

  test('a skipped item no longer awaits review', () => {
    app.addNames('חלב', 'מתנה');
    matchItem(app.getItems()[1], null);
    expect(app.select(selectUnreviewedCount)).toBe(1);
  });
});

describe('shareActiveList', () => {
  test('shares the list as grouped text', async () => {
    app.dispatch(createList('שבת'));
    app.dispatch(addItems([{ name: 'חלה', quantity: 2 }]));
    await app.dispatch(shareActiveList());
    const heading = app.i18n.t('categories.bakery');
    expect(app.sharing.shareText).toHaveBeenCalledWith(`שבת:\n\n${heading}:\n• חלה × 2`);
  });

  test('reports a failure', async () => {
    app.addNames('חלה');
    app.sharing.shareText.mockRejectedValue(new Error('No share sheet.'));
    await app.dispatch(shareActiveList());
    expect(app.select(selectToast).messageKey).toBe('list.shareFailed');
  });
});

describe('a count is not a weight', () => {
  const BANANA = { barcode: 'produce:banana', name: 'בננה', isWeighted: true };

  test.each([
    ['בננות', 1],
    ['קילו בננות', 6],
  ])('6 of "%s", added as an earlier weighted item, are %i kg', async (typedName, expected) => {
    const prices = { 'alpha-1': { [BANANA.barcode]: 790 } };
    const catalog = createBuiltCatalog(prices, { products: { [BANANA.barcode]: BANANA } });
    const syncedApp = await openSyncedApp({ source: await createFakeCatalogSource(catalog) });

    await syncedApp.dispatch(addHistoryItem(BANANA, 6, typedName));

    expect(syncedApp.getItems()[0].quantity).toBe(expected);
  });

  test('6 packages swapped for a weighted product become 1 kg', async () => {
    app.dispatch(addItems([{ product: MILK, quantity: 6 }]));

    app.dispatch(replaceProduct(app.getItems()[0], BANANA));

    expect(app.getItems()[0].quantity).toBe(1);
  });
});
