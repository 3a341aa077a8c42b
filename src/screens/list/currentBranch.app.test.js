import {
  getListItem,
  MILK,
  pressButton,
  pressCheckbox,
  pressTab,
  readListFooter,
  readTexts,
  renderList,
  SHAMPOO,
} from '../../../dev/testing/app/index.js';

describe('with a branch marked as the current one', () => {
  beforeEach(async () => {
    await renderList([MILK, SHAMPOO]);
    await pressTab('Stores');
    await pressButton('Alpha Dizengoff');
    await pressCheckbox('I’m at this branch');
    await pressButton('Back');
    await pressTab('List');
  });

  test('the footer adds that branch’s total', () => {
    expect(readListFooter()).toContain('At your branch: ₪6.90 · 1 missing');
  });

  test('an item shows its price there', () => {
    expect(readTexts(getListItem(MILK.name))).toContain('Here: ₪6.90');
  });

  test('an item that it does not stock is marked', () => {
    expect(readTexts(getListItem(SHAMPOO.name))).toContain('Missing here');
  });
});
