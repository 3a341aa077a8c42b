import { screen } from '@testing-library/react-native';
import { connectServer } from '../../dev/testing/app/connectServer.js';
import {
  addTypedItem,
  MILK,
  pressButton,
  pressListItemButton,
  pressRadio,
  pressTab,
  renderApp,
  scanProduct,
  submitText,
  toggleChain,
  UNKNOWN_BARCODE,
} from '../../dev/testing/app/index.js';
import { recordFetch } from '../../dev/testing/recordFetch.js';

const ADDRESS = 'דיזנגוף 100, תל אביב';

let server;

beforeAll(() => {
  server = connectServer('demo-privacy');
});

async function recordRequests(operation) {
  const recorder = recordFetch();
  await operation().finally(recorder.stop);
  return recorder.requests.map(({ url, headers, body }) => ({ url, headers, body }));
}

const launchFirstTime = (device) => renderApp({ ...server, isFirstLaunch: true, device });

async function setUpByAddress() {
  const app = await launchFirstTime();
  await pressButton('Enter address');
  await submitText('Street, number and town', ADDRESS);
  await pressButton('Continue');
  return app;
}

async function shop(app) {
  await scanProduct(app, MILK);
  await pressButton('Add to list');
  await scanProduct(app, { barcode: UNKNOWN_BARCODE });
  await submitText('Product name', 'Candles');
  await toggleChain('Beta');
  await pressTab('List');
  await addTypedItem('3 Apples');
  await pressListItemButton('Milk 3%', 'Increase quantity');
  await pressButton('Sort with AI');
}

/** Syncs a larger area, which would reveal anything that the app had learned of the shopper. */
async function widenRadius() {
  await pressTab('Settings');
  await pressRadio('20 km');
}

/** Leaves the databases empty for the next launch. */
async function deleteAllData() {
  await pressTab('Settings');
  await pressButton('Delete all my data');
  await pressButton('Delete everything');
  screen.unmount();
}

const isCatalogRequest = ({ url }) => new URL(url).host === process.env.FIRESTORE_EMULATOR_HOST;

test('apart from the catalog, a whole visit sends only the address and the names to sort', async () => {
  const requests = await recordRequests(async () => shop(await setUpByAddress()));

  const createCall = (name, data) => ({
    url: expect.stringMatching(`^http://${process.env.FUNCTIONS_EMULATOR_HOST}/[^?]*/${name}$`),
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  expect(requests.filter((request) => !isCatalogRequest(request))).toEqual([
    createCall('geocodeIsrael', { address: ADDRESS }),
    createCall('sortCategories', { names: ['Candles', 'Apples'] }),
  ]);
});

test('a shopper who scans, edits and filters chains sends the catalog requests of an idle neighbour', async () => {
  const recordVisit = async (position, useApp) => {
    const requests = await recordRequests(async () => {
      const app = await launchFirstTime({ position });
      await pressButton('Use my location');
      await useApp(app);
      await widenRadius();
    });
    await deleteAllData();
    return requests.filter(isCatalogRequest);
  };

  // The positions are about 1.5 km apart, in one grid cell.
  const idleRequests = await recordVisit({ lat: 32.0809, lng: 34.7806 }, async () => {});
  const shopperRequests = await recordVisit({ lat: 32.0911, lng: 34.7912 }, shop);

  expect(idleRequests.length).toBeGreaterThan(2);
  expect(shopperRequests).toEqual(idleRequests);
});
