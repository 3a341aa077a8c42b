import { ISRAEL_TIME_ZONE } from '../../../core/time.js';
import { createAppDriver } from './createAppDriver.js';

const ACTION_TIMEOUT_MS = 15_000;
const STARTUP_TIMEOUT_MS = 60_000;

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };

// Chromium and the Firestore SDK log each request that a scene fails on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource|RPC_ERROR HTTP error has no status/;

/** Returns an array that receives the text of each uncaught error and console error of `page`. */
export function collectPageErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Returns the app's database files, encoded for transfer to `openPhone`'s `databaseFiles`. */
export function exportDatabaseFiles(page) {
  return page.evaluate(async () =>
    (await window.phone.sqlite.exportFiles()).map(({ path, bytes }) => ({
      path,
      base64: bytes.toBase64(),
    })),
  );
}

/** React's development build traces every element and render for DevTools when these exist. */
function disableReactTracing() {
  console.createTask = undefined;
  console.timeStamp = undefined;
}

function startPhoneInPage({ databaseFiles, ...options }) {
  const decodeFile = ({ path, base64 }) => ({ path, bytes: Uint8Array.fromBase64(base64) });
  return window
    .startPhone({ ...options, databaseFiles: databaseFiles.map(decodeFile) })
    .then(() => {});
}

/**
 * Opens the app alone in a new browser context. Resolves to `{ app, errors, close }`.
 * `language` selects the strings of `app.t`; the app itself reads its language from its database.
 */
export async function openPhone({
  browser,
  previewUrl,
  backend,
  language = 'he',
  viewport = DEFAULT_VIEWPORT,
  textScale = 1,
  deviceState = {},
  databaseFiles = [],
}) {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    reducedMotion: 'reduce',
    timezoneId: ISRAEL_TIME_ZONE,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(disableReactTracing);
  const page = await context.newPage();
  const errors = collectPageErrors(page);

  try {
    await page.goto(`${previewUrl}phone.html`, { timeout: STARTUP_TIMEOUT_MS });
    await page.evaluate(startPhoneInPage, { backend, deviceState, textScale, databaseFiles });
    await page.getByText(/\S/).first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
  } catch (error) {
    await context.close();
    throw new Error(`The app did not start: ${errors[0] ?? error.message}`, { cause: error });
  }
  const app = await createAppDriver({ page, language, backend });
  return { app, errors, close: () => context.close() };
}
