import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createAppCatalog,
  getControl,
  getText,
  HOME,
  HOUR_MS,
  MILK,
  OIL,
  pressButton,
  pressRadio,
  pressTab,
  readListFooter,
  readListItemNames,
  readOrder,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../dev/testing/app/index.js';

const openSettings = (options) => renderApp({ tab: 'Settings', ...options });

describe('location', () => {
  test('a smaller radius removes the branches beyond it', async () => {
    await openSettings();

    await pressRadio('1 km');

    await pressTab('Stores');
    expect(getText('1 branch within 1 km')).toBeOnTheScreen();
  });

  test('a new address loads the prices around it', async () => {
    await openSettings({ items: [MILK] });
    await pressButton('Location');
    await pressButton('Enter address');
    await typeText('Street, number and town', 'Haif');
    await pressButton('Haifa');

    await pressButton('Continue');

    await pressTab('List');
    expect(readListFooter()).toContain('₪6.50');
  });

  test('a position outside Israel leaves the location as it was', async () => {
    await openSettings({ device: { position: { lat: 30.084, lng: 31.352 } } });
    await pressButton('Location');

    await pressButton('Use my location');
    await pressButton('Back');

    expect(getText('Tel Aviv')).toBeOnTheScreen();
    expect(getText('4 branches in range')).toBeOnTheScreen();
  });
});

describe('chains', () => {
  test('are grouped by type', async () => {
    await openSettings();

    await pressButton('Chains');

    const outline = ['Supermarkets', 'Alpha', 'Discount chains', 'Beta', 'Pharmacies', 'Gamma'];
    expect(readOrder(outline)).toEqual(outline);
  });

  test('all off has its own state, which leads back to the choice', async () => {
    await openSettings();
    await pressButton('Chains');
    await pressButton('Select none');
    await pressButton('Back');
    await pressTab('Stores');
    expect(getText('All nearby chains are turned off')).toBeOnTheScreen();

    await pressButton('Choose chains');
    await pressButton('Select all');
    await pressButton('Back');

    expect(getText('4 branches within 5 km')).toBeOnTheScreen();
  });
});

describe('"Refresh prices now"', () => {
  const LAST_SYNC = 'Last updated today at 12:00';

  test('brings newly published prices to the list', async () => {
    const { catalogSource } = await openSettings({ items: [MILK] });
    await catalogSource.publish(createAppCatalog({ 'gamma-1': [[MILK, 450]] }));

    await pressButton('Refresh prices now');

    await pressTab('List');
    expect(readListFooter()).toContain('₪4.50');
  });

  test('updates the time of the last sync', async () => {
    await openSettings();
    await advanceTime(HOUR_MS);

    await pressButton('Refresh prices now');

    expect(getText('Last updated today at 13:00')).toBeOnTheScreen();
  });

  test('names a failure and keeps the time of the last sync', async () => {
    const { catalogSource } = await openSettings();
    await advanceTime(HOUR_MS);
    catalogSource.setFailure('network');

    await pressButton('Refresh prices now');

    expect(getText('We couldn’t reach the price server.')).toBeOnTheScreen();
    expect(getText(LAST_SYNC)).toBeOnTheScreen();
  });

  test('shows progress, and fails after 30 seconds without an answer', async () => {
    const { catalogSource } = await openSettings();
    catalogSource.setInterceptor(() => new Promise(() => {}));
    await pressButton('Refresh prices now');
    await advanceTime(29_000);
    expect(getControl('Downloading prices', 'progressbar')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(getText('The connection is too slow and the download stopped.')).toBeOnTheScreen();
  });
});

test('the privacy page lists what leaves the phone and credits the data', async () => {
  await openSettings();

  await pressButton('Privacy and data sources');

  expect(getControl('What leaves your phone', 'heading')).toBeOnTheScreen();
  expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
});

describe('"Delete all my data"', () => {
  function readStoredText({ sqlite: { directory } }) {
    return readdirSync(directory)
      .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
      .join('');
  }

  test('deletes nothing when it is cancelled', async () => {
    await openSettings({ items: [MILK] });
    await pressButton('Delete all my data');

    await pressButton('Cancel');

    await pressTab('List');
    expect(readListItemNames()).toEqual(['Milk 3%']);
  });

  test('stops a running sync, whose late answer stores nothing', async () => {
    const app = await openSettings();
    await app.catalogSource.publish(createAppCatalog({ 'gamma-1': [[OIL, 2900]] }));
    let answerRequests;
    const answer = new Promise((resolve) => (answerRequests = resolve));
    app.catalogSource.setInterceptor(() => answer);
    await pressButton('Refresh prices now');
    await pressButton('Delete all my data');
    await pressButton('Delete everything');

    await runAndSettle(answerRequests);

    expect(readStoredText(app).includes('Olive oil')).toBe(false);
  });

  test('leaves no item, address or price on disk', async () => {
    const app = await openSettings({ items: [{ name: 'Candles' }] });
    const findStoredTexts = () =>
      ['Candles', HOME.label, 'Olive oil'].filter((text) => readStoredText(app).includes(text));
    expect(findStoredTexts()).toHaveLength(3);
    await pressButton('Delete all my data');

    await pressButton('Delete everything');

    expect(findStoredTexts()).toEqual([]);
  });
});
