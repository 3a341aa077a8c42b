import { fireEvent, within } from '@testing-library/react-native';
import { formatBarcode } from '../../../core/barcode.js';
import { getControl, getField, getListItem, getTab } from './queries.js';
import { runAndSettle, settleApp } from './settleApp.js';

export async function pressElement(element) {
  fireEvent.press(element);
  await settleApp();
}

export const pressButton = (name) => pressElement(getControl(name));
export const pressTab = (name) => pressElement(getTab(name));
export const pressRadio = (name) => pressElement(getControl(name, 'radio'));
export const pressCheckbox = (name) => pressElement(getControl(name, 'checkbox'));

export const pressListItemButton = (itemName, name) =>
  pressElement(within(getListItem(itemName)).getByRole('button', { name }));

export async function typeText(label, text) {
  fireEvent.changeText(getField(label), text);
  await settleApp();
}

/** Types `text` and presses the keyboard's return key. */
export async function submitText(label, text) {
  await typeText(label, text);
  fireEvent(getField(label), 'submitEditing');
  await settleApp();
}

export const addTypedItem = (text) => submitText('What do you need?', text);

/** Shows the barcode that is printed on `product` to the camera. */
export const scanProduct = ({ device }, product) =>
  runAndSettle(() => device.scanBarcode(formatBarcode(product.barcode)));

export async function deleteListItem(itemName) {
  await pressButton(itemName);
  await pressButton('Delete');
}

export async function moveListItem(itemName, categoryName) {
  await pressButton(itemName);
  await pressButton('Change category');
  await pressRadio(categoryName);
}

export async function toggleChain(chainName) {
  await pressTab('Settings');
  await pressButton('Chains');
  await pressCheckbox(chainName);
  await pressButton('Back');
}

export async function chooseListAction(name) {
  await pressButton('List options');
  await pressButton(name);
}
