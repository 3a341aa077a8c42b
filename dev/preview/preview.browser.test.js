import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createI18n } from '../../src/i18n/createI18n.js';
import { importFeeds } from '../backend/importFeeds.js';
import { SHOWCASE_DIGITS } from '../sample/showcase.js';
import { launchChromium } from '../screenshots/driver/launchChromium.js';
import { collectPageErrors, openPhone } from '../screenshots/driver/openPhone.js';
import { completeSetup } from '../screenshots/driver/setUpApp.js';
import { startPreviewBuild } from './server/startPreviewBuild.js';
import { writeBarcodeVideo } from './writeBarcodeVideo.js';

// The preview build, the import and each sync are slow on a busy machine.
jest.setTimeout(240_000);

const MILK_DIGITS = SHOWCASE_DIGITS.plain;
const MILK_NAME = 'חלב 3% בקרטון';

const { t } = createI18n('he');
const [host, firestorePort] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
const [, functionsPort] = process.env.FUNCTIONS_EMULATOR_HOST.split(':');
const backend = { host, firestorePort, functionsPort, projectId: 'demo-preview' };

let videoDirectory;
let browser;
let preview;

beforeAll(async () => {
  videoDirectory = await mkdtemp(path.join(tmpdir(), 'salsala-video-'));
  const videoPath = path.join(videoDirectory, 'barcode.y4m');
  await writeBarcodeVideo(videoPath, MILK_DIGITS);
  browser = await launchChromium([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ]);
  preview = await startPreviewBuild({ backend, clockOffsetMs: 0, hasSamplePrices: true });
  await importFeeds({ addressPromise: Promise.resolve(backend), isQuiet: true });
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
  preview?.stop();
  await browser?.close();
  await rm(videoDirectory, { recursive: true, force: true });
});

/** Resolves to the number of matches once at least one is visible. */
async function waitForCount(locator) {
  await locator.first().waitFor();
  return locator.count();
}

describe('the app in Chromium', () => {
  const openApp = () => openPhone({ browser, previewUrl: preview.url, backend });

  test('a first launch syncs, prices a scanned barcode and lists the product', async () => {
    const { app, errors } = await openApp();
    await completeSetup(app);

    await app.scan(MILK_DIGITS);
    expect(await waitForCount(app.find(t('common.cheapest')))).toBeGreaterThan(0);

    await app.press(t('product.addToList'));
    await app.press(t('tabs.list'));
    expect(await waitForCount(app.find(MILK_NAME))).toBeGreaterThan(0);
    expect(errors).toEqual([]);
  });

  test('a backend request fails while the device is offline', async () => {
    const { app } = await openApp();
    const requestEmulator = () =>
      app.page.evaluate(
        (url) => fetch(url).then((response) => response.status),
        `http://${host}:${firestorePort}/`,
      );
    await expect(requestEmulator()).resolves.toBe(200);

    await app.device.setOnline(false);
    await expect(requestEmulator()).rejects.toThrow('Network request failed');
  });

  test('the text scale multiplies font sizes', async () => {
    const measureFontSize = async (textScale) => {
      const { app } = await openPhone({ browser, previewUrl: preview.url, backend, textScale });
      const label = app.page.getByText(t('setup.useMyLocation'));
      return label.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
    };
    expect(await measureFontSize(1.2)).toBeCloseTo((await measureFontSize(1)) * 1.2);
  });
});

describe('the workbench', () => {
  async function openSyncedWorkbench() {
    const context = await browser.newContext({ permissions: ['camera'], reducedMotion: 'reduce' });
    context.setDefaultTimeout(90_000);
    const page = await context.newPage();
    const errors = collectPageErrors(page);
    const phone = page.frameLocator('iframe');
    await page.goto(preview.url);
    await phone.getByText(t('setup.useMyLocation')).click();
    await phone.getByRole('tablist').waitFor();
    return { page, phone, errors };
  }

  test("decodes an EAN-13 from Chromium's fake camera", async () => {
    const { page, phone, errors } = await openSyncedWorkbench();
    await page.getByLabel('Read barcodes with the webcam').click();
    expect(await waitForCount(phone.getByText(MILK_NAME))).toBeGreaterThan(0);
    expect(errors).toEqual([]);
  });

  test('prices survive an offline reload', async () => {
    const { page, phone } = await openSyncedWorkbench();
    await page.getByLabel('Online').uncheck();
    await page.reload();
    await page.getByRole('button', { name: MILK_DIGITS }).click();
    expect(await page.getByLabel('Online').isChecked()).toBe(false);
    expect(await waitForCount(phone.getByText(MILK_NAME))).toBeGreaterThan(0);
  });

  test('reinstalling returns to the first launch', async () => {
    const { page, phone } = await openSyncedWorkbench();
    await page.getByRole('button', { name: 'Erase data and reinstall' }).click();
    expect(await waitForCount(phone.getByText(t('setup.useMyLocation')))).toBe(1);
  });
});
