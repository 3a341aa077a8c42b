import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Shows `children` centred on a point. Android draws them once: change the `key` to redraw. */
export function MapMarker({ lat, lng, accessibilityLabel, onPress, children }) {
  // While `tracksViewChanges` is true, Android redraws the marker's bitmap continuously.
  const [hasLayout, setHasLayout] = useState(false);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!hasLayout}
      onPress={onPress}
      style={styles.marker}
    >
      <View
        collapsable={false}
        accessible={Boolean(accessibilityLabel)}
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        onLayout={() => setHasLayout(true)}
        style={styles.content}
      >
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  // The same layout origin in both directions. The map positions the marker itself.
  marker: { top: 0, left: 0 },
  // The bitmap is cut at this view's edge, so it includes room for a shadow.
  content: { padding: 6 },
});
