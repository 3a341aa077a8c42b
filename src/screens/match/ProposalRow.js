import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { CheckMark } from '../../components/CheckMark.js';
import { Icon } from '../../components/Icon.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { Touchable } from '../../components/Touchable.js';
import { selectListItem } from '../../store/listSelectors.js';
import { changeQuantity } from '../../store/listThunks.js';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/index.js';
import { SearchResultRow } from '../product/ProductRow.js';

/** Without it, "6 bananas" would become 6 kg unnoticed. */
function WeightQuestion({ id }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const quantity = useSelector((state) => selectListItem(state, id)?.quantity ?? 1);
  return (
    <View style={[styles.heading, styles.weight]}>
      <AppText variant="caption" color="textSecondary" style={styles.weightNote}>
        {t('match.byWeight')}
      </AppText>
      <QuantityStepper
        isWeighted
        quantity={quantity}
        onChange={(nextQuantity) => dispatch(changeQuantity(id, nextQuantity))}
      />
    </View>
  );
}

export function ProposalRow({ proposal: { listItem, product, isAccepted }, onToggle, onChange }) {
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
      {isAccepted && product.isWeighted && <WeightQuestion id={listItem.id} />}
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
