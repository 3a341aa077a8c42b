import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { TagRow } from './Tag.js';
import { Touchable } from './Touchable.js';

/**
 * The standard list row: `leading` tile, `title` with its `titleTag`, `subtitle`, `children` below
 * them, a `value` column that moves under the text when the text is large, and a `trailing` icon.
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
        {children}
        {isStacked && value && <View style={styles.stackedValue}>{value}</View>}
      </View>
      {!isStacked && value && <View style={styles.value}>{value}</View>}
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
  content: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
  value: { alignItems: 'flex-end' },
  stackedValue: { alignItems: 'flex-start' },
});
