import { View } from 'react-native';
import { createStyles } from '../theme/index.js';
import { Icon } from './Icon.js';

/** The round mark of a checkbox or radio row. The enclosing control carries the role. */
export function CheckMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.outline,
    borderRadius: 12,
    borderWidth: 2,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
