import { StyleSheet, Text } from 'react-native';
import { resolveParagraph } from '../../core/bidi.js';
import { useDirection } from '../hooks/useDirection.js';
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  typography,
  useTheme,
} from '../theme/index.js';

function getMaxFontScale(variant, isCompact) {
  if (isCompact) {
    return MAX_COMPACT_FONT_SCALE;
  }
  return typography[variant].fontSize > typography.body.fontSize
    ? MAX_HEADING_FONT_SCALE
    : MAX_FONT_SCALE;
}

/** The app's only text element. `color` is a theme token, and `variant` a key of `typography`. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isCompact = false,
  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  const screenDirection = useDirection();
  const { direction, text } =
    typeof children === 'string'
      ? resolveParagraph(children, screenDirection)
      : { direction: screenDirection, text: children };

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant, isCompact)}
      style={[
        typography[variant],
        isCentered ? styles.centered : styles.start,
        { color: colors[color], writingDirection: direction },
        style,
      ]}
      {...textProps}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // React Native mirrors `left` under a right-to-left ancestor.
  start: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
