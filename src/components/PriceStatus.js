import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../hooks/useFormatters.js';
import { selectSyncProgress } from '../store/catalogSlice.js';
import { selectIsOnline, selectNow } from '../store/deviceSlice.js';
import { selectPriceNotice, selectStaleDate } from '../store/statusSelectors.js';
import { refreshPrices } from '../store/syncThunks.js';
import { spacing } from '../theme/index.js';
import { Banner } from './Banner.js';

function DownloadBanner() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const percent = formatPercent(useSelector(selectSyncProgress)?.fraction ?? 0);
  return (
    <Banner
      tone="neutral"
      icon="cloud-download-outline"
      message={t('status.downloading', { percent })}
    />
  );
}

/** The banners that qualify the prices on a screen. Renders nothing while prices are current. */
export function PriceStatus({ shouldShowOffline = false }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const staleDate = useSelector(selectStaleDate);
  const now = useSelector(selectNow);
  const notice = useSelector(selectPriceNotice);
  const isOnline = useSelector(selectIsOnline);
  const isOfflineShown = shouldShowOffline && !isOnline && !notice && !staleDate;

  if (!notice && !staleDate && !isOfflineShown) {
    return null;
  }

  const refresh = isOnline && {
    label: t('status.refresh'),
    onPress: () => dispatch(refreshPrices()),
  };
  const enterAddress = {
    label: t('status.enterAddress'),
    onPress: () => navigation.navigate('Address'),
  };
  const noticeProps = {
    noPrices: {
      icon: 'cloud-offline-outline',
      message: t('status.noPrices.title'),
      action: refresh,
    },
    updateRequired: { icon: 'arrow-up-circle-outline', message: t('status.errors.updateRequired') },
    leftArea: { icon: 'location-outline', message: t('status.leftArea'), action: refresh },
    outsideIsrael: {
      icon: 'location-outline',
      message: t('status.outsideIsrael'),
      action: enterAddress,
    },
    notDownloaded: {
      icon: 'cloud-offline-outline',
      message: t('status.notDownloaded'),
      action: refresh,
    },
  }[notice];

  return (
    <View style={styles.banners}>
      {notice === 'downloading' && <DownloadBanner />}
      {noticeProps && <Banner {...noticeProps} />}
      {staleDate && (
        <Banner
          icon="time-outline"
          message={t('status.pricesFrom', { date: formatDate(staleDate, now) })}
          action={!notice && refresh}
        />
      )}
      {isOfflineShown && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('status.offline')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: spacing.sm } });
