import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { scaleAgorot } from '../../../core/money.js';
import { computeUnitPrice } from '../../../core/unitSize.js';
import { AppText } from '../../components/AppText.js';
import { Price } from '../../components/Price.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** A row's price column: the `total`, the regular total when it is higher, and the unit price. */
export function OfferPrice({ product, offer, quantity = 1, total, isCheapest = false }) {
  const { t } = useTranslation();
  const { formatPrice, formatUnitPrice } = useFormatters();
  const regularTotal = scaleAgorot(offer.price, quantity);
  const unitPrice = computeUnitPrice(product, total, quantity);
  return (
    <>
      <Price
        agorot={total}
        variant={isCheapest ? 'heading' : 'subheading'}
        color={isCheapest ? 'cheapest' : 'text'}
      />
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
      {unitPrice && (
        <AppText variant="footnote" color="textSecondary">
          {formatUnitPrice(unitPrice)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ regularPrice: { textDecorationLine: 'line-through' } });
