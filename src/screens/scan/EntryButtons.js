import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { spacing } from '../../theme/index.js';

/** The two ways to a product without the camera. */
export function EntryButtons({ entryVariant, searchVariant, onManualEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.buttons}>
      <Button
        variant={entryVariant}
        icon="keypad-outline"
        label={t('scan.manualEntry.title')}
        onPress={onManualEntry}
        style={styles.button}
      />
      <Button
        variant={searchVariant}
        icon="search"
        label={t('scan.search.title')}
        onPress={() => navigation.navigate('Search', { shouldFocus: true })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
