import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const TONES = {
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  neutral: { background: 'tile', foreground: 'primary' },
};

/** An inline notice, with an optional `action` of `{ label, onPress }`. */
export function Banner({ icon, message, tone = 'warning', action }) {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.banner, isStacked && styles.stacked, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, isStacked && styles.stackedAction]}
        >
          <AppText variant="subheading" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  stackedAction: { width: '100%', alignItems: 'flex-end' },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { fontSize: 14 },
});
