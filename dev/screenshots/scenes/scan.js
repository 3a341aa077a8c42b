import { SHOWCASE_DIGITS } from '../../sample/showcase.js';
import { STALE_AND_OFFLINE, waitForToastToEnd } from './steps/common.js';

async function scanProduct(app, digits) {
  await app.scan(digits);
  await app.waitFor(app.t('product.addToList'));
}

const createPanelScene = (name, digits, options) => ({
  name,
  ...options,
  run: (app) => scanProduct(app, digits),
});

const createCameraScene = (name, device, titleKey) => ({
  name,
  device,
  run: (app) => app.waitFor(app.t(`scan.camera.${titleKey}.title`)),
});

export const scenes = [
  { name: 'scan-camera', run: (app) => app.waitFor(app.t('scan.hint')) },
  {
    name: 'scan-offline',
    device: { isOnline: false },
    run: (app) => app.waitFor(app.t('status.offline')),
  },
  createCameraScene(
    'scan-camera-denied',
    { permissions: { camera: 'requestable' }, permissionAnswers: { camera: 'requestable' } },
    'denied',
  ),
  createCameraScene(
    'scan-camera-asking',
    { permissions: { camera: 'requestable' }, permissionAnswers: { camera: 'unanswered' } },
    'asking',
  ),
  createCameraScene('scan-camera-blocked', { permissions: { camera: 'blocked' } }, 'denied'),
  createCameraScene('scan-camera-missing', { cameraError: 'noDevice' }, 'missing'),
  createCameraScene('scan-camera-failed', { cameraError: 'failed' }, 'failed'),
  {
    name: 'scan-manual-entry',
    async run(app) {
      await app.press(app.t('scan.manualEntry.title'));
      await app.type(app.t('scan.manualEntry.field'), '7290110001019');
      await app.submit();
    },
  },
  {
    name: 'search-no-results',
    async run(app) {
      await app.press(app.t('scan.search.title'));
      await app.capture('search-empty');
      await app.press(app.t('common.back'));
      for (const digits of [
        SHOWCASE_DIGITS.plain,
        SHOWCASE_DIGITS.club,
        SHOWCASE_DIGITS.longName,
      ]) {
        await scanProduct(app, digits);
      }
      await app.pressBack();
      await app.press(app.t('scan.recent.title'));
      await app.capture('search-recent');
      await app.type(app.t('scan.search.field'), 'גבינה');
      await app.capture('search-results');
      await app.type(app.t('scan.search.field'), 'זזזזז');
    },
  },
  createPanelScene('panel-promotion', SHOWCASE_DIGITS.promotion),
  createPanelScene('panel-club', SHOWCASE_DIGITS.club),
  createPanelScene('panel-conditions', SHOWCASE_DIGITS.conditions),
  createPanelScene('panel-long-name', SHOWCASE_DIGITS.longName),
  createPanelScene('panel-out-of-range', SHOWCASE_DIGITS.outsideRadius),
  createPanelScene('panel-not-found', SHOWCASE_DIGITS.unknown),
  createPanelScene('panel-weight-label', SHOWCASE_DIGITS.weightLabel),
  {
    name: 'panel-stale',
    ...STALE_AND_OFFLINE,
    async run(app) {
      await app.capture('scan-stale');
      await scanProduct(app, SHOWCASE_DIGITS.plain);
    },
  },
  {
    name: 'panel-bundle',
    async run(app) {
      await scanProduct(app, SHOWCASE_DIGITS.bundle);
      await app.press(app.t('product.addToList'));
      await app.capture('scan-added');
      await waitForToastToEnd(app);
      await scanProduct(app, SHOWCASE_DIGITS.bundle);
      await app.press(app.t('common.increase'));
      await app.press(app.t('common.increase'));
    },
  },
  {
    name: 'panel-current-branch',
    async run(app) {
      await scanProduct(app, SHOWCASE_DIGITS.plain);
      await app.press(app.t('product.currentBranch.prompt'));
      await app.capture('panel-branch-picker');
      await app.press(app.page.getByRole('radio'), { index: 1 });
      await app.press(app.page.getByRole('button', { expanded: false }));
    },
  },
];
