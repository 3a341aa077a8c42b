import { computeCheckDigit } from '../../../core/barcode.js';
import { createChainItem } from '../../../dev/testing/feedFixtures.js';
import { assignBarcodes } from './assignBarcodes.js';

function getBarcodes(...fieldSets) {
  const items = fieldSets.map(createChainItem);
  const groups = assignBarcodes(items);
  return items.map((item) => groups.find((group) => group.items.includes(item)).barcode);
}

function createShortCodes(count, isValid) {
  return Array.from({ length: count }, (_, index) => {
    const payload = String(50_000 + index);
    const checkDigit = Number(computeCheckDigit(`7290000${payload}`));
    return { chainId: 'victory', code: payload + ((checkDigit + (isValid ? 0 : 1)) % 10) };
  });
}

test('a barcode is shared between chains', () => {
  expect(getBarcodes({}, { chainId: 'victory' })).toEqual(['7290000176420', '7290000176420']);
});

test.each([
  ['a short code', '1501'],
  ['a code padded to look like a barcode', '7290000000107'],
  ['a code with a wrong check digit', '7290000176421'],
  ['an in-store label', '2000000000008'],
])('%s stays inside its chain', (_, code) => {
  expect(getBarcodes({ code }, { chainId: 'victory', code })).toEqual([
    `rami-levy:${code}`,
    `victory:${code}`,
  ]);
});

describe('shortened codes', () => {
  const shortened = { chainId: 'victory', code: '176420' };

  test('are expanded when most of the chain passes the check digit', () => {
    expect(getBarcodes(shortened, ...createShortCodes(12, true))[0]).toBe('7290000176420');
  });

  test('are not expanded when the chain passes at chance level', () => {
    expect(getBarcodes(shortened, {}, ...createShortCodes(12, false))[0]).toBe('victory:176420');
  });

  test('are not expanded to a barcode that names another product', () => {
    const barcodes = getBarcodes(
      { ...shortened, name: 'שקית נשיאה' },
      {},
      ...createShortCodes(12, true),
    );
    expect(barcodes[0]).toBe('victory:176420');
  });
});

test('a chain that uses a barcode for another product is kept apart', () => {
  const barcodes = getBarcodes(
    {},
    { chainId: 'keshet' },
    { chainId: 'victory', name: 'מחבת', medianPrice: 2500 },
  );
  expect(barcodes).toEqual(['7290000176420', '7290000176420', 'victory:7290000176420']);
});

test('a name in another language at a similar price is the same product', () => {
  expect(getBarcodes({}, { chainId: 'victory', name: 'Instant coffee' })[1]).toBe('7290000176420');
});

test('a price per kilogram is not compared with prices per package', () => {
  const barcodes = getBarcodes(
    {},
    { chainId: 'keshet' },
    { chainId: 'victory', isWeighted: true, medianPrice: 2500 },
  );
  expect(barcodes[2]).toBe('victory:7290000176420');
});

describe('loose produce', () => {
  const weighted = { code: '1501', isWeighted: true };

  test.each([
    ['עגבניה', 'tomato'],
    ['עגבנייה ישראל', 'tomato'],
    ['עגבניות בתפזורת', 'tomato'],
    ['תפו"א אדום', 'red-potato'],
    ['תפוח עץ מוזהב 65', 'golden-apple'],
    ['בצל סגול תוצרת הולנד', 'red-onion'],
  ])('%s is %s', (name, produceId) => {
    expect(getBarcodes({ ...weighted, name })).toEqual([`produce:${produceId}`]);
  });

  test.each(['עגבניות שרי', 'מלפפון אורגני', 'גזר ארוז', 'מנגו מיובש'])(
    '%s stays apart',
    (name) => {
      expect(getBarcodes({ ...weighted, name })).toEqual(['rami-levy:1501']);
    },
  );

  test('an item priced per piece stays apart', () => {
    expect(getBarcodes({ code: '1501', name: 'כרובית' })).toEqual(['rami-levy:1501']);
  });

  test('a deli salad under the bare name stays apart', () => {
    const beet = { ...weighted, name: 'סלק', medianPrice: 390 };
    const barcodes = getBarcodes({ ...beet, code: '9', medianPrice: 4500 }, beet, {
      ...beet,
      chainId: 'keshet',
    });
    expect(barcodes[0]).toBe('rami-levy:9');
  });
});
