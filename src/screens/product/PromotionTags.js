import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { joinParts } from '../../../core/bidi.js';
import { getActivePromotions } from '../../../core/promotion.js';
import { Tag } from '../../components/Tag.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectNow } from '../../store/deviceSlice.js';

const ICONS = { club: 'card-outline', coupon: 'ticket-outline', minimumBasket: 'cart-outline' };

/** A tag for each running promotion. Those with a condition are muted: they change no price. */
export function PromotionTags({ offer, isWeighted }) {
  const { t } = useTranslation();
  const { formatBundle, formatPrice, formatShortDate } = useFormatters();
  const now = useSelector(selectNow);
  const formatQuantity = (amount) => t(isWeighted ? 'units.kg' : 'units.unit', { amount });

  function describeTerms({ bundleQuantity, bundlePrice, minQuantity, condition }) {
    const price = formatPrice(bundlePrice);
    if (bundleQuantity > 1) {
      return formatBundle(bundleQuantity, bundlePrice, isWeighted);
    }
    if (minQuantity > 1) {
      return t('product.promotion.threshold', { quantity: formatQuantity(minQuantity), price });
    }
    return condition === null ? t('product.promotion.discount') : price;
  }

  function describePromotion(promotion) {
    const { condition, minimumBasket, maxQuantity, endsAt } = promotion;
    return joinParts(
      describeTerms(promotion),
      (condition === 'club' || condition === 'coupon') && t(`product.promotion.${condition}`),
      minimumBasket !== null &&
        t('product.promotion.minimumBasket', { price: formatPrice(minimumBasket) }),
      minimumBasket === null && condition === 'minimumBasket' && t('product.promotion.largeBasket'),
      maxQuantity !== null && t('product.promotion.cap', { quantity: formatQuantity(maxQuantity) }),
      endsAt !== null && t('product.promotion.endsAt', { date: formatShortDate(endsAt, now) }),
    );
  }

  return getActivePromotions(offer, now).map((promotion, index) => (
    <Tag
      key={index}
      tone={promotion.condition === null ? 'warning' : 'neutral'}
      icon={ICONS[promotion.condition] ?? 'pricetag'}
      label={describePromotion(promotion)}
    />
  ));
}
