import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_ITEM_NAME_LENGTH, MAX_PASTED_ITEM_COUNT } from '../../../core/limits.js';
import { getItemKey, getMatchedQuantity } from '../../../core/listItem.js';
import { removeKilograms } from '../../../core/quantityText.js';
import { matchesQuery } from '../../../core/text.js';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { Row } from '../../components/Row.js';
import { ScreenBody } from '../../components/Screen.js';
import { IconTile } from '../../components/Tiles.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useProductSearch } from '../../hooks/useProductSearch.js';
import { selectItemHistory, selectProductMatches } from '../../store/historySlice.js';
import { selectActiveItems } from '../../store/listSelectors.js';
import { addHistoryItem, addItems } from '../../store/listThunks.js';
import { SearchResultRow } from '../product/ProductRow.js';

const PRODUCT_COUNT = 12;
const HISTORY_COUNT = 3;

/** The product that `query` was matched to before, then other earlier items that are not listed. */
function useEarlierItems(query) {
  const history = useSelector(selectItemHistory);
  const productMatches = useSelector(selectProductMatches);
  const listItems = useSelector(selectActiveItems);
  return useMemo(() => {
    if (query === '') {
      return [];
    }
    const typedKey = getItemKey({ barcode: null, customName: query });
    const matchedKey = productMatches[typedKey]?.barcode;
    const excludedKeys = new Set([typedKey, matchedKey, ...listItems.map(getItemKey)]);
    return [
      ...history.filter(({ itemKey }) => itemKey === matchedKey),
      ...history.filter(
        ({ itemKey, name }) => !excludedKeys.has(itemKey) && matchesQuery(name, query),
      ),
    ].slice(0, HISTORY_COUNT);
  }, [history, listItems, productMatches, query]);
}

/** What the add field's text can become: a custom item, an earlier item or a catalog product. */
export function Suggestions({ addField }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { entries, error } = addField;
  const { name = '', quantity = 1 } = entries.length === 1 ? entries[0] : {};
  const { products } = useProductSearch(removeKilograms(name), PRODUCT_COUNT);
  const earlierItems = useEarlierItems(name);
  const limits = { maxLength: MAX_ITEM_NAME_LENGTH, maxCount: MAX_PASTED_ITEM_COUNT };
  const errorMessage = error && t(`list.addErrors.${error}`, limits);
  useAnnouncement(errorMessage);

  function add(action) {
    dispatch(action);
    addField.clear();
  }

  const renderProduct = (product) => (
    <SearchResultRow
      key={product.barcode}
      product={product}
      onPress={() =>
        add(
          addItems([
            { product, quantity: getMatchedQuantity({ customName: name, quantity }, product) },
          ]),
        )
      }
    />
  );

  function renderEarlierItem(entry) {
    const product = products.find(({ barcode }) => barcode === entry.barcode);
    return product ? (
      renderProduct(product)
    ) : (
      <Row
        key={entry.itemKey}
        leading={<IconTile icon="time-outline" />}
        title={entry.name}
        subtitle={t('list.earlierItem')}
        onPress={() => add(addHistoryItem(entry, quantity, name))}
      />
    );
  }

  return (
    <ScreenBody>
      {errorMessage && <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      {products.length > 0 && <PriceStatus />}
      {entries.length > 0 && (
        <Card>
          <Row
            leading={<IconTile icon="add" color="onPrimary" background="primary" />}
            title={t('list.addTyped', { count: entries.length, name })}
            subtitle={
              quantity > 1 ? t('list.addTypedQuantity', { quantity }) : t('list.addTypedHint')
            }
            onPress={addField.submit}
          />
          {earlierItems.map(renderEarlierItem)}
          {products
            .filter(({ barcode }) => !earlierItems.some((entry) => entry.barcode === barcode))
            .map(renderProduct)}
        </Card>
      )}
    </ScreenBody>
  );
}
