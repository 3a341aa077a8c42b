import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import { PanResponder, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { MapTerrain } from './MapTerrain.js';
import {
  fitViewport,
  getBoundsAround,
  getVisibleBounds,
  panViewport,
  projectPoint,
  zoomViewport,
} from './viewport.js';

// Jest reports no layout, so the map keeps this size there.
const DEFAULT_SIZE = { width: 390, height: 620 };
const MARKER_BOX = { width: 240, height: 96 };
const MIN_DRAG_DISTANCE = 4;
const ZOOM_PER_WHEEL_PIXEL = 1.003;

/** A drawn map with the real `MapView`'s props. Dragging pans it and the mouse wheel zooms it. */
export function FakeMapView({
  ref,
  center,
  radiusKm,
  circleColor,
  isDark,
  markers,
  onMarkerPress,
  onRegionChange,
}) {
  const [size, setSize] = useState(DEFAULT_SIZE);
  const [movedViewport, setMovedViewport] = useState(null);
  const [drag, setDrag] = useState({ dx: 0, dy: 0 });

  const { lat, lng } = center;
  const settledViewport = useMemo(
    () => movedViewport ?? fitViewport(getBoundsAround({ lat, lng }, radiusKm, radiusKm), size),
    [movedViewport, lat, lng, radiusKm, size],
  );
  const viewport = panViewport(settledViewport, drag.dx, drag.dy);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => setMovedViewport(fitViewport(bounds, size)),
  }));

  const reportRegion = useEffectEvent((bounds) => onRegionChange?.(bounds));
  useEffect(() => {
    reportRegion(getVisibleBounds(settledViewport, size));
  }, [settledViewport, size]);

  const panResponder = useMemo(() => {
    const finishDrag = (_, { dx, dy }) => {
      setMovedViewport(panViewport(settledViewport, dx, dy));
      setDrag({ dx: 0, dy: 0 });
    };
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.hypot(dx, dy) > MIN_DRAG_DISTANCE,
      onPanResponderMove: (_, { dx, dy }) => setDrag({ dx, dy }),
      onPanResponderRelease: finishDrag,
      onPanResponderTerminate: finishDrag,
    });
  }, [settledViewport]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A browser reports a hidden tab as 0 by 0.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function handleWheel({ deltaY }) {
    setMovedViewport(zoomViewport(settledViewport, ZOOM_PER_WHEEL_PIXEL ** -deltaY));
  }

  const { x: centerX, y: centerY } = projectPoint(center, viewport, size);

  return (
    <View
      testID="fake-map"
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={handleLayout}
      onWheel={handleWheel}
      {...panResponder.panHandlers}
    >
      <Svg width={size.width} height={size.height}>
        <MapTerrain viewport={viewport} size={size} isDark={isDark} />
        <Circle
          cx={centerX}
          cy={centerY}
          r={radiusKm * viewport.scale}
          fill={circleColor}
          fillOpacity={0.07}
          stroke={circleColor}
          strokeOpacity={0.5}
          strokeWidth={1.5}
        />
        <Circle cx={centerX} cy={centerY} r={9} fill="#1A6FEB" stroke="#FFFFFF" strokeWidth={3} />
      </Svg>
      {markers.map((marker) => {
        const { x, y } = projectPoint(marker, viewport, size);
        const offset = { left: x - MARKER_BOX.width / 2, top: y - MARKER_BOX.height / 2 };
        return (
          <View key={marker.id} style={[styles.markerBox, offset]}>
            <Pressable
              accessibilityRole="button"
              accessibilityLabel={marker.accessibilityLabel}
              onPress={() => onMarkerPress(marker.id)}
            >
              {marker.element}
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  markerBox: {
    ...MARKER_BOX,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
