import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { TagRow } from '../../components/Tag.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectBasketLine } from '../../store/basketSelectors.js';
import { selectBranchesInRange } from '../../store/branchSelectors.js';

/** A list item's lowest unit price in range and the chain that has it, or why it has none. */
export function ItemPrice({ listItem }) {
  const { t } = useTranslation();
  const { formatChainName, formatPrice, formatUnitPrice } = useFormatters();
  const line = useSelector((state) => selectBasketLine(state, listItem.barcode));
  const hasBranches = useSelector((state) => selectBranchesInRange(state).length > 0);

  if (line?.cheapest) {
    const { branch, unitPrice: price } = line.cheapest;
    return (
      <TagRow>
        <AppText variant="captionStrong" color="cheapest">
          {listItem.isWeighted ? formatUnitPrice({ price, basis: 'kg' }) : formatPrice(price)}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {t('list.cheapestAt', { chain: formatChainName(branch.chain) })}
        </AppText>
      </TagRow>
    );
  }

  const productReason = line && hasBranches ? 'list.notSoldNearby' : 'list.noPrice';
  return (
    <AppText variant="caption" color="textSecondary">
      {t(listItem.barcode === null ? 'list.customItem' : productReason)}
    </AppText>
  );
}
