import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { joinParts } from '../../../core/bidi.js';
import { MAX_LIST_NAME_LENGTH } from '../../../core/limits.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { useListName } from '../../hooks/useListName.js';
import {
  selectActiveList,
  selectCheckedCount,
  selectItemCount,
} from '../../store/listSelectors.js';
import { createList, renameActiveList } from '../../store/listThunks.js';
import { shareActiveList } from '../../store/shareThunks.js';

import { ListMenu } from './ListMenu.js';
import { ListSwitcher } from './ListSwitcher.js';
import { NameDialog } from './NameDialog.js';

/** The list's name and counts, and the sheets and dialogs that manage lists. */
export function ListHeader({ children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getListName = useListName();
  const name = getListName(useSelector((state) => selectActiveList(state)?.name));
  const itemCount = useSelector(selectItemCount);
  const checkedCount = useSelector(selectCheckedCount);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const dialogProps = {
    label: t('list.nameField'),
    maxLength: MAX_LIST_NAME_LENGTH,
    onClose: closeOverlay,
  };

  return (
    <>
      <Header
        title={name}
        titleHint={t('list.switcher')}
        subtitle={joinParts(
          itemCount > 0 && t('list.itemCount', { count: itemCount }),
          checkedCount > 0 && t('list.checkedCount', { checkedCount }),
        )}
        onTitlePress={() => setOverlay('switcher')}
        actions={
          <>
            {itemCount > 0 && (
              <IconButton
                variant="onHeader"
                icon="share-social-outline"
                label={t('list.share')}
                onPress={() => dispatch(shareActiveList())}
              />
            )}
            <IconButton
              variant="onHeader"
              icon="ellipsis-horizontal"
              label={t('list.menu')}
              onPress={() => setOverlay('menu')}
            />
          </>
        }
      >
        {children}
      </Header>
      {overlay === 'switcher' && (
        <ListSwitcher onCreate={() => setOverlay('create')} onClose={closeOverlay} />
      )}
      {overlay === 'menu' && (
        <ListMenu
          title={name}
          onCreate={() => setOverlay('create')}
          onRename={() => setOverlay('rename')}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'create' && (
        <NameDialog
          {...dialogProps}
          title={t('list.create')}
          onSubmit={(newName) => dispatch(createList(newName))}
        />
      )}
      {overlay === 'rename' && (
        <NameDialog
          {...dialogProps}
          title={t('list.rename')}
          initialName={name}
          onSubmit={(newName) => dispatch(renameActiveList(newName))}
        />
      )}
    </>
  );
}
