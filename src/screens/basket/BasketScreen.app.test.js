import { screen } from '@testing-library/react-native';
import {
  BREAD,
  getControl,
  getText,
  MILK,
  OIL,
  pressButton,
  pressRadio,
  queryText,
  readOrder,
  readRows,
  readTexts,
  renderApp,
  SAFFRON,
  SHAMPOO,
} from '../../../dev/testing/app/index.js';

const SPLIT_TITLE = 'Split between two branches';

async function openBasket(items) {
  await renderApp({ tab: 'List', items });
  await pressButton('Compare totals');
}

const readBranchTotals = () => readRows('branch-total');

const readBranchNames = () =>
  readBranchTotals().map((texts) => texts.find((text) => text.includes(' · ')).split(' · ')[0]);

describe('branch totals', () => {
  test('are ordered by missing count, then total, then distance', async () => {
    await openBasket([MILK, BREAD]);

    expect(readBranchNames()).toEqual(['Ramat Aviv', 'Dizengoff', 'Yarkon', 'Allenby']);
  });

  test('can be ordered by distance', async () => {
    await openBasket([MILK, BREAD]);

    await pressRadio('By distance');

    expect(readBranchNames()).toEqual(['Dizengoff', 'Allenby', 'Yarkon', 'Ramat Aviv']);
  });

  test('show the distance, the priced count, the total and the difference', async () => {
    await openBasket([MILK, BREAD]);

    expect(readBranchTotals()[1]).toEqual(
      expect.arrayContaining(['Alpha', 'Dizengoff · 300 m', '2 of 2 priced', '₪14.90', '+₪0.50']),
    );
  });

  test('mark a lower total that lacks items as partial, with the date of old prices', async () => {
    await openBasket([MILK, BREAD]);

    expect(readBranchTotals().at(-1)).toEqual(
      expect.arrayContaining(['₪7.50', '1 missing', 'partial basket', 'Updated 5 Jan']),
    );
  });

  test('never show ₪0.00 for a branch that prices nothing', async () => {
    await openBasket([BREAD]);

    expect(readBranchTotals().at(-1)).toEqual(expect.arrayContaining(['Gamma', 'No price']));
    expect(queryText('₪0.00')).toBeNull();
  });

  test('state that custom items are unpriced', async () => {
    await openBasket([MILK, { name: 'Candles' }]);

    expect(getText('1 unpriced item isn’t in these totals')).toBeOnTheScreen();
  });

  test('open Branch detail', async () => {
    await openBasket([MILK]);

    await pressButton('Dizengoff · 300 m');

    expect(getControl('Alpha Dizengoff', 'heading')).toBeOnTheScreen();
  });
});

test('a list of only custom items offers to match products', async () => {
  await openBasket([{ name: 'Candles' }]);

  expect(getText('Nothing to compare yet')).toBeOnTheScreen();
  expect(getControl('Match products')).toBeOnTheScreen();
});

test('a rare item that decides the winner is named, with the cheapest branch without it', async () => {
  await openBasket([MILK, SAFFRON]);

  expect(
    getText(
      'Without Saffron, Beta Ramat Aviv is cheapest at ₪5.90, which saves ₪1.00 on the rest.',
    ),
  ).toBeOnTheScreen();
});

describe('a split between two branches', () => {
  const createItems = (milkQuantity) => [OIL, { product: MILK, quantity: milkQuantity }];

  test('is not offered for a saving under ₪5', async () => {
    await openBasket(createItems(4));

    expect(screen.getByTestId('cheapest-branch')).toBeOnTheScreen();
    expect(queryText(SPLIT_TITLE)).toBeNull();
  });

  test('is offered for a saving of ₪5', async () => {
    await openBasket(createItems(5));

    expect(readTexts(getControl(SPLIT_TITLE))).toContain('Saves another ₪5.00');
  });

  test('is offered when it covers more items', async () => {
    await openBasket([BREAD, SHAMPOO]);

    expect(getText('Gets 1 more product on your list')).toBeOnTheScreen();
  });

  test('says what to buy where', async () => {
    await openBasket(createItems(5));

    await pressButton(SPLIT_TITLE);

    const outline = ['₪59.50', 'Alpha', 'Olive oil', 'Beta', 'Milk 3%'];
    expect(readOrder(outline)).toEqual(outline);
  });
});
