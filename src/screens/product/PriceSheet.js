import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { compareOffers } from '../../../core/comparison.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { Sheet } from '../../components/Sheet.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormatters } from '../../hooks/useFormatters.js';

import { selectBranchesInRange, selectCurrentBranch } from '../../store/branchSelectors.js';
import { selectNow } from '../../store/deviceSlice.js';
import { spacing } from '../../theme/index.js';
import { NotStockedNotice } from './NotStockedNotice.js';
import { OfferGroup } from './OfferGroup.js';
import { PriceSummary } from './PriceSummary.js';
import { ProductHeader } from './ProductHeader.js';

const SNAP_POINTS = ['80%', '100%'];
const FULL_SNAP_POINTS = ['100%'];
/** On a shorter screen, or with larger text, a partial sheet would show hardly any branch. */
const MIN_PARTIAL_SHEET_HEIGHT = 700;

function useComparison(offers, quantity) {
  const branches = useSelector(selectBranchesInRange);
  const currentBranchId = useSelector(selectCurrentBranch)?.id;
  const now = useSelector(selectNow);
  return useMemo(
    () => compareOffers({ offers, branches, quantity, now, currentBranchId }),
    [offers, branches, quantity, now, currentBranchId],
  );
}

function OfferList({ product, offers, quantity, onTypingChange, onClose, children }) {
  const { t } = useTranslation();
  const { formatChainName, formatPrice } = useFormatters();
  const comparison = useComparison(offers, quantity);
  const [expandedBranchIds, setExpandedBranchIds] = useState([]);
  const groups = comparison?.groups ?? [];
  useAnnouncement(
    comparison === null
      ? product.name
      : t('product.announcement', {
          name: product.name,
          price: formatPrice(comparison.lowestTotal),
          chain: formatChainName(groups[0].branch.chain),
        }),
  );

  const toggleGroup = (branchId) =>
    setExpandedBranchIds((ids) =>
      ids.includes(branchId) ? ids.filter((id) => id !== branchId) : [...ids, branchId],
    );

  return (
    <BottomSheetFlatList
      enableFooterMarginAdjustment
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      data={groups}
      keyExtractor={(group) => group.branch.id}
      ListHeaderComponent={
        <View style={styles.header}>
          <ProductHeader product={product} onClose={onClose} />
          {children}
          <PriceStatus />
          {comparison === null ? (
            <NotStockedNotice offers={offers} />
          ) : (
            <PriceSummary
              onTypingChange={onTypingChange}
              comparison={comparison}
              product={product}
              quantity={quantity}
            />
          )}
        </View>
      }
      renderItem={({ item: group, index }) => (
        <OfferGroup
          group={group}
          product={product}
          quantity={quantity}
          isCheapest={index === 0}
          isLast={index === groups.length - 1}
          isNearest={group.branch.id === comparison.nearestBranchId}
          isExpanded={expandedBranchIds.includes(group.branch.id)}
          onToggle={() => toggleGroup(group.branch.id)}
        />
      )}
    />
  );
}

/** A product's prices in range for `quantity` units. `children` go under the product's name. */
export function PriceSheet({ footer, hasBackdrop, ...listProps }) {
  const { height, fontScale } = useWindowDimensions();
  const snapPoints = height / fontScale < MIN_PARTIAL_SHEET_HEIGHT ? FULL_SNAP_POINTS : SNAP_POINTS;
  return (
    <Sheet
      snapPoints={snapPoints}
      footer={footer}
      hasBackdrop={hasBackdrop}
      onClose={listProps.onClose}
    >
      <OfferList key={listProps.product.barcode} {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
