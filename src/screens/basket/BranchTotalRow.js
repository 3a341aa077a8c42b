import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { subtractAgorot } from '../../../core/money.js';
import { AppText } from '../../components/AppText.js';
import { BranchRow } from '../../components/BranchRow.js';
import { Price } from '../../components/Price.js';
import { Tag } from '../../components/Tag.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { spacing, useTheme } from '../../theme/index.js';
import { CoverageTags } from './CoverageTags.js';

function Total({ branchTotal: { total, pricedCount, missingCount }, winner, color }) {
  const { t } = useTranslation();
  const { formatPriceIncrease } = useFormatters();
  if (pricedCount === 0) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t('list.noPrice')}
      </AppText>
    );
  }
  const increase = subtractAgorot(total, winner.total);
  const note =
    missingCount > winner.missingCount
      ? t('basket.partial')
      : increase > 0 && formatPriceIncrease(increase);
  return (
    <>
      <Price agorot={total} color={color} />
      {note && (
        <AppText variant="footnote" color="textSecondary">
          {note}
        </AppText>
      )}
    </>
  );
}

/** A branch that lacks more than the winner is muted, since its lower total buys less. */
export function BranchTotalRow({ branchTotal, winner, highestTotal }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWinner = branchTotal === winner;
  const isPartial = branchTotal.missingCount > winner.missingCount;
  const [textColor, barColor] = (isWinner && ['cheapest', 'rangeLow']) ||
    (isPartial && ['textSecondary', 'border']) || ['text', 'outline'];

  return (
    <BranchRow
      testID="branch-total"
      branch={branchTotal.branch}
      titleTag={isWinner && <Tag tone="cheapest" label={t('common.cheapest')} />}
      value={<Total branchTotal={branchTotal} winner={winner} color={textColor} />}
    >
      <CoverageTags branchTotal={branchTotal} />
      <View
        style={[
          styles.bar,
          {
            width: `${(100 * branchTotal.total) / highestTotal}%`,
            backgroundColor: colors[barColor],
          },
        ]}
      />
    </BranchRow>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, marginTop: spacing.xs, borderRadius: 3 },
});
