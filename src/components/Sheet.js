import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton.js';
import { createStyles, getBottomPadding, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { useSheetRegistration } from './SheetHost.js';

export { BottomSheetTextInput as SheetTextInput } from '@gorhom/bottom-sheet';

// BottomSheet remounts a footerComponent whose identity changes, so its content comes by context.
const FooterContext = createContext(null);

function Footer(footerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = useContext(FooterContext);
  return (
    <BottomSheetFooter {...footerProps}>
      <View style={[styles.footer, { paddingBottom: getBottomPadding(insets) }]}>{content}</View>
    </BottomSheetFooter>
  );
}

function Backdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

// The library's own background and handle have English screen-reader labels and no action.
function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function OpenSheet({ onClose, snapPoints, footer, hasBackdrop = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The portal host has no keys, so a sheet that replaces another would inherit its position.
  const sheetKey = useId();
  useSheetRegistration();
  useBackButton(onClose);
  // A keyboard that was opened for the screen behind would cover the sheet.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <FooterContext key={sheetKey} value={footer}>
        <View aria-modal onAccessibilityEscape={onClose} style={styles.overlay}>
          <BottomSheet
            accessible={false}
            enablePanDownToClose
            enableDynamicSizing={snapPoints === undefined}
            snapPoints={snapPoints}
            topInset={insets.top + spacing.sm}
            keyboardBlurBehavior="restore"
            backdropComponent={hasBackdrop ? Backdrop : undefined}
            backgroundComponent={Background}
            handleComponent={Handle}
            footerComponent={footer ? Footer : undefined}
            onClose={onClose}
          >
            {children}
          </BottomSheet>
        </View>
      </FooterContext>
    </Portal>
  );
}

/**
 * A draggable sheet over the whole app, shown while it is mounted and its screen has focus.
 * It fits its content unless `snapPoints` are given. `children` must scroll: see SheetBody.
 */
export function Sheet(sheetProps) {
  return useIsFocused() ? <OpenSheet {...sheetProps} /> : null;
}

/** A sheet's scrolling content. With `title`, it starts with a heading and a close button. */
export function SheetBody({ title, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View style={[styles.body, { paddingBottom: getBottomPadding(insets) }]}>
        <View style={title ? styles.titleBar : styles.floatingClose}>
          {Boolean(title) && (
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
          )}
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    backgroundColor: colors.border,
    borderRadius: 2,
  },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titleBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  floatingClose: { position: 'absolute', top: 0, end: spacing.lg, zIndex: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 12px ${colors.shadow}`,
  },
}));
