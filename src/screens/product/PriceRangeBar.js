import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Gradient } from '../../components/Gradient.js';
import { useDirection } from '../../hooks/useDirection.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { createStyles, radii, spacing, useTheme } from '../../theme/index.js';

const MARKER_SIZE = 16;

/** The range from `lowest` to `highest` in reading order, with a marker at `marked`. */
export function PriceRangeBar({ lowest, highest, marked }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPrice } = useFormatters();
  const stops = [colors.rangeLow, colors.rangeMiddle, colors.rangeHigh];
  const isRightToLeft = useDirection() === 'rtl';
  const prices = { lowest: formatPrice(lowest), highest: formatPrice(highest) };
  const labelProps = { variant: 'footnote', color: 'textSecondary', isCompact: true };

  return (
    <View accessible aria-label={t('product.range', prices)} style={styles.range}>
      <AppText {...labelProps}>{prices.lowest}</AppText>
      <View style={styles.scale}>
        <View style={styles.track}>
          <Gradient colors={isRightToLeft ? stops.reverse() : stops} end={{ x: 1, y: 0 }} />
        </View>
        <View style={{ flexGrow: marked - lowest }} />
        <View style={styles.marker} />
        <View style={{ flexGrow: highest - marked }} />
      </View>
      <AppText {...labelProps}>{prices.highest}</AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  range: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  scale: { flex: 1, flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: MARKER_SIZE / 4,
    start: 0,
    end: 0,
    height: MARKER_SIZE / 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
}));
