import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { useLocationLabel } from '../../hooks/useLocationLabel.js';

export function LocationChip({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      variant={variant}
      isCompact
      icon="location"
      label={useLocationLabel().localityWithRadius}
      accessibilityHint={t('status.noBranches.changeLocation')}
      onPress={() => navigation.navigate('Location')}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
