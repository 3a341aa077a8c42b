import {
  GOAT_MILK,
  MILK,
  pressButton,
  readListItemNames,
  readQuantity,
  renderList,
} from '../../../dev/testing/app/index.js';

test('swapping a product keeps the item’s quantity', async () => {
  await renderList([{ product: MILK, quantity: 2 }]);
  await pressButton(MILK.name);
  await pressButton('Swap product');

  await pressButton(GOAT_MILK.name);

  expect([readListItemNames(), readQuantity(GOAT_MILK.name)]).toEqual([[GOAT_MILK.name], 2]);
});
