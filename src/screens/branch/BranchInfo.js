import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { joinParts } from '../../../core/bidi.js';
import { hasOldPrices } from '../../../core/freshness.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CheckMark } from '../../components/CheckMark.js';
import { Row } from '../../components/Row.js';
import { IconTile } from '../../components/Tiles.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useServices } from '../../hooks/useServices.js';
import { formatBranchAddress } from '../../i18n/createFormatters.js';
import { selectCurrentBranch } from '../../store/branchSelectors.js';
import { selectNow } from '../../store/deviceSlice.js';
import { markCurrentBranch } from '../../store/locationThunks.js';
import { showToast } from '../../store/toastSlice.js';

const OLD_PRICES_TILE = { color: 'warning', background: 'warningSurface' };

/** A point that is only the middle of a street or town would send the shopper to the wrong spot. */
function getDestination(branch) {
  const { lat, lng, locationPrecision, chain, name, address, city } = branch;
  const label = `${chain.name} ${name}`;
  const isApproximate =
    locationPrecision === 'locality' || (locationPrecision === 'street' && Boolean(address));
  return {
    lat,
    lng,
    label,
    address: isApproximate ? formatBranchAddress({ address: address || label, city }) : undefined,
  };
}

export function BranchInfo({ branch }) {
  const { t } = useTranslation();
  const { formatCount, formatDateTime } = useFormatters();
  const dispatch = useDispatch();
  const { directions } = useServices();
  const now = useSelector(selectNow);
  const isCurrent = useSelector(selectCurrentBranch)?.id === branch.id;

  const navigateToBranch = () =>
    directions
      .open(getDestination(branch))
      .catch(() => dispatch(showToast({ messageKey: 'branch.navigationFailed' })));

  return (
    <>
      <Card>
        <Row
          leading={<IconTile icon="location-outline" />}
          title={branch.address || branch.name}
          subtitle={joinParts(
            branch.city,
            branch.locationPrecision === 'locality' && t('branch.approximate'),
          )}
        />
        <Row
          leading={
            <IconTile icon="time-outline" {...(hasOldPrices(branch, now) && OLD_PRICES_TILE)} />
          }
          title={t('branch.updatedAt', { time: formatDateTime(branch.priceUpdatedAt, now) })}
          subtitle={t('branch.productCount', { productCount: formatCount(branch.productCount) })}
        />
        <Row
          role="checkbox"
          aria-checked={isCurrent}
          leading={<IconTile icon="walk-outline" />}
          title={t('branch.here')}
          trailing={<CheckMark isChecked={isCurrent} />}
          onPress={() => dispatch(markCurrentBranch(isCurrent ? null : branch.id))}
        />
      </Card>
      <Button icon="navigate" label={t('branch.navigate')} onPress={navigateToBranch} />
    </>
  );
}
