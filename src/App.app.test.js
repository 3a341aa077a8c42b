import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  advanceTime,
  COLA,
  getControl,
  getTab,
  getText,
  HOUR_MS,
  MILK,
  pressBackButton,
  pressButton,
  pressRadio,
  pressTab,
  queryText,
  readListFooter,
  readListItemNames,
  renderApp,
  runAndSettle,
  scanProduct,
  typeText,
} from '../dev/testing/app/index.js';

const OFFLINE = { isOnline: false };
const STALE_BANNER = 'Prices from 10 January';

/** Returns the direction that the outermost view with one gives to the screens. */
function readDirection() {
  const getDirection = (element) => StyleSheet.flatten(element.props.style)?.direction;
  return getDirection(screen.root.findAll(getDirection)[0]);
}

describe('language', () => {
  test('a fresh install is in Hebrew and right to left', async () => {
    await renderApp({ language: null });

    expect(getControl('סלסלה', 'heading')).toBeOnTheScreen();
    expect(readDirection()).toBe('rtl');
  });

  test('the welcome screen switches to English', async () => {
    await renderApp({ language: null });

    await pressButton('English');

    expect(getControl('Use my location')).toBeOnTheScreen();
  });

  test('text and direction follow each change, and the list survives', async () => {
    await renderApp({ language: 'he', tab: 'הגדרות', items: [MILK] });

    await pressRadio('English');
    expect(getControl('Settings', 'heading')).toBeOnTheScreen();
    expect(readDirection()).toBe('ltr');

    await pressRadio('עברית');
    await pressTab('רשימה');
    expect(readDirection()).toBe('rtl');
    expect(readListItemNames()).toEqual(['Milk 3%']);
  });

  test('a Hebrew name that starts in Latin letters stays right to left', async () => {
    await renderApp({ language: 'he', tab: 'רשימה', items: [COLA] });

    const name = getText(COLA.name);

    expect(name).toHaveStyle({ writingDirection: 'rtl' });
    expect(name).toHaveTextContent(`\u200f${COLA.name}`);
  });
});

describe('the stale banner', () => {
  test.each([
    ['the panel', (app) => scanProduct(app, MILK)],
    ['the list', () => pressTab('List')],
    ['the map', () => pressTab('Stores')],
    ['the comparison', () => pressTab('List').then(() => pressButton('Compare totals'))],
    ['Branch detail', () => pressTab('Stores').then(() => pressButton('Beta Ramat Aviv'))],
    ['search', () => pressButton('Search').then(() => typeText('Product name or brand', 'milk'))],
    ['suggestions', () => pressTab('List').then(() => typeText('What do you need?', 'milk'))],
  ])('is on %s', async (_, openScreen) => {
    const app = await renderApp({ items: [MILK], elapsedMs: 30 * HOUR_MS, device: OFFLINE });

    await openScreen(app);

    expect(getText(STALE_BANNER)).toBeOnTheScreen();
  });

  test('is on the sheet that chooses a product for an item', async () => {
    const items = [{ name: 'milk' }];
    await renderApp({ tab: 'List', items, elapsedMs: 30 * HOUR_MS, device: OFFLINE });
    await pressButton('Match products');

    await pressButton('Choose another product for milk');

    expect(getText(STALE_BANNER)).toBeOnTheScreen();
  });

  test('appears when 24 hours pass while the app is open', async () => {
    await renderApp({ elapsedMs: 23.9 * HOUR_MS, device: OFFLINE });
    expect(queryText(STALE_BANNER)).toBeNull();

    await advanceTime(0.2 * HOUR_MS);

    expect(getText(STALE_BANNER)).toBeOnTheScreen();
  });

  test('disappears after the sync that follows a reconnect', async () => {
    const { device } = await renderApp({ elapsedMs: 30 * HOUR_MS, device: OFFLINE });

    await runAndSettle(() => device.setOnline(true));

    expect(queryText(STALE_BANNER)).toBeNull();
  });

  test('stays after a sync of a snapshot that is more than 48 hours old', async () => {
    await renderApp({ elapsedMs: 50 * HOUR_MS });

    expect(getText(STALE_BANNER)).toBeOnTheScreen();
  });
});

test('Scan says that it is offline and uses saved prices', async () => {
  await renderApp({ device: OFFLINE });

  expect(getText('Offline. Prices are saved on this phone.')).toBeOnTheScreen();
});

test('while every request hangs, a scan is priced and an edit survives a restart', async () => {
  const app = await renderApp();
  app.catalogSource.setInterceptor(() => new Promise(() => {}));
  await app.restart();
  await scanProduct(app, MILK);
  await pressButton('Add to list');

  await app.restart();

  await pressTab('List');
  expect(readListFooter()).toContain('₪5.90');
});

test('the Android back button closes a sheet before it leaves the tab', async () => {
  await renderApp({ tab: 'List' });
  await pressButton('List options');

  await pressBackButton();
  expect(getText('Your list is empty')).toBeOnTheScreen();

  await pressBackButton();
  expect(getTab('Scan')).toBeSelected();
});

describe('the recovery screen', () => {
  // React logs each error that a boundary catches.
  const discardLoggedErrors = () => console.error.mockClear();

  test.each(['Try again', 'Download prices again'])(
    'replaces a screen that fails to render, and "%s" returns to the priced list',
    async (buttonName) => {
      const app = await renderApp({ items: [MILK] });
      const mapSpy = jest.spyOn(app.map, 'MapView').mockImplementation(() => {
        throw new Error('Simulated render error.');
      });
      await pressTab('Stores');
      expect(getText('Something went wrong')).toBeOnTheScreen();
      mapSpy.mockRestore();
      discardLoggedErrors();

      await pressButton(buttonName);

      await pressTab('List');
      expect(readListFooter()).toContain('₪5.90');
    },
  );

  test('offers a retry when the databases cannot be opened', async () => {
    const app = await renderApp();
    const openSpy = jest.spyOn(app.sqlite, 'open').mockRejectedValue(new Error('disk I/O error'));
    await app.restart();
    openSpy.mockRestore();
    discardLoggedErrors();

    await pressButton('ניסיון נוסף');

    expect(getTab('Scan')).toBeOnTheScreen();
  });

  test('starts over after a confirmation when the lists’ file is corrupt', async () => {
    const app = await renderApp();
    writeFileSync(join(app.sqlite.directory, 'user.db'), 'Not a database. '.repeat(100));
    await app.restart();
    discardLoggedErrors();

    await pressButton('להתחיל מחדש');
    await pressButton('למחוק הכול');

    expect(getControl('שימוש במיקום שלי')).toBeOnTheScreen();
  });
});
