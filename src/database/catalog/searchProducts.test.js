import { createBuiltCatalog, createRecord } from '../../../dev/testing/catalogFixtures.js';
import { openSyncedPhone } from '../../../dev/testing/catalogHarness.js';

const BRANCH_IDS = ['alpha-1', 'alpha-2', 'alpha-3', 'beta-1', 'beta-2'];

/** Syncs `[name, branchCount, brand]` rows, each stocked in the first `branchCount` branches. */
async function openSearch(rows) {
  const listStock = (branchIndex) =>
    rows.flatMap(([, branchCount = 1], index) =>
      branchIndex < branchCount ? [[100 + index, 500]] : [],
    );
  const products = createRecord(rows.length, (index) => [
    100 + index,
    { name: rows[index][0], brand: rows[index][2] ?? null },
  ]);
  const prices = createRecord(BRANCH_IDS.length, (index) => [
    BRANCH_IDS[index],
    Object.fromEntries(listStock(index)),
  ]);
  const { catalog } = await openSyncedPhone(createBuiltCatalog(prices, { products }));
  return (query, options) =>
    catalog.searchProducts({ query, branchIds: BRANCH_IDS, limit: 10, ...options });
}

const getNames = (results) => results.map((product) => product.name);

test.each([
  ['any word order', 'תנובה חלב', 'חלב תנובה 3%'],
  ['prefixes', 'חל תנ', 'חלב תנובה 3%'],
  ['a final letter in a prefix', 'לחם', 'לחמניות'],
  ['niqqud', 'חָלָב', 'חלב'],
  ['a geresh for an apostrophe', 'קוטג׳', "קוטג' 5%"],
  ['no apostrophe', 'ציפס', "צ'יפס"],
  ['Latin letters in any case', 'COCA', 'Coca-Cola זירו'],
  ['a number joined to a word', 'חלב 3%', 'חלב3% בקרטון'],
  ['a spelled percent sign', 'חלב 3 אחוז', 'חלב 3%'],
  ['a typed construct form', 'תפוחי אדמה', 'תפוח אדמה לבן'],
  ['a decimal number', '1.5', 'מים 1.5ליטר'],
  ['a doubled yod', 'עגבנייה', 'עגבניה'],
  ['a doubled vav', 'ופלים', 'וופלים'],
  ['a plural', 'עגבניות', 'עגבניה'],
  ['a masculine plural', 'מלפפונים', 'מלפפון'],
  ['a singular', 'ביצה', 'ביצים L'],
  ['a construct form', 'גבינה', 'גבינת עזים'],
  ['a plural construct form', 'תפוחים', 'תפוחי עץ'],
])('matches with %s', async (_, query, name) => {
  const search = await openSearch([[name], ['אורז']]);

  expect(getNames(await search(query))).toEqual([name]);
});

test('matches the brand together with the name', async () => {
  const search = await openSearch([['במבה', 1, 'אסם'], ['במבה אחרת']]);

  expect(getNames(await search('אסם במבה'))).toEqual(['במבה']);
});

test('milk leads milk chocolate and halva, even if they are more widely stocked', async () => {
  const search = await openSearch([
    ['חלבה וניל', 5],
    ['שוקולד חלב', 5],
    ['חלב עזים', 1],
    ['חלב 3%', 4],
  ]);

  expect(getNames(await search('חלב'))).toEqual(['חלב 3%', 'חלב עזים', 'שוקולד חלב', 'חלבה וניל']);
});

test('eggs lead a more widely stocked surprise egg', async () => {
  const search = await openSearch([
    ['ביצת הפתעה', 5],
    ['ביצים L', 1],
  ]);

  expect(getNames(await search('ביצים'))).toEqual(['ביצים L', 'ביצת הפתעה']);
});

test('counts only the given branches and their chains', async () => {
  const search = await openSearch([['חלב', 5]]);

  expect(await search('חלב', { branchIds: ['beta-1', 'beta-2'] })).toMatchObject([
    { branchCount: 2, chainIds: ['beta'] },
  ]);
});

test('finds a product of the given branch behind many that it lacks', async () => {
  const common = createRecord(50, (index) => [100 + index, 500]);
  const prices = { 'alpha-1': common, 'alpha-2': common, 'alpha-3': { 999: 500 } };
  const { catalog } = await openSyncedPhone(createBuiltCatalog(prices));

  const results = await catalog.searchProducts({ query: 'מוצר', branchIds: ['alpha-3'], limit: 3 });

  expect(getNames(results)).toEqual(['מוצר 999']);
});

test('returns at most the limit', async () => {
  const search = await openSearch([
    ['חלב', 3],
    ['חלבה', 2],
    ['שוקו חלב', 1],
  ]);

  expect(await search('חלב', { limit: 2 })).toHaveLength(2);
});

test.each([
  '',
  '  ',
  '"',
  '*',
  '%',
  'NEAR(a b)',
  'x OR אורז',
  "'; DROP TABLE products",
  'terms:^-',
])('the query %p is text, and matches nothing', async (query) => {
  const search = await openSearch([['אורז']]);

  expect(await search(query)).toEqual([]);
});
