import fc from 'fast-check';
import { CATEGORIES } from '../categories.js';
import { MAX_ITEM_NAME_LENGTH } from '../limits.js';
import { classifyItem } from './classifyItem.js';

function expectCategory(name, expectedCategory) {
  expect(classifyItem(name).category).toBe(expectedCategory);
}

describe('head noun', () => {
  test.each([
    ['שוקולד חלב', 'snacks'],
    ['מיץ אשכוליות', 'drinks'],
    ['אשכוליות למיץ', 'produce'],
  ])('comes first in Hebrew: %s', expectCategory);

  test.each([
    ['chocolate milk', 'dairy_eggs'],
    ['milk chocolate', 'snacks'],
    ['carrot soup', 'dry_goods'],
  ])('comes last in English: %s', expectCategory);

  test.each([
    ['cheese for pasta', 'dairy_eggs'],
    ['yogurt with granola', 'dairy_eggs'],
  ])('precedes an English preposition: %s', expectCategory);

  test.each([
    ['חלב גוף', 'personal_care'],
    ['חלב קוקוס', 'dry_goods'],
    ['peanut butter', 'dry_goods'],
  ])('yields to a fixed compound: %s', expectCategory);

  test.each([
    ['יופלה אפרסק', 'dairy_eggs'],
    ['פיירי לימון', 'cleaning'],
  ])('is not the flavour that follows a brand: %s', expectCategory);

  test.each([
    ['מרכך סגול לכביסה', 'cleaning'],
    ['מרכך סגול לשיער', 'personal_care'],
  ])('takes the category of its purpose when it is generic: %s', expectCategory);
});

describe('precedence', () => {
  test.each(['סבון לתינוק', 'עוגיות מטרנה', 'infant cereal'])('%s is for a baby', (name) => {
    expectCategory(name, 'baby');
  });

  test.each(['טונה לחתולים', 'dog shampoo'])('%s is for an animal', (name) => {
    expectCategory(name, 'other');
  });

  test('a hot dog is not for an animal', () => {
    expectCategory('hot dogs', 'meat_fish');
  });

  test.each(['תרד קפוא', 'כנפיים קפואות', 'frozen mango'])('%s is frozen', (name) => {
    expectCategory(name, 'frozen');
  });

  test.each(['חצילים כבושים', 'קופסת אפונה', 'canned peaches'])('%s is preserved', (name) => {
    expectCategory(name, 'dry_goods');
  });

  test('a factory-packed schnitzel is frozen', () => {
    expectCategory('שניצל עוף 700 גרם', 'frozen');
  });

  test('a weight typed before a cut leaves it fresh', () => {
    expectCategory('700 גרם שניצל עוף', 'meat_fish');
  });

  test('sweet corn marked fresh is produce', () => {
    expectCategory('תירס מתוק טרי', 'produce');
  });

  test('dried fruit is a snack', () => {
    expectCategory('אננס מיובש', 'snacks');
  });

  test('a dried herb is a spice', () => {
    expectCategory('שמיר מיובש', 'dry_goods');
  });

  test("children's shampoo is a baby product", () => {
    expectCategory('שמפו לילדים', 'baby');
  });

  test("children's toothpaste is personal care", () => {
    expectCategory('משחת שיניים לילדים', 'personal_care');
  });
});

describe('spelling', () => {
  test.each([
    ['קישואים', 'produce'],
    ['raspberries', 'produce'],
  ])('reads a plural: %s', expectCategory);

  test('reads the Hebrew definite article', () => {
    expectCategory('היוגורט', 'dairy_eggs');
  });

  test.each(['חָלָב', '\u200fחלב ', '3 חלב 1%', 'חלב1ליטר', '🥛 MILK!'])(
    'ignores marks, quantities and case: %s',
    (name) => expectCategory(name, 'dairy_eggs'),
  );

  test.each([
    ['מארז זוג משחת שינ', 'personal_care'],
    ['מבצע מארז שלישייה דאודור', 'personal_care'],
  ])('completes a truncated name: %s', expectCategory);

  test('reads an abbreviation', () => {
    expectCategory('גב.עיזים בזיליקום', 'dairy_eggs');
  });

  test('separates joined words', () => {
    expectCategory('יוגורטאפרסק', 'dairy_eggs');
  });

  test.each([
    ['מלפפנים', 'produce'],
    ['פסתרמה', 'meat_fish'],
    ['shmapoo', 'personal_care'],
  ])('corrects a typo: %s', expectCategory);

  test('corrects a head noun that follows a known word', () => {
    expectCategory('orange juce', 'drinks');
  });

  test('keeps מלווח apart from מלוח', () => {
    expect(classifyItem('מלווח').category).not.toBe(classifyItem('מלוח').category);
  });
});

describe('confidence', () => {
  test('a known product is confident', () => {
    expect(classifyItem('אורז בסמטי 1 ק"ג')).toEqual({ category: 'dry_goods', isConfident: true });
  });

  test('a corrected name is not confident', () => {
    expect(classifyItem('shmapoo').isConfident).toBe(false);
  });

  test('a product sold in two aisles is not confident', () => {
    expect(classifyItem('טחינה').isConfident).toBe(false);
  });

  test('a fruit beside an unknown word is not confident', () => {
    expect(classifyItem('זמבלולו מנגו').isConfident).toBe(false);
  });

  test.each(['', '   ', '12345', 'zzqqxx', 'constructor', 'молоко'])(
    'unrecognized text "%s" is other, without confidence',
    (name) => expect(classifyItem(name)).toEqual({ category: 'other', isConfident: false }),
  );
});

test('ignores text past the item name limit', () => {
  expectCategory(`${'1'.repeat(MAX_ITEM_NAME_LENGTH)} milk`, 'other');
});

test('answers any text with a category of the fixed set', () => {
  const nameArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'אבהוילמתםן aeist%.') }),
  );
  fc.assert(
    fc.property(nameArbitrary, (name) => CATEGORIES.includes(classifyItem(name).category)),
    { seed: 1, numRuns: 300 },
  );
});
