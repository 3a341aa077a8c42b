import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getListItemName } from '../../../core/listItem.js';
import { Row } from '../../components/Row.js';
import { CategoryTile } from '../../components/Tiles.js';
import { selectItemCategory } from '../../store/listSelectors.js';

/** A list item's category, name and quantity, outside the List screen. */
export function ListedProductRow({ listItem, ...rowProps }) {
  const { t } = useTranslation();
  const category = useSelector((state) => selectItemCategory(state, listItem));
  const { quantity, isWeighted } = listItem;
  return (
    <Row
      leading={<CategoryTile category={category} />}
      title={getListItemName(listItem)}
      subtitle={isWeighted ? t('units.kg', { amount: quantity }) : t('list.quantity', { quantity })}
      {...rowProps}
    />
  );
}
