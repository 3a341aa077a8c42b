import { createI18n } from '../../../src/i18n/createI18n.js';
import { interceptRequests } from './interceptRequests.js';
import { locateControls, locateElements, locateFields } from './locators.js';
import { performTouch } from './touch.js';
import { waitUntilSettled } from './waitUntilSettled.js';

const LONG_PRESS_MS = 700;

function createTranslator(language) {
  const i18n = createI18n(language);
  return (key, values) => {
    if (!i18n.exists(key, values)) {
      throw new Error(`No ${language} translation has the key "${key}".`);
    }
    return i18n.t(key, values);
  };
}

/** Returns the fake device's controls as async functions that run in the page. */
async function createRemoteControls(page) {
  const names = await page.evaluate(() => Object.keys(window.phone.controls));
  const callControl = async (name, args) => {
    const result = await page.evaluate((call) => window.phone.controls[call.name](...call.args), {
      name,
      args,
    });
    await waitUntilSettled(page);
    return result;
  };
  return Object.fromEntries(names.map((name) => [name, (...args) => callControl(name, args)]));
}

/**
 * Creates the `app` object that scenes and browser tests use. A `target` is an accessible name, a
 * visible text, a RegExp or a Playwright locator. Each action waits for the screen to settle.
 */
export async function createAppDriver({ page, language, backend }) {
  const device = await createRemoteControls(page);
  const isLocator = (target) => typeof target.waitFor === 'function';
  const find = (target) => (isLocator(target) ? target : locateElements(page, target));

  /** Prefers a control in an open sheet, then any control, to plain text such as a title. */
  async function findPressable(target, index) {
    await find(target).first().waitFor();
    const controls = isLocator(target) ? target : locateControls(page, target);
    for (const candidates of [controls.and(page.locator('[aria-modal="true"] *')), controls]) {
      if ((await candidates.count()) > index) {
        return candidates.nth(index);
      }
    }
    return find(target).nth(index);
  }

  const settleAfter =
    (action) =>
    async (...args) => {
      try {
        await action(...args);
      } catch (error) {
        // Playwright's message spells out the locator, which buries the target's name.
        const [summary] = error.message.split('\n');
        const reason = /intercepts pointer events/.test(error.message) ? ' It is covered.' : '';
        throw new Error(`${summary} Target: ${args[0]}.${reason}`, { cause: error });
      }
      await waitUntilSettled(page);
    };

  return {
    page,
    language,
    device,
    find,
    t: createTranslator(language),
    ...interceptRequests(page, backend),

    waitFor: settleAfter((target, options) => find(target).first().waitFor(options)),
    press: settleAfter(async (target, { index = 0 } = {}) =>
      (await findPressable(target, index)).tap(),
    ),
    longPress: settleAfter(async (target, { index = 0 } = {}) =>
      performTouch(page, await findPressable(target, index), { holdMs: LONG_PRESS_MS }),
    ),
    /** `dx` and `dy` are physical: a positive `dx` moves right in both languages. */
    swipe: settleAfter((target, { index = 0, ...movement }) =>
      performTouch(page, find(target).nth(index), movement),
    ),
    scrollTo: settleAfter((target) =>
      find(target)
        .first()
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),
    ),
    type: settleAfter((target, text) =>
      (isLocator(target) ? target : locateFields(page, target)).first().fill(text),
    ),
    /** Presses the keyboard's return key in the focused field. */
    submit: settleAfter(() => page.keyboard.press('Enter')),
    pressBack: settleAfter(() => page.evaluate(() => window.phone.pressBack())),

    async scan(digits) {
      await page.waitForFunction(() => window.phone.controls.getState().isCameraActive);
      await device.scanBarcode(digits);
    },
  };
}
