import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { PriceDateTag } from '../../components/PriceDateTag.js';
import { Tag, TagRow } from '../../components/Tag.js';

/** How many of the list's products a branch prices and lacks, and the date of old prices. */
export function CoverageTags({ branchTotal: { branch, pricedCount, missingCount } }) {
  const { t } = useTranslation();
  return (
    <TagRow>
      <AppText variant="caption" color="textSecondary">
        {t('basket.coverage', { pricedCount, productCount: pricedCount + missingCount })}
      </AppText>
      {missingCount > 0 && (
        <Tag tone="danger" label={t('basket.missingCount', { count: missingCount })} />
      )}
      <PriceDateTag branch={branch} />
    </TagRow>
  );
}
