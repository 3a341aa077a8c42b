import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { CategoryTile } from '../../components/Tiles.js';
import { spacing } from '../../theme/index.js';

export function CategoryHeading({ category, count, isFirst }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.heading, !isFirst && styles.spaced]}>
      <CategoryTile category={category} size={28} />
      <AppText role="heading" variant="subheading" style={styles.title}>
        {t(`categories.${category}`)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  spaced: { paddingTop: spacing.lg },
  title: { flexShrink: 1, fontSize: 15 },
});
