import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { hideToast, selectToast } from '../store/toastSlice.js';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;
/** Clears the tab bar and the buttons or totals above it. */
const BOTTOM_OFFSET = 166;

/** Shows the store's current toast. Mounted once, above the screens and sheets. */
export function Toast() {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const toast = useSelector(selectToast);
  const message = toast && t(toast.messageKey, toast.values);
  useAnnouncement(message);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const duration = toast.undoAction ? UNDO_DURATION_MS : DURATION_MS;
    const timer = setTimeout(() => dispatch(hideToast()), duration);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  const undo = () => {
    dispatch(toast.undoAction);
    dispatch(hideToast());
  };

  // The avoiding view stays mounted so that it knows of a keyboard that opened before the toast.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-BOTTOM_OFFSET}
      style={styles.overlay}
    >
      {toast && (
        <Animated.View
          testID="toast"
          entering={FadeIn.duration(150)}
          style={[
            styles.toast,
            !toast.undoAction && styles.passive,
            { marginBottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <AppText
            variant="label"
            color="onInverse"
            isCompact
            numberOfLines={2}
            style={styles.message}
          >
            {message}
          </AppText>
          {toast.undoAction && (
            <Touchable onPress={undo} style={styles.undo}>
              <AppText variant="label" color="onInverseAccent" isCompact>
                {t('common.undo')}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.inverseSurface,
    // The border sets the toast off from the camera picture.
    borderColor: colors.outline,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  undo: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
