import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '../theme/index.js';

/** A bordered surface with a divider between its children. */
export function Card({ style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.first, styles.last, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list whose rows together look like a Card. */
export function CardSegment({ isFirst, isLast, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
