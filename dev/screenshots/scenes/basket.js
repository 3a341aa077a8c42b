import { SHOWCASE_DIGITS } from '../../sample/showcase.js';
import { createPricedList, pressTestId, STALE_AND_OFFLINE } from './steps/common.js';

async function openBasket(app) {
  await createPricedList(app);
  await app.press(app.t('basket.title'));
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
    name: 'basket-stale-offline',
    ...STALE_AND_OFFLINE,
    async run(app) {
      await app.scan(SHOWCASE_DIGITS.longName);
      await app.press(app.t('product.addToList'));
      await openBasket(app);
    },
  },
];
