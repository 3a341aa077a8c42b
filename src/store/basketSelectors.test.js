import { createBuiltCatalog } from '../../dev/testing/catalogFixtures.js';
import { flushTasks, MILK, openSyncedApp, RICE } from '../../dev/testing/storeHarness.js';
import { selectBasket, selectBasketLine, selectCheapestBranch } from './basketSelectors.js';
import { selectActiveListId } from './listSelectors.js';
import { addItems, changeChecked, changeQuantity, createList } from './listThunks.js';
import { activateList } from './listsSlice.js';
import { setChainsEnabled } from './settingsSlice.js';
import { selectPriceAvailability, selectSyncStatus } from './statusSelectors.js';
import { refreshPrices } from './syncThunks.js';

let app;
beforeEach(async () => {
  app = await openSyncedApp();
  app.dispatch(addItems([{ product: MILK }, { product: RICE }, { name: 'לחם' }]));
  await flushTasks();
});

const getTotal = () => app.select(selectCheapestBranch)?.total;

test('prices products at the branches in range, and never a custom item', () => {
  expect(app.select(selectBasket).branchTotals).toMatchObject([
    { branch: { id: 'alpha-1' }, total: 600, missingCount: 1 },
    { branch: { id: 'beta-1' }, total: 1700, missingCount: 0 },
  ]);
});

test('a quantity change gives the new total synchronously', () => {
  app.dispatch(changeQuantity(app.getItems()[0].id, 3));
  expect(getTotal()).toBe(3100);
});

test('a quantity change leaves the other lines identical', () => {
  const riceLine = app.select(selectBasketLine, RICE.barcode);
  app.dispatch(changeQuantity(app.getItems()[0].id, 3));
  expect(app.select(selectBasketLine, RICE.barcode)).toBe(riceLine);
});

test('a checked item stays in the total', () => {
  app.dispatch(changeChecked(app.getItems()[0].id, true));
  expect(getTotal()).toBe(1700);
});

test('a disabled chain leaves the comparison', () => {
  app.dispatch(setChainsEnabled({ chainIds: ['beta'], enabled: false }));
  expect(app.select(selectBasket).branches.map(({ id }) => id)).toEqual(['alpha-1']);
});

test('disabling every chain has its own availability', () => {
  app.dispatch(setChainsEnabled({ chainIds: ['alpha', 'beta'], enabled: false }));
  expect([app.select(selectPriceAvailability), getTotal()]).toEqual(['noChains', undefined]);
});

test('the total follows the active list', async () => {
  const firstListId = app.select(selectActiveListId);
  app.dispatch(createList('שבת'));
  app.dispatch(addItems([{ product: MILK, quantity: 2 }]));
  await flushTasks();
  expect(getTotal()).toBe(1200);
  app.dispatch(activateList(firstListId));
  await flushTasks();
  expect(getTotal()).toBe(1700);
});

test('a product that left the catalog keeps its name and counts as missing', async () => {
  await app.source.publish(createBuiltCatalog({ 'alpha-1': { 101: 600 } }));
  await app.dispatch(refreshPrices());
  await flushTasks();
  expect(app.getNames()).toContain(RICE.name);
  expect(app.select(selectCheapestBranch)).toMatchObject({ total: 600, missingCount: 1 });
});

describe('when the offers query fails', () => {
  async function addUnloadedProduct() {
    app.dispatch(addItems([{ product: { barcode: '103', name: 'סוכר' } }]));
    await app.waitUntilIdle();
  }

  test('a corrupt catalog is downloaded again', async () => {
    jest
      .spyOn(app.sqlite.databases['catalog-a.db'], 'execute')
      .mockRejectedValue(new Error('database disk image is malformed'));
    await addUnloadedProduct();
    expect([app.select(selectSyncStatus), getTotal()]).toEqual(['ok', 1700]);
  });

  test('a persistent failure syncs only once', async () => {
    jest.spyOn(app.catalog, 'getOffers').mockImplementation(async () => {
      await flushTasks();
      throw new Error('disk I/O error');
    });
    const sync = jest.spyOn(app.catalog, 'sync');
    await addUnloadedProduct();
    await app.waitUntilIdle();
    await app.waitUntilIdle();
    expect(sync).toHaveBeenCalledTimes(1);
  });

  test('no partial total is shown', async () => {
    app.setDevice({ isOnline: false });
    jest.spyOn(app.catalog, 'getOffers').mockRejectedValue(new Error('disk I/O error'));
    await addUnloadedProduct();
    expect(app.select(selectCheapestBranch)).toBeNull();
  });
});
