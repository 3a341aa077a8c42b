import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDispatch } from 'react-redux';
import { formatBarcode, parseBarcode } from '../../../core/barcode.js';
import { MAX_ITEM_NAME_LENGTH } from '../../../core/limits.js';
import { cleanText } from '../../../core/text.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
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

  function renderResults() {
    if (cleanText(query) === '') {
      return <RecentScans onSelect={openPanel} />;
    }
    if (typedBarcode) {
      return (
        <ScreenBody>
          <EmptyState icon="barcode-outline" title={formatBarcode(typedBarcode)}>
            <Button label={t('scan.manualEntry.submit')} onPress={() => openPanel(typedBarcode)} />
          </EmptyState>
        </ScreenBody>
      );
    }
    return (
      <ProductSearchResults
        query={query}
        noResultsAction={
          <Button
            variant="secondary"
            icon="add"
            label={t('scan.search.addCustom')}
            onPress={addCustomItem}
          />
        }
        onSelect={(product) => openPanel(product.barcode)}
      />
    );
  }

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
      {renderResults()}
      {barcode !== null && <ProductPanel barcode={barcode} onClose={closePanel} />}
    </Screen>
  );
}
