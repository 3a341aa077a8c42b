import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ITEM_NAME_LENGTH } from '../../../core/limits.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { Sheet, SheetBody, SheetTextInput } from '../../components/Sheet.js';
import { TextField } from '../../components/TextField.js';
import { useProductSearch } from '../../hooks/useProductSearch.js';
import { SearchResultRow } from './ProductRow.js';

const RESULT_COUNT = 25;
const SNAP_POINTS = ['100%'];

function PickerSearch({ initialQuery, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const { products, isPending } = useProductSearch(query, RESULT_COUNT);
  return (
    <>
      <TextField
        autoCorrect={false}
        icon="search"
        label={t('scan.search.field')}
        maxLength={MAX_ITEM_NAME_LENGTH}
        InputComponent={SheetTextInput}
        value={query}
        onChangeText={setQuery}
      />
      <PriceStatus />
      {products.length > 0 && (
        <Card>
          {products.map((product) => (
            <SearchResultRow
              key={product.barcode}
              product={product}
              onPress={() => onSelect(product)}
            />
          ))}
        </Card>
      )}
      {products.length === 0 && !isPending && query !== '' && (
        <EmptyState
          icon="search"
          title={t('product.noResults.title')}
          message={t('product.noResults.message')}
        />
      )}
    </>
  );
}

/** A sheet for choosing another product for one item. */
export function ProductPicker({ initialQuery, onSelect, onClose }) {
  const { t } = useTranslation();
  const selectProduct = (product) => {
    onSelect(product);
    onClose();
  };
  return (
    <Sheet snapPoints={SNAP_POINTS} onClose={onClose}>
      <SheetBody title={t('match.pickerTitle')} onClose={onClose}>
        <PickerSearch initialQuery={initialQuery} onSelect={selectProduct} />
      </SheetBody>
    </Sheet>
  );
}
