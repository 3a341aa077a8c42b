import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { permissions } from './permissions.js';

// Low accuracy selects Wi-Fi and cell positioning on Android, which works indoors and with the
// approximate permission. High accuracy selects GPS, which does neither.
const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 60_000 };

function createLocationError(code, message) {
  return Object.assign(new Error(message), { code });
}

function getErrorCode(nativeError) {
  if (nativeError.code === nativeError.PERMISSION_DENIED) {
    return 'denied';
  }
  // POSITION_UNAVAILABLE means that no provider is enabled on Android, and no fix on iOS.
  if (nativeError.code === nativeError.POSITION_UNAVAILABLE && Platform.OS === 'android') {
    return 'disabled';
  }
  return 'timeout';
}

/** The device's position. `getPosition` never prompts. */
export const location = {
  async getPosition() {
    // Without permission, the library reports "no provider" on Android and waits on iOS.
    const status = await permissions.check('location');
    if (status !== 'granted') {
      throw createLocationError('denied', `The location permission status is "${status}".`);
    }

    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) => reject(createLocationError(getErrorCode(error), error.message)),
        POSITION_OPTIONS,
      );
    });
  },
};
