import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '../hooks/useDirection.js';
import { createStyles, spacing } from '../theme/index.js';
import { EmptyState } from './EmptyState.js';

/** A centred dialog, shown while it is mounted. `children` are its fields and buttons. */
export function Dialog({ icon, title, message, onShow, onClose, children }) {
  const styles = useStyles();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { direction }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingVertical: insets.top + spacing.lg }]}
        >
          <View style={styles.card}>
            <EmptyState isSmall icon={icon} title={title} message={message}>
              {children}
            </EmptyState>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
  card: { padding: spacing.xl, backgroundColor: colors.surface, borderRadius: 24 },
}));
