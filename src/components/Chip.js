import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  outline: { background: 'surface', border: 'border', foreground: 'text' },
  selected: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'border', border: 'border', foreground: 'primary' },
  onHeader: { background: 'headerControl', foreground: 'onHeader' },
  onCamera: { background: 'cameraControl', foreground: 'onHeader' },
};

/** A pill button. With `isSelected` set to true or false, it is one option of a group. */
export function Chip({
  label,
  icon,
  variant = 'outline',
  isSelected,
  isBusy,
  isCompact,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, border, foreground } = VARIANTS[isSelected ? 'selected' : variant];
  const pillColors = {
    backgroundColor: colors[background],
    borderColor: colors[border] ?? 'transparent',
  };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isBusy}
      style={[styles.touchArea, style]}
      {...props}
    >
      <View style={[styles.pill, pillColors]}>
        {isBusy && <ActivityIndicator size="small" color={colors[foreground]} />}
        {!isBusy && icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText
          variant="label"
          color={foreground}
          isCompact={isCompact}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ style, children }) {
  return <View style={[styles.group, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  touchArea: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
