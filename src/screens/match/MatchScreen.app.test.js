import { screen } from '@testing-library/react-native';
import {
  getControl,
  matchText,
  pressButton,
  pressCheckbox,
  readListFooter,
  renderList,
} from '../../../dev/testing/app/index.js';

/** Only one chain sells tomatoes. */
async function proposeTomatoes(name) {
  await renderList([{ name }]);
  await pressButton('Match products');
}

test('a product that only one chain sells starts unselected', async () => {
  await proposeTomatoes('Tomatoes');

  expect(getControl('Tomatoes', 'checkbox')).not.toBeChecked();
});

test('the weight of a loose product can be changed before it is matched', async () => {
  await proposeTomatoes('Tomatoes');
  await pressCheckbox('Tomatoes');

  await pressButton('Increase quantity');
  await pressButton('Accept 1 product');

  expect(readListFooter()).toContain('₪15.80');
});

test('a weight that was typed in the name is the weight that is proposed', async () => {
  await proposeTomatoes('Tomatoes 2 kg');

  await pressCheckbox('Tomatoes');

  expect(screen.getByLabelText(matchText('Quantity 2 kg'))).toBeOnTheScreen();
});
