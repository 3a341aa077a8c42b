import { SHOWCASE_DIGITS } from '../../sample/showcase.js';
import { createPricedList, openTab, pressTestId, STALE_AND_OFFLINE } from './steps/common.js';

async function openBasket(app) {
  await createPricedList(app);
  await app.press(app.t('basket.title'));
}

async function addDistantProduct(app) {
  await app.scan(SHOWCASE_DIGITS.outsideRadius);
  await app.press(app.t('product.addToList'));
}

export const scenes = [
  {
    name: 'branch-list',
    async run(app) {
      await openBasket(app);
      await app.capture('basket');
      await app.press(app.page.getByText(app.t('basket.split.title')));
      await app.capture('basket-split');
      await app.press(app.t('common.back'));
      await app.press(app.t('basket.byDistance'));
      await app.capture('basket-by-distance');
      await pressTestId(app, 'branch-total');
      await app.scrollTo(app.t('branch.total'));
    },
  },
  {
    name: 'list-at-branch',
    async run(app) {
      await addDistantProduct(app);
      await openBasket(app);
      await app.capture('basket-incomplete');
      await app.press(app.t('basket.byDistance'));
      await pressTestId(app, 'branch-total', 3);
      await app.press(app.t('branch.here'));
      await app.press(app.t('common.back'));
      await app.press(app.t('common.back'));
    },
  },
  {
    name: 'basket-rare-item',
    async run(app) {
      await addDistantProduct(app);
      await openTab(app, 'settings');
      await app.press(app.t('units.km', { amount: 10 }));
      await openBasket(app);
      await app.waitFor(app.t('basket.rareItem.title'));
    },
  },
  {
    name: 'basket-stale-offline',
    ...STALE_AND_OFFLINE,
    async run(app) {
      await app.scan(SHOWCASE_DIGITS.longName);
      await app.press(app.t('product.addToList'));
      await openBasket(app);
    },
  },
];
