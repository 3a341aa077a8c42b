import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { Sheet, SheetBody } from '../../components/Sheet.js';
import { IconTile } from '../../components/Tiles.js';
import { selectActiveItems, selectActiveList } from '../../store/listSelectors.js';
import { deleteActiveList, deleteItems } from '../../store/listThunks.js';

export function ListMenu({ title, onCreate, onRename, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasList = useSelector(selectActiveList) !== null;
  const listItems = useSelector(selectActiveItems);
  const checkedItems = listItems.filter((listItem) => listItem.checked);

  const closeAfter = (runAction) => () => {
    onClose();
    runAction();
  };
  const renderAction = (icon, labelKey, onPress) => (
    <Row leading={<IconTile icon={icon} />} title={t(labelKey)} onPress={onPress} />
  );

  return (
    <Sheet onClose={onClose}>
      <SheetBody title={title} onClose={onClose}>
        <Card>
          {checkedItems.length > 0 &&
            renderAction(
              'checkmark-done',
              'list.clearChecked',
              closeAfter(() => dispatch(deleteItems(checkedItems))),
            )}
          {listItems.some((listItem) => listItem.barcode === null) &&
            renderAction(
              'link',
              'match.title',
              closeAfter(() => navigation.navigate('Match')),
            )}
          {renderAction(
            'swap-vertical',
            'list.categoryOrder.title',
            closeAfter(() => navigation.navigate('CategoryOrder')),
          )}
          {renderAction('create-outline', 'list.rename', onRename)}
          {renderAction('add', 'list.create', onCreate)}
        </Card>
        {hasList && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('list.delete')}
            onPress={closeAfter(() => dispatch(deleteActiveList()))}
          />
        )}
      </SheetBody>
    </Sheet>
  );
}
