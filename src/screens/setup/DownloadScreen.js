import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PricesUnavailable } from '../../components/PricesUnavailable.js';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen.js';
import { SyncProgress } from '../../components/SyncProgress.js';
import { ChainTile } from '../../components/Tiles.js';
import { useLocationLabel } from '../../hooks/useLocationLabel.js';
import { selectSyncProgress } from '../../store/catalogSlice.js';
import { leaveFirstDownload } from '../../store/locationSlice.js';
import { selectPriceAvailability } from '../../store/statusSelectors.js';
import { spacing } from '../../theme/index.js';

function ChainProgress() {
  const { chains = [], completedChainIds = [] } = useSelector(selectSyncProgress) ?? {};
  return (
    <View style={styles.chains}>
      {chains.map((chain) => (
        <View key={chain.id} style={!completedChainIds.includes(chain.id) && styles.pendingChain}>
          <ChainTile chain={chain} size={36} />
        </View>
      ))}
    </View>
  );
}

/** The first download. It leads to Scan as soon as there are prices. */
export function DownloadScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const availability = useSelector(selectPriceAvailability);
  const { labelWithRadius } = useLocationLabel();

  useEffect(() => {
    if (availability === 'available') {
      dispatch(leaveFirstDownload('Scan'));
    }
  }, [availability, dispatch]);

  return (
    <Screen hasDarkTop={false} style={{ paddingTop: insets.top }}>
      <ScreenBody>
        {availability === 'loading' ? (
          <EmptyState
            icon="cloud-download-outline"
            title={t('status.loading.title')}
            message={labelWithRadius}
          >
            <SyncProgress />
            <ChainProgress />
          </EmptyState>
        ) : (
          <PricesUnavailable />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('setup.startList')}
          onPress={() => dispatch(leaveFirstDownload('List'))}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chains: {
    minHeight: 140,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.lg,
  },
  pendingChain: { opacity: 0.25 },
});
