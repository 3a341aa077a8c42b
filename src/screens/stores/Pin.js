import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { createStyles, radii, spacing } from '../../theme/index.js';

const MAX_DOT_COUNT = 3;

function PinLabel({ children }) {
  return (
    <AppText variant="tag" color="onChain" isCentered isCompact numberOfLines={1}>
      {children}
    </AppText>
  );
}

export function BranchPin({ label, colour }) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, { backgroundColor: colour }]}>
      <PinLabel>{label}</PinLabel>
    </View>
  );
}

/** The number of `branches`, over a dot in the colour of each of their nearest chains. */
export function ClusterPin({ branches }) {
  const styles = useStyles();
  const colours = [...new Set(branches.map((branch) => branch.chain.colour))];
  return (
    <View style={styles.cluster}>
      <View style={[styles.pin, styles.count]}>
        <PinLabel>{branches.length}</PinLabel>
      </View>
      <View style={styles.dots}>
        {colours.slice(0, MAX_DOT_COUNT).map((colour) => (
          <View key={colour} style={[styles.dot, { backgroundColor: colour }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => {
  const outline = { borderColor: colors.brandSurface, borderRadius: radii.pill, borderWidth: 2 };
  return {
    pin: { ...outline, minHeight: 30, justifyContent: 'center', paddingHorizontal: spacing.sm },
    cluster: { alignItems: 'center' },
    count: { minWidth: 38, minHeight: 38, backgroundColor: colors.brand },
    dots: { flexDirection: 'row', marginTop: -9 },
    dot: { ...outline, width: 13, height: 13, marginHorizontal: -1.5, borderWidth: 1.5 },
  };
});
