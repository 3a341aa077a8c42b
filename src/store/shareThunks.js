import { getListItemName } from '../../core/listItem.js';
import { formatListText } from '../../core/listText.js';
import { selectActiveList, selectListSections } from './listSelectors.js';
import { showToast } from './toastSlice.js';

/** Opens the system share sheet with the active list as plain text, grouped as on screen. */
export function shareActiveList() {
  return async (dispatch, getState, { i18n, sharing }) => {
    const sections = selectListSections(getState()).map(({ category, listItems }) => ({
      heading: category && i18n.t(`categories.${category}`),
      entries: listItems.map((listItem) => ({ ...listItem, name: getListItemName(listItem) })),
    }));
    try {
      await sharing.shareText(formatListText(selectActiveList(getState()).name, sections));
    } catch {
      dispatch(showToast({ messageKey: 'list.shareFailed' }));
    }
  };
}
