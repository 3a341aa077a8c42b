import { createChainItem } from '../../../dev/testing/feedFixtures.js';
import { createProducts } from './createProducts.js';

function mergeItems(...fieldSets) {
  const items = fieldSets.map(createChainItem);
  return createProducts([{ barcode: '7290000176420', produceId: null, items }])[0];
}

describe('name', () => {
  test('a complete name is preferred to a cut one that more chains use', () => {
    const cutName = { name: 'חתיכות פילה דג הרינג', isTruncated: true };
    const name = 'חתיכות פילה דג הרינג מלוח 260 גרם';
    expect(mergeItems(cutName, cutName, { name }).name).toBe(name);
  });

  test('full words are preferred to abbreviations', () => {
    expect(mergeItems({ name: 'מ.עשיר עוף איטר.קנור' }, { name: 'מרק עשיר עוף קנור' }).name).toBe(
      'מרק עשיר עוף קנור',
    );
  });

  test('a seasonal label that few chains give is not shown', () => {
    const plain = { name: 'במבה 80 גרם' };
    expect(mergeItems({ name: 'חטיף במבה קלאסית כשר לפסח' }, plain, plain).name).toBe(plain.name);
  });

  test('a multipack is named as one', () => {
    expect(
      mergeItems(
        { name: 'מים מינרליים מי עדן 500 מ"ל' },
        { name: 'שישיית מי עדן 500 מ"ל' },
        { name: 'מארז מים מי עדן' },
      ).name,
    ).toMatch(/שישיית|מארז/);
  });

  test('Hebrew is preferred', () => {
    expect(mergeItems({ name: 'Heinz tomato ketchup' }, { name: 'קטשופ היינץ' }).name).toBe(
      'קטשופ היינץ',
    );
  });

  test('ASCII quotes become Hebrew punctuation', () => {
    expect(mergeItems({ name: `ג'ל כביסה 750 מ"ל` }).name).toBe('ג׳ל כביסה 750 מ״ל');
  });

  test('a product that no chain names is left out', () => {
    expect(mergeItems({ names: [] })).toBeUndefined();
  });
});

describe('brand', () => {
  test.each(['לא ידוע', ',', 'Unknown', '---', ''])('"%s" is a placeholder', (manufacturer) => {
    expect(mergeItems({ manufacturer }).brand).toBeNull();
  });

  test('the legal form is removed', () => {
    expect(mergeItems({ manufacturer: 'אסם השקעות בע"מ' }).brand).toBe('אסם');
  });

  test('a brand in the name is preferred to the distributor', () => {
    const distributed = { name: 'מרק עוף קנור', manufacturer: 'יוניליוור' };
    expect(
      mergeItems(distributed, distributed, { name: 'מרק עוף', manufacturer: 'קנור' }).brand,
    ).toBe('קנור');
  });
});

describe('unit size', () => {
  test.each([
    ['the name outweighs the field', [{ name: 'פרסיל 2.5 ליטר', unitSize: '3 l' }], '2.5 l'],
    [
      'the majority decides',
      [{ unitSize: '200 g' }, { unitSize: '200 g' }, { unitSize: '50 g' }],
      '200 g',
    ],
    ['a protein content is not a size', [{ name: 'דנונה פרו 20 גרם', unitSize: '20 g' }], null],
    [
      'a protein content gives way to the field',
      [{ name: 'משקה 42 גרם חלבון', unitSize: '350 ml' }],
      '350 ml',
    ],
    ['a protein bar keeps its weight', [{ name: 'חטיף 20 גרם חלבון 60 גרם' }], '60 g'],
    ['a capacity is not a size', [{ name: 'סיר אלומיניום 5.3 ליטר', medianPrice: 9900 }], null],
    ['syrup is not a pot', [{ name: 'סירופ פטל 750 מ"ל' }], '750 ml'],
    [
      'a size too large for the price gives none',
      [{ name: 'דוריטוס', unitSize: '8 kg', medianPrice: 390 }],
      null,
    ],
    [
      'a name far from the majority gives none',
      [
        { name: 'שמן זרעי ענבים 12 ליטר', unitSize: '1.2 l', medianPrice: 2990 },
        { name: 'שמן', unitSize: '1.2 l', medianPrice: 2990 },
      ],
      null,
    ],
    ['a tie gives none', [{ unitSize: '200 g' }, { unitSize: '50 g' }], null],
    ['a weight range is not a size', [{ name: 'חיתולים 9-14 ק"ג' }], null],
    ['a multipack is ambiguous', [{ name: 'שישיית בירה 330 מ"ל', unitSize: '330 ml' }], null],
    ['a confirmed total is used', [{ name: 'בירה 6*330 מ"ל', unitSize: '1.98 l' }], '1.98 l'],
    [
      'a wholesale case count is not multiplied',
      [{ name: 'אטריות 8*350 גרם', unitSize: '350 g' }],
      null,
    ],
  ])('%s', (_, fieldSets, expected) => {
    expect(mergeItems(...fieldSets).unitSize).toBe(expected);
  });
});

describe('default category', () => {
  test('is set when the classifier is confident', () => {
    expect(mergeItems({ name: 'גבינה לבנה 5%' }).defaultCategory).toBe('dairy_eggs');
  });

  test('is null otherwise', () => {
    expect(mergeItems({ name: 'XQZ 9000' }).defaultCategory).toBeNull();
  });
});
