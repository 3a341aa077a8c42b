import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import {
  addTypedItem,
  BREAD,
  chooseListAction,
  createAppCatalog,
  getControl,
  getField,
  getText,
  matchText,
  MILK,
  PASTA,
  pressBackButton,
  pressButton,
  pressCheckbox,
  pressListItemButton,
  pressTab,
  queryControl,
  readListFooter,
  readListItemNames,
  readOrder,
  readQuantity,
  readRows,
  readTexts,
  renderList,
  runAndSettle,
  SHAMPOO,
  TOMATO,
  typeText,
} from '../../../dev/testing/app/index.js';
import { SwipeToDelete } from './SwipeToDelete.js';

const ADD_FIELD = 'What do you need?';

describe('adding items', () => {
  test('an empty list says what to do and has the add field', async () => {
    await renderList([]);

    expect(getText('Your list is empty')).toBeOnTheScreen();
    expect(getField(ADD_FIELD)).toBeOnTheScreen();
  });

  test('a name with and without surrounding spaces is one item', async () => {
    await renderList([]);

    await addTypedItem('חלב');
    await addTypedItem(' חלב ');

    expect(readListItemNames()).toEqual(['חלב']);
    expect(readQuantity('חלב')).toBe(2);
  });

  test('a space in the add field does not hide the list', async () => {
    await renderList([MILK]);

    await typeText(ADD_FIELD, ' ');

    expect(readListItemNames()).toEqual(['Milk 3%']);
  });

  test('pasted text becomes one item per line, with its quantity', async () => {
    await renderList([]);

    await typeText(ADD_FIELD, '- 2 לחם\n• ביצים x3\n\nחלב 3%');

    const quantities = readListItemNames().map((name) => [name, readQuantity(name)]);
    expect(Object.fromEntries(quantities)).toEqual({ לחם: 2, ביצים: 3, 'חלב 3%': 1 });
  });

  test('a name that is too long stays in the field with the limit', async () => {
    await renderList([]);

    await addTypedItem('a'.repeat(121));

    expect(screen.getByText(/name can have up to/)).toBeOnTheScreen();
    expect(getField(ADD_FIELD)).toHaveDisplayValue('a'.repeat(121));
  });

  test('suggestions put a widely stocked product first and name a single chain', async () => {
    await renderList([]);

    await typeText(ADD_FIELD, 'milk');

    expect(readOrder(['Goat milk', 'Milk 3%'])).toEqual(['Milk 3%', 'Goat milk']);
    expect(readTexts(getControl('Goat milk'))).toContain('Only at Beta');
  });

  test('a suggested product is added with the typed quantity and gives a total', async () => {
    await renderList([]);
    await typeText(ADD_FIELD, '2 milk');

    await pressButton('Milk 3%');

    expect(readListFooter()).toContain('₪11.80');
  });

  test('an item of an earlier list is suggested', async () => {
    await renderList([{ name: 'Birthday candles' }]);
    await chooseListAction('Delete list');
    await typeText(ADD_FIELD, 'birth');

    await pressButton('Birthday candles');

    expect(readListItemNames()).toEqual(['Birthday candles']);
  });

  test('the Android back button leaves the suggestions before it leaves the tab', async () => {
    await renderList([MILK]);
    await typeText(ADD_FIELD, 'bre');

    await pressBackButton();

    expect(readListItemNames()).toEqual(['Milk 3%']);
  });
});

describe('prices', () => {
  test('a weighted product is priced and counted in kilograms', async () => {
    await renderList([{ product: TOMATO, quantity: 2 }]);

    expect(getText('₪7.90 / kg')).toBeOnTheScreen();
    expect(getField(matchText('Quantity 2 kg'))).toBeOnTheScreen();
  });

  test('the footer counts missing and unpriced items', async () => {
    await renderList([MILK, BREAD, SHAMPOO, { name: 'Candles' }]);

    expect(readListFooter()).toEqual(
      expect.arrayContaining(['₪14.40', 'Beta Ramat Aviv', '1 missing', '1 unpriced']),
    );
  });

  test('the footer shows the date of old prices', async () => {
    await renderList([SHAMPOO]);

    expect(readListFooter()).toContain('Updated 5 Jan');
  });

  test('a checked item stays in the total', async () => {
    await renderList([MILK, BREAD]);

    await pressCheckbox('Milk 3%');

    expect(getControl('Milk 3%', 'checkbox')).toBeChecked();
    expect(readListFooter()).toContain('₪14.40');
  });

  test('tapping an item shows its prices and its category', async () => {
    await renderList([MILK]);

    await pressButton('Milk 3%');

    expect(readRows('offer-row')[0]).toContain('₪5.90');
    expect(getControl('Dairy, eggs & salads')).toBeOnTheScreen();
  });

  test('an item whose product left the catalog keeps its name', async () => {
    const app = await renderList([SHAMPOO]);
    await app.catalogSource.publish(createAppCatalog({ 'gamma-1': [[MILK, 750]] }));

    await app.restart();
    await pressTab('List');

    expect(readRows('list-item')).toEqual([['Shampoo', 'Not sold nearby', '1']]);
  });

  test('a quantity change re-renders only that item and the footer', async () => {
    await renderList([MILK, BREAD, PASTA]);
    // An element gets a new props object whenever the component that owns it renders.
    const findTexts = (root) => root.findAllByType('Text');
    const propsBefore = new Set(findTexts(screen.root).map((text) => text.props));

    await pressListItemButton('Milk 3%', 'Increase quantity');

    const [milkRow] = screen.UNSAFE_getAllByType(SwipeToDelete);
    const allowedTexts = [milkRow, screen.getByTestId('list-footer')].flatMap(findTexts);
    const otherRenderedTexts = findTexts(screen.root).filter(
      (text) => !propsBefore.has(text.props) && !allowedTexts.includes(text),
    );
    expect(readListFooter()).toContain('₪27.30');
    expect(otherRenderedTexts.flatMap(readTexts)).toEqual([]);
  });

  test('a list of 500 items renders only a screenful and can be edited', async () => {
    const customItems = Array.from({ length: 499 }, (_, index) => ({ name: `Qzx ${index}` }));
    await renderList([MILK, ...customItems]);

    await pressListItemButton('Milk 3%', 'Increase quantity');

    expect(readListFooter()).toEqual(expect.arrayContaining(['₪11.80', '499 unpriced']));
    expect(readListItemNames().length).toBeLessThan(30);
  });
});

describe.each([
  { language: 'en', tab: 'List', deleteLabel: 'Delete', inwardSign: -1 },
  { language: 'he', tab: 'רשימה', deleteLabel: 'מחיקה', inwardSign: 1 },
])('swiping an item in $language', ({ language, tab, deleteLabel, inwardSign }) => {
  function swipeItem(translationX) {
    const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
    const events = [{ translationX: 0 }, { translationX: 0 }, { translationX }, { translationX }];
    return runAndSettle(() => fireGestureHandler(gesture, events));
  }

  test('from the trailing side reveals the delete button', async () => {
    await renderList([MILK], { language, tab });

    await swipeItem(100 * inwardSign);
    await pressButton(deleteLabel);

    expect(readListItemNames()).toEqual([]);
  });

  test('from the leading side does nothing', async () => {
    await renderList([MILK], { language, tab });

    await swipeItem(-300 * inwardSign);

    expect(queryControl(deleteLabel)).toBeNull();
    expect(readListItemNames()).toEqual(['Milk 3%']);
  });
});

test('a screen reader deletes an item without a swipe', async () => {
  await renderList([MILK]);

  await runAndSettle(() =>
    fireEvent(getControl('Milk 3%'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );

  expect(readListItemNames()).toEqual([]);
});
