import { StyleSheet, Text } from 'react-native';
import { resolveParagraph } from '../../core/bidi.js';
import { useDirection } from '../hooks/useDirection.js';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography, useTheme } from '../theme/index.js';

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
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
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
