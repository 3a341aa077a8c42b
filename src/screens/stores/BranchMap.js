import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getCircleBounds } from '../../../core/geo.js';
import { Banner } from '../../components/Banner.js';
import { BranchRow } from '../../components/BranchRow.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { Sheet, SheetBody } from '../../components/Sheet.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useServices } from '../../hooks/useServices.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { radii, spacing, useTheme } from '../../theme/index.js';
import { createClusterIndex, getPins, getSeparatingBounds } from './clusterBranches.js';
import { BranchPin, ClusterPin } from './Pin.js';

function ClusterSheet({ branches, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <SheetBody title={t('common.branchCount', { count: branches.length })} onClose={onClose}>
        <Card>
          {branches.map((branch) => (
            <BranchRow key={branch.id} hasChevron branch={branch} />
          ))}
        </Card>
      </SheetBody>
    </Sheet>
  );
}

export function BranchMap({ branches, location }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatBranchName, formatChainName } = useFormatters();
  const navigation = useNavigation();
  const { MapView } = useServices().map;
  const { width } = useWindowDimensions();
  const isOnline = useSelector(selectIsOnline);
  const isLargeText = useIsLargeText();
  const mapRef = useRef(null);
  const circleBounds = getCircleBounds(location, location.radiusKm * 1000);
  const [bounds, setBounds] = useState(circleBounds);
  const [stackedBranches, setStackedBranches] = useState(null);
  const clusterIndex = useMemo(() => createClusterIndex(branches), [branches]);
  const pins = useMemo(() => getPins(clusterIndex, bounds, width), [clusterIndex, bounds, width]);

  function createMarker({ branches: pinBranches, ...point }) {
    const [{ chain }] = pinBranches;
    return pinBranches.length === 1
      ? {
          ...point,
          accessibilityLabel: formatBranchName(pinBranches[0]),
          element: <BranchPin label={formatChainName(chain)} colour={chain.colour} />,
        }
      : {
          ...point,
          accessibilityLabel: t('common.branchCount', { count: pinBranches.length }),
          element: <ClusterPin branches={pinBranches} />,
        };
  }

  function openPin(pinId) {
    // A press can arrive for a pin that a zoom has just replaced.
    const pinBranches = pins.find((pin) => pin.id === pinId)?.branches;
    if (pinBranches === undefined) {
      return;
    }
    const separatingBounds = getSeparatingBounds(pinBranches);
    if (pinBranches.length === 1) {
      navigation.navigate('Branch', { branchId: pinBranches[0].id });
    } else if (separatingBounds === null) {
      setStackedBranches(pinBranches);
    } else {
      mapRef.current.fitBounds(separatingBounds);
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          center={location}
          radiusKm={location.radiusKm}
          circleColor={colors.primary}
          isDark={isDark}
          markers={pins.map(createMarker)}
          onMarkerPress={openPin}
          onRegionChange={setBounds}
        />
      </View>
      <View style={styles.overlay}>
        <PriceStatus />
        {!isOnline && (
          <Banner tone="neutral" icon="cloud-offline-outline" message={t('stores.mapOffline')} />
        )}
      </View>
      <View style={[styles.overlay, styles.bottomOverlay]}>
        <IconButton
          variant="primary"
          icon="locate"
          label={t('stores.recenter')}
          onPress={() => mapRef.current.fitBounds(circleBounds)}
          style={styles.recenter}
        />
        {!isLargeText && (
          <Card>
            <BranchRow hasChevron branch={branches[0]} note={t('product.nearest')} />
          </Card>
        )}
      </View>
      {stackedBranches && (
        <ClusterSheet branches={stackedBranches} onClose={() => setStackedBranches(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The map continues under the header's rounded corners.
  container: { flex: 1, justifyContent: 'space-between' },
  map: { ...StyleSheet.absoluteFill, top: -radii.sheet },
  overlay: { gap: spacing.sm, padding: spacing.lg, pointerEvents: 'box-none' },
  recenter: { alignSelf: 'flex-end' },
  // The map provider's attribution must stay visible below the controls.
  bottomOverlay: { marginBottom: spacing.lg },
});
