import { createFormatters, formatBranchAddress } from './createFormatters.js';
import { createI18n } from './createI18n.js';

const NOW = Date.parse('2027-01-10T10:00:00Z');

const english = createFormatters(createI18n('en').t, 'en');
const hebrew = createFormatters(createI18n('he').t, 'he');

const toPlainText = (text) => text.replace(/[\u2066-\u2069]/g, '').replaceAll('\u00a0', ' ');

describe('prices', () => {
  test.each([
    [5, '₪0.05'],
    [590, '₪5.90'],
    [123456789, '₪1,234,567.89'],
    [-150, '−₪1.50'],
  ])('%i agorot is %s, isolated left to right in Hebrew', (agorot, expectedText) => {
    expect(hebrew.formatPrice(agorot)).toBe(`\u2066${expectedText}\u2069`);
  });

  test('an increase keeps its sign inside the isolate', () => {
    expect(hebrew.formatPriceIncrease(50)).toBe('\u2066+₪0.50\u2069');
  });

  test.each(['100g', '100ml', 'unit', 'm', 'kg'])('a price per %s has a Hebrew text', (basis) => {
    expect(toPlainText(hebrew.formatUnitPrice({ price: 59, basis }))).toMatch(/^₪0\.59 ל/);
  });
});

test.each([
  [0, 'house', '10 m'],
  [304, 'house', '300 m'],
  [996, 'house', '1.0 km'],
  [3460, 'street', '3.5 km'],
  [200, 'locality', 'about 1 km'],
  [3460, 'locality', 'about 3 km'],
])('%i metres at %s precision is %s', (distanceMeters, locationPrecision, expectedText) => {
  const text = english.formatDistance({ distanceMeters, locationPrecision });

  expect(toPlainText(text)).toBe(expectedText);
});

describe('dates', () => {
  test('follow Israel’s time zone', () => {
    expect(english.formatDate('2027-01-09T22:30:00Z', NOW)).toBe('10 January');
  });

  test('have Hebrew month names in Hebrew', () => {
    expect(hebrew.formatDate('2027-01-09T12:00:00Z', NOW)).toBe('9 בינואר');
  });

  test('a date over half a year ago has its year', () => {
    expect(english.formatDate('2022-11-02T08:00:00Z', NOW)).toBe('2 November 2022');
  });

  test.each([
    ['2027-01-31T12:00:00Z', '31.1'],
    ['2027-12-31T12:00:00Z', '31.12.2027'],
  ])('the short form of %s is %s', (isoTime, expectedText) => {
    expect(hebrew.formatShortDate(isoTime, NOW)).toBe(expectedText);
  });

  test.each([
    ['2027-01-09T22:05:00Z', 'today at 00:05'],
    ['2027-01-09T21:55:00Z', '9 January, 23:55'],
  ])('the time %s is "%s"', (isoTime, expectedText) => {
    expect(toPlainText(english.formatDateTime(isoTime, NOW))).toBe(expectedText);
  });
});

describe('product sizes', () => {
  test.each([
    [{ unitSize: '1.5 l' }, '1.5 ליטר'],
    [{ unitSize: '500 g' }, '500 גרם'],
    [{ unitSize: '1 kg', isWeighted: true }, 'לפי משקל'],
    [{ unitSize: 'מארז' }, 'מארז'],
  ])('%j is %s', (product, expectedText) => {
    expect(toPlainText(hebrew.formatProductSize(product))).toBe(expectedText);
  });

  test.each([null, '1 unit'])('%s has no text', (unitSize) => {
    expect(hebrew.formatProductSize({ unitSize })).toBeNull();
  });
});

test('a chain without an English name keeps its Hebrew one', () => {
  expect(english.formatChainName({ name: 'אלפא' })).toBe('אלפא');
});

test('an address without a street is the city alone', () => {
  expect(formatBranchAddress({ address: '', city: 'חיפה' })).toBe('חיפה');
});

test('a size that the name states is not repeated in the details', () => {
  const product = { name: 'מסטיק 64 גרם', brand: 'אורביט', unitSize: '64 g' };
  expect(toPlainText(hebrew.formatProductDetails(product))).toBe('אורביט');
});
