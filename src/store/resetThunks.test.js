import { readdirSync } from 'node:fs';
import { HAIFA, TEL_AVIV } from '../../dev/testing/catalogFixtures.js';
import { holdRequests } from '../../dev/testing/catalogHarness.js';
import {
  chooseLocation,
  createDeferred,
  flushTasks,
  openApp,
  openSyncedApp,
} from '../../dev/testing/storeHarness.js';
import { changeCategory } from './listThunks.js';
import { locateDevice } from './locationThunks.js';
import { deleteAllData } from './resetThunks.js';
import { addRecentScan } from './scanThunks.js';
import { sortActiveList } from './sortThunks.js';
import { refreshPrices } from './syncThunks.js';
import { selectToast } from './toastSlice.js';

const ITEM_NAME = 'פריט אישי';
const ADDRESS = 'רחוב הבדיקה';

const selectState = (state) => state;

let app;
beforeEach(async () => {
  app = await openSyncedApp();
  app.addNames(ITEM_NAME);
  await app.dispatch(addRecentScan('101'));
  await flushTasks();
});

async function expectFirstLaunch() {
  await app.waitUntilIdle();
  const firstLaunchState = (await openApp()).select(selectState);
  expect(app.select(selectState)).toEqual(firstLaunchState);
  expect(readdirSync(app.sqlite.directory).sort()).toEqual(['location.db', 'user.db']);
  expect([ITEM_NAME, ADDRESS, 'חלב'].filter(app.hasTextOnDisk)).toEqual([]);
  expect((await app.restart()).select(selectState)).toEqual(firstLaunchState);
}

test('erases every file and returns to first launch', async () => {
  expect([ITEM_NAME, ADDRESS, 'חלב'].every(app.hasTextOnDisk)).toBe(true);
  await app.dispatch(deleteAllData());
  await expectFirstLaunch();
});

test('erases an edit that is not saved yet', async () => {
  app.dispatch(changeCategory(app.getItems()[0], 'frozen'));
  await app.dispatch(deleteAllData());
  await expectFirstLaunch();
});

test('a running sync writes nothing afterwards', async () => {
  const { reached, release } = holdRequests(app.source, ({ method }) => method === 'getPack');
  app.dispatch(chooseLocation(HAIFA));
  await reached;
  await app.dispatch(deleteAllData());
  release();
  await expectFirstLaunch();
});

test('a pending AI sort writes nothing afterwards', async () => {
  const response = createDeferred();
  app.functions.sortCategories.mockReturnValue(response.promise);
  app.dispatch(sortActiveList());
  await app.dispatch(deleteAllData());
  response.resolve(['frozen']);
  await expectFirstLaunch();
});

test('a pending position refresh writes nothing afterwards', async () => {
  await app.dispatch(locateDevice(new AbortController().signal));
  const position = createDeferred();
  app.location.getPosition.mockReturnValue(position.promise);
  app.dispatch(refreshPrices());
  await app.dispatch(deleteAllData());
  position.resolve(HAIFA);
  await expectFirstLaunch();
});

test('a setup that starts before the files are gone is kept', async () => {
  const deletion = app.dispatch(deleteAllData());
  app.dispatch(chooseLocation(TEL_AVIV));
  app.addNames('לחם');
  await deletion;
  await app.waitUntilIdle();
  const nextApp = await app.restart({ isOnline: false });
  expect(nextApp.getNames()).toEqual(['לחם']);
  expect(await nextApp.catalog.getSnapshot()).not.toBeNull();
});

test('a file that cannot be deleted is reported, and the others are erased', async () => {
  const { remove } = app.sqlite;
  jest
    .spyOn(app.sqlite, 'remove')
    .mockImplementation((file) =>
      file.name === 'user.db' ? Promise.reject(new Error('EBUSY')) : remove(file),
    );
  await app.dispatch(deleteAllData());
  expect(app.select(selectToast).messageKey).toBe('settings.deleteAll.failed');
  expect(app.hasTextOnDisk(ADDRESS)).toBe(false);
});
