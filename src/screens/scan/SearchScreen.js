import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDispatch } from 'react-redux';
import { parseBarcode } from '../../../core/barcode.js';
import { MAX_ITEM_NAME_LENGTH } from '../../../core/limits.js';
import { cleanText } from '../../../core/text.js';
import { Button } from '../../components/Button.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { TextField } from '../../components/TextField.js';
import { addItemWithToast } from '../../store/listThunks.js';
import { ProductPanel } from '../product/ProductPanel.js';
import { ProductSearchResults } from '../product/ProductSearchResults.js';
import { RecentScans } from './RecentScans.js';
import { useScanPanel } from './useScanPanel.js';

export function SearchScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [query, setQuery] = useState('');
  const { barcode, openPanel, closePanel } = useScanPanel();
  const typedBarcode = parseBarcode(query).barcode;

  function addCustomItem() {
    dispatch(addItemWithToast({ name: query }));
    setQuery('');
  }

  const noResultsAction = typedBarcode ? (
    <Button
      icon="barcode-outline"
      label={t('scan.manualEntry.submit')}
      onPress={() => openPanel(typedBarcode)}
    />
  ) : (
    <Button
      variant="secondary"
      icon="add"
      label={t('scan.search.addCustom')}
      onPress={addCustomItem}
    />
  );

  return (
    <Screen>
      <Header hasBack title={t('scan.search.title')}>
        <TextField
          autoFocus={route.params.shouldFocus}
          autoCorrect={false}
          icon="search"
          label={t('scan.search.field')}
          maxLength={MAX_ITEM_NAME_LENGTH}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => typedBarcode && openPanel(typedBarcode)}
        />
      </Header>
      {cleanText(query) === '' ? (
        <RecentScans onSelect={openPanel} />
      ) : (
        <ProductSearchResults
          query={query}
          noResultsAction={noResultsAction}
          onSelect={(product) => openPanel(product.barcode)}
        />
      )}
      {barcode !== null && <ProductPanel barcode={barcode} onClose={closePanel} />}
    </Screen>
  );
}
