import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CATEGORIES } from '../../../core/categories.js';
import { MAX_ITEM_NAME_LENGTH } from '../../../core/limits.js';
import { CardList } from '../../components/CardList.js';
import { Chip } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { TextField } from '../../components/TextField.js';
import { useCatalogQuery } from '../../hooks/useCatalogQuery.js';
import { useReportedFlag } from '../../hooks/useReportedFlag.js';
import { spacing } from '../../theme/index.js';
import { BranchProductRow } from './BranchProductRow.js';

const PAGE_SIZE = 60;

function CategoryFilter({ category, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      {[null, ...CATEGORIES].map((option) => (
        <Chip
          key={option}
          label={t(option === null ? 'branch.allCategories' : `categories.${option}`)}
          isSelected={option === category}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

/** What a branch stocks, or only its promotions, with search and a category filter. */
export function BranchProducts({
  branch,
  header,
  isPromotedOnly,
  onSearchingChange,
  onOpenProduct,
}) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState({ query: '', category: null, limit: PAGE_SIZE });
  const changeFilter = (changes) => setFilter({ ...filter, limit: PAGE_SIZE, ...changes });
  const { data: entries = [], isPending } = useCatalogQuery(
    useCallback(
      (catalog) => catalog.getBranchProducts({ branchId: branch.id, isPromotedOnly, ...filter }),
      [branch.id, isPromotedOnly, filter],
    ),
  );
  const [isFocused, setIsFocused] = useState(false);
  useReportedFlag(isFocused || filter.query !== '', onSearchingChange);
  const isFiltered = filter.query !== '' || filter.category !== null;

  return (
    <CardList
      records={entries}
      getKey={({ product }) => product.barcode}
      renderRow={({ product, offer }) => (
        <BranchProductRow
          product={product}
          offer={offer}
          onPress={() => onOpenProduct(product.barcode)}
        />
      )}
      onEndReached={() =>
        entries.length === filter.limit && changeFilter({ limit: filter.limit + PAGE_SIZE })
      }
      header={
        <>
          {header}
          <TextField
            autoCorrect={false}
            icon="search"
            label={t('branch.search')}
            maxLength={MAX_ITEM_NAME_LENGTH}
            returnKeyType="search"
            value={filter.query}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onChangeText={(query) => changeFilter({ query })}
          />
          <CategoryFilter
            category={filter.category}
            onChange={(category) => changeFilter({ category })}
          />
          {entries.length === 0 && !isPending && (
            <EmptyState
              isSmall
              icon={isFiltered ? 'search' : 'pricetag-outline'}
              title={t(isFiltered ? 'branch.noResults' : 'branch.noPromotions')}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges.
  filter: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
