import { screen, within } from '@testing-library/react-native';
import { createFakeCatalogSource } from '../../../dev/fakes/createFakeCatalogSource.js';
import {
  BREAD,
  createAppCatalog,
  getControl,
  getText,
  HOME,
  MILK,
  pressButton,
  pressCheckbox,
  pressElement,
  pressRadio,
  pressTab,
  queryControl,
  readOrder,
  readTexts,
  renderApp,
  runAndSettle,
  scanProduct,
  typeText,
} from '../../../dev/testing/app/index.js';

const NAMES_BY_DISTANCE = [
  'Dizengoff · 300 m',
  'Allenby · 1.2 km',
  'Yarkon · about 2 km',
  'Ramat Aviv · 3.5 km',
];

const openStores = (options) => renderApp({ tab: 'Stores', ...options });

async function openBranch(pinName, options) {
  const app = await openStores(options);
  await pressButton(pinName);
  return app;
}

describe('Stores', () => {
  test('the map has a pin with the chain’s name for each branch in range only', async () => {
    await openStores();

    expect(within(getControl('Beta Ramat Aviv')).getByText('Beta')).toBeOnTheScreen();
    expect(queryControl('Beta Glilot')).toBeNull();
  });

  test('a pin carries the whole of a long chain name', async () => {
    const nameEn = 'The Neighbourhood Wholesale Supermarket';
    const catalog = createAppCatalog();
    const chains = catalog.chains.map((chain) => ({ ...chain, nameEn }));

    await openStores({ catalogSource: await createFakeCatalogSource({ ...catalog, chains }) });

    expect(readTexts(getControl(`${nameEn} Ramat Aviv`))).toEqual([nameEn]);
  });

  test('a cluster separates into its branches when it is tapped', async () => {
    await renderApp({ tab: 'Settings' });
    await pressRadio('20 km');
    await pressTab('Stores');
    expect(queryControl('Gamma Allenby')).toBeNull();

    await pressElement(screen.getAllByRole('button', { name: /branches$/ })[0]);

    expect(getControl('Gamma Allenby')).toBeOnTheScreen();
  });

  test('the list is ordered by distance and works offline', async () => {
    await openStores({ device: { isOnline: false } });

    await pressRadio('List');

    expect(readOrder(NAMES_BY_DISTANCE)).toEqual(NAMES_BY_DISTANCE);
  });

  test('the list can be searched', async () => {
    await openStores();
    await pressRadio('List');

    await typeText('Chain, branch or street', 'alpha');

    expect(readOrder(NAMES_BY_DISTANCE)).toEqual(['Dizengoff · 300 m', 'Yarkon · about 2 km']);
  });

  test('a build without a map shows the list', async () => {
    await openStores({ device: { isMapAvailable: false } });

    expect(readOrder(NAMES_BY_DISTANCE)).toEqual(NAMES_BY_DISTANCE);
    expect(queryControl('Map', 'radio')).toBeNull();
  });
});

describe('Branch detail', () => {
  const PRODUCT_NAMES = ['Milk 3%', 'Sliced bread', 'Instant coffee', 'Pasta'];

  test('shows the address and when the prices were updated', async () => {
    await openBranch('Beta Ramat Aviv');

    expect(getText('1 Ramat Aviv Street')).toBeOnTheScreen();
    expect(getText('Prices updated today at 06:00')).toBeOnTheScreen();
  });

  test.each([
    ['an exact point by its coordinates', 'Beta Ramat Aviv', undefined],
    ['an approximate point by its address', 'Alpha Yarkon', '1 Yarkon Street, Tel Aviv'],
  ])('navigates to %s', async (_, pinName, address) => {
    const { device } = await openBranch(pinName);

    await pressButton('Navigate');

    expect(device.getState().openedDirections).toEqual([
      expect.objectContaining({ lng: expect.closeTo(HOME.lng), address }),
    ]);
  });

  test('says when no maps app opens', async () => {
    await openBranch('Beta Ramat Aviv', { device: { shouldDirectionsFail: true } });

    await pressButton('Navigate');

    expect(getText('We couldn’t open a maps app')).toBeOnTheScreen();
  });

  test('prices the active list here and marks what is missing', async () => {
    await openBranch('Gamma Allenby', { items: [{ product: MILK, quantity: 2 }, BREAD] });

    expect(readTexts(getControl('Milk 3%'))).toContain('₪15.00');
    expect(readTexts(getControl('Sliced bread'))).toContain('Missing here');
  });

  test('says when a sync removes the branch that is open', async () => {
    const { catalogSource, device } = await openBranch('Beta Ramat Aviv');
    const catalog = createAppCatalog();
    const branches = catalog.branches.filter((branch) => branch.id !== 'beta-1');
    await catalogSource.publish({ ...catalog, branches });

    await runAndSettle(() => device.setForeground(false));
    await runAndSettle(() => device.setForeground(true));

    expect(getText('This branch is no longer listed')).toBeOnTheScreen();
  });

  test('searches the branch’s products', async () => {
    await openBranch('Beta Ramat Aviv');

    await typeText('Search this branch', 'cof');

    expect(readOrder(PRODUCT_NAMES)).toEqual(['Instant coffee']);
  });

  test('filters the branch’s products by category', async () => {
    await openBranch('Beta Ramat Aviv');

    await pressRadio('Bakery');

    expect(readOrder(PRODUCT_NAMES)).toEqual(['Sliced bread']);
  });

  test('lists the branch’s promotions', async () => {
    await openBranch('Beta Ramat Aviv');

    await pressRadio('Promotions');

    expect(readOrder(PRODUCT_NAMES).sort()).toEqual(['Instant coffee', 'Pasta']);
  });

  test('adds a product to the list', async () => {
    await openBranch('Gamma Allenby');

    await pressButton('Add Shampoo to list');

    expect(readTexts(getControl('Shampoo'))).toContain('On list: 1');
  });

  test('"I’m at this branch" sets the reference of the next scan', async () => {
    const app = await openBranch('Beta Ramat Aviv');
    await pressCheckbox('I’m at this branch');
    await pressButton('Back');
    await pressTab('Scan');

    await scanProduct(app, MILK);

    expect(getText('Your branch is the cheapest')).toBeOnTheScreen();
  });
});
