import { StyleSheet } from 'react-native';
import { useFormatters } from '../hooks/useFormatters.js';
import { formatAmount } from '../i18n/createFormatters.js';
import { typography } from '../theme/index.js';
import { AppText } from './AppText.js';

const CURRENCY_SCALE = 0.75;

/** An amount in tabular digits, with a smaller shekel sign on its left in both languages. */
export function Price({ agorot, variant = 'subheading', color = 'text', isCompact, style }) {
  const { formatPrice } = useFormatters();
  const textProps = { variant, color, isCompact };
  return (
    <AppText {...textProps} aria-label={formatPrice(agorot)} style={[styles.amount, style]}>
      <AppText {...textProps} style={{ fontSize: typography[variant].fontSize * CURRENCY_SCALE }}>
        {['₪']}
      </AppText>
      {formatAmount(agorot)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
});
