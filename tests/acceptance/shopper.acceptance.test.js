import { screen } from '@testing-library/react-native';
import { FAILURE_TRIGGERS } from '../../dev/model/failureTriggers.js';
import { connectServer } from '../../dev/testing/app/connectServer.js';
import {
  BREAD,
  COFFEE,
  getControl,
  getText,
  HOUR_MS,
  MILK,
  moveListItem,
  pressButton,
  pressRadio,
  pressTab,
  queryControl,
  readListFooter,
  readListItemNames,
  readOrder,
  readQuantity,
  readRows,
  readTexts,
  renderApp,
  runAndSettle,
  SAFFRON,
  scanProduct,
  submitText,
  toggleChain,
  typeText,
  UNKNOWN_BARCODE,
} from '../../dev/testing/app/index.js';
import { recordFetch } from '../../dev/testing/recordFetch.js';
import { categories } from '../../src/i18n/locales/en/index.js';

let server;

beforeAll(() => {
  server = connectServer('demo-acceptance');
});

const launchApp = (options) => renderApp({ ...server, ...options });

const readChainNames = (testID) => readRows(testID).map(([chainName]) => chainName);

/** Returns the category headings and the items under them, from top to bottom. */
const readOutline = () => readOrder([...Object.values(categories), ...readListItemNames()]);

test('denying location opens the address field, and an address loads the branches within 5 km', async () => {
  await launchApp({ isFirstLaunch: true, device: { permissionAnswers: { location: 'blocked' } } });

  await pressButton('Use my location');
  await submitText('Street, number and town', 'דיזנגוף 100, תל אביב');
  await pressButton('Continue');

  await pressTab('Stores');
  expect(getText('4 branches within 5 km')).toBeOnTheScreen();
});

test('a known barcode lists the branches in range by effective price, with the lowest highlighted', async () => {
  const app = await launchApp();

  await scanProduct(app, COFFEE);

  // Beta's regular price is ₪10.00, so only its sale puts it first.
  const [firstOffer, ...otherOffers] = readRows('offer-row');
  expect(firstOffer).toEqual(expect.arrayContaining(['Beta', 'Cheapest', '₪8.00']));
  expect(otherOffers).toEqual([expect.arrayContaining(['Alpha', '₪9.00'])]);
  expect(otherOffers.flat()).not.toContain('Cheapest');
});

test('an unknown barcode shows "Product not found" and can be added as a custom item', async () => {
  const app = await launchApp();

  await scanProduct(app, { barcode: UNKNOWN_BARCODE });
  expect(getText('Product not found')).toBeOnTheScreen();
  await typeText('Product name', 'Candles');
  await pressButton('Add to list');

  await pressTab('List');
  expect(readListItemNames()).toEqual(['Candles']);
});

test('adding a listed product again raises its quantity and the total', async () => {
  const app = await launchApp({ tab: 'List', items: [{ product: MILK, quantity: 2 }] });
  expect(readListFooter()).toContain('₪11.80');
  await pressTab('Scan');

  await scanProduct(app, MILK);
  await pressButton('Add to list');

  await pressTab('List');
  expect(readListItemNames()).toEqual(['Milk 3%']);
  expect(readQuantity('Milk 3%')).toBe(3);
  expect(readListFooter()).toContain('₪17.70');
});

test('three units at ₪10.00 on sale for ₪8.00 total ₪24.00', async () => {
  await launchApp({ tab: 'List', items: [{ product: COFFEE, quantity: 3 }] });

  await pressButton('Compare totals');

  expect(readRows('branch-total')).toContainEqual(expect.arrayContaining(['Beta', '₪24.00']));
});

test('a branch that is cheaper only because an item is missing is not the cheapest', async () => {
  await launchApp({ tab: 'List', items: [MILK, BREAD, SAFFRON] });

  await pressButton('Compare totals');

  expect(readTexts(screen.getByTestId('cheapest-branch'))).toEqual(
    expect.arrayContaining(['Dizengoff · 300 m', '₪34.90']),
  );
  expect(readRows('branch-total')).toContainEqual(
    expect.arrayContaining(['Beta', '1 missing', '₪14.40']),
  );
});

test('AI sort groups every item and keeps a manual category', async () => {
  const unsortedNames = ['Apples', 'Bananas', 'Cheese', 'Yogurt', FAILURE_TRIGGERS.unknownCategory];
  await launchApp({ tab: 'List', items: ['Eggs', ...unsortedNames].map((name) => ({ name })) });
  await moveListItem('Eggs', categories.bakery);
  await pressRadio('Flat');

  await pressButton('Sort with AI');

  expect(readOutline()).toEqual([
    ...[categories.produce, 'Apples', 'Bananas'],
    ...[categories.dairy_eggs, 'Cheese', 'Yogurt'],
    ...[categories.bakery, 'Eggs'],
    ...[categories.other, FAILURE_TRIGGERS.unknownCategory],
  ]);
});

test('a failed AI sort leaves the list unchanged and shows the failure toast', async () => {
  const names = [FAILURE_TRIGGERS.serverError, 'Apples'];
  await launchApp({ tab: 'List', items: names.map((name) => ({ name })) });
  await pressRadio('Flat');

  await pressButton('Sort with AI');

  expect(getText('Sorting failed, try again')).toBeOnTheScreen();
  expect(readOutline()).toEqual(names);
});

test('scanning, adding and comparing work offline, and AI sort is disabled', async () => {
  const app = await launchApp();
  await runAndSettle(() => app.device.setOnline(false));
  const recorder = recordFetch();

  await scanProduct(app, MILK);
  await pressButton('Add to list');
  await pressTab('List');
  expect(getControl('Sort with AI')).toBeDisabled();
  expect(getText('Needs connection')).toBeOnTheScreen();
  await pressButton('Compare totals');

  recorder.stop();
  expect(readTexts(screen.getByTestId('cheapest-branch'))).toContain('₪5.90');
  expect(recorder.requests).toEqual([]);
});

test('a sync 30 hours ago shows the stale banner with its date', async () => {
  await launchApp({ elapsedMs: 30 * HOUR_MS, device: { isOnline: false } });

  expect(getText('Prices from 10 January')).toBeOnTheScreen();
});

test('a disabled chain is absent from the map, the panel and the comparison', async () => {
  const app = await launchApp({ tab: 'Stores', items: [MILK] });
  expect(getControl('Beta Ramat Aviv')).toBeOnTheScreen();

  await toggleChain('Beta');

  await pressTab('Stores');
  expect(queryControl('Beta Ramat Aviv')).toBeNull();
  await pressTab('Scan');
  await scanProduct(app, MILK);
  expect(readChainNames('offer-row')).toEqual(['Alpha', 'Gamma']);
  await pressButton('Close');
  await pressTab('List');
  await pressButton('Compare totals');
  expect(readChainNames('branch-total')).toEqual(['Alpha', 'Alpha', 'Gamma']);
});

test('deleting all data returns to first-launch setup with no lists', async () => {
  const app = await launchApp({ tab: 'Settings', items: [MILK] });

  await pressButton('Delete all my data');
  await pressButton('Delete everything');

  expect(getControl('סלסלה', 'heading')).toBeOnTheScreen();
  await app.restart();
  await pressButton('English');
  await pressButton('Use my location');
  await pressTab('List');
  expect(getText('Your list is empty')).toBeOnTheScreen();
});
