const SYNC_TIMEOUT_MS = 180_000;

/** On the welcome screen, switches from the default Hebrew to the driver's language. */
export async function selectLanguage(app) {
  if (app.language === 'en') {
    await app.press('English');
  }
  await app.waitFor(app.t('setup.useMyLocation'));
}

/** Goes from the welcome screen to the Scan tab, with prices for the fake device's position. */
export async function completeSetup(app) {
  await app.press(app.t('setup.useMyLocation'));
  await app.waitFor(app.t('tabs.scan'), { timeout: SYNC_TIMEOUT_MS });
}
