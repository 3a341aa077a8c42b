import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../hooks/useFormatters.js';
import { selectSyncProgress } from '../store/catalogSlice.js';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { ProgressBar } from './ProgressBar.js';

/** The running sync's progress bar and branch count. Renders nothing between syncs. */
export function SyncProgress() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const progress = useSelector(selectSyncProgress);
  if (progress === null) {
    return null;
  }
  const { fraction, completedBranchCount, branchCount } = progress;
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} label={t('status.loading.title')} />
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary" style={styles.count}>
          {branchCount === 0
            ? t('status.loading.connecting')
            : t('status.loading.branches', { completedBranchCount, branchCount })}
        </AppText>
        <AppText variant="captionStrong" color="textSecondary">
          {formatPercent(fraction)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.sm },
  count: { flex: 1 },
});
