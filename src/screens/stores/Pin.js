import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { createStyles, radii, spacing } from '../../theme/index.js';

/** A map marker: a chain's name on its `colour`, or a cluster's count without one. */
export function Pin({ label, colour }) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, colour ? { backgroundColor: colour } : styles.cluster]}>
      <AppText variant="tag" color="onChain" isCentered isCompact numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pin: {
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderColor: colors.brandSurface,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  cluster: { minWidth: 38, minHeight: 38, backgroundColor: colors.brand },
}));
