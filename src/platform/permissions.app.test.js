import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { permissions } from './permissions.js';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('reports the library result %s as %s', async (result, expectedStatus) => {
  checkMultiple.mockResolvedValueOnce({ [PERMISSIONS.IOS.CAMERA]: result });
  expect(await permissions.check('camera')).toBe(expectedStatus);
});

test('requests precise and approximate location together on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValueOnce({});
  await permissions.request('location');
  expect(requestMultiple).toHaveBeenLastCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
});

test('reports approximate location alone as granted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });
  expect(await permissions.request('location')).toBe('granted');
});
