import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { CardList } from '../../components/CardList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { PricesUnavailable } from '../../components/PricesUnavailable.js';
import { ScreenBody } from '../../components/Screen.js';
import { useProductSearch } from '../../hooks/useProductSearch.js';
import { selectHasPrices } from '../../store/statusSelectors.js';
import { SearchResultRow } from './ProductRow.js';

const RESULT_COUNT = 30;

/** The products in range that match `query`. `noResultsAction` is offered when there are none. */
export function ProductSearchResults({ query, onSelect, noResultsAction }) {
  const { t } = useTranslation();
  const hasPrices = useSelector(selectHasPrices);
  const { products, isPending } = useProductSearch(query, RESULT_COUNT);

  if (products.length > 0) {
    return (
      <CardList
        records={products}
        getKey={(product) => product.barcode}
        header={<PriceStatus />}
        renderRow={(product) => (
          <SearchResultRow product={product} onPress={() => onSelect(product)} />
        )}
      />
    );
  }
  return (
    <ScreenBody>
      {!hasPrices && <PricesUnavailable />}
      {hasPrices && !isPending && (
        <EmptyState
          icon="search"
          title={t('product.noResults.title')}
          message={t('product.noResults.message')}
        >
          {noResultsAction}
        </EmptyState>
      )}
    </ScreenBody>
  );
}
