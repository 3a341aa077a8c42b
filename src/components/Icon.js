import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useDirection } from '../hooks/useDirection.js';
import { useTheme } from '../theme/index.js';

const MIRRORED_NAMES = {
  'arrow-back': 'arrow-forward',
  'arrow-forward': 'arrow-back',
  'chevron-back': 'chevron-forward',
  'chevron-forward': 'chevron-back',
};

/** A decorative Ionicons glyph. `color` is a theme token. Arrows follow the reading direction. */
export function Icon({ name, size = 22, color = 'primary' }) {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && name in MIRRORED_NAMES;
  return (
    <Ionicons
      aria-hidden
      name={isMirrored ? MIRRORED_NAMES[name] : name}
      size={size}
      color={colors[color]}
    />
  );
}
