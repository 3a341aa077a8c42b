import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { spacing } from '../../theme/index.js';

export function AddToListBar({ quantity, isWeighted, note, onQuantityChange, onAdd }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.bar}>
      {note && (
        <View style={styles.note}>
          <Icon name="checkmark-circle" size={16} />
          <AppText variant="captionStrong" color="primary" isCompact>
            {note}
          </AppText>
        </View>
      )}
      <View style={styles.controls}>
        <QuantityStepper
          isLarge
          quantity={quantity}
          isWeighted={isWeighted}
          onChange={onQuantityChange}
        />
        <Button
          icon={isLargeText ? undefined : 'basket-outline'}
          label={t('product.addToList')}
          onPress={onAdd}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  controls: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
