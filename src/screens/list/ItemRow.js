import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getListItemName } from '../../../core/listItem.js';
import { AppText } from '../../components/AppText.js';
import { CheckMark } from '../../components/CheckMark.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useServices } from '../../hooks/useServices.js';
import { selectListItem } from '../../store/listSelectors.js';
import { changeChecked, changeQuantity, deleteItems } from '../../store/listThunks.js';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme/index.js';
import { ItemPrice } from './ItemPrice.js';
import { SwipeToDelete } from './SwipeToDelete.js';

export const ItemRow = memo(function ItemRow({ id, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const isStacked = useIsLargeText();
  const listItem = useSelector((state) => selectListItem(state, id));
  // A deleted item's row can render once more before the list drops it.
  if (listItem === undefined) {
    return null;
  }

  const { checked, quantity, isWeighted } = listItem;
  const name = getListItemName(listItem);
  const deleteItem = () => dispatch(deleteItems([listItem]));
  const toggleChecked = () => {
    haptics.signalSelection();
    dispatch(changeChecked(id, !checked));
  };

  return (
    <SwipeToDelete itemId={id} onDelete={deleteItem}>
      <View testID="list-item" style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={checked}
          onPress={toggleChecked}
          style={styles.checkbox}
        >
          <CheckMark isChecked={checked} />
        </Touchable>
        <View style={[styles.content, isStacked && styles.stackedContent]}>
          <Touchable
            accessibilityActions={[{ name: 'delete', label: t('list.deleteItem') }]}
            onAccessibilityAction={deleteItem}
            onPress={() => onOpen(id)}
            style={isStacked ? styles.stackedNames : styles.names}
          >
            <AppText
              variant="label"
              color={checked ? 'textSecondary' : 'text'}
              numberOfLines={isStacked ? 3 : 2}
              style={checked && styles.checkedName}
            >
              {name}
            </AppText>
            <ItemPrice listItem={listItem} />
          </Touchable>
          <QuantityStepper
            quantity={quantity}
            isWeighted={isWeighted}
            onChange={(nextQuantity) => dispatch(changeQuantity(id, nextQuantity))}
          />
        </View>
      </View>
    </SwipeToDelete>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', paddingEnd: 10, backgroundColor: colors.surface },
  checkbox: { width: 48, alignItems: 'center', justifyContent: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 9,
  },
  stackedContent: { flexDirection: 'column', alignItems: 'flex-start' },
  names: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 2 },
  stackedNames: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE },
  checkedName: { textDecorationLine: 'line-through' },
}));
