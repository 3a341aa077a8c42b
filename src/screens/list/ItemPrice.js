import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getLinePrice } from '../../../core/basket.js';
import { AppText } from '../../components/AppText.js';
import { Tag, TagRow } from '../../components/Tag.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectBasketLine } from '../../store/basketSelectors.js';
import { selectCurrentBranch } from '../../store/branchSelectors.js';
import { selectHasPrices } from '../../store/statusSelectors.js';

/** The lowest price and its chain, and the price at the branch that the shopper is in. */
function LinePrices({ line, isWeighted }) {
  const { t } = useTranslation();
  const { formatBundle, formatChainName, formatPrice, formatUnitPrice } = useFormatters();
  const currentBranch = useSelector(selectCurrentBranch);
  const lowestPrice = getLinePrice(line, line.cheapestBranch.id);
  const priceHere = currentBranch && getLinePrice(line, currentBranch.id);
  const isCheapestHere = priceHere?.total === lowestPrice.total;

  function formatLinePrice({ total, unitPrice }) {
    if (unitPrice === null) {
      return formatBundle(line.quantity, total, isWeighted);
    }
    return isWeighted ? formatUnitPrice({ price: unitPrice, basis: 'kg' }) : formatPrice(unitPrice);
  }

  return (
    <TagRow>
      <AppText variant="captionStrong" color="cheapest">
        {formatLinePrice(lowestPrice)}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {isCheapestHere
          ? t('list.cheapestHere')
          : t('list.cheapestAt', { chain: formatChainName(line.cheapestBranch.chain) })}
      </AppText>
      {currentBranch && !priceHere && <Tag tone="danger" label={t('branch.missing')} />}
      {priceHere && !isCheapestHere && (
        <Tag label={t('list.priceHere', { price: formatLinePrice(priceHere) })} />
      )}
    </TagRow>
  );
}

/** A list item's prices, or why it has none. */
export function ItemPrice({ listItem }) {
  const { t } = useTranslation();
  const line = useSelector((state) => selectBasketLine(state, listItem.barcode));
  const hasPrices = useSelector(selectHasPrices);

  if (line?.cheapestBranch) {
    return <LinePrices line={line} isWeighted={listItem.isWeighted} />;
  }
  const productReason = line && hasPrices ? 'list.notSoldNearby' : 'list.noPrice';
  return (
    <AppText variant="caption" color="textSecondary">
      {t(listItem.barcode === null ? 'list.customItem' : productReason)}
    </AppText>
  );
}
