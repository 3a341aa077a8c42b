import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';

/** A heading over a card, with its controls (`children`) at the trailing side. */
export function SectionTitle({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
