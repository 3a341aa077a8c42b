import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useDirection } from '../hooks/useDirection.js';
import {
  createStyles,
  fonts,
  MAX_HEADING_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';

/**
 * A text input with an optional `icon`, a clear button, and its `error` underneath.
 * Inside a Sheet, pass `InputComponent={SheetTextInput}` so that the sheet avoids the keyboard.
 */
export function TextField({
  label,
  icon,
  error,
  value,
  onChangeText,
  onFocus,
  onBlur,
  InputComponent = TextInput,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  const direction = useDirection();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  // Android's Back button hides the keyboard but leaves the field focused.
  useEffect(() => {
    const subscription = isFocused
      ? Keyboard.addListener('keyboardDidHide', Keyboard.dismiss)
      : null;
    return () => subscription?.remove();
  }, [isFocused]);

  return (
    <View style={styles.container}>
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <InputComponent
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, styles[direction], inputStyle]}
          {...inputProps}
        />
        {value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {Boolean(error) && (
        <AppText variant="captionStrong" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    paddingEnd: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  focused: { borderColor: colors.outline },
  // Unlike Text, TextInput does not mirror its alignment.
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
  ltr: { textAlign: 'left' },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
