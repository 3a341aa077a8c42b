import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { CardList } from '../../components/CardList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Price } from '../../components/Price.js';
import { Row } from '../../components/Row.js';
import { Tag, TagRow } from '../../components/Tag.js';
import { IconTile } from '../../components/Tiles.js';
import { selectBasket } from '../../store/basketSelectors.js';
import { selectListOffers } from '../../store/listOffers.js';
import { selectActiveItems } from '../../store/listSelectors.js';
import { CoverageTags } from '../basket/CoverageTags.js';
import { ListedProductRow } from '../product/ListedProductRow.js';
import { PromotionTags } from '../product/PromotionTags.js';

/** The active list priced at one branch, with what is missing there first. */
export function BranchBasket({ branch, header, onOpenProduct }) {
  const { t } = useTranslation();
  const listItems = useSelector(selectActiveItems);
  const offersByBarcode = useSelector(selectListOffers);
  const { lines, branchTotals, branchIndexes } = useSelector(selectBasket);
  const branchIndex = branchIndexes.get(branch.id);
  const branchTotal = branchTotals[branchIndex];
  const totalsByBarcode = new Map(lines.map((line) => [line.barcode, line.totals[branchIndex]]));
  const isMissing = (listItem) => totalsByBarcode.get(listItem.barcode) === null;

  function renderItem(listItem) {
    const { barcode, isWeighted } = listItem;
    const total = totalsByBarcode.get(barcode);
    const offer = offersByBarcode[barcode]?.find(({ branchId }) => branchId === branch.id);
    const noPriceTag = isMissing(listItem) ? (
      <Tag tone="danger" label={t('branch.missing')} />
    ) : (
      <Tag label={t('list.noPrice')} />
    );
    return (
      <ListedProductRow
        listItem={listItem}
        value={Number.isInteger(total) ? <Price agorot={total} /> : noPriceTag}
        onPress={barcode === null ? undefined : () => onOpenProduct(barcode)}
      >
        <TagRow>{offer && <PromotionTags offer={offer} isWeighted={isWeighted} />}</TagRow>
      </ListedProductRow>
    );
  }

  return (
    <CardList
      records={[
        ...listItems.filter(isMissing),
        ...listItems.filter((listItem) => !isMissing(listItem)),
      ]}
      getKey={(listItem) => listItem.id}
      renderRow={renderItem}
      header={
        <>
          {header}
          {listItems.length === 0 && (
            <EmptyState
              icon="basket-outline"
              title={t('list.empty.title')}
              message={t('branch.emptyList')}
            />
          )}
          {branchTotal?.pricedCount > 0 && (
            <Card>
              <Row
                leading={<IconTile icon="basket-outline" />}
                title={t('branch.total')}
                value={<Price agorot={branchTotal.total} variant="heading" />}
              >
                <CoverageTags branchTotal={branchTotal} />
              </Row>
            </Card>
          )}
        </>
      }
    />
  );
}
