import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  tile: { background: 'tile', foreground: 'primary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  plain: { foreground: 'textSecondary' },
  onHeader: { background: 'headerControl', foreground: 'onHeader' },
  onCamera: { background: 'cameraControl', foreground: 'onHeader' },
  onCameraPrimary: { background: 'brandSurface', foreground: 'brand' },
};

/** A square button with an icon. `label` is what the screen reader says. */
export function IconButton({ icon, label, variant = 'tile', style, ...props }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
