import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMatchedQuantity } from '../../../core/listItem.js';
import { AppText } from '../../components/AppText.js';
import { CheckMark } from '../../components/CheckMark.js';
import { Icon } from '../../components/Icon.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { Touchable } from '../../components/Touchable.js';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/index.js';
import { SearchResultRow } from '../product/ProductRow.js';

/** A typed count such as "6 bananas" does not say how many kilograms to price. */
function WeightQuestion({ quantity, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.heading, styles.weight]}>
      <AppText variant="caption" color="textSecondary" style={styles.weightNote}>
        {t('match.byWeight')}
      </AppText>
      <QuantityStepper isWeighted quantity={quantity} onChange={onChange} />
    </View>
  );
}

export function ProposalRow({
  proposal: { listItem, product, quantity, isAccepted },
  onToggle,
  onChange,
  onQuantityChange,
}) {
  const { t } = useTranslation();
  const name = listItem.customName;
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="subheading" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <Touchable
          aria-label={t('match.changeFor', { name })}
          onPress={onChange}
          style={styles.change}
        >
          <Icon name={product ? 'swap-horizontal' : 'search'} size={16} />
          <AppText variant="captionStrong" color="primary">
            {t(product ? 'match.change' : 'match.search')}
          </AppText>
        </Touchable>
      </View>
      {product ? (
        <SearchResultRow
          role="checkbox"
          aria-checked={isAccepted}
          product={product}
          leading={<CheckMark isChecked={isAccepted} />}
          onPress={onToggle}
          style={styles.product}
        />
      ) : (
        <AppText variant="caption" color="textSecondary" style={styles.noProposal}>
          {t('match.noProposal')}
        </AppText>
      )}
      {isAccepted && product.isWeighted && (
        <WeightQuestion
          quantity={quantity ?? getMatchedQuantity(listItem, product)}
          onChange={onQuantityChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  name: { flex: 1, fontSize: 15 },
  change: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  product: { minHeight: 52, paddingTop: 0 },
  weight: { paddingBottom: spacing.md },
  weightNote: { flex: 1 },
  noProposal: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
