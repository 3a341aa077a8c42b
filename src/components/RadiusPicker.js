import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS_OPTIONS_KM } from '../../core/limits.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Chip, ChipGroup } from './Chip.js';

export function RadiusPicker({ radiusKm, onChange, style }) {
  const { t } = useTranslation();
  const { formatRadius } = useFormatters();
  return (
    <View style={[styles.picker, style]}>
      <AppText variant="captionStrong" color="textSecondary">
        {t('common.radius')}
      </AppText>
      <ChipGroup>
        {RADIUS_OPTIONS_KM.map((optionKm) => (
          <Chip
            key={optionKm}
            isCompact
            label={String(optionKm)}
            aria-label={formatRadius(optionKm)}
            isSelected={optionKm === radiusKm}
            onPress={() => onChange(optionKm)}
            style={styles.option}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  option: { flexGrow: 1 },
});
