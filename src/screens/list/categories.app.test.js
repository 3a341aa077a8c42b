import {
  addTypedItem,
  BREAD,
  chooseListAction,
  deleteListItem,
  getControl,
  getText,
  MILK,
  moveListItem,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
  queryText,
  readListFooter,
  readListItemNames,
  readOrder,
  renderList,
  runAndSettle,
  TOMATO,
} from '../../../dev/testing/app/index.js';

const PRODUCE = 'Produce';
const DAIRY = 'Dairy, eggs & salads';
const BAKERY = 'Bakery';
const BABY = 'Baby';
const OTHER = 'Other';

/** Returns the category headings and the items under them, from top to bottom. */
const readOutline = () => readOrder([PRODUCE, DAIRY, BAKERY, BABY, OTHER, ...readListItemNames()]);

describe('categories', () => {
  test('a typed item falls under its category at once, offline', async () => {
    await renderList([], { device: { isOnline: false } });

    await addTypedItem('לחמניות');
    await addTypedItem('Cucumbers');

    expect(readOutline()).toEqual([PRODUCE, 'Cucumbers', BAKERY, 'לחמניות']);
  });

  test('the flat view has no headings and keeps the order of addition', async () => {
    await renderList([BREAD, TOMATO]);

    await pressRadio('Flat');

    expect(readOutline()).toEqual(['Sliced bread', 'Tomatoes']);
  });

  test('an item that was moved and deleted returns to the chosen category', async () => {
    const app = await renderList([{ name: 'Cucumbers' }]);
    await moveListItem('Cucumbers', BABY);
    await deleteListItem('Cucumbers');
    await app.restart();
    await pressTab('List');

    await addTypedItem('Cucumbers');

    expect(readOutline()).toEqual([BABY, 'Cucumbers']);
  });

  test('the shopper can reorder the categories', async () => {
    await renderList([TOMATO, MILK]);
    await chooseListAction('Category order');

    await pressButton('Move Produce down');
    await pressButton('Back');

    expect(readOutline()).toEqual([DAIRY, 'Milk 3%', PRODUCE, 'Tomatoes']);
  });
});

describe('"Sort with AI"', () => {
  /** Starts sorting two items, and returns the function that answers the call. */
  async function startPendingSort() {
    const { functions } = await renderList([{ name: 'Qzx' }, { name: 'Wvk' }]);
    let answerSort;
    functions.sortCategories.mockReturnValue(new Promise((resolve) => (answerSort = resolve)));
    await pressButton('Sort with AI');
    return answerSort;
  }

  test('sends only the names of items without a default category', async () => {
    const { functions } = await renderList([MILK, { name: 'Qzx' }]);

    await pressButton('Sort with AI');

    expect(functions.sortCategories.mock.calls).toEqual([[['Qzx']]]);
  });

  test('loses to a move that is made while it is pending', async () => {
    const answerSort = await startPendingSort();
    await moveListItem('Qzx', BABY);

    await runAndSettle(() => answerSort(['bakery', 'bakery']));

    expect(readOutline()).toEqual([BAKERY, 'Wvk', BABY, 'Qzx']);
  });

  test('does not bring back an item that is deleted while it is pending', async () => {
    const answerSort = await startPendingSort();
    await deleteListItem('Qzx');

    await runAndSettle(() => answerSort(['baby', 'bakery']));

    expect(readOutline()).toEqual([BAKERY, 'Wvk']);
  });

  test('is enabled again when the connection returns', async () => {
    const { device } = await renderList([MILK], { device: { isOnline: false } });

    await runAndSettle(() => device.setOnline(true));

    expect(getControl('Sort with AI')).toBeEnabled();
    expect(queryText('Needs connection')).toBeNull();
  });
});

describe('"Match products"', () => {
  async function openMatch(names) {
    await renderList(names.map((name) => ({ name })));
    await pressButton('Match products');
  }

  async function chooseGoatMilk() {
    await pressButton('Choose another product for milk');
    await pressButton('Goat milk');
    await pressButton('Accept 1 product');
  }

  test('turns custom items into priced products in one step', async () => {
    await openMatch(['milk', 'bread']);

    await pressButton('Accept 2 products');

    expect(readListItemNames()).toEqual(['Milk 3%', 'Sliced bread']);
    expect(readListFooter()).toContain('₪14.40');
  });

  test('leaves a skipped item as it was typed', async () => {
    await openMatch(['milk', 'bread']);

    await pressCheckbox('Sliced bread');
    await pressButton('Accept 1 product');

    expect(readListItemNames()).toEqual(['Milk 3%', 'bread']);
  });

  test('says when an item has no matching product', async () => {
    await openMatch(['Qzx']);

    expect(
      getText('No matching product. It stays on your list without a price.'),
    ).toBeOnTheScreen();
  });

  test('lets the shopper choose another product', async () => {
    await openMatch(['milk']);

    await chooseGoatMilk();

    expect(readListItemNames()).toEqual(['Goat milk']);
  });

  test('proposes the product that was chosen last time', async () => {
    await openMatch(['milk']);
    await chooseGoatMilk();
    await addTypedItem('milk');

    await pressButton('Match products');

    expect(getControl('Goat milk', 'checkbox')).toBeChecked();
  });
});
