import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

// Android offers the choice between precise and approximate only when both are requested together.
const NATIVE_PERMISSIONS = {
  android: {
    camera: [ANDROID.CAMERA],
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  },
  ios: { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] },
};

/** Returns the most permissive status in `resultsByPermission`: approximate location is enough. */
function combineResults(resultsByPermission) {
  const results = Object.values(resultsByPermission);
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  if (results.includes(RESULTS.DENIED)) {
    return 'requestable';
  }
  return results.includes(RESULTS.BLOCKED) ? 'blocked' : 'unavailable';
}

const getNativePermissions = (name) => NATIVE_PERMISSIONS[Platform.OS][name];

/** The 'camera' and 'location' permissions. Android reports 'blocked' only from `request`. */
export const permissions = {
  check: async (name) => combineResults(await checkMultiple(getNativePermissions(name))),
  request: async (name) => combineResults(await requestMultiple(getNativePermissions(name))),
  openSettings: () => openSettings('application'),
};
