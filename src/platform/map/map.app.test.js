import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, View } from 'react-native';
import Config from 'react-native-config';
import NativeMapView, { Marker } from 'react-native-maps';
import { map } from './index.js';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: function StubMapView({ ref, children }) {
    require('react').useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return children;
  },
  Circle: () => null,
  Marker: ({ children }) => children,
}));

const MARKER = { id: 'a-1', lat: 32.1, lng: 34.8, accessibilityLabel: 'Branch', element: <View /> };

function renderMap() {
  const props = {
    ref: createRef(),
    center: { lat: 32, lng: 35 },
    radiusKm: 5,
    circleColor: '#653228',
    isDark: false,
    markers: [MARKER],
    onMarkerPress: jest.fn(),
    onRegionChange: jest.fn(),
  };
  render(<map.MapView {...props} />);
  const updateProps = (changes) => screen.rerender(<map.MapView {...props} {...changes} />);
  return { ...props, updateProps };
}

const getMapProps = () => screen.UNSAFE_getByType(NativeMapView).props;
const getMarkerProps = () => screen.UNSAFE_getAllByType(Marker).at(-1).props;
const layOutMarker = () => fireEvent(screen.getByLabelText('Branch'), 'layout');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', undefined, true],
  ['android', 'key', true],
  ['android', '', false],
  ['android', undefined, false],
])('on %s with the key %p, isAvailable is %s', (platform, key, isAvailable) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Config.GOOGLE_MAPS_API_KEY = key;
  expect(map.isAvailable).toBe(isAvailable);
});

test('starts on a region that contains the radius with a margin', () => {
  renderMap();
  // 11 km is 0.099 degrees of latitude, and 0.117 degrees of longitude at 32 degrees north.
  expect(getMapProps().initialRegion).toEqual({
    latitude: expect.closeTo(32, 3),
    longitude: expect.closeTo(35, 3),
    latitudeDelta: expect.closeTo(0.099, 3),
    longitudeDelta: expect.closeTo(0.117, 3),
  });
});

test('reports the settled region as bounds', () => {
  const { onRegionChange } = renderMap();
  const region = { latitude: 32, longitude: 35, latitudeDelta: 2, longitudeDelta: 1 };
  getMapProps().onRegionChangeComplete(region, { isGesture: true });
  expect(onRegionChange).toHaveBeenCalledWith({ west: 34.5, south: 31, east: 35.5, north: 33 });
});

test('animates to the bounds given to fitBounds, with a margin', () => {
  const { ref } = renderMap();
  ref.current.fitBounds({ west: 34, south: 31, east: 36, north: 32 });
  expect(mockAnimateToRegion).toHaveBeenCalledWith({
    latitude: 31.5,
    longitude: 35,
    latitudeDelta: 1.6,
    longitudeDelta: 3.2,
  });
});

test("reports a pressed marker's id", () => {
  const { onMarkerPress } = renderMap();
  getMarkerProps().onPress();
  expect(onMarkerPress).toHaveBeenCalledWith('a-1');
});

test("stops tracking a marker's view after its first layout", () => {
  renderMap();
  expect(getMarkerProps().tracksViewChanges).toBe(true);
  layOutMarker();
  expect(getMarkerProps().tracksViewChanges).toBe(false);
});

test('does not redraw an unchanged marker', () => {
  const { updateProps } = renderMap();
  layOutMarker();
  updateProps({ markers: [{ ...MARKER, element: <View /> }] });
  expect(getMarkerProps().tracksViewChanges).toBe(false);
});

test.each([
  ['label', { markers: [{ ...MARKER, accessibilityLabel: 'סניף' }] }],
  ['colour scheme', { isDark: true }],
])('redraws a marker when its %s changes', (_, changes) => {
  const { updateProps } = renderMap();
  layOutMarker();
  updateProps(changes);
  expect(getMarkerProps().tracksViewChanges).toBe(true);
});
