import {
  createDeferred,
  flushTasks,
  MILK,
  openApp,
  openSyncedApp,
  RICE,
} from '../../dev/testing/storeHarness.js';
import { selectIsSorting, selectItemCategory } from './listSelectors.js';
import {
  addItems,
  changeCategory,
  changeQuantity,
  createList,
  deleteItems,
  renameItem,
} from './listThunks.js';
import { deleteAllData } from './resetThunks.js';
import { selectIsGrouped, setGrouped } from './settingsSlice.js';
import { sortActiveList } from './sortThunks.js';
import { selectToast } from './toastSlice.js';

let app;
beforeEach(async () => {
  app = await openApp();
});

const getCategories = () =>
  app.getItems().map(({ category, categorySource }) => `${category} ${categorySource}`);

function sortWith(answers) {
  app.functions.sortCategories.mockResolvedValue(answers);
  return app.dispatch(sortActiveList());
}

/** Starts a sort, and resolves to a function that answers it. */
async function beginSort() {
  const response = createDeferred();
  app.functions.sortCategories.mockReturnValueOnce(response.promise);
  const sorting = app.dispatch(sortActiveList());
  await flushTasks();
  return (answers) => {
    response.resolve(answers);
    return sorting;
  };
}

test('stores the answers and switches to the grouped view', async () => {
  app.dispatch(setGrouped(false));
  app.addNames('חלב', 'לחם');
  await sortWith(['drinks', 'bakery']);
  expect(getCategories()).toEqual(['drinks ai', 'bakery ai']);
  expect(app.select(selectIsGrouped)).toBe(true);
});

test('sends only the names of items without a defaultCategory', async () => {
  app.dispatch(addItems([{ product: MILK }, { product: RICE }, { name: 'לחם' }]));
  await sortWith(['dry_goods', 'bakery']);
  expect(app.functions.sortCategories.mock.calls).toEqual([[[RICE.name, 'לחם']]]);
  expect(getCategories()).toEqual(['dairy_eggs ai', 'dry_goods ai', 'bakery ai']);
});

test('makes no call when the catalog has every defaultCategory', async () => {
  app = await openSyncedApp();
  app.dispatch(addItems([{ product: { ...MILK, defaultCategory: null } }]));
  await sortWith([]);
  expect(app.functions.sortCategories).not.toHaveBeenCalled();
  expect(getCategories()).toEqual(['dairy_eggs ai']);
});

test('keeps a manual category and sorts an AI category again', async () => {
  app.addNames('חלב', 'לחם');
  await sortWith(['drinks', 'drinks']);
  app.dispatch(changeCategory(app.getItems()[0], 'bakery'));
  await sortWith(['snacks']);
  expect(getCategories()).toEqual(['bakery manual', 'snacks ai']);
});

test('keeps a category chosen on an earlier list', async () => {
  app.addNames('חלב');
  app.dispatch(changeCategory(app.getItems()[0], 'bakery'));
  app.dispatch(createList('שבת'));
  app.addNames('חלב');
  await sortWith(['drinks']);
  expect(app.select(selectItemCategory, app.getItems()[0])).toBe('bakery');
});

test('an answer outside the fixed set becomes other', async () => {
  app.addNames('חלב');
  await sortWith(['toys']);
  expect(getCategories()).toEqual(['other ai']);
});

test('a failure changes no item, not even one with a defaultCategory', async () => {
  app.dispatch(addItems([{ product: MILK }, { name: 'לחם' }]));
  const expectedItems = app.getItems();
  app.functions.sortCategories.mockRejectedValue(new Error('Deadline exceeded.'));
  await app.dispatch(sortActiveList());
  expect(app.getItems()).toEqual(expectedItems);
  expect(app.select(selectToast).messageKey).toBe('list.sortFailed');
  expect(app.select(selectIsSorting)).toBe(false);
});

describe('while the call is pending', () => {
  let answerSort;
  beforeEach(async () => {
    app.addNames('חלב', 'לחם');
    answerSort = await beginSort();
  });

  test.each([
    ['a chosen category', (item) => changeCategory(item, 'frozen'), ['frozen manual', 'bakery ai']],
    ['a new name', (item) => renameItem(item, 'בצל'), ['null none', 'bakery ai']],
    ['a deletion', (item) => deleteItems([item]), ['bakery ai']],
  ])('%s wins', async (_, createEdit, expected) => {
    app.dispatch(createEdit(app.getItems()[0]));
    await answerSort(['drinks', 'bakery']);
    expect(getCategories()).toEqual(expected);
  });

  test('a new quantity is kept', async () => {
    app.dispatch(changeQuantity(app.getItems()[0].id, 5));
    await answerSort(['drinks', 'bakery']);
    expect(app.getItems()[0]).toMatchObject({ quantity: 5, category: 'drinks' });
  });

  test('an answer from before deleteAllData does not end a later sort', async () => {
    await app.dispatch(deleteAllData());
    app.addNames('בצל');
    const answerLaterSort = await beginSort();
    await answerSort(['drinks', 'bakery']);
    await answerLaterSort(['produce']);
    expect(getCategories()).toEqual(['produce ai']);
  });
});
