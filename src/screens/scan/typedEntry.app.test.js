import {
  BREAD,
  getControl,
  getField,
  getText,
  MILK,
  pressButton,
  pressTab,
  queryText,
  readListItemNames,
  readOrder,
  readTexts,
  renderApp,
  scanProduct,
  submitText,
  typeText,
} from '../../../dev/testing/app/index.js';

describe('manual entry', () => {
  test('accepts digits pasted with spaces and dashes', async () => {
    await renderApp();
    await pressButton('Type barcode');

    await typeText('Barcode number', ' 729-0000 000015 ');
    await pressButton('Check price');

    expect(getControl('Milk 3%', 'heading')).toBeOnTheScreen();
  });

  test.each([
    ['72900', 'A barcode has 8, 12 or 13 digits, and you typed 5.'],
    ['7290000000016', 'The check digit doesn’t match. One of the digits is probably wrong.'],
  ])('keeps %s in the field and names its fault', async (digits, message) => {
    await renderApp();
    await pressButton('Type barcode');

    await submitText('Barcode number', digits);

    expect(getText(message)).toBeOnTheScreen();
    expect(getField('Barcode number')).toHaveDisplayValue(digits);
  });
});

describe('search', () => {
  test('finds a product offline by prefixes of its brand and name', async () => {
    await renderApp({ device: { isOnline: false } });
    await pressButton('Search');

    await typeText('Product name or brand', 'tnu mil');

    expect(readTexts(getControl('Milk 3%'))).toContain('₪5.90');
    expect(queryText('Goat milk')).toBeNull();
  });

  test('offers to add a query without results as a custom item', async () => {
    await renderApp();
    await pressButton('Search');
    await typeText('Product name or brand', 'Candles');

    await pressButton('Add as my own item');

    await pressButton('Back');
    await pressTab('List');
    expect(readListItemNames()).toEqual(['Candles']);
  });

  test('recent scans are listed newest first after a restart', async () => {
    const app = await renderApp();
    await scanProduct(app, MILK);
    await scanProduct(app, BREAD);

    await app.restart();
    await pressButton('Recent scans');

    expect(readOrder(['Milk 3%', 'Sliced bread'])).toEqual(['Sliced bread', 'Milk 3%']);
  });
});
