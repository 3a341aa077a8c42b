import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createFakeDevice } from './createFakeDevice.js';

const TEL_AVIV = { lat: 32.08, lng: 34.78 };

function renderCamera(props) {
  const { adapters, controls } = createFakeDevice();
  render(<adapters.camera.CameraView {...props} />);
  return controls;
}

function renderMap(props) {
  const { MapView } = createFakeDevice().adapters.map;
  render(<MapView center={TEL_AVIV} radiusKm={5} circleColor="#653228" markers={[]} {...props} />);
}

test('an active camera delivers a scanned barcode', () => {
  const onCodes = jest.fn();
  renderCamera({ isActive: true, onCodes }).scanBarcode('7290000176420');
  expect(onCodes).toHaveBeenCalledWith([{ value: '7290000176420', center: { x: 0.5, y: 0.5 } }]);
});

test('an inactive camera delivers no frames', () => {
  const onCodes = jest.fn();
  renderCamera({ isActive: false, onCodes }).scanBarcode('7290000176420');
  expect(onCodes).not.toHaveBeenCalled();
});

test('a camera error reaches onError', () => {
  const onError = jest.fn();
  const controls = renderCamera({ isActive: true, onError });
  act(() => controls.setCameraError('noDevice'));
  expect(onError).toHaveBeenCalledWith({ code: 'noDevice' });
});

test('a request leaves a blocked permission blocked', async () => {
  const { adapters } = createFakeDevice({ permissions: { camera: 'blocked' } });
  await expect(adapters.permissions.request('camera')).resolves.toBe('blocked');
});

test('getPosition rejects without the location permission', async () => {
  const { adapters } = createFakeDevice();
  await expect(adapters.location.getPosition()).rejects.toMatchObject({ code: 'denied' });
});

test('the map passes the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: [{ id: 'a', ...TEL_AVIV, accessibilityLabel: 'Pin' }], onMarkerPress });
  fireEvent.press(screen.getByLabelText('Pin'));
  expect(onMarkerPress).toHaveBeenCalledWith('a');
});

test('fitBounds reports a region centred on the bounds', () => {
  const ref = createRef();
  const onRegionChange = jest.fn();
  renderMap({ ref, onRegionChange });
  act(() => ref.current.fitBounds({ west: 35.2, south: 31.7, east: 35.3, north: 31.8 }));
  const [{ west, east }] = onRegionChange.mock.lastCall;
  expect((west + east) / 2).toBeCloseTo(35.25);
});
