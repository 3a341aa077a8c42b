import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { scaleAgorot } from '../../../core/money.js';
import { computeUnitPrice } from '../../../core/unitSize.js';
import { AppText } from '../../components/AppText.js';
import { Price } from '../../components/Price.js';
import { TagRow } from '../../components/Tag.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/**
 * A row's price column: the `total`, the regular total when it is higher, and the unit price.
 * With `isNarrow` the regular total goes above the total, and a unit price is shown only by weight.
 */
export function OfferPrice({ product, offer, quantity = 1, total, isCheapest, isNarrow }) {
  const { t } = useTranslation();
  const { formatPrice, formatUnitPrice } = useFormatters();
  const regularTotal = scaleAgorot(offer.price, quantity);
  const unitPrice = computeUnitPrice(product, total, quantity);
  const unitText = isNarrow
    ? product.isWeighted && t('units.perKilogram')
    : unitPrice && formatUnitPrice(unitPrice);
  return (
    <>
      <TagRow style={isNarrow && styles.narrow}>
        {total < regularTotal && (
          <AppText
            variant="footnote"
            color="textSecondary"
            aria-label={t('product.regularPrice', { price: formatPrice(regularTotal) })}
            style={styles.regularPrice}
          >
            {formatPrice(regularTotal)}
          </AppText>
        )}
        <Price
          agorot={total}
          variant={isCheapest ? 'heading' : 'subheading'}
          color={isCheapest ? 'cheapest' : 'text'}
        />
      </TagRow>
      {unitText && (
        <AppText variant="footnote" color="textSecondary">
          {unitText}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  narrow: { flexDirection: 'column', alignItems: 'flex-end', rowGap: 0 },
  regularPrice: { textDecorationLine: 'line-through' },
});
