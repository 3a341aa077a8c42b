import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { BranchRow } from '../../components/BranchRow.js';
import { CardList } from '../../components/CardList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { ScreenBody } from '../../components/Screen.js';
import { useBranchSearch } from '../../hooks/useBranchSearch.js';
import { formatBranchAddress } from '../../i18n/createFormatters.js';

export function BranchList({ query }) {
  const { t } = useTranslation();
  const branches = useBranchSearch(query);
  if (branches.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon="search"
          title={t('stores.noResults')}
          message={t('stores.noResultsHint')}
        />
      </ScreenBody>
    );
  }
  return (
    <CardList
      records={branches}
      getKey={(branch) => branch.id}
      header={<PriceStatus />}
      renderRow={(branch) => (
        <BranchRow hasChevron branch={branch}>
          <AppText variant="footnote" color="textSecondary">
            {formatBranchAddress(branch)}
          </AppText>
        </BranchRow>
      )}
    />
  );
}
