import { pressButton, readListFooter, renderList } from '../../../dev/testing/app/index.js';

test('the weight of a loose product can be corrected before it is matched', async () => {
  await renderList([{ name: 'Tomatoes', quantity: 3 }]);
  await pressButton('Match products');

  await pressButton('Decrease quantity');
  await pressButton('Accept 1 product');

  expect(readListFooter()).toContain('₪15.80');
});
