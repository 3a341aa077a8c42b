// Runs NetInfo's own JavaScript over a stub of its native module.
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo = {
  configure: () => {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
  addListener: () => {},
  removeListeners: () => {},
};
global.fetch = jest.fn(() => new Promise(() => {}));
const { network } = require('./network.js');

const emitState = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

let listener;
let unsubscribe;

beforeEach(async () => {
  listener = jest.fn();
  unsubscribe = network.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
});

afterEach(() => unsubscribe());

test('contacts no host while connected', () => {
  emitState({ type: 'cellular', isConnected: true, details: {} });
  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  ['wifi', true, true],
  ['none', false, false],
  ['unknown', null, true],
])('reports type %s with isConnected %s as isOnline %s', (type, isConnected, isOnline) => {
  emitState({ type, isConnected, details: null });
  expect(listener).toHaveBeenLastCalledWith(isOnline);
});

test('stops calling the listener after unsubscribing', () => {
  unsubscribe();
  listener.mockClear();
  emitState({ type: 'none', isConnected: false, details: null });
  expect(listener).not.toHaveBeenCalled();
});
