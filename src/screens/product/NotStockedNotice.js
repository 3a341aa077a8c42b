import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isBranchInRange } from '../../../core/geo.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PricesUnavailable } from '../../components/PricesUnavailable.js';
import { WidenRadiusButton } from '../../components/WidenRadiusButton.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectSyncedBranches } from '../../store/branchSelectors.js';
import { selectLocation } from '../../store/locationSlice.js';
import { selectDisabledChainIds } from '../../store/settingsSlice.js';
import { selectHasPrices } from '../../store/statusSelectors.js';
import { spacing } from '../../theme/index.js';

/** For a known product that no branch in range stocks: says where it is, and how to include it. */
export function NotStockedNotice({ offers }) {
  const { t } = useTranslation();
  const { formatBranchName, formatDistance, formatRadius } = useFormatters();
  const navigation = useNavigation();
  const { radiusKm } = useSelector(selectLocation);
  const disabledChainIds = useSelector(selectDisabledChainIds);
  const hasPrices = useSelector(selectHasPrices);
  const stockingBranches = useSelector(selectSyncedBranches).filter((branch) =>
    offers.some((offer) => offer.branchId === branch.id),
  );
  const isChainDisabled = stockingBranches.some((branch) => isBranchInRange(branch, radiusKm));
  const nearestBranch = stockingBranches.find(
    (branch) => !disabledChainIds.includes(branch.chainId),
  );

  function getMessage() {
    if (isChainDisabled) {
      return t('product.notStocked.disabledChain');
    }
    return nearestBranch
      ? t('product.notStocked.nearest', {
          branch: formatBranchName(nearestBranch),
          distance: formatDistance(nearestBranch),
        })
      : t('product.notStocked.message');
  }

  return (
    <View style={styles.notice}>
      {hasPrices ? (
        <EmptyState
          isSmall
          icon="map-outline"
          title={t('product.notStocked.title', { radius: formatRadius(radiusKm) })}
          message={getMessage()}
        >
          {isChainDisabled ? (
            <Button
              variant="secondary"
              label={t('status.noChains.choose')}
              onPress={() => navigation.navigate('Chains')}
            />
          ) : (
            <WidenRadiusButton variant="secondary" minimumMeters={nearestBranch?.distanceMeters} />
          )}
        </EmptyState>
      ) : (
        <PricesUnavailable isSmall />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: spacing.xxl } });
