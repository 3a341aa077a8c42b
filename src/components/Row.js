import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { TagRow } from './Tag.js';
import { Touchable } from './Touchable.js';

/**
 * The standard list row: `leading` tile, `title` with its `titleTag`, `subtitle`, a `value` column
 * that moves under them when the text is large, `children` below both, and a `trailing` icon.
 */
export function Row({
  leading,
  title,
  titleTag,
  subtitle,
  value,
  trailing,
  hasChevron = false,
  style,
  children,
  ...pressProps
}) {
  const isStacked = useIsLargeText();
  const Container = pressProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...pressProps}>
      {leading}
      <View style={styles.content}>
        <View style={isStacked ? styles.stackedColumns : styles.columns}>
          <View style={[styles.texts, !isStacked && styles.wideTexts]}>
            <TagRow>
              <AppText variant="label" numberOfLines={isStacked ? 4 : 2} style={styles.title}>
                {title}
              </AppText>
              {titleTag}
            </TagRow>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          {value && <View style={isStacked ? styles.stackedValue : styles.value}>{value}</View>}
        </View>
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="outline" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 3 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedColumns: { gap: spacing.xs },
  texts: { gap: 2 },
  wideTexts: { flex: 1 },
  title: { flexShrink: 1 },
  value: { alignItems: 'flex-end' },
  stackedValue: { alignItems: 'flex-start' },
});
