import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '../../../core/bidi.js';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Price } from '../../components/Price.js';
import { Touchable } from '../../components/Touchable.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { selectCurrentBranch } from '../../store/branchSelectors.js';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/index.js';
import { CurrentBranchDialog } from './CurrentBranchDialog.js';
import { PriceRangeBar } from './PriceRangeBar.js';
import { useReportedFlag } from '../../hooks/useReportedFlag.js';

function getVerdictKey({ branchCount, lowestTotal, highestTotal, saving }, isAtReference) {
  if (branchCount === 1) {
    return 'product.verdict.onlyBranch';
  }
  if (lowestTotal === highestTotal) {
    return 'product.verdict.samePrice';
  }
  if (saving > 0) {
    return isAtReference ? 'product.verdict.savingHere' : 'product.verdict.saving';
  }
  return isAtReference ? 'product.verdict.cheapestHere' : 'product.verdict.nearestIsCheapest';
}

/** The answer: the lowest price, what it saves, and where the reference branch is in the range. */
export function PriceSummary({ comparison, product, quantity, onTypingChange }) {
  const { t } = useTranslation();
  const { formatBranchName, formatPrice } = useFormatters();
  const currentBranch = useSelector(selectCurrentBranch);
  const isStacked = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useReportedFlag(isPickerOpen, onTypingChange);
  const { branchCount, lowestTotal, highestTotal, reference, saving } = comparison;
  const isAtReference = reference.branch.id === currentBranch?.id;
  const quantityText = product.isWeighted
    ? t('product.forWeight', { quantity })
    : quantity > 1 && t('product.forCount', { quantity });

  return (
    <View>
      <View style={styles.answer}>
        <Price agorot={lowestTotal} variant="title" color="cheapest" isCompact />
        <View style={isStacked ? styles.stackedVerdict : styles.verdict}>
          <AppText variant="label" color="cheapest">
            {t(getVerdictKey(comparison, isAtReference), { saving: formatPrice(saving) })}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {joinParts(
              quantityText,
              t('common.branchCount', { count: branchCount }),
              currentBranch && !isAtReference && t('product.notSoldHere'),
            )}
          </AppText>
        </View>
      </View>
      {lowestTotal < highestTotal && (
        <PriceRangeBar lowest={lowestTotal} highest={highestTotal} marked={reference.total} />
      )}
      <Touchable onPress={() => setIsPickerOpen(true)} style={styles.branchButton}>
        <Icon name={currentBranch ? 'location' : 'location-outline'} size={16} />
        <AppText
          variant="captionStrong"
          color="primary"
          numberOfLines={2}
          style={styles.branchName}
        >
          {currentBranch
            ? t('product.currentBranch.marked', { branch: formatBranchName(currentBranch) })
            : t('product.currentBranch.prompt')}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {isPickerOpen && <CurrentBranchDialog onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  verdict: { flex: 1 },
  stackedVerdict: { width: '100%' },
  branchButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.xs,
  },
  branchName: { flexShrink: 1 },
});
