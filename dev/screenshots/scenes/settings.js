import { openTab, STALE_AND_OFFLINE } from './steps/common.js';

const pressRow = (app, titleKey) => app.press(app.page.getByText(app.t(titleKey), { exact: true }));

export const scenes = [
  {
    name: 'settings-delete-all',
    async run(app) {
      await openTab(app, 'settings');
      await app.capture('settings');
      await pressRow(app, 'settings.location.title');
      await app.capture('settings-location');
      await app.press(app.t('common.back'));
      await pressRow(app, 'settings.privacy.title');
      await app.capture('settings-privacy');
      await app.press(app.t('common.back'));
      await app.press(app.t('settings.deleteAll.button'));
    },
  },
  {
    name: 'stores-no-chains',
    async run(app) {
      await openTab(app, 'settings');
      await pressRow(app, 'settings.chains.title');
      await app.press(app.page.getByRole('checkbox'), { index: 1 });
      await app.capture('settings-chains');
      await app.press(app.t('settings.chains.none'));
      await app.capture('settings-chains-none');
      await app.press(app.t('common.back'));
      await openTab(app, 'stores');
    },
  },
  {
    name: 'settings-refreshing',
    async run(app) {
      await openTab(app, 'settings');
      await app.holdRequests('firestore');
      await pressRow(app, 'settings.refresh.title');
    },
  },
  { name: 'settings-stale-offline', ...STALE_AND_OFFLINE, run: (app) => openTab(app, 'settings') },
];
