/** Returns the react-native-maps region that shows `bounds`, enlarged by the factor `scale`. */
export function convertBoundsToRegion({ west, south, east, north }, scale) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: (north - south) * scale,
    longitudeDelta: (east - west) * scale,
  };
}

/** Returns the `{ west, south, east, north }` box of a react-native-maps region. */
export function convertRegionToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}
