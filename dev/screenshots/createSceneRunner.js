import { rm } from 'node:fs/promises';
import path from 'node:path';
import { exportDatabaseFiles, openPhone } from './driver/openPhone.js';
import { completeSetup, selectLanguage } from './driver/setUpApp.js';
import { waitUntilSettled } from './driver/waitUntilSettled.js';

const GRANTED_PERMISSIONS = { camera: 'granted', location: 'granted' };
const SCREENSHOT_TIMEOUT_MS = 60_000;

/**
 * Returns `runScene(scene, language)`, which resolves to `{ imagePaths, errors }`.
 * `phoneOptions` go to `openPhone`, and `clockOffsetMs` is added to the phone's time.
 */
export function createSceneRunner({ phoneOptions, clockOffsetMs, colorSchemes, outputDirectory }) {
  const syncedFilesByLanguage = new Map();

  async function createSyncedFiles(language) {
    const phone = await openPhone({ ...phoneOptions, language, deviceState: { clockOffsetMs } });
    try {
      await selectLanguage(phone.app);
      await completeSetup(phone.app);
      return await exportDatabaseFiles(phone.app.page);
    } catch (error) {
      const imagePath = await captureFailure(phone.app, 'initial-sync');
      const details = [error.message, ...phone.errors].join('\n');
      throw new Error(`The initial sync failed (${imagePath}): ${details}`, { cause: error });
    } finally {
      await phone.close();
    }
  }

  /** Setup and sync run once for each language; scenes start from copies of the databases. */
  function getSyncedFiles(language) {
    if (!syncedFilesByLanguage.has(language)) {
      syncedFilesByLanguage.set(language, createSyncedFiles(language));
    }
    return syncedFilesByLanguage.get(language);
  }

  async function openScenePhone({ isFirstLaunch = false, device = {}, elapsedMs = 0 }, language) {
    const permissions = { ...(!isFirstLaunch && GRANTED_PERMISSIONS), ...device.permissions };
    return openPhone({
      ...phoneOptions,
      language,
      databaseFiles: isFirstLaunch ? [] : await getSyncedFiles(language),
      deviceState: { ...device, permissions, clockOffsetMs: clockOffsetMs + elapsedMs },
    });
  }

  const getImagePath = (...nameParts) => path.join(outputDirectory, `${nameParts.join('.')}.png`);

  async function captureFailure({ page, language }, name) {
    const imagePath = getImagePath(name, language, 'failed');
    await page.screenshot({ path: imagePath, timeout: SCREENSHOT_TIMEOUT_MS });
    return imagePath;
  }

  async function captureSchemes({ page, language }, name) {
    const imagePaths = [];
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      const imagePath = getImagePath(name, language, colorScheme);
      await page.screenshot({ path: imagePath, timeout: SCREENSHOT_TIMEOUT_MS });
      imagePaths.push(imagePath);
    }
    return imagePaths;
  }

  return async function runScene(scene, language) {
    const imagePaths = [];
    let phone;
    try {
      await rm(getImagePath(scene.name, language, 'failed'), { force: true });
      phone = await openScenePhone(scene, language);
      const { app } = phone;
      const capture = async (name) => imagePaths.push(...(await captureSchemes(app, name)));

      await (scene.isFirstLaunch ? selectLanguage(app) : app.waitFor(app.t('tabs.scan')));
      await scene.run({ ...app, capture });
      await capture(scene.name);
      return {
        imagePaths,
        errors: phone.errors.filter((text) => !scene.expectedError?.test(text)),
      };
    } catch (error) {
      if (phone) {
        imagePaths.push(await captureFailure(phone.app, scene.name));
      }
      const sceneLine = error.stack.split('\n').find((line) => line.includes('/scenes/'));
      return { imagePaths, errors: [error.message + (sceneLine ?? ''), ...(phone?.errors ?? [])] };
    } finally {
      await phone?.close();
    }
  };
}
