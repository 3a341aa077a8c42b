import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, radii } from '../theme/index.js';

export function ProgressBar({ fraction, label }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: radii.pill,
  },
  fill: { minWidth: 8, backgroundColor: colors.primary, borderRadius: radii.pill },
}));
