import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clampQuantity } from '../../core/limits.js';
import { useDirection } from '../hooks/useDirection.js';
import { useServices } from '../hooks/useServices.js';
import { createStyles, MIN_TOUCH_SIZE, radii } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** Steps a quantity between 1 and 99. A weighted product's quantity is in kilograms. */
export function QuantityStepper({ quantity, onChange, isWeighted = false, isLarge = false }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices();
  const direction = useDirection();

  const renderStep = (step, icon, label) => (
    <Touchable
      aria-label={label}
      isDisabled={clampQuantity(quantity + step) === quantity}
      onPress={() => {
        haptics.signalSelection();
        onChange(quantity + step);
      }}
      style={styles.step}
    >
      <Icon name={icon} size={18} />
    </Touchable>
  );

  return (
    <View style={[styles.stepper, styles[direction], isLarge && styles.large]}>
      {renderStep(1, 'add', t('common.increase'))}
      <View
        accessible
        aria-label={`${t('common.quantity')} ${isWeighted ? t('units.kg', { amount: quantity }) : quantity}`}
        aria-live="polite"
        style={styles.value}
      >
        <AppText variant="subheading" color="primary" isCompact style={styles.digits}>
          {quantity}
        </AppText>
        {isWeighted && (
          <AppText variant="footnote" color="textSecondary" isCompact style={styles.unit}>
            {t('units.kilogram')}
          </AppText>
        )}
      </View>
      {renderStep(-1, 'remove', t('common.decrease'))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // Plus is on the right in both languages, as on a number line.
  rtl: { flexDirection: 'row' },
  ltr: { flexDirection: 'row-reverse' },
  stepper: {
    alignItems: 'center',
    backgroundColor: colors.tile,
    borderRadius: radii.stepper,
  },
  large: { minHeight: 52, borderRadius: radii.card },
  step: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The digits overlap the buttons' padding, which keeps 44-point targets in a narrow control.
  value: { minWidth: 24, marginHorizontal: -7, alignItems: 'center', pointerEvents: 'none' },
  digits: { fontVariant: ['tabular-nums'] },
  unit: { marginTop: -4 },
}));
