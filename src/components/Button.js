import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'tile', foreground: 'primary' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  dangerPrimary: { background: 'danger', foreground: 'surface' },
  plain: { foreground: 'primary' },
  onCamera: { background: 'cameraControl', foreground: 'onHeader' },
  onCameraPrimary: { background: 'brandSurface', foreground: 'brand' },
};

export function Button({ label, icon, variant = 'primary', isBusy, onPress, style, ...props }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="subheading" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1, fontSize: 16 },
});
