import { within } from '@testing-library/react-native';
import {
  BREAD,
  chooseListAction,
  deleteListItem,
  getControl,
  getListItem,
  getText,
  MILK,
  pressButton,
  pressRadio,
  readListItemNames,
  readQuantity,
  renderList,
  submitText,
} from '../../../dev/testing/app/index.js';

describe('undo', () => {
  test('restores an item deleted from its sheet, with its quantity and check mark', async () => {
    await renderList([{ product: MILK, quantity: 4, checked: true }, BREAD]);
    await deleteListItem('Milk 3%');
    expect(readListItemNames()).toEqual(['Sliced bread']);

    await pressButton('Undo');

    expect(readQuantity('Milk 3%')).toBe(4);
    expect(within(getListItem('Milk 3%')).getByRole('checkbox')).toBeChecked();
  });

  test('restores the checked items that were cleared', async () => {
    await renderList([{ product: MILK, checked: true }, BREAD]);
    await chooseListAction('Clear checked items');
    expect(readListItemNames()).toEqual(['Sliced bread']);

    await pressButton('Undo');

    expect(readListItemNames()).toEqual(['Milk 3%', 'Sliced bread']);
  });

  test('restores a deleted list', async () => {
    await renderList([MILK]);
    await chooseListAction('Delete list');
    expect(getText('Your list is empty')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(readListItemNames()).toEqual(['Milk 3%']);
  });
});

describe('lists', () => {
  test('a new list is empty, and the switcher returns to the first', async () => {
    await renderList([MILK]);
    await chooseListAction('New list');
    await submitText('List name', 'Party');
    expect(readListItemNames()).toEqual([]);

    await pressButton('Party');
    await pressRadio('My list');

    expect(readListItemNames()).toEqual(['Milk 3%']);
  });

  test('a list can be renamed', async () => {
    await renderList([MILK]);
    await chooseListAction('Rename');

    await submitText('List name', 'Weekly shop');

    expect(getControl('Weekly shop')).toBeOnTheScreen();
  });

  test.each([
    ['blank', '  ', 'Type a name first.'],
    ['41-character', 'a'.repeat(41), 'A name can have up to 40 characters.'],
  ])('a %s list name is refused', async (_, name, message) => {
    await renderList([]);
    await chooseListAction('New list');

    await submitText('List name', name);

    expect(getText(message)).toBeOnTheScreen();
  });

  test('a list is shared as plain text', async () => {
    const { device } = await renderList([{ product: MILK, quantity: 2 }]);

    await pressButton('Share list');

    expect(device.getState().sharedTexts).toEqual([expect.stringMatching(/^My list:.*Milk 3%/s)]);
  });
});
