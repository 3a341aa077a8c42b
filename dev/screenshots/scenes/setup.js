import { SHOWCASE_POSITIONS } from '../../sample/showcase.js';
import { openTab } from './steps/common.js';

const findPosition = (name) => SHOWCASE_POSITIONS.find(({ label }) => label.startsWith(name));

async function lookUpAddress(app, address, expectedKey) {
  await app.type(app.t('setup.address.field'), address);
  await app.submit();
  await app.waitFor(app.t(expectedKey));
}

export const scenes = [
  {
    name: 'setup-welcome',
    isFirstLaunch: true,
    async run(app) {
      await app.waitFor(app.t('setup.welcome.title'));
    },
  },
  {
    name: 'setup-address-network-error',
    isFirstLaunch: true,
    device: { permissionAnswers: { location: 'blocked' } },
    async run(app) {
      await app.press(app.t('setup.useMyLocation'));
      await app.waitFor(app.t('setup.positionErrors.denied'));
      await app.capture('setup-location-denied');
      await app.type(
        app.t('setup.address.field'),
        app.language === 'he' ? 'הרצל 40 רמ' : '40 Herzl Ram',
      );
      await app.capture('setup-address-suggestions');
      await lookUpAddress(app, 'הרצל 40 רמת גן', 'setup.address.matched');
      await app.capture('setup-address-matched');
      await lookUpAddress(app, 'הקוסמונאוטים 3 חולון', 'setup.address.streetUnmatched');
      await app.capture('setup-address-locality-only');
      await lookUpAddress(app, 'הרצל 40', 'setup.address.ambiguous');
      await app.capture('setup-address-ambiguous');
      await lookUpAddress(app, 'Oxford Street, London', 'setup.address.errors.notFound');
      await app.capture('setup-address-not-found');
      await app.failRequests('functions');
      await lookUpAddress(app, 'הרצל 40 רמת גן', 'setup.address.errors.network');
    },
  },
  {
    name: 'setup-outside-israel',
    isFirstLaunch: true,
    device: { position: findPosition('Beirut') },
    async run(app) {
      await app.press(app.t('setup.useMyLocation'));
      await app.waitFor(app.t('setup.positionErrors.outsideIsrael'));
    },
  },
  {
    name: 'setup-download',
    isFirstLaunch: true,
    async run(app) {
      await app.holdRequests('firestore', { afterCount: 60 });
      await app.press(app.t('setup.useMyLocation'));
      await app.waitFor(/[1-9]\d%/);
    },
  },
  {
    name: 'setup-no-branches',
    isFirstLaunch: true,
    device: { position: findPosition('Mitzpe Ramon') },
    async run(app) {
      await app.press(app.t('setup.useMyLocation'));
      await app.waitFor(app.t('status.noBranches.message'));
    },
  },
  {
    name: 'scan-no-prices',
    isFirstLaunch: true,
    device: { isOnline: false },
    async run(app) {
      await app.press(app.t('setup.useMyLocation'));
      await app.waitFor(app.t('status.noPrices.title'));
      await app.capture('setup-offline');
      await app.press(app.t('setup.startList'));
      await app.press(app.t('list.staples.milk'));
      await app.capture('list-no-prices');
      await openTab(app, 'stores');
      await app.capture('stores-no-prices');
      await openTab(app, 'scan');
      await app.scan('7290001234563');
    },
  },
];
