import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PricesUnavailable } from '../../components/PricesUnavailable.js';
import { ScreenBody } from '../../components/Screen.js';
import { WidenRadiusButton } from '../../components/WidenRadiusButton.js';
import { selectCustomCount } from '../../store/listSelectors.js';
import { selectHasPrices } from '../../store/statusSelectors.js';

/** Shown when no branch in range prices any item of the list. */
export function NothingToCompare({ onMatch }) {
  const { t } = useTranslation();
  const hasPrices = useSelector(selectHasPrices);
  const hasCustomItems = useSelector(selectCustomCount) > 0;
  return (
    <ScreenBody>
      {hasPrices ? (
        <EmptyState
          icon="pricetags-outline"
          title={t('basket.empty.title')}
          message={t(hasCustomItems ? 'basket.empty.customItems' : 'basket.empty.notSold')}
        >
          {hasCustomItems ? (
            <Button icon="link" label={t('match.title')} onPress={onMatch} />
          ) : (
            <WidenRadiusButton />
          )}
        </EmptyState>
      ) : (
        <PricesUnavailable />
      )}
    </ScreenBody>
  );
}
