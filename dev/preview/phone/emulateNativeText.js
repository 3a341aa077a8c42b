// react-native-web draws text differently from a phone in ways that would hide layout faults.
import { createContext, useContext } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

// A phone mirrors a Text's `left` and `right` in a right-to-left layout. See phone.css.
const MIRRORED_ALIGNMENTS = { left: 'var(--start-side)', right: 'var(--end-side)' };

// Nested text inherits its parent's size and scaling props.
const InheritedTextContext = createContext({ fontSize: DEFAULT_FONT_SIZE, allowFontScaling: true });

function getMultiplier(fontScale, { allowFontScaling, maxFontSizeMultiplier }) {
  if (!allowFontScaling) {
    return 1;
  }
  return maxFontSizeMultiplier >= 1 ? Math.min(fontScale, maxFontSizeMultiplier) : fontScale;
}

/** Replaces the render function of a `forwardRef` component, so that libraries' text follows too. */
function overrideTextStyle(Component, { fontScale, alignments = {} }) {
  const renderOriginal = Component.render;

  Component.render = function NativeText(props, ref) {
    const inherited = useContext(InheritedTextContext);
    const style = StyleSheet.flatten(props.style) ?? {};
    const text = {
      fontSize: style.fontSize ?? inherited.fontSize,
      allowFontScaling: props.allowFontScaling ?? inherited.allowFontScaling,
      maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier,
    };
    const multiplier = getMultiplier(fontScale, text);
    const nativeStyle = {
      fontSize: text.fontSize * multiplier,
      ...(style.lineHeight && { lineHeight: style.lineHeight * multiplier }),
      ...(style.textAlign in alignments && { textAlign: alignments[style.textAlign] }),
    };
    return (
      <InheritedTextContext value={text}>
        {renderOriginal({ ...props, style: [props.style, nativeStyle] }, ref)}
      </InheritedTextContext>
    );
  };
}

/**
 * Scales `fontSize` and `lineHeight` by the system text size `fontScale`, within
 * `allowFontScaling` and `maxFontSizeMultiplier`, reports it in `Dimensions`, and mirrors text
 * alignment. Call it once, before rendering.
 */
export function emulateNativeText(fontScale) {
  overrideTextStyle(Text, { fontScale, alignments: MIRRORED_ALIGNMENTS });
  overrideTextStyle(TextInput, { fontScale });

  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  // The bottom sheet's text input calls this; react-native-web has only its deprecated name.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
}
