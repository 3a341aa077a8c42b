import { Linking, Platform } from 'react-native';
import { directions } from './directions.js';

const DESTINATION = { lat: 32.08, lng: 34.78, label: 'A&B (Center)' };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', undefined, 'maps://?daddr=32.08,34.78'],
  ['ios', 'Herzl 4 & 6', 'maps://?daddr=Herzl%204%20%26%206'],
  ['android', undefined, 'geo:32.08,34.78?q=32.08,34.78(A%26B%20%28Center%29)'],
  ['android', 'יפו 4', 'geo:32.08,34.78?q=%D7%99%D7%A4%D7%95%204'],
])('on %s with address %s, opens %s', async (platform, address, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await directions.open({ ...DESTINATION, address });
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('rejects when no app handles the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(directions.open(DESTINATION)).rejects.toThrow('No Activity found');
});
