import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { BIDI_MARK, escapeRegExp } from '../textPatterns.js';

/** Matches exactly `text`, with any of the invisible direction marks that the app inserts. */
export function matchText(text) {
  const pattern = ['^', ...[...text].map(escapeRegExp), '$'].join(`${BIDI_MARK}*`);
  return Object.assign(new RegExp(pattern), { toString: () => `"${text}"` });
}

export const getText = (text) => screen.getByText(matchText(text));
export const queryText = (text) => screen.queryByText(matchText(text));
export const getField = (label) => screen.getByLabelText(label);

/** Returns the control with `role` whose label, or one of whose texts, is `name`. */
export const getControl = (name, role = 'button') =>
  screen.getByRole(role, { name: matchText(name) });

export const queryControl = (name, role = 'button') =>
  screen.queryByRole(role, { name: matchText(name) });

/** Jest renders for iOS, where a tab's role is `button`. */
export const getTab = (name) => within(screen.getByTestId('tab-bar')).getByRole('button', { name });

const joinText = (node) => (typeof node === 'string' ? node : node.children.map(joinText).join(''));

/** Returns the texts in `element` that are not decorative, without direction marks or no-break spaces. */
export function readTexts(element) {
  if (typeof element === 'string' || element.props['aria-hidden']) {
    return [];
  }
  return element.type === 'Text'
    ? [joinText(element).replace(new RegExp(BIDI_MARK, 'g'), '').replaceAll('\u00a0', ' ')]
    : element.children.flatMap(readTexts);
}

/** FlashList recycles its cells, so their order on screen is their `top` and not the tree's. */
function getTop(element) {
  return element === null ? 0 : (element.props.layout?.y ?? getTop(element.parent));
}

function sortByTop(elements) {
  return elements.sort((first, second) => getTop(first) - getTop(second));
}

/** Returns the texts of each row with `testID`, from top to bottom. */
export const readRows = (testID) => sortByTop(screen.queryAllByTestId(testID)).map(readTexts);

/** Returns those of `texts` that are on screen, from top to bottom. */
export function readOrder(texts) {
  const elements = screen.root.findAll(
    (element) =>
      element.type === 'Text' &&
      texts.includes(readTexts(element)[0]) &&
      !isHiddenFromAccessibility(element),
  );
  return sortByTop(elements).flatMap(readTexts);
}

export const readListItemNames = () => readRows('list-item').map(([name]) => name);

export const readListFooter = () => readTexts(screen.getByTestId('list-footer'));

export const getListItem = (name) =>
  screen.getAllByTestId('list-item').find((row) => readTexts(row)[0] === name);

export function readQuantity(name) {
  return Number(readTexts(getListItem(name)).findLast((text) => /^\d+$/.test(text)));
}
