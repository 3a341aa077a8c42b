import { openTab, STALE_AND_OFFLINE } from './steps/common.js';

async function openNearestBranch(app) {
  await openTab(app, 'stores');
  await app.press(new RegExp(app.t('product.nearest')));
}

export const scenes = [
  {
    name: 'stores-no-results',
    async run(app) {
      await openTab(app, 'stores');
      await app.capture('stores-map');
      await app.press(app.page.getByRole('radio', { name: app.t('stores.views.list') }));
      await app.capture('stores-list');
      await app.type(app.t('stores.search'), 'זזזזז');
    },
  },
  {
    name: 'recovery',
    device: { shouldMapThrow: true },
    expectedError: /Simulated render error/,
    run: (app) => openTab(app, 'stores'),
  },
  { name: 'stores-map-offline', ...STALE_AND_OFFLINE, run: (app) => openTab(app, 'stores') },
  {
    name: 'branch-promotions',
    async run(app) {
      await openNearestBranch(app);
      await app.capture('branch-products');
      await app.press(app.t('branch.sections.list'));
      await app.capture('branch-empty-list');
      await app.press(app.t('branch.sections.promotions'));
      await app.swipe(app.t('branch.navigate'), { dy: -300 });
    },
  },
  { name: 'branch-stale-offline', ...STALE_AND_OFFLINE, run: openNearestBranch },
];
