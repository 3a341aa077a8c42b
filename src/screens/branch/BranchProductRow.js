import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getEffectivePrice } from '../../../core/promotion.js';
import { IconButton } from '../../components/IconButton.js';
import { Tag, TagRow } from '../../components/Tag.js';
import { selectNow } from '../../store/deviceSlice.js';
import { selectListedQuantity } from '../../store/listSelectors.js';
import { addItemWithToast } from '../../store/listThunks.js';
import { spacing } from '../../theme/index.js';
import { OfferPrice } from '../product/OfferPrice.js';
import { ProductRow } from '../product/ProductRow.js';
import { PromotionTags } from '../product/PromotionTags.js';

export function BranchProductRow({ product, offer, onPress }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const listedQuantity = useSelector((state) => selectListedQuantity(state, product.barcode));
  return (
    <View style={styles.row}>
      <ProductRow
        product={product}
        value={
          <OfferPrice
            isNarrow
            product={product}
            offer={offer}
            total={getEffectivePrice(offer, now)}
          />
        }
        onPress={onPress}
        style={styles.product}
      >
        <TagRow>
          <PromotionTags offer={offer} isWeighted={product.isWeighted} />
          {listedQuantity > 0 && (
            <Tag tone="primary" label={t('branch.listed', { quantity: listedQuantity })} />
          )}
        </TagRow>
      </ProductRow>
      <IconButton
        icon="add"
        label={t('branch.add', { name: product.name })}
        onPress={() => dispatch(addItemWithToast({ product }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 10 },
  product: { flex: 1, gap: spacing.sm, paddingEnd: spacing.sm },
});
