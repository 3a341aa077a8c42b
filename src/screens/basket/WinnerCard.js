import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { BranchRow } from '../../components/BranchRow.js';
import { Icon } from '../../components/Icon.js';
import { Price } from '../../components/Price.js';
import { createStyles, radii, spacing } from '../../theme/index.js';
import { CoverageTags } from './CoverageTags.js';

export function WinnerCard({ winner }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View testID="cheapest-branch" style={styles.card}>
      <View style={styles.heading}>
        <Icon name="trophy" size={15} color="cheapest" />
        <AppText role="heading" variant="captionStrong" color="cheapest" style={styles.title}>
          {t(winner.missingCount > 0 ? 'basket.fullestWinner' : 'basket.winner')}
        </AppText>
      </View>
      <BranchRow
        branch={winner.branch}
        value={<Price agorot={winner.total} variant="title" color="cheapest" />}
      >
        <CoverageTags branchTotal={winner} />
      </BranchRow>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: colors.cheapestSurface,
    borderRadius: radii.card,
  },
  title: { flexShrink: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.md },
}));
