import {
  MILK,
  pressButton,
  pressCheckbox,
  pressTab,
  readListFooter,
  renderList,
} from '../../../dev/testing/app/index.js';

test('adds the total at the branch that the shopper marked', async () => {
  await renderList([MILK]);
  await pressTab('Stores');
  await pressButton('Alpha Dizengoff');
  await pressCheckbox('I’m at this branch');
  await pressButton('Back');

  await pressTab('List');

  expect(readListFooter()).toContain('At your branch: ₪6.90');
});
