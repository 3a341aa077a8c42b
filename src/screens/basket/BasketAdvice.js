import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { findDecidingItems } from '../../../core/rareItems.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { IconTile } from '../../components/Tiles.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { getBestSplit, selectItemsByBarcode } from '../../store/basketSelectors.js';
import { describeSplit } from './describeSplit.js';

function DecidingItemsRow({ decidingItems: { barcodes, branchTotal, saving } }) {
  const { t } = useTranslation();
  const { formatBranchName, formatPrice } = useFormatters();
  const navigation = useNavigation();
  const itemsByBarcode = useSelector(selectItemsByBarcode);
  const [firstName, secondName] = barcodes.map(
    (barcode) => itemsByBarcode.get(barcode)?.productName,
  );
  const textKey = barcodes.length === 1 ? 'basket.rareItem' : 'basket.rareItems';
  return (
    <Row
      hasChevron
      leading={<IconTile icon="bulb-outline" color="warning" background="warningSurface" />}
      title={t(`${textKey}.title`)}
      subtitle={t(`${textKey}.message`, {
        firstName,
        secondName,
        branch: formatBranchName(branchTotal.branch),
        total: formatPrice(branchTotal.total),
        saving: formatPrice(saving),
      })}
      onPress={() => navigation.navigate('Branch', { branchId: branchTotal.branch.id })}
    />
  );
}

/** Ways to do better than the single cheapest branch. They are computed after the first paint. */
export function BasketAdvice({ basket }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const deferredBasket = useDeferredValue(basket, null);
  const split = deferredBasket && getBestSplit(deferredBasket);
  const decidingItems = useMemo(
    () => deferredBasket && findDecidingItems(deferredBasket),
    [deferredBasket],
  );

  if (!split && !decidingItems) {
    return null;
  }
  return (
    <Card>
      {split && (
        <Row
          hasChevron
          leading={<IconTile icon="git-branch-outline" />}
          title={t('basket.split.title')}
          subtitle={describeSplit(split, t, formatPrice)}
          onPress={() => navigation.navigate('Split')}
        />
      )}
      {decidingItems && <DecidingItemsRow decidingItems={decidingItems} />}
    </Card>
  );
}
