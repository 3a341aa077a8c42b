import {
  getText,
  MILK,
  pressButton,
  pressTab,
  readListFooter,
  renderList,
} from '../../dev/testing/app/index.js';

test('a catalog that is newer than the app asks for an update and keeps the old prices', async () => {
  const app = await renderList([MILK]);
  app.catalogSource.setFailure('updateRequired');
  await pressTab('Settings');

  await pressButton('Refresh prices now');

  await pressTab('List');
  expect(getText('Update the app to get new prices.')).toBeOnTheScreen();
  expect(readListFooter()).toContain('₪5.90');
});
