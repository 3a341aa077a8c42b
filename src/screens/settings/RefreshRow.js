import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Row } from '../../components/Row.js';
import { SyncProgress } from '../../components/SyncProgress.js';
import { IconTile } from '../../components/Tiles.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectSnapshot, selectSyncErrorCode } from '../../store/catalogSlice.js';
import { selectNow } from '../../store/deviceSlice.js';
import { selectSyncStatus } from '../../store/statusSelectors.js';
import { refreshPrices } from '../../store/syncThunks.js';

export function RefreshRow() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const dispatch = useDispatch();
  const status = useSelector(selectSyncStatus);
  const errorCode = useSelector(selectSyncErrorCode);
  const lastSyncAt = useSelector(selectSnapshot)?.lastSyncAt;
  const now = useSelector(selectNow);

  return (
    <Row
      aria-busy={status === 'syncing'}
      leading={<IconTile icon="refresh" />}
      title={t('settings.refresh.title')}
      subtitle={
        lastSyncAt
          ? t('settings.refresh.lastSync', { time: formatDateTime(lastSyncAt, now) })
          : t('settings.refresh.never')
      }
      onPress={() => status !== 'syncing' && dispatch(refreshPrices())}
    >
      <SyncProgress />
      {status === 'failed' && (
        <AppText variant="captionStrong" color="danger">
          {t(`status.errors.${errorCode}`)}
        </AppText>
      )}
    </Row>
  );
}
