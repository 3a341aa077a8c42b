import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/index.js';

const VIEWS = ['map', 'list'];

export function ViewSwitch({ view, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.track}>
      {VIEWS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === view}
          onPress={() => onChange(option)}
          style={styles.option}
        >
          <View style={[styles.pill, option === view && styles.selected]}>
            <AppText variant="label" color={option === view ? 'brand' : 'onHeader'} isCompact>
              {t(`stores.views.${option}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.headerControl,
    borderRadius: radii.pill,
  },
  option: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 14, borderRadius: radii.pill },
  selected: { backgroundColor: colors.brandSurface },
}));
