import fc from 'fast-check';
import { cleanName, isNonProduct } from './cleanName.js';
import { createNameReader } from './truncation.js';

test.each([
  ['סנו ריצפז יסמין2ליטר', 'סנו ריצפז יסמין 2 ליטר'],
  ["חמאה  82.5% רושן 200ג'", 'חמאה 82.5% רושן 200 גרם'],
  ['*מבצע* ג`ל כביסה 750 מ``ל', 'ג\'ל כביסה 750 מ"ל'],
  ['קוקה קולה 1.5 ליטר פיקדון', 'קוקה קולה 1.5 ליטר'],
  ['פטריות חתוכות 290 גרם (8)', 'פטריות חתוכות 290 גרם'],
  ['דאב - סבון ידיים', 'דאב סבון ידיים'],
  ['בירה 6*330 מל', 'בירה 6*330 מ"ל'],
  ['בננה.', 'בננה'],
  ['גבינה לבנה 5% "שטראוס" - מוצר בפיקוח', 'גבינה לבנה 5% שטראוס'],
  ['אסם קרם קרקר 250 גרם אסם', 'אסם קרם קרקר 250 גרם'],
  ['לא ידוע', ''],
  ['12345', ''],
])('cleans "%s"', (rawName, expected) => {
  expect(cleanName(rawName)).toBe(expected);
});

test('a cleaned name has single spaces and no padding', () => {
  const unit = fc.constantFrom(...'אבגלמ aZ12%*()-.,/\'"`');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (rawName) => {
      expect(cleanName(rawName)).not.toMatch(/^\s|\s$|\s\s/);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  'פיקדון שישייה',
  'החזרת פיקדון 1.20',
  'אריזת פקדון',
  'דמי משלוח',
  'משלוח',
  'קופון 15 שח הנחה',
  'זיכוי אריזה',
  'תו קניה',
  'כללי',
])('"%s" is not a product', (name) => {
  expect(isNonProduct(name)).toBe(true);
});

test.each(['משלוח מנות לפורים', 'נוזל לניקוי כללי', 'עוגיות עיגולים'])(
  '"%s" is a product',
  (name) => {
    expect(isNonProduct(name)).toBe(false);
  },
);

describe('in a chain that cuts names at 20 characters', () => {
  const readName = createNameReader([...Array(30).fill('א'.repeat(20)), 'שמפו רגיל גדול']);

  test.each([
    ['שוקולד בלונדי קרם אג', 'שוקולד בלונדי קרם'],
    ['ריצפז פרש יסמין 2 לי', 'ריצפז פרש יסמין'],
    ['מרק עשיר עוף עם אטרי', 'מרק עשיר עוף עם אטרי…'],
    ['שמפו דאב לשיער רגיל', 'שמפו דאב לשיער רגיל'],
    ['חטיף תירס אפוי בטעם', 'חטיף תירס אפוי'],
    ['רוטב עגבניות 300 גרם', 'רוטב עגבניות 300 גרם'],
  ])('"%s" is shown as "%s"', (rawName, text) => {
    expect(readName(rawName)).toEqual({ text, isTruncated: true });
  });

  test('a shorter name is complete', () => {
    expect(readName('קפה נמס').isTruncated).toBe(false);
  });
});
