import { getListItemName } from '../../core/listItem.js';
import { formatListText } from '../../core/listText.js';
import { selectActiveList, selectListSections } from './listSelectors.js';
import { showToast } from './toastSlice.js';

/** A weight goes in the name, since "× 2" would read as two pieces. */
function createEntry(listItem, i18n) {
  const { quantity, checked, isWeighted } = listItem;
  const name = getListItemName(listItem);
  return isWeighted
    ? { name: `${name} ${quantity} ${i18n.t('units.kilogram')}`, quantity: 1, checked }
    : { name, quantity, checked };
}

/** Opens the system share sheet with the active list as plain text, grouped as on screen. */
export function shareActiveList() {
  return async (dispatch, getState, { i18n, sharing }) => {
    const sections = selectListSections(getState()).map(({ category, listItems }) => ({
      heading: category && i18n.t(`categories.${category}`),
      entries: listItems.map((listItem) => createEntry(listItem, i18n)),
    }));
    try {
      await sharing.shareText(formatListText(selectActiveList(getState()).name, sections));
    } catch {
      dispatch(showToast({ messageKey: 'list.shareFailed' }));
    }
  };
}
