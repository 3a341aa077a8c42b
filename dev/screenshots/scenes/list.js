import {
  createPricedList,
  openTab,
  pasteWeeklyList,
  pressTestId,
  STALE_AND_OFFLINE,
} from './steps/common.js';

const openItem = (app, index) => pressTestId(app, 'list-item', index);

export const scenes = [
  {
    name: 'list-suggestions',
    async run(app) {
      await openTab(app, 'list');
      await app.capture('list-empty');
      await app.type(app.t('list.addField'), 'חלב');
    },
  },
  {
    name: 'list-grouped',
    async run(app) {
      await pasteWeeklyList(app);
      await app.capture('list-pasted');
      await openItem(app, 0);
      await app.capture('list-custom-item');
      await app.pressBack();
      await app.press(app.t('basket.title'));
      await app.capture('basket-empty');
      await app.press(app.t('match.title'));
      await app.capture('match');
      await app.press(app.t('match.changeFor', { name: 'חלב' }));
      await app.capture('match-picker');
      await app.pressBack();
      await pressTestId(app, 'apply-matches');
      await app.press(app.t('common.back'));
      await app.press(app.page.getByRole('checkbox'), { index: 2 });
    },
  },
  {
    name: 'list-undo',
    async run(app) {
      await createPricedList(app);
      await app.press(app.t('list.flat'));
      await app.capture('list-flat');
      await openItem(app, 2);
      await app.capture('list-product-item');
      await app.press(app.t('list.changeCategory'));
      await app.capture('list-category-picker');
      await app.pressBack();
      await app.swipe(app.page.getByTestId('list-item'), {
        index: 1,
        dx: app.language === 'he' ? 110 : -110,
      });
      await app.capture('list-swipe');
      await app.press(app.page.getByRole('button', { name: app.t('list.deleteItem') }));
    },
  },
  {
    name: 'list-category-order',
    async run(app) {
      await pasteWeeklyList(app);
      await app.press(app.t('list.menu'));
      await app.capture('list-menu');
      await app.press(app.t('list.create'));
      await app.type(app.t('list.nameField'), 'קניות לשבת');
      await app.capture('list-name-dialog');
      await app.submit();
      await app.press(app.page.getByRole('heading', { name: 'קניות לשבת' }));
      await app.capture('list-switcher');
      await app.pressBack();
      await app.press(app.t('list.menu'));
      await app.press(app.t('list.categoryOrder.title'));
    },
  },
  {
    name: 'list-sort-failed',
    async run(app) {
      await pasteWeeklyList(app);
      await app.failRequests('functions');
      await app.press(app.t('list.sort'));
      await app.waitFor(app.t('list.sortFailed'));
    },
  },
  { name: 'list-stale-offline', ...STALE_AND_OFFLINE, run: createPricedList },
];
