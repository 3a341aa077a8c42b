import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getProductCategory } from '../../../core/listItem.js';
import { CardList } from '../../components/CardList.js';
import { Chip } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Row } from '../../components/Row.js';
import { ScreenBody } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { CategoryTile } from '../../components/Tiles.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectNow } from '../../store/deviceSlice.js';
import { clearRecentScans, selectRecentScans } from '../../store/historySlice.js';

export function RecentScans({ onSelect }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const dispatch = useDispatch();
  const scans = useSelector(selectRecentScans);
  const now = useSelector(selectNow);

  if (scans.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon="search"
          title={t('scan.recent.emptyTitle')}
          message={t('scan.recent.emptyMessage')}
        />
      </ScreenBody>
    );
  }
  return (
    <CardList
      records={scans}
      getKey={(scan) => scan.barcode}
      header={
        <SectionTitle title={t('scan.recent.title')}>
          <Chip label={t('scan.recent.clear')} onPress={() => dispatch(clearRecentScans())} />
        </SectionTitle>
      }
      renderRow={(scan) => (
        <Row
          hasChevron
          leading={<CategoryTile category={getProductCategory(scan)} />}
          title={scan.name}
          subtitle={formatDateTime(scan.scannedAt, now)}
          onPress={() => onSelect(scan.barcode)}
        />
      )}
    />
  );
}
