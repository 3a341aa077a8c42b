import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { joinParts } from '../../../core/bidi.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Price } from '../../components/Price.js';
import { PriceDateTag } from '../../components/PriceDateTag.js';
import { Tag, TagRow } from '../../components/Tag.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { selectBasket, selectCheapestBranch } from '../../store/basketSelectors.js';
import { selectCurrentBranch } from '../../store/branchSelectors.js';
import { selectCustomCount } from '../../store/listSelectors.js';
import { createStyles, radii, spacing } from '../../theme/index.js';

/** The total at the branch that the shopper marked, when that is not the cheapest one. */
function CurrentBranchTag({ cheapestBranch }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const currentBranch = useSelector(selectCurrentBranch);
  const { branchTotals, branchIndexes } = useSelector(selectBasket);
  const { total, pricedCount, missingCount } =
    branchTotals[branchIndexes.get(currentBranch?.id)] ?? {};
  if (!pricedCount || currentBranch === cheapestBranch) {
    return null;
  }
  const label = joinParts(
    t('list.currentBranchTotal', { total: formatPrice(total) }),
    missingCount > 0 && t('basket.missingCount', { count: missingCount }),
  );
  return <Tag isCompact icon="location" label={label} />;
}

function CheapestTotal({ branchTotal: { branch, total } }) {
  const { formatBranchName } = useFormatters();
  return (
    <>
      <TagRow>
        <Animated.View key={total} entering={FadeIn.duration(180)}>
          <Price agorot={total} variant="title" isCompact />
        </Animated.View>
      </TagRow>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} isCompact>
        {formatBranchName(branch)}
      </AppText>
    </>
  );
}

/** What the total leaves out, and how old it is. */
function TotalTags({ branchTotal: { branch, missingCount } }) {
  const { t } = useTranslation();
  const customCount = useSelector(selectCustomCount);
  return (
    <TagRow>
      <Tag
        isCompact
        tone={missingCount > 0 ? 'danger' : 'neutral'}
        label={t('basket.missingCount', { count: missingCount })}
      />
      {customCount > 0 && (
        <Tag isCompact tone="warning" label={t('list.unpricedCount', { customCount })} />
      )}
      <PriceDateTag isCompact branch={branch} />
      <CurrentBranchTag cheapestBranch={branch} />
    </TagRow>
  );
}

/** The total at the cheapest single branch. It gives way to the items while the shopper types. */
export function ListFooter() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const branchTotal = useSelector(selectCheapestBranch);
  if (useIsKeyboardVisible()) {
    return null;
  }

  const compare = () => navigation.navigate('Basket');
  return (
    <View testID="list-footer" style={styles.footer}>
      <View style={styles.totalLine}>
        <View style={styles.summary}>
          {branchTotal === null ? (
            <AppText variant="label" color="textSecondary" isCompact>
              {t('list.noTotal')}
            </AppText>
          ) : (
            <CheapestTotal branchTotal={branchTotal} />
          )}
        </View>
        {isLargeText ? (
          <IconButton
            variant="primary"
            icon="podium-outline"
            label={t('basket.title')}
            onPress={compare}
          />
        ) : (
          <Button
            variant={branchTotal === null ? 'secondary' : 'primary'}
            label={t('basket.title')}
            onPress={compare}
          />
        )}
      </View>
      {branchTotal !== null && <TotalTags branchTotal={branchTotal} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -6px 16px ${colors.shadow}`,
  },
  totalLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
}));
