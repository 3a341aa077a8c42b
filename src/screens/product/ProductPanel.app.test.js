import {
  BREAD,
  COFFEE,
  getControl,
  getField,
  getText,
  HOUR_MS,
  matchText,
  MILK,
  PASTA,
  pressBackButton,
  pressButton,
  pressRadio,
  pressTab,
  queryText,
  readQuantity,
  readRows,
  renderApp,
  RICE,
  scanProduct,
  SHAMPOO,
  TAHINI,
  toggleChain,
  UNKNOWN_BARCODE,
} from '../../../dev/testing/app/index.js';

async function openPanel(product, options) {
  const app = await renderApp(options);
  await scanProduct(app, product);
  return app;
}

const readOffers = () => readRows('offer-row');
const readOfferChains = () => readOffers().map(([chainName]) => chainName);

async function markCurrentBranch(branchText) {
  await pressButton('In a store? Compare against it');
  await pressRadio(branchText);
}

describe('the answer', () => {
  test('gives the brand, the size, the saving and the price range', async () => {
    await openPanel(MILK);

    expect(getText('Tnuva · 1 L')).toBeOnTheScreen();
    expect(getText('Save ₪1.00 vs. the nearest branch')).toBeOnTheScreen();
    expect(getField(matchText('Prices range from ₪5.90 to ₪7.50'))).toBeOnTheScreen();
  });

  test('measures the saving against the branch that the shopper is at', async () => {
    await openPanel(MILK);

    await markCurrentBranch('Allenby · 1.2 km');

    expect(getText('Save ₪1.60 vs. your branch')).toBeOnTheScreen();
  });

  test('says when the shopper’s branch does not sell the product', async () => {
    await openPanel(BREAD);

    await markCurrentBranch('Allenby · 1.2 km');

    expect(getText('3 branches · Not sold at your branch')).toBeOnTheScreen();
  });
});

describe('branch rows', () => {
  test('show the chain, the branch, the distance, the price and the unit price', async () => {
    await openPanel(MILK);

    expect(readOffers()[0]).toEqual(
      expect.arrayContaining(['Beta', 'Ramat Aviv · 3.5 km', '₪5.90', '₪0.59 / 100 ml']),
    );
  });

  test('of one chain with one price collapse into the nearest until expanded', async () => {
    await openPanel(MILK);
    expect(queryText('Yarkon · about 2 km')).toBeNull();

    await pressButton('1 more at this price');

    expect(getText('Yarkon · about 2 km')).toBeOnTheScreen();
  });

  test('show the date of prices that are more than 3 days old', async () => {
    await openPanel(MILK);

    const datedOffers = readOffers().filter((texts) => texts.join().includes('Updated'));

    expect(datedOffers).toEqual([expect.arrayContaining(['Gamma', 'Updated 5 Jan'])]);
  });

  test('open Branch detail, and going back returns to the panel', async () => {
    await openPanel(MILK);

    await pressButton('Ramat Aviv · 3.5 km');
    expect(getControl('Beta Ramat Aviv', 'heading')).toBeOnTheScreen();

    await pressBackButton();
    expect(getControl('Milk 3%', 'heading')).toBeOnTheScreen();
  });
});

describe('promotions', () => {
  test('a sale shows its price, the regular price and its end date', async () => {
    await openPanel(COFFEE);

    expect(readOffers()[0]).toEqual(expect.arrayContaining(['₪8.00', 'Sale · until 11 Jan']));
    expect(getField(matchText('Regular price ₪10.00'))).toBeOnTheScreen();
  });

  test('a sale that has ended stops applying offline', async () => {
    await openPanel(COFFEE, { elapsedMs: 40 * HOUR_MS, device: { isOnline: false } });

    expect(readOfferChains()).toEqual(['Alpha', 'Beta']);
    expect(readOffers()[1]).toContain('₪10.00');
  });

  test('reaching a bundle’s quantity changes the totals and the order', async () => {
    await openPanel(PASTA);
    await pressButton('Increase quantity');
    expect(readOfferChains()).toEqual(['Alpha', 'Beta']);

    await pressButton('Increase quantity');

    expect(readOffers()).toEqual([
      expect.arrayContaining(['Beta', '3 for ₪15.00', '₪15.00']),
      expect.arrayContaining(['Alpha', '₪18.00']),
    ]);
  });

  test('a club price is labelled and changes neither the price nor the order', async () => {
    await openPanel(RICE);

    expect(readOffers()).toEqual([
      expect.arrayContaining(['Beta', '₪9.00']),
      expect.arrayContaining(['Alpha', '₪10.00', '₪5.00 · club members']),
    ]);
  });
});

describe('adding', () => {
  test('the quantity cannot go below 1', async () => {
    await openPanel(MILK);

    expect(getControl('Decrease quantity')).toBeDisabled();
  });

  test('a listed product’s quantity is capped at 99', async () => {
    await openPanel(MILK, { items: [{ product: MILK, quantity: 98 }] });
    await pressButton('Increase quantity');

    await pressButton('Add to list');

    await pressTab('List');
    expect(readQuantity('Milk 3%')).toBe(99);
  });

  test('an unknown product needs a name', async () => {
    await openPanel({ barcode: UNKNOWN_BARCODE });

    await pressButton('Add to list');

    expect(getText('Type a name first.')).toBeOnTheScreen();
  });
});

describe('without prices in range', () => {
  test('a product that is sold further out offers the radius that reaches it', async () => {
    await openPanel(TAHINI);
    expect(getText('Not sold within 5 km')).toBeOnTheScreen();

    await pressButton('Widen to 10 km');

    expect(readOffers()).toEqual([expect.arrayContaining(['Beta', '₪11.90'])]);
  });

  test('a product that only a disabled chain sells says so', async () => {
    const app = await renderApp();
    await toggleChain('Gamma');
    await pressTab('Scan');

    await scanProduct(app, SHAMPOO);

    expect(getText('Nearby, only chains that you turned off sell it.')).toBeOnTheScreen();
  });

  test('an in-store weight label is named as one', async () => {
    await openPanel({ barcode: '2000000000015' });

    expect(getText('This is the store’s own weight label')).toBeOnTheScreen();
  });
});

test('the Android back button closes the panel', async () => {
  await openPanel(MILK);

  await pressBackButton();

  expect(queryText('Milk 3%')).toBeNull();
  expect(getText('Line up the barcode with the frame')).toBeOnTheScreen();
});
