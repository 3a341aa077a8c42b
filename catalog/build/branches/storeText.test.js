import { CHAINS } from '../../chains.js';
import { cleanAddress, cleanBranchName, isPhysicalStore } from './storeText.js';

test.each([
  ['carrefour', 'קרפור סיטי  לב דיזנגוף (1090)', 'סיטי לב דיזנגוף'],
  ['be', 'BE אלונים- טבעון', 'אלונים - טבעון'],
  ['mahsanei-hashuk', '20 להבים', 'להבים'],
  ['yellow', 'נווה צדק - שם המפעיל', 'נווה צדק'],
])('cleans the %s branch name "%s"', (chainId, name, expected) => {
  const chain = CHAINS.find(({ id }) => id === chainId);
  expect(cleanBranchName({ name, storeNumber: 20 }, chain)).toBe(expected);
});

test.each([
  ['17 יצחק שמיר', 'יצחק שמיר 17'],
  ['יפת 0', 'יפת'],
  ['היהלומים 4 |www.example.com|', 'היהלומים 4'],
  ['unknown', ''],
])('cleans the address "%s"', (address, expected) => {
  expect(cleanAddress(address)).toBe(expected);
});

test.each([
  [2, 'מרכז', false],
  [1, 'וולט חיפה', false],
  [1, 'גדרה פיק אפ', false],
  [3, 'חיפה', true],
  [null, 'חיפה', true],
])('store type %s named "%s" is physical: %s', (storeType, name, expected) => {
  expect(isPhysicalStore({ storeType, name })).toBe(expected);
});
