import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { createStyles, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** A round icon, a title and a message, with the next actions as `children`. */
export function EmptyState({ icon, title, message, isSmall = false, children }) {
  const styles = useStyles();
  const hasSmallIcon = useIsLargeText() || isSmall;
  return (
    <View style={[styles.container, !isSmall && styles.fullHeight]}>
      <View style={[styles.halo, hasSmallIcon && styles.smallHalo]}>
        <View style={[styles.disc, hasSmallIcon && styles.smallDisc]}>
          <Icon name={icon} size={hasSmallIcon ? 32 : 44} />
        </View>
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  fullHeight: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  halo: {
    marginBottom: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.tile,
    borderRadius: radii.pill,
  },
  smallHalo: { marginBottom: spacing.xs, padding: 0 },
  disc: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
    borderRadius: radii.pill,
  },
  smallDisc: { width: 72, height: 72, backgroundColor: colors.tile },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
}));
