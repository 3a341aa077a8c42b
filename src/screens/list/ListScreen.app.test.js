import { fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import {
  addTypedItem,
  BREAD,
  createAppCatalog,
  deleteListItem,
  getControl,
  getField,
  getListItem,
  getText,
  matchText,
  MILK,
  PASTA,
  pressBackButton,
  pressButton,
  pressCheckbox,
  pressListItemButton,
  pressRadio,
  pressTab,
  queryControl,
  readListFooter,
  readListItemNames,
  readOrder,
  readQuantity,
  readRows,
  readTexts,
  renderApp,
  runAndSettle,
  SHAMPOO,
  submitText,
  TOMATO,
  typeText,
} from '../../../dev/testing/app/index.js';
import { SwipeToDelete } from './SwipeToDelete.js';

const ADD_FIELD = 'What do you need?';

const openList = (items, options) => renderApp({ tab: 'List', items, ...options });

async function chooseMenuAction(name) {
  await pressButton('List options');
  await pressButton(name);
}

describe('adding items', () => {
  test('an empty list says what to do and has the add field', async () => {
    await openList([]);

    expect(getText('Your list is empty')).toBeOnTheScreen();
    expect(getField(ADD_FIELD)).toBeOnTheScreen();
  });

  test('a name with and without surrounding spaces is one item', async () => {
    await openList([]);

    await addTypedItem('חלב');
    await addTypedItem(' חלב ');

    expect(readListItemNames()).toEqual(['חלב']);
    expect(readQuantity('חלב')).toBe(2);
  });

  test('a space in the add field does not hide the list', async () => {
    await openList([MILK]);

    await typeText(ADD_FIELD, ' ');

    expect(readListItemNames()).toEqual(['Milk 3%']);
  });

  test('pasted text becomes one item per line, with its quantity', async () => {
    await openList([]);

    await typeText(ADD_FIELD, '- 2 לחם\n• ביצים x3\n\nחלב 3%');

    const quantities = readListItemNames().map((name) => [name, readQuantity(name)]);
    expect(Object.fromEntries(quantities)).toEqual({ לחם: 2, ביצים: 3, 'חלב 3%': 1 });
  });

  test('a name that is too long stays in the field with the limit', async () => {
    await openList([]);

    await addTypedItem('a'.repeat(121));

    expect(screen.getByText(/name can have up to/)).toBeOnTheScreen();
    expect(getField(ADD_FIELD)).toHaveDisplayValue('a'.repeat(121));
  });

  test('suggestions put a widely stocked product first and name a single chain', async () => {
    await openList([]);

    await typeText(ADD_FIELD, 'milk');

    expect(readOrder(['Goat milk', 'Milk 3%'])).toEqual(['Milk 3%', 'Goat milk']);
    expect(readTexts(getControl('Goat milk'))).toContain('Only at Beta');
  });

  test('a suggested product is added with the typed quantity and gives a total', async () => {
    await openList([]);
    await typeText(ADD_FIELD, '2 milk');

    await pressButton('Milk 3%');

    expect(readListFooter()).toContain('₪11.80');
  });

  test('an item of an earlier list is suggested', async () => {
    await openList([{ name: 'Birthday candles' }]);
    await chooseMenuAction('Delete list');
    await typeText(ADD_FIELD, 'birth');

    await pressButton('Birthday candles');

    expect(readListItemNames()).toEqual(['Birthday candles']);
  });

  test('the Android back button leaves the suggestions before it leaves the tab', async () => {
    await openList([MILK]);
    await typeText(ADD_FIELD, 'bre');

    await pressBackButton();

    expect(readListItemNames()).toEqual(['Milk 3%']);
  });
});

describe('prices', () => {
  test('a weighted product is priced and counted in kilograms', async () => {
    await openList([{ product: TOMATO, quantity: 2 }]);

    expect(getText('₪7.90 / kg')).toBeOnTheScreen();
    expect(getField(matchText('Quantity 2 kg'))).toBeOnTheScreen();
  });

  test('the footer counts missing and unpriced items', async () => {
    await openList([MILK, BREAD, SHAMPOO, { name: 'Candles' }]);

    expect(readListFooter()).toEqual(
      expect.arrayContaining(['₪14.40', 'Beta Ramat Aviv', '1 missing', '1 unpriced']),
    );
  });

  test('the footer shows the date of old prices', async () => {
    await openList([SHAMPOO]);

    expect(readListFooter()).toContain('Prices from 05/01');
  });

  test('a checked item stays in the total', async () => {
    await openList([MILK, BREAD]);

    await pressCheckbox('Milk 3%');

    expect(getControl('Milk 3%', 'checkbox')).toBeChecked();
    expect(readListFooter()).toContain('₪14.40');
  });

  test('tapping an item shows its prices and its category', async () => {
    await openList([MILK]);

    await pressButton('Milk 3%');

    expect(readRows('offer-row')[0]).toContain('₪5.90');
    expect(getControl('Dairy, eggs & salads')).toBeOnTheScreen();
  });

  test('an item whose product left the catalog keeps its name', async () => {
    const app = await openList([SHAMPOO]);
    await app.catalogSource.publish(createAppCatalog({ 'gamma-1': [[MILK, 750]] }));

    await app.restart();
    await pressTab('List');

    expect(readRows('list-item')).toEqual([['Shampoo', 'Not sold nearby', '1']]);
  });

  test('a quantity change re-renders only that item and the footer', async () => {
    await openList([MILK, BREAD, PASTA]);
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
    await openList([MILK, ...customItems]);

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
    await openList([MILK], { language, tab });

    await swipeItem(100 * inwardSign);
    await pressButton(deleteLabel);

    expect(readListItemNames()).toEqual([]);
  });

  test('from the leading side does nothing', async () => {
    await openList([MILK], { language, tab });

    await swipeItem(-300 * inwardSign);

    expect(queryControl(deleteLabel)).toBeNull();
    expect(readListItemNames()).toEqual(['Milk 3%']);
  });
});

test('a screen reader deletes an item without a swipe', async () => {
  await openList([MILK]);

  await runAndSettle(() =>
    fireEvent(getControl('Milk 3%'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );

  expect(readListItemNames()).toEqual([]);
});

describe('undo', () => {
  test('restores an item deleted from its sheet, with its quantity and check mark', async () => {
    await openList([{ product: MILK, quantity: 4, checked: true }, BREAD]);
    await deleteListItem('Milk 3%');
    expect(readListItemNames()).toEqual(['Sliced bread']);

    await pressButton('Undo');

    expect(readQuantity('Milk 3%')).toBe(4);
    expect(within(getListItem('Milk 3%')).getByRole('checkbox')).toBeChecked();
  });

  test('restores the checked items that were cleared', async () => {
    await openList([{ product: MILK, checked: true }, BREAD]);
    await chooseMenuAction('Clear checked items');
    expect(readListItemNames()).toEqual(['Sliced bread']);

    await pressButton('Undo');

    expect(readListItemNames()).toEqual(['Milk 3%', 'Sliced bread']);
  });

  test('restores a deleted list', async () => {
    await openList([MILK]);
    await chooseMenuAction('Delete list');
    expect(getText('Your list is empty')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(readListItemNames()).toEqual(['Milk 3%']);
  });
});

describe('lists', () => {
  test('a new list is empty, and the switcher returns to the first', async () => {
    await openList([MILK]);
    await chooseMenuAction('New list');
    await submitText('List name', 'Party');
    expect(readListItemNames()).toEqual([]);

    await pressButton('Party');
    await pressRadio('My list');

    expect(readListItemNames()).toEqual(['Milk 3%']);
  });

  test('a list can be renamed', async () => {
    await openList([MILK]);
    await chooseMenuAction('Rename');

    await submitText('List name', 'Weekly shop');

    expect(getControl('Weekly shop')).toBeOnTheScreen();
  });

  test.each([
    ['blank', '  ', 'Type a name first.'],
    ['41-character', 'a'.repeat(41), 'A name can have up to 40 characters.'],
  ])('a %s list name is refused', async (_, name, message) => {
    await openList([]);
    await chooseMenuAction('New list');

    await submitText('List name', name);

    expect(getText(message)).toBeOnTheScreen();
  });

  test('a list is shared as plain text', async () => {
    const { device } = await openList([{ product: MILK, quantity: 2 }]);

    await pressButton('Share list');

    expect(device.getState().sharedTexts).toEqual([expect.stringMatching(/^My list:.*Milk 3%/s)]);
  });
});
