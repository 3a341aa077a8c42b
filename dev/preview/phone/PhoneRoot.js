import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../../../App.js';

/** Gives react-native-web the `dir` that it needs to resolve start and end. */
export function PhoneRoot({ adapters }) {
  const [direction, setDirection] = useState('rtl');

  // Modals render outside the root element and inherit from the document.
  useLayoutEffect(() => {
    document.documentElement.dir = direction;
    document.documentElement.lang = direction === 'rtl' ? 'he' : 'en';
  }, [direction]);

  return (
    <View dir={direction} style={styles.root}>
      <App adapters={adapters} onDirectionChange={setDirection} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
