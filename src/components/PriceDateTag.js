import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { hasOldPrices } from '../../core/freshness.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { selectNow } from '../store/deviceSlice.js';
import { Tag } from './Tag.js';

/** Shows the date of a branch's prices when they are old, and nothing otherwise. */
export function PriceDateTag({ branch, isCompact }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const now = useSelector(selectNow);
  if (!hasOldPrices(branch, now)) {
    return null;
  }
  const date = formatShortDate(branch.priceUpdatedAt, now);
  return (
    <Tag
      isCompact={isCompact}
      tone="warning"
      icon="time-outline"
      label={t('status.branchPricesFrom', { date })}
    />
  );
}
