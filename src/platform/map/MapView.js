import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Circle } from 'react-native-maps';
import { getCircleBounds } from '../../../core/geo.js';
import { MapMarker } from './MapMarker.js';
import { convertBoundsToRegion, convertRegionToBounds } from './region.js';

const INITIAL_REGION_SCALE = 1.1;
const FIT_REGION_SCALE = 1.6;
const CIRCLE_FILL_ALPHA = '12';
const CIRCLE_STROKE_ALPHA = '80';

/** A north-up map with the search radius and `markers`. `circleColor` is '#RRGGBB'. */
export function MapView({
  ref,
  center,
  radiusKm,
  circleColor,
  isDark,
  markers,
  onMarkerPress,
  onRegionChange,
}) {
  const mapRef = useRef(null);
  const radiusMeters = radiusKm * 1000;
  const initialRegion = convertBoundsToRegion(
    getCircleBounds(center, radiusMeters),
    INITIAL_REGION_SCALE,
  );
  const colorScheme = isDark ? 'dark' : 'light';

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) =>
      mapRef.current.animateToRegion(convertBoundsToRegion(bounds, FIT_REGION_SCALE)),
  }));

  return (
    <NativeMapView
      // The region, and on Android the colour scheme, are read only when the map is created.
      key={[center.lat, center.lng, radiusKm, colorScheme].join()}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={(region) => onRegionChange(convertRegionToBounds(region))}
    >
      <Circle
        center={{ latitude: center.lat, longitude: center.lng }}
        radius={radiusMeters}
        strokeWidth={1.5}
        strokeColor={circleColor + CIRCLE_STROKE_ALPHA}
        fillColor={circleColor + CIRCLE_FILL_ALPHA}
      />
      <MapMarker lat={center.lat} lng={center.lng}>
        <View style={styles.centerDot} />
      </MapMarker>
      {markers.map(({ id, lat, lng, accessibilityLabel, element }) => (
        <MapMarker
          // The label changes with the language and a cluster's size, which need a new bitmap.
          key={`${id}:${accessibilityLabel}`}
          lat={lat}
          lng={lng}
          accessibilityLabel={accessibilityLabel}
          onPress={() => onMarkerPress(id)}
        >
          {element}
        </MapMarker>
      ))}
    </NativeMapView>
  );
}

const styles = StyleSheet.create({
  centerDot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#1A6FEB',
  },
});
