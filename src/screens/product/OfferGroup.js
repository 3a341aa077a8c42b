import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { joinParts } from '../../../core/bidi.js';
import { AppText } from '../../components/AppText.js';
import { BranchRow } from '../../components/BranchRow.js';
import { CardSegment } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { PriceDateTag } from '../../components/PriceDateTag.js';
import { Tag, TagRow } from '../../components/Tag.js';
import { Touchable } from '../../components/Touchable.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectCurrentBranch } from '../../store/branchSelectors.js';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme/index.js';
import { OfferPrice } from './OfferPrice.js';
import { PromotionTags } from './PromotionTags.js';

function OtherBranch({ branch }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  return (
    <Touchable
      onPress={() => navigation.navigate('Branch', { branchId: branch.id })}
      style={styles.line}
    >
      <AppText variant="caption" style={styles.branchName}>
        {joinParts(branch.name, formatDistance(branch))}
      </AppText>
      <Icon name="chevron-forward" size={16} color="outline" />
    </Touchable>
  );
}

/** The nearest branch of a chain with one offer, and the chain's other branches that share it. */
export function OfferGroup({
  group,
  product,
  quantity,
  isCheapest,
  isLast,
  isNearest,
  isExpanded,
  onToggle,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { branch, offer, total, otherBranches } = group;
  const isCurrent = useSelector(selectCurrentBranch)?.id === branch.id;

  return (
    <CardSegment isFirst={isCheapest} isLast={isLast} style={isCheapest && styles.cheapest}>
      <BranchRow
        testID="offer-row"
        branch={branch}
        note={isNearest && t('product.nearest')}
        titleTag={
          <>
            {isCheapest && <Tag tone="cheapest" label={t('common.cheapest')} />}
            {isCurrent && <Tag tone="primary" label={t('product.currentBranch.tag')} />}
          </>
        }
        value={<OfferPrice {...{ product, offer, quantity, total, isCheapest }} />}
      >
        <TagRow>
          <PromotionTags offer={offer} isWeighted={product.isWeighted} />
          <PriceDateTag branch={branch} />
        </TagRow>
      </BranchRow>
      {otherBranches.length > 0 && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={[styles.line, styles.toggle]}
        >
          <AppText variant="tag" color="primary" style={styles.toggleLabel}>
            {t('product.moreBranches', { count: otherBranches.length })}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} />
        </Touchable>
      )}
      {isExpanded && otherBranches.map((other) => <OtherBranch key={other.id} branch={other} />)}
    </CardSegment>
  );
}

const useStyles = createStyles((colors) => ({
  cheapest: { backgroundColor: colors.cheapestSurface },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: 66,
    paddingEnd: spacing.md,
  },
  // The button overlaps the row's bottom padding, which keeps its 44 points compact.
  toggle: { alignSelf: 'flex-start', marginTop: -16, marginBottom: -spacing.xs },
  toggleLabel: { flexShrink: 1 },
  branchName: { flex: 1 },
}));
