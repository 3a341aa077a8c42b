import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CheckMark } from '../../components/CheckMark.js';
import { Row } from '../../components/Row.js';
import { Sheet, SheetBody } from '../../components/Sheet.js';
import { IconTile } from '../../components/Tiles.js';
import { useListName } from '../../hooks/useListName.js';
import { selectListItemsById, selectLists } from '../../store/listSelectors.js';
import { activateList } from '../../store/listsSlice.js';

export function ListSwitcher({ onCreate, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getListName = useListName();
  const lists = useSelector(selectLists);
  const listItems = Object.values(useSelector(selectListItemsById));

  function switchList(listId) {
    dispatch(activateList(listId));
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <SheetBody title={t('list.switcher')} onClose={onClose}>
        {lists.length > 0 && (
          <Card>
            {lists.map((list) => (
              <Row
                key={list.id}
                role="radio"
                aria-checked={list.isActive}
                leading={<IconTile icon="basket-outline" />}
                title={getListName(list.name)}
                subtitle={t('list.itemCount', {
                  count: listItems.filter(({ listId }) => listId === list.id).length,
                })}
                trailing={<CheckMark isChecked={list.isActive} />}
                onPress={() => switchList(list.id)}
              />
            ))}
          </Card>
        )}
        <Button icon="add" label={t('list.create')} onPress={onCreate} />
      </SheetBody>
    </Sheet>
  );
}
