import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORIES } from '../../../core/categories.js';
import { AppText } from '../../components/AppText.js';
import { Sheet, SheetBody } from '../../components/Sheet.js';
import { CategoryTile } from '../../components/Tiles.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { createStyles, radii, spacing } from '../../theme/index.js';

export function CategorySheet({ category, onSelect, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Sheet onClose={onClose}>
      <SheetBody title={t('list.changeCategory')} onClose={onClose}>
        <AppText variant="caption" color="textSecondary">
          {t('list.categoryRemembered')}
        </AppText>
        <View role="radiogroup" style={styles.grid}>
          {CATEGORIES.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === category}
              onPress={() => {
                onSelect(option);
                onClose();
              }}
              style={[
                styles.option,
                isLargeText && styles.wide,
                option === category && styles.selected,
              ]}
            >
              <CategoryTile category={option} size={36} />
              <AppText variant="captionStrong" style={styles.name}>
                {t(`categories.${option}`)}
              </AppText>
            </Touchable>
          ))}
        </View>
      </SheetBody>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
  wide: { flexBasis: '100%' },
  selected: { backgroundColor: colors.tile, borderColor: colors.primary },
  name: { flex: 1 },
}));
