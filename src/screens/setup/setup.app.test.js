import { screen } from '@testing-library/react-native';
import {
  addTypedItem,
  getControl,
  getField,
  getText,
  HAIFA_POSITION,
  HOME,
  MILK,
  pressButton,
  pressTab,
  queryText,
  readListItemNames,
  readRows,
  renderApp,
  runAndSettle,
  scanProduct,
  submitText,
  typeText,
} from '../../../dev/testing/app/index.js';

const ADDRESS_FIELD = 'Street, number and town';
const SCAN_HINT = 'Line up the barcode with the frame';
const HERZL_MATCH = { ...HOME, labelEn: '40 Herzl, Tel Aviv', precision: 'house' };
const BEIRUT = { lat: 33.817, lng: 35.49 };

const launchFirstTime = (device) => renderApp({ isFirstLaunch: true, device });

async function openAddressField(device) {
  const app = await launchFirstTime(device);
  await pressButton('Enter address');
  return app;
}

async function chooseLocality(name) {
  await typeText(ADDRESS_FIELD, name.slice(0, -1));
  await pressButton(name);
  await pressButton('Continue');
}

async function moveDevice({ device }, position) {
  await runAndSettle(() => device.setForeground(false));
  device.setPosition(position);
  await runAndSettle(() => device.setForeground(true));
}

describe('"Use my location"', () => {
  test('requests the permission only after the tap', async () => {
    const { device } = await launchFirstTime();
    expect(device.getState().permissionRequests).toEqual([]);

    await pressButton('Use my location');

    expect(device.getState().permissionRequests).toEqual(['location']);
  });

  test('leads to Scan, with the position named by its locality', async () => {
    await launchFirstTime({ position: HAIFA_POSITION });

    await pressButton('Use my location');

    expect(getText(SCAN_HINT)).toBeOnTheScreen();
    expect(getControl('Haifa · 5 km')).toBeOnTheScreen();
  });

  test.each([
    ['services are off', { errorCode: 'disabled' }, /Location services are off/],
    ['no position arrives', { errorCode: 'timeout' }, /No position arrived within 15 seconds/],
    ['the position is outside Israel', BEIRUT, /position outside Israel/],
  ])('names the cause and opens the address field when %s', async (_, position, message) => {
    await launchFirstTime({ position });

    await pressButton('Use my location');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getField(ADDRESS_FIELD)).toBeOnTheScreen();
  });
});

describe('the address field', () => {
  test('suggests a locality without sending the keystrokes', async () => {
    const { functions } = await openAddressField();

    await chooseLocality('Haifa');

    expect(getControl('Haifa · 5 km')).toBeOnTheScreen();
    expect(functions.geocodeAddress).not.toHaveBeenCalled();
  });

  test('shows what was matched before it is used', async () => {
    const { functions } = await openAddressField();
    functions.geocodeAddress.mockResolvedValue(HERZL_MATCH);

    await submitText(ADDRESS_FIELD, 'herzl 40 tlv');

    expect(getText('40 Herzl, Tel Aviv')).toBeOnTheScreen();
    expect(getText('By house number')).toBeOnTheScreen();
  });

  test('says when only the locality was matched', async () => {
    const { functions } = await openAddressField();
    const match = { ...HOME, precision: 'locality', isStreetUnmatched: true };
    functions.geocodeAddress.mockResolvedValue(match);

    await submitText(ADDRESS_FIELD, 'Nowhere Street, Tel Aviv');

    expect(screen.getByText(/We couldn’t find that street/)).toBeOnTheScreen();
  });

  test('lets the shopper choose when a street is in several localities', async () => {
    const { functions } = await openAddressField();
    const haifaMatch = { ...HAIFA_POSITION, label: 'חיפה', labelEn: 'Herzl, Haifa' };
    const candidates = [HERZL_MATCH, { ...haifaMatch, precision: 'street' }];
    functions.geocodeAddress.mockResolvedValue({ notFound: true, candidates });
    await submitText(ADDRESS_FIELD, 'Herzl');

    await pressButton('Herzl, Haifa');
    await pressButton('Continue');

    expect(getControl('Haifa · 5 km')).toBeOnTheScreen();
  });

  test('keeps the text of an address that is not found', async () => {
    await openAddressField();

    await submitText(ADDRESS_FIELD, '10 Downing Street');

    expect(getText('Address not found in Israel')).toBeOnTheScreen();
    expect(getField(ADDRESS_FIELD)).toHaveDisplayValue('10 Downing Street');
  });

  test('offers a retry after a network failure', async () => {
    const { functions } = await openAddressField();
    functions.geocodeAddress
      .mockRejectedValueOnce({ code: 'functions/internal' })
      .mockResolvedValueOnce(HERZL_MATCH);
    await submitText(ADDRESS_FIELD, 'herzl 40 tlv');
    expect(screen.getByText(/We couldn’t connect/)).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getText('40 Herzl, Tel Aviv')).toBeOnTheScreen();
  });

  test('ignores the answer for text that has changed since', async () => {
    const { functions } = await openAddressField();
    let answerLookup;
    functions.geocodeAddress.mockReturnValue(new Promise((resolve) => (answerLookup = resolve)));
    await submitText(ADDRESS_FIELD, 'herzl 40 tlv');
    await typeText(ADDRESS_FIELD, 'Eilat');

    await runAndSettle(() => answerLookup(HERZL_MATCH));

    expect(queryText('40 Herzl, Tel Aviv')).toBeNull();
  });
});

describe('the first download', () => {
  test('shows a progress bar while it runs', async () => {
    const { catalogSource } = await launchFirstTime();
    catalogSource.setInterceptor(() => new Promise(() => {}));

    await pressButton('Use my location');

    expect(getControl('Downloading prices', 'progressbar')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const { catalogSource } = await launchFirstTime();
    catalogSource.setFailure('network');
    await pressButton('Use my location');
    expect(getText('We couldn’t reach the price server.')).toBeOnTheScreen();
    catalogSource.setFailure(null);

    await pressButton('Try again');

    expect(getText(SCAN_HINT)).toBeOnTheScreen();
  });

  test('starts by itself when the connection returns', async () => {
    const { device } = await openAddressField({ isOnline: false });
    await chooseLocality('Haifa');
    expect(getText('Connect once to load prices')).toBeOnTheScreen();

    await runAndSettle(() => device.setOnline(true));

    expect(getText(SCAN_HINT)).toBeOnTheScreen();
  });

  test('leaves lists usable while offline', async () => {
    await openAddressField({ isOnline: false });
    await chooseLocality('Haifa');

    await pressButton('Start a list meanwhile');
    await addTypedItem('Candles');

    expect(readListItemNames()).toEqual(['Candles']);
  });

  test('is asked for by a scan, which does not claim that the product is unknown', async () => {
    const app = await openAddressField({ isOnline: false });
    await chooseLocality('Haifa');
    await pressButton('Start a list meanwhile');
    await pressTab('Scan');

    await scanProduct(app, MILK);

    expect(getControl('Connect once to load prices', 'heading')).toBeOnTheScreen();
    expect(queryText('Product not found')).toBeNull();
  });

  test('offers a larger radius when no branch is in range', async () => {
    await launchFirstTime({ position: { lat: 32.73, lng: 35 } });
    await pressButton('Use my location');
    expect(getText('No branches within 5 km')).toBeOnTheScreen();

    await pressButton('Widen to 10 km');

    expect(getControl('Type barcode')).toBeOnTheScreen();
  });
});

describe('returning to the app in device mode', () => {
  async function setUpDeviceMode() {
    const app = await launchFirstTime();
    await pressButton('Use my location');
    return app;
  }

  test('follows the phone to another city without a prompt', async () => {
    const app = await setUpDeviceMode();

    await moveDevice(app, HAIFA_POSITION);

    await scanProduct(app, MILK);
    expect(readRows('offer-row')).toEqual([expect.arrayContaining(['Alpha', '₪6.50'])]);
    expect(app.device.getState().permissionRequests).toEqual(['location']);
  });

  test('keeps the old prices and says so after leaving the area offline', async () => {
    const app = await setUpDeviceMode();
    await runAndSettle(() => app.device.setOnline(false));

    await moveDevice(app, HAIFA_POSITION);

    await scanProduct(app, MILK);
    expect(screen.getByText(/You’ve left the area with saved prices/)).toBeOnTheScreen();
    expect(readRows('offer-row')[0]).toContain('₪5.90');
  });

  test('keeps the old prices and offers the address field after a position in Beirut', async () => {
    const app = await setUpDeviceMode();

    await moveDevice(app, BEIRUT);

    await scanProduct(app, MILK);
    expect(screen.getByText(/position outside Israel/)).toBeOnTheScreen();
    expect(getControl('Enter address')).toBeOnTheScreen();
    expect(readRows('offer-row')[0]).toContain('₪5.90');
  });
});
