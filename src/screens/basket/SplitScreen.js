import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { BranchRow } from '../../components/BranchRow.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { Price } from '../../components/Price.js';
import { PriceDateTag } from '../../components/PriceDateTag.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { Row } from '../../components/Row.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Tag, TagRow } from '../../components/Tag.js';
import { IconTile } from '../../components/Tiles.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { getBestSplit, selectBasket, selectItemsByBarcode } from '../../store/basketSelectors.js';
import { selectActiveItems } from '../../store/listSelectors.js';
import { createStyles } from '../../theme/index.js';
import { ListedProductRow } from '../product/ListedProductRow.js';
import { describeSplit } from './describeSplit.js';

function Stop({ stop: { branch, purchases, total } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const itemsByBarcode = useSelector(selectItemsByBarcode);
  return (
    <Card>
      <BranchRow
        branch={branch}
        note={t('list.itemCount', { count: purchases.length })}
        value={<Price agorot={total} />}
        style={styles.stopHeading}
      >
        <TagRow>
          <PriceDateTag branch={branch} />
        </TagRow>
      </BranchRow>
      {purchases.map((purchase) => (
        <ListedProductRow
          key={purchase.barcode}
          listItem={itemsByBarcode.get(purchase.barcode)}
          value={<Price agorot={purchase.total} variant="label" />}
        />
      ))}
    </Card>
  );
}

function MissingItems({ split }) {
  const { t } = useTranslation();
  const purchasedBarcodes = split.stops.flatMap((stop) =>
    stop.purchases.map(({ barcode }) => barcode),
  );
  const missingItems = useSelector(selectActiveItems).filter(
    ({ barcode }) => barcode !== null && !purchasedBarcodes.includes(barcode),
  );
  if (missingItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('basket.split.missing')} />
      <Card>
        {missingItems.map((listItem) => (
          <ListedProductRow key={listItem.id} listItem={listItem} />
        ))}
      </Card>
    </>
  );
}

/** What to buy at each of the two branches of the best split. */
export function SplitScreen() {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const split = getBestSplit(useSelector(selectBasket));
  return (
    <Screen>
      <Header hasBack title={t('basket.split.title')} />
      <ScreenBody>
        <PriceStatus />
        {split === null ? (
          <EmptyState icon="storefront-outline" title={t('basket.split.none')} />
        ) : (
          <>
            <Card>
              <Row
                leading={<IconTile icon="git-branch-outline" />}
                title={t('basket.split.total')}
                subtitle={describeSplit(split, t, formatPrice)}
                value={<Price agorot={split.total} variant="title" />}
              >
                {split.missingCount > 0 && (
                  <TagRow>
                    <Tag
                      tone="danger"
                      label={t('basket.missingCount', { count: split.missingCount })}
                    />
                  </TagRow>
                )}
              </Row>
            </Card>
            {split.stops.map((stop) => (
              <Stop key={stop.branch.id} stop={stop} />
            ))}
            <MissingItems split={split} />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({ stopHeading: { backgroundColor: colors.tile } }));
