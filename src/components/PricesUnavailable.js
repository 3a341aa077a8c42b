import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../hooks/useFormatters.js';
import { selectSyncErrorCode } from '../store/catalogSlice.js';
import { selectIsOnline } from '../store/deviceSlice.js';
import { selectLocation } from '../store/locationSlice.js';
import { selectPriceAvailability } from '../store/statusSelectors.js';
import { refreshPrices } from '../store/syncThunks.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { SyncProgress } from './SyncProgress.js';
import { WidenRadiusButton } from './WidenRadiusButton.js';

/**
 * Explains why no branch can be priced, with the action that fixes it.
 * Shown when `selectPriceAvailability` is anything but `available`.
 */
export function PricesUnavailable({ isSmall }) {
  const { t } = useTranslation();
  const { formatRadius } = useFormatters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const availability = useSelector(selectPriceAvailability);
  const errorCode = useSelector(selectSyncErrorCode);
  const isOnline = useSelector(selectIsOnline);
  const { radiusKm } = useSelector(selectLocation);

  const commonProps = {
    isSmall,
    title: t(`status.${availability}.title`, { radius: formatRadius(radiusKm) }),
    message: t(`status.${availability}.message`),
  };

  switch (availability) {
    case 'loading':
      return (
        <EmptyState {...commonProps} icon="cloud-download-outline">
          <SyncProgress />
        </EmptyState>
      );
    case 'noPrices':
      return (
        <EmptyState
          {...commonProps}
          icon="cloud-offline-outline"
          message={isOnline && errorCode ? t(`status.errors.${errorCode}`) : commonProps.message}
        >
          {isOnline && (
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={() => dispatch(refreshPrices())}
            />
          )}
        </EmptyState>
      );
    case 'noChains':
      return (
        <EmptyState {...commonProps} icon="storefront-outline">
          <Button
            label={t('status.noChains.choose')}
            onPress={() => navigation.navigate('Chains')}
          />
        </EmptyState>
      );
    case 'noBranches':
      return (
        <EmptyState {...commonProps} icon="map-outline">
          <WidenRadiusButton />
          <Button
            variant="secondary"
            label={t('status.noBranches.changeLocation')}
            onPress={() => navigation.navigate('Location')}
          />
        </EmptyState>
      );
    default:
      return null;
  }
}
