import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { location } from './location.js';
import { permissions } from './permissions.js';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('./permissions.js', () => ({ permissions: { check: jest.fn() } }));

// Both native implementations attach these constants to every error.
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

beforeEach(() => {
  jest.clearAllMocks();
  permissions.check.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 32.08, longitude: 34.78, accuracy: 2000 } }),
  );
});

afterEach(() => jest.restoreAllMocks());

test('returns an approximate position', async () => {
  expect(await location.getPosition()).toEqual({ lat: 32.08, lng: 34.78 });
});

test('uses neither permission prompts nor Play services', async () => {
  await location.getPosition();
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true, locationProvider: 'android' }),
  );
});

test('requests network positioning with a timeout of 15 seconds', async () => {
  await location.getPosition();
  const [, , options] = Geolocation.getCurrentPosition.mock.calls[0];
  expect(options).toMatchObject({ enableHighAccuracy: false, timeout: 15_000 });
});

test('rejects as denied without permission', async () => {
  permissions.check.mockResolvedValue('requestable');
  await expect(location.getPosition()).rejects.toMatchObject({ code: 'denied' });
});

test.each([
  ['ios', 'PERMISSION_DENIED', 'denied'],
  ['android', 'POSITION_UNAVAILABLE', 'disabled'],
  ['ios', 'POSITION_UNAVAILABLE', 'timeout'],
  ['android', 'TIMEOUT', 'timeout'],
])('on %s, rejects %s as %s', async (platform, errorName, expectedCode) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({ ...ERROR_CODES, code: ERROR_CODES[errorName], message: errorName }),
  );
  await expect(location.getPosition()).rejects.toMatchObject({ code: expectedCode });
});
