import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { ScreenBody } from '../../components/Screen.js';
import { selectItemHistory } from '../../store/historySlice.js';
import { addHistoryItem } from '../../store/listThunks.js';
import { spacing } from '../../theme/index.js';

const STAPLE_KEYS = ['milk', 'bread', 'eggs'];

/** Offers the shopper's most frequent items, or three staples until there are enough of those. */
export function EmptyList() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const history = useSelector(selectItemHistory);
  const quickItems =
    history.length >= STAPLE_KEYS.length
      ? history.slice(0, STAPLE_KEYS.length)
      : STAPLE_KEYS.map((key) => ({ itemKey: key, barcode: null, name: t(`list.staples.${key}`) }));

  return (
    <ScreenBody>
      <PriceStatus />
      <EmptyState
        icon="basket-outline"
        title={t('list.empty.title')}
        message={t('list.empty.message')}
      >
        <ChipGroup style={styles.chips}>
          {quickItems.map((entry) => (
            <Chip
              key={entry.itemKey}
              icon="add"
              label={entry.name}
              onPress={() => dispatch(addHistoryItem(entry, 1))}
            />
          ))}
        </ChipGroup>
        <Button
          icon="barcode-outline"
          label={t('list.empty.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      </EmptyState>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: 'center', marginBottom: spacing.xs },
});
