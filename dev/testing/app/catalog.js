import { createBuiltCatalog } from '../catalogFixtures.js';

/** Noon in Israel on 10 January. */
export const START_TIME = Date.parse('2027-01-10T10:00:00Z');

export const HOME = { label: 'תל אביב-יפו', labelEn: 'Tel Aviv', lat: 32.0809, lng: 34.7806 };
export const HAIFA_POSITION = { lat: 32.8, lng: 35 };

const KM_PER_LAT_DEGREE = 111.3;

const createProduct = (barcode, name, defaultCategory, fields) => ({
  barcode,
  name,
  defaultCategory,
  ...fields,
});

export const MILK = createProduct('7290000000015', 'Milk 3%', 'dairy_eggs', {
  brand: 'Tnuva',
  unitSize: '1 l',
});
export const BREAD = createProduct('7290000000022', 'Sliced bread', 'bakery');
export const COFFEE = createProduct('7290000000039', 'Instant coffee', 'drinks');
export const PASTA = createProduct('7290000000046', 'Pasta', 'dry_goods');
export const RICE = createProduct('7290000000053', 'Rice', 'dry_goods');
export const OIL = createProduct('7290000000060', 'Olive oil', 'dry_goods');
export const SAFFRON = createProduct('7290000000077', 'Saffron', 'dry_goods');
export const SHAMPOO = createProduct('7290000000084', 'Shampoo', 'personal_care');
export const TAHINI = createProduct('7290000000091', 'Tahini', 'dry_goods');
export const COLA = createProduct('50000463916', 'Coca-Cola זירו 1.5 ליטר', 'drinks');
export const TOMATO = createProduct('produce:tomato', 'Tomatoes', 'produce', { isWeighted: true });
export const GOAT_MILK = createProduct('7290000000107', 'Goat milk', 'dairy_eggs');

export const UNKNOWN_BARCODE = '8997035001428';

const SALE = { bundlePrice: 800, endsAt: '2027-01-11T21:59:00.000Z' };
const THREE_FOR_15 = { bundleQuantity: 3, bundlePrice: 1500 };
const CLUB_PRICE = { bundlePrice: 500, condition: 'club' };

const CHAINS = [
  { id: 'alpha', name: 'אלפא', nameEn: 'Alpha', colour: '#1B5FAA', chainType: 'supermarket' },
  { id: 'beta', name: 'בטא', nameEn: 'Beta', colour: '#B3263E', chainType: 'discount' },
  { id: 'gamma', name: 'גמא', nameEn: 'Gamma', colour: '#2E7D32', chainType: 'pharmacy' },
];

const getPositionNorthOfHome = (distanceKm) => ({
  lat: HOME.lat + distanceKm / KM_PER_LAT_DEGREE,
  lng: HOME.lng,
});

// The first four are within 5 km of HOME.
const BRANCHES = {
  'alpha-1': { name: 'Dizengoff', ...getPositionNorthOfHome(0.3) },
  'gamma-1': {
    name: 'Allenby',
    ...getPositionNorthOfHome(-1.2),
    priceUpdatedAt: '2027-01-05T04:00:00.000Z',
  },
  'alpha-2': { name: 'Yarkon', ...getPositionNorthOfHome(2), locationPrecision: 'locality' },
  'beta-1': { name: 'Ramat Aviv', ...getPositionNorthOfHome(3.5) },
  'beta-2': { name: 'Glilot', ...getPositionNorthOfHome(5.5) },
  'alpha-3': { name: 'Carmel', ...HAIFA_POSITION, city: 'Haifa' },
};

const ALPHA_PRICES = [
  [MILK, 690],
  [BREAD, 800],
  [COFFEE, 900],
  [PASTA, 600],
  [RICE, 1000, CLUB_PRICE],
  [OIL, 3000],
  [COLA, 850],
  [TOMATO, 790],
];

/** Each entry is `[product, price in agorot, ...promotions]`. */
const PRICES = {
  'alpha-1': [...ALPHA_PRICES, [SAFFRON, 2000]],
  'alpha-2': ALPHA_PRICES,
  'alpha-3': [[MILK, 650]],
  'beta-1': [
    [MILK, 590],
    [BREAD, 850],
    [COFFEE, 1000, SALE],
    [PASTA, 700, THREE_FOR_15],
    [RICE, 900],
    [OIL, 4500],
    [GOAT_MILK, 1290],
  ],
  'beta-2': [
    [MILK, 490],
    [TAHINI, 1190],
  ],
  'gamma-1': [
    [MILK, 750],
    [SHAMPOO, 1500],
  ],
};

/** Returns the BuiltCatalog of the rendered tests. `changedPrices` replaces branches of PRICES. */
export function createAppCatalog(changedPrices = {}) {
  const branchEntries = Object.entries({ ...PRICES, ...changedPrices });
  const pricesByBranch = branchEntries.map(([branchId, entries]) => [
    branchId,
    Object.fromEntries(entries.map(([product, ...terms]) => [product.barcode, terms])),
  ]);
  const products = branchEntries.flatMap(([, entries]) =>
    entries.map(([product]) => [product.barcode, product]),
  );
  const catalog = createBuiltCatalog(Object.fromEntries(pricesByBranch), {
    products: Object.fromEntries(products),
    chains: CHAINS,
  });
  const branches = catalog.branches.map((branch) => ({
    ...branch,
    address: `1 ${BRANCHES[branch.id].name} Street`,
    city: 'Tel Aviv',
    locationPrecision: 'house',
    ...BRANCHES[branch.id],
  }));
  return { ...catalog, branches };
}
