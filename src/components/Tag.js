import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

const TONES = {
  cheapest: { background: 'cheapest', foreground: 'surface' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  neutral: { background: 'tile', foreground: 'textSecondary' },
};

/** A small status label. */
export function Tag({ label, icon, tone = 'neutral', isCompact }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="tag" color={foreground} isCompact={isCompact} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Lays out tags and short texts in a line that wraps. */
export function TagRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: 10,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 3 },
});
